import { parse, printParseErrorCode, visit } from "jsonc-parser";
import { readFile, stat } from "node:fs/promises";

import { LIMITS } from "@/lib/engine";
import { isLongNumber } from "@/lib/engine/expressions/values";

import { HostError, messageOf } from "../host-error";

const MAX_FILE_BYTES = 16e6;
const DIALECT = { allowTrailingComma: true };
const SIXTEEN_DIGITS = /^-?(\d\.?){16,}$/;
const PADDING = /[ \t]{256}/;
const TEXT_COMMENT_OR_PADDING =
  /"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|\/\/.*|\/\*[^]*?(?:\*\/|$)|([ \t]{256}[ \t]*)/g;

/** How much text a file may hold. Up to twice a project's limit, `check` names every cause. */
const SIZES = {
  project: { characters: 2 * LIMITS.projectBytes, limit: "1 MiB a published project" },
  cases: { characters: MAX_FILE_BYTES, limit: "16 MB a file of cases" },
};
type Kind = keyof typeof SIZES;

const tooLarge = (kind: Kind) => new HostError(`is too large: the limit is ${SIZES[kind].limit}`);

/** The parser needs 60 bytes of memory for each space of a run, so long runs are cut short. */
function withoutPadding(text: string): string {
  if (!PADDING.test(text)) return text;
  return text.replace(TEXT_COMMENT_OR_PADDING, (found, padding) => (padding ? " " : found));
}

async function readText(file: string, kind: Kind): Promise<string> {
  const found = await stat(file).catch(() => null);
  if (!found) throw new HostError("there is no such file");
  if (!found.isFile()) throw new HostError("is not a file; name the JSON file itself");
  if (found.size > MAX_FILE_BYTES) throw tooLarge(kind);
  const bytes = await readFile(file);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new HostError("not UTF-8 text; save it again with the encoding UTF-8");
  }
}

/**
 * Stops at the first fault, before anything is built in memory. Returns the text with quotes around
 * each number that would lose digits, such as an 18-digit code.
 */
function scan(text: string, kind: Kind): string {
  let quoted = "";
  let copied = 0;
  const keysOfOpenObjects: Set<string>[] = [];
  let characters = 0;
  function count(value: unknown): void {
    characters += String(value).length + 1;
    if (characters > SIZES[kind].characters) throw tooLarge(kind);
  }

  visit(
    text,
    {
      onObjectBegin: () => void keysOfOpenObjects.push(new Set()),
      onObjectEnd: () => keysOfOpenObjects.pop(),
      onLiteralValue(value, offset, length, _line, _column, pathOf) {
        count(value);
        const digits = typeof value === "number" && text.slice(offset, offset + length);
        const isLongCode = digits && SIXTEEN_DIGITS.test(digits) && pathOf().at(-1) === "code";
        if (!isLongCode && !isLongNumber(digits)) return;
        quoted += `${text.slice(copied, offset)}"${digits}"`;
        copied = offset + length;
      },
      onObjectProperty(key, _offset, _length, line) {
        // JSON keeps only the last of two equal keys, so a second `showIf` would undo the first.
        const keys = keysOfOpenObjects.at(-1);
        if (keys?.has(key))
          throw new HostError(`line ${line + 1}: ${JSON.stringify(key)} is given twice`);
        keys?.add(key);
        count(key);
      },
      onError(code, offset, _length, line, column) {
        const cause = printParseErrorCode(code)
          .replace(/\B[A-Z]/g, " $&")
          .toLowerCase();
        const found = text.slice(offset, offset + 20).split(/\p{Cc}/u)[0] || "the end of the file";
        const place = `line ${line + 1}, column ${column + 1}`;
        throw new HostError(`${place}: not valid JSON (${cause} at ${found})`);
      },
    },
    DIALECT,
  );
  return quoted + text.slice(copied);
}

/** Reads JSON as editors save it: with a byte order mark, comments or trailing commas. */
export async function readJsonFile(file: string, kind: Kind = "project"): Promise<unknown> {
  try {
    const text = withoutPadding(await readText(file, kind));
    return parse(scan(text, kind), [], DIALECT) as unknown;
  } catch (error) {
    const cause = error instanceof RangeError ? "is nested too deeply" : messageOf(error);
    throw new HostError(`${file}: ${cause}`);
  }
}
