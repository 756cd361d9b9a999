import { parse } from "csv-parse/sync";
import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { EMULATOR_PROJECT_ID } from "@/dev/emulator-settings";
import { ROOT } from "@/dev/tools/environment";

/** Runs the host's own command, and gives the way to its files. */
export async function exportOf(project, folder, ...more) {
  const options = ["--firebase", EMULATOR_PROJECT_ID, "--out", folder, ...more];
  await promisify(execFile)(process.execPath, ["host/start.js", "export", project.id, ...options], {
    cwd: ROOT,
  });
  const bytesOf = (name) => readFileSync(path.join(folder, name));
  return {
    bytesOf,
    table: (name) => parse(bytesOf(`${name}.csv`), { bom: true, columns: true, cast: true }),
  };
}
