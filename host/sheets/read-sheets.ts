import { open, stat } from "node:fs/promises";
import prettyBytes from "pretty-bytes";

import { HostError, messageOf } from "../host-error";
import { SHEET_LIMITS } from "./limits";
import { readCsv } from "./read-csv";
import { readXlsx, type SheetChoice } from "./read-xlsx";
import type { Sheet } from "./sheet.types";

const SIGNATURES = { zip: "504b0304", legacyOffice: "d0cf11e0" };

async function readSignature(file: string): Promise<string> {
  const handle = await open(file);
  try {
    return (await handle.read(Buffer.alloc(4))).buffer.toString("hex");
  } finally {
    await handle.close();
  }
}

/** Reads one sheet at a time. The file's first bytes say what it is, since its name may be wrong. */
export async function* eachSheet(
  file: string,
  choose: SheetChoice,
  unpackedBytes?: number,
): AsyncGenerator<Sheet> {
  try {
    const found = await stat(file).catch(() => null);
    if (!found?.isFile()) throw new HostError("there is no such file");
    const signature = await readSignature(file);
    if (signature === SIGNATURES.legacyOffice) {
      throw new HostError(
        'is an Excel 97-2003 workbook (.xls), or has a password; save it again as "Excel Workbook (.xlsx)", without a password',
      );
    }
    if (signature === SIGNATURES.zip) yield* readXlsx(file, choose, unpackedBytes);
    else if (found.size <= SHEET_LIMITS.csvBytes) yield await readCsv(file);
    else throw new HostError(`is too large: the limit is ${prettyBytes(SHEET_LIMITS.csvBytes)}`);
  } catch (error) {
    const cause =
      error instanceof HostError
        ? error.message
        : `cannot be read; open it in a spreadsheet and save it again (${messageOf(error)})`;
    throw new HostError(`${file}: ${cause}`);
  }
}
