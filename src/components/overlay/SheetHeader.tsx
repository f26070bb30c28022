import X from "lucide-react-native/icons/x";
import { useEffect, useRef, type ReactElement } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View, type Text } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { useCurrentOverlay } from "./overlayContexts";
import { TRANSITION_DURATION_MS } from "./transition";

export interface SheetHeading {
  title: string;
  /** A monospace line above the title. */
  label?: string;
  labelColor?: ColorName;
  /** Sets the title as a caption, for a sheet whose title only names its subject. */
  hasCompactTitle?: boolean;
}

export function SheetHeader({
  title,
  label,
  labelColor = "mutedText",
  hasCompactTitle = false,
  onClose,
}: SheetHeading & { onClose?: () => void }): ReactElement {
  const { t } = useI18n();
  const { isTopmost } = useCurrentOverlay();
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    if (!isTopmost || Platform.OS === "web") {
      return;
    }
    // A screen reader cannot focus the title until the transition has moved it on screen.
    const timer = setTimeout(() => {
      if (titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
      }
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTopmost]);

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {label !== undefined && (
          <AppText variant="label" color={labelColor}>
            {label}
          </AppText>
        )}
        <AppText
          ref={titleRef}
          headingLevel={2}
          variant={hasCompactTitle ? "subtitle" : "heading"}
          color={hasCompactTitle ? "mutedText" : "text"}
          numberOfLines={hasCompactTitle ? 2 : undefined}
        >
          {title}
        </AppText>
      </View>
      {onClose && <IconButton icon={X} label={t("common.close")} onPress={onClose} style={styles.closeButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.sm, paddingTop: 6 },
  closeButton: { marginRight: -SPACING.md, marginBottom: -SPACING.sm },
});
