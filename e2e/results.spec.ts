import { sampleNames } from "@/host/samples-folder";

import { PHONE, WIDE_TABLET } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { seriousFindings } from "./support/layout";
import { sampleResults } from "./support/results";

const SPLITS = { "car-clinic": ["SESSION"] };

test.use({ offline: true });

for (const name of sampleNames()) {
  test(`the results of ${name} open from disk, fit and are accessible`, async ({ page }, info) => {
    const address = await sampleResults(name, 12, info.outputPath(), { by: SPLITS[name] });
    const happenings = [];
    page.on("request", (request) => happenings.push(request.url()));
    page.on("pageerror", (error) => happenings.push(error.message));
    page.on("console", (message) => happenings.push(message.text()));
    await page.goto(address);

    expect(await page.locator("main").textContent()).not.toMatch(
      /NaN|undefined|\[object|\bfalse\b/,
    );
    expect(await seriousFindings(page)).toEqual([]);
    for (const viewport of [PHONE, WIDE_TABLET]) {
      await page.setViewportSize(viewport);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
    }
    expect(happenings).toEqual([address]);
  });
}

test("a client finds a question in the contents, and searches its answers", async ({
  page,
}, info) => {
  let count = 0;
  const adjust = (content) => ({
    ...content,
    answers: [{ questionId: "Q13", value: ++count === 20 ? "Das Café <b>" : `Remark ${count}` }],
  });
  await page.goto(await sampleResults("trade-fair-visitors", 20, info.outputPath(), { adjust }));
  await page.getByText("Contents").tap();
  await page.getByRole("link", { name: /^Q13/ }).tap();
  const section = page.locator("#Q13");
  await expect(section.getByRole("heading")).toBeInViewport();
  await expect(page.getByLabel("Simulated")).toBeInViewport();

  const texts = section.locator("tbody tr:visible p");
  await expect(texts).toHaveCount(8);
  await section.getByRole("button", { name: "Show more" }).tap();
  await expect(texts).toHaveCount(20);
  await section.getByRole("searchbox").fill("CAFE");
  await expect(texts).toHaveText(["Das Café <b>"]);
});
