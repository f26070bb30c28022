import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, type LayoutRectangle } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { RADII, SPACING } from "../../theme/metrics";
import { OverlayLayer } from "./OverlayLayer";
import { getPopoverPosition, POPOVER_WINDOW_MARGIN } from "./popoverPosition";
import { createRaisedStyle } from "./raisedStyle";
import { useFadeStyle } from "./transition";
import { useCloseOverlay } from "./useOverlay";

const BASE_WIDTH = 264;

interface PopoverProps {
  label: string;
  anchor: LayoutRectangle;
  children: ReactNode;
}

export function Popover({ label, anchor, children }: PopoverProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useFadeStyle();
  const closeOverlay = useCloseOverlay();
  const windowSize = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = {
    x: left,
    y: top,
    width: windowSize.width - left - right,
    height: windowSize.height - top - bottom,
  };
  const [height, setHeight] = useState(0);
  const width = BASE_WIDTH * useTheme().iconScale;
  const maxHeight = safeArea.height - 2 * POPOVER_WINDOW_MARGIN;
  const position = getPopoverPosition(anchor, { width, height }, safeArea);

  return (
    <OverlayLayer label={label} isDimmed={false} onDismiss={closeOverlay}>
      <Animated.View
        style={[styles.popover, position, { width, maxHeight }, fadeStyle]}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          {children}
        </ScrollView>
      </Animated.View>
    </OverlayLayer>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  popover: {
    ...createRaisedStyle(colors),
    position: "absolute",
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  content: { padding: SPACING.xs },
}));
