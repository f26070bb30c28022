import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { ICON_TARGET_INSET, SPACING } from "../../theme/metrics";
import { AppText } from "../ui/AppText";
import { Checkbox } from "../ui/Checkbox";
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
      <Checkbox label={title} isChecked={isDone} onChange={() => undefined} tabIndex={-1} style={styles.checkbox} />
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

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? "column" : "row", alignItems: "flex-start", columnGap: 10, rowGap: SPACING.xs },
  checkbox: { margin: -ICON_TARGET_INSET },
  text: isLargeText ? { alignSelf: "stretch" } : { flex: 1 },
}));
