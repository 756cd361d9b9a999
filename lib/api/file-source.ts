import type { PublishedFile } from "@/lib/engine";
import { FUNCTION_NAMES } from "@/lib/protocol/functions";
import { projectFileQuery } from "@/lib/protocol/project-file";

import type { AccountBackend } from "./account-backend";
import { withDeadline, type Attempt } from "./deadline";
import { Failure, isServerFailure } from "./failure";
import { contentTypeOf, fetchOrFail, overNetwork } from "./http";

export interface FileFacts {
  /** Changes whenever the file's bytes do. Null if the server sends nothing of the kind. */
  readonly version: string | null;
  readonly sizeBytes: number | null;
  readonly contentType: string;
  readonly md5?: string;
}

export interface FilePart {
  readonly facts: FileFacts;
  /** Where the bytes begin, which is 0 when the server ignored the range. */
  readonly offset: number;
  /** The next bytes, or null at the end of this part. */
  next(): Promise<Uint8Array | null>;
}

export interface FileSource {
  readonly url: string;
  /** Describes the file without downloading it. */
  describe(signal: AbortSignal): Promise<FileFacts>;
  /** The part may end before the file does. The deadline applies to each pause in the bytes. */
  read<T>(offset: number, consume: (part: FilePart) => Promise<T>, signal: AbortSignal): Promise<T>;
}

/** Browsers do this for `cache: "no-store"`. Expo's fetch has no such option, yet phones cache. */
const UNCACHED = "cache" in Request.prototype ? undefined : { "Cache-Control": "no-cache" };

export const isWebAddress = (ref: string) => /^https?:\/\//i.test(ref);

/** Release builds block http:// to other machines, and report it like any network failure. */
const isCleartext = (url: string) => /^http:\/\/(?!(localhost|127\.0\.0\.1)[:/])/i.test(url);

function rangeOf({ status, headers }: Response, askedOffset: number) {
  const [, first, total] = /^bytes (\d+)-\d+\/(\d+)/.exec(headers.get("content-range") ?? "") ?? [];
  if (total) return { offset: Number(first), sizeBytes: Number(total) };
  const offset = status === 206 ? askedOffset : 0;
  const length = headers.has("content-encoding") ? 0 : Number(headers.get("content-length"));
  return { offset, sizeBytes: length ? offset + length : null };
}

function partOf(response: Response, askedOffset: number, facts: FileFacts, attempt: Attempt) {
  const reader = response.body?.getReader();
  return {
    facts,
    offset: rangeOf(response, askedOffset).offset,
    async next() {
      const chunk = reader && (await overNetwork(reader.read()));
      attempt.keepAlive();
      return chunk?.value ?? null;
    },
  };
}

function failureOfStatus(status: number): Failure {
  if (status === 511) return new Failure("connection", { reason: "web-page" });
  if (isServerFailure(status)) return new Failure("server");
  if (status === 416) return new Failure("refused", { reason: "damaged" });
  const denied = status === 401 || status === 403;
  return new Failure("refused", { reason: denied ? "denied" : "not-found" });
}

/** A file on any web server. It is never given our token, or any cookie. */
export function webSource(url: string, deadlineMs: number): FileSource {
  const send = (method: string, offset: number, { signal }: Attempt) => {
    const headers = { Range: `bytes=${offset}-`, "Accept-Encoding": "identity", ...UNCACHED };
    return overNetwork(
      fetch(url, { method, headers, signal, cache: "no-store", credentials: "omit" }),
    );
  };

  function factsOf(response: Response, askedOffset: number): FileFacts {
    if (!response.ok) throw failureOfStatus(response.status);
    const contentType = contentTypeOf(response);
    if (contentType === "text/html") throw new Failure("connection", { reason: "web-page" });
    const { sizeBytes } = rangeOf(response, askedOffset);
    const modified = response.headers.get("last-modified");
    const tag = response.headers.get("etag")?.replace(/^W\//, "");
    const mark = tag ?? (modified && `${modified} ${sizeBytes}`);
    return { version: mark ? `${url} ${mark}` : null, sizeBytes, contentType };
  }

  return {
    url,
    describe: (signal) =>
      withDeadline(
        async (attempt) => {
          const head = await send("HEAD", 0, attempt).catch((cause: unknown) => {
            throw isCleartext(url) ? new Failure("refused", { reason: "not-https", cause }) : cause;
          });
          // Signed addresses allow only GET, so we send one and abort it after the headers.
          return factsOf(head.ok ? head : await send("GET", 0, attempt), 0);
        },
        { signal, deadlineMs },
      ),
    read: (offset, consume, signal) =>
      withDeadline(
        async (attempt) => {
          const response = await send("GET", offset, attempt);
          return consume(partOf(response, offset, factsOf(response, offset), attempt));
        },
        { signal, deadlineMs },
      ),
  };
}

/** A file that the host published. Its address is made here, never taken from the project. */
export function publishedSource(
  backend: AccountBackend,
  projectId: string,
  { sha256, md5, sizeBytes, contentType }: Omit<PublishedFile, "ref">,
  query = projectFileQuery(projectId, sha256),
): FileSource {
  const url = backend.functionUrl(FUNCTION_NAMES.projectFile) + query;
  const facts = { version: sha256, md5, sizeBytes, contentType };
  return {
    url,
    describe: async () => facts,
    read: (offset, consume, signal) =>
      backend.request(
        async ({ token, ...attempt }) => {
          const headers = { Authorization: `Bearer ${token}`, Range: `bytes=${offset}-` };
          const response = await fetchOrFail(url, { headers, signal: attempt.signal });
          return consume(partOf(response, offset, facts, attempt));
        },
        { signal },
      ),
  };
}
