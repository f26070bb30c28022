import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../../../hooks/useI18n";
import { createStylesHook } from "../../../hooks/useStyles";
import { RADII } from "../../../theme/metrics";
import { Icon } from "../../ui/Icon";
import { PressableSurface } from "../../ui/PressableSurface";
import type { IssueRowModel } from "./useIssueRow";

/** The indent does not grow with the text size, which leaves the width to the question. */
const MAX_ICON_SCALE = 1.4;

/** The symbol before a question: the control that collapses its sub-issues, the star of a pinned issue, or a dot. */
export function TreeMarker({ row }: { row: IssueRowModel }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { issue, isInFocus, isCollapsed, actions } = row;

  if (isInFocus) {
    return <Icon icon={Star} size={18} color="accentText" fill="accent" maxScale={MAX_ICON_SCALE} />;
  }
  if (isCollapsed === undefined) {
    return <View style={styles.dot} />;
  }
  const label = t(isCollapsed ? "issues.actions.expand" : "issues.actions.collapse");
  return (
    <PressableSurface
      aria-label={t("common.labeledValue", { label, value: issue.question })}
      feedback="dim"
      onPress={() => actions.setCollapsed(!isCollapsed)}
      style={styles.toggle}
    >
      <Icon icon={isCollapsed ? ChevronRight : ChevronDown} size={18} color="mutedText" maxScale={MAX_ICON_SCALE} />
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dot: { width: 4, height: 4, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  toggle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.control, outlineOffset: -6 },
}));
