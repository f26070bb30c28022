import { Children, useImperativeHandle, useState, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";

type PageEvent = { nativeEvent: { position: number } };

interface PagerViewProps extends ViewProps {
  ref?: Ref<Record<"setPage" | "setPageWithoutAnimation", (position: number) => void>>;
  initialPage?: number;
  onPageSelected?: (event: PageEvent) => void;
}

/** Renders the selected page. A test swipes with `fireEvent(page, "pageSelected", { nativeEvent: { position } })`. */
export default function PagerView({
  ref,
  initialPage = 0,
  onPageSelected,
  children,
  ...viewProps
}: PagerViewProps): ReactElement {
  const [pageIndex, setPageIndex] = useState(initialPage);

  function selectPage(event: PageEvent): void {
    setPageIndex(event.nativeEvent.position);
    onPageSelected?.(event);
  }

  function setPage(position: number): void {
    selectPage({ nativeEvent: { position } });
  }

  useImperativeHandle(ref, () => ({ setPage, setPageWithoutAnimation: setPage }));

  const hostProps = { ...viewProps, onPageSelected: selectPage };
  return <View {...hostProps}>{Children.toArray(children)[pageIndex]}</View>;
}
