import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { MIN_TARGET_SIZE, SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableSurface } from "./PressableSurface";

interface SectionHeadingProps {
  label: string;
  count?: number | string;
  isAccented?: boolean;
  isExpanded?: boolean;
  /** Makes the heading a button that collapses and expands its section. */
  onToggle?: () => void;
}

export function SectionHeading({
  label,
  count,
  isAccented = false,
  isExpanded = true,
  onToggle,
}: SectionHeadingProps): ReactElement {
  const styles = useStyles();
  const content = (
    <View style={styles.content}>
      <AppText variant="label" color={isAccented ? "accentText" : "mutedText"} headingLevel={2} style={styles.label}>
        {label}
      </AppText>
      {onToggle && <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={14} color="mutedText" />}
      {count !== undefined && (
        <AppText variant="label" color="mutedText" style={styles.count}>
          {count}
        </AppText>
      )}
    </View>
  );

  if (!onToggle) {
    return <View style={styles.heading}>{content}</View>;
  }
  return (
    <PressableSurface aria-expanded={isExpanded} feedback="dim" onPress={onToggle} style={styles.heading}>
      {content}
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: {
    minHeight: MIN_TARGET_SIZE,
    marginBottom: SPACING.xs,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  content: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  label: { flexShrink: 1 },
  count: { marginLeft: "auto" },
}));
