import { act, type screen } from "@testing-library/react-native";
import {
  Dimensions,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ScaledSize,
  type ViewProps,
  type ViewStyle,
} from "react-native";

export type TestElement = ReturnType<typeof screen.getByText>;

const PHONE_WINDOW: ScaledSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ROW_HEIGHT = 60;

/** Resizes the window, before or after a render. An omitted value is that of a 390 × 844 phone at font scale 1. */
export function setWindowSize(size: Partial<ScaledSize> = {}): void {
  const windowSize = { ...PHONE_WINDOW, ...size };
  act(() => Dimensions.set({ window: windowSize, screen: windowSize }));
}

export function getWindowLayout(): LayoutRectangle {
  const { width, height } = Dimensions.get("window");
  return { x: 0, y: 0, width, height };
}

export function getRowLayout(): LayoutRectangle {
  return { ...getWindowLayout(), height: ROW_HEIGHT };
}

/** Returns the style of `element` or of its closest ancestor that sets `property`. */
export function findAncestorStyle(element: TestElement | null, property: keyof ViewStyle): ViewStyle {
  if (element === null) {
    throw new Error(`The element has no ancestor with the style property ${property}.`);
  }
  const style = StyleSheet.flatten((element.props as ViewProps).style) ?? {};
  return style[property] === undefined ? findAncestorStyle(element.parent, property) : style;
}

/**
 * Jest has no layout engine, and sheets wait for `onLayout`. This sends the event to each view as
 * it mounts: the window's size if the view fills its parent, otherwise the size of one row.
 */
export function installLayoutEvents(): void {
  View.prototype.componentDidMount = function sendLayoutEvent(this: View) {
    if (!this.props.onLayout) {
      return;
    }
    const style = StyleSheet.flatten(this.props.style) ?? {};
    const fillsParent = style.flex === 1 || (style.top !== undefined && style.bottom !== undefined);
    const layout = fillsParent ? getWindowLayout() : getRowLayout();
    this.props.onLayout({ nativeEvent: { layout }, persist() {} } as LayoutChangeEvent);
  };
}
