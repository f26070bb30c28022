import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { finishAnimations } from "../../../test/jest/interactions";
import { OverlayProviders } from "../../../test/jest/renderOverlay";
import { activateControl } from "../../../test/jest/screenReader";
import { Button } from "../ui/Button";
import { useConfirmation } from "./useConfirmation";
import { useMenu, useRowMenu } from "./useMenu";

const sendAccessibilityEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

function MenuButton() {
  const { openMenu } = useMenu();
  const { requestConfirmation } = useConfirmation();
  const confirmDeletion = () => requestConfirmation({ title: "Delete it?", confirmLabel: "Yes" });
  const menu = { title: "Task", items: [{ label: "Delete", onSelect: confirmDeletion }] };
  return <Button label="More" {...useRowMenu(menu)} onPress={() => openMenu(menu)} />;
}

beforeEach(() => {
  sendAccessibilityEvent.mockClear();
  render(<MenuButton />, { wrapper: OverlayProviders });
});

it("returns the focus to the opener when a sheet closes", async () => {
  const opener = await activateControl("More");

  await activateControl("Dismiss");

  expect(sendAccessibilityEvent).toHaveBeenLastCalledWith(opener, "focus");
});

it("does not return the focus while a sheet replaces the menu", async () => {
  const opener = await activateControl("More");

  await activateControl("Delete", "menuitem");

  expect(sendAccessibilityEvent).not.toHaveBeenCalledWith(opener, "focus");
});

it("returns the focus to the menu's opener from a sheet that replaced the menu", async () => {
  const opener = await activateControl("More");
  await activateControl("Delete", "menuitem");

  await activateControl("Cancel");

  expect(sendAccessibilityEvent).toHaveBeenLastCalledWith(opener, "focus");
});

it("returns the focus to the row whose accessibility action opened the sheet", async () => {
  const row = { name: "Row", isConnected: true };
  const event = { currentTarget: row, nativeEvent: { actionName: "Delete" } };
  fireEvent(screen.getByRole("button"), "accessibilityAction", event);
  await finishAnimations();

  await activateControl("Cancel");

  expect(sendAccessibilityEvent).toHaveBeenLastCalledWith(row, "focus");
});

it("does not focus an opener that was unmounted", async () => {
  const opener = await activateControl("More");
  opener.isConnected = false;

  await activateControl("Dismiss");

  expect(sendAccessibilityEvent).not.toHaveBeenCalledWith(opener, "focus");
});
