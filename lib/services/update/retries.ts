import { pause } from "@/lib/api/deadline";
import { toFailure, type Failure } from "@/lib/api/failure";

/** The pause before each further try, as a share of the deadline: half a second, then two. */
const PAUSES = [1 / 60, 1 / 15];

export type Retrying = ReturnType<typeof createRetrying>;

const isRetryable = ({ kind, reason }: Failure) =>
  kind === "server" || (kind === "connection" && reason !== "web-page");

/**
 * Retries a transfer for as long as it makes progress. Once a server has stopped replying, the rest
 * of the update does not wait for it again.
 */
export function createRetrying(signal: AbortSignal, deadlineMs: number) {
  const servers = new Map<string, { signsOfLife: number; silence?: Failure }>();

  return async function retrying<T>(url: string, work: (reportProgress: () => void) => Promise<T>) {
    const origin = url.split("/", 3).join("/");
    const server = servers.get(origin) ?? { signsOfLife: 0 };
    servers.set(origin, server);
    let failures = 0;
    let signsAtStart = server.signsOfLife;

    function reportProgress() {
      failures = 0;
      server.signsOfLife += 1;
      server.silence = undefined;
    }

    for (;;) {
      if (server.silence?.reason === "timeout") throw server.silence;
      try {
        return await work(reportProgress);
      } catch (error) {
        const failure = toFailure(error);
        if (!isRetryable(failure)) throw failure;
        const timedOut = failure.reason === "timeout";
        const heardFrom = server.signsOfLife > signsAtStart;
        // A phone opens only a few connections to a server, so this one may just have been queued.
        if (timedOut && heardFrom) failures = 0;
        const share = PAUSES[failures++];
        if ((timedOut || share === undefined) && !heardFrom) server.silence = failure;
        if (share === undefined || server.silence) throw failure;
        signsAtStart = server.signsOfLife;
        await pause(deadlineMs * share, signal);
      }
    }
  };
}
