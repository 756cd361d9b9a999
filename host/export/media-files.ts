import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import pMap from "p-map";

import { codesOfPath } from "@/lib/engine/round-path";
import { formatOfType } from "@/lib/protocol/media-upload";
import { paths } from "@/lib/protocol/paths";
import { MissingBytesError, md5Of, type ChunkStore, type StoredFile } from "@/server/chunk-store";

import type { NamedInterview } from "../fieldwork/interview-facts";
import { countUp, type Counts } from "../maps";
import { MEDIA_FOLDERS, type ExportFolder } from "./export-folder";
import { mediaIdsIn, type Part } from "./personal";
import { cutToBytes, safeName } from "./unique-names";

/** File systems allow names of 255 bytes. */
const MAX_STEM_BYTES = 240;

/** `label_interview_question_round_number`, for each media id. */
function fileStems(interview: NamedInterview): Map<string, string> {
  const { id, answers, audit, mediaIds } = interview;
  const label = interview.label ?? interview.assignment?.id ?? null;
  const stems = new Map<string, string>();
  const sentIds = new Set(mediaIds);
  const counts: Counts = new Map();

  function name(mediaId: string, ...place: (string | undefined)[]) {
    const base = [label, id, ...place]
      .flatMap((part) => (part ? safeName(part, 48, "-") : []))
      .filter(Boolean)
      .join("_");
    const stem = cutToBytes(base, MAX_STEM_BYTES);
    countUp(counts, stem.toLowerCase());
    stems.set(mediaId, `${stem}_${counts.get(stem.toLowerCase())}`);
  }

  for (const answer of answers) {
    for (const mediaId of mediaIdsIn(answer, sentIds))
      name(mediaId, answer.questionId, ...codesOfPath(answer.round));
  }
  for (const { mediaId } of audit?.parts ?? []) if (sentIds.has(mediaId)) name(mediaId, "audit");
  for (const mediaId of mediaIds) if (!stems.has(mediaId)) name(mediaId);
  return stems;
}

const matches = async (target: string, file: StoredFile) =>
  existsSync(target) && (await md5Of(createReadStream(target))) === file.md5;

/** The file gets its name only once its checksum has matched. */
async function download(
  store: ChunkStore,
  source: string,
  file: StoredFile,
  { target, scratch }: { readonly target: string; readonly scratch: string },
): Promise<boolean> {
  const partial = path.join(scratch, randomUUID());
  await mkdir(path.dirname(target), { recursive: true });
  try {
    await pipeline(store.read(source, file), createWriteStream(partial));
    if (!(await matches(partial, file))) return false;
    await rename(partial, target);
    return true;
  } catch (error) {
    if (error instanceof MissingBytesError) return false;
    throw error;
  } finally {
    await rm(partial, { force: true });
  }
}

/** Saves the files that are whole on the server and not yet here. Gives their paths by media id. */
export async function saveMediaFiles(
  store: ChunkStore,
  interview: NamedInterview,
  folder: ExportFolder,
  part: Part,
): Promise<{ readonly saved: Map<string, string>; readonly missing: number }> {
  const saved = new Map<string, string>();
  const stems = fileStems(interview);

  async function lookUp([mediaId, stem]: [string, string]) {
    const source = paths.uploadedFile(interview.interviewerId, mediaId);
    return { mediaId, stem, source, file: await store.stat(source) };
  }

  for (const { mediaId, stem, source, file } of await pMap(stems, lookUp, { concurrency: 16 })) {
    if (!file?.complete) continue;

    const name = `${MEDIA_FOLDERS[part]}/${stem}.${formatOfType(file.contentType)?.extension ?? "bin"}`;
    const target = folder.claim(name);
    if (
      (await matches(target, file)) ||
      (await download(store, source, file, { ...folder, target }))
    )
      saved.set(mediaId, name);
  }
  return { saved, missing: stems.size - saved.size };
}
