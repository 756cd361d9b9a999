import type { MediaPlayer } from "@/lib/device/media-player.types";
import { createSignal, type Signal } from "@/utils/signal";

import { soundFocus } from "./sound-focus";

/**
 * A local file normally loads at once. This deadline keeps a broken one from blocking the
 * interview.
 */
const LOAD_DEADLINE_MS = 15_000;

export interface PlaybackState {
  readonly status: "loading" | "ready" | "playing" | "failed";
  /** 0 until the file is loaded. */
  readonly durationMs: number;
}

export interface PlaybackControls {
  /** Counts the times that it reached its end. */
  readonly endings: Signal<number>;
  /** The player's own position at this instant. */
  readonly positionMs: () => number;
  /** Silences any other player first. Does nothing while the microphone is open. */
  readonly play: () => void;
  readonly pause: () => void;
  readonly seek: (positionMs: number) => void;
}

/**
 * Wraps a player, so that it plays only on request, and pauses for other players and the
 * microphone.
 */
export function createPlayback(player: MediaPlayer) {
  const state = createSignal<PlaybackState>({ status: "loading", durationMs: 0 });
  const endings = createSignal(0);
  // A phone's player throws once it is released, and a play may be waiting for a save.
  let attached = false;

  function become(status: PlaybackState["status"], durationMs = state.get().durationMs) {
    const before = state.get();
    const same = before.status === status && before.durationMs === durationMs;
    if (!same && before.status !== "failed") state.set({ status, durationMs });
  }
  const isLoading = () => state.get().status === "loading";

  function pause() {
    if (!soundFocus.hasSpeaker(pause)) return;
    soundFocus.leaveSpeaker(pause);
    player.pause();
  }

  function play() {
    if (attached && soundFocus.takeSpeaker(pause)) soundFocus.whenMicrophoneClosed(start);
  }

  function start() {
    if (!soundFocus.hasSpeaker(pause)) return;
    try {
      player.play();
    } catch {
      // iOS refuses to play during a call. The file is fine, so Play can be tapped again.
      soundFocus.leaveSpeaker(pause);
    }
  }

  /** Returns a function that detaches the player. */
  function attach() {
    attached = true;
    const deadline = setTimeout(() => isLoading() && become("failed"), LOAD_DEADLINE_MS);
    const stopWatching = player.watch({
      loaded: (durationMs) => become(isLoading() ? "ready" : state.get().status, durationMs),
      failed() {
        soundFocus.leaveSpeaker(pause);
        become("failed");
      },
      playing(isPlaying) {
        // Phones resume playing when the app returns to the front, so a player that nobody started
        // is paused.
        if (isPlaying && !soundFocus.hasSpeaker(pause)) player.pause();
        else if (!isLoading()) become(isPlaying ? "playing" : "ready");
      },
      ended() {
        // Android would play on after the next seek.
        pause();
        endings.set(endings.get() + 1);
      },
    });
    return () => {
      attached = false;
      clearTimeout(deadline);
      soundFocus.leaveSpeaker(pause);
      stopWatching();
    };
  }

  const controls: PlaybackControls = {
    endings,
    play,
    pause,
    seek: (positionMs) => player.seek(positionMs),
    positionMs: () => player.positionMs(),
  };
  return { ...controls, state, attach };
}
