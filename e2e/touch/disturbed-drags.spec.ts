import { next } from "../runner/respondent";
import { PHONE } from "../support/browser";
import { expect, test } from "../support/fixtures";
import { cancelTouches, fingerDown, liftAllFingers, pointIn } from "../support/touch";
import { finger, finishAndRead, near, respondent, startInterview } from "./respondent";
import { pagesOf, questionOf } from "./touch-survey";

async function touchWithAnotherFinger(page, held, point) {
  const another = await fingerDown(page, point, 1);
  await another.lift();
  await held.lift();
}

async function turnAndLift(page, held, measured) {
  const widthNow = async () => (await measured.boundingBox()).width;
  const upright = await widthNow();
  await page.setViewportSize({ width: PHONE.height, height: PHONE.width });
  await expect.poll(widthNow).not.toBe(upright);
  await held.lift();
  await page.setViewportSize(PHONE);
  await expect.poll(widthNow).toBe(upright);
}

const DISTURBED_BY_TYPE = {
  async slidebar(hand, page) {
    const slider = hand.slider();
    await expect(slider).toHaveCSS("touch-action", "pan-y");
    const holdAtNine = async () => hand.hold(await hand.reach(slider), await pointIn(slider, 0.86));
    await touchWithAnotherFinger(page, await holdAtNine(), await pointIn(slider, 0.14));
    await turnAndLift(page, await holdAtNine(), slider);
    await hand.press(slider);
    await expect(hand.status).toHaveText("Set to 5");
    await hand.tap("Undo");
  },
  async point_allocation(hand, page) {
    for (const [id, name] of ["Grovana", "Orchelle"].entries()) {
      const slider = hand.slider(name);
      await expect(slider).toHaveCSS("touch-action", "pan-y");
      const { hold } = respondent(page, "point_allocation", finger(page, id));
      await hold(await hand.reach(slider, 0.1), await pointIn(slider));
    }
    await expect(hand.status).toHaveText(/^All 100 points/);
    await liftAllFingers(page);
    await expect(hand.slider("Orchelle")).toHaveAttribute("aria-valuenow", "50");
    await expect(hand.slider("Grovana")).toHaveAttribute("aria-valuenow", "50");
  },
  async ranking(hand, page) {
    const handle = (code) => hand.question.getByTestId(`handle-${code}`);
    const first = await hand.reach(handle("grovana"));
    const second = await pointIn(handle("orchelle"));
    const trembleUntilSwapped = (moving, at) =>
      expect(async () => {
        await moving.moveTo({ ...at, y: at.y + 2 }, 1);
        await moving.moveTo(at, 1);
        expect(await pointIn(handle("orchelle"))).toEqual(first);
      }).toPass();
    const expectUnranked = async () => {
      await expect(async () => expect(await pointIn(handle("grovana"))).toEqual(first)).toPass();
      await expect(hand.button("Keep this order")).toBeVisible();
    };

    await trembleUntilSwapped(await hand.hold(first, second), second);
    await cancelTouches(page);
    await expectUnranked();

    const held = await hand.hold(first, { ...first, y: first.y + 20 });
    const palm = await fingerDown(page, { x: first.x / 2, y: second.y }, 1);
    await trembleUntilSwapped(palm, { x: first.x / 2, y: second.y + 80 });
    await palm.lift();
    await held.lift();
    await expectUnranked();

    await hand.carryToRank("pulpino", 1);
  },
  async stack_matrix(hand) {
    const card = hand.question.getByTestId("top-card");
    const held = await hand.hold(await hand.reach(card), await pointIn(hand.button("Surely")));
    // A browser makes no click of a second finger's tap, as a phone may.
    await hand.button("Never").dispatchEvent("click");
    await expect(card).toHaveText("Orchelle");
    await held.lift();
  },
  async feature_mark(hand, page) {
    await hand.tapSpot(0.5, 0.5);
    const mark = await hand.reach(hand.button(/^Mark 1, /).first());
    const target = await hand.spot(0.7, 0.1);
    await turnAndLift(page, await hand.hold(mark, target), hand.question.getByTestId("surface"));

    const aside = await hand.spot(0.1, 0.9);
    await hand.tapSpot(0.2, 0.2);
    const second = hand.button(/^Mark 2, /).first();
    const brushed = await hand.hold(await hand.reach(second), await hand.spot(0.8, 0.2));
    await touchWithAnotherFinger(page, brushed, aside);
    await expect(second).toHaveAccessibleName(/80%/);
    const palm = await fingerDown(page, aside, 1);
    await hand.carryToSpot(second, 0.8, 0.8);
    await palm.lift();
  },
  async marker(hand, page) {
    const aside = await hand.spot(0.8, 0.8);
    const held = await hand.hold(await hand.spot(0.1, 0.1), await hand.spot(0.4, 0.4));
    await touchWithAnotherFinger(page, held, aside);
    await hand.stroke(await hand.spot(0.2, 0.2), await hand.spot(0.5, 0.5));
  },
};

test(
  "a second finger, a turn of the device or a call neither loses an answer nor makes one up",
  { tag: "@touch" },
  async ({ app, agency, page }) => {
    const types = Object.keys(DISTURBED_BY_TYPE);
    const questions = types.map((type) => questionOf(type, { required: false }));
    const project = await startInterview({ app, agency }, { pages: pagesOf(questions) });
    for (const type of types) {
      if (type !== types[0]) await next(page);
      await DISTURBED_BY_TYPE[type](respondent(page, type), page);
    }
    expect(await finishAndRead({ app, agency }, project)).toEqual({
      slidebar: null,
      point_allocation: { grovana: 50, orchelle: 50, pulpino: 0 },
      ranking: ["pulpino", "grovana", "orchelle"],
      stack_matrix: { grovana: "never" },
      feature_mark: [near(0.5, 0.5, { code: "like" }), near(0.8, 0.8, { code: "like" })],
      marker: { passages: [], areas: [expect.objectContaining(near(0.2, 0.2))] },
    });
  },
);
