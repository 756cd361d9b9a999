import { lookup } from "mime-types";
import { stat } from "node:fs/promises";
import path from "node:path";

import { LIMITS, referencedFiles, type Problem, type Project } from "@/lib/engine";

export interface LocalFile {
  readonly ref: string;
  readonly location: string;
  readonly sizeBytes: number;
  readonly contentType: string;
}

/**
 * Each of these stops publishing. Most are only warnings in `check`, since artwork often arrives
 * late.
 */
type FileProblem = Pick<Problem, "severity" | "message">;

const WEB_ADDRESS = /^https?:\/\//i;

/** A questionnaire may come from a client. It must not be able to publish just any file. */
const PUBLISHABLE = /^(image|audio|video|font)\//;

async function inspect(ref: string, folder: string): Promise<LocalFile | FileProblem> {
  const location = path.resolve(folder, ref.replaceAll("\\", "/"));
  const contentType = lookup(location) || "";
  const found = await stat(location).catch(() => null);
  const problem = (cause: string, severity: FileProblem["severity"] = "warning") => ({
    severity,
    message: `file "${ref}": ${cause}`,
  });

  if (!found?.isFile()) return problem("not found beside the questionnaire");
  if (!PUBLISHABLE.test(contentType))
    return problem("its file extension is not that of a picture, sound, video or font");
  if (found.size === 0) return problem("is empty");
  if (found.size > LIMITS.stimulusBytes)
    return problem("is too large: the limit is 100 MB a stimulus file", "error");
  return { ref, location, sizeBytes: found.size, contentType };
}

/** The files beside a questionnaire that it refers to, and why some cannot be published. */
export async function findLocalFiles(project: Project, folder: string) {
  const refs = referencedFiles(project).filter(({ ref }) => !WEB_ADDRESS.test(ref));
  const found = await Promise.all(refs.map(({ ref }) => inspect(ref, folder)));
  return {
    files: found.filter((file) => "location" in file),
    problems: found.filter((file) => "message" in file),
  };
}
