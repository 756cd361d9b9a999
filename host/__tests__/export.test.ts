import ExcelJS from "exceljs";
import fc from "fast-check";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { randomInterview } from "@/dev/made-up-interviews";
import { sampleFile, sampleNames } from "@/host/samples-folder";
import { QUESTION_TYPE_NAMES } from "@/lib/engine";

import { writeDataSet } from "../export/data-set";
import { createLayout } from "../export/layout";
import { createNamer } from "../export/unique-names";
import { readProject } from "../questionnaire/check-file";
import { exported } from "./exported";
import { definition, options, question } from "./questionnaires";
import { folderWith } from "./support";

test("not asked, not chosen, don't know, skipped and 0 stay distinct", async () => {
  const hash = definition([
    question("Q1", "multi", {
      dontKnow: true,
      options: [...options("A", "B"), { code: 98, label: "Other", other: true }],
    }),
    question("Q2", "numeric", { noAnswer: true }),
  ]);
  const { cells } = await exported({ hash }, [
    {
      answers: [
        { questionId: "Q1", value: ["98", "1"], other: { 98: "Tea" } },
        { questionId: "Q2", value: 0 },
      ],
    },
    { answers: [{ questionId: "Q1", value: ["1"], order: ["1", "98"] }] },
    {
      answers: [
        { questionId: "Q1", value: null, missing: "dont_know" },
        { questionId: "Q2", value: null, missing: "refused" },
      ],
    },
    { answers: { Q2: null } },
  ]);

  expect(cells("Q1_1", "Q1_2", "Q1_98", "Q1_98_text", "Q2")).toEqual([
    ["1", "0", "1", "Tea", "0"],
    ["1", "", "0", "", ""],
    ["[dont_know]", "[dont_know]", "[dont_know]", "[dont_know]", "[refused]"],
    ["", "", "", "", "[skipped]"],
  ]);
});

test("the price of a product that is not listed was not asked", async () => {
  const columns = [
    { code: "listed", label: "Listed", type: "yes_no" },
    { code: "price", label: "Price", type: "numeric", onlyIf: "listed", optional: true },
  ];
  const hash = definition([
    question("Q1", "matrix", { options: options("A", "B", "C"), params: { columns } }),
  ]);
  const { cells } = await exported({ hash }, [
    {
      answers: {
        Q1: { 1: { listed: true, price: 1.5 }, 2: { listed: false }, 3: { listed: true } },
      },
    },
  ]);

  expect(cells("Q1_1_price", "Q1_2_listed", "Q1_2_price", "Q1_3_price")).toEqual([
    ["1.5", "0", "", "[skipped]"],
  ]);
});

test("each loop round has its columns, and marks a table of their own", async () => {
  const hash = definition([question("Q1", "poi", { mediaRefs: ["pack.jpg"] })], {
    lists: { packs: options("Tin", "Bag") },
    blocks: [{ id: "each", pages: ["page-Q1"], loop: { over: "packs" } }],
  });
  const marks = [
    { x: 0, y: 0.5, comment: "Logo" },
    { x: 1, y: 0.25, comment: "Lid" },
  ];
  const { cells, table } = await exported({ hash }, [
    { answers: [{ questionId: "Q1", round: "2", value: marks }] },
  ]);

  expect(cells("Q1_1_marks", "Q1_2_marks")).toEqual([["", "2"]]);
  expect(table("Q1_marks")).toEqual([
    { interview_id: "i1", round: "2", x: "0", y: "0.5", comment: "Logo" },
    { interview_id: "i1", round: "2", x: "1", y: "0.25", comment: "Lid" },
  ]);
});

test("versions line up by id and code, and the codebook shows a changed label", async () => {
  const versions = {
    new: definition(
      [
        question("Q2", "open"),
        question("Q1", "multi", { options: options("Cola", "Tonic", "Tea") }),
      ],
      { version: 2 },
    ),
    old: definition([
      question("Q1", "multi", { options: options("Cola", "Soda") }),
      question("Q2", "numeric"),
      question("Q3", "open"),
    ]),
  };
  const { cells, table } = await exported(versions, [
    { contentHash: "old", answers: { Q1: ["2"], Q2: 5, Q3: "gone" } },
    { contentHash: "new", answers: { Q1: ["1"], Q2: "five" } },
  ]);

  expect(cells("Q1_1", "Q1_2", "Q1_3", "Q2__2", "Q2", "Q3")).toEqual([
    ["0", "1", "", "", "5", "gone"],
    ["1", "0", "0", "five", "", ""],
  ]);
  expect(table("codebook")).toContainEqual({
    table: "interviews",
    column: "Q1_2",
    question: "Q1",
    type: "multi",
    label: "Question Q1 – Tonic [version 1: Question Q1 – Soda]",
    value: "1",
    value_label: "Chosen",
  });
});

test.each([
  [{ contentHash: "unknown" }, /not in the archive/],
  [{ answers: { Q9: "1" } }, /answer to Q9/],
  [{ answers: { Q1: { odd: true } } }, /answer to Q1/],
  [{ answers: { Q1: ["1", "7"] } }, /answer to Q1/],
  [{ answers: [{ questionId: "Q1", value: ["1"], other: { 1: "text" } }] }, /answer to Q1/],
  [{ variables: { SCORE: 1 } }, /variable SCORE/],
])("what has no column is reported and keeps its row: %j", async (parts, cause) => {
  const hash = definition([question("Q1", "multi", { options: options("A") })]);
  const { unplaced, cells } = await exported({ hash }, [parts, { answers: { Q1: ["1"] } }]);

  expect(unplaced).toEqual([expect.stringMatching(cause)]);
  expect(cells("interview_id")).toEqual([["i1"], ["i2"]]);
});

