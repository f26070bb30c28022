import { expect, test } from "vitest";

import { buildShortcutHints } from "./shortcutHints";

const INSTALLED_APP = { hasKeyboard: true, hasCommandKey: false, isBrowserTab: false };

test("hints name Ctrl and Alt on Windows and Linux", () => {
  expect(buildShortcutHints(INSTALLED_APP, true)).toMatchObject({ quickAdd: "Ctrl+N", moveUp: "Alt+↑" });
});

test("hints use symbols on a Mac", () => {
  const hints = buildShortcutHints({ ...INSTALLED_APP, hasCommandKey: true }, true);

  expect(hints).toMatchObject({ quickAdd: "⌘N", moveUp: "⌥↑", drop: "⌫" });
});

test("a browser tab, which never receives Ctrl+N, shows N", () => {
  expect(buildShortcutHints({ ...INSTALLED_APP, isBrowserTab: true }, true).quickAdd).toBe("N");
});

test("a single-key shortcut that is switched off has no hint", () => {
  expect(buildShortcutHints(INSTALLED_APP, false).toggleToday).toBeUndefined();
});

test("a device without a keyboard has no hints", () => {
  expect(buildShortcutHints({ ...INSTALLED_APP, hasKeyboard: false }, true)).toEqual({});
});
