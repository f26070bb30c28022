import Archive from "lucide-react-native/icons/archive";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import type { ColorName } from "../../theme/colors";
import { ICON_TARGET_INSET, SPACING } from "../../theme/metrics";
import { useRowShortcuts } from "../keyboard/useRowShortcuts";
import { useRowMenu } from "../overlay/useMenu";
import { AppText } from "../ui/AppText";
import { Checkbox } from "../ui/Checkbox";
import { NO_FOCUS_RING } from "../ui/noFocusRing";
import { PressableSurface } from "../ui/PressableSurface";
import type { SwipeAction } from "../ui/SwipeActionPanel";
import { SwipeRow } from "../ui/SwipeRow";
import { RowHighlight } from "./RowHighlight";
import { TaskAddButton } from "./TaskAddButton";
import type { TaskRowModel } from "./useTaskRow";

/** Centers the first line of the title on the checkbox. */
export const TASK_ROW_PADDING = 10;
/** The minimum height of each of two row-wide targets that share a row. */
export const MIN_LINE_TARGET_HEIGHT = 28;

interface TaskRowFrameProps {
  row: TaskRowModel;
  /** Grays the title of an open task. */
  isMuted?: boolean;
  /** Below the title, and part of its target. */
  caption?: { text: string; color: ColorName };
  badge?: ReactNode;
  /** Controls below the title. */
  children?: ReactNode;
}

/** What every task row has: checkbox, title, "+", swipes and the row menu. Large text stacks them. */
export function TaskRowFrame({ row, isMuted = false, caption, badge, children }: TaskRowFrameProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const menuProps = useRowMenu(row.menu);
  const { task, issue, actions } = row;
  const { title } = task;
  const isOpen = task.status === "open";
  const { toggleDone, toggleToday, dropTask, moveUp, moveDown } = actions;
  const mainControlProps = useRowShortcuts({
    toggleDone,
    ...(isOpen && { toggleToday, drop: dropTask, moveUp, moveDown }),
  });

  const todayLabel = t(task.today ? "tasks.row.notToday" : "tasks.today");
  const dropLabel = t(issue ? "common.drop" : "tasks.letGo");
  const leadingAction: SwipeAction = { label: todayLabel, icon: Sun, color: "accent", onPress: toggleToday };
  const trailingAction: SwipeAction = { label: dropLabel, icon: Archive, color: "danger", onPress: dropTask };

  const checkboxLabel = issue
    ? t("tasks.row.markDoneForQuestion", { title, question: issue.question })
    : t("tasks.row.markDone", { title });
  const checkbox = (
    <Checkbox label={checkboxLabel} isChecked={task.status === "done"} onChange={toggleDone} style={styles.checkbox} />
  );
  const addButton = (
    <View style={styles.addButton}>
      <TaskAddButton task={task} issue={issue} />
    </View>
  );

  return (
    <SwipeRow recordId={task.id} actions={isOpen ? { leading: leadingAction, trailing: trailingAction } : null}>
      <RowHighlight onContextMenu={menuProps.onContextMenu}>
        {isLargeText ? (
          <View style={styles.controlLine}>
            {checkbox}
            {badge}
            {addButton}
          </View>
        ) : (
          checkbox
        )}
        <View style={styles.body}>
          <View style={styles.titleLine}>
            <PressableSurface
              {...menuProps}
              {...mainControlProps}
              aria-label={caption ? [title, caption.text].join(t("common.labelSeparator")) : title}
              feedback="dim"
              onPress={actions.openEditor}
              style={[styles.title, !!children && styles.titleAboveControls]}
            >
              <AppText color={isMuted || !isOpen ? "mutedText" : "text"}>{title}</AppText>
              {caption && (
                <AppText variant="caption" color={caption.color}>
                  {caption.text}
                </AppText>
              )}
            </PressableSurface>
            {!isLargeText && badge && <View style={styles.badge}>{badge}</View>}
          </View>
          {children}
        </View>
        {!isLargeText && addButton}
      </RowHighlight>
    </SwipeRow>
  );
}

const useStyles = createStylesHook(({ isLargeText, getLineHeight }) => ({
  controlLine: { flexDirection: "row", alignItems: "center" },
  checkbox: { marginLeft: -ICON_TARGET_INSET, marginRight: isLargeText ? "auto" : 1 },
  addButton: { marginRight: -ICON_TARGET_INSET },
  body: isLargeText ? {} : { flex: 1 },
  titleLine: { flexDirection: "row", columnGap: SPACING.sm },
  title: { ...NO_FOCUS_RING, flex: 1, paddingTop: isLargeText ? 0 : TASK_ROW_PADDING, paddingBottom: TASK_ROW_PADDING },
  titleAboveControls: { minHeight: MIN_LINE_TARGET_HEIGHT, paddingBottom: 0 },
  badge: { height: getLineHeight("body"), justifyContent: "center", marginTop: TASK_ROW_PADDING },
}));
