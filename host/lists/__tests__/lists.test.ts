import ExcelJS from "exceljs";
import { symlinkSync } from "node:fs";
import path from "node:path";

import { madeUpInterview } from "@/dev/made-up-interviews";
import { checkProject, neededFormat, replayCase, simulateInterview } from "@/lib/engine";
import { listItems } from "@/lib/engine/lists/file-lists";

import { definition, question } from "../../__tests__/questionnaires";
import { folderWith, run } from "../../__tests__/support";
import { createLayout } from "../../export/layout";
import { checkFile, readProject } from "../../questionnaire/check-file";

const PRODUCTS = { file: "products", code: "EAN", label: "Product" };
const CHOICE = question("P", "single", { optionsFrom: "products" });
const PRICE = { code: "price", label: "Price", type: "numeric" };

function surveyWith(products, { list = {}, questions = [CHOICE], ...parts } = {}) {
  const survey = definition(questions, { lists: { products: { ...PRODUCTS, ...list } }, ...parts });
  return path.join(folderWith({ "survey.json": survey, products }), "survey.json");
}

const itemsIn = async (products, list = {}) =>
  listItems((await readProject(surveyWith(products, { list }))).project, "products");

const manyProducts = (count) =>
  `EAN,Product\n${Array.from({ length: count }, (_, at) => `p${at},Product ${at}\n`).join("")}`;

async function workbook(rows) {
  const book = new ExcelJS.Workbook();
  book.addWorksheet("Read me").addRow(["Prices are in euros."]);
  book.addWorksheet("2027").addRows(rows);
  return Buffer.from(await book.xlsx.writeBuffer());
}

test.each([
  [
    "a clean CSV file",
    () =>
      "EAN,Product,Last price,Since,Organic,Zip\n4006381333931,Säft,8.3,2027-03-24,true,01067\n036000291452,Tea,1250,,false,10115\n",
  ],
  [
    "Excel's German CSV file",
    () =>
      "\ufeffWave 2;;;;;\r\n;;;;;\r\n ean ;PRODUCT;last_price;Since;Organic;Zip\r\n4006381333931; Sa\u0308ft ;8,30 €;24.03.2027;TRUE;01067\r\n;;;;;\r\n036000291452;Tea;1.250,00 €;;FALSE;10115\r\n",
  ],
  [
    "tabs and quoted codes",
    () =>
      'Product\tEAN\tLastPrice\tSince\tOrganic\tZip\nSäft\t="4006381333931"\t8.30\t24/03/2027\tTrue\t="01067"\nTea\t="036000291452"\t1,250\t\tFalse\t10115\n',
  ],
  [
    "a workbook with a title, a formula and a date",
    () =>
      workbook([
        ["Wave 2"],
        [],
        ["EAN", "Product", "Last price", "Since", "Organic", "Zip"],
        [
          4006381333931,
          "Säft",
          { formula: "8+0.3", result: 8.3 },
          new Date("2027-03-24"),
          true,
          "01067",
        ],
        ["036000291452", "Tea", 1250, null, false, 10115],
      ]),
  ],
])("%s gives the same list", async (_, content) => {
  expect(await itemsIn(await content())).toMatchObject([
    {
      code: "4006381333931",
      label: "Säft",
      attributes: { lastprice: 8.3, since: "2027-03-24", organic: true, zip: "01067" },
    },
    {
      code: "036000291452",
      label: "Tea",
      attributes: { lastprice: 1250, since: "", organic: false, zip: "10115" },
    },
  ]);
});

test("a label has a column for each language, and falls back to the first", async () => {
  const list = { label: { en: "Product", de: "Produkt" }, group: "Brand" };
  expect(
    await itemsIn("EAN,Product,Produkt,Brand\n1,Juice,Saft,Acme\n2,Cola,,\n", list),
  ).toMatchObject([
    { label: { en: "Juice", de: "Saft" }, group: "Acme" },
    { label: { en: "Cola", de: "Cola" }, group: undefined },
  ]);
});

test("every wrong cell is listed with its row and column", async () => {
  const rows = ["EAN,Product,Since", "4.00638E+12,Juice,", "7,,", "7,Tea,03/04/2027", ",{{P}},"];
  const { lines, valid } = await checkFile(surveyWith(rows.join("\n")));
  expect(valid).toBeUndefined();
  expect(
    lines
      .join()
      .replace(/^.*products: /gm, "")
      .split("\n")
      .sort(),
  ).toEqual([
    expect.stringMatching(/^row 2, column A \(EAN\): "4.00638E\+12" has lost digits/),
    "row 3, column B (Product): must not be empty",
    'row 4, column A (EAN): "7" is already in row 3',
    expect.stringMatching(/^row 4, column C \(Since\): "03\/04\/2027" can mean/),
    "row 5, column A (EAN): must not be empty",
    expect.stringMatching(/^row 5, column B \(Product\): .*remove the braces/),
  ]);
});

const asking = (showIf) => ({ questions: [CHOICE, question("Q", "open", { showIf })] });

