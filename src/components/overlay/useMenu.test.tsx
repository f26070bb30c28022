import { fireEvent, render, screen } from "@testing-library/react-native";

import { finishAnimations, pressControl } from "../../../test/jest/interactions";
import { setWindowSize } from "../../../test/jest/layout";
import { OverlayProviders } from "../../../test/jest/renderOverlay";
import { Button } from "../ui/Button";
import { useConfirmation } from "./useConfirmation";
import { useRowMenu } from "./useMenu";

function MenuOpener({ onSelect }) {
  const { requestConfirmation } = useConfirmation();
  const menuProps = useRowMenu({
    title: "Draft survey",
    items: [
      { label: "Today", shortcutHint: "T", isSelected: true, onSelect },
      { label: "Sub-issue", disabledReason: "Three levels at most", onSelect },
      { label: "Delete", onSelect: () => requestConfirmation({ title: "Delete task?", confirmLabel: "Delete" }) },
    ],
  });
  return <Button label="Row" {...menuProps} />;
}

function renderRow() {
  const onSelect = jest.fn();
  render(<MenuOpener onSelect={onSelect} />, { wrapper: OverlayProviders });
  return { onSelect, row: screen.getByRole("button", { name: "Row" }) };
}

async function renderOpenMenu() {
  const { row, onSelect } = renderRow();
  fireEvent(row, "longPress", { nativeEvent: { pageX: 100, pageY: 200 } });
  await finishAnimations();
  return { onSelect };
}

it("runs the selected item once on a double tap", async () => {
  const { onSelect } = await renderOpenMenu();
  const item = screen.getByRole("menuitem", { name: "Today" });

  fireEvent.press(item);
  fireEvent.press(item);

  expect(onSelect).toHaveBeenCalledTimes(1);
});

it("closes after a selection", async () => {
  await renderOpenMenu();

  await pressControl("Today", "menuitem");

  expect(screen.queryAllByRole("menuitem", { includeHiddenElements: true })).toEqual([]);
});

it("marks the selected item as checked", async () => {
  await renderOpenMenu();

  expect(screen.getByRole("menuitem", { name: "Today" }).props.accessibilityState.checked).toBe(true);
});

it("shows a disabled item with its reason", async () => {
  await renderOpenMenu();

  expect(screen.getByRole("menuitem", { disabled: true })).toHaveTextContent(/Three levels at most/);
});

it("opens a confirmation from an item", async () => {
  await renderOpenMenu();

  await pressControl("Delete", "menuitem");

  expect(screen.getByRole("heading", { name: "Delete task?" })).toBeOnTheScreen();
});

it.each([
  [390, 0],
  [1280, 1],
])("at a width of %i shows %i shortcut hints", async (width, hintCount) => {
  setWindowSize({ width });

  await renderOpenMenu();

  expect(screen.queryAllByText("T", { includeHiddenElements: true })).toHaveLength(hintCount);
});

it("offers the enabled items as accessibility actions", () => {
  const { row } = renderRow();

  expect(row.props.accessibilityActions.map((action) => action.label)).toEqual(["Today", "Delete"]);
});

it("runs an item from its accessibility action", () => {
  const { row, onSelect } = renderRow();

  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "Today" } });

  expect(onSelect).toHaveBeenCalledTimes(1);
});
