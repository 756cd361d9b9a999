import { next } from "../runner/respondent";
import { PHONE, SMALL_PHONE } from "../support/browser";
import { expect, test } from "../support/fixtures";
import { expectSoundLayout } from "../support/layout";
import { drag, pointIn } from "../support/touch";
import { finishAndRead, near, respondent, startInterview } from "./respondent";
import { pagesOf, PASSAGE, questionOf, worded } from "./touch-survey";

test(
  "check 6: with 90 of 100 points given, Next is blocked with “10 points left”",
  { tag: ["@acceptance", "@touch"] },
  async ({ app, agency, page }) => {
    const pages = pagesOf([questionOf("point_allocation"), questionOf("slidebar")]);
    await startInterview({ app, agency }, { pages });
    const hand = respondent(page, "point_allocation");
    await hand.slide(hand.slider("Grovana"), 0, 0.6);
    const second = hand.slider("Orchelle");
    const held = await hand.hold(await hand.reach(second, 0.05), await pointIn(second, 0.9));
    await expect(hand.status, "the remainder is live").toHaveText("All 100 points given");
    await expect(second, "nothing is stored before release").toHaveAttribute("aria-valuenow", "0");
    await held.lift();
    await hand.slide(second, 0.4, 0.3);
    await expect(hand.status).toHaveText("10 points left");

    await next(page);
    await expect(hand.question.getByRole("alert")).toContainText("10 points left");

    await hand.slide(hand.slider("Pulpino"), 0, 1);
    await expect(hand.slider("Pulpino")).toHaveAttribute("aria-valuenow", "10");
    await next(page);
    await expect(app.question("slidebar")).toBeVisible();
  },
);

const BY_TAPS = {
  async slidebar(hand) {
    await hand.press(hand.slider());
    await hand.tap("Undo");
    await expect(hand.status).toHaveText("Not set yet");
    await hand.press(hand.slider());
    return 5;
  },
  async ranking(hand, page) {
    await next(page);
    await expect(hand.question.getByRole("alert")).toContainText("confirm the order shown");
    await hand.tap("Keep this order");
    await hand.tap("Pulpino, place 3 of 3");
    await hand.tap("Move Pulpino up");
    await hand.tap("Move Pulpino up");
    await hand.tap("Undo");
    return ["grovana", "pulpino", "orchelle"];
  },
  async portfolio(hand) {
    for (const name of ["Grovana", "Orchelle", "Pulpino"]) {
      await hand.tap(name);
      await hand.tapSpot(0.3, 0.3);
    }
    await hand.tap("Grovana, placed");
    await hand.tapSpot(0.8, 0.8);
    await hand.tap("Orchelle, placed");
    await hand.tap("Move Orchelle right");
    await hand.tap("Remove Orchelle");
    await expect(hand.status).toHaveText("1 left to place");
    await hand.tap("Undo");
    return { grovana: near(0.8, 0.8), orchelle: near(0.35, 0.3), pulpino: near(0.3, 0.3) };
  },
  async association(hand) {
    await hand.tap("City");
    await hand.tap("Pulpino");
    await hand.tap("Grovana");
    await hand.press(hand.word("City: Grovana"));
    await hand.press(hand.word("Coast: Grovana"));
    await hand.tap("Remove Grovana from City");
    return { city: ["pulpino"], coast: ["grovana"] };
  },
};

test(
  "taps alone answer, undo, and part items that share a spot",
  { tag: "@touch" },
  async ({ app, agency, page }) => {
    const types = Object.keys(BY_TAPS);
    const pages = pagesOf(types.map((type) => questionOf(type)));
    const project = await startInterview({ app, agency }, { pages });
    const values = {};
    for (const type of types) {
      if (type !== types[0]) await next(page);
      values[type] = await BY_TAPS[type](respondent(page, type), page);
    }
    expect(await finishAndRead({ app, agency, page }, project)).toEqual(values);
  },
);

test(
  "a swipe scrolls and answers nothing, and a spot stays the same when the device turns",
  { tag: "@touch" },
  async ({ app, agency, page }) => {
    const crowd = worded(Array.from({ length: 20 }, (_, at) => `item${at + 1}`));
    const questions = [
      questionOf("slidebar"),
      questionOf("ranking", {
        options: [{ code: "wordy", label: PASSAGE }, ...worded(["orchelle", "pulpino"])],
      }),
      questionOf("marker", { mediaRefs: [] }),
      questionOf("mapping", { options: crowd }),
      questionOf("feature_mark", { options: [] }),
      questionOf("association", { options: crowd }),
    ].map((question) => ({ ...question, required: false }));
    const project = await startInterview({ app, agency }, { pages: [{ id: "long", questions }] });
    const [slidebar, ranking, marker, mapping, marking, matching] = questions.map(({ id }) =>
      respondent(page, id),
    );

    const scrolled = () => page.getByTestId("interview-page").evaluate((view) => view.scrollTop);
    for (const start of [
      () => slidebar.reach(slidebar.slider()),
      () => ranking.reach(ranking.button("Orchelle, place 2 of 3")),
      () => marker.reach(marker.word("glass")),
      () => mapping.spot(0.5, 0.5),
    ]) {
      const from = await start();
      const before = await scrolled();
      await drag(page, from, { x: from.x + 15, y: from.y - 180 }, 18);
      await expect.poll(scrolled).toBeGreaterThan(before + 100);
    }

    const turned = { width: PHONE.height, height: PHONE.width };
    for (const [at, viewport] of [PHONE, turned, SMALL_PHONE].entries()) {
      await page.setViewportSize(viewport);
      await expectSoundLayout(page, `A long page, ${viewport.width} wide`);
      const numberOffRow = async () => {
        const number = await pointIn(ranking.question.getByText("2", { exact: true }));
        const row = await pointIn(ranking.question.getByTestId("row-orchelle"));
        return Math.abs(number.y - row.y);
      };
      await expect.poll(numberOffRow, "a place stands beside its row").toBeLessThan(2);
      await mapping.reach(mapping.question.getByTestId("tray"));
      await mapping.carryToSpot(mapping.button(`Item${at + 1}`), 0.62, 0.41);
      await marking.tapSpot(0.2 + at * 0.3, 0.35);
    }
    await mapping.tap(/^More items, page 1 /);
    await expect(mapping.button("Item4")).toHaveCount(0);

    const card = matching.question.getByTestId("card-item5");
    await card.evaluate((view) => view.scrollIntoView({ block: "end" }));
    await page.getByTestId("interview-page").evaluate((view) => (view.scrollTop -= 60));
    const held = await matching.hold(
      await pointIn(matching.button("Pulpino")),
      await pointIn(card, 0.5, 0.2),
    );
    await expect(card, "resting on a half-hidden card shows it").toBeInViewport({ ratio: 1 });
    await held.lift();

    expect(await finishAndRead({ app, agency, page }, project)).toEqual({
      slidebar: null,
      ranking: null,
      marker: null,
      mapping: { item1: near(0.62, 0.41), item2: near(0.62, 0.41), item3: near(0.62, 0.41) },
      feature_mark: [near(0.2, 0.35), near(0.5, 0.35), near(0.8, 0.35)],
      association: { item5: ["pulpino"] },
    });
  },
);
