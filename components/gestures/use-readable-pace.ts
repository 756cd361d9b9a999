import { useState } from "react";
import useLatestCallback from "use-latest-callback";

/** A value that stands this long is one that the finger may stop at. */
const RESTING_MS = 70;
/** Nobody reads the figures of a quick sweep, and each one costs a render. */
const SWEEPING_MS = 4 * RESTING_MS;
/** The first frames of a drag are its busiest. */
const STARTING_MS = 2 * RESTING_MS;

type Show = (value: number | null) => void;

function createPace(show: Show): Show {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest: number | null = null;
  let dueInMs = STARTING_MS;

  const watch = (seen: number | null) => {
    timer = setTimeout(() => {
      dueInMs -= RESTING_MS;
      if (latest !== seen && dueInMs > 0) return watch(latest);
      timer = undefined;
      dueInMs = SWEEPING_MS;
      show(latest);
    }, RESTING_MS);
  };

  return (value) => {
    latest = value;
    if (value !== null) return timer === undefined ? watch(value) : undefined;
    clearTimeout(timer);
    timer = undefined;
    dueInMs = STARTING_MS;
    show(null);
  };
}

/** Passes on the value under a finger at a readable pace, and the closing null at once. */
export function useReadablePace(show: Show): Show {
  const latestShow = useLatestCallback(show);
  const [pace] = useState(() => createPace(latestShow));
  return pace;
}
