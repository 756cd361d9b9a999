import { act, fireEvent, screen } from "@testing-library/react-native";
import { AudioModule, setAudioModeAsync } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { silentAdts } from "@/dev/stand-ins/node-sensors";
import { createInterviewMedia } from "@/lib/db/interviews/interview-media";
import { expoMicrophone } from "@/lib/device/expo-microphone";
import { createRecordingFiles } from "@/lib/services/recording/recording-files";

import { renderInterview } from "../../__tests__/render-interview";
import { memoryFiles } from "./memory-files";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///documents" },
  File: function (folder, name) {
    return { uri: `${folder}/${name}`, exists: mockFiles.contents.has(`${folder}/${name}`) };
  },
}));

const VOICE = { id: "Q", type: "audio_record", text: "Why?", required: true };
let mockFiles, ids;

const recorder = () => AudioModule.AudioRecorder.mock.results.at(-1).value;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const recordings = () => [...mockFiles.contents.keys()].filter((path) => path.endsWith(".aac"));

async function press(name) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await pass(1);
}

/** The real question and the phones' microphone adapter, over a stand-in for expo-audio. */
async function open(survey = {}) {
  const device = {
    files: mockFiles,
    microphone: expoMicrophone(mockFiles),
    randomId: () => `media-${++ids}`,
  };
  const mediaFolder = createInterviewMedia({ files: mockFiles, path: (path) => path });
  const opened = await renderInterview({
    questions: [VOICE],
    device,
    recordings: createRecordingFiles(device, { mediaFolder }, "interview"),
    ...survey,
  });
  await pass(1);
  return opened;
}

async function speak(durationMillis, metering = -20) {
  recorder().status = { durationMillis, metering };
  mockFiles.contents.set(recorder().uri, silentAdts(durationMillis));
  await pass(100);
}

async function recordAndRetake(ms) {
  await press("Record");
  await speak(6000);
  await press("Stop recording");
  await press("Record again");
  await pass(1000);
  await press("Record again");
  await pass(1000);
  await speak(ms);
}

/** Resumes from what was on the disk at this instant. */
async function killAndResume({ interviewStore }, survey) {
  const [content] = interviewStore.save.mock.lastCall;
  const disk = [...mockFiles.contents];
  screen.unmount();
  await pass(1);
  mockFiles = memoryFiles();
  disk.forEach(([path, bytes]) => mockFiles.contents.set(path, bytes));
  return open({ ...survey, content });
}

beforeEach(() => {
  jest.useFakeTimers();
  [mockFiles, ids] = [memoryFiles(), 0];
});

it("keeps the 20 s before a call, and does not claim to be recording", async () => {
  const { question, interviewStore } = await open();
  await press("Record");
  const [[options]] = recorder().prepareToRecordAsync.mock.calls;
  expect(options).toMatchObject({
    numberOfChannels: 1,
    directory: "document",
    extension: ".aac",
    android: { outputFormat: "aac_adts" },
  });
  expect((options.bitRate / 8) * 60).toBeLessThan(500_000);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  recorder().isRecording = false;
  await speak(20_000);

  expect(question("Q").value).toEqual([{ mediaId: "media-1", durationMs: 20_000 }]);
  expect(interviewStore.save.mock.lastCall[1]).toMatchObject([{ contentType: "audio/aac" }]);
  expect(recordings()).toEqual(["interviews/media/interview/media-1.aac"]);
  expect(screen.queryByText("Recording")).toBeNull();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
  expect(deactivateKeepAwake).toHaveBeenCalled();

  await press("Continue recording");
  expect(screen.getByText("1:40 left")).toBeTruthy();
});

it("holds a continued answer to minSec and maxSec, and plays its parts as one", async () => {
  const { question, next } = await open({ questions: [{ ...VOICE, params: { minSec: 30 } }] });
  await press("Record");
  await speak(20_000);
  await next();
  expect(question("Q").error).toBe("Record at least 30 seconds");

  await press("Continue recording");
  await speak(89_000);
  expect(screen.queryByText(/stops in a moment/)).toBeNull();
  await speak(90_000);
  expect(screen.getByText(/stops in a moment/)).toBeTruthy();
  await speak(100_040);
  expect(question("Q").value).toMatchObject([{ durationMs: 20_000 }, { durationMs: 100_000 }]);
  expect(screen.queryByText("Continue recording")).toBeNull();
  expect(screen.getByLabelText("Position")).toHaveAccessibilityValue({ max: 120 });
});

