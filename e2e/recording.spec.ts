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
import { pointIn } from "./support/touch";

test.use({ launchOptions: launchOptions([toneFlag()]), permissions: ["microphone"] });

const voice = (params) => ({ id: "voice", type: "audio_record", required: true, params });
const JINGLE = { id: "jingle", type: "media_play", mediaRefs: ["media/jingle.mp3"] };

async function recordUntil(page, seconds) {
  const shown = async () => Number((await page.getByRole("timer").innerText()).split(":")[1]);
  await expect.poll(shown, { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}

/** Lets a test see the microphone's tracks, and mute the next ones. */
function watchMicrophone(page) {
  return page.evaluateHandle(() => {
    const microphone = { tracks: [], muted: false };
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

/** Runs in the page: the length of a sound file, and its strongest pitch up to 2 kHz. */
async function analyse(bytes) {
  const rate = 8000;
  const sound = await new OfflineAudioContext(1, 1, rate).decodeAudioData(bytes.buffer);
  const samples = sound.getChannelData(0);
  const strength = (hertz) => {
    let total = 0;
    for (let from = 0; from + 400 <= samples.length; from += 400) {
      let [sines, cosines] = [0, 0];
      for (let at = from; at < from + 400; at++) {
        sines += samples[at] * Math.sin((2 * Math.PI * hertz * at) / rate);
        cosines += samples[at] * Math.cos((2 * Math.PI * hertz * at) / rate);
      }
      total += sines ** 2 + cosines ** 2;
    }
    return total;
  };
  const strengths = Array.from({ length: 100 }, (_, step) => strength(step * 20));
  return { ms: sound.duration * 1000, hertz: strengths.indexOf(Math.max(...strengths)) * 20 };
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
  const { x, y } = await pointIn(position, 0.4);
  await page.touchscreen.tap(x, y);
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

test("an interrupted recording is kept, and continues within its limit @capture", async ({
  page,
  app,
  agency,
}) => {
  const project = await startOffline({ app, agency }, [[voice({ minSec: 6, maxSec: 7 })]]);
  const microphone = await watchMicrophone(page);
  const trackStates = () =>
    microphone.evaluate(({ tracks }) => [...new Set(tracks.map((track) => track.readyState))]);

  await app.button("Record").tap();
  await recordUntil(page, 1);
  await setInFront(page, false);
  await expect(page.getByText("The recording was interrupted")).toBeVisible();
  await expect(app.button("Stop recording")).toHaveCount(0);
  await expect.poll(trackStates).toEqual(["ended"]);
  await setInFront(page, true);

  await app.button("Continue recording").tap();
  await recordUntil(page, 2);
  await app.button("Finish").tap();
  await expect(page.getByRole("alert")).toContainText("Record at least 6 seconds");

  await app.button("Continue recording").tap();
  await expect(page.getByText("The recording stops in a moment")).toBeVisible();
  await expect(page.getByText("The time was up")).toBeVisible();
  await expect(app.button("Continue recording")).toHaveCount(0);
  await app.button("Finish").tap();

  const parts = (await sendAndRead({ app, agency }, project)).voice.value;
  expect(parts).toHaveLength(3);
  expect(parts.reduce((total, part) => total + part.durationMs, 0)).toBe(7000);
});

test("a silent take is pointed out, an empty one is refused, and none goes unasked @capture", async ({
  page,
  app,
  agency,
}) => {
  await startOffline({ app, agency }, [[voice({})]]);
  const microphone = await watchMicrophone(page);
  const fileNames = async () => Object.keys(await capturedFiles(page));
  const stopAfterASecond = async () => {
    await recordUntil(page, 1);
    await app.button("Stop recording").tap();
  };

  await microphone.evaluate((watched) => (watched.muted = true));
  await app.button("Record").tap();
  await stopAfterASecond();
  await expect(page.getByText("This recording is nearly silent")).toBeVisible();
  const [silentTake] = await fileNames();

  await microphone.evaluate((watched) => (watched.muted = false));
  await app.button("Record again").tap();
  await app.closeSheet("Record again");
  await stopAfterASecond();
  await expect.poll(fileNames).toEqual([expect.not.stringContaining(silentTake)]);

  await app.button("Delete").tap();
  await app.closeSheet("Keep");
  await app.button("Delete").tap();
  await app.closeSheet("Delete");
  await expect.poll(fileNames).toEqual([]);

  await page.evaluate(
    () => void Object.defineProperty(BlobEvent.prototype, "data", { value: new Blob() }),
  );
  await app.button("Record").tap();
  await stopAfterASecond();
  await expect(page.getByText("Please record again")).toBeVisible();
  await app.button("Finish").tap();
  await expect(page.getByText("Please answer this question")).toBeVisible();
  expect(await fileNames()).toEqual([]);
});
