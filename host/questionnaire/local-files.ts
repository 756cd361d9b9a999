import { lookup } from "mime-types";
import { stat } from "node:fs/promises";
import path from "node:path";

import { LIMITS, referencedFiles, type Project } from "@/lib/engine";

export interface LocalFile {
  readonly ref: string;
  readonly location: string;
  readonly sizeBytes: number;
  readonly contentType: string;
}

const WEB_ADDRESS = /^https?:\/\//i;

/** A questionnaire may come from a client. It must not be able to publish just any file. */
const PUBLISHABLE = /^(image|audio|video|font)\//;

async function inspect(ref: string, folder: string): Promise<LocalFile | string> {
  const location = path.resolve(folder, ref.replaceAll("\\", "/"));
  const contentType = lookup(location) || "";
  const found = await stat(location).catch(() => null);

  if (!found?.isFile()) return `file "${ref}": not found beside the questionnaire`;
  if (!PUBLISHABLE.test(contentType))
    return `file "${ref}": its ending is not that of a picture, sound, video or font`;
  if (found.size === 0) return `file "${ref}": is empty`;
  if (found.size > LIMITS.stimulusBytes)
    return `file "${ref}": is over the limit of ${LIMITS.stimulusBytes / 1e6} MB a stimulus file`;
  return { ref, location, sizeBytes: found.size, contentType };
}

/** The files beside a questionnaire that it refers to, and why some cannot be published. */
export async function findLocalFiles(project: Project, folder: string) {
  const refs = referencedFiles(project).filter(({ ref }) => !WEB_ADDRESS.test(ref));
  const found = await Promise.all(refs.map(({ ref }) => inspect(ref, folder)));
  return {
    files: found.filter((file) => typeof file !== "string"),
    problems: found.filter((file) => typeof file === "string"),
  };
}
