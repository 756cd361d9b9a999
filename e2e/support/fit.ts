import { expect, type Page } from "@playwright/test";

export const LOW_PHONE = { width: 360, height: 640 };
export const PHONE_ON_ITS_SIDE = { width: 740, height: 360 };
export const FIT_SIZES = [
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
  PHONE_ON_ITS_SIDE,
  LOW_PHONE,
];

/** Runs in the page: what breaks the rule that a question is in view, or says that more follows. */
function findMisfits(selectors) {
  const scroller = document.querySelector("[data-testid=interview-page]");
  const edge = document.querySelector("[data-testid=page-edge]");
  const view = scroller.getBoundingClientRect();
  const misfits = selectors.flatMap((selector) => {
    const box = scroller.querySelector(selector)?.getBoundingClientRect();
    if (!box) return `${selector} is missing`;
    const beyond = Math.max(
      view.top - box.top,
      box.bottom - view.bottom,
      view.left - box.left,
      box.right - view.right,
    );
    return beyond > 1 ? `${selector} is ${Math.round(beyond)} px out of view` : [];
  });
  const hidden = scroller.scrollHeight - scroller.scrollTop - scroller.clientHeight;
  if (hidden > 16 && !edge) misfits.push("nothing says that more follows");
  return misfits;
}

/** Waits until the app has laid itself out for the new size. */
export async function resize(page: Page, size) {
  await page.setViewportSize(size);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
}

/** The first element of each selector is wholly in view, and a page that scrolls shows it. */
export async function expectInView(page: Page, selectors: string[], what: string) {
  const { width, height } = page.viewportSize();
  const options = { message: `${what} at ${width}×${height}`, intervals: [50] };
  await expect.poll(() => page.evaluate(findMisfits, selectors), options).toEqual([]);
}

export const TEXT_AND_CONTROL = ["[role=heading]", "[data-testid=control]"];

/** The rule for a page with one question, on both phones and both tablets. */
export async function expectFits(page: Page, what: string, selectors = TEXT_AND_CONTROL) {
  for (const size of FIT_SIZES) {
    await resize(page, size);
    await expectInView(page, selectors, what);
  }
}
