import fc from "fast-check";

import { createPlayback } from "../playback";
import { soundFocus } from "../sound-focus";

function open({ loads = true } = {}) {
  const player = {
    sounding: false,
    listener: null,
    watch(listener) {
      player.listener = listener;
      if (loads) listener.loaded(8000);
      return () => (player.sounding = false);
    },
    play: jest.fn(() => player.listener.playing((player.sounding = true))),
    pause: () => player.listener.playing((player.sounding = false)),
  };
  const playback = createPlayback(player);
  const close = playback.attach();
  return { ...playback, player, close, status: () => playback.state.get().status };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  soundFocus.leaveMicrophone();
  jest.useRealTimers();
});

it("has one sound at most, and none while recording, whatever people and the system do", () => {
  const moves = {
    play: (playback) => playback.play(),
    pause: (playback) => playback.pause(),
    end: ({ player }) => player.listener.ended(),
    systemPauses: ({ player }) => player.pause(),
    systemResumes: ({ player }) => player.play(),
    record: () => soundFocus.takeMicrophone(),
    stopRecording: () => soundFocus.leaveMicrophone(),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.nat(2)));
  fc.assert(
    fc.property(steps, (taken) => {
      const playbacks = [open(), open(), open()];
      for (const [move, at] of taken) {
        moves[move](playbacks[at]);
        const recording = soundFocus.recording.get();
        const sounding = playbacks.filter(({ player }) => player.sounding);
        expect(sounding.length).toBeLessThanOrEqual(recording ? 0 : 1);
        expect(playbacks.filter(({ status }) => status() === "playing")).toEqual(sounding);
        if (move === "play") expect(playbacks[at].player.sounding).toBe(!recording);
      }
      playbacks.forEach(({ close }) => close());
      soundFocus.leaveMicrophone();
    }),
    { seed: 6 },
  );
});

it("can be played after the system refused once, and not after it was let go", () => {
  const { play, close, player, status } = open();
  player.play.mockImplementationOnce(() => {
    throw new Error("In a call");
  });
  play();
  expect(status()).toBe("ready");
  play();
  expect(status()).toBe("playing");
  close();
  play();
  expect(player.play).toHaveBeenCalledTimes(2);
});

it("gives up on a file that never loads", () => {
  const playbacks = [open({ loads: false }), open()];
  jest.advanceTimersByTime(15_000);
  expect(playbacks.map(({ status }) => status())).toEqual(["failed", "ready"]);
});
