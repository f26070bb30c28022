import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "../../hooks/useStyles";
import { ContentColumn } from "./ContentColumn";

interface ScreenFrameProps {
  /** Pinned above `children`, in the content column. */
  header?: ReactNode;
  /** Full width, so that the margins scroll too: a ScrollBody or VirtualList, then an optional FooterBar. */
  children: ReactNode;
}

/** The root of a screen. The bottom safe area belongs to the tab bar, the FooterBar or the scrolling content. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header && <ContentColumn>{header}</ContentColumn>}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({ frame: { flex: 1, backgroundColor: colors.background } }));