describe("respondents' text stays text", () => {
  const hash = definition([
    question("Q1", "open"),
    question("Q2", "numeric", { params: { min: -9 } }),
  ]);
  const FORMULAS = ["=1+1", "+49 170", "-2+3", "@SUM(A1)"];
  const OTHERS = ['say "hi", twice', "two\nlines", "😀 مرحبا", "007", "a\u2028b <&>"];
  const interviews = [...FORMULAS, ...OTHERS].map((Q1) => ({ answers: { Q1, Q2: -5 } }));

  test("in CSV", async () => {
    const { cells, folder } = await exported({ hash }, interviews);

    expect(cells("Q1", "Q2")).toEqual(
      [...FORMULAS.map((text) => `'${text}`), ...OTHERS].map((text) => [text, "-5"]),
    );
    expect(readFileSync(path.join(folder, "interviews.csv"), "utf8")).toMatch(
      /^\ufeff"interview_id",/,
    );
  });

  test("in XLSX", async () => {
    const { folder } = await exported({ hash }, interviews, "xlsx");
    const { worksheets } = await new ExcelJS.Workbook().xlsx.readFile(
      path.join(folder, "interviews.xlsx"),
    );
    const rows = worksheets[0].getSheetValues().slice(2);

    expect(rows.map((row) => row.slice(-2))).toEqual(
      [...FORMULAS, ...OTHERS].map((text) => [text, -5]),
    );
    expect(worksheets.map(({ name }) => name)).toEqual([
      "interviews",
      "codebook",
      "answer_details",
      "page_times",
    ]);
  });
});

test("a day is a date in XLSX, so that it sorts and groups", async () => {
  const hash = definition([question("Q1", "date")]);
  const { folder } = await exported({ hash }, [{ answers: { Q1: "2027-03-01" } }], "xlsx");
  const book = await new ExcelJS.Workbook().xlsx.readFile(path.join(folder, "interviews.xlsx"));
  const row = book.worksheets[0].getRow(2);

  expect(row.values.at(-1)).toEqual(new Date("2027-03-01T00:00:00Z"));
  expect(row.getCell(row.cellCount).numFmt).toBe("yyyy-mm-dd");
});

test.each([
  [["1", "1.5", "-0.5"], Number],
  [["10", "01"], String],
  [["1", "1.50", "1e3"], String],
])("the codes %j are all numbers or all text in XLSX", async (codes, typed) => {
  const hash = definition([
    question("Q1", "single", { options: codes.map((code) => ({ code, label: code })) }),
  ]);
  const { folder } = await exported(
    { hash },
    codes.map((Q1) => ({ answers: { Q1 } })),
    "xlsx",
  );
  const book = await new ExcelJS.Workbook().xlsx.readFile(path.join(folder, "interviews.xlsx"));
  const cells = book.worksheets[0].getRows(2, codes.length).map((row) => row.values.at(-1));

  expect(cells).toEqual(codes.map(typed));
});

test("every answer of every type in the samples reaches a column", async () => {
  const typesSeen = new Set();
  for (const name of sampleNames()) {
    const { project } = await readProject(sampleFile(name));
    const layout = createLayout([{ contentHash: "hash", project }]);
    const parts = [layout, layout.personal()];

    for (let seed = 1; seed <= 12; seed++) {
      const interview = { ...randomInterview(project, seed), interviewer: "anna" };
      const filled = parts.flatMap(({ read, tables }) => {
        const { rows, unplaced } = read(interview, (mediaId) => mediaId);
        expect(unplaced).toEqual([]);
        return rows.flatMap(([table, row]) =>
          tables
            .find(({ name }) => name === table)
            .fields.filter((_, index) => typeof row[index] !== "object")
            .flatMap((field) => field.question ?? []),
        );
      });

      expect(filled.map(({ id }) => id)).toEqual(
        expect.arrayContaining(
          interview.answers
            .filter(({ value }) => value !== null)
            .map(({ questionId }) => questionId),
        ),
      );
      for (const { type } of filled) typesSeen.add(type);
    }
  }
  expect(QUESTION_TYPE_NAMES.filter((type) => !typesSeen.has(type))).toEqual(["note"]);
});

test("a failed export leaves the one before it as it was", async () => {
  const folder = folderWith({ "interviews.csv": "earlier" });
  const failing = writeDataSet({ layout: createLayout([]), format: "csv", folder }, () =>
    Promise.reject(new Error("connection lost")),
  );

  await expect(failing).rejects.toThrow("connection lost");
  expect(readdirSync(folder)).toEqual([".fieldlark-export", "interviews.csv"]);
  expect(readFileSync(path.join(folder, "interviews.csv"), "utf8")).toBe("earlier");
});

test("any ids give distinct names that SPSS accepts", () => {
  const id = fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 80, size: "max" }),
    fc.constantFrom("to", "Q1", "q1", "Q1__2", "1", "ü".repeat(40)),
  );
  fc.assert(
    fc.property(fc.array(id, { maxLength: 20 }), (ids) => {
      const names = ids.map(createNamer(64));
      expect(new Set(["to", ...names.map((name) => name.toLowerCase())]).size).toBe(ids.length + 1);
      for (const name of names) {
        expect(name).toMatch(/^\p{L}([\p{L}\d_]*[\p{L}\d])?$/u);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(64);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
