import { describe, expect, test } from "vitest";

import { matchShortcut } from "./shortcutMatching";
import { SHORTCUTS } from "./shortcuts";

const NO_MODIFIERS = { metaKey: false, ctrlKey: false, altKey: false, shiftKey: false };

function matchKey(keyPress, context = {}) {
  return matchShortcut(
    { code: "", keyCode: 0, isComposing: false, ...NO_MODIFIERS, ...keyPress },
    { hasCommandKey: false, isInTextField: false, areSingleKeysEnabled: true, ...context },
  );
}

const bindings = SHORTCUTS.flatMap(({ name, bindings }) => bindings.map((binding) => ({ name, ...binding })));

test.each(bindings)("$key with modifier $modifier matches $name", ({ name, key, modifier }) => {
  expect(matchKey({ key, ctrlKey: modifier === "primary", altKey: modifier === "alt" })).toBe(name);
});

describe("modifiers", () => {
  test("Command is the primary modifier on a Mac", () => {
    expect(matchKey({ key: "k", metaKey: true }, { hasCommandKey: true })).toBe("search");
  });

  test("Ctrl+K stays a text editing command on a Mac", () => {
    expect(matchKey({ key: "k", ctrlKey: true }, { hasCommandKey: true })).toBeUndefined();
  });

  test.each([
    ["Windows+1", { key: "1", code: "Digit1", metaKey: true }],
    ["Ctrl+Shift+Z", { key: "Z", code: "KeyZ", ctrlKey: true, shiftKey: true }],
    ["Shift+1", { key: "!", code: "Digit1", shiftKey: true }],
    ["AltGr+3", { key: "#", code: "Digit3", ctrlKey: true, altKey: true }],
  ])("%s matches nothing", (_description, keyPress) => {
    expect(matchKey(keyPress)).toBeUndefined();
  });
});

describe("layouts", () => {
  test.each([
    ["Caps Lock T", "toggleToday", { key: "T", code: "KeyT" }],
    ["numeric keypad 2", "issues", { key: "2", code: "Numpad2" }],
    ["AZERTY Ctrl+1", "go", { key: "&", code: "Digit1", ctrlKey: true }],
    ["AZERTY Shift+2", "issues", { key: "2", code: "Digit2", shiftKey: true }],
    ["AZERTY Ctrl+Z", "undo", { key: "z", code: "KeyW", ctrlKey: true }],
    ["AZERTY Ctrl+W", undefined, { key: "w", code: "KeyZ", ctrlKey: true }],
    ["AZERTY ?", "showShortcuts", { key: "?", code: "KeyM", shiftKey: true }],
    ["kana み", "quickAdd", { key: "み", code: "KeyN" }],
    ["full-width ？", "showShortcuts", { key: "？", code: "Slash", shiftKey: true }],
  ])("%s matches %s", (_description, expectedName, keyPress) => {
    expect(matchKey(keyPress)).toBe(expectedName);
  });
});

describe("text input", () => {
  test.each(["n", "1", "?", "t", " ", "Backspace", "ArrowLeft"])("'%s' stays with a text field", (key) => {
    expect(matchKey({ key }, { isInTextField: true })).toBeUndefined();
  });

  test("Ctrl+Z stays with a text field", () => {
    expect(matchKey({ key: "z", ctrlKey: true }, { isInTextField: true })).toBeUndefined();
  });

  test("Ctrl+1 works in a text field", () => {
    expect(matchKey({ key: "1", ctrlKey: true }, { isInTextField: true })).toBe("go");
  });

  test.each([{ isComposing: true }, { keyCode: 229 }])("Escape with %o belongs to the IME", (compositionFields) => {
    expect(matchKey({ key: "Escape", ...compositionFields })).toBeUndefined();
  });

  test("an autofill event, which has no key, matches nothing", () => {
    expect(matchKey({ key: undefined, code: undefined })).toBeUndefined();
  });
});

describe("with single-key shortcuts off", () => {
  test.each(["n", "1", "?", "t"])("%s matches nothing", (key) => {
    expect(matchKey({ key }, { areSingleKeysEnabled: false })).toBeUndefined();
  });

  test("Space still completes", () => {
    expect(matchKey({ key: " " }, { areSingleKeysEnabled: false })).toBe("toggleDone");
  });
});
