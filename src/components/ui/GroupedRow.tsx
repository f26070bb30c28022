import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableSurface, type PressableSurfaceProps } from "./PressableSurface";
import { Toggle, type ToggleProps } from "./Toggle";

interface GroupedRowProps extends Omit<PressableSurfaceProps, "children" | "style"> {
  label: string;
  caption?: string;
  value?: string;
  icon?: LucideIcon;
  isDanger?: boolean;
  /** Replaces the chevron of a pressable row. Null removes it. */
  trailing?: ReactNode;
}

/** A row of a GroupedList. It is static without `onPress`. */
export function GroupedRow({
  label,
  caption,
  value,
  icon,
  isDanger = false,
  trailing,
  ...surfaceProps
}: GroupedRowProps): ReactElement {
  const { t } = useI18n();
  const { isLargeText, isExtraLargeText } = useTheme();
  const labeledValue = value ? t("common.labeledValue", { label, value }) : undefined;
  const content = (
    <>
      {icon && !isLargeText && <Icon icon={icon} size={20} color={isDanger ? "danger" : "mutedText"} />}
      <View style={styles.body}>
        <View style={styles.labels}>
          {/* At 310%, "Appearance" in body text is wider than the row in a 320 pt window. */}
          <AppText variant={isExtraLargeText ? "caption" : "body"} color={isDanger ? "danger" : "text"}>
            {label}
          </AppText>
          {!!caption && (
            <AppText variant="caption" color="mutedText">
              {caption}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText variant={isExtraLargeText ? "caption" : "subtitle"} color="mutedText" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing && <View>{trailing}</View>}
    </>
  );

  if (!surfaceProps.onPress) {
    // A screen reader reads the label and the value as one element, unless that would hide a trailing control.
    const accessibilityProps =
      labeledValue &&
      !trailing &&
      ({ accessible: true, role: "group", "aria-label": labeledValue, accessibilityHint: caption } as const);
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      aria-label={labeledValue ?? label}
      accessibilityHint={caption}
      {...surfaceProps}
      style={styles.row}
    >
      {content}
      {trailing === undefined && !isDanger && !isLargeText && <Icon icon={ChevronRight} size={18} color="mutedText" />}
    </PressableSurface>
  );
}

export function SwitchRow({
  caption,
  icon,
  ...toggleProps
}: ToggleProps & Pick<GroupedRowProps, "caption" | "icon">): ReactElement {
  return <GroupedRow label={toggleProps.label} caption={caption} icon={icon} trailing={<Toggle {...toggleProps} />} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 49,
    paddingHorizontal: 14,
    outlineOffset: -2,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  labels: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
