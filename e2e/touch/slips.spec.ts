import { button, checkbox, next, radio, reviewFromClosing } from "../runner/respondent";
import { expectFits, LOW_PHONE } from "../support/fit";
import { expect, test } from "../support/fixtures";
import { doubleTap, drag, pointIn } from "../support/touch";
import { finishAndRead, respondent, startInterview } from "./respondent";
import { AGREEMENT, CARS, LONG_NAMES, pagesOf, questionOf, worded } from "./touch-survey";

test.use({ viewport: LOW_PHONE });

/** Taps an item's tile, and then the point of a scale that lies that far from one number to another. */
async function place(hand, name, [from, to], share) {
  await hand.tap(name);
  await hand.reach(hand.question.getByTestId("surface"));
  const page = hand.question.page();
  const numbers = hand.question.getByTestId("scale-number");
  const [low, high] = await Promise.all(
    [from, to].map((text) => pointIn(numbers.getByText(text, { exact: true }))),
  );
  await expect(page.getByTestId("tap-cover")).toHaveCount(0);
  await page.touchscreen.tap(low.x + share * (high.x - low.x), low.y + share * (high.y - low.y));
}

test("slips of the finger neither lose nor invent an answer @touch", async ({
  app,
  agency,
  page,
}) => {
  const stores = worded(Array.from({ length: 20 }, (_, at) => `store${at + 1}`));
  const questions = [
    questionOf("single", { options: stores, params: { search: true } }),
    questionOf("multi", { options: worded(["tea", "juice"]) }),
    questionOf("ranking", { required: false }),
    questionOf("stack_matrix", { required: false, params: { columns: AGREEMENT } }),
    questionOf("product_rank_scale", { required: false }),
    questionOf("poi"),
  ];
  const project = await startInterview({ app, agency }, { pages: pagesOf(questions) });
  const [, , ranking, stack, scale, poi] = questions.map(({ id }) => respondent(page, id));

  await page.getByRole("searchbox").fill("15");
  await radio(page, "Store15").tap();
  await button(page, "Clear the search").tap();
  const before = await radio(page, "Store3").boundingBox();
  await doubleTap(radio(page, "Store3"));
  expect(await radio(page, "Store3").boundingBox(), "no row moves").toEqual(before);
  await next(page);

  await doubleTap(checkbox(page, "Tea"));
  await next(page);

  await ranking.tap("Grovana, place 1 of 3");
  await doubleTap(ranking.button("Move Grovana down"));
  await expect(ranking.button("Grovana, place 2 of 3")).toBeVisible();
  await ranking.tap("Undo");
  await next(page);

  await expectFits(page, "a stack with five ratings");
  for (const [x, y, by] of [
    [0.5, 0.97, { x: 0, y: 14 }],
    [0.9, 0.5, { x: 14, y: 0 }],
  ]) {
    const edge = await stack.reach(page.getByTestId("top-card"), x, y);
    await drag(page, { x: edge.x - by.x, y: edge.y - by.y }, edge);
  }
  await doubleTap(stack.button("Agree strongly"));
  await next(page);

  await place(scale, "Grovana", ["0", "10"], 0.6);
  await place(scale, "Orchelle", ["0", "10"], 0.64);
  for (const by of [
    { x: 20, y: 0 },
    { x: 0, y: 120 },
    { x: 7, y: 0 },
  ]) {
    const from = await scale.reach(scale.button("Grovana, placed"));
    await drag(page, from, { x: from.x + by.x, y: from.y + by.y });
  }
  await next(page);
  await app.button("Back").tap();
  await place(scale, "Grovana, placed", ["0", "10"], 0.2);
  await doubleTap(scale.button("Undo"));
  await scale.tap("Start over");
  await app.closeSheet("Cancel");
  await next(page);

  await poi.tapSpot(0.5, 0.6);
  await expect(poi.status).toContainText("1 of");
  await expect(page.getByTestId("tap-cover")).toHaveCount(0);
  await poi.tapSpot(0.53, 0.6);

  expect(await finishAndRead({ app, agency, page }, project)).toEqual({
    single: "store3",
    multi: ["tea"],
    ranking: null,
    stack_matrix: { grovana: "5" },
    product_rank_scale: { grovana: 6, orchelle: 7 },
    poi: [0.5, 0.53].map((x) => expect.objectContaining({ x: expect.closeTo(x, 2) })),
  });
});

/** Runs in the page: the names of the elements that lie over another of them. */
function findOverlaps(nodes) {
  const boxes = nodes.map((node) => node.getBoundingClientRect());
  const meet = (a, b) =>
    a !== b &&
    a.left < b.right - 1 &&
    b.left < a.right - 1 &&
    a.top < b.bottom - 1 &&
    b.top < a.bottom - 1;
  return nodes
    .filter((_, at) => boxes.some((box) => meet(boxes[at], box)))
    .map((node) => node.ariaLabel);
}

test("items in a crowd cover no name or value @touch @layout", async ({ app, agency, page }) => {
  const questions = [
    questionOf("product_compare", {
      id: "cars",
      options: CARS,
      params: { min: 20, max: 80, step: 1 },
    }),
    questionOf("product_compare", {
      id: "trims",
      options: LONG_NAMES,
      params: { min: 100_000, max: 2_000_000, step: 100_000 },
    }),
  ];
  await startInterview({ app, agency }, { pages: pagesOf(questions) });
  const [cars, trims] = questions.map(({ id }) => respondent(page, id));

  for (const [at, price] of [35, 42, 45, 48].entries()) {
    await place(cars, CARS[at].label, ["20", "80"], (price - 20) / 60);
    await expect(cars.button(`${CARS[at].label}, placed`)).toContainText(String(price));
  }
  expect(await cars.button(/, at \d+$/).evaluateAll(findOverlaps)).toEqual([]);
  await next(page);

  await expectFits(page, "16 long names");
  for (const [at, { label }] of LONG_NAMES.entries()) {
    await place(trims, label, ["100,000", "2,000,000"], (at % 4) / 19);
  }
  await expect(trims.button(/, at \d00,000$/)).toHaveCount(16);
  expect(await trims.button(/, at /).evaluateAll(findOverlaps)).toEqual([]);
  await expect(trims.question.getByTestId("legend")).toContainText(
    `P${LONG_NAMES[15].label}400,000`,
  );

  await next(page);
  await reviewFromClosing(page);
  await expect(cars.question.getByTestId("legend")).toContainText(
    /Compact35.*SUV42.*Saloon45.*Estate48/,
  );
});
