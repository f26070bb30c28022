import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen, within } from "expo-router/testing-library";
import { useState } from "react";
import { Platform, Text, View } from "react-native";

import { finishAnimations, pressAndroidBack, pressControl, setKeyboardHeight } from "../../../test/jest/interactions";
import { getRowLayout, setWindowSize } from "../../../test/jest/layout";
import { OverlayProviders } from "../../../test/jest/renderOverlay";
import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";
import { ModalScreen } from "./ModalScreen";
import { MODAL_SCREEN_OPTIONS } from "./modalScreenOptions";
import { Sheet } from "./Sheet";
import { TOAST_VIEWPORT_ID } from "./ToastViewport";
import { useModalScreen } from "./useModalScreen";
import { useIsOverlayOpen, useOverlay } from "./useOverlay";
import { useToast, useToastClearance } from "./useToast";

const BUTTON_MARGIN = 16;

function TestLayout() {
  return (
    <OverlayProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="editor" options={MODAL_SCREEN_OPTIONS} />
      </Stack>
    </OverlayProviders>
  );
}

function ListRoute() {
  return (
    <View onLayout={useToastClearance(BUTTON_MARGIN)}>
      <Text>{useIsOverlayOpen() ? "Covered" : "Uncovered"}</Text>
      <Button label="New" onPress={() => router.push("/editor")} />
    </View>
  );
}

function EditorRoute() {
  const [title, setTitle] = useState("");
  const { closeScreen, closeScreenTo } = useModalScreen({ isDirty: title !== "" });
  const { showToast } = useToast();
  const { openOverlay } = useOverlay();

  function saveTask() {
    showToast({ message: "Saved" });
    closeScreen();
  }

  function dropTask() {
    openOverlay(<Sheet title="Did the question change?" />);
    closeScreenTo("/");
  }

  return (
    <ModalScreen title="New task" onCancel={closeScreen} primaryAction={{ label: "Save", onPress: saveTask }}>
      <TextField label="Title" value={title} onChangeText={setTitle} />
      <Button label="Drop" onPress={dropTask} />
    </ModalScreen>
  );
}

const ROUTES = { _layout: TestLayout, index: ListRoute, editor: EditorRoute };

async function renderEditor({ title }) {
  renderRouter(ROUTES);
  await pressControl("New");
  fireEvent.changeText(screen.getByLabelText("Title"), title);
}

/** Presses Back on Android. On iOS, dispatches the navigation that a swipe on the page sheet requests. */
async function navigateBack() {
  if (Platform.OS === "android") {
    await pressAndroidBack();
  } else {
    act(() => router.dismiss());
    await finishAnimations();
  }
}

function getToastBounds() {
  return screen.UNSAFE_getByProps({ id: TOAST_VIEWPORT_ID }).findAllByType("View")[1];
}

it("closes an unedited screen on back navigation", async () => {
  await renderEditor({ title: "" });

  await navigateBack();

  expect(screen).toHavePathname("/");
});

it("asks inside the modal screen before back navigation discards an edit", async () => {
  await renderEditor({ title: "Draft" });

  await navigateBack();

  expect(within(screen.getByLabelText("New task")).getByText("Discard your changes?")).toBeOnTheScreen();
});

it("keeps the text after Keep editing", async () => {
  await renderEditor({ title: "Draft" });
  await navigateBack();

  await pressControl("Keep editing");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Draft");
});

it("closes after Discard", async () => {
  await renderEditor({ title: "Draft" });
  await navigateBack();

  await pressControl("Discard");

  expect(screen).toHavePathname("/");
});

it("discards an edit on Cancel without asking", async () => {
  await renderEditor({ title: "Draft" });

  await pressControl("Cancel");

  expect(screen).toHavePathname("/");
});

it("closes to the first screen when a deep link opened it", async () => {
  renderRouter(ROUTES, { initialUrl: "/editor" });

  await pressControl("Cancel");

  expect(screen).toHavePathname("/");
});

it("keeps its fields mounted when the window becomes wide", async () => {
  await renderEditor({ title: "Draft" });
  const field = screen.getByLabelText("Title");

  setWindowSize({ width: 1280 });

  expect(field).toBeOnTheScreen();
});

it("counts as an open overlay", async () => {
  await renderEditor({ title: "" });

  expect(screen.getByText("Covered", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("passes a sheet opened just before closing to the screen below", async () => {
  await renderEditor({ title: "Draft" });

  await pressControl("Drop");

  expect(screen).toHavePathname("/");
  expect(screen.getByRole("heading", { name: "Did the question change?" })).toBeOnTheScreen();
});

it("passes a toast shown just before closing to the screen below", async () => {
  await renderEditor({ title: "Draft" });

  await pressControl("Save");

  expect(screen).toHavePathname("/");
  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

it("positions the passed toast above the clearance of the screen below", async () => {
  await renderEditor({ title: "Draft" });

  await pressControl("Save");

  expect(getToastBounds()).toHaveStyle({ bottom: getRowLayout().height + BUTTON_MARGIN });
});

it("positions the passed toast above the keyboard", async () => {
  await renderEditor({ title: "Draft" });
  await pressControl("Save");

  setKeyboardHeight(300);

  expect(getToastBounds()).toHaveStyle({ bottom: 300 });
});
