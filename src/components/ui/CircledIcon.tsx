import type { ReactElement } from "react";
import { View } from "react-native";

import { createStylesHook } from "../../hooks/useStyles";
import { RADII, SPACING } from "../../theme/metrics";
import { Icon, type IconProps } from "./Icon";

/** The large decorative icon above a centered title. */
export function CircledIcon({ icon }: Pick<IconProps, "icon">): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon icon={icon} size={44} color="accentText" strokeWidth={1.25} maxScale={1.25} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  circle: {
    width: 96,
    height: 96,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
  },
}));
