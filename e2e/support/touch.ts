import { expect, type Locator, type Page } from "@playwright/test";

import { duration } from "@/constants/tokens";

import { devtoolsOf } from "./devtools";

const REST_MS = 120;

/** A point on screen, given as fractions of an element's width and height. */
export async function pointIn(element: Locator, x = 0.5, y = 0.5) {
  const box = await element.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

const sendTouch = async (page: Page, type, touchPoints = []) =>
  (await devtoolsOf(page)).send("Input.dispatchTouchEvent", { type, touchPoints });

/** A finger that lifts on the move flings, and Chromium spends the next tap on ending the fling. */
const comeToRest = (page: Page) => page.waitForTimeout(REST_MS);

export async function liftAllFingers(page: Page) {
  await comeToRest(page);
  await sendTouch(page, "touchEnd");
}

/** As the system does for an incoming call. */
export const cancelTouches = (page: Page) => sendTouch(page, "touchCancel");

/** Puts a finger down. Chromium treats it as a real touch, so it can also scroll the page. */
export async function fingerDown(page: Page, start, id = 0) {
  let at = start;
  const send = (type) => sendTouch(page, type, [{ ...at, id }]);
  await send("touchStart");
  return {
    async moveTo(target, steps = 8) {
      const from = at;
      for (let step = 1; step <= steps; step++) {
        const part = step / steps;
        at = { x: from.x + (target.x - from.x) * part, y: from.y + (target.y - from.y) * part };
        await send("touchMove");
      }
    },
    async lift() {
      if (at !== start) await comeToRest(page);
      await send("touchEnd");
    },
  };
}

export async function drag(page: Page, from, to, steps = 8) {
  const finger = await fingerDown(page, from);
  await finger.moveTo(to, steps);
  await finger.lift();
}

/** Runs in the page: holds back every timer of that length until the returned function is called. */
function holdTimers(heldMs) {
  const { setTimeout } = window;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  window.setTimeout = (work, ms, ...rest) =>
    setTimeout(ms === heldMs ? () => released.then(work) : work, ms, ...rest);
  return () => release((window.setTimeout = setTimeout));
}

/** Two taps on one spot, which the app takes as quick ones however slow the machine is. */
export async function doubleTap(element: Locator, between = async () => {}) {
  const page = element.page();
  await expect(page.getByTestId("tap-cover")).toHaveCount(0);
  await element.scrollIntoViewIfNeeded();
  const { x, y } = await pointIn(element);
  const release = await page.evaluateHandle(holdTimers, duration.doubleTap);
  await page.touchscreen.tap(x, y);
  await between();
  await page.touchscreen.tap(x + 3, y - 2);
  await release.evaluate((letGo) => letGo());
}
