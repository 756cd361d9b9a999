import { useEffect, useEffectEvent } from "react";

import type { Playback } from "./playback.types";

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

/** Goes to where an earlier visit left off, as soon as the file is loaded. */
export function useResumeAt({ status, seek }: Playback, positionMs: number): void {
  const loaded = status === "ready" || status === "playing";
  const resume = useEffectEvent(() => positionMs > 0 && seek(positionMs));
  useEffect(() => {
    if (loaded) resume();
  }, [loaded]);
}
