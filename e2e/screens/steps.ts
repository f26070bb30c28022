import type { Locator, Page } from "@playwright/test";

import { waitForServiceWorker } from "../support/serviceWorker";
import type { Step } from "./scenario";

const CONTROL_ROLES = ["button", "tab", "menuitem", "checkbox", "switch"] as const;

/** Of several controls with this name, the last in the document is in the topmost layer. */
function findControl(page: Page, name: string): Locator {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((left, right) => left.or(right))
    .last();
}

export function pressElement(findElement: (page: Page) => Locator): Step {
  return async (page) => {
    await findElement(page).first().click();
    // Whatever appears under the pointer would show its hover state.
    await page.mouse.move(0, 0);
  };
}

export function pressControl(name: string): Step {
  return pressElement((page) => findControl(page, name));
}

export function openContextMenu(name: string): Step {
  return (page) => findControl(page, name).click({ button: "right" });
}

export function fillField(name: string, text: string): Step {
  return (page) => page.getByLabel(name, { exact: true }).and(page.locator("input, textarea")).last().fill(text);
}

export function pressKey(key: string): Step {
  return (page) => page.keyboard.press(key);
}

export function openPath(path: string): Step {
  return (page) => page.goto(path);
}

export function scrollToText(text: string): Step {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

export function chooseFile(buttonName: string, text: string): Step {
  return async (page) => {
    const fileChooser = page.waitForEvent("filechooser");
    await findControl(page, buttonName).click();
    await (
      await fileChooser
    ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) });
  };
}

export const goBack: Step = (page) => page.goBack();

/** Closes the topmost sheet, dialog or menu. */
export const closeOverlay: Step = async (page) => {
  const overlay = await page.locator("[role=dialog], [role=alertdialog], [role=menu]").last().elementHandle();
  await page.keyboard.press("Escape");
  await overlay?.waitForElementState("hidden");
};

/** A toast does not time out while it is pressed. */
export const holdToast: Step = async (page) => {
  await page.locator("#toast").getByText(/./).first().hover();
  await page.mouse.down();
};

/** Swipes away the toast that `holdToast` pressed. */
export const dismissToast: Step = async (page) => {
  const { x, y } = await page.evaluate(() => ({ x: innerWidth / 2, y: innerHeight }));
  await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
};

/** Another script URL for the same scope installs a waiting worker, as a deployment does. */
export const downloadUpdate: Step = async (page) => {
  await waitForServiceWorker(page);
  await page.evaluate(async () => void (await navigator.serviceWorker.register("/service-worker.js?version=2")));
};

export function pressInNewWindow(name: string): Step {
  return async (page) => {
    const otherPage = await page.context().newPage();
    await otherPage.goto("/");
    await findControl(otherPage, name).click();
  };
}
