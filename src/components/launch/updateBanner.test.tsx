import { screen } from "@testing-library/react-native";

import { renderApp } from "../../../test/renderApp";
import { applyUpdate, waitForUpdate } from "../../platform/appUpdate";

jest.mock("../../platform/appUpdate");

beforeEach(() => {
  jest.mocked(waitForUpdate).mockResolvedValue();
  jest.mocked(applyUpdate).mockClear();
});

it("offers a downloaded update without applying it", async () => {
  await renderApp();

  expect(await screen.findByText("A new version is ready")).toBeVisible();
  expect(applyUpdate).not.toHaveBeenCalled();
});

it("applies the update after Reload", async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole("button", { name: "Reload" }));

  expect(applyUpdate).toHaveBeenCalledTimes(1);
});
