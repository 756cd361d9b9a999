import type { Clock } from "@/lib/device/device.types";
import { MAX_UPLOAD_PART_BYTES } from "@/lib/protocol/media-upload";

import type { AccountBackend, SignedAttempt } from "./account-backend";
import { Failure, toFailure } from "./failure";

/** At 100 kbit/s, this many bytes take half of a call's 30 s deadline. */
const FIRST_WINDOW_BYTES = 192 * 1024;
const SMALLEST_WINDOW_BYTES = 16 * 1024;
const HEADER_BYTES = 1500;
/** A request that fails sooner than this had no network at all, which says nothing of its speed. */
const SHORTEST_DROP_MS = 500;

export type Uplink = ReturnType<typeof createUplink>;

/**
 * Requests in flight share the network, so on a slow one they would all miss their deadline
 * together. This admits only as many bytes as the network has lately carried in a third of a
 * deadline, and half as many after the connection broke under a request.
 */
export function createUplink(
  backend: Pick<AccountBackend, "request" | "deadlineMs">,
  clock: Clock,
) {
  const aimMs = backend.deadlineMs / 3;
  const waiting = new Set<{ readonly bytes: number; readonly admit: () => void }>();
  let windowBytes = FIRST_WINDOW_BYTES;
  let bytesInFlight = 0;

  /** A small request may overtake a large one. One that is larger than the window is sent alone. */
  function admitWhatFits() {
    for (const waiter of waiting) {
      if (bytesInFlight > 0 && bytesInFlight + waiter.bytes > windowBytes) continue;
      waiting.delete(waiter);
      bytesInFlight += waiter.bytes;
      waiter.admit();
    }
  }

  function roomFor(bytes: number, signal?: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      function leave() {
        waiting.delete(waiter);
        reject(new Failure("cancelled"));
      }
      function admit() {
        signal?.removeEventListener("abort", leave);
        resolve();
      }
      const waiter = { bytes, admit };
      if (signal?.aborted) return leave();
      signal?.addEventListener("abort", leave);
      waiting.add(waiter);
      admitWhatFits();
    });
  }

  return {
    /** How much of a file to put into the next request. */
    partBytes: () => Math.min(MAX_UPLOAD_PART_BYTES, Math.floor(windowBytes / 2)),

    /** The deadline starts once the request is admitted. */
    async send<T>(
      bodyBytes: number,
      work: (attempt: SignedAttempt) => Promise<T>,
      signal?: AbortSignal,
    ): Promise<T> {
      const bytes = bodyBytes + HEADER_BYTES;
      await roomFor(bytes, signal);
      const windowBefore = windowBytes;
      const startedAt = clock.monotonic();
      const slack = () => aimMs / Math.max(1, clock.monotonic() - startedAt);
      function narrow(share: number) {
        const carried = Math.min(windowBefore, FIRST_WINDOW_BYTES) * share;
        windowBytes = Math.max(SMALLEST_WINDOW_BYTES, Math.min(windowBytes, carried));
      }
      try {
        const reply = await backend.request(work, { signal });
        windowBytes = Math.max(windowBytes, bytes * slack());
        return reply;
      } catch (error) {
        const wasUnderWay = clock.monotonic() - startedAt >= SHORTEST_DROP_MS;
        if (wasUnderWay && toFailure(error).kind === "connection") narrow(1 / 2);
        throw error;
      } finally {
        if (slack() < 1) narrow(slack());
        bytesInFlight -= bytes;
        admitWhatFits();
      }
    },
  };
}
