import type { z } from "zod";

import type { FileStore } from "@/lib/device/file-store.types";
import {
  existsReplySchema,
  formatOfPath,
  uploadReplySchema,
  type UploadedFileQuery,
  type UploadPartQuery,
} from "@/lib/protocol/media-upload";

import type { AccountBackend, SignedAttempt } from "./account-backend";
import { Failure, toFailure } from "./failure";
import { fetchOrFail, overNetwork, readReply } from "./http";
import type { MediaStore, UploadOptions } from "./media-store.types";
import type { Uplink } from "./uplink";

const NO_BYTES = new Uint8Array(0);

/** Posts files to `uploadMedia` in parts, and carries on from wherever the server has got to. */
export function createFunctionMediaStore(
  backend: Pick<AccountBackend, "functionUrl">,
  uplink: Uplink,
  files: FileStore,
): MediaStore {
  const urlOf = (query: UploadPartQuery | UploadedFileQuery) =>
    `${backend.functionUrl("uploadMedia")}?${new URLSearchParams(query)}`;

  function call<T>(url: string, reply: z.ZodType<T>, body?: Uint8Array<ArrayBuffer>) {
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

  async function upload(
    interviewId: string,
    mediaId: string,
    localPath: string,
    { signal, onProgress }: UploadOptions = {},
  ) {
    const sizeBytes = await files.size(localPath);
    if (!sizeBytes) throw new Error(`${localPath} is missing or empty`);
    const md5 = await files.md5(localPath);
    const contentType = formatOfPath(localPath)?.contentType ?? "application/octet-stream";
    const file = { interviewId, mediaId, contentType, md5, sizeBytes: String(sizeBytes) };

    function post(offset: number, bytes: Uint8Array<ArrayBuffer>) {
      const url = urlOf({ ...file, offset: String(offset) });
      return uplink.send(bytes.length, call(url, uploadReplySchema, bytes), signal);
    }
    const postFrom = async (offset: number) =>
      post(offset, await files.read(localPath, offset, uplink.partBytes()));

    // Asking first saves resending a part, which is not worth a round trip for a one-part file.
    let reply = await (sizeBytes > uplink.partBytes() ? post(0, NO_BYTES) : postFrom(0));
    while (reply.status === "partial") {
      const offset = reply.receivedBytes;
      onProgress?.(offset);
      reply = await postFrom(offset);
      if (reply.status === "partial" && reply.receivedBytes <= offset) throw new Failure("server");
    }
    if (reply.md5 !== md5) throw new Failure("server");
    onProgress?.(sizeBytes);
    return { remoteUrl: urlOf({ mediaId }) };
  }

  return {
    upload: (...file) => upload(...file).catch((error) => Promise.reject(toFailure(error))),
    async exists(mediaId) {
      const ask = call(urlOf({ mediaId, ask: "exists" }), existsReplySchema);
      return (await uplink.send(0, ask)).exists;
    },
  };
}
