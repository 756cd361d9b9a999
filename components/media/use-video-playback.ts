import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useState } from "react";

import { createSignal } from "@/utils/signal";

import type { Playback } from "./playback.types";
import { useSoleSound } from "./use-sole-sound";

const WIDESCREEN = 16 / 9;

export interface VideoPlayback extends Playback {
  readonly player: VideoPlayer;
  readonly aspectRatio: number;
}

const durationOf = (player: VideoPlayer) => Math.round(player.duration * 1000) || 0;

/** Assigning the time is frame-exact, which `seekBy` is not. */
function seekExactly(player: VideoPlayer, positionMs: number) {
  player.currentTime = positionMs / 1000;
}

export function useVideoPlayback(uri: string): VideoPlayback {
  const player = useVideoPlayer(uri, (created) => {
    created.allowsExternalPlayback = false;
  });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: false });
  const size = useEvent(player, "sourceLoad")?.availableVideoTracks[0]?.size;
  const [durationMs, setDurationMs] = useState(0);
  const [endings] = useState(() => createSignal(0));
  const { play, pause } = useSoleSound(player);

  useEventListener(player, "statusChange", (change) => {
    if (change.status === "readyToPlay") setDurationMs(durationOf(player));
  });
  useEventListener(player, "playToEnd", () => {
    // Android would play on after the next seek.
    player.pause();
    endings.set(endings.get() + 1);
  });

  return {
    player,
    aspectRatio: size?.height ? size.width / size.height : WIDESCREEN,
    status:
      status === "error" ? "failed" : isPlaying ? "playing" : durationMs ? "ready" : "loading",
    durationMs,
    endings,
    positionMs: () => Math.round(player.currentTime * 1000),
    seek: (positionMs) => seekExactly(player, positionMs),
    play,
    pause,
  };
}
