import { expect, test } from "./fixtures";
import { getRow, pressKeys } from "./support/keyboard";

const MAX_TAB_COUNT = 8;

async function typeInFocusedField(field, text) {
  await expect(field).toBeFocused();
  await field.page().keyboard.type(text);
}

/** Reaches `control` with Tab and presses Enter on it. */
async function activateControl(control) {
  await expect(control).toBeVisible();
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await isFocused()); tabCount += 1) {
    await pressKeys(control.page(), "Tab");
  }
  await expect(control).toBeFocused();
  await pressKeys(control.page(), "Enter");
}

test("the daily loop works by keyboard alone", async ({ page, openApp }) => {
  const dialog = page.getByRole("dialog");
  await openApp();

  await test.step("write a question with a hypothesis", async () => {
    await pressKeys(page, "2", "n");
    await typeInFocusedField(page.getByRole("textbox", { name: "Question" }), "Why churn?");
    await pressKeys(page, "Tab");
    await typeInFocusedField(page.getByRole("textbox", { name: "Hypothesis" }), "No import.");
    await pressKeys(page, "ControlOrMeta+Enter");
    await expect(dialog).toHaveCount(0);
  });

  await test.step("capture a thought and link it", async () => {
    await pressKeys(page, "3", "n");
    await typeInFocusedField(page.getByRole("textbox"), "Interview users");
    await pressKeys(page, "Enter", "ArrowDown", "Tab", "Enter");
    await activateControl(dialog.getByRole("button", { name: "Why churn?" }));
    await expect(page.getByRole("heading", { name: "Inbox clear" })).toBeVisible();
  });

  await test.step("plan it for today and complete it", async () => {
    await pressKeys(page, "1");
    await getRow(page, "Interview users").waitFor();
    await pressKeys(page, "ArrowDown", "t");
    await expect(page.getByText("Added to Today").first()).toBeVisible();
    await pressKeys(page, "Space");
  });

  await test.step("answer the question", async () => {
    await activateControl(dialog.getByRole("button", { name: "Mark answered" }));
    await expect(page.getByRole("textbox", { name: "Conclusion" })).toHaveValue("No import.");
    await pressKeys(page, "ControlOrMeta+Enter");
    await expect(dialog).toHaveCount(0);
  });

  await test.step("find the conclusion under Answered", async () => {
    await pressKeys(page, "2");
    await activateControl(page.getByRole("tab", { name: "Answered" }));
    await pressKeys(page, "ArrowDown");
    await expect(page.getByRole("button", { name: "Why churn? No import." })).toBeFocused();
  });
});
