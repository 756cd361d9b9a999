import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

/** Runs in the page: text and controls that stick out of the screen, with no way to scroll there. */
function findSidewaysOverflow() {
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll("[role], [dir=auto], input, textarea")]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const outside = width > 0 && (left < -1 || right > window.innerWidth + 1);
      return outside && !element.closest("[aria-hidden=true]") && !scrollsSideways(element);
    })
    .map((element) => element.getAttribute("aria-label") ?? element.textContent.slice(0, 60));
}

/** No sideways overflow and no serious axe-core finding on what is now shown. */
export async function expectSoundLayout(page: Page, screen: string) {
  await expect.poll(() => page.evaluate(findSidewaysOverflow), `${screen} fits`).toEqual([]);
  // Polled, because colours that are still fading in fail the contrast rule.
  await expect.poll(() => seriousFindings(page), `${screen} is accessible`).toEqual([]);
}

export async function seriousFindings(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ["violations"], preload: false })).violations,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
