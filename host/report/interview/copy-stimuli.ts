import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { rename, writeFile } from "node:fs/promises";
import path from "node:path";
import pMap from "p-map";

import { referencedFiles, type Project } from "@/lib/engine";

import { PAGE_FOLDERS, type ExportFolder } from "../../export/export-folder";
import type { ReadStimulus } from "../page/stimuli";

/**
 * Copies a questionnaire's pictures, sounds and films, and gives their paths by reference. They are
 * named by their content, so a picture that a later version replaced is still shown as it was.
 */
export async function copyStimuli(
  project: Project,
  read: ReadStimulus,
  folder: ExportFolder,
): Promise<Map<string, string>> {
  const checksums = new Map(project.files?.map(({ ref, sha256 }) => [ref, sha256]));
  const copied = new Map<string, string>();

  async function copy(ref: string): Promise<void> {
    const stem = createHash("sha256")
      .update(checksums.get(ref) ?? ref)
      .digest("hex")
      .slice(0, 24);
    const [, ending = ""] = /(\.\w{2,4})(?:[?#].*)?$/.exec(ref) ?? [];
    const name = `${PAGE_FOLDERS.assets}/${stem}${ending}`;
    const target = folder.claim(name);
    if (!existsSync(target)) {
      const bytes = await read(ref);
      if (!bytes) return;
      const partial = path.join(folder.scratch, randomUUID());
      await writeFile(partial, bytes);
      await rename(partial, target);
    }
    copied.set(ref, name);
  }

  const refs = referencedFiles({ ...project, theme: {} }).map(({ ref }) => ref);
  await pMap(new Set(refs), copy, { concurrency: 4 });
  return copied;
}
