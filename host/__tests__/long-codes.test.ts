import path from "node:path";

import { file, options, single } from "@/lib/engine/__tests__/scenario";

import { checkFile } from "../questionnaire/check-file";
import { writeWorkbook } from "../sheets/write-workbook";
import { convert } from "../xlsform/__tests__/forms";
import { fileWith, folderWith } from "./support";

const [LONG, NEXT] = ["340123450000000017", "340123450000000024"];

function checkCode(written) {
  const json = JSON.stringify(file([single("Q", { options: options("CODE", 2) })]));
  return checkFile(fileWith(json.replace('"code":"CODE"', `"code":${written}`)));
}

test.each([LONG, `-${LONG}`, `1.${LONG}`, "9007199254740991", "1".padEnd(30, "0")])(
  "a JSON file keeps every digit of the code %s",
  async (code) => {
    const { valid } = await checkCode(code);
    expect(valid.project.pages[0].questions[0].options[0].code).toBe(code);
  },
);

test("a code that a spreadsheet has shortened is refused in a JSON file", async () => {
  const { valid, lines } = await checkCode("3.40123E+17");
  expect(valid).toBeFalsy();
  expect(lines.join()).toContain("code: a number of 16 or more digits");
});

test("an XLSForm keeps every digit in conditions, calculations and our own columns", async () => {
  const form = await convert({
    survey: `
      type               | name   | label   | relevant               | calculation | preset
      select_one pallets | pallet | Pallet? |                        |             | ${NEXT}
      text               | why    | Why?    | \${pallet} = ${LONG}
      calculate          | sscc   |         |                        | ${LONG}
      calculate          | third  |         |                        | round(0.333333333333333333 * 3)`,
    choices: `list_name | name | label\npallets | ${LONG} | A\npallets | ${NEXT} | B`,
  });
  expect(form.lines).toEqual([]);
  expect(form.play({ pallet: LONG }).pages).toEqual(["pallet", "why"]);
  expect(form.play({})).toMatchObject({
    pages: ["pallet"],
    answers: { pallet: NEXT },
    variables: { sscc: LONG, third: 1 },
  });
});

test("an XLSForm is refused for each cell in which Excel has rounded a number", async () => {
  const sheet = (name, header, row) => ({
    name,
    columns: header.split(" ").map((column) => ({ name: column, width: 20 })),
    rows: [[...row, Number(LONG)]],
  });
  const form = path.join(folderWith(), "form.xlsx");
  const survey = sheet("survey", "type name label default", ["text", "sscc", "Code?"]);
  survey.rows.push(["select_one pallets", "pallet", "Pallet?"]);
  const choices = sheet("choices", "list_name name label sscc", ["pallets", Number(NEXT), "A"]);
  choices.rows.push(["pallets", "b", "B", Number(LONG)]);
  await writeWorkbook(form, [survey, choices]);

  const { valid, lines } = await checkFile(form);
  expect(valid).toBeFalsy();
  for (const column of ["default", "name", "sscc"])
    expect(lines.join("\n")).toMatch(new RegExp(`\\(${column}\\): .* has lost digits`));
});
