import type { FileStore } from "@/lib/device/file-store.types";
import { formatOfPath } from "@/lib/protocol/media-upload";

import type { AccountBackend } from "./account-backend";
import { toFailure } from "./failure";
import type { MediaStore } from "./media-store.types";
import type { Uplink } from "./uplink";
import { createUploadFunction } from "./upload-function";

/** Posts files to the function `uploadMedia`. */
export function createFunctionMediaStore(
  backend: Pick<AccountBackend, "functionUrl">,
  uplink: Uplink,
  files: FileStore,
): MediaStore {
  const server = createUploadFunction(backend, uplink);

  const upload: MediaStore["upload"] = async (interviewId, mediaId, localPath, options) => {
    const sizeBytes = await files.size(localPath);
    if (!sizeBytes) throw new Error(`${localPath} is missing or empty`);
    const md5 = await files.md5(localPath);
    const contentType = formatOfPath(localPath)?.contentType ?? "application/octet-stream";
    const query = { interviewId, mediaId, contentType };
    const read = (offset: number, length: number) => files.read(localPath, offset, length);
    await server.upload({ query, sizeBytes, md5, read }, options);
    return { remoteUrl: server.urlOf({ mediaId }) };
  };

  return {
    upload: (...file) => upload(...file).catch((error) => Promise.reject(toFailure(error))),
    exists: async (mediaId) => (await server.find({ mediaId })).exists,
  };
}
