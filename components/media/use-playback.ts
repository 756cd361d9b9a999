import { use, useEffect, useEffectEvent, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";

import { useCanBeSeen } from "@/components/ui";
import { WatchedAreaContext } from "@/contexts/watched-area-context";
import { useRunningMedia } from "@/hooks/use-running-media";
import { useSignal } from "@/hooks/use-signal";
import { useStayAwake } from "@/hooks/use-stay-awake";
import type { MediaPlayer } from "@/lib/device/media-player.types";
import { createPlayback } from "@/lib/services/recording/playback";

import type { Playback } from "./playback.types";

/** One file for as long as the component lives. It plays only while it can be seen. */
export function usePlayback(openPlayer: () => MediaPlayer): Playback {
  const [{ state, attach, ...controls }] = useState(() => createPlayback(openPlayer()));
  const { status, durationMs } = useSignal(state);

  useEffect(() => attach(), [attach]);
  useRunningMedia(status === "playing");
  useStayAwake(status === "playing");

  const seen = useCanBeSeen();
  const { inView, reveal } = use(WatchedAreaContext);
  const awaitsPicture = useRef(false);
  const followSight = useEffectEvent(() => {
    if (!seen) controls.pause();
    else if (awaitsPicture.current) controls.play();
    awaitsPicture.current = false;
  });
  useEffect(() => followSight(), [seen]);

  // Play can be in reach while the picture is scrolled away. It then starts once that is back.
  const play = useLatestCallback(() => {
    awaitsPicture.current = !inView;
    if (seen) controls.play();
    else reveal?.();
  });

  return { ...controls, play, status, durationMs };
}
