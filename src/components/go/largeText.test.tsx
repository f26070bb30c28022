import { screen } from "@testing-library/react-native";

import { buildIssue, buildTask } from "../../../test/builders";
import { findAncestorStyle, setWindowSize } from "../../../test/jest/layout";
import { renderApp } from "../../../test/renderApp";

const title = "あ".repeat(200);
const question = "なぜ解約するのか？";

describe.each([2, 3.1])("a 200-character Japanese row at 320 pt and font scale %d", (fontScale) => {
  beforeEach(async () => {
    const issue = buildIssue({ question });
    setWindowSize({ width: 320, fontScale });
    await renderApp({ records: [issue, buildTask({ title, issueId: issue.id })], settings: { language: "ja" } });
  });

  it("truncates neither the title nor the question", () => {
    const lineLimits = [title, question].map(
      (text) => screen.UNSAFE_getByProps({ children: text }).props.numberOfLines,
    );

    expect(lineLimits).toEqual([undefined, undefined]);
  });

  it("stacks its controls above the title", () => {
    expect(findAncestorStyle(screen.getByText(title), "marginHorizontal").flexDirection).toBe("column");
  });

  it("keeps the checkbox, the title, the question and the + button as separate controls", () => {
    const buttonNames = [title, `問いを開く：${question}`, `「${title}」の並びに追加`];

    const buttons = buttonNames.map((name) => screen.getByRole("button", { name }));

    expect(new Set([screen.getByRole("checkbox"), ...buttons]).size).toBe(4);
  });
});
