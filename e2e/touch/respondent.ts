import { expect } from "@playwright/test";

import { begin, send } from "../runner/respondent";
import { valuesOf } from "../support/agency";
import { fingerDown, pointIn } from "../support/touch";

/** Within 0.005 of the picture on both axes, so any two such answers agree within 0.01. */
export const near = (x, y, rest = {}) => ({
  x: expect.closeTo(x, 2),
  y: expect.closeTo(y, 2),
  ...rest,
});

const FIRST_MOVE = 20;

export const finger = (page, id = 0) => ({
  press: (element) => element.tap(),
  pressAt: ({ x, y }) => page.touchscreen.tap(x, y),
  down: (point) => fingerDown(page, point, id),
});

export const mouse = (page) => ({
  press: (element) => element.click(),
  pressAt: ({ x, y }) => page.mouse.click(x, y),
  async down({ x, y }) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    return {
      moveTo: (to, steps) => page.mouse.move(to.x, to.y, { steps }),
      lift: () => page.mouse.up(),
    };
  },
});

/** A finger, or a mouse, on one question. */
export function respondent(page, id, pointer = finger(page)) {
  const question = page.getByTestId(`question-${id}`);
  const button = (name) => question.getByRole("button", { name, exact: true });
  const surface = question.getByTestId("surface");

  /** Waits until the element is in view, still, and rid of the shield against double taps. */
  async function reach(element, x, y) {
    await element.evaluate((node) => node.scrollIntoView({ block: "nearest" }));
    await (await element.elementHandle()).waitForElementState("stable");
    const point = await pointIn(element, x, y);
    const isHit = (node, at) => node.contains(document.elementFromPoint(at.x, at.y));
    await expect.poll(() => question.evaluate(isHit, point), { intervals: [50] }).toBe(true);
    return point;
  }

  /** Spots are measured on the picture itself wherever there is one. */
  async function spot(x, y) {
    await reach(surface);
    const picture = question.getByAltText("What do you say");
    return pointIn((await picture.count()) ? picture : surface, x, y);
  }

  /** Starts gently, as a hand does, and then covers the distance in a few strides. */
  async function hold(from, to) {
    const part = Math.min(1, FIRST_MOVE / Math.hypot(to.x - from.x, to.y - from.y));
    const held = await pointer.down(from);
    await held.moveTo(
      { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part },
      2,
    );
    // In a browser, gesture-handler passes over the one move with which a hand leaves its view.
    await held.moveTo({ ...to, y: to.y + 1 }, 2);
    await held.moveTo(to, 1);
    return held;
  }
  const stroke = async (from, to) => (await hold(from, to)).lift();

  return {
    question,
    button,
    reach,
    spot,
    hold,
    stroke,
    press: pointer.press,
    status: question.getByTestId("status"),
    word: (text) => question.getByRole("checkbox", { name: text }),
    slider: (name) => question.getByRole("slider", { name }),
    tap: (name) => pointer.press(button(name)),
    takePen: (name) => pointer.press(question.getByRole("radio", { name, exact: true })),
    tapSpot: async (x, y) => pointer.pressAt(await spot(x, y)),
    async carryToSpot(element, x, y) {
      const target = await spot(x, y);
      await stroke(await pointIn(element), target);
    },
    async carryOnto(element, target) {
      await reach(target);
      await stroke(await reach(element), await pointIn(target));
    },
    /** The thumb's centre stops half a thumb short of each end of the track. */
    async slide(slider, from, to) {
      await expect(slider, "it is measured, and listens").toHaveCSS("touch-action", "pan-y");
      await reach(slider);
      const { x, y, width, height } = await slider.boundingBox();
      const at = (share) => ({ x: x + 16 + share * (width - 32), y: y + height / 2 });
      await stroke(at(from), at(to));
    },
    /** The list moves a row one place for each move of the hand, which trembles until it is there. */
    async carryToRank(code, rank) {
      const target = await reach(question.getByTestId(/^handle-/).nth(rank - 1));
      const held = await hold(await pointIn(question.getByTestId(`handle-${code}`)), target);
      const others = question.getByTestId(new RegExp(`^handle-(?!${code}$)`));
      const areClearOf = (nodes, y) =>
        nodes
          .map((node) => node.getBoundingClientRect())
          .every(({ top, bottom }) => y < top || y > bottom);
      const placeIsFree = async () => {
        await held.moveTo({ ...target, y: target.y - 2 }, 1);
        await held.moveTo({ ...target, y: target.y + 2 }, 1);
        return others.evaluateAll(areClearOf, target.y);
      };
      await expect.poll(placeIsFree).toBe(true);
      await held.lift();
    },
  };
}

export async function startInterview({ app, agency }, definition) {
  return begin({ app, agency }, await agency.publish(definition));
}

/** From the last page to the answers as Firestore has them. */
export async function finishAndRead(session, project) {
  await session.app.button("Finish").tap();
  await session.app.button("Back to project").tap();
  const [interview] = await send(session, project);
  return valuesOf(interview);
}
