import type { CDPSession, Locator, Page } from "@playwright/test";

export async function pressKeys(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) {
    await page.keyboard.press(key);
  }
}

/** Sends one `keydown`, then `repeatCount` more with `repeat` set, as a held key does. */
export async function holdKey(page: Page, key: string, repeatCount: number): Promise<void> {
  for (let index = 0; index <= repeatCount; index += 1) {
    await page.keyboard.down(key);
  }
  await page.keyboard.up(key);
}

/** Sets the uncommitted text of an IME composition in the focused field, with the caret at its end. */
export async function setCompositionText(session: CDPSession, text: string): Promise<void> {
  await session.send("Input.imeSetComposition", { text, selectionStart: text.length, selectionEnd: text.length });
}

/** Returns the main control of the row whose accessible name starts with the words of `title`. */
export function getRow(scope: Page | Locator, title: string): Locator {
  return scope.getByRole("button", { name: new RegExp(`^${title}\\b`) });
}
