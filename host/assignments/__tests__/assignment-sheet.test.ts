import ExcelJS from "exceljs";

import { fileWith } from "../../__tests__/support";
import { readAssignmentSheet } from "../assignment-sheet";

const fields = { zip: "text", floor_m2: "number", last_visit: "date" };
const HEADER = "id,label,interviewer,address,latitude,longitude,phone,due,zip,floor_m2,last_visit";
const read = async (content) => readAssignmentSheet(fileWith(await content, "stores"), { fields });

async function workbook() {
  const book = new ExcelJS.Workbook();
  book.addWorksheet("Read me").addRow(["One row for each store."]);
  const label = { richText: [{ text: "Müller, ", font: { bold: true } }, { text: "Nord" }] };
  book
    .addWorksheet("Stores")
    .addRows([
      ["Wave 2"],
      [],
      HEADER.split(","),
      [
        ...["007", label, "anna", "Ring 1\nDresden", 51.05, 13.737, "+49 351 1234"],
        ...[new Date("2027-03-24"), "01067", { formula: "1250+0.5", result: 1250.5 }, "30.11.2026"],
      ],
      [12, "Kiosk", "ben"],
    ]);
  return Buffer.from(await book.xlsx.writeBuffer());
}

test.each([
  [
    "a clean CSV file",
    () =>
      `${HEADER}\n007,"Müller, Nord",anna,"Ring 1\nDresden",51.05,13.737,+49 351 1234,2027-03-24,01067,1250.5,2026-11-30\n12,Kiosk,ben,,,,,,,,\n`,
  ],
  [
    "Excel's German CSV file",
    () =>
      `\ufeffWave 2;;;\r\n;;;\r\n ID ;Label;INTERVIEWER;Address;Latitude;Longitude;Phone;Due;ZIP;Floor m2;Last visit\r\n007; Mu\u0308ller, Nord ;anna ;"Ring 1\nDresden";51,05;13,737;+49 351 1234;24.03.2027;01067;1.250,5;30.11.2026\r\n;;;\r\n12;Kiosk;ben\r\n`,
  ],
  [
    "text with tabs, in another order",
    () =>
      `label\tid\tinterviewer\taddress\tlatitude\tlongitude\tphone\tdue\tzip\tfloor_m2\tlast_visit\nMüller, Nord\t007\tanna\t"Ring 1\nDresden"\t51.05\t13.737\t+49 351 1234\t3/24/2027\t01067\t1,250.50\t11/30/2026\nKiosk\t12\tben`,
  ],
  ["a workbook with a title, dates, rich text and a formula", workbook],
])("%s gives the same assignments", async (_, content) => {
  const { table, entries } = await read(content());
  expect(table.problems()).toEqual([]);
  expect(entries.map(({ interviewer, details }) => ({ interviewer, ...details }))).toEqual([
    {
      ...{ interviewer: "anna", id: "007", label: "Müller, Nord", address: "Ring 1\nDresden" },
      ...{ latitude: 51.05, longitude: 13.737, phone: "+49 351 1234", due: "2027-03-24" },
      fields: { zip: "01067", floor_m2: 1250.5, last_visit: "2026-11-30" },
    },
    { interviewer: "ben", id: "12", label: "Kiosk", fields: {} },
  ]);
});

test("every wrong value is listed with its row and column", async () => {
  const rows = ["1,A,anna,,95,13,4.93511E+11,03/04/2027,,big,", "1,,,,51,,,,,,soon"];
  const { table } = await read([HEADER, ...rows].join("\n"));
  expect(
    table.problems().map((line) => /row (\d+), column \w \((\w+)\)/.exec(line).slice(1).join(" ")),
  ).toEqual([
    ...["2 latitude", "2 phone", "2 due", "2 floor_m2"],
    ...["3 label", "3 interviewer", "3 longitude", "3 last_visit", "3 id"],
  ]);
});

test("a declared field must have its column, and other columns are named as ignored", async () => {
  await expect(read("id,label,interviewer,zip\n")).rejects.toThrow(
    'lacks "floor_m2", "last_visit"',
  );
  expect((await read(`${HEADER},Adress\n`)).ignoredColumns).toEqual(["Adress"]);
});
