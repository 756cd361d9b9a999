import path from "node:path";

import { checkProject } from "@/lib/engine";

import { HostError } from "../host-error";
import { findLocalFiles } from "./local-files";
import { readJsonFile } from "./read-json-file";

/** One line for each problem, each naming the file. `ok` when none of them is an error. */
export async function checkFile(file: string): Promise<{ ok: boolean; lines: string[] }> {
  try {
    const checked = checkProject(await readJsonFile(file), { reportUnknownKeys: true });
    // Only a warning here, because the artwork often arrives after the questionnaire is written.
    const stimuli = checked.ok
      ? (await findLocalFiles(checked.project, path.dirname(file))).problems
      : [];
    const problems = [
      ...checked.problems,
      ...stimuli.map((message) => ({ severity: "warning", message })),
    ];
    return {
      ok: checked.ok,
      lines: problems.map(
        ({ severity, message }) =>
          `${file}: ${severity === "warning" ? "warning: " : ""}${message}`,
      ),
    };
  } catch (error) {
    if (error instanceof HostError) return { ok: false, lines: [error.message] };
    throw error;
  }
}
