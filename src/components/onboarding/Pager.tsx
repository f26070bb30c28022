import { useImperativeHandle, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import PagerView from "react-native-pager-view";
import { useReducedMotion } from "react-native-reanimated";

import type { PagerProps } from "./pagerTypes";

export function Pager({ pageIndex, onPageChange, children, ref }: PagerProps): ReactElement {
  const pagerViewRef = useRef<PagerView>(null);
  const isMotionReduced = useReducedMotion();

  function showPage(index: number): void {
    if (isMotionReduced) {
      pagerViewRef.current?.setPageWithoutAnimation(index);
    } else {
      pagerViewRef.current?.setPage(index);
    }
  }

  useImperativeHandle(ref, () => ({ showPage }));

  return (
    <PagerView
      ref={pagerViewRef}
      overdrag
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
      style={styles.pager}
    >
      {children.map((page, index) => (
        <View key={page.key} aria-hidden={index !== pageIndex} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
