import path from "node:path";

import { HostError } from "../host-error";
import type { Sheet } from "./sheet.types";
import { readNumberFormats } from "./xlsx-number-formats";
import { openXlsxPackage, type XlsxPackage } from "./xlsx-package";
import { readRows, readSharedStrings } from "./xlsx-rows";

export interface SheetName {
  readonly name: string;
  readonly hidden: boolean;
}

/** Picks the sheets to read, in the order in which they are wanted. */
export type SheetChoice = <Named extends SheetName>(sheets: Named[]) => Named[];

/** The workbook's files, by their ids and by their kinds, such as "styles". */
async function readFileNames(xlsx: XlsxPackage): Promise<(idOrKind?: string) => string> {
  const names = new Map<string | undefined, string>();
  await xlsx.read("xl/_rels/workbook.xml.rels", {
    open(_tag, { Id, Type = "", Target }) {
      if (!Target) return;
      const name = path.posix.resolve("/xl", Target).slice(1);
      names.set(Id, name).set(path.posix.basename(Type), name);
    },
  });
  return (idOrKind) => names.get(idOrKind) ?? "";
}

async function readContents(xlsx: XlsxPackage) {
  const sheets: (SheetName & { readonly id?: string })[] = [];
  let countsFrom1904 = false;
  await xlsx.read("xl/workbook.xml", {
    open(tag, attributes) {
      const { name = "", state = "visible", date1904 } = attributes;
      if (date1904 === "1" || date1904 === "true") countsFrom1904 = true;
      if (tag !== "sheet") return;
      const id = Object.entries(attributes).find(([key]) => key.endsWith(":id"))?.[1];
      sheets.push({ name, hidden: state !== "visible", id });
    },
  });
  if (sheets.length === 0) throw new HostError("is not an Excel workbook; save it as XLSX or CSV");
  return { sheets, countsFrom1904 };
}

/**
 * ExcelJS is not used here. Its plain reader holds many times the file in memory, and its streaming
 * reader misreads formulas that give an error or TRUE.
 */
export async function* readXlsx(
  file: string,
  choose: SheetChoice,
  unpackedBytes?: number,
): AsyncGenerator<Sheet> {
  const xlsx = await openXlsxPackage(file, unpackedBytes);
  try {
    const fileName = await readFileNames(xlsx);
    const { sheets, countsFrom1904 } = await readContents(xlsx);
    const chosen = choose(sheets);
    const tables = {
      strings: await readSharedStrings(xlsx, fileName("sharedStrings")),
      formats: await readNumberFormats(xlsx, fileName("styles"), countsFrom1904),
    };
    for (const { name, id } of chosen)
      yield { name, rows: await readRows(xlsx, fileName(id), tables) };
  } finally {
    xlsx.close();
  }
}
