/** Wrong tries of a secret since the last right one. Store it, or a restart would end the wait. */
export interface WrongTries {
  readonly count: number;
  readonly lastAt: number;
}

export const NO_WRONG_TRIES: WrongTries = { count: 0, lastAt: 0 };

const FREE_TRIES = 5;
const FIRST_WAIT_SEC = 30;
const LONGEST_WAIT_SEC = 900;

export const withWrongTry = ({ count }: WrongTries, now: number): WrongTries => ({
  count: count + 1,
  lastAt: now,
});

/** Seconds until the next try is allowed. The wait doubles with each wrong try. */
export function secondsToWait({ count, lastAt }: WrongTries, now: number): number {
  if (count < FREE_TRIES) return 0;
  const wait = Math.min(LONGEST_WAIT_SEC, FIRST_WAIT_SEC * 2 ** (count - FREE_TRIES));
  // A clock that was set back must not lengthen the wait.
  return Math.max(0, Math.ceil(wait - Math.abs(now - lastAt) / 1000));
}
