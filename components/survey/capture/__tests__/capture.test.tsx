import { act, fireEvent, screen } from "@testing-library/react-native";
import { setAudioModeAsync, useAudioRecorder } from "expo-audio";
import { launchCameraAsync } from "expo-image-picker";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { randomUUID } from "node:crypto";

import { CameraRefused } from "@/lib/device/camera.types";
import { expoCamera } from "@/lib/device/expo-camera";

import { renderInterview } from "../../__tests__/render-interview";

jest.mock("expo-image-picker", () => ({ launchCameraAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock("@/lib/device/photo-encoder", () => ({
  encodePhoto: async (uri) => ({ sourceUri: `${uri}.small`, contentType: "image/jpeg" }),
}));

const recorder = () => useAudioRecorder.mock.results.at(-1).value;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = async (name) => {
  fireEvent.press(screen.getByRole("button", { name }));
  await pass(1);
};

function phone({ freeBytes = 1e9, texts = new Map(), ...camera } = {}) {
  const files = {
    freeBytes: async () => freeBytes,
    adopt: jest.fn(async () => undefined),
    remove: jest.fn(),
    readText: async (path) => texts.get(path),
    writeText: async (path, text) => texts.set(path, text),
  };
  return {
    files,
    randomId: randomUUID,
    camera: { permission: { isGranted: async () => true }, emptyCache: jest.fn(), ...camera },
    restart: jest.fn(),
    openSettings: jest.fn(),
  };
}

async function speak(durationMillis, metering = -20) {
  recorder().status = { durationMillis, metering };
  await pass(100);
}

/** What is on the disk when Android kills the app behind the camera. */
async function killedBehindCamera(questions, texts) {
  let content;
  const pick = () => new Promise(() => ([content] = killed.interviewStore.save.mock.lastCall));
  const killed = await renderInterview({ questions, device: phone({ texts, pick }) });
  await act(async () => killed.live.answer("store", "North"));
  await press("Take photo");
  screen.unmount();
  return content;
}

const VOICE = [{ id: "Q", type: "audio_record", text: "Why?", required: true }];
const PHOTO = [{ id: "Q", type: "snapshot", text: "The shelf", required: true }];

beforeEach(() => jest.useFakeTimers());

it("keeps the 20 s before a call, and does not claim to be recording", async () => {
  const { question, interviewStore } = await renderInterview({ questions: VOICE, device: phone() });
  await press("Record");
  const [[preset]] = recorder().prepareToRecordAsync.mock.calls;
  expect(preset.numberOfChannels).toBe(1);
  expect((preset.bitRate / 8) * 60).toBeLessThan(500_000);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  recorder().isRecording = false;
  await speak(20_000);

  expect(question("Q").value).toEqual([{ mediaId: "media-1", durationMs: 20_000 }]);
  expect(interviewStore.adopt).toHaveBeenCalledWith(
    expect.objectContaining({ contentType: "audio/mp4" }),
  );
  expect(screen.queryByText("Recording")).toBeNull();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
  expect(deactivateKeepAwake).toHaveBeenCalled();

  await press("Continue recording");
  expect(screen.getByText("1:40 left")).toBeTruthy();
});

it("holds a continued answer to minSec and maxSec, with a warning before the end", async () => {
  const questions = [{ ...VOICE[0], params: { minSec: 30 } }];
  const { question, next } = await renderInterview({ questions, device: phone() });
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
});

it.each(["back", "pause"])("saves a running take before %s leaves the page", async (leave) => {
  const pages = [
    { id: "first", text: "Welcome" },
    { id: "second", questions: VOICE },
  ];
  const { live, interviewStore, next } = await renderInterview({ pages, device: phone() });
  await next();
  await press("Record");
  await speak(5000);
  const microphone = recorder();
  await act(() => live[leave]());
  expect(microphone.isRecording).toBe(false);
  expect(interviewStore.save.mock.lastCall[0].mediaIds).toEqual(["media-1"]);
});

it("asks for a new recording when the recorder fails to finish its file", async () => {
  const { question, next } = await renderInterview({ questions: VOICE, device: phone() });
  await press("Record");
  await speak(5000);
  recorder().stopFails = true;
  await next();
  expect(screen.getByText(/Please record again/)).toBeTruthy();
  expect(question("Q")).toMatchObject({ value: null, error: "Please answer this question" });
});

it("takes no answer from a recording that ended as it began", async () => {
  const device = phone();
  const { question, next } = await renderInterview({ questions: VOICE, device });
  await press("Record");
  await speak(100);
  await next();
  expect(question("Q")).toMatchObject({ value: null, error: "Please answer this question" });
  expect(device.files.remove).toHaveBeenCalled();
});

it("says while recording that no sound is coming in", async () => {
  await renderInterview({ questions: VOICE, device: phone() });
  await press("Record");
  await speak(3000);
  await speak(6000, -160);
  expect(screen.queryByText("No sound is coming in")).toBeNull();
  await speak(7000, -160);
  expect(screen.getByText("No sound is coming in")).toBeTruthy();
  await speak(7100);
  expect(screen.queryByText("No sound is coming in")).toBeNull();
});

it("stops and keeps a take when Don't know is tapped in the middle of it", async () => {
  const questions = [{ ...VOICE[0], dontKnow: true }];
  const { question, live } = await renderInterview({ questions, device: phone() });
  await press("Record");
  await speak(9000);
  await act(async () => live.setMissing("Q", "dont_know"));
  expect(recorder().isRecording).toBe(false);
  expect(question("Q")).toMatchObject({ value: [{ durationMs: 9000 }], missing: null });
});

it("brings a photo to its question after Android killed the app behind the camera", async () => {
  const questions = [{ id: "store", type: "open", text: "Store" }, ...PHOTO];
  const texts = new Map();
  const longAgo = await killedBehindCamera(questions, texts);
  const justNow = await killedBehindCamera(questions, texts);
  const device = phone({ texts, recoverPending: async () => "file:///cache/shot.jpg" });

  const other = await renderInterview({ questions, device, content: longAgo });
  await pass(1);
  expect(other.question("Q").value).toBeNull();
  screen.unmount();

  const { question, interviewStore } = await renderInterview({
    questions,
    device,
    content: justNow,
  });
  await pass(1);
  expect(question("store").value).toBe("North");
  expect(question("Q").value).toEqual(["media-1"]);
  expect(interviewStore.adopt.mock.lastCall[0].sourceUri).toBe("file:///cache/shot.jpg.small");
  const [original, movedTo] = device.files.adopt.mock.lastCall;
  expect([original, ...device.files.remove.mock.lastCall]).toEqual([
    "file:///cache/shot.jpg",
    movedTo,
  ]);
});

it("asks again for a photo that Android did not hand back, and empties the picker's cache", async () => {
  const questions = [{ id: "store", type: "open", text: "Store" }, ...PHOTO];
  const texts = new Map();
  const content = await killedBehindCamera(questions, texts);
  const device = phone({
    texts,
    recoverPending: async () => null,
    pick: async () => "file:///cache/again.jpg",
  });

  const { question } = await renderInterview({ questions, device, content });
  await pass(1);
  expect(screen.getByText(/the photo did not arrive/)).toBeTruthy();
  expect(device.camera.emptyCache).toHaveBeenCalled();

  await press("Take photo");
  expect(question("Q").value).toEqual(["media-1"]);
  expect(screen.queryByText(/the photo did not arrive/)).toBeNull();
});

it("offers a restart when the picker still waits for the photo of a destroyed activity", async () => {
  launchCameraAsync.mockReturnValueOnce(new Promise(() => undefined));
  launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  void expoCamera.pick("camera");
  const device = phone({ pick: expoCamera.pick });
  await renderInterview({ questions: PHOTO, device });

  await press("Take photo");
  await press("Restart the app");
  expect(device.restart).toHaveBeenCalled();
});

it("does not open the camera on a full device", async () => {
  const pick = jest.fn();
  await renderInterview({ questions: PHOTO, device: phone({ freeBytes: 1e6, pick }) });
  await press("Take photo");
  expect(screen.getByText(/nearly full/)).toBeTruthy();
  expect(pick).not.toHaveBeenCalled();
});

it("names the storage permission that an old Android refuses as the camera opens", async () => {
  const pick = () => Promise.reject(new CameraRefused());
  await renderInterview({ questions: PHOTO, device: phone({ pick }) });
  await press("Take photo");
  expect(screen.getByText("Permission needed")).toBeTruthy();
});

it("links a denied permission to the system settings", async () => {
  const device = phone({
    permission: { isGranted: async () => false, request: async () => false },
  });
  await renderInterview({ questions: PHOTO, device });
  await press("Open settings");
  expect(device.openSettings).toHaveBeenCalled();
});
