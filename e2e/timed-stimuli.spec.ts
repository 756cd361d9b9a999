import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { watchExposures } from "./support/exposure";
import { expect, test } from "./support/fixtures";
import {
  ADVERTS,
  expectFillsTablet,
  expectSoundOnBothSizes,
  killAndResume,
  openReview,
  sendAndRead,
  setInFront,
  startOffline,
} from "./support/media";
import { holdVideoAt, hurryVideo, playedPast } from "./support/video";

const flash = (id, durationMs) => ({
  id,
  type: "tachistoscope",
  required: true,
  mediaRefs: ["media/poster.jpg"],
  params: { durationMs },
});
const puzzle = (id, params) => ({
  id,
  type: "ad_puzzle",
  required: true,
  mediaRefs: ["media/print-advert.jpg"],
  params,
});
const spot = (id) => ({
  id,
  type: "ad_recognition",
  required: true,
  mediaRefs: ["media/spot-sunrise.mp4"],
});
const open = (id) => ({ id, type: "open" });

test("check 7: a tachistoscope's picture goes after half a second and never returns @acceptance @stimuli @layout", async ({
  page,
  app,
  agency,
}) => {
  const project = await startOffline({ app, agency }, [
    [open("first")],
    [flash("flash", 500), open("recall")],
    [open("last")],
  ]);
  const picture = page.getByAltText("Picture", { exact: true });
  const exposures = await watchExposures(page);

  await app.button("Next").tap();
  await expect(app.question("recall")).toBeVisible();
  await expect(picture).toHaveCount(0);
  await app.button("Next").tap();
  await expect(app.question("last")).toBeVisible();
  await app.button("Back").tap();
  await expect(page.getByText("It cannot be shown again.")).toBeVisible();
  const painted = await exposures.jsonValue();
  expect(painted).toHaveLength(1);

  await killAndResume(page, app, project);
  await expect(page.getByText("It cannot be shown again.")).toBeVisible();
  await expect(picture).toHaveCount(0);
  await expectSoundOnBothSizes(page, "a spent tachistoscope");
  await app.button("Next").tap();
  await app.button("Finish").tap();

  const { shownMs } = (await sendAndRead({ app, agency }, project)).flash.value;
  // A busy machine can only make it longer. The benchmark holds it to one frame.
  expect(shownMs).toBeGreaterThan(490);
  expect(Math.abs(shownMs - painted[0]), "what is stored is what was painted").toBeLessThan(2);

  await openReview(page, app, project);
  await expect(page.getByText(`Shown for ${shownMs} ms`)).toBeVisible();
  await expect(picture).toHaveCount(0);
});

test("adverts are recognised, or run out, once each @stimuli @layout", async ({
  page,
  app,
  agency,
}) => {
  const project = await startOffline({ app, agency }, [
    [
      puzzle("known", { intervalMs: 60_000 }),
      { ...open("brand"), showIf: "known.recognized" },
      spot("seen"),
    ],
    [puzzle("unknown", { rows: 2, cols: 3, intervalMs: 50 }), spot("unseen")],
  ]);
  const start = (id) => app.question(id).getByRole("button", { name: "Start" }).tap();

  await app.button("Next").tap();
  await expect(app.question("known").getByText("Please tap Start")).toBeVisible();
  await expectSoundOnBothSizes(page, "adverts before their start");
  await start("known");
  await expect(page.getByRole("button", { name: "Next", disabled: false })).toHaveCount(0);
  await expect(app.question("seen")).toHaveCount(0);
  await expectFillsTablet(page.getByAltText("Advert"));
  await expectSoundOnBothSizes(page, "a running puzzle");
  await app.button("I recognise it").tap();
  await expect(app.question("brand")).toBeVisible();

  await start("seen");
  await playedPast(page, 0);
  await expect(page.locator("video")).toHaveJSProperty("controls", false);
  await holdVideoAt(page, 2.34);
  await app.button("I recognise it").tap();
  await expect(page.getByText("After 2.3 s")).toBeVisible();
  await app.button("Next").tap();

  await start("unknown");
  await expect(page.getByText("6 of 6 tiles")).toBeVisible();
  await start("unseen");
  await hurryVideo(page);
  await expect(app.question("unseen").getByText("Not recognised")).toBeVisible();
  await app.button("Back").tap();
  await expect(app.question("brand")).toBeVisible();
  await expect(app.button("Start")).toHaveCount(0);
  await app.button("Next").tap();
  await app.button("Finish").tap();

  const { known, unknown, seen, unseen } = await sendAndRead({ app, agency }, project);
  expect(known).toMatchObject({
    value: { recognized: true, tilesShown: 1, tilesTotal: 16 },
    timingMs: expect.any(Number),
  });
  expect(seen).toMatchObject({ value: { recognized: true }, timingMs: 2340 });
  expect(unknown.value).toEqual({ recognized: false, tilesShown: 6, tilesTotal: 6 });
  expect(unseen.value).toEqual({ recognized: false });
  expect([unknown.timingMs, unseen.timingMs]).toEqual([undefined, undefined]);

  await openReview(page, app, project);
  await expect(app.question("known").getByText("1 of 16 tiles")).toBeVisible();
  await expectSoundOnBothSizes(page, "the review of adverts");
});

