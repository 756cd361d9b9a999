import path from "node:path";

import { folderWith } from "@/host/__tests__/support";
import { checkFile } from "@/host/questionnaire/check-file";
import { writeWorkbook } from "@/host/sheets/write-workbook";
import { checkCases, replayCase } from "@/lib/engine";

/** Each sheet is a text with one line for each row, and bars between its cells. */
export async function writeForm(sheets, files = {}) {
  const file = path.join(folderWith(files), "form.xlsx");
  const written = Object.entries(sheets).map(([name, text]) => {
    const [header, ...rows] = text
      .trim()
      .split("\n")
      .map((line) => line.split("|").map((cell) => cell.trim()));
    const width = Math.max(header.length, ...rows.map((row) => row.length));
    const columns = Array.from({ length: width }, (_, at) => ({
      name: header[at] ?? "",
      width: 20,
    }));
    return { name, columns, rows: rows.map((row) => row.map((cell) => cell || null)) };
  });
  await writeWorkbook(file, written);
  return file;
}

/** What `check` says of a form, and a way to play respondents through it. */
export async function convert(sheets, files?) {
  const file = await writeForm(sheets, files);
  const { lines, valid } = await checkFile(file);
  const project = valid?.project;
  return {
    project,
    lines: lines.map((line) => line.replace(`${file}, `, "")),
    question: (id) => project.pages.flatMap((page) => page.questions).find((one) => one.id === id),
    play: (answers, more = {}) =>
      replayCase(project, checkCases([{ answers, ...more }], project).cases[0], "2027-03-28"),
  };
}