test.each([
  ["a missing file", { list: { file: "other.csv" } }, /other.csv: there is no such file/],
  ["a missing column", { list: { code: "GTIN" } }, /the header lacks "GTIN"/],
  ["options without labels", { list: { label: undefined } }, /has no column "label"/],
  [
    "a file in another folder",
    { list: { file: __filename } },
    /must lie in the questionnaire's folder/,
  ],
  ["a code that the file lacks", asking("P = 'p9'"), /P has no code p9/],
  ["an attribute that the file lacks", asking("P.size > 1"), /attribute with the code size/],
  [
    "a lookup of such an attribute",
    asking("lookup(products, P, 'size') > 1"),
    /has no attribute size/,
  ],
])("check refuses %s", async (_, parts, message) => {
  expect(await run(["check", surveyWith(manyProducts(3), parts)])).toMatchObject({
    exitCode: 1,
    out: expect.stringMatching(message),
  });
});

test("a link out of the folder, an empty list and a list past the limit are refused", async () => {
  const linked = surveyWith("", { list: { file: "link" } });
  symlinkSync(__filename, path.join(path.dirname(linked), "link"));
  await expect(readProject(linked)).rejects.toThrow(/must lie in the questionnaire's folder/);
  await expect(itemsIn(manyProducts(0))).rejects.toThrow(/has no rows/);
  await expect(itemsIn(manyProducts(100_001))).rejects.toThrow(/has 100,001 rows: the limit is/);
});

test("a list from a file filters, loops and is looked up, and a device accepts it without its rows", async () => {
  const file = surveyWith("EAN,Product,Last price\n36000291452,Tea,2.5\n2,Cola,9\n3,New,\n", {
    questions: [
      question("M", "multi", { optionsFrom: { list: "products", where: "option.last_price > 0" } }),
      question("N", "numeric", { params: { max: "item.LastPrice" }, showIf: "M = 2" }),
      question("B", "barcode"),
    ],
    blocks: [{ id: "each", pages: ["page-N"], loop: { over: "M" } }],
    variables: [{ id: "WAS", value: "lookup(products, B, 'Last price')" }],
  });
  const { project, definition: written } = await readProject(file);
  const play = (N) =>
    replayCase(project, { answers: { M: ["2"], N, B: "036000291452" } }, "2027-03-28");

  expect(play(9)).toMatchObject({
    outcome: "complete",
    order: { M: ["36000291452", "2"] },
    variables: { WAS: 2.5 },
  });
  expect(Object.keys(play(10).errors)).toEqual(["N[2]"]);
  expect(await run(["simulate", file])).toMatchObject({ exitCode: 0 });
  expect(checkProject(written).problems).toEqual([]);
  expect(neededFormat(project)).toBe(2);
});

test("a grid, a multi and a loop over a long list add no column for each product", async () => {
  const { project } = await readProject(
    surveyWith(manyProducts(2000), {
      questions: [
        question("G", "matrix", { optionsFrom: "products", params: { columns: [PRICE] } }),
        question("M", "multi", { optionsFrom: "products" }),
        question("N", "numeric"),
      ],
      blocks: [{ id: "each", pages: ["page-N"], loop: { over: "M", max: 5 } }],
    }),
  );
  const { tables, read } = createLayout([{ contentHash: "hash", project }]);
  const answers = { G: { p7: { price: 1.5 }, p1999: { price: 2 } }, M: ["p3"] };
  const { rows, unplaced } = read(
    { ...madeUpInterview({ id: "i", answers }), interviewer: "anna" },
    String,
  );
  const names = (table) => tables.find(({ name }) => name === table).fields.map(({ name }) => name);

  expect(unplaced).toEqual([]);
  expect(names("interviews").slice(-3)).toEqual(["app_version", "G_count", "M_count"]);
  expect(names("G_items")).toEqual(["interview_id", "item_code", "item_label", "price"]);
  expect(rows.filter(([table]) => table.endsWith("_items"))).toEqual([
    ["G_items", ["i", "p7", "Product 7", 1.5]],
    ["G_items", ["i", "p1999", "Product 1999", 2]],
    ["M_items", ["i", "p3", "Product 3", 1]],
  ]);
});

test("a scripted or simulated interview sees the rows of its assignment alone", async () => {
  const file = surveyWith("Store,EAN,Product,Price\n01,a,Tea,1\n01,b,Cola,2\n1,a,Green tea,3\n", {
    list: { assignmentColumn: "store" },
    assignments: {},
    questions: [{ ...CHOICE, required: true }, question("Q", "open")],
    variables: [{ id: "WAS", value: "P.price" }],
  });
  const { project } = await readProject(file);
  const play = (id) =>
    replayCase(project, { assignment: { id }, answers: { P: "a" } }, "2027-03-28");

  expect(play("01")).toMatchObject({ order: { P: ["a", "b"] }, variables: { WAS: 1 } });
  expect(play("1")).toMatchObject({ order: { P: ["a"] }, variables: { WAS: 3 } });
  for (const id of ["2", undefined])
    expect(play(id)).toMatchObject({ outcome: "complete", pages: ["page-Q"] });
  expect(listItems(project, "products").map(({ label }) => label)).toEqual(["a", "Cola"]);

  const shown = [1, 2, 3, 4, 5, 6, 7, 8].map((seed) =>
    simulateInterview(project, { seed, today: "2027-03-28" }).content.answers[0].order.join(),
  );
  expect(new Set(shown)).toEqual(new Set(["a,b", "a"]));
});
