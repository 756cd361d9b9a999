import { createWriteStream } from "node:fs";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { ZipFile } from "yazl";

import { cleanText } from "@/lib/engine/text/clean-text";

import { columnLetters } from "./cells";

export const WORKBOOK_LIMITS = { rows: 1_048_576, columns: 16_384, nameLength: 31, text: 32_767 };

/** A string is always stored as text, never as a formula. A `Date` is shown as its day in UTC. */
export type WrittenCell = string | number | Date | null;

export interface WrittenSheet {
  readonly name: string;
  /** `isText` keeps Excel from turning what is typed into the column into a number or a date. */
  readonly columns: readonly {
    readonly name: string;
    readonly width: number;
    readonly isText?: boolean;
  }[];
  readonly rows: AsyncIterable<readonly WrittenCell[]> | Iterable<readonly WrittenCell[]>;
}

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const STYLE = { heading: 1, day: 2, text: 3 };
const STYLES = `${XML}<styleSheet ${MAIN}>
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4"><xf numFmtId="0" fontId="0" xfId="0"/><xf numFmtId="0" fontId="1" xfId="0" applyFont="1"/><xf numFmtId="164" fontId="0" xfId="0" applyNumberFormat="1"/><xf numFmtId="49" fontId="0" xfId="0" applyNumberFormat="1"/></cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
const FIRST_DAY_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const CHUNK_LENGTH = 128 * 1024;

/** The format writes a control character as `_x000D_`, so text of that form needs escaping too. */
const NEEDS_ESCAPE = /[&<>"]|_(?=x[0-9a-f]{4}_)|(?![\t\n])[\p{Cc}\ufffe\uffff]/giu;

function escapeCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if ('&<>"'.includes(character)) return `&#${code};`;
  return `_x${code.toString(16).toUpperCase().padStart(4, "0")}_`;
}

const escape = (text: string) => text.replace(NEEDS_ESCAPE, escapeCharacter);

/** The rest of a cell's element, after its address. */
function cellXml(cell: Exclude<WrittenCell, null>): string {
  if (typeof cell === "number") return `><v>${cell}</v></c>`;
  if (typeof cell === "object")
    return ` s="${STYLE.day}"><v>${(cell.getTime() - FIRST_DAY_MS) / DAY_MS}</v></c>`;
  const text = cell.length > WORKBOOK_LIMITS.text ? cleanText(cell, WORKBOOK_LIMITS.text) : cell;
  return ` t="inlineStr"><is><t xml:space="preserve">${escape(text)}</t></is></c>`;
}

async function* sheetXml({ columns, rows }: WrittenSheet): AsyncGenerator<string> {
  const starts = columns.map((_, at) => `<c r="${columnLetters(at)}`);
  const widths = columns.map(({ width, isText }, at) => {
    const style = isText ? ` style="${STYLE.text}"` : "";
    return `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"${style}/>`;
  });
  const headings = columns.map(
    ({ name }, at) => `${starts[at]}1" s="${STYLE.heading}"${cellXml(name)}`,
  );
  const pane =
    '<pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/>';
  let xml = `${XML}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">${pane}</sheetView></sheetViews>`;
  xml += `<cols>${widths.join("")}</cols><sheetData><row r="1">${headings.join("")}</row>`;

  let number = 1;
  for await (const row of rows) {
    const rowEnd = `${++number}"`;
    xml += `<row r="${rowEnd}>`;
    row.forEach((cell, at) => {
      if (cell !== null) xml += starts[at] + rowEnd + cellXml(cell);
    });
    xml += "</row>";
    if (xml.length < CHUNK_LENGTH) continue;
    yield xml;
    xml = "";
  }
  yield `${xml}</sheetData></worksheet>`;
}

function relationsXml(parts: readonly { readonly kind: string; readonly file: string }[]): string {
  const list = parts.map(
    ({ kind, file }, at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${kind}" Target="${file}"/>`,
  );
  return `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${list.join("")}</Relationships>`;
}

const sheetFile = (index: number) => `worksheets/sheet${index + 1}.xml`;

/** The small files that say what the workbook holds. */
function indexFiles(sheets: readonly WrittenSheet[]): Record<string, string> {
  const parts = [
    ...sheets.map((_, at) => ({ kind: "worksheet", file: sheetFile(at) })),
    { kind: "styles", file: "styles.xml" },
  ];
  const types = [{ kind: "sheet.main", file: "workbook.xml" }, ...parts].map(
    ({ kind, file }) =>
      `<Override PartName="/xl/${file}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`,
  );
  const names = sheets.map(
    ({ name }, at) => `<sheet name="${escape(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  return {
    "[Content_Types].xml": `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${types.join("")}</Types>`,
    "_rels/.rels": relationsXml([{ kind: "officeDocument", file: "xl/workbook.xml" }]),
    "xl/_rels/workbook.xml.rels": relationsXml(parts),
    "xl/workbook.xml": `${XML}<workbook ${MAIN} xmlns:r="${RELATIONS}"><workbookPr/><bookViews><workbookView/></bookViews><sheets>${names.join("")}</sheets></workbook>`,
    "xl/styles.xml": STYLES,
  };
}

/** Streams plain sheets with a frozen heading. ExcelJS takes five times as long for a wide table. */
export async function writeWorkbook(file: string, sheets: readonly WrittenSheet[]): Promise<void> {
  const zip = new ZipFile();
  const output = createWriteStream(file);
  const fail = (error: Error) => output.destroy(error);
  for (const [name, xml] of Object.entries(indexFiles(sheets)))
    zip.addBuffer(Buffer.from(xml), name);
  sheets.forEach((sheet, at) => {
    zip.addReadStreamLazy(`xl/${sheetFile(at)}`, { compressionLevel: 1 }, (supply) =>
      supply(null, Readable.from(sheetXml(sheet), { objectMode: false }).on("error", fail)),
    );
  });
  zip.on("error", fail).end();
  await pipeline(zip.outputStream, output);
}
