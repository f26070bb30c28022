import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { useKeyboardHeight } from "../../platform/softKeyboard";
import { SCREEN_MARGIN, SPACING } from "../../theme/metrics";

/** The room for a field's error or counter. */
const FIELD_MESSAGE_HEIGHT = 32;

/** A sheet's scrolling content. When the keyboard shortens it, the focused field stays in view. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isKeyboardVisible || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflowHeight = top + height + FIELD_MESSAGE_HEIGHT - layout.height;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, overflowHeight)), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      style={styles.scrollView}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
