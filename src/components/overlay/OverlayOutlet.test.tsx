import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { useState } from "react";

import { finishAnimations, pressControl } from "../../../test/jest/interactions";
import { findAncestorStyle, getRowLayout } from "../../../test/jest/layout";
import { OverlayProviders } from "../../../test/jest/renderOverlay";
import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";
import { ModalScreen } from "./ModalScreen";
import { MODAL_SCREEN_OPTIONS } from "./modalScreenOptions";
import { Sheet } from "./Sheet";
import { useOverlay } from "./useOverlay";
import { useToast } from "./useToast";

const TOAST = {
  message: "Created",
  actions: [
    { label: "View", onPress: jest.fn(), pushesScreen: true },
    { label: "Undo", onPress: jest.fn() },
  ],
};

function NoteSheet() {
  const [note, setNote] = useState("");
  const { showToast } = useToast();
  return (
    <Sheet title="New note" primaryAction={{ label: "Show toast", onPress: () => showToast(TOAST) }}>
      <TextField label="Note" value={note} onChangeText={setNote} />
    </Sheet>
  );
}

function SheetOpener() {
  const { openOverlay } = useOverlay();
  return <Button label="Open" onPress={() => openOverlay(<NoteSheet />)} />;
}

const ROUTES = {
  _layout: () => (
    <OverlayProviders>
      <Stack screenOptions={({ route }) => (route.name === "index" ? {} : MODAL_SCREEN_OPTIONS)} />
    </OverlayProviders>
  ),
  index: SheetOpener,
  editor: () => (
    <ModalScreen title="Editor">
      <SheetOpener />
    </ModalScreen>
  ),
};

async function openSheet(initialUrl = "/") {
  renderRouter(ROUTES, { initialUrl });
  await pressControl("Open");
}

async function pushEditor() {
  act(() => router.push("/editor"));
  await finishAnimations();
}

describe("a sheet below a modal screen", () => {
  it("is transparent and receives no touch", async () => {
    await openSheet();

    await pushEditor();

    const layer = screen.getByLabelText("New note", { includeHiddenElements: true });
    expect(layer).toHaveStyle({ opacity: 0, pointerEvents: "none" });
  });

  it.each(["/", "/editor"])("returns to %s with its draft", async (initialUrl) => {
    await openSheet(initialUrl);
    fireEvent.changeText(screen.getByLabelText("Note"), "Draft");
    await pushEditor();

    await pressControl("Cancel");

    expect(screen.getByLabelText("New note")).toBeVisible();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Draft");
  });
});

describe("a toast above a sheet", () => {
  const getMaxSheetHeight = () => findAncestorStyle(screen.getByText("New note"), "maxHeight").maxHeight;

  it("shortens the sheet by its own height", async () => {
    await openSheet();
    const initialHeight = getMaxSheetHeight();

    await pressControl("Show toast");

    expect(getMaxSheetHeight()).toBe(initialHeight - getRowLayout().height);
  });

  it("has one line of text beside its actions", async () => {
    await openSheet();

    await pressControl("Show toast");

    expect(screen.getByText("Created")).toHaveProp("numberOfLines", 1);
  });
});

it.each([
  ["/", 2],
  ["/editor", 1],
])("offers a toast action that pushes a screen only outside a modal screen: %s", async (initialUrl, actionCount) => {
  await openSheet(initialUrl);

  await pressControl("Show toast");

  expect(screen.getAllByRole("button", { name: /^(View|Undo)$/ })).toHaveLength(actionCount);
});
