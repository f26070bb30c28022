import { expect, type Page } from "@playwright/test";

import { getSidebarItem } from "./locators";

export async function openSection(page: Page, name: string): Promise<void> {
  await getSidebarItem(page, name).click();
  await expect(page).toHaveTitle(`${name} · Toido`);
}
