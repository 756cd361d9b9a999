import { useEffect, useId } from "react";

const running = new Set<string>();

/** Whether anything is playing or recording, so that a respondent may be there without touching. */
export const isMediaRunning = () => running.size > 0;

/** Reports a player, a timed stimulus or a recorder that runs. One that is paused does not run. */
export function useRunningMedia(isRunning: boolean): void {
  const id = useId();
  useEffect(() => {
    if (isRunning) running.add(id);
    return () => void running.delete(id);
  }, [isRunning, id]);
}
