import { useEffect, useState } from "react";

import { useForegroundChange } from "@/hooks/use-foreground-change";
import { useSignal } from "@/hooks/use-signal";
import { useStayAwake } from "@/hooks/use-stay-awake";
import type { MediaPlayer } from "@/lib/device/media-player.types";
import { createPlayback } from "@/lib/services/recording/playback";

import type { Playback } from "./playback.types";

/** One file for as long as the component lives. */
export function usePlayback(openPlayer: () => MediaPlayer): Playback {
  const [{ state, attach, ...controls }] = useState(() => createPlayback(openPlayer()));
  const { status, durationMs } = useSignal(state);

  useEffect(() => attach(), [attach]);
  useStayAwake(status === "playing");
  useForegroundChange((inFront) => !inFront && controls.pause());

  return { ...controls, status, durationMs };
}
