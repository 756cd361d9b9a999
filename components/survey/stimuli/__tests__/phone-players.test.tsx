import { act, fireEvent, screen } from "@testing-library/react-native";
import { useAudioPlayer } from "expo-audio";
import { useVideoPlayer } from "expo-video";

import { SeekBar } from "@/components/media/seek-bar";

import { renderInterview } from "../../__tests__/render-interview";

const latest = (hook) => hook.mock.results.at(-1).value;
const button = (name) => screen.getByRole("button", { name });
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => jest.useFakeTimers());

it("goes back once to where a sound was left, though Android unloads for each seek", async () => {
  const questions = [{ id: "Q", type: "media_play", text: "Listen", mediaRefs: ["tune.mp3"] }];
  const { run } = await renderInterview({ questions });
  fireEvent.press(button("Play"));
  latest(useAudioPlayer).currentTime = 3;
  await pass(1000);
  screen.unmount();

  const { question } = await renderInterview({ questions, content: run.content() });
  const player = latest(useAudioPlayer);
  for (const isLoaded of [false, true]) {
    act(() => player.emit("playbackStatusUpdate", { isLoaded, duration: 8 }));
    expect(button("Play")).toBeEnabled();
  }
  expect(player.seekTo.mock.calls).toEqual([[3, 0, 0]]);
  expect(question("Q").value).toEqual({ plays: 1, playedMs: 3000, finished: false });
});

it("plays an advert on after the system paused it, and times the tap by its position", async () => {
  const questions = [{ id: "Q", type: "ad_recognition", text: "Known?", mediaRefs: ["spot.mp4"] }];
  const { question } = await renderInterview({ questions });
  const player = latest(useVideoPlayer);
  fireEvent.press(button("Start"));
  await pass(1000);
  act(() => player.pause());
  await pass(500);
  expect(player.playing).toBe(true);

  player.currentTime = 4.321;
  fireEvent(button("I recognise it"), "touchStart");
  await pass(1000);
  expect(player.playing).toBe(false);
  expect(question("Q")).toMatchObject({ value: { recognized: true }, timingMs: 4321 });
});

it.each([
  ["media_play", { plays: 1, playedMs: 8000, finished: true }],
  ["video_rating", Array.from({ length: 17 }, (_, at) => ({ t: at * 500, value: null }))],
])("%s stops for Don't know, and is answered in full after all", async (type, value) => {
  const questions = [{ id: "Q", type, text: "Watch", dontKnow: true, mediaRefs: ["spot.mp4"] }];
  const { question, live } = await renderInterview({ questions });
  const player = latest(useVideoPlayer);
  fireEvent.press(button("Play"));
  player.currentTime = 3;
  await pass(1000);

  player.currentTime = 3.7;
  act(() => live.setMissing("Q", "dont_know"));
  await pass(2000);
  expect([player.playing, question("Q").missing]).toEqual([false, "dont_know"]);

  fireEvent.press(button("Play"));
  await pass(1);
  player.currentTime = 8;
  await act(async () => player.emit("playToEnd"));
  expect(question("Q")).toMatchObject({ value, missing: null });
});

it("does not count the first half, heard twice, as the whole", async () => {
  const questions = [{ id: "Q", type: "media_play", text: "Watch", mediaRefs: ["spot.mp4"] }];
  const { question } = await renderInterview({ questions });
  const player = latest(useVideoPlayer);
  async function playThrough(...spans) {
    fireEvent.press(button("Play"));
    for (const [from, to] of spans) {
      await act(async () => screen.UNSAFE_getByType(SeekBar).props.onSeek(from * 1000));
      player.currentTime = to;
      await pass(1000);
    }
    await act(async () => player.emit("playToEnd"));
    return question("Q").value;
  }
  expect(await playThrough([0, 4], [0, 4], [7.5, 8])).toEqual({
    plays: 1,
    playedMs: 8500,
    finished: false,
  });
  expect(await playThrough([3, 8])).toEqual({ plays: 2, playedMs: 13_500, finished: true });
});
