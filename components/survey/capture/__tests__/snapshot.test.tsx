import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchCameraAsync } from "expo-image-picker";
import { randomUUID } from "node:crypto";

import { CameraRefused } from "@/lib/device/camera.types";
import { expoCamera } from "@/lib/device/expo-camera";

import { renderInterview } from "../../__tests__/render-interview";

jest.mock("expo-image-picker", () => ({ launchCameraAsync: jest.fn() }));
jest.mock("@/lib/device/photo-encoder", () => ({
  encodePhoto: async (uri) => ({ sourceUri: `${uri}.small`, contentType: "image/jpeg" }),
}));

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

const PHOTO = [{ id: "Q", type: "snapshot", text: "The shelf", required: true }];

beforeEach(() => jest.useFakeTimers());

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

it("reports a failed retake at its photo, which loses its tick", async () => {
  const pick = jest.fn(async () => "file:///cache/shot.jpg");
  const questions = [{ ...PHOTO[0], params: { maxPhotos: 3 } }];
  const { question } = await renderInterview({ questions, device: phone({ pick }) });
  await press("Take photo");
  await press("Take another photo");
  pick.mockRejectedValueOnce(new Error("The camera failed"));
  await press("Retake: Photo 1");

  const texts = screen.getAllByText(/^Photo \d|Not replaced/).map(({ props }) => props.children);
  expect(texts).toEqual(["Photo 1", "Not replaced", "Photo 2"]);
  expect(question("Q").value).toEqual(["media-1", "media-2"]);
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
