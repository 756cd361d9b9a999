import { button, chooseFromOptions, next, radio } from "./runner/respondent";
import { expect, test } from "./support/fixtures";
import { sendAndRead, startOffline } from "./support/media";
import { holdVideoAt, hurryVideo } from "./support/video";

const SPOT = ["media/spot-flavours.mp4"];
const FRAMES = Array.from(
  { length: 24 },
  (_, at) => `media/can-${String(at + 1).padStart(2, "0")}.jpg`,
);
const leaflet = (id) => ({ id, type: "flip_page", mediaRefs: ["media/leaflet-1.jpg"] });
const COVERED_MS = 2500;

test("a stimulus plays and is timed only while it can be seen @stimuli", async ({
  page,
  app,
  agency,
}) => {
  const list = {
    id: "list",
    type: "single",
    options: Array.from({ length: 20 }, (_, at) => ({ code: `${at}`, label: `Option ${at}` })),
  };
  const project = await startOffline({ app, agency }, [
    [{ id: "film", type: "media_play", mediaRefs: SPOT, params: { maxPlays: 1 } }, list],
    [{ id: "rated", type: "video_rating", required: true, mediaRefs: SPOT }],
    [{ id: "can", type: "rotate360", mediaRefs: FRAMES }],
    [leaflet("seen"), { ...list, id: "between" }, leaflet("unseen")],
  ]);
  const video = page.locator("video");
  async function expectStoppedBy(hide) {
    await app.button("Play").tap();
    await expect(video).toHaveJSProperty("paused", false);
    await hide();
    await expect(video).toHaveJSProperty("paused", true);
  }

  await expect(app.button("Play")).toBeEnabled();
  await holdVideoAt(page, 0);
  await expectStoppedBy(() => app.button("Pause").tap());
  await app.closeSheet("Stay");
  await expectStoppedBy(() => radio(page, "Option 19").tap());
  await next(page);

  await expect(app.question("rated").getByRole("button", { name: "Play" })).toBeEnabled();
  await holdVideoAt(page, 0);
  await expectStoppedBy(() => chooseFromOptions(page, /note/i));
  await app.closeSheet();
  await hurryVideo(page);
  await app.button("Play").tap();
  await app.button("Watch again").tap();
  await page.getByRole("slider", { name: "Your rating" }).tap();
  await expect(app.button("Play")).toBeEnabled();
  await hurryVideo(page);
  await app.button("Play").tap();
  await expect(page.getByText("Watched 2 times")).toBeVisible();
  await next(page);

  for (let tap = 0; tap < 12; tap++) await app.button("Turn right").tap();
  const firstFrame = page
    .getByRole("img", { name: "Object that can be turned" })
    .locator("img")
    .first();
  await expect
    .poll(() => firstFrame.evaluate((frame) => frame.checkVisibility({ opacityProperty: true })))
    .toBe(true);
  await page.getByRole("slider", { name: "Your rating" }).tap();

  const arrivedAt = Date.now();
  await next(page);
  await expect(app.question("seen").getByAltText("Page 1")).toBeVisible();
  await page.waitForTimeout(300);
  await chooseFromOptions(page, "Break off");
  await page.waitForTimeout(COVERED_MS);
  await app.closeSheet("Stay");
  await next(page);
  await button(page, "Back to project").waitFor();
  const uncoveredMs = Date.now() - arrivedAt - COVERED_MS;

  const { film, rated, can, seen, unseen } = await sendAndRead({ app, agency }, project);
  expect(film.value).toMatchObject({ plays: 1, finished: false });
  expect(rated.viewings).toBe(2);
  expect(can.value.framesSeen).toBe(24);
  expect(seen.value[0].ms).toBeLessThan(uncoveredMs);
  expect(unseen.value).toBeNull();
});
