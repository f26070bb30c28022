import { act, fireEvent, screen } from "@testing-library/react-native";
import Sun from "lucide-react-native/icons/sun";

import { swipeRow } from "../../../test/jest/gestures";
import { finishAnimations } from "../../../test/jest/interactions";
import { renderUi } from "../../../test/jest/renderUi";
import { playHaptic } from "../../platform/haptics";
import { AppText } from "./AppText";
import { SwipeActionPanel } from "./SwipeActionPanel";
import { SwipeRow } from "./SwipeRow";

jest.mock("../../platform/haptics");

function TaskRow({ title, onAction = jest.fn() }) {
  const createAction = (label) => ({ label, icon: Sun, color: "accent", onPress: () => onAction(label) });
  return (
    <SwipeRow recordId={title} leadingAction={createAction("Today")} trailingAction={createAction("Drop")}>
      <AppText>{title}</AppText>
    </SwipeRow>
  );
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

describe("a row held at the full swipe distance", () => {
  async function holdFullSwipe() {
    const { translation } = screen.UNSAFE_getAllByType(SwipeActionPanel)[0].props;
    fireEvent(screen.getByText("First"), "swipeableOpenStartDrag");
    translation.set(-300);
    await finishAnimations();
    return translation;
  }

  it("plays one haptic", async () => {
    jest.mocked(playHaptic).mockClear();
    renderUi(<TaskRow title="First" />);

    await holdFullSwipe();

    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it("runs its action even if it springs back before JavaScript receives the release", async () => {
    const onAction = jest.fn();
    renderUi(<TaskRow title="First" onAction={onAction} />);
    const translation = await holdFullSwipe();

    act(() => translation.set(-88));
    fireEvent(screen.getByText("First"), "swipeableWillOpen", "left");
    await finishAnimations();

    expect(onAction.mock.calls).toEqual([["Drop"]]);
  });
});
