import type { z } from "zod";

import type { InterviewPartQuery } from "@/lib/protocol/interview-upload";
import {
  existsReplySchema,
  uploadReplySchema,
  type UploadPartQuery,
} from "@/lib/protocol/media-upload";
import type { SentPlace } from "@/lib/protocol/sent-documents";

import type { AccountBackend, SignedAttempt } from "./account-backend";
import { Failure } from "./failure";
import { fetchOrFail, overNetwork, readReply } from "./http";
import type { UploadOptions } from "./media-store.types";
import type { Uplink } from "./uplink";

type Bytes = Uint8Array<ArrayBuffer>;
type Named<Query> = Omit<Query, "sizeBytes" | "md5" | "offset">;

interface Upload {
  readonly query: Named<UploadPartQuery> | Named<InterviewPartQuery>;
  readonly sizeBytes: number;
  readonly md5: string;
  read(offset: number, length: number): Promise<Bytes> | Bytes;
}

const NO_BYTES = new Uint8Array(0);

/** The client of the function `uploadMedia`. */
export function createUploadFunction(backend: Pick<AccountBackend, "functionUrl">, uplink: Uplink) {
  const urlOf = (query: Record<string, string>) =>
    `${backend.functionUrl("uploadMedia")}?${new URLSearchParams(query)}`;

  function call<T>(url: string, reply: z.ZodType<T>, body?: Bytes) {
    return async ({ token, signal }: SignedAttempt) => {
      const response = await fetchOrFail(url, {
        method: body ? "POST" : "GET",
        headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/octet-stream" },
        body,
        signal,
      });
      return readReply(reply, await overNetwork(response.json()));
    };
  }

  /** Posts the bytes in parts, starting from wherever the server has got to. */
  async function upload(
    { query, sizeBytes, md5, read }: Upload,
    { signal, onProgress }: UploadOptions = {},
  ) {
    function post(offset: number, bytes: Bytes) {
      const url = urlOf({ ...query, md5, sizeBytes: String(sizeBytes), offset: String(offset) });
      return uplink.send(bytes.length, call(url, uploadReplySchema, bytes), signal);
    }
    const postFrom = async (offset: number) => post(offset, await read(offset, uplink.partBytes()));

    // Asking first saves resending a part, which is not worth a round trip for a single part.
    let reply = await (sizeBytes > uplink.partBytes() ? post(0, NO_BYTES) : postFrom(0));
    while (reply.status === "partial") {
      const offset = reply.receivedBytes;
      onProgress?.(offset);
      reply = await postFrom(offset);
      if (reply.status === "partial" && reply.receivedBytes <= offset) throw new Failure("server");
    }
    if (reply.md5 !== md5) throw new Failure("server");
    onProgress?.(sizeBytes);
  }

  /** Asks whether the server has this file, or this document, from the signed-in user. */
  function find(query: SentPlace | { mediaId: string }, signal?: AbortSignal) {
    const ask = call(urlOf({ ...query, ask: "exists" }), existsReplySchema);
    return uplink.send(0, ask, signal);
  }

  return { urlOf, upload, find };
}
