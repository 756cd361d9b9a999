import { parse, printParseErrorCode, type ParseError } from "jsonc-parser";
import { readFile, stat } from "node:fs/promises";

import { HostError } from "../host-error";

const MAX_FILE_MB = 16;

function describeSyntaxError(text: string, { error, offset }: ParseError): string {
  const linesBefore = text.slice(0, offset).split(/\r\n?|\n/);
  const column = (linesBefore.at(-1)?.length ?? 0) + 1;
  const cause = printParseErrorCode(error)
    .replace(/\B[A-Z]/g, " $&")
    .toLowerCase();
  const found = text.slice(offset, offset + 20).split(/\p{Cc}/u)[0] || "the end of the file";
  return `line ${linesBefore.length}, column ${column}: not valid JSON (${cause} at ${found})`;
}

async function readText(file: string): Promise<string> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new HostError(`${file}: there is no such file`);
  if (found.size > MAX_FILE_MB * 1e6)
    throw new HostError(
      `${file}: larger than ${MAX_FILE_MB} MB; a published project holds at most 1 MiB`,
    );
  const bytes = await readFile(file);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new HostError(`${file}: not UTF-8 text; save it again with the encoding UTF-8`);
  }
}

/** Reads JSON as editors save it: with a byte order mark, comments or trailing commas. */
export async function readJsonFile(file: string): Promise<unknown> {
  const text = await readText(file);
  try {
    const errors: ParseError[] = [];
    const value: unknown = parse(text, errors, { allowTrailingComma: true });
    if (errors[0]) throw new HostError(`${file}: ${describeSyntaxError(text, errors[0])}`);
    return value;
  } catch (error) {
    throw error instanceof RangeError ? new HostError(`${file}: is nested too deeply`) : error;
  }
}
