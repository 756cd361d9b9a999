import { expect, test } from "./support/fixtures";
import {
  expectFillsTablet,
  expectSoundOnBothSizes,
  killAndResume,
  openReview,
  sendAndRead,
  startOffline,
} from "./support/media";
import { drag, fingerDown, pointIn } from "./support/touch";
import { holdVideoAt, hurryVideo, playedPast } from "./support/video";

const SPOT = ["media/spot-flavours.mp4"];
const FRAMES = ["01", "05", "09", "13", "17", "21"].map((frame) => `media/can-${frame}.jpg`);
const LEAFLET = [1, 2, 3].map((leaf) => `media/leaflet-${leaf}.jpg`);

test("a video's limits and its rating hold across Back and a relaunch @stimuli @layout", async ({
  page,
  app,
  agency,
}) => {
  const project = await startOffline({ app, agency }, [
    [
      {
        id: "watched",
        type: "media_play",
        mediaRefs: SPOT,
        params: { mustFinish: true, maxPlays: 1 },
      },
    ],
    [{ id: "rated", type: "video_rating", required: true, mediaRefs: SPOT }],
  ]);
  const slider = page.getByRole("slider", { name: "Your rating" });

  await app.button("Next").tap();
  await expect(page.getByText("Please play it to the end")).toBeVisible();
  await expectFillsTablet(page.locator("video"));
  await expectSoundOnBothSizes(page, "a video");
  await app.button("Play").tap();
  await playedPast(page, 0);
  await holdVideoAt(page, 3);
  await app.button("Next").tap();
  await app.button("Pause").tap();
  await app.closeSheet("Pause and leave");

  await killAndResume(page, app, project);
  await expect(page.getByText("Last play")).toBeVisible();
  await expect(page.locator("video")).toHaveJSProperty("currentTime", 3);
  await hurryVideo(page);
  await app.button("Play").tap();
  await expect(page.getByText("Played to the end")).toBeVisible();
  await app.button("Next").tap();

  await expect(slider).toBeVisible();
  await expectFillsTablet(page.locator("video"));
  await expectSoundOnBothSizes(page, "a video rating");
  await holdVideoAt(page, 0);
  await app.button("Play").tap();
  await holdVideoAt(page, 1.2);
  const finger = await fingerDown(page, await pointIn(slider, 0.5));
  await finger.moveTo(await pointIn(slider, 0.99));
  await expect(app.question("rated").getByText("10", { exact: true })).toHaveCount(2);
  await holdVideoAt(page, 3.2);
  await finger.moveTo(await pointIn(slider, 0.01));
  await finger.lift();
  await expect(slider).toHaveAttribute("aria-valuenow", "0");
  await app.button("Pause playback").tap();
  await expect(app.button("Finish")).toBeDisabled();

  await app.button("Back").tap();
  await expect(page.getByText("No plays left")).toBeVisible();
  await expect(app.button("Play")).toBeDisabled();
  await app.button("Next").tap();
  await expect(page.locator("video")).toHaveJSProperty("currentTime", 3);
  await hurryVideo(page);
  await app.button("Play").tap();
  await app.button("Finish").tap();

  const { watched, rated } = await sendAndRead({ app, agency }, project);
  expect(watched.value).toEqual({ plays: 1, finished: true, playedMs: 8000 });
  const values = [null, null, null, 10, 10, 10, 10, ...Array(10).fill(0)];
  expect(rated.value).toEqual(values.map((value, at) => ({ t: at * 500, value })));

  await openReview(page, app, project);
  await expect(page.getByRole("img", { name: "Rating over time" })).toBeVisible();
  await expectSoundOnBothSizes(page, "the review of videos");
});

test("an object is turned and rated, and a leaflet is leafed through @stimuli @layout", async ({
  page,
  app,
  agency,
}) => {
  const project = await startOffline({ app, agency }, [
    [{ id: "can", type: "rotate360", required: true, mediaRefs: FRAMES }],
    [
      {
        id: "leaflet",
        type: "flip_page",
        zoom: true,
        mediaRefs: LEAFLET,
        params: { mustFinish: true },
      },
    ],
  ]);
  const object = page.getByRole("img", { name: "Object that can be turned" });
  const slider = page.getByRole("slider", { name: "Your rating" });
  const framesShown = () =>
    object
      .locator("img")
      .evaluateAll((frames) =>
        frames.flatMap((frame, at) => (frame.checkVisibility({ opacityProperty: true }) ? at : [])),
      );

  await expect(app.button("Turn left")).toBeEnabled();
  await expect(slider).toBeDisabled();
  // Waits out the guard against the second half of a double tap on New interview.
  await object.hover();
  await drag(page, await pointIn(object, 0.2), await pointIn(object, 0.73), 16);
  await expect.poll(framesShown).toEqual([3]);
  await expect(slider).toBeEnabled();
  await slider.tap();
  await app.button("Turn right").tap();
  await expectFillsTablet(object);
  await expectSoundOnBothSizes(page, "a 360° view");
  expect(await framesShown(), "turning the device keeps the view").toEqual([4]);
  await app.button("Next").tap();

  const booklet = page.getByTestId("booklet");
  await expect(page.getByText("Page 1 of 3")).toBeVisible();
  await expectFillsTablet(booklet);
  await expectSoundOnBothSizes(page, "a leaflet");
  await booklet.hover();
  await drag(page, await pointIn(booklet, 0.9), await pointIn(booklet, 0.3));
  await expect(page.getByText("Page 2 of 3")).toBeVisible();
  await app.button("Finish").tap();
  await expect(page.getByText("Please leaf through to the last page")).toBeVisible();
  await app.button("Turn forward").tap();
  await expect(page.getByText("Page 3 of 3")).toBeVisible();
  await page.getByRole("button", { name: /Enlarge.*Page 3/ }).tap();
  await app.closeSheet();
  await app.button("Turn back").tap();
  await app.button("Finish").tap();

  const { can, leaflet } = await sendAndRead({ app, agency }, project);
  expect(can.value).toEqual({ rating: 5, framesSeen: 5 });
  expect(leaflet.value.map((leaf) => [leaf.page, leaf.ms > 0])).toEqual(
    [1, 2, 3].map((leaf) => [leaf, true]),
  );

  await openReview(page, app, project);
  await expect(page.getByText("5 of 6 views seen")).toBeVisible();
  await expectSoundOnBothSizes(page, "the review of an object and a leaflet");
});
