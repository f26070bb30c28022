import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SCREEN_MARGIN, SPACING } from "../../theme/metrics";
import { useToastClearance } from "../overlay/useToast";
import { Icon } from "../ui/Icon";
import { PressableSurface } from "../ui/PressableSurface";
import { useQuickAdd } from "./useQuickAdd";

const BUTTON_SIZE = 56;
const BOTTOM_MARGIN = SPACING.lg;

export function QuickAddButton(): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const startQuickAdd = useQuickAdd();
  const handleLayout = useToastClearance(BOTTOM_MARGIN);
  return (
    <PressableSurface
      aria-label={t("navigation.new")}
      feedback="dim"
      onPress={startQuickAdd}
      onLayout={handleLayout}
      style={styles.button}
    >
      <Icon icon={Plus} size={26} color="onAccent" strokeWidth={2} maxScale={1.4} />
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: "absolute",
    right: SCREEN_MARGIN,
    bottom: BOTTOM_MARGIN,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 14px ${colors.shadow}`,
    outlineOffset: 2,
  },
}));
