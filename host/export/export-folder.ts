import { createHash } from "node:crypto";
import { appendFileSync } from "node:fs";
import { mkdir, mkdtemp, readdir, readFile, rename, rm, rmdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { HostError, messageOf } from "../host-error";

export const MEDIA_FOLDERS = { data: "media", personal: "personal" };
/** The fieldwork report's folder is tidied in the same way, and has these too. */
export const PAGE_FOLDERS = { interviews: "interviews", assets: "assets" };
const FOLDERS = ["", ...Object.values({ ...MEDIA_FOLDERS, ...PAGE_FOLDERS })];

/** Lists what exports have written here. It holds hashes, since a file's name may name a person. */
const RECORD_FILE = ".fieldlark-export";

/** The first release kept no record. Its media files have an interview's id in their names. */
const FIRST_RELEASE_FILE =
  /^(set_aside\.jsonl|media\/([\p{L}\d-]+_)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(_[\p{L}\d-]+)*_\d+\.(jpg|m4a|webm|ogg))$/u;

export interface ExportFolder {
  /** For unfinished files. It is removed at the end. */
  readonly scratch: string;
  /** The files in it take their places at the end, so a failed export leaves the last one whole. */
  readonly finished: string;
  /** Marks a file, such as `media/a.jpg`, as part of this export. Returns its full path. */
  claim(name: string): string;
}

const hashOf = (name: string) =>
  createHash("sha256").update(name.normalize()).digest("hex").slice(0, 24);

async function namesIn(folder: string): Promise<string[]> {
  const lists = FOLDERS.map(async (inner) => {
    const names = await readdir(path.join(folder, inner)).catch(() => []);
    return names.map((name) => path.posix.join(inner, name.normalize()));
  });
  return (await Promise.all(lists)).flat();
}

const failedOn = (action: string) => (error: unknown) => {
  throw new HostError(`Could not ${action}. Is it open in another program? (${messageOf(error)})`);
};

async function readRecord(folder: string): Promise<Set<string>> {
  const file = path.join(folder, RECORD_FILE);
  const record = await readFile(file, "utf8").catch(() => null);
  if (record !== null) return new Set(record.split("\n"));
  const hashes = (await namesIn(folder))
    .filter((name) => FIRST_RELEASE_FILE.test(name))
    .map(hashOf);
  if (hashes.length > 0) await writeFile(file, hashes.join("\n"));
  return new Set(hashes);
}

async function removeFiles(folder: string, isOutdated: (name: string) => boolean): Promise<void> {
  const outdated = (await namesIn(folder)).filter(isOutdated);
  for (const name of outdated)
    await rm(path.join(folder, name), { recursive: true }).catch(failedOn(`remove ${name}`));
  for (const inner of new Set(outdated.map((name) => path.join(folder, path.dirname(name)))))
    if ((await readdir(inner)).length === 0) await rmdir(inner);
}

/**
 * Runs `write`, then removes what earlier exports wrote and this one did not, such as the recording
 * of an erased interview. Returns the names of the finished files.
 */
export async function writeExportFolder(
  folder: string,
  write: (folder: ExportFolder) => Promise<void>,
): Promise<string[]> {
  await mkdir(folder, { recursive: true }).catch((error: unknown) => {
    throw new HostError(`Could not make the folder ${folder}. (${messageOf(error)})`);
  });
  const recordFile = path.join(folder, RECORD_FILE);
  const earlier = await readRecord(folder);
  const claimed = new Set<string>();

  // A name is recorded before its file is written, so the next export can tidy up after a crash.
  function claim(name: string): string {
    claimed.add(name);
    if (!earlier.has(hashOf(name))) appendFileSync(recordFile, `\n${hashOf(name)}`);
    return path.join(folder, name);
  }

  const scratch = claim(path.basename(await mkdtemp(path.join(folder, "unfinished-"))));
  const finished = path.join(scratch, "finished");
  try {
    await mkdir(finished);
    await write({ scratch, finished, claim });
    const names = await readdir(finished);
    for (const name of names)
      await rename(path.join(finished, name), claim(name)).catch(failedOn(`replace ${name}`));

    // On Windows and macOS, names that differ only in case are one file.
    const kept = new Set([...claimed].map((name) => name.toLowerCase()));
    const isKept = (name: string) => kept.has(name.toLowerCase());
    await removeFiles(folder, (name) => earlier.has(hashOf(name)) && !isKept(name));
    const ours = (name: string) => claimed.has(name) || earlier.has(hashOf(name));
    await writeFile(recordFile, (await namesIn(folder)).filter(ours).map(hashOf).join("\n"));
    return names;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
