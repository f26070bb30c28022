import { fireEvent, screen } from "@testing-library/react-native";

import { renderUi } from "../../../test/jest/renderUi";
import { LeverageStepper } from "./LeverageStepper";

it("explains its value to a screen reader", () => {
  renderUi(<LeverageStepper value={3} onChange={jest.fn()} />);

  expect(screen.getByRole("adjustable", { name: "Leverage" })).toHaveAccessibilityValue({
    text: "3: Changes a project",
  });
});

it.each([
  ["Raise leverage", 4],
  ["Lower leverage", 2],
])("%s changes 3 to %i", (name, expectedValue) => {
  const onChange = jest.fn();
  renderUi(<LeverageStepper value={3} onChange={onChange} />);

  fireEvent.press(screen.getByRole("button", { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it.each([
  ["increment", 4, [[5]]],
  ["increment", 5, []],
  ["decrement", 2, [[1]]],
  ["decrement", 1, []],
])("the %s action at %i stays within 1 to 5", (actionName, value, expectedCalls) => {
  const onChange = jest.fn();
  renderUi(<LeverageStepper value={value} onChange={onChange} />);

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName } });

  expect(onChange.mock.calls).toEqual(expectedCalls);
});
