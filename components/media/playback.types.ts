import type { Signal } from "@/utils/signal";

export type PlaybackStatus = "loading" | "ready" | "playing" | "failed";

/** What the controls and the questions need of a player, be it of sound or of video. */
export interface Playback {
  readonly status: PlaybackStatus;
  /** 0 until the file is loaded. */
  readonly durationMs: number;
  /** Counts the times that it reached its end; see `usePlaybackEnd`. */
  readonly endings: Signal<number>;
  /** The player's own position at this instant. */
  readonly positionMs: () => number;
  /** Silences any other player first. Does nothing while the microphone is open. */
  readonly play: () => void;
  readonly pause: () => void;
  readonly seek: (positionMs: number) => void;
}
