import path from "node:path";

import { checkProject, type Project } from "@/lib/engine";

import { HostError } from "../host-error";
import { unsupportedFiles } from "./device-support";
import { findLocalFiles } from "./local-files";
import { readJsonFile } from "./read-json-file";

export interface SoundFile {
  readonly definition: unknown;
  readonly project: Project;
  readonly folder: string;
}

/** One line for each problem, each naming the file. `sound` is there if none is an error. */
export async function checkFile(file: string): Promise<{ lines: string[]; sound?: SoundFile }> {
  try {
    const definition = await readJsonFile(file);
    const folder = path.dirname(file);
    const checked = checkProject(definition, { reportUnknownKeys: true });
    const stimuli = checked.ok
      ? [
          ...(await findLocalFiles(checked.project, folder)).problems,
          ...unsupportedFiles(checked.project),
        ]
      : [];

    const lines = [...checked.problems, ...stimuli].map(
      ({ severity, message }) => `${file}: ${severity === "warning" ? "warning: " : ""}${message}`,
    );
    const isSound = checked.ok && stimuli.every(({ severity }) => severity === "warning");
    return isSound ? { lines, sound: { definition, project: checked.project, folder } } : { lines };
  } catch (error) {
    if (error instanceof HostError) return { lines: [error.message] };
    throw error;
  }
}
