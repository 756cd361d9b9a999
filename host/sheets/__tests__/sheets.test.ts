import { stringify } from "csv-stringify/sync";
import ExcelJS from "exceljs";
import fc from "fast-check";

import { fileWith } from "../../__tests__/support";
import { readSheets } from "./all-sheets";
import { readTable } from "../read-table";

const csv = (text) => fileWith(text, "stores.csv");

async function workbookBytes(build) {
  const workbook = new ExcelJS.Workbook();
  build(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
const xlsx = async (build) => fileWith(await workbookBytes(build), "stores.xlsx");

async function stores(file, sheet) {
  const table = await readTable(file, { required: ["id", "label"], sheet });
  const rows = table.rows.map((row) => [
    table.code(row, "id"),
    table.text(row, "label"),
    table.number(row, "floor_m2"),
    table.date(row, "due"),
  ]);
  table.throwIfProblems();
  return rows;
}

const STORES = [
  ["007", "Müller, Söhne", 1250.5, "2027-03-04"],
  ["4006381333931", "Café", 80, "2027-03-24"],
];

test.each([
  'id,label,floor_m2,due\n007,"Müller, Söhne",1250.5,2027-03-04\n4006381333931,Café,80,2027-03-24',
  "\ufeffStores, 2027\r\n\r\n ID ;Label;Floor m2;DUE\r\n007;Müller, Söhne;1.250,5;4.3.2027\r\n;;;\r\n4006381333931; Café ;80,0;24/03/2027\r\nTotal;;1.330,5;\r\n",
  'due\tid\tlabel\tfloor_m2\rMarch 4, 2027\t="007"\tMüller, Söhne\t1,250.5\r3/24/2027\t4006381333931\tCafe\u0301\t80',
  "sep=|\nid|label|floor_m2|due\n007|Müller, Söhne|1 250,5|4 Mar 2027\nid|label|floor_m2|due\n4006381333931|Café|+80|2027-03-24T00:00:00",
])("reads CSV as people save it: %j", async (text) => {
  expect(await stores(csv(text))).toEqual(STORES);
});

test("reads a workbook's dates, formulas, styled texts and padded codes", async () => {
  const file = await xlsx((workbook) => {
    workbook.addWorksheet("Read me").addRow(["The list is on the next sheet."]);
    workbook.addWorksheet("2026", { state: "hidden" }).addRows([
      ["id", "label"],
      [1, "Old"],
    ]);
    const sheet = workbook.addWorksheet("2027");
    const label = { richText: [{ text: "Müller, " }, { text: "Söhne", font: { bold: true } }] };
    sheet.addRows([
      ["Stores"],
      [],
      [null, "id", "label", "floor_m2", "due"],
      [null, 7, label, { formula: "2501/2", result: 1250.5 }, new Date("2027-03-04")],
      [null, 4006381333931, { formula: "Z1", result: "Café" }, "80", new Date("2027-03-24")],
    ]);
    sheet.getCell("B4").numFmt = "000";
  });
  expect(await stores(file)).toEqual(STORES);
  expect(await stores(file, "2026")).toEqual([["1", "Old", null, null]]);
  await expect(stores(file, "2028")).rejects.toThrow('has no sheet "2028", only "Read me"');
});

test("gives every sheet with its row numbers, and a merged cell to each of its rows", async () => {
  const file = await xlsx((workbook) => {
    const sheet = workbook.addWorksheet("survey");
    sheet.addRows([[], ["anna", { formula: "FALSE()", result: false }], [null, { error: "#N/A" }]]);
    sheet.mergeCells("A2:A3");
    workbook.addWorksheet("choices");
  });
  const rows = [
    { number: 2, cells: ["anna", false] },
    { number: 3, cells: ["anna", { error: "#N/A" }] },
  ];
  expect(await readSheets(file)).toEqual([
    { name: "survey", rows },
    { name: "choices", rows: [] },
  ]);
});

test("lists every ambiguous or damaged cell with its row and column", async () => {
  const file = csv(
    "id\tlabel\tfloor_m2\tdue\n\n4.00638E+12\tA\t1.250\t03/04/2027\n2\tB\tbig\t30.2.2027\tmore",
  );
  const { message } = await stores(file).catch((error) => error);
  expect(message.replaceAll(`${file}: `, "").split("\n")).toEqual([
    expect.stringContaining("row 4: has more cells than the header"),
    expect.stringContaining('row 3, column A (id): "4.00638E+12" has lost digits'),
    expect.stringContaining('row 3, column C (floor_m2): "1.250" can mean 1.25 or 1250'),
    expect.stringContaining(
      'row 3, column D (due): "03/04/2027" can mean 2027-04-03 or 2027-03-04',
    ),
    'row 4, column C (floor_m2): "big" is not a number',
    expect.stringContaining('row 4, column D (due): "30.2.2027" is not a date'),
  ]);
});

test.each([
  ["", "is empty"],
  ["Stores\nid,name\n1,A", 'row 2: the header lacks "label"; it has "id", "name"'],
  ["id,label,Label\n1,A,B", "row 1, column B (label): column C has the same name"],
  ['id,label\n1,"A\n2,B', "row 2: a cell begins with a quotation mark"],
  [Buffer.from("id,label\n1,Café", "latin1"), 'save it again as "CSV UTF-8"'],
  [Buffer.from("d0cf11e0a1b11ae1", "hex"), "is an Excel 97-2003 workbook"],
  [Buffer.from("504b030400", "hex"), "cannot be read; open it in a spreadsheet"],
])("says why a file cannot be used: %#", async (content, cause) => {
  await expect(stores(fileWith(content, "stores.xlsx"))).rejects.toThrow(cause);
});

test("refuses a workbook that would unpack past the limit", async () => {
  const bytes = await workbookBytes((workbook) => workbook.addWorksheet("A").addRow(["id"]));
  bytes.writeUInt32LE(2e9, bytes.indexOf("PK\x01\x02") + 24);
  await expect(readSheets(fileWith(bytes, "a.xlsx"))).rejects.toThrow("unpacks to 2 GB");
});

test("any texts come back as they were written, with any delimiter", async () => {
  const unit = fc.constantFrom(..."ab1ü,;\t\n'\" ");
  const text = fc.string({ unit, maxLength: 8 }).map((middle) => `x${middle}y`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(text, text), { minLength: 1, maxLength: 5 }),
      fc.constantFrom(",", ";", "\t"),
      async (rows, delimiter) => {
        const read = await stores(csv(stringify([["id", "label"], ...rows], { delimiter })));
        expect(read.map((row) => row.slice(0, 2))).toEqual(rows);
      },
    ),
    { seed: 25, numRuns: 200 },
  );
});
