import { readSample } from "../support/agency";

/** Runs in the page: the interview that the runner shows, found through React's own tree. */
function findLiveInterview(node) {
  let fiber = node[Object.keys(node).find((key) => key.startsWith("__reactFiber"))];
  while (!fiber.memoizedProps?.live) fiber = fiber.return;
  return fiber.memoizedProps.live;
}

/** Runs in the page: gives the answers that later pages are built from, and goes on without the rest. */
async function passPage(live) {
  const { questions, roster } = live.state.get().page;
  if (roster?.cards.length === 0) return live.addRound();
  for (const { key, type, options } of questions) {
    const codes = options
      .filter(({ other, exclusive }) => !other && !exclusive)
      .map(({ code }) => code);
    if (type === "single") live.answer(key, codes[0]);
    if (type === "multi") live.answer(key, codes);
    if (type === "numeric") live.answer(key, 34);
  }
  await live.timeUp();
}

/** A sample with every page on its route. Its pages and questions are otherwise unchanged. */
export async function publishWholeSample(agency, name) {
  const sample = await readSample(name);
  const withoutEndings = (key, value) => (key === "end" ? undefined : value);
  return agency.publishSample(name, {
    ...JSON.parse(JSON.stringify({ lists: sample.lists }, withoutEndings)),
    pages: sample.pages.map(({ showIf: _showIf, ...page }) => page),
  });
}

/** Visits each page once. Answering every type by touch would take minutes, and other tests do that. */
export async function walkPages(page, visit) {
  const live = await page.getByTestId("interview-page").evaluateHandle(findLiveInterview);
  const read = () =>
    live.evaluate(({ state }) => ({ ...state.get().page, ended: state.get().ending !== null }));
  const visited = new Set();
  for (let shown = await read(); !shown.ended; shown = await read()) {
    if (!visited.has(shown.id)) await visit(shown, live);
    visited.add(shown.id);
    await live.evaluate(passPage);
    const hasLeft = ([{ state }, key]) => state.get().ending || state.get().page.key !== key;
    await page.waitForFunction(hasLeft, [live, shown.key]);
  }
  return [...visited];
}
