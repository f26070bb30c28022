import { act, renderHook } from "@testing-library/react-native";

import { pressControl } from "../../../test/jest/interactions";
import { OverlayProviders } from "../../../test/jest/renderOverlay";
import { useConfirmation } from "./useConfirmation";

const OPTIONS = { title: "Add this device’s data?", confirmLabel: "Add" };

it.each([
  ["Add", true],
  ["Cancel", false],
  ["Dismiss", false],
])("resolves a confirmation answered with %s to %s", async (buttonName, expected) => {
  const { result } = renderHook(useConfirmation, { wrapper: OverlayProviders });
  const onResolve = jest.fn();
  act(() => void result.current.requestConfirmation(OPTIONS).then(onResolve));

  await pressControl(buttonName);

  expect(onResolve).toHaveBeenCalledWith(expected);
});

it("does not render its caller again when a confirmation opens and closes", async () => {
  const useObservedConfirmation = jest.fn(useConfirmation);
  const { result } = renderHook(useObservedConfirmation, { wrapper: OverlayProviders });

  act(() => void result.current.requestConfirmation(OPTIONS));
  await pressControl("Add");

  expect(useObservedConfirmation).toHaveBeenCalledTimes(1);
});
