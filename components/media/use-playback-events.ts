import { useEffect, useEffectEvent } from "react";

import type { Playback } from "./playback.types";

/** A player that starts at its very end reports no ending. */
const SHORT_OF_END_MS = 100;

export function usePlaybackEnd({ endings }: Playback, listener: () => void): void {
  const onEnd = useEffectEvent(listener);
  useEffect(() => endings.subscribe(() => onEnd()), [endings]);
}

export function usePlaybackFailure({ status }: Playback, listener: () => void): void {
  const onFailure = useEffectEvent(listener);
  useEffect(() => {
    if (status === "failed") onFailure();
  }, [status]);
}

export function usePauseWhen({ pause }: Playback, unwanted: boolean): void {
  useEffect(() => {
    if (unwanted) pause();
  }, [unwanted, pause]);
}

/** Goes to where an earlier visit left off, as soon as the file is loaded. */
export function useResumeAt({ status, durationMs, seek }: Playback, positionMs: number): void {
  const loaded = status === "ready" || status === "playing";
  const latestMs = (durationMs || Infinity) - SHORT_OF_END_MS;
  const resume = useEffectEvent(() => positionMs > 0 && seek(Math.min(positionMs, latestMs)));
  useEffect(() => {
    if (loaded) resume();
  }, [loaded]);
}
