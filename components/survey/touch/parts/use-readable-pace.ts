import { useRef } from "react";

/** A value that stands this long is one that the finger may stop at. */
const RESTING_MS = 60;
/** Nobody reads the figures of a quick sweep, and each change lays the page out anew. */
const SWEEPING_MS = 250;

/** Passes on the value under a finger at a readable pace, and the closing null at once. */
export function useReadablePace(show: (value: number | null) => void) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const shownAt = useRef(-Infinity);
  const pass = (value: number | null) => {
    shownAt.current = value === null ? -Infinity : performance.now();
    show(value);
  };
  return (value: number | null) => {
    clearTimeout(timer.current);
    if (value === null || performance.now() - shownAt.current >= SWEEPING_MS) pass(value);
    else timer.current = setTimeout(() => pass(value), RESTING_MS);
  };
}
