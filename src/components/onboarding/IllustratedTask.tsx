import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { ICON_SIZE, RADII, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { LeverageBadge } from "../ui/LeverageBadge";

interface IllustratedTaskProps {
  title: string;
  isDone?: boolean;
  issue?: { question: string; leverage: number };
}

/** A task row without a record or any behavior. */
export function IllustratedTask({ title, isDone = false, issue }: IllustratedTaskProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.box, isDone && styles.checkedBox]}>
        {isDone && <Icon icon={Check} size={16} color="onAccent" strokeWidth={3} />}
      </View>
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {issue && (
          <AppText variant="caption" color="mutedText">
            {issue.question}
          </AppText>
        )}
      </View>
      {issue && <LeverageBadge leverage={issue.leverage} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, iconScale, isLargeText }) => ({
  row: { flexDirection: isLargeText ? "column" : "row", alignItems: "flex-start", columnGap: 10, rowGap: SPACING.xs },
  box: {
    width: ICON_SIZE * iconScale,
    height: ICON_SIZE * iconScale,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: RADII.checkbox * iconScale,
    borderColor: colors.controlBorder,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: isLargeText ? { alignSelf: "stretch" } : { flex: 1 },
}));
