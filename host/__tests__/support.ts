import { parse } from "csv-parse/sync";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Readable } from "node:stream";

import { createProgram } from "../program";

const root = mkdtempSync(path.join(tmpdir(), "fieldlark-host-"));
afterAll(() => rmSync(root, { recursive: true }));

/** A new folder with these files. An object is written as JSON. */
export function folderWith(files = {}) {
  const folder = mkdtempSync(path.join(root, "case-"));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    const isRaw = typeof content === "string" || Buffer.isBuffer(content);
    writeFileSync(path.join(folder, name), isRaw ? content : JSON.stringify(content, null, 2));
  }
  return folder;
}

export const fileWith = (content, name = "survey.json") =>
  path.join(folderWith({ [name]: content }), name);

export const readCsv = (folder, name) =>
  parse(readFileSync(path.join(folder, name)), { bom: true, columns: true });

/** Runs a command line in this process. `error` is the line with which it failed. */
export async function run(args, input = "") {
  const result = { out: "", err: "", error: undefined, exitCode: 0 };
  const spies = [
    jest.spyOn(process.stdout, "write").mockImplementation((text) => Boolean((result.out += text))),
    jest.spyOn(process.stderr, "write").mockImplementation((text) => Boolean((result.err += text))),
    jest.spyOn(process, "stdin", "get").mockReturnValue(Readable.from([input])),
  ];
  try {
    await createProgram().parseAsync(args, { from: "user" });
    result.exitCode = process.exitCode ?? 0;
  } catch (error) {
    Object.assign(result, { error: error.message, exitCode: 1 });
  } finally {
    process.exitCode = undefined;
    for (const spy of spies) spy.mockRestore();
  }
  return result;
}
