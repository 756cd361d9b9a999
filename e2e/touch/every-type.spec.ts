import { next, pause, reviewFromClosing, send } from "../runner/respondent";
import { valuesOf } from "../support/agency";
import { PHONE, TABLET, WIDE_TABLET } from "../support/browser";
import { expect, test } from "../support/fixtures";
import { expectSoundLayout } from "../support/layout";
import { GESTURES_BY_TYPE, VALUES_BY_TYPE } from "./gestures-by-type";
import { finishAndRead, mouse, respondent, startInterview } from "./respondent";
import { pagesOf, questionOf } from "./touch-survey";

const TYPES = Object.keys(GESTURES_BY_TYPE);
const SURVEY = { pages: pagesOf(TYPES.map((type) => questionOf(type))) };

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test(
      "each type is answered by touch, outlasts a pause, is reviewed and reaches Firestore",
      { tag: ["@touch", "@layout"] },
      async ({ app, agency, page }) => {
        test.slow();
        const project = await startInterview({ app, agency }, SURVEY);
        for (const type of TYPES) {
          if (type !== TYPES[0]) await next(page);
          const hand = respondent(page, type);
          await GESTURES_BY_TYPE[type].answer(hand, page);
          await expect(hand.status).toHaveText(GESTURES_BY_TYPE[type].status);
          await expectSoundLayout(page, type);
        }

        await pause(page);
        await app.button("Interviews").tap();
        await app.button(/^Resume/).tap();
        // On the phone, every page is also looked at again.
        const revisited = device === "phone" ? TYPES : TYPES.slice(-1);
        for (const type of revisited.toReversed()) {
          await expect(respondent(page, type).status).toHaveText(GESTURES_BY_TYPE[type].status);
          if (type !== revisited[0]) await app.button("Back").tap();
        }
        for (const type of revisited) {
          await expect(app.question(type)).toBeVisible();
          await next(page);
        }

        await reviewFromClosing(page);
        for (const type of TYPES) {
          await app.question(type).scrollIntoViewIfNeeded();
          const drawn = () => app.question(type).ariaSnapshot();
          await expect.poll(drawn).toMatch(GESTURES_BY_TYPE[type].review);
        }
        await expectSoundLayout(page, "The review");

        const [interview] = await send({ app, agency }, project, { depth: 3 });
        expect(valuesOf(interview)).toEqual(VALUES_BY_TYPE);
      },
    );
  });
}

test.describe("in a desktop window", () => {
  test.use({ viewport: WIDE_TABLET });

  test("a mouse gives the same answers", { tag: "@touch" }, async ({ app, agency, page }) => {
    const project = await startInterview({ app, agency }, SURVEY);
    for (const type of TYPES) {
      if (type !== TYPES[0]) await app.button("Next").click();
      const hand = respondent(page, type, mouse(page));
      await GESTURES_BY_TYPE[type].answer(hand, page);
      await expect(hand.status).toHaveText(GESTURES_BY_TYPE[type].status);
    }
    expect(await finishAndRead({ app, agency, page }, project)).toEqual(VALUES_BY_TYPE);
  });
});
