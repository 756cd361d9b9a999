import { Failure, toFailure } from "./failure";

export const DEADLINE_MS = 30_000;

export interface Attempt {
  /** Aborted once the attempt is over, however it ended. */
  readonly signal: AbortSignal;
  /** Restarts the deadline. Call it whenever bytes are transferred. */
  keepAlive(): void;
}

export interface DeadlineOptions {
  readonly signal?: AbortSignal;
  readonly deadlineMs?: number;
}

/**
 * Gives up on `work` at the deadline or on cancel, and throws only `Failure`. The Firebase SDKs
 * cannot abort, so a request that was given up on may still arrive.
 */
export async function withDeadline<T>(
  work: (attempt: Attempt) => Promise<T>,
  { signal, deadlineMs = DEADLINE_MS }: DeadlineOptions = {},
): Promise<T> {
  if (signal?.aborted) throw new Failure("cancelled");

  let giveUp: (failure: Failure) => void;
  const givenUp = new Promise<never>((_, reject) => (giveUp = reject));
  const cancel = () => giveUp(new Failure("cancelled"));
  const attempt = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function keepAlive() {
    clearTimeout(timer);
    if (attempt.signal.aborted) return;
    timer = setTimeout(() => giveUp(new Failure("connection", { reason: "timeout" })), deadlineMs);
  }

  signal?.addEventListener("abort", cancel);
  keepAlive();
  try {
    return await Promise.race([givenUp, work({ signal: attempt.signal, keepAlive })]);
  } catch (error) {
    throw toFailure(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", cancel);
    attempt.abort();
  }
}

/** Waits for less than the deadline. It throws at once if the work is cancelled. */
export function pause(ms: number, signal: AbortSignal): Promise<void> {
  const wait = (attempt: Attempt) =>
    new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, ms);
      attempt.signal.addEventListener("abort", () => clearTimeout(timer));
    });
  return withDeadline(wait, { signal });
}
