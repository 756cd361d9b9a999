import { SHORTEST_TAKE_MS } from "@/lib/services/recording/voice-recorder";

import { launchOptions } from "./support/browser";
import { expect, test } from "./support/fixtures";
import {
  capturedFiles,
  expectSoundOnBothSizes,
  killAndResume,
  openReview,
  sendAndRead,
  setInFront,
  startOffline,
  TONE_HZ,
  toneFlag,
} from "./support/media";
import { analyse, recordUntil } from "./support/sound";

test.use({ launchOptions: launchOptions([toneFlag()]), permissions: ["microphone"] });

const voice = (params) => ({ id: "voice", type: "audio_record", required: true, params });
const JINGLE = { id: "jingle", type: "media_play", mediaRefs: ["media/jingle.mp3"] };

/** Lets a test see the microphone's tracks, and spoil the next takes. */
function watchMicrophone(page) {
  return page.evaluateHandle(() => {
    const microphone = { tracks: [], started: null, muted: false, givesNoBytes: false };
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function (chunkMs) {
      microphone.started = new Promise((done) => this.addEventListener("start", () => done(null)));
      start.call(this, chunkMs);
    };
    const data = Object.getOwnPropertyDescriptor(BlobEvent.prototype, "data");
    Object.defineProperty(BlobEvent.prototype, "data", {
      get() {
        return microphone.givesNoBytes ? new Blob() : data.get.call(this);
      },
    });
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      for (const track of stream.getTracks()) {
        track.enabled = !microphone.muted;
        microphone.tracks.push(track);
      }
      return stream;
    };
    return microphone;
  });
}

test("a tone is recorded, outlasts a relaunch, plays and is sent @capture @layout", async ({
  page,
  app,
  agency,
}) => {
  const project = await startOffline({ app, agency }, [[voice({}), JINGLE]]);
  const inQuestion = (id, name) => app.question(id).getByRole("button", { name, exact: true });
  await expect(page.getByText("Up to 2:00")).toBeVisible();
  await expectSoundOnBothSizes(page, "the recorder");

  await app.button("Record").tap();
  await expect(inQuestion("jingle", "Play")).toBeDisabled();
  await recordUntil(page, 1);
  await app.button("Pause recording").tap();
  await expectSoundOnBothSizes(page, "the paused recorder");
  await app.button("Resume recording").tap();
  await recordUntil(page, 3);
  await app.button("Stop recording").tap();
  await expect(page.getByText("Recorded", { exact: true })).toBeVisible();
  await expect(page.getByText("nearly silent")).toHaveCount(0);

  await killAndResume(page, app, project);
  await expect(inQuestion("voice", "Play")).toBeEnabled();
  await expectSoundOnBothSizes(page, "the recording");
  const position = app.question("voice").getByRole("slider", { name: "Position" });
  await position.tap();
  await expect(position).not.toHaveAttribute("aria-valuenow", "0");

  await inQuestion("jingle", "Play").tap();
  await expect(inQuestion("jingle", "Pause playback")).toBeVisible();
  await inQuestion("voice", "Play").tap();
  await expect(position, "played to its end and rewound").toHaveAttribute("aria-valuenow", "0");
  await expect(inQuestion("jingle", "Play")).toBeVisible();

  const files = await capturedFiles(page);
  await app.button("Finish").tap();
  const answers = await sendAndRead({ app, agency }, project);
  expect(answers.jingle.value, "silenced by the recording's player").toMatchObject({
    finished: false,
  });
  const [{ mediaId, durationMs }] = answers.voice.value;
  expect(Object.keys(files)).toEqual([`${mediaId}.webm`]);
  const sound = await page.evaluate(analyse, new Uint8Array(files[`${mediaId}.webm`]));
  expect(sound.hertz).toBe(TONE_HZ);
  expect(Math.abs(sound.ms / durationMs - 1)).toBeLessThan(0.25);

  await openReview(page, app, project);
  await inQuestion("voice", "Play").tap();
  await expect(position).not.toHaveAttribute("aria-valuenow", "0");
  await expectSoundOnBothSizes(page, "the review of a recording");
});

