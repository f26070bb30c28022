import BottomSheet, { useBottomSheet } from "@gorhom/bottom-sheet";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";

import { swipeSheetDown } from "../../../test/jest/gestures";
import {
  finishAnimations,
  pressAndroidBack,
  pressControl,
  setKeyboardHeight,
  setReducedMotion,
} from "../../../test/jest/interactions";
import { findAncestorStyle, setWindowSize } from "../../../test/jest/layout";
import { renderOverlay } from "../../../test/jest/renderOverlay";
import { TextField } from "../ui/TextField";
import { Sheet } from "./Sheet";
import { useCloseOverlay } from "./useOverlay";

function NoteSheet({ children = null }) {
  const [note, setNote] = useState("");
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet
      title="New note"
      isDirty={note !== ""}
      primaryAction={{ label: "Save", onPress: closeOverlay }}
      cancelLabel="Cancel"
    >
      <TextField label="Note" value={note} onChangeText={setNote} />
      {children}
    </Sheet>
  );
}

const querySheet = () => screen.queryByText("New note", { includeHiddenElements: true });
const typeNote = () => fireEvent.changeText(screen.getByLabelText("Note"), "Draft");

async function performEscapeGesture() {
  fireEvent(querySheet(), "accessibilityEscape");
  await finishAnimations();
}

describe.each([
  ["the backdrop", () => pressControl("Dismiss")],
  ["a swipe", () => swipeSheetDown(querySheet())],
  Platform.select({ android: ["Back", pressAndroidBack], ios: ["VoiceOver's escape gesture", performEscapeGesture] }),
])("dismissal by %s", (_name, dismissSheet) => {
  it("closes an unedited sheet", async () => {
    await renderOverlay(<NoteSheet />);

    await dismissSheet();

    expect(querySheet()).toBeNull();
  });

  it("asks before closing an edited sheet", async () => {
    await renderOverlay(<NoteSheet />);
    typeNote();

    await dismissSheet();

    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });
});

it("keeps the text after Keep editing", async () => {
  await renderOverlay(<NoteSheet />);
  typeNote();
  await pressControl("Dismiss");

  await pressControl("Keep editing");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Draft");
});

it("closes after Discard", async () => {
  await renderOverlay(<NoteSheet />);
  typeNote();
  await pressControl("Dismiss");

  await pressControl("Discard");

  expect(querySheet()).toBeNull();
});

it("closes an edited sheet on Cancel without asking", async () => {
  await renderOverlay(<NoteSheet />);
  typeNote();

  await pressControl("Cancel");

  expect(querySheet()).toBeNull();
});

it("stays open after its opener unmounts", async () => {
  await renderOverlay(<NoteSheet />);

  screen.rerender(<></>);

  expect(querySheet()).toBeOnTheScreen();
});

it("hides the screen below from screen readers", async () => {
  await renderOverlay(<NoteSheet />);

  expect(screen.queryByRole("button", { name: "Open" })).toBeNull();
});

it("leaves the screen accessible when the overlay renders nothing", async () => {
  await renderOverlay(<></>);

  expect(screen.getByRole("button", { name: "Open" })).toBeOnTheScreen();
});

it("moves the screen reader's focus to the title", async () => {
  await renderOverlay(<NoteSheet />);

  const [target, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;

  expect([target.props.children, eventType]).toEqual(["New note", "focus"]);
});

it("keeps the text when a resize turns the sheet into a dialog", async () => {
  await renderOverlay(<NoteSheet />);
  typeNote();

  setWindowSize({ width: 1280 });

  expect(screen.UNSAFE_queryByType(BottomSheet.type)).toBeNull();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Draft");
});

it("raises the footer by the height of the keyboard", async () => {
  await renderOverlay(<NoteSheet />);

  setKeyboardHeight(300);

  expect(findAncestorStyle(screen.getByText("Save"), "maxHeight").paddingBottom).toBe(300);
});

it("lowers the footer as soon as the keyboard starts to hide", async () => {
  setKeyboardHeight(300);
  await renderOverlay(<NoteSheet />);

  act(() => DeviceEventEmitter.emit("KeyboardController::keyboardWillHide"));

  expect(findAncestorStyle(screen.getByText("Save"), "maxHeight").paddingBottom).toBe(0);
});

it("gives a dialog the height above the keyboard of a phone in landscape", async () => {
  setWindowSize({ width: 932, height: 430 });
  await renderOverlay(<NoteSheet />);

  setKeyboardHeight(200);

  const dialogArea = findAncestorStyle(screen.getByText("Save"), "pointerEvents");
  expect(dialogArea).toMatchObject({ paddingTop: 4, paddingBottom: 204 });
});

it("lets a screen reader activate the backdrop without a tap at its center", async () => {
  await renderOverlay(<NoteSheet />);

  const { onAccessibilityTap, tabIndex } = screen.getByRole("button", { name: "Dismiss" }).props;

  expect([onAccessibilityTap, tabIndex]).toEqual([expect.any(Function), undefined]);
});

describe("position of the bottom sheet", () => {
  const OPEN_INDEX = 0;

  async function renderObservedSheet() {
    const onRender = jest.fn();
    function SheetObserver() {
      onRender(useBottomSheet());
      return null;
    }
    await renderOverlay(
      <NoteSheet>
        <SheetObserver />
      </NoteSheet>,
    );
    return { getSheetIndex: () => onRender.mock.lastCall[0].animatedIndex.get() };
  }

  it("returns to open after a swipe on an edited sheet", async () => {
    const { getSheetIndex } = await renderObservedSheet();
    typeNote();

    await swipeSheetDown(querySheet());

    expect(getSheetIndex()).toBe(OPEN_INDEX);
  });

  it("opens a second time under Reduce Motion", async () => {
    setReducedMotion(true);
    const { getSheetIndex } = await renderObservedSheet();
    await pressControl("Cancel");

    await pressControl("Open");

    expect(getSheetIndex()).toBe(OPEN_INDEX);
  });
});
