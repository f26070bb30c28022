import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../test/jest/interactions";
import { captureText, listTaskTitles } from "../../../test/jest/taskRows";
import { renderApp } from "../../../test/renderApp";

async function captureWhileGoIsHidden(title) {
  await renderApp();
  await pressControl("Inbox", "tab");
  await captureText(title);
}

it("does not render a change in a hidden tab", async () => {
  await captureWhileGoIsHidden("Call supplier");

  expect(screen.getAllByText("Call supplier", { includeHiddenElements: true })).toHaveLength(1);
});

it("shows the change when the tab is selected again", async () => {
  await captureWhileGoIsHidden("Call supplier");

  await pressControl("GO", "tab");

  expect(listTaskTitles()).toEqual(["Call supplier"]);
});
