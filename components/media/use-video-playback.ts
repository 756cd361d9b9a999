import { useEvent } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { use } from "react";

import { FilmShapesContext } from "@/contexts/survey-context";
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
  // expo-video reports the size before rotation, which is wrong for a film that was shot upright.
  const published = use(FilmShapesContext)[uri];
  const aspectRatio = published ?? (size?.height ? size.width / size.height : WIDESCREEN);
  return { ...playback, player, aspectRatio };
}
