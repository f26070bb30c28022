import type { ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { RADII, SCREEN_MARGIN, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { PressableSurface } from "../ui/PressableSurface";
import type { DialogAction } from "./dialogTypes";

interface ModalHeaderProps {
  title: string;
  onCancel: () => void;
  primaryAction?: DialogAction;
}

/** Cancel, title and primary action in one row. At large text sizes the title takes a row of its own. */
export function ModalHeader({ title, onCancel, primaryAction }: ModalHeaderProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const heading = (
    <AppText
      headingLevel={1}
      weight="semibold"
      align={isLargeText ? "left" : "center"}
      style={isLargeText ? styles.stackedTitle : styles.title}
    >
      {title}
    </AppText>
  );

  return (
    <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
      <View style={isLargeText ? styles.wrappingSide : [styles.side, styles.cancelSide]}>
        <PressableSurface onPress={() => onCancel()} style={styles.button}>
          <AppText color="secondaryText">{t("common.cancel")}</AppText>
        </PressableSurface>
      </View>
      {!isLargeText && heading}
      <View style={isLargeText ? styles.wrappingSide : [styles.side, primaryAction && styles.actionSide]}>
        {primaryAction && (
          <PressableSurface
            disabled={primaryAction.disabled}
            onPress={() => primaryAction.onPress()}
            style={[styles.button, styles.primaryButton]}
          >
            <AppText weight="semibold" color="accentText">
              {primaryAction.label}
            </AppText>
          </PressableSurface>
        )}
      </View>
      {isLargeText && heading}
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SCREEN_MARGIN - SPACING.md,
    paddingVertical: SPACING.sm,
  },
  wrappingHeader: { flexWrap: "wrap", justifyContent: "space-between" },
  // Equal sides center the title while it fits between them. `minWidth` fits a side's longest label in either language.
  side: { flex: 1 },
  cancelSide: { minWidth: 112 * fontScale },
  actionSide: { minWidth: 66 * fontScale },
  wrappingSide: { maxWidth: "100%" },
  title: { flexShrink: 1 },
  stackedTitle: { width: "100%", paddingHorizontal: SPACING.md },
  button: {
    alignSelf: "flex-start",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  primaryButton: { alignSelf: "flex-end" },
}));
