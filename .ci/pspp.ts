import { parse } from "csv-parse/sync";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const scratch = mkdtempSync(path.join(tmpdir(), "fieldlark-spss-"));
export const RUN = {
  cwd: scratch,
  encoding: "utf8",
  env: { ...process.env, LC_ALL: "C.UTF-8" },
} as const;

export const readRows = (name: string): string[][] =>
  parse(readFileSync(path.join(scratch, name)), { relax_column_count: true, relax_quotes: true });

/** The rows of all the tables that PSPP prints. Any warning fails the check. */
export function pspp(file: string, commands: string): string[][] {
  const load = file.endsWith(".sav") ? `GET FILE="${file}".` : `INSERT FILE="${file}" CD=YES.`;
  writeFileSync(path.join(scratch, "run.sps"), `${load}\n${commands}\n`);
  assert.equal(execFileSync("pspp", ["-o", "out.csv", "run.sps"], RUN), "");
  return readRows("out.csv");
}
