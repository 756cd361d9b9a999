import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";

import type { Project } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import type { ChunkStore } from "@/server/chunk-store";

import { findLocalFiles } from "../../questionnaire/local-files";

const DOWNLOAD_MS = 20_000;

/** Gives a file that a questionnaire names, or null if it cannot be had. */
export type ReadStimulus = (ref: string) => Promise<Buffer | null>;

/** A report makes no request, so a file at a web address is fetched now and put into it. */
async function download(ref: string): Promise<Buffer | null> {
  if (!/^https:\/\//i.test(ref)) return null;
  try {
    const response = await fetch(ref, { signal: AbortSignal.timeout(DOWNLOAD_MS) });
    return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
  } catch {
    return null;
  }
}

/** The first of `versions` that has a file of that name gives it. */
export function publishedStimuli(
  store: ChunkStore,
  projectId: string,
  versions: readonly Project[],
): ReadStimulus {
  const published = versions.flatMap(({ files }) => files ?? []);
  return async (ref) => {
    const found = published.find((file) => file.ref === ref);
    if (!found) return download(ref);
    const path = paths.publishedFile(projectId, found.sha256);
    const file = await store.stat(path);
    return file?.complete ? buffer(store.read(path, file)) : null;
  };
}

export async function localStimuli(project: Project, folder: string): Promise<ReadStimulus> {
  const { files } = await findLocalFiles(project, folder);
  return (ref) => {
    const found = files.find((file) => file.ref === ref);
    return found ? readFile(found.location) : download(ref);
  };
}
