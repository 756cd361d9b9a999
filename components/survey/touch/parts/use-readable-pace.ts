import { useRef } from "react";

/** Nobody reads a figure that changes more often, and each change lays the page out anew. */
const PACE_MS = 100;

/** Passes on the value under a finger at a readable pace, and the closing null at once. */
export function useReadablePace(show: (value: number | null) => void) {
  const newest = useRef<number | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const flush = () => {
    clearTimeout(timer.current);
    timer.current = undefined;
    show(newest.current);
  };
  return (value: number | null) => {
    newest.current = value;
    if (value === null) flush();
    else if (timer.current === undefined) timer.current = setTimeout(flush, PACE_MS);
  };
}
