import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { SPACING } from "../../theme/metrics";
import { AppText } from "./AppText";
import { Card } from "./Card";

interface GroupedListProps {
  label?: string;
  /** Explanatory text below the rows. */
  caption?: string;
  children: ReactNode;
}

export function GroupedList({ label, caption, children }: GroupedListProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!label && (
        <AppText variant="label" color="mutedText" headingLevel={2}>
          {label}
        </AppText>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(
            children,
            (row) =>
              row && (
                <>
                  <View style={styles.separator} />
                  {row}
                </>
              ),
          )}
        </View>
      </Card>
      {!!caption && (
        <AppText variant="caption" color="mutedText">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: SPACING.sm },
  card: { paddingVertical: 0, paddingHorizontal: 0 },
  // The card clips the separator above the first row.
  rows: { marginTop: -1 },
  separator: { height: 1, marginHorizontal: 14, backgroundColor: colors.separator },
}));
