import { expect } from "@playwright/test";

import { near } from "./respondent";
import { PASSAGE } from "./touch-survey";

const quoted = (text, code) => {
  const start = PASSAGE.indexOf(text);
  return { start, end: start + text.length, text, code };
};

async function spread(hand) {
  await hand.carryToSpot(hand.button("Grovana"), 0.25, 0.3);
  await expect(hand.status).toHaveText("2 left to place");
  await hand.carryToSpot(hand.button("Orchelle"), 0.5, 0.5);
  await hand.carryToSpot(hand.button("Pulpino"), 0.98, 0.97);
  await hand.carryToSpot(hand.button(/^Orchelle, \d+%/), 0.7, 0.4);
}
const SPREAD = { grovana: near(0.25, 0.3), orchelle: near(0.7, 0.4), pulpino: near(0.98, 0.97) };

/** For each type: the gestures, what its status then reads, what the review shows, and the value. */
export const GESTURES_BY_TYPE = {
  slidebar: {
    async answer(hand) {
      await expect(hand.status).toHaveText("Not set yet");
      await hand.slide(hand.slider(), 0.5, 0.8);
    },
    status: "Set to 8",
    review: /slider/,
    value: 8,
  },
  point_allocation: {
    async answer(hand) {
      await hand.slide(hand.slider("Grovana"), 0, 0.6);
      await expect(hand.status).toHaveText("40 points left");
      await hand.slide(hand.slider("Orchelle"), 0, 1);
      await hand.tap("Less for Orchelle");
      await expect(hand.status).toHaveText("1 point left");
      await hand.tap("More for Pulpino");
      await expect(hand.button("More for Pulpino")).toBeDisabled();
    },
    status: "All 100 points given",
    review: /Grovana.*60.*Orchelle.*39.*Pulpino.*1/s,
    value: { grovana: 60, orchelle: 39, pulpino: 1 },
  },
  ranking: {
    async answer(hand) {
      await expect(hand.status).toHaveText("Not ranked yet");
      await hand.carryToRank("pulpino", 1);
    },
    status: "Ranked",
    review: /1.*Pulpino.*2.*Grovana.*3.*Orchelle/s,
    value: ["pulpino", "grovana", "orchelle"],
  },
  stack_matrix: {
    async answer(hand) {
      const card = hand.question.getByTestId("top-card");
      await expect(hand.question.getByText("Orchelle")).toHaveCount(0);
      await hand.carryOnto(card, hand.button("Surely"));
      await expect(card).toHaveText("Orchelle");
      await hand.carryOnto(card, hand.button("Never"));
      await hand.tap("Maybe");
    },
    status: "All cards rated",
    review: /Grovana.*Surely.*Orchelle.*Never.*Pulpino.*Maybe/s,
    value: { grovana: "surely", orchelle: "never", pulpino: "maybe" },
  },
  product_compare: {
    async answer(hand) {
      await hand.carryToSpot(hand.button("Grovana"), 0.5, 0.5);
      await hand.carryToSpot(hand.button("Orchelle"), 0.5, 0.5);
      await hand.carryToSpot(hand.button("Pulpino"), 0.99, 0.5);
    },
    status: "All placed",
    review: /Grovana, at 5.*Orchelle, at 5.*Pulpino, at 10/s,
    value: { grovana: 5, orchelle: 5, pulpino: 10 },
  },
  product_rank_scale: {
    async answer(hand) {
      await hand.carryToSpot(hand.button("Grovana"), 0.5, 0.5);
      await hand.carryToSpot(hand.button("Orchelle"), 0.5, 0.01);
      await hand.carryToSpot(hand.button("Pulpino"), 0.5, 0.01);
    },
    status: "All placed",
    review: /Grovana, place 3 of 3.*Orchelle, place 1 of 3.*Pulpino, place 2 of 3/s,
    value: { grovana: 5, orchelle: 10, pulpino: 9 },
  },
  portfolio: {
    answer: spread,
    status: "All placed",
    review: /Grovana, 25% from the left, 30% from the top/,
    value: SPREAD,
  },
  mapping: {
    answer: spread,
    status: "All placed",
    review: /Orchelle, 70% from the left, 40% from the top/,
    value: SPREAD,
  },
  association: {
    async answer(hand) {
      const card = (code) => hand.question.getByTestId(`card-${code}`);
      await hand.carryOnto(hand.button("Grovana"), card("city"));
      await expect(hand.status).toHaveText("1 left to match");
      await hand.carryOnto(hand.button("Pulpino"), card("city"));
      await hand.carryOnto(hand.button("Grovana"), card("coast"));
    },
    status: "All matched",
    review: /City.*Grovana.*Pulpino.*Coast.*Grovana/s,
    value: { city: ["grovana", "pulpino"], coast: ["grovana"] },
  },
  poi: {
    async answer(hand, page) {
      await hand.tapSpot(0.3, 0.6);
      await expect(hand.question.getByLabel("Comment on pin 1")).toBeFocused();
      await page.keyboard.insertText("Too many buttons ");
      await hand.tapSpot(0.8, 0.25);
    },
    status: "2 of up to 3 marked",
    review: /Mark 1, 30% from the left.*Too many buttons/s,
    value: [near(0.3, 0.6, { comment: "Too many buttons" }), near(0.8, 0.25, { comment: "" })],
  },
  feature_mark: {
    async answer(hand) {
      await hand.tapSpot(0.5, 0.5);
      await hand.takePen("Dislike");
      await hand.tapSpot(0.8, 0.7);
      await hand.carryToSpot(hand.button(/^Mark 1, /), 0.2, 0.6);
    },
    status: "2 of up to 10 marked",
    review: /Mark 2, 80% from the left.*Dislike/s,
    value: [near(0.2, 0.6, { code: "like" }), near(0.8, 0.7, { code: "dislike" })],
  },
  marker: {
    async answer(hand) {
      const first = hand.word("Pressed");
      const held = await hand.hold(await hand.reach(first), await hand.reach(hand.word("your")));
      const draft = hand.question.getByTestId("draft").first();
      await expect(draft, "the stroke shows before release").toHaveCSS("opacity", "1");
      const [drawn, word] = [await draft.boundingBox(), await first.boundingBox()];
      expect(Math.hypot(drawn.x - word.x, drawn.y - word.y)).toBeLessThan(2);
      await held.lift();
      await hand.takePen("Dislike");
      await hand.press(hand.word("added,"));
      await hand.stroke(await hand.spot(0.6, 0.2), await hand.spot(0.3, 0.7));
    },
    status: "3 marked",
    review: /Like: Pressed today, in your.*Dislike: added.*Mark 1, 30% from the left/s,
    value: {
      passages: [quoted("Pressed today, in your", "like"), quoted("added", "dislike")],
      areas: [
        near(0.3, 0.2, {
          width: expect.closeTo(0.3, 2),
          height: expect.closeTo(0.5, 2),
          code: "dislike",
        }),
      ],
    },
  },
};

export const VALUES_BY_TYPE = Object.fromEntries(
  Object.entries(GESTURES_BY_TYPE).map(([type, { value }]) => [type, value]),
);
