import { parse } from "csv-parse/sync";
import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { ROOT } from "@/dev/tools/environment";

/** Runs one of the host's commands on a project, in a process of its own. */
export function hostTool(command, project, ...more) {
  const args = ["host/start.js", command, project.id, "--firebase", EMULATOR_PROJECT_ID, ...more];
  return promisify(execFile)(process.execPath, args, { cwd: ROOT });
}

/** Exports a project, and returns functions that read the files. */
export async function exportOf(project, folder, ...more) {
  await hostTool("export", project, "--out", folder, ...more);
  const bytesOf = (name) => readFileSync(path.join(folder, name));
  return {
    bytesOf,
    table: (name) => parse(bytesOf(`${name}.csv`), { bom: true, columns: true, cast: true }),
  };
}
