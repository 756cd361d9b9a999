import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import pMap from "p-map";

import type { Project } from "@/lib/engine";
import { fileListsOf } from "@/lib/engine/lists/file-lists";
import { paths } from "@/lib/protocol/paths";
import { LIST_CONTENT_TYPE } from "@/lib/protocol/project-file";
import { createChunkStore, MAX_APPEND_BYTES, type FileFacts } from "@/server/chunk-store";
import { listPath } from "@/server/list-files";
import { checksumsOf } from "@/server/list-packs";

import type { Host } from "../connection";
import { HostError } from "../host-error";
import type { LocalLists } from "../lists/local-lists";
import type { LocalFile } from "../questionnaire/local-files";
import type { ReportProgress } from "../terminal/progress";

const FILES_AT_ONCE = 6;

export interface HashedFile extends LocalFile {
  readonly sha256: string;
  readonly md5: string;
}

async function hashFile(file: LocalFile): Promise<HashedFile> {
  const [sha256, md5] = [createHash("sha256"), createHash("md5")];
  const parts: AsyncIterable<Buffer> = createReadStream(file.location);
  for await (const part of parts) {
    sha256.update(part);
    md5.update(part);
  }
  return { ...file, sha256: sha256.digest("hex"), md5: md5.digest("hex") };
}

export function hashFiles(files: readonly LocalFile[]): Promise<HashedFile[]> {
  return pMap(files, hashFile, { concurrency: FILES_AT_ONCE });
}

interface Upload extends FileFacts {
  readonly ref: string;
  readonly path: string;
  read(start: number, end: number): Promise<Uint8Array>;
}

export const stimulusUpload = (projectId: string, file: HashedFile): Upload => ({
  ...file,
  path: paths.publishedFile(projectId, file.sha256),
  read: (start, end) => buffer(createReadStream(file.location, { start, end: end - 1 })),
});

export function listUploads(project: Project, { packs }: LocalLists) {
  return fileListsOf(project).map(([name, list]) => {
    const pack = packs.get(name) ?? new Uint8Array();
    const published = checksumsOf(pack);
    const upload: Upload = {
      ...published,
      ref: list.file,
      contentType: LIST_CONTENT_TYPE,
      path: listPath(project.id, list, published.sha256),
      read: async (start, end) => pack.subarray(start, end),
    };
    return { name, published, upload };
  });
}

/** Uploads only the bytes that the server lacks. Returns the number of files that had any. */
export async function uploadFiles(
  host: Host,
  files: readonly Upload[],
  report?: ReportProgress,
): Promise<number> {
  const store = createChunkStore(host.db);
  const distinct = [...new Map(files.map((file) => [file.path, file])).values()];
  const totalBytes = distinct.reduce((sum, file) => sum + file.sizeBytes, 0);
  let doneBytes = 0;

  function advance(bytes: number) {
    doneBytes += bytes;
    report?.("Uploading files", doneBytes, totalBytes);
  }

  async function upload(file: Upload): Promise<boolean> {
    const { path } = file;
    const stored = await store.stat(path);
    let offset = stored?.receivedBytes ?? 0;
    let complete = stored?.complete ?? false;
    advance(offset);

    while (!complete) {
      const part = await file.read(offset, offset + MAX_APPEND_BYTES);
      const result = await store.append(path, file, offset, part);
      complete = result.status === "complete";
      const reached = result.status === "partial" ? result.receivedBytes : offset;
      if (!complete && reached === offset) {
        throw new HostError(`"${file.ref}" changed while it was uploaded. Publish again.`);
      }
      advance((complete ? file.sizeBytes : reached) - offset);
      offset = reached;
    }
    return !stored?.complete;
  }

  return (await pMap(distinct, upload, { concurrency: FILES_AT_ONCE })).filter(Boolean).length;
}
