import ExcelJS, { type Style, type Worksheet } from "exceljs";
import { PassThrough } from "node:stream";
import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";

import type { Palette } from "@/constants/palette.types";

import { SIMULATED_NOTE } from "../page/page";
import { crossTablesOf, type CrossTable, type Line } from "./cross-tables";
import { READING_NOTES, type Report } from "./report";

const WIDTHS = { label: 52, figure: 13 };
const LINE_HEIGHT = 14;
const MAX_LINES = 12;
const SIMULATED = `SIMULATED. ${SIMULATED_NOTE}`;

type Look = Partial<Style>;

function stylesFor({ fill, onFill, link, textMuted, selected, track, warning }: Palette) {
  const argb = (color: string) => ({ argb: `FF${color.slice(1, 7).toUpperCase()}` });
  const font = (more: Partial<ExcelJS.Font> = {}) => ({
    font: { name: "Calibri", size: 10, ...more },
  });
  const ground = (color: string): Look => ({
    fill: { type: "pattern", pattern: "solid", fgColor: argb(color) },
  });
  const ruled: Look = { border: { top: { style: "thin", color: argb(track) } } };
  const looks = {
    title: font({ size: 12, bold: true, color: argb(link) }),
    warning: font({ bold: true, color: argb(warning.ink) }),
    text: font(),
    link: font({ underline: true, color: argb(link) }),
    banner: { ...font({ bold: true, color: argb(onFill) }), ...ground(fill) },
    heading: { ...font({ bold: true, color: argb(link) }), ...ruled },
    base: { ...font({ bold: true }), ...ground(selected), numFmt: "#,##0" },
    mark: { ...font({ color: argb(warning.ink) }), ...ground(selected) },
    count: { ...font(), ...ruled, numFmt: "#,##0" },
    share: { ...font({ bold: true }), numFmt: "0.0%" },
    mean: { ...font({ bold: true }), ...ruled, numFmt: "#,##0.00" },
    detail: { ...font({ color: argb(textMuted) }), numFmt: "#,##0.00" },
    letters: font({ bold: true, color: argb(link) }),
  } satisfies Record<string, Look> & Record<Line["role"], Look>;

  // The library finds a style again by its identity, so each is made only once.
  const aligned = (look: Look, horizontal: "left" | "right"): Look => ({
    ...look,
    alignment: { horizontal, vertical: "top", wrapText: true },
  });
  const pairs = new Map(
    Object.values(looks).map((look) => [look, [aligned(look, "left"), aligned(look, "right")]]),
  );
  return (role: keyof typeof looks, column: number, width: number) =>
    (width > 1 && pairs.get(looks[role])?.[Number(column > 0 && role !== "text")]) || looks[role];
}

type StyleOf = ReturnType<typeof stylesFor>;

function lineWriter(sheet: Worksheet, styleOf: StyleOf) {
  return (role: Parameters<StyleOf>[0], cells: readonly ExcelJS.CellValue[]) => {
    const row = sheet.addRow(
      cells.map((cell) => (cell === "" || Number.isNaN(cell) ? null : cell)),
    );
    cells.forEach((_, at) => (row.getCell(at + 1).style = styleOf(role, at, cells.length)));
    // Not every program fits a row to its wrapped text.
    const lines = cells.map((cell, at) =>
      typeof cell === "string" ? Math.ceil(cell.length / (sheet.getColumn(at + 1).width ?? 1)) : 1,
    );
    if (cells.length > 1 && Math.max(...lines) > 1)
      row.height = LINE_HEIGHT * Math.min(Math.max(...lines), MAX_LINES);
    return row;
  };
}

/** Returns the number of the row with the table's title. */
function writeTable(
  sheet: Worksheet,
  styleOf: StyleOf,
  { title, blocks, lines }: CrossTable,
): number {
  const write = lineWriter(sheet, styleOf);
  const columns = blocks.flatMap((block) => block.columns);
  const { number } = write("title", [title]);
  if (blocks.length > 1) {
    const row = write("banner", [
      "",
      ...blocks.flatMap(({ label, columns }) => columns.map((_, at) => (at === 0 ? label : ""))),
    ]);
    let next = 2;
    for (const { length } of blocks.map((block) => block.columns)) {
      const cell = row.getCell(next);
      cell.style = {
        ...cell.style,
        alignment: { horizontal: "center", vertical: "middle", wrapText: true },
      };
      if (length > 1) sheet.mergeCells(row.number, next, row.number, next + length - 1);
      next += length;
    }
    row.height = 2 * LINE_HEIGHT;
  }
  write("banner", ["", ...columns.map(({ label }) => label)]);
  if (blocks.length > 1)
    write("banner", ["", ...columns.map(({ letter }) => (letter ? `(${letter})` : ""))]);
  for (const { role, label, cells } of lines()) write(role, [label, ...cells]).commit();
  write("text", []);
  write("text", []).commit();
  return number;
}

export async function tablesWorkbook(report: Report): Promise<Buffer> {
  const { title, facts, topics, banners, isSimulated } = report;
  const tables = topics.flatMap((topic) => crossTablesOf(topic, banners));
  const styleOf = stylesFor(report.theme.colors);
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  workbook.creator = workbook.lastModifiedBy = "Fieldlark";

  function addSheet(name: string, widths: readonly number[]) {
    const sheet = workbook.addWorksheet(name, {
      views: [{ state: "frozen", xSplit: 1, ySplit: Number(isSimulated), showGridLines: false }],
      pageSetup: { orientation: "landscape", fitToPage: true, fitToHeight: 0 },
      headerFooter: { oddHeader: isSimulated ? SIMULATED : undefined, oddFooter: "&P / &N" },
    });
    sheet.columns = widths.map((width) => ({ width }));
    if (isSimulated) lineWriter(sheet, styleOf)("warning", [SIMULATED]);
    return sheet;
  }

  const widest = tables.reduce(
    (most, { blocks }) => Math.max(most, blocks.flatMap(({ columns }) => columns).length),
    1,
  );
  const contents = addSheet("Contents", [24, 110]);
  const sheet = addSheet("Tables", [WIDTHS.label, ...Array<number>(widest).fill(WIDTHS.figure)]);
  const write = lineWriter(contents, styleOf);
  write("title", [title]);
  for (const line of [...facts, ["Made on", report.madeOn], [], ...READING_NOTES, []])
    write("text", line);

  for (const [at, table] of tables.entries()) {
    const name = `Table ${at + 1}`;
    const formula = `HYPERLINK("#Tables!A${writeTable(sheet, styleOf, table)}","${name}")`;
    write("text", [{ formula, result: name }, table.title]).getCell(1).style = styleOf(
      "link",
      0,
      2,
    );
    // Lets the rows be compressed, which would otherwise all wait in memory.
    await setImmediate();
  }
  await workbook.commit();
  return bytes;
}
