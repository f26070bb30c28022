import { expect, it } from "vitest";

import { parseListItem } from "./listMarkers";

const BULLETS = ["- ", "-", "* ", "+ ", "– ", "•\t", "◦ ", "・", "･", "●", "■ ", "－\u3000", "＊"];
const NUMBERS = ["1. ", "1.", "4999. ", "2) ", "(3) ", "1.2. ", "１．", "１２）", "（１）", "1、", "①", "a) ", "(iv) "];
const NESTED_MARKERS = ["\t", "\u3000・", "    - ", "- - ", "- 1. ", "   b. "];
const UNCHECKED_BOXES = ["- [ ] ", "-[ ]", "[] ", "1. [ ] ", "・［\u3000］", "☐ ", "□"];
const CHECKED_BOXES = ["- [x] ", "* [X] ", "[x]", "  1. [x] ", "・［ｘ］", "［Ｘ］\u3000", "☑ ", "✅", "✔️ "];

it.each([...BULLETS, ...NUMBERS, ...NESTED_MARKERS, ...UNCHECKED_BOXES])("removes the prefix %j", (prefix) => {
  expect(parseListItem(`${prefix}Buy milk `)).toEqual({ title: "Buy milk", isDone: false });
  expect(parseListItem(`${prefix}牛乳を買う\u3000`)).toEqual({ title: "牛乳を買う", isDone: false });
});

it.each(CHECKED_BOXES)("reads the prefix %j as done", (prefix) => {
  expect(parseListItem(`${prefix}Buy milk`)).toEqual({ title: "Buy milk", isDone: true });
});

it.each([
  "3 apples",
  "1.5 kg of flour",
  "１．５kgの小麦粉",
  "-5 degrees",
  "－５度",
  "+1 the proposal",
  "--force is unsafe",
  "*Really* call",
  "1.x release",
  "10:30 dentist",
  "1、2個買う",
  "(03) 1234-5678",
  "p. 12 of the report",
  "○○さんに連絡",
  "[draft] Proposal",
  "[x](notes.md) is broken",
  "Mark it [x] later",
])("keeps the text of %j, with or without a bullet", (title) => {
  expect(parseListItem(title)).toEqual({ title, isDone: false });
  expect(parseListItem(`- ${title}`)).toEqual({ title, isDone: false });
});
