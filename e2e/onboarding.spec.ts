import { expect, PHONE_VIEWPORT, test } from "./fixtures";
import { saveRecoveryCode } from "./support/accounts";

test("a deep link on a fresh install opens onboarding without rendering the sidebar", async ({ page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector("nav")) {
        sessionStorage.setItem("hasRenderedSidebar", "true");
      }
    }).observe(document, { childList: true, subtree: true });
  });

  await page.goto("/settings");

  await expect(page.getByRole("heading", { name: "Start with a question" })).toBeVisible();
  await expect(page).toHaveURL("/onboarding");
  expect(await page.evaluate(() => sessionStorage.getItem("hasRenderedSidebar"))).toBeNull();
});

test("the example is in GO after a reload", async ({ page }) => {
  const exampleTask = page.getByText("Count last week's free 90-minute blocks");
  await page.goto("/");
  await page.getByRole("button", { name: "Try an example" }).click();
  await exampleTask.waitFor();

  await page.reload();

  await expect(exampleTask).toBeVisible();
});

test("Back leaves the app instead of returning to onboarding", async ({ page }) => {
  await page.goto("/inbox");
  await page.getByRole("button", { name: "Start empty" }).click();
  await page.waitForURL("/");

  await page.goBack();

  await expect(page).toHaveURL("about:blank");
});

test("a new account leads to GO, with no onboarding left in the history", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("button", { name: "Create account" }).click();
  await page.getByLabel("Username").fill("first-launch");
  await page.getByLabel("Password", { exact: true }).fill(crypto.randomUUID());
  await page.getByRole("button", { name: "Create account" }).click();
  await saveRecoveryCode(page);
  await page.getByRole("heading", { name: "GO", exact: true }).waitFor();
  await page.waitForURL("/");
  await page.goBack();

  await expect(page).toHaveURL("about:blank");
});

test("the Next button shows the next card", async ({ page }) => {
  await page.goto("/");

  await page.getByRole("button", { name: "Next card" }).click();

  await expect(page.getByRole("heading", { name: "Own what matters" })).toBeInViewport({ ratio: 1 });
});

test("the right arrow key shows the next card", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("img", { name: "Card 1 of 3" }).waitFor();

  await page.keyboard.press("ArrowRight");

  await expect(page.getByRole("heading", { name: "Own what matters" })).toBeInViewport({ ratio: 1 });
});

test("a horizontal scroll snaps to the next card", async ({ page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.goto("/");
  await page.getByRole("heading", { name: "Start with a question" }).hover();

  await page.mouse.wheel(PHONE_VIEWPORT.width * 0.7, 0);

  await expect(page.getByRole("heading", { name: "Own what matters" })).toBeInViewport({ ratio: 1 });
});

test("the same card stays visible when the window is resized", async ({ page }) => {
  const heading = page.getByRole("heading", { name: "Own what matters" });
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/");
  await page.getByRole("button", { name: "Next card" }).click();
  await heading.waitFor();

  await page.setViewportSize(PHONE_VIEWPORT);

  await expect(heading).toBeInViewport({ ratio: 1 });
});

test("Escape closes a replay", async ({ page, openApp }) => {
  await openApp({ path: "/settings" });
  await page.getByRole("button", { name: "Replay guide" }).click();
  await page.getByRole("button", { name: "Close" }).waitFor();

  await page.keyboard.press("Escape");

  await expect(page).toHaveURL("/settings");
});
