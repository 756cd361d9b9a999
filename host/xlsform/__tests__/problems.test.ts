import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { run } from "@/host/__tests__/support";
import { checkFile } from "@/host/questionnaire/check-file";

import { convert, writeForm } from "./forms";

test("slips that ODK runs convert, and each is listed with its cell", async () => {
  const form = await convert({
    survey: `
      type          | name    | label | relevant           | calculation
      select_one yn | own-car | Car?
      text          | make    | Make  | \${own-car} = 'y'
      text          | why     | Why   | \${last} = ''
      video         | film    | Film
      calculate     | key     |       |                    | uuid()
      text          | last    | Last`,
    choices: "list_name | name | label\nyn | yes | Yes\nyn | no | No\nyn | no | Never",
  });

  expect(form.play({ own_car: "yes" }).pages).toEqual(["own_car", "why", "last"]);
  expect(form.lines).toEqual([
    'sheet "survey": row 2, column B (name): warning: changed: its id is own_car, since "own-car" is taken or cannot be an id',
    `sheet "survey": row 3, column D (relevant): warning: own-car is never 'y', so this comparison is the same for everybody`,
    'sheet "survey": row 4, column D (relevant): warning: last has not been asked at this point, so it counts as empty',
    'sheet "survey": row 5, column A (type): warning: left out: no question type does this',
    'sheet "survey": row 6, column E (calculation): warning: left out: the function uuid() has no counterpart',
    'sheet "choices": row 4, column B (name): warning: left out: the list already has the choice no',
  ]);
});

test.each([
  [
    "geoshape | plot | Plot\ncalculate | size | | | area(${plot})\ntext | q | Q | ${size} > 1",
    "row 4, column D (relevant): it reads size, and row 3 is left out",
  ],
  ["text | q | Q | ${age} > 1", "row 2, column D (relevant): no row has the name age"],
  [
    "text | q | Q | 1 +",
    "row 2, column D (relevant): `1 +` is not an expression that ODK can read",
  ],
  [
    "integer | age | Age\ntext | q | Q | ${Age} > 1",
    "row 3, column D (relevant): no row has the name Age (did you mean age?)",
  ],
  [
    "text | q | Q\ncalculate | c | | | ${q} *",
    "row 3, column E (calculation): `${q} *` is not an expression that ODK can read",
  ],
  ["intger | q | Q", 'row 2, column A (type): "intger" is not a type (did you mean integer?)'],
  ["select_one cars | q | Q", 'row 2, column A (type): the choices sheet has no list "cars"'],
  ["begin group | g | G\ntext | q | Q", "row 2, column A (type): this group has no end_group"],
  [
    "text | p | P\nrange | q | Q | | | start=5 end=5",
    "row 3, column F (parameters): min 5 is not below max 5",
  ],
])("refuses %j", async (rows, problem) => {
  const form = await convert({
    survey: `type | name | label | relevant | calculation | parameters\n${rows}`,
  });
  expect([form.project, form.lines.at(-1)]).toEqual([undefined, `sheet "survey": ${problem}`]);
});

test("an untidy workbook gives the same questionnaire as a tidy one", async () => {
  const tidy = await convert({
    survey:
      "type | name | label | required\nbegin_group | g | G\nselect_one yn | q | Q | yes\nend_group",
    choices: "list_name | name | label\nyn | 1 | Yes",
  });
  const untidy = await convert({
    Notes: "Ask the client about Q",
    "SURVEY ":
      "Draft 3\n\nRemark | TYPE | Name | Label | Required\n | Begin Group | g | G\n\nNew | Select  One yn | q | Q | TRUE\n | END GROUP",
    Choices: "List Name | Name | Label\n\nyn | 1 | Yes",
  });
  expect([untidy.lines, untidy.project]).toEqual([[], tidy.project]);
});

test("an old .xls under a new name, and a workbook that unpacks to too much, are refused", async () => {
  const large = await writeForm({
    survey: `type | label\n${`note | ${"x".repeat(30_000)}\n`.repeat(1_700)}`,
  });
  expect((await checkFile(large)).lines).toEqual([
    expect.stringMatching(/unpacks to 51.* MB, and the limit is 50 MB/),
  ]);
  writeFileSync(large, Buffer.from("d0cf11e0a1b11ae1", "hex"));
  expect((await checkFile(large)).lines).toEqual([expect.stringContaining("save it again")]);
});

test("convert needs an owner, and writes JSON that finds its pictures from another folder", async () => {
  const file = await writeForm(
    { survey: "type | name | label | image\ntext | q | Q | pack.png" },
    { "pack.png": "picture" },
  );
  const out = path.join(path.dirname(file), "json", "form.json");

  expect((await run(["convert", file, "--out", out])).error).toContain("pass --licensee");
  await run(["convert", file, "--out", out, "--licensee", "7", "--company", "acme"]);
  expect(JSON.parse(readFileSync(out, "utf8"))).toMatchObject({
    licensee: 7,
    pages: [{ questions: [{ mediaRefs: ["../pack.png"] }] }],
  });
  expect((await checkFile(out)).lines).toEqual([]);
});
