import { concatBytes } from "@noble/hashes/utils.js";
import pLimit from "p-limit";

import { Failure } from "@/lib/api/failure";
import type { FileFacts, FilePart, FileSource } from "@/lib/api/file-source";
import type { StimulusRepository } from "@/lib/db/stimulus.repository";
import type { FileStore } from "@/lib/device/file-store.types";
import { LIMITS } from "@/lib/engine";
import { shortHash } from "@/utils/short-hash";

import { fileExtension } from "./file-extension";
import type { Retrying } from "./retries";

export interface Download {
  readonly ref: string;
  readonly source: FileSource;
  readonly facts: FileFacts;
}

interface DownloadContext {
  readonly files: FileStore;
  readonly stimuli: StimulusRepository;
  readonly retrying: Retrying;
  readonly signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

const WRITE_BYTES = 256 * 1024;
const WEB_PAGE = /^\s*(<!--[\s\S]*?-->\s*)*<(!doctype html|html|head|body|meta|script)\b/i;

export const downloadKey = ({ source, facts }: Omit<Download, "ref">) =>
  shortHash(facts.version ?? source.url);

export function refuseOversize(sizeBytes: number | null): void {
  if ((sizeBytes ?? 0) > LIMITS.stimulusBytes)
    throw new Failure("refused", { reason: "too-large" });
}

/** Fetches what is missing of one file, checks it on disk and returns its path. */
export async function downloadFile(download: Download, context: DownloadContext): Promise<string> {
  const { files, stimuli } = context;
  const facts = await fetchRest(download, context);
  const key = downloadKey({ ...download, facts });
  try {
    const md5 = await checkedMd5(files, stimuli.partialPath(key), facts);
    return await stimuli.finish(key, `${md5}.${fileExtension(download.ref, facts.contentType)}`);
  } catch (error) {
    await files.remove(stimuli.partialPath(key));
    throw error;
  }
}

/** Returns the facts of the file that arrived, which may have changed since it was described. */
async function fetchRest({ source, facts }: Download, context: DownloadContext) {
  const { files, stimuli, retrying, signal, onProgress } = context;
  // An attempt that timed out may still be writing when the next one begins.
  const onDisk = pLimit(1);
  const partial = () => stimuli.partialPath(downloadKey({ source, facts }));
  const stored = () => onDisk(async () => (await files.size(partial())) ?? 0);
  const discard = () => onDisk(() => files.remove(partial()));
  let furthest = 0;

  /** Returns whether the file is now complete. */
  async function receive(part: FilePart, reportProgress: () => void): Promise<boolean> {
    facts = part.facts;
    if (part.offset !== (await stored())) {
      await discard();
      if (part.offset > 0) throw new Failure("connection");
    }

    const target = partial();
    const pending: Uint8Array[] = [];
    let [written, received] = [part.offset, part.offset];
    const flush = () =>
      onDisk(async () => {
        const bytes = concatBytes(...pending.splice(0));
        if (bytes.length === 0) return;
        if (((await files.size(target)) ?? 0) === written) await files.append(target, bytes);
        written += bytes.length;
      });

    try {
      for (let bytes = await part.next(); bytes; bytes = await part.next()) {
        pending.push(bytes);
        received += bytes.length;
        refuseOversize(received);
        if (received > furthest) reportProgress();
        furthest = Math.max(furthest, received);
        onProgress(received);
        if (received - written >= WRITE_BYTES) await flush();
      }
    } finally {
      await flush();
    }
    const complete = received >= (facts.sizeBytes ?? 0);
    if (!complete && received === part.offset) throw new Failure("connection");
    return complete;
  }

  await retrying(source.url, async (reportProgress) => {
    if (facts.version === null) await discard();
    let complete = (await stored()) === facts.sizeBytes;
    while (!complete) {
      complete = await source.read(await stored(), (part) => receive(part, reportProgress), signal);
    }
  });
  return facts;
}

async function checkedMd5(files: FileStore, path: string, facts: FileFacts): Promise<string> {
  const damaged = new Failure("refused", { reason: "damaged" });
  const size = await files.size(path);
  if (!size || size !== (facts.sizeBytes ?? size)) throw damaged;
  if (WEB_PAGE.test(new TextDecoder().decode(await files.read(path, 0, 1024)))) {
    throw new Failure("connection", { reason: "web-page" });
  }
  const md5 = await files.md5(path);
  if (md5 !== (facts.md5 ?? md5)) throw damaged;
  return md5;
}
