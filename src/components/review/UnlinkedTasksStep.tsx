import CheckCheck from "lucide-react-native/icons/check-check";
import Inbox from "lucide-react-native/icons/inbox";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { selectUndecidedTaskCount } from "../../state/reviewSelectors";
import { setTasksKept } from "../../state/reviewThunks";
import { selectUnlinkedTasks } from "../../state/taskSelectors";
import { SPACING } from "../../theme/metrics";
import { useIsOverlayOpen } from "../overlay/useOverlay";
import { AppText } from "../ui/AppText";
import { Chip } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { VirtualList } from "../ui/VirtualList";
import { StepHeading } from "./StepHeading";
import { UnlinkedTaskRow } from "./UnlinkedTaskRow";

function KeepAllBar({ taskIds }: { taskIds: readonly string[] }): ReactElement {
  const styles = useStyles();
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const undecidedCount = useAppSelector(selectUndecidedTaskCount);
  const areAllKept = undecidedCount === 0;
  return (
    <View style={styles.bar}>
      <AppText variant="label" color={areAllKept ? "success" : "mutedText"}>
        {areAllKept
          ? t("review.unlinkedTasks.allDecided")
          : t("review.unlinkedTasks.undecidedCount", { number: undecidedCount })}
      </AppText>
      <Chip
        label={t("review.unlinkedTasks.keepAll")}
        icon={CheckCheck}
        isSelected={areAllKept}
        onPress={() => dispatch(setTasksKept(taskIds, !areAllKept))}
      />
    </View>
  );
}

export function UnlinkedTasksStep(): ReactElement {
  const { t } = useI18n();
  const tasks = useAppSelector(selectUnlinkedTasks);
  const isOverlayOpen = useIsOverlayOpen();
  // A link removes the button that opened the picker, so the focus goes to the adjacent row when the picker closes.
  const [taskIdToFocus, setTaskIdToFocus] = useState<string>();

  return (
    <VirtualList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item, index }) => (
        <UnlinkedTaskRow
          task={item}
          isFocusRequested={item.id === taskIdToFocus && !isOverlayOpen}
          onFocused={() => setTaskIdToFocus(undefined)}
          onLinked={() => setTaskIdToFocus((tasks[index + 1] ?? tasks[index - 1])?.id)}
        />
      )}
      header={
        <>
          <StepHeading title={t("review.unlinkedTasks.title")} subtitle={t("review.unlinkedTasks.subtitle")} />
          {tasks.length > 0 && <KeepAllBar taskIds={tasks.map((task) => task.id)} />}
        </>
      }
      empty={
        <EmptyState
          icon={Inbox}
          title={t("review.unlinkedTasks.empty.title")}
          message={t("review.unlinkedTasks.empty.message")}
        />
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
}));
