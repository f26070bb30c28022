import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { MAX_LEVERAGE } from "../../../core/recordSchemas";
import { useI18n } from "../../../hooks/useI18n";
import { createStylesHook } from "../../../hooks/useStyles";
import { ICON_TARGET_INSET, MIN_TARGET_SIZE, RADII, SPACING } from "../../../theme/metrics";
import { useSelectionStyle } from "../../keyboard/useSelectionStyle";
import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/IconButton";
import { LeverageBadge } from "../../ui/LeverageBadge";
import { PressableSurface } from "../../ui/PressableSurface";
import { IssueCaption } from "./IssueCaption";
import { useIssueCaption } from "./useIssueCaption";
import { useIssueControlProps } from "./useIssueControlProps";
import type { IssueRowModel } from "./useIssueRow";

export const ISSUE_ROW_PADDING = 10;
/** The row's highlight extends this far beyond the content column. */
const HIGHLIGHT_OUTSET = SPACING.md;

interface IssueRowFrameProps {
  row: IssueRowModel;
  /** The distance from the edge of the content column to the question. */
  indent?: number;
  isPinned?: boolean;
  hiddenChildCount?: number;
  /** Absolutely positioned within `indent`. */
  children?: ReactNode;
}

/** The whole row is one button. "+" and `children` overlay it, because a button cannot contain controls. */
export function IssueRowFrame({
  row,
  indent = 0,
  isPinned = false,
  hiddenChildCount = 0,
  children,
}: IssueRowFrameProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { issue, isDisplayed = false, actions } = row;
  const controlProps = useIssueControlProps(row);
  const selectionStyle = useSelectionStyle();
  const captionParts = useIssueCaption(row, { isPinned, hiddenChildCount });
  const labelParts = [
    issue.question,
    ...(isPinned ? [t("issues.focus")] : []),
    t("common.leverage.description", { value: issue.leverage, max: MAX_LEVERAGE }),
    ...captionParts.map((part) => part.text),
  ];

  return (
    <View>
      <PressableSurface
        {...controlProps}
        aria-label={labelParts.join(t("common.labelSeparator"))}
        aria-current={isDisplayed}
        feedback={isDisplayed ? "dim" : "highlight"}
        onPress={actions.openIssue}
        style={[
          styles.row,
          selectionStyle,
          isDisplayed && styles.displayedRow,
          { paddingLeft: HIGHLIGHT_OUTSET + indent },
        ]}
      >
        <View style={styles.text}>
          <AppText weight="medium" color={issue.status === "open" ? "text" : "secondaryText"}>
            {issue.question}
          </AppText>
          <IssueCaption parts={captionParts} />
        </View>
        <View aria-hidden style={styles.badge}>
          <LeverageBadge leverage={issue.leverage} />
        </View>
      </PressableSurface>
      {children}
      <IconButton
        icon={Plus}
        color="mutedText"
        label={t("issues.actions.addTo", { question: issue.question })}
        onPress={actions.openAddMenu}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText, getLineHeight }) => ({
  row: {
    flexDirection: isLargeText ? "column" : "row",
    gap: SPACING.sm,
    marginHorizontal: -HIGHLIGHT_OUTSET,
    paddingVertical: ISSUE_ROW_PADDING,
    paddingRight: HIGHLIGHT_OUTSET + (isLargeText ? 0 : MIN_TARGET_SIZE - ICON_TARGET_INSET),
    borderRadius: RADII.card,
  },
  displayedRow: { backgroundColor: colors.accentBackground },
  text: isLargeText ? {} : { flex: 1 },
  badge: { alignSelf: "flex-start", justifyContent: "center", height: getLineHeight("body") },
  addButton: {
    position: "absolute",
    right: -ICON_TARGET_INSET,
    ...(isLargeText ? { bottom: ISSUE_ROW_PADDING, height: getLineHeight("body") } : { top: 0 }),
  },
}));
