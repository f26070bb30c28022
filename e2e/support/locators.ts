import type { Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getTitle(page: Page, name: string): Locator {
  return page.getByRole("heading", { name, level: 1, exact: true });
}

export function getSidebarItem(page: Page, name: string): Locator {
  return page.getByRole("navigation").getByRole("button", { name });
}

export function getDetailPane(page: Page): Locator {
  return page.getByRole("region", { name: "Issue detail" });
}
