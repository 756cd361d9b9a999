/** As a player shows it: 0:07, 12:30. */
export function clockTime(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** A whole length is rounded, so that 2.98 s do not read as 0:02. */
export const clockLength = (ms: number) => clockTime(ms + 500);
