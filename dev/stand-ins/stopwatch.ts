/** Starts at once, and does not count the time for which it is paused. */
export function createStopwatch() {
  let earlierMs = 0;
  let since: number | null = performance.now();
  const elapsedMs = () => earlierMs + (since === null ? 0 : performance.now() - since);
  return {
    elapsedMs,
    isRunning: () => since !== null,
    pause() {
      earlierMs = elapsedMs();
      since = null;
    },
    resume() {
      since ??= performance.now();
    },
  };
}
