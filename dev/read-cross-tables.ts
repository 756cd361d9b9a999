import ExcelJS from "exceljs";

type Cells = (string | number | null)[];

/**
 * Reads a report's tables.xlsx, for tests. The function that it returns takes the beginning of a
 * table's title, perhaps a heading, and a row's label. It gives that row's lines, one cell a column.
 */
export async function readCrossTables(file: string) {
  const sheet = (await new ExcelJS.Workbook().xlsx.readFile(file)).getWorksheet("Tables");
  const lines = (sheet?.getRows(1, sheet.rowCount) ?? []).map((row) => ({
    label: row.getCell(1).text,
    cells: Array.from({ length: row.cellCount - 1 }, (_, at) => row.getCell(at + 2).value) as Cells,
  }));

  return (title: string, ...labels: string[]) => {
    let at = lines.findIndex(({ label }) => label.startsWith(title));
    for (const label of labels)
      if (at >= 0) at = lines.findIndex((line, place) => place > at && line.label === label);
    if (at < 0) throw new Error(`${file} has no row ${[title, ...labels].join(" > ")}`);

    const baseAt = lines.findLastIndex(
      ({ label }, place) => place < at && /^(Base|Base from here|All who were asked)$/.test(label),
    );
    const [first, ...below] = lines.slice(at, at + 6);
    const take = (kind: string) =>
      below[0]?.label === "" && below[0].cells.some((cell) => typeof cell === kind)
        ? below.shift()?.cells
        : undefined;
    const [shares, letters] = [take("number"), take("string")];
    const [deviations, from, to] = below.map(({ cells }) => cells);
    return {
      bases: lines[baseAt]?.cells,
      marks: lines[baseAt + 1]?.label.startsWith("*") ? lines[baseAt + 1]?.cells : undefined,
      values: shares ?? first?.cells,
      letters,
      ...(shares ? { counts: first?.cells } : { deviations, from, to }),
    };
  };
}
