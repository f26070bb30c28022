import { buildTask } from "../test/builders";
import { expect, PHONE_VIEWPORT, test } from "./fixtures";
import { getButton } from "./support/locators";

test.use({ viewport: PHONE_VIEWPORT, hasTouch: true });

const TITLE = "Tidy the wiki";
const START_X = 300;
const ACTION_WIDTH = 88;

const getRowX = async (page) => (await getButton(page, TITLE).boundingBox()).x;

/** Playwright's touchscreen can only tap. */
async function dragRowByTouch(page, distance) {
  const { y } = await getButton(page, TITLE).boundingBox();
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const sendTouch = (type, touchPoints, elapsedSeconds = 0) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: startSeconds + elapsedSeconds });
  await sendTouch("touchStart", [{ x: START_X, y: y + 20 }]);
  for (let step = 1; step <= 10; step++) {
    await sendTouch("touchMove", [{ x: START_X + (distance * step) / 10, y: y + 20 }], step / 100);
  }
  // The finger rests before it lifts. Otherwise Chromium starts a fling, and the next tap only stops it.
  await sendTouch("touchEnd", [], 0.3);
}

test.beforeEach(({ openApp }) => openApp({ records: [buildTask({ title: TITLE })] }));

test("a full swipe by touch runs the action", async ({ page }) => {
  await dragRowByTouch(page, -270);

  await expect(page.getByRole("heading", { name: "No open moves" })).toBeVisible();
});

test("the button that a partial swipe uncovers runs the action", async ({ page }) => {
  await dragRowByTouch(page, -130);

  await getButton(page, "Let go").tap();

  await expect(page.getByRole("heading", { name: "No open moves" })).toBeVisible();
});

test("a tap on an open row closes it without opening its editor", async ({ page }) => {
  const { x: closedX, y } = await getButton(page, TITLE).boundingBox();
  await dragRowByTouch(page, -130);
  await expect.poll(() => getRowX(page)).toBe(closedX - ACTION_WIDTH);

  await page.touchscreen.tap(100, y + 20);

  await expect.poll(() => getRowX(page)).toBe(closedX);
  await expect(page).toHaveURL("/");
});
