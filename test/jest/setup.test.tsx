import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { act, render, renderHook, screen } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";
import { createRef } from "react";
import { Text, useWindowDimensions } from "react-native";
import { finishAnimations } from "./interactions";
import { setWindowSize } from "./layout";

it("applies a window size to mounted components", () => {
  const { result } = renderHook(useWindowDimensions);

  setWindowSize({ width: 1280, fontScale: 2 });

  expect(result.current).toMatchObject({ width: 1280, fontScale: 2 });
});

it("starts each test with a phone window", () => {
  const { result } = renderHook(useWindowDimensions);

  expect(result.current).toMatchObject({ width: 390, height: 844, fontScale: 1 });
});

it("generates distinct UUIDs", () => {
  expect(randomUUID()).not.toBe(randomUUID());
});

it("mounts only the FlashList rows near the viewport", async () => {
  const rowIndexes = Array.from({ length: 1000 }, (_, index) => index);

  render(<FlashList data={rowIndexes} renderItem={({ item }) => <Text>Row {item}</Text>} />);
  await finishAnimations();

  expect(screen.getByText("Row 13")).toBeOnTheScreen();
  expect(screen.queryByText("Row 50")).toBeNull();
});

it("runs the real bottom sheet to the end of its closing animation", async () => {
  const sheetRef = createRef<BottomSheet>();
  const onClose = jest.fn();
  render(
    <BottomSheet ref={sheetRef} animationConfigs={{ duration: 250 }} onClose={onClose}>
      <BottomSheetView>
        <Text>Content</Text>
      </BottomSheetView>
    </BottomSheet>,
  );
  await finishAnimations();

  act(() => sheetRef.current.close());
  await finishAnimations();

  expect(onClose).toHaveBeenCalledTimes(1);
});
