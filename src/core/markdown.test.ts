import { describe, expect, it } from "vitest";

import { escapeMarkdown, escapeMarkdownLine, formatListItem } from "./markdown";

describe("escapeMarkdown", () => {
  it.each([
    ["emphasis", "*a* _b_ ~~c~~", String.raw`\*a\* \_b\_ \~\~c\~\~`],
    ["a code fence", "```", "\\`\\`\\`"],
    ["an image", "![a](b)", String.raw`!\[a\](b)`],
    ["HTML", "<img src=x>", String.raw`\<img src=x>`],
    ["an entity", "&amp;", String.raw`\&amp;`],
    ["a backslash", String.raw`C:\*`, String.raw`C:\\\*`],
    ["a table row", "a | b", String.raw`a \| b`],
    ["math", "$5 or $8", String.raw`\$5 or \$8`],
    ["a heading", "# a", String.raw`\# a`],
    ["a quote", "> a", String.raw`\> a`],
    ["a bullet", "+ a", String.raw`\+ a`],
    ["a rule", "---", String.raw`\---`],
    ["a heading underline", "===", String.raw`\===`],
    ["a list number", "2026. A good year", String.raw`2026\. A good year`],
    ["a bullet after a full-width space", "　- a", "　\\- a"],
    ["a URL that contains syntax", "https://example.com/a_b", String.raw`https\://example.com/a\_b`],
  ])("escapes %s", (_syntax, text, expected) => {
    expect(escapeMarkdown(text)).toBe(expected);
  });

  it.each(["R&D is up (a lot) - really!", "3.5 > 2", "https://example.com/a", "＊強調＊ ＃１ ［括弧］＜b＞ １．"])(
    "leaves %s unchanged",
    (text) => {
      expect(escapeMarkdown(text)).toBe(text);
    },
  );

  it.each(["\n", "\r\n", "\r", "\u2028"])("keeps the line break %j and escapes the next line", (terminator) => {
    expect(escapeMarkdown(`a${terminator}- b`)).toBe("a  \n\\- b");
  });

  it("keeps paragraphs", () => {
    expect(escapeMarkdown("a\n \nb")).toBe("a\n\nb");
  });

  it("keeps indentation without starting a code block", () => {
    expect(escapeMarkdown("a\n\n    b")).toBe(`a\n\n${"\u00a0".repeat(4)}b`);
  });
});

it("joins the lines of a heading", () => {
  expect(escapeMarkdownLine("a\n# b")).toBe("a \\# b");
});

it("keeps every paragraph inside its list item", () => {
  expect(formatListItem("a\n\nb")).toBe("- a\n\n  b");
});
