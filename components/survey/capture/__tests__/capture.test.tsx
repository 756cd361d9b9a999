import { act, fireEvent, screen } from "@testing-library/react-native";
import { setAudioModeAsync, useAudioRecorder } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { renderInterview } from "../../__tests__/render-interview";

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

function phone({ freeBytes = 1e9, ...camera } = {}) {
  const files = {
    freeBytes: async () => freeBytes,
    adopt: jest.fn(async () => undefined),
    remove: jest.fn(),
  };
  return {
    files,
    camera: { permission: { isGranted: async () => true }, ...camera },
    openSettings: jest.fn(),
  };
}

const VOICE = [{ id: "Q", type: "audio_record", text: "Why?", required: true }];
const PHOTO = [{ id: "Q", type: "snapshot", text: "The shelf", required: true }];

beforeEach(() => jest.useFakeTimers());

it("keeps the 20 s before a call, and does not claim to be recording", async () => {
  const { question, keeper } = await renderInterview({ questions: VOICE, device: phone() });
  await press("Record");
  const [[preset]] = recorder().prepareToRecordAsync.mock.calls;
  expect(preset.numberOfChannels).toBe(1);
  expect((preset.bitRate / 8) * 60).toBeLessThan(500_000);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  recorder().status = { isRecording: false, durationMillis: 20_000 };
  await pass(100);

  expect(question("Q").value).toEqual([{ mediaId: "media-1", durationMs: 20_000 }]);
  expect(keeper.adopt).toHaveBeenCalledWith(expect.objectContaining({ contentType: "audio/mp4" }));
  expect(screen.queryByText("Recording")).toBeNull();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
  expect(deactivateKeepAwake).toHaveBeenCalled();

  await press("Continue recording");
  expect(screen.getByText("1:40 left")).toBeTruthy();
});

it("asks for a new recording when the recorder fails to finish its file", async () => {
  const { question, next } = await renderInterview({ questions: VOICE, device: phone() });
  await press("Record");
  recorder().stopFails = true;
  await next();
  expect(screen.getByText(/Please record again/)).toBeTruthy();
  expect(question("Q")).toMatchObject({ value: null, error: "Please answer this question" });
});

it("brings a photo to its question after Android killed the app behind the camera", async () => {
  const questions = [{ id: "store", type: "open", text: "Store" }, ...PHOTO];
  let onDisk;
  const pick = () => new Promise(() => ([onDisk] = first.keeper.save.mock.lastCall));
  const first = await renderInterview({ questions, device: phone({ pick }) });
  await act(async () => first.live.answer("store", "North"));
  await press("Take photo");
  screen.unmount();

  const device = phone({ recoverPending: async () => "file:///cache/shot.jpg" });
  const { question, keeper } = await renderInterview({ questions, device, content: onDisk });
  await pass(1);
  expect(question("store").value).toBe("North");
  expect(question("Q").value).toEqual(["media-1"]);
  expect(keeper.adopt.mock.lastCall[0].sourceUri).toBe("file:///cache/shot.jpg.small");
  const [original, movedTo] = device.files.adopt.mock.lastCall;
  expect([original, ...device.files.remove.mock.lastCall]).toEqual([
    "file:///cache/shot.jpg",
    movedTo,
  ]);
});

it("does not open the camera on a full device", async () => {
  const pick = jest.fn();
  await renderInterview({ questions: PHOTO, device: phone({ freeBytes: 1e6, pick }) });
  await press("Take photo");
  expect(screen.getByText(/nearly full/)).toBeTruthy();
  expect(pick).not.toHaveBeenCalled();
});

it("links a denied permission to the system settings", async () => {
  const device = phone({
    permission: { isGranted: async () => false, request: async () => false },
  });
  await renderInterview({ questions: PHOTO, device });
  await press("Open settings");
  expect(device.openSettings).toHaveBeenCalled();
});
