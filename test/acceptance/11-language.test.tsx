import { screen } from "@testing-library/react-native";

import { buildIssue, buildTask } from "../builders";
import { pressControl } from "../jest/interactions";
import { renderApp } from "../renderApp";

const issue = buildIssue();
const task = buildTask({ issueId: issue.id, today: true });

async function switchToJapanese() {
  await renderApp({ records: [issue, task], settings: { language: "en" } });
  await pressControl("Settings");
  await pressControl("Language: English");
  await pressControl("日本語", "menuitem");
  await pressControl("GOに戻る");
}

describe("acceptance check 11: language", () => {
  it("changes every tab label", async () => {
    await switchToJapanese();

    expect(screen.getAllByRole("tab", { name: /^(GO|イシュー|インボックス|振り返り)$/ })).toHaveLength(4);
  });

  it("changes every button label in GO that is not the user's text", async () => {
    await switchToJapanese();

    const japaneseButtons = screen.getAllByRole("button", { name: /[\u3040-\u30ff\u4e00-\u9fff]/ });
    const otherButtons = screen.getAllByRole("button").filter((button) => !japaneseButtons.includes(button));
    expect(otherButtons.map((button) => button.props.accessibilityLabel)).toEqual([task.title]);
  });

  it("leaves the user's text unchanged", async () => {
    await switchToJapanese();

    expect(screen.getByText(task.title)).toBeVisible();
    expect(screen.getByText(issue.question)).toBeVisible();
  });
});
