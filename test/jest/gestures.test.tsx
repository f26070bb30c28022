import { render, screen } from "@testing-library/react-native";
import Sun from "lucide-react-native/icons/sun";
import { Text } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SwipeRow } from "../../src/components/ui/SwipeRow";
import { swipeRow } from "./gestures";

function renderSwipeRow() {
  const onAction = jest.fn();
  const buildAction = (label) => ({ label, icon: Sun, color: "accent", onPress: () => onAction(label) });
  render(
    <SwipeRow recordId="task" actions={{ leading: buildAction("Today"), trailing: buildAction("Drop") }}>
      <Text>Row</Text>
    </SwipeRow>,
    { wrapper: GestureHandlerRootView },
  );
  return onAction;
}

it.each([
  ["right", "Today"],
  ["left", "Drop"],
])("runs the action of a full swipe to the %s", async (direction, expectedAction) => {
  const onAction = renderSwipeRow();

  await swipeRow(screen.getByText("Row"), direction);

  expect(onAction.mock.calls).toEqual([[expectedAction]]);
});

it("uncovers the action's button on a partial swipe", async () => {
  renderSwipeRow();

  await swipeRow(screen.getByText("Row"), "left", "partial");

  expect(screen.getByRole("button", { name: "Drop" })).toBeOnTheScreen();
});