/** A copy of the sample's files, each beside one that breaks off after 40 bytes. */
function withDamagedCopies(folder, names) {
  for (const part of ["media", "damaged"]) mkdirSync(path.join(folder, part), { recursive: true });
  return names.map((name) => {
    const bytes = readFileSync(path.join(ADVERTS, "media", name));
    writeFileSync(path.join(folder, "media", name), bytes);
    writeFileSync(path.join(folder, "damaged", name), bytes.subarray(0, 40));
    return [`damaged/${name}`];
  });
}

test("a damaged file and a showing cut short each have their reason @stimuli @layout", async ({
  page,
  app,
  agency,
}, testInfo) => {
  const folder = testInfo.outputPath();
  const names = ["poster.jpg", "print-advert.jpg", "jingle.mp3", "spot-sunrise.mp4"];
  const [poster, advert, sound, video] = withDamagedCopies(folder, names);
  const damaged = [
    { type: "tachistoscope", mediaRefs: poster },
    { type: "ad_puzzle", mediaRefs: advert },
    { type: "flip_page", mediaRefs: poster },
    { type: "rotate360", mediaRefs: ["media/poster.jpg", ...advert] },
    { type: "media_play", mediaRefs: sound, params: { mustFinish: true } },
    { type: "media_play", mediaRefs: video },
    { type: "ad_recognition", mediaRefs: video },
    { type: "video_rating", mediaRefs: video },
  ].map((question, at) => ({ ...question, id: `Q${at + 1}`, required: true }));
  const cutShort = [flash("killed", 10_000), puzzle("called", { intervalMs: 60_000 })];
  const project = await startOffline({ app, agency }, [damaged, cutShort], {}, folder);

  await expect(page.getByText("This file cannot be played")).toHaveCount(damaged.length);
  await expectSoundOnBothSizes(page, "damaged files");
  await app.button("Next").tap();

  await page.waitForFunction(() =>
    document.querySelector("img[alt=Picture]")?.checkVisibility({ opacityProperty: true }),
  );
  await expect(app.question("called")).toHaveCount(0);
  await killAndResume(page, app, project);
  await expect(app.question("killed").getByText("The showing was interrupted")).toBeVisible();

  await app.button("Start").tap();
  await expect(app.button("I recognise it")).toBeEnabled();
  await setInFront(page, false);
  await setInFront(page, true);
  await expect(app.question("called").getByText("The showing was interrupted")).toBeVisible();
  await expect(app.button("Try again")).toHaveCount(0);
  await app.button("Finish").tap();

  const answers = Object.values(await sendAndRead({ app, agency }, project));
  const unplayable = { value: null, missing: "unplayable" };
  const interrupted = { value: null, missing: "interrupted" };
  expect(answers).toMatchObject([...damaged.map(() => unplayable), interrupted, interrupted]);
});
