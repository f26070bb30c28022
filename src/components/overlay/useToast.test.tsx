import { act, renderHook, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { advanceTime, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { OverlayProviders } from "../../../test/jest/renderOverlay";
import { useToast } from "./useToast";

function renderToast(toast) {
  const { result } = renderHook(useToast, { wrapper: OverlayProviders });
  act(() => result.current.showToast(toast));
  return result.current;
}

it("announces the message", () => {
  renderToast({ message: "Saved" });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith("Saved", { queue: true });
});

it("removes a message after 4 seconds", async () => {
  renderToast({ message: "Saved" });

  await advanceTime(4000);
  await finishAnimations();

  expect(screen.queryByText("Saved")).toBeNull();
});

it("keeps a toast with an action for more than 7 seconds", async () => {
  renderToast({ message: "Dropped", actions: [{ label: "Undo", onPress: jest.fn() }] });

  await advanceTime(7000);
  await finishAnimations();

  expect(screen.getByText("Dropped")).toBeOnTheScreen();
});

it("runs an action and removes the toast", async () => {
  const onPress = jest.fn();
  renderToast({ message: "Dropped", actions: [{ label: "Undo", onPress }] });

  await pressControl("Undo");

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Dropped")).toBeNull();
});

it("restarts the timeout for a toast that replaces another", async () => {
  const { showToast } = renderToast({ message: "First" });
  await advanceTime(3000);

  act(() => showToast({ message: "Second" }));
  await advanceTime(3000);
  await finishAnimations();

  expect(screen.getByText("Second")).toBeOnTheScreen();
});

it("keeps the press of an action when the toast's swipe responder requests the touch", () => {
  renderToast({ message: "Dropped", actions: [{ label: "Undo", onPress: jest.fn() }] });

  const isTouchReleased = screen.getByRole("button", { name: "Undo" }).props.onResponderTerminationRequest();

  expect(isTouchReleased).toBe(false);
});
