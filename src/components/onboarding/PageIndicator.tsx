import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SPACING } from "../../theme/metrics";
import { IconButton } from "../ui/IconButton";
import { useLiveRegion } from "../ui/useLiveRegion";

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  onSelect: (pageIndex: number) => void;
}

export function PageIndicator({ pageIndex, pageCount, onSelect }: PageIndicatorProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const positionLabel = t("onboarding.position", { position: pageIndex + 1, total: pageCount });
  const liveRegionProps = useLiveRegion(positionLabel);

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t("onboarding.previousCard")}
        size={20}
        color="mutedText"
        disabled={pageIndex === 0}
        onPress={() => onSelect(pageIndex - 1)}
      />
      <View accessible role="img" aria-label={positionLabel} {...liveRegionProps} style={styles.row}>
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.selectedDot]} />
        ))}
      </View>
      <IconButton
        icon={ChevronRight}
        label={t("onboarding.nextCard")}
        size={20}
        color="mutedText"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onSelect(pageIndex + 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, iconScale }) => ({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  dot: { width: 6 * iconScale, height: 6 * iconScale, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  selectedDot: { width: 20 * iconScale, backgroundColor: colors.accent },
}));
