import fc from "fast-check";

import { createVoiceRecorder, NoRoomError } from "../voice-recorder";
import { isNearlySilent, levelFromDecibels, STORED_BARS, storedWaveform } from "../waveform";

function setUp({ limitMs = 120_000, decibels = -18 } = {}) {
  let since = null;
  let bankedMs = 0;
  let writtenMs = 0;
  const elapsed = () => bankedMs + (since === null ? 0 : Date.now() - since);
  const pause = () => void ([bankedMs, since] = [elapsed(), null]);
  const microphone = {
    isOpen: false,
    open: jest.fn(async () => {
      [microphone.isOpen, bankedMs, since, writtenMs] = [true, 0, Date.now(), 0];
      return microphone;
    }),
    pause,
    resume: () => void (since = Date.now()),
    read: () => ({
      capturing: since !== null,
      elapsedMs: elapsed(),
      decibels: since === null ? undefined : decibels,
    }),
    close: jest.fn(async () => {
      pause();
      microphone.isOpen = false;
    }),
    die: () => void ([writtenMs, bankedMs, since] = [elapsed(), 0, null]),
  };
  const takes = [];
  const plan = {
    limitMs,
    open: microphone.open,
    noteLevels: async () => undefined,
    lengthMs: async () => writtenMs || elapsed(),
    keep: async (take) => void takes.push(take),
  };
  const recorder = createVoiceRecorder();
  const start = (changes = {}) => recorder.start({ ...plan, ...changes });
  return { microphone, recorder, takes, start };
}

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("keeps a take with its length and waveform, pauses not counted", async () => {
  const { microphone, recorder, takes, start } = setUp();
  await start();
  await pass(3000);
  recorder.pause();
  await pass(10_000);
  recorder.resume();
  await pass(2000);
  await recorder.stop("stopped");

  const waveform = Array(STORED_BARS).fill(0.7);
  expect(takes).toEqual([{ durationMs: 5000, waveform, ending: "stopped" }]);
  expect(microphone.isOpen).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

it("stops by itself at the limit of recorded time", async () => {
  const { recorder, takes, start } = setUp({ limitMs: 4000 });
  await start();
  await pass(3000);
  recorder.pause();
  await pass(5000);
  expect(recorder.state.get()).toEqual({ phase: "paused" });
  recorder.resume();
  await pass(1100);
  expect(takes).toMatchObject([{ durationMs: 4000, ending: "limit" }]);
});

it.each(["pause", "die"])("keeps 20 s, and says so, when the system makes it %s", async (blow) => {
  const { microphone, recorder, takes, start } = setUp();
  await start();
  await pass(20_040);
  microphone[blow]();
  await pass(100);
  expect(takes).toMatchObject([{ durationMs: 20_040, ending: "interrupted" }]);
  expect(recorder.state.get()).toEqual({ phase: "idle" });
  expect(microphone.isOpen).toBe(false);
});

it("reports the file's length when the disk filled up in the middle of the take", async () => {
  const { recorder, takes, start } = setUp();
  await start({ lengthMs: async () => 3000 });
  await pass(9000);
  await recorder.stop("stopped");
  expect(takes).toMatchObject([{ durationMs: 3000 }]);
});

it("stays paused when the system restarts a paused recorder", async () => {
  const { microphone, recorder, start } = setUp();
  await start();
  recorder.pause();
  microphone.resume();
  await pass(100);
  expect(microphone.read().capturing).toBe(false);
});

it("takes a double tap on Record as one", async () => {
  const { microphone, recorder, start } = setUp();
  await Promise.all([start(), start()]);
  await pass(200);
  await recorder.stop("stopped");
  expect(microphone.open).toHaveBeenCalledTimes(1);
  expect(recorder.state.get()).toEqual({ phase: "recording" });
});

it("frees the microphone when the page is left while it is still opening", async () => {
  const { microphone, recorder, start } = setUp();
  await Promise.all([start(), recorder.stop("interrupted")]);
  expect(microphone.open).toHaveBeenCalled();
  expect(microphone.isOpen).toBe(false);
});

it("makes Next wait for a take that Stop is still storing, and stores it once", async () => {
  const { recorder, start } = setUp();
  const keep = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 500)));
  const left = jest.fn();
  await start({ keep });
  await pass(1000);
  void recorder.stop("stopped");
  void recorder.stop("interrupted").then(left);
  await pass(400);
  expect(left).not.toHaveBeenCalled();
  await pass(200);
  expect(left).toHaveBeenCalled();
  expect(keep).toHaveBeenCalledTimes(1);
});

it("names what went wrong, and can record afterwards", async () => {
  const { microphone, recorder, takes, start } = setUp();
  const faultAfter = async (changes) => {
    await start(changes);
    await pass(1000);
    await recorder.stop("stopped");
    return recorder.state.get().fault;
  };

  expect(await faultAfter({ open: () => Promise.reject(new NoRoomError()) })).toBe("no-room");
  microphone.open.mockRejectedValueOnce(new Error("In a call"));
  expect(await faultAfter({})).toBe("unavailable");
  expect(await faultAfter({ keep: () => Promise.reject(new Error("Empty")) })).toBe("lost");
  expect(await faultAfter({})).toBeUndefined();
  expect(takes).toHaveLength(1);
});

describe("the stored waveform", () => {
  const hum = Array(500).fill(levelFromDecibels(-55));

  it("counts a quiet room with two taps as silent, and one soft sentence as sound", () => {
    const sentence = Array(30).fill(levelFromDecibels(-35));
    expect(isNearlySilent(storedWaveform([0.9, ...hum, 0.9]))).toBe(true);
    expect(isNearlySilent(storedWaveform([...hum, ...sentence]))).toBe(false);
  });

  it("stays short and keeps the loudest moment of any take", () => {
    const decibels = fc.array(fc.integer({ min: -160, max: 6 }), { minLength: 1, size: "large" });
    fc.assert(
      fc.property(decibels, (readings) => {
        const levels = readings.map(levelFromDecibels);
        const waveform = storedWaveform(levels);
        expect(waveform.length).toBeLessThanOrEqual(STORED_BARS);
        expect(Math.max(...waveform)).toBeCloseTo(Math.max(...levels), 2);
      }),
      { seed: 4 },
    );
  });
});
