import { act, fireEvent, screen } from "@testing-library/react-native";
import Sun from "lucide-react-native/icons/sun";
import { getAnimatedStyle } from "react-native-reanimated";

import { findPanGesture, swipeRow } from "../../../test/jest/gestures";
import { finishAnimations } from "../../../test/jest/interactions";
import { renderUi } from "../../../test/jest/renderUi";
import { playHaptic } from "../../platform/haptics";
import { AppText } from "./AppText";
import { SwipeRow } from "./SwipeRow";

jest.mock("../../platform/haptics");

function TaskRow({ title, onAction = jest.fn(), isEnabled = true }) {
  const createAction = (label) => ({ label, icon: Sun, color: "accent", onPress: () => onAction(label) });
  const actions = { leading: createAction("Today"), trailing: createAction("Drop") };
  return (
    <SwipeRow recordId={title} actions={isEnabled ? actions : null}>
      <AppText>{title}</AppText>
    </SwipeRow>
  );
}

function getRowOffset(title) {
  let element = screen.getByText(title);
  while (!element.props.jestAnimatedStyle) {
    element = element.parent;
  }
  return getAnimatedStyle(element).transform[0].translateX;
}

it("exposes no action while the row is closed", () => {
  renderUi(<TaskRow title="First" />);

  expect(screen.queryByRole("button")).toBeNull();
});

it.each([
  ["right", "Today"],
  ["left", "Drop"],
])("a full swipe to the %s runs %s once", async (direction, label) => {
  const onAction = jest.fn();
  renderUi(<TaskRow title="First" onAction={onAction} />);

  await swipeRow(screen.getByText("First"), direction);

  expect(onAction.mock.calls).toEqual([[label]]);
});

it("a partial swipe leaves the action to the uncovered button", async () => {
  const onAction = jest.fn();
  renderUi(<TaskRow title="First" onAction={onAction} />);
  await swipeRow(screen.getByText("First"), "left", "partial");

  fireEvent.press(screen.getByRole("button", { name: "Drop" }));
  await finishAnimations();

  expect(onAction.mock.calls).toEqual([["Drop"]]);
});

it("closes an open row when another row opens", async () => {
  renderUi(
    <>
      <TaskRow title="First" />
      <TaskRow title="Second" />
    </>,
  );
  await swipeRow(screen.getByText("First"), "left", "partial");

  await swipeRow(screen.getByText("Second"), "right", "partial");
  await finishAnimations();

  expect(screen.getByRole("button")).toHaveAccessibleName("Today");
});

it("is closed after it is recycled for another record", async () => {
  renderUi(<TaskRow title="First" />);
  await swipeRow(screen.getByText("First"), "left", "partial");

  screen.rerender(<TaskRow title="Second" />);

  expect(screen.queryByRole("button")).toBeNull();
});

it("keeps its content mounted when it is recycled", () => {
  renderUi(<TaskRow title="First" />);
  const text = screen.getByText("First");

  screen.rerender(<TaskRow title="Second" />);

  expect(screen.getByText("Second")).toBe(text);
});

it("returns to its position when it loses its actions while open", async () => {
  renderUi(<TaskRow title="First" />);
  await swipeRow(screen.getByText("First"), "left", "partial");

  screen.rerender(<TaskRow title="First" isEnabled={false} />);
  await finishAnimations();

  expect(getRowOffset("First")).toBe(0);
});

it("rests beside the button after a partial swipe", async () => {
  renderUi(<TaskRow title="First" />);

  await swipeRow(screen.getByText("First"), "left", "partial");

  expect(getRowOffset("First")).toBe(-88);
});

it("closes when an open row is swiped back", async () => {
  renderUi(<TaskRow title="First" />);
  await swipeRow(screen.getByText("First"), "left", "partial");

  await swipeRow(screen.getByText("First"), "right", "partial");

  expect(screen.queryByRole("button")).toBeNull();
  expect(getRowOffset("First")).toBe(0);
});

it("closes when an open row is tapped", async () => {
  renderUi(<TaskRow title="First" />);
  await swipeRow(screen.getByText("First"), "left", "partial");

  fireEvent.press(screen.UNSAFE_getByProps({ "aria-hidden": true, accessible: false }));
  await finishAnimations();

  expect(getRowOffset("First")).toBe(0);
});

describe("a row held at the full swipe distance", () => {
  const getHandlers = (title) => findPanGesture(screen.getByText(title)).handlers;

  async function holdFullSwipe(title) {
    act(() => {
      getHandlers(title).onStart({ translationX: 0 });
      getHandlers(title).onUpdate({ translationX: -250 });
      getHandlers(title).onUpdate({ translationX: -300 });
    });
    await finishAnimations();
  }

  async function endDrag(title, { isReleased }) {
    act(() => getHandlers(title).onEnd({ translationX: -300, velocityX: 0 }, isReleased));
    await finishAnimations();
  }

  it("plays one haptic", async () => {
    jest.mocked(playHaptic).mockClear();
    renderUi(<TaskRow title="First" />);

    await holdFullSwipe("First");

    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it("runs its action when it is released", async () => {
    const onAction = jest.fn();
    renderUi(<TaskRow title="First" onAction={onAction} />);
    await holdFullSwipe("First");

    await endDrag("First", { isReleased: true });

    expect(onAction.mock.calls).toEqual([["Drop"]]);
  });

  it("runs no action when the system cancels the drag", async () => {
    const onAction = jest.fn();
    renderUi(<TaskRow title="First" onAction={onAction} />);
    await holdFullSwipe("First");

    await endDrag("First", { isReleased: false });

    expect(onAction).not.toHaveBeenCalled();
  });

  it("runs no action after it is recycled for another record", async () => {
    const onAction = jest.fn();
    renderUi(<TaskRow title="First" onAction={onAction} />);
    await holdFullSwipe("First");

    screen.rerender(<TaskRow title="Second" onAction={onAction} />);
    act(() => getHandlers("Second").onUpdate({ translationX: -310 }));
    await endDrag("Second", { isReleased: true });

    expect(onAction).not.toHaveBeenCalled();
  });
});
