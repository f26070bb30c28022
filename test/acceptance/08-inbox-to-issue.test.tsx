import { screen } from "@testing-library/react-native";

import { pressControl } from "../jest/interactions";
import { captureText, listTaskTitles } from "../jest/taskRows";
import { renderApp } from "../renderApp";

it("acceptance check 8: inbox to issue", async () => {
  const { getUrl } = await renderApp({ initialUrl: "/inbox" });

  await captureText("Call supplier about delays");
  await pressControl(/^What's the question\?/);
  await pressControl("New issue from this");
  await pressControl("Save");
  expect(screen.getByText("Inbox clear")).toBeOnTheScreen();

  await pressControl("Issues", "tab");
  await pressControl(/^Call supplier about delays,/);
  expect(getUrl()).toMatch(/^\/issue\//);
  expect(listTaskTitles()).toEqual(["Call supplier about delays"]);
});
