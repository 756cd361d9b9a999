import { useRef } from "react";

/** A value that stands this long is one that the finger may stop at. */
const RESTING_MS = 60;
/** The first frames of a drag are its busiest. */
const STARTING_MS = 100;
/** Nobody reads the figures of a quick sweep, and each one costs a render. */
const SWEEPING_MS = 250;

/** Passes on the value under a finger at a readable pace, and the closing null at once. */
export function useReadablePace(show: (value: number | null) => void) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const dueAt = useRef<number | null>(null);
  const pass = (value: number | null) => {
    dueAt.current = value === null ? null : performance.now() + SWEEPING_MS;
    show(value);
  };
  return (value: number | null) => {
    clearTimeout(timer.current);
    if (dueAt.current === null) dueAt.current = performance.now() + STARTING_MS;
    if (value === null || performance.now() >= dueAt.current) pass(value);
    else timer.current = setTimeout(() => pass(value), RESTING_MS);
  };
}
