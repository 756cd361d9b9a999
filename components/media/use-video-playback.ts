import { useEvent } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";

import { expoVideoPlayer } from "@/lib/device/expo-media-players";

import type { Playback } from "./playback.types";
import { usePlayback } from "./use-playback";

const WIDESCREEN = 16 / 9;

export interface VideoPlayback extends Playback {
  readonly player: VideoPlayer;
  readonly aspectRatio: number;
}

export function useVideoPlayback(uri: string): VideoPlayback {
  const player = useVideoPlayer(uri, (created) => {
    created.allowsExternalPlayback = false;
  });
  const playback = usePlayback(() => expoVideoPlayer(player));
  const source = useEvent(player, "sourceLoad") ?? (playback.status === "loading" ? null : player);
  const size = source?.availableVideoTracks[0]?.size;
  return { ...playback, player, aspectRatio: size?.height ? size.width / size.height : WIDESCREEN };
}
