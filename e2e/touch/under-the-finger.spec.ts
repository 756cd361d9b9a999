import { next } from "../runner/respondent";
import { PHONE } from "../support/browser";
import { expect, test } from "../support/fixtures";
import { pointIn } from "../support/touch";
import { respondent, startInterview } from "./respondent";
import { pagesOf, questionOf, worded } from "./touch-survey";

const CROWD = worded(Array.from({ length: 20 }, (_, at) => `item${at + 1}`));

/** The text and the middle of each element that can be seen. */
const seen = (elements) =>
  elements.evaluateAll((nodes) =>
    nodes
      .filter((node) => node.checkVisibility({ opacityProperty: true }))
      .map((node) => {
        const { x, y, width, height } = node.getBoundingClientRect();
        return { text: node.innerText, x: x + width / 2, y: y + height / 2 };
      }),
  );

const SHOWN_BY_TYPE = {
  async portfolio(hand) {
    const copies = () => seen(hand.question.getByTestId("carried"));
    await hand.reach(hand.question.getByTestId("tray"));
    await hand.tap(/^More items, page 1 /);
    await expect(hand.button("Item1")).toHaveCount(0);
    const tile = hand.button(/^Item\d+$/).first();
    const text = await tile.getAttribute("aria-label");

    // From a later page of the tray, and then from the board, when that page has been turned back.
    for (const [at, item] of [tile, hand.button(new RegExp(`^${text}, \\d`))].entries()) {
      const { x, y } = await hand.spot(0.3 + at * 0.4, 0.5);
      const held = await hand.hold(await pointIn(item), { x, y });
      const underFinger = { text, x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) };
      await expect.poll(copies).toEqual([underFinger]);
      await held.lift();
      await expect.poll(copies).toEqual([]);
    }
  },
  async ranking(hand) {
    const row = hand.question.getByTestId("row-item2");
    const resting = await row.evaluate((node) => getComputedStyle(node).borderColor);
    const from = await hand.reach(hand.question.getByTestId("handle-item2"));
    const held = await hand.hold(from, { ...from, y: from.y + 24 });
    await expect(row).not.toHaveCSS("border-color", resting);
    await held.lift();
    await expect(row).toHaveCSS("border-color", resting);
  },
  async point_allocation(hand, page) {
    const pills = () => seen(hand.question.getByTestId("row-remainder"));
    await hand.slide(hand.slider(/^Item1$/), 0, 0.1);
    await expect(hand.status).toHaveText("90 points left");
    expect(await pills(), "the first row is next to the remainder itself").toEqual([]);

    await hand.slide(hand.slider("Item15"), 0, 0.3);
    for (const viewport of [PHONE, { width: PHONE.height, height: PHONE.width }]) {
      await page.setViewportSize(viewport);
      await expect(async () => {
        const [pill] = await pills();
        expect(pill.text).toBe("60 points left");
        expect(pill.y).toBeGreaterThan((await pointIn(hand.slider("Item14"))).y);
        expect(pill.y).toBeLessThan((await pointIn(hand.slider("Item15"))).y);
        expect(pill.x).toBeGreaterThan(viewport.width / 2);
      }).toPass();
    }
  },
};

test(
  "a carried item, a lifted row and the remainder show where the finger is",
  { tag: "@touch" },
  async ({ app, agency, page }) => {
    const types = Object.keys(SHOWN_BY_TYPE);
    const questions = types.map((type) => questionOf(type, { options: CROWD, required: false }));
    await startInterview({ app, agency }, { pages: pagesOf(questions) });
    for (const type of types) {
      if (type !== types[0]) await next(page);
      await SHOWN_BY_TYPE[type](respondent(page, type), page);
    }
  },
);
