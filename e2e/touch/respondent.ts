import { expect } from "@playwright/test";

import { valuesOf } from "../support/agency";
import { fingerDown, pointIn } from "../support/touch";

/** Within 0.01 of the picture on both axes, with room to spare. */
export const near = (x, y, rest = {}) => ({
  x: expect.closeTo(x, 2),
  y: expect.closeTo(y, 2),
  ...rest,
});

const FIRST_MOVE = 20;

/** Starts gently, as a finger does, and then covers the distance in a few strides. */
export async function stroke(page, from, to) {
  const part = Math.min(1, FIRST_MOVE / Math.hypot(to.x - from.x, to.y - from.y));
  const finger = await fingerDown(page, from);
  await finger.moveTo(
    { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part },
    2,
  );
  await finger.moveTo(to, 4);
  await finger.lift();
}

/** A finger on one question. */
export function respondent(page, id) {
  const question = page.getByTestId(`question-${id}`);
  const button = (name) => question.getByRole("button", { name, exact: true });
  const surface = question.getByTestId("surface");

  /** Waits until the element is in view, still, and not covered. */
  async function reach(element, x, y) {
    await element.evaluate((node) => node.scrollIntoView({ block: "nearest" }));
    await element.hover({ trial: true, position: { x: 8, y: 8 } });
    return pointIn(element, x, y);
  }

  /** Spots are measured on the picture itself wherever there is one. */
  async function spot(x, y) {
    await reach(surface);
    const picture = question.getByAltText("What do you say");
    return pointIn((await picture.count()) ? picture : surface, x, y);
  }

  return {
    question,
    button,
    reach,
    spot,
    status: question.getByTestId("status"),
    word: (text) => question.getByRole("checkbox", { name: text }),
    async tapSpot(x, y) {
      const point = await spot(x, y);
      await page.touchscreen.tap(point.x, point.y);
    },
    async carryToSpot(element, x, y) {
      await reach(element);
      const target = await spot(x, y);
      await stroke(page, await pointIn(element), target);
    },
    async carryOnto(element, target) {
      await reach(target);
      await stroke(page, await reach(element), await pointIn(target));
    },
    /** The thumb's centre stops half a thumb short of each end of the track. */
    async slide(slider, from, to) {
      await reach(slider);
      const { x, y, width, height } = await slider.boundingBox();
      const at = (share) => ({ x: x + 16 + share * (width - 32), y: y + height / 2 });
      await stroke(page, at(from), at(to));
    },
  };
}

export async function startInterview({ app, agency }, definition) {
  const project = await agency.publish(definition);
  await app.arriveAt(project, await agency.hire());
  await app.button("New interview").tap();
  return project;
}

/** From Project detail to the answers as Firestore has them. */
export async function sentValues({ app, agency }, project) {
  await app.button("Go back").tap();
  await app.menu("Send data");
  await expect.poll(async () => (await agency.interviews(project)).length).toBe(1);
  return valuesOf((await agency.interviews(project))[0]);
}