it.each(["back", "pause"])("saves a running take before %s leaves the page", async (leave) => {
  const pages = [
    { id: "first", text: "Welcome" },
    { id: "second", questions: [VOICE] },
  ];
  const { live, interviewStore, next } = await open({ pages });
  await next();
  await press("Record");
  await speak(5000);
  await act(() => live[leave]());
  expect(recorder().isRecording).toBe(false);
  expect(interviewStore.save.mock.lastCall[0].mediaIds).toEqual(["media-1"]);
});

it("recovers a take after a kill, with the length that its file really has", async () => {
  const killed = await open();
  await press("Record");
  await speak(9000);
  await pass(1000);
  mockFiles.contents.set(recorder().uri, silentAdts(8000).subarray(0, -3));

  const { question, live } = await killAndResume(killed);
  expect(question("Q").value).toEqual([{ mediaId: "media-1", durationMs: 7936 }]);
  expect(live.state.get().media["media-1"].waveform).toContain(0.67);
  expect(screen.getByText(/What you said is kept/)).toBeTruthy();
});

it("does not ask for a new recording when a kill took only an empty continuation", async () => {
  const killed = await open();
  await press("Record");
  recorder().isRecording = false;
  await speak(5000);
  await press("Continue recording");

  const { question } = await killAndResume(killed);
  expect(question("Q").value).toHaveLength(1);
  expect(screen.queryByText(/Please record again/)).toBeNull();
  expect(screen.getByText(/is unchanged/)).toBeTruthy();
  await press("Continue recording");
  await speak(2000);
  await press("Stop recording");
  expect(screen.queryByText(/is unchanged|interrupted/)).toBeNull();
});

it("keeps what the file holds when the recorder fails to stop", async () => {
  const { question } = await open();
  await press("Record");
  await speak(5000);
  recorder().stop = () => Promise.reject(new Error("Stop failed"));
  await press("Stop recording");
  expect(question("Q").value).toMatchObject([{ durationMs: 5000 }]);
});

it("takes no answer from a recording that ended as it began", async () => {
  const { question, next } = await open();
  await press("Record");
  await speak(100);
  await next();
  expect(screen.getByText(/Please record again/)).toBeTruthy();
  expect(question("Q")).toMatchObject({ value: null, error: "Please answer this question" });
  expect(recordings()).toEqual([]);
});

describe("a retake", () => {
  const EARLIER = [{ mediaId: "media-1", durationMs: 6000 }];

  it.each([
    ["is left within a second", 900, ({ next }) => next()],
    ["is cancelled", 9000, () => press("Cancel the new recording")],
  ])("that %s leaves the earlier take", async (_how, ms, end) => {
    const opened = await open();
    await recordAndRetake(ms);
    await end(opened);
    expect(opened.question("Q").value).toEqual(EARLIER);
    expect(recordings()).toHaveLength(1);
  });

  it("that Next interrupts is offered beside the earlier take, also after a kill", async () => {
    const killed = await open();
    await recordAndRetake(32_000);
    await killed.next();
    expect(killed.run.ending()).toBeNull();
    expect(killed.question("Q").value).toEqual(EARLIER);

    const { question } = await killAndResume(killed);
    await press("Use the new one");
    expect(question("Q").value).toEqual([{ mediaId: "media-2", durationMs: 32_000 }]);
  });
});

it("says while recording that no sound is coming in", async () => {
  await open();
  await press("Record");
  await speak(3000);
  await speak(6000, -160);
  expect(screen.queryByText("No sound is coming in")).toBeNull();
  await speak(7000, -160);
  expect(screen.getByText("No sound is coming in")).toBeTruthy();
  await speak(7100);
  expect(screen.queryByText("No sound is coming in")).toBeNull();
});

it("keeps a take beneath Don't know, without calling it the answer", async () => {
  const { question, live } = await open({ questions: [{ ...VOICE, dontKnow: true }] });
  await press("Record");
  await speak(9000);
  await act(async () => live.setMissing("Q", "dont_know"));
  await pass(1);
  expect(recorder().isRecording).toBe(false);
  expect(question("Q")).toMatchObject({ value: [{ durationMs: 9000 }], missing: "dont_know" });
  expect(screen.queryByText("Recorded")).toBeNull();

  await act(async () => live.setMissing("Q", null));
  expect(screen.getByText("Recorded")).toBeTruthy();
});

it("keeps the take of a recorder that a condition hides in the middle of it", async () => {
  const questions = [
    { id: "N", type: "open", text: "Name" },
    { ...VOICE, showIf: "not answered(N)" },
  ];
  const { question, live } = await open({ questions });
  await press("Record");
  await speak(6400);
  await act(async () => live.answer("N", "Ann"));
  await pass(1);
  expect(recorder().isRecording).toBe(false);

  await act(async () => live.answer("N", null));
  await pass(1);
  expect(question("Q").value).toMatchObject([{ durationMs: 6400 }]);
});