test("no take is lost or kept unnoticed, be it silent, empty, interrupted or too long @capture", async ({
  page,
  app,
  agency,
}) => {
  const project = await startOffline({ app, agency }, [
    [voice({})],
    [{ ...voice({ maxSec: 1 }), id: "brief" }],
  ]);
  const microphone = await watchMicrophone(page);
  const fileNames = async () => Object.keys(await capturedFiles(page));
  const trackStates = () =>
    microphone.evaluate(({ tracks }) => [...new Set(tracks.map((track) => track.readyState))]);
  const sayAWord = async () => {
    await expect(app.button("Stop recording")).toBeVisible();
    await microphone.evaluate(({ started }) => started);
    // A lower bound, so a slow machine only says more.
    await page.waitForTimeout(SHORTEST_TAKE_MS + 200);
  };
  const sayAWordAndStop = () => sayAWord().then(() => app.button("Stop recording").tap());

  await test.step("a silent take is pointed out, and replaced only when asked", async () => {
    await microphone.evaluate((watched) => (watched.muted = true));
    await app.button("Record").tap();
    await sayAWordAndStop();
    await expect(page.getByText("This recording is nearly silent")).toBeVisible();
    const [silentTake] = await fileNames();

    await microphone.evaluate((watched) => (watched.muted = false));
    await app.button("Record again").tap();
    await app.closeSheet("Record again");
    await sayAWordAndStop();
    await expect.poll(fileNames).toEqual([expect.not.stringContaining(silentTake)]);

    await app.button("Delete").tap();
    await app.closeSheet("Keep");
    await app.button("Delete").tap();
    await app.closeSheet("Delete");
    await expect.poll(fileNames).toEqual([]);
  });

  await test.step("an empty file is no answer", async () => {
    await microphone.evaluate((watched) => (watched.givesNoBytes = true));
    await app.button("Record").tap();
    await sayAWordAndStop();
    await expect(page.getByText("Please record again")).toBeVisible();
    await app.button("Next").tap();
    await expect(app.question("voice").getByText("Please answer this question")).toBeVisible();
    expect(await fileNames()).toEqual([]);
    await microphone.evaluate((watched) => (watched.givesNoBytes = false));
  });

  await test.step("leaving the app, and Next, keep what was said", async () => {
    await app.button("Record").tap();
    await sayAWord();
    await setInFront(page, false);
    await expect(page.getByText("The recording was interrupted")).toBeVisible();
    await expect(app.button("Stop recording")).toHaveCount(0);
    await expect.poll(trackStates).toEqual(["ended"]);
    await setInFront(page, true);
    await expect(app.button("Play")).toBeEnabled();

    await app.button("Continue recording").tap();
    await sayAWord();
    await app.button("Next").tap();
    await expect(app.question("brief")).toBeVisible();
    await expect.poll(trackStates).toEqual(["ended"]);
  });

  await test.step("a take that a kill cut off is added to the earlier ones", async () => {
    await app.button("Back").tap();
    await app.button("Continue recording").tap();
    await sayAWord();
    await page.waitForTimeout(2000);
    await app.relaunch();
    await app.projectCard(project).tap();
    await app.button(/^Carry on/).tap();
    await expect(app.button("Continue recording")).toBeEnabled();
    await expect(page.getByText("Please record again")).toHaveCount(0);
    await app.button("Next").tap();
  });

  await app.button("Record").tap();
  await expect(page.getByText("The time was up")).toBeVisible();
  await app.button("Finish").tap();

  const answers = await sendAndRead({ app, agency }, project);
  expect(answers.voice.value).toHaveLength(3);
  expect(answers.brief.value).toMatchObject([{ durationMs: 1000 }]);
  const named = [...answers.voice.value, ...answers.brief.value].map(
    ({ mediaId }) => `${mediaId}.webm`,
  );
  expect((await fileNames()).sort()).toEqual(named.sort());
});
