import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import {
  add,
  FAMILY,
  members,
  PERSON,
  TRIPS,
} from "@/lib/engine/__tests__/questionnaire-functions/household";
import { file, interview, multi, numeric, open, options } from "@/lib/engine/__tests__/scenario";

import { cellText } from "../sheets/cells";
import { readSheets } from "../sheets/__tests__/all-sheets";
import { exported } from "./exported";

const sent = (i) => {
  const { answers, variables, pageTimes } = i.content();
  return [{ answers, variables, pageTimes }];
};
const lines = (rows) => [Object.keys(rows[0]), ...rows.map(Object.values)].map((row) => row.join());

test("rosters and inner loops have a row for each round, and no columns in the main table", async () => {
  const pages = [
    { id: "person", questions: [open("NAME", { personal: true }), numeric("AGE")] },
    numeric("KM"),
  ];
  const variables = [
    { id: "TOTAL", value: "sum(KM)" },
    { id: "GREETING", value: "concat('Dear ', item.NAME)" },
  ];
  const more = { blocks: [members({}, { blocks: ["trips"], variables }), TRIPS] };
  const i = interview(pages, more);
  for (const person of FAMILY) add(add(i, person), { KM: 1 }, { KM: person.AGE }).pass();
  i.run.removeRound("2");
  const { table, unplaced } = await exported({ hash: file(pages, more) }, sent(i.pass()), "csv", {
    personal: true,
  });

  expect(unplaced).toEqual([]);
  expect(Object.keys(table()[0]).filter((name) => /[A-Z]/.test(name))).toEqual([]);
  expect(lines(table("members_rounds"))).toEqual([
    "interview_id,round,round_position,AGE,TOTAL",
    "i1,1,1,41,42",
    "i1,3,2,70,71",
  ]);
  expect(lines(table("trips_rounds"))).toEqual([
    "interview_id,members_round,round,round_position,KM",
    "i1,1,1_1,1,1",
    "i1,1,1_2,2,41",
    "i1,3,3_1,1,1",
    "i1,3,3_2,2,70",
  ]);
  expect(lines(table("personal_members_rounds")).at(-1)).toBe("i1,3,2,Ines,Dear Ines");

  const { folder } = await exported({ hash: file(pages, more) }, sent(i), "xlsx");
  const sheets = await readSheets(path.join(folder, "interviews.xlsx"));
  for (const name of ["members_rounds", "trips_rounds"]) {
    const { rows } = sheets.find((sheet) => sheet.name === name);
    expect(rows.map(({ cells }) => cells.map(cellText).join())).toEqual(lines(table(name)));
  }
});

test("a loop over a list keeps its columns, and gains a table in the order asked", async () => {
  const more = {
    lists: { people: options("a", "b") },
    blocks: [
      {
        id: "each",
        pages: ["person"],
        loop: { over: "people", rotate: "reverse" },
        variables: [{ id: "ADULT", value: "AGE >= 18" }],
      },
    ],
  };
  const i = interview([PERSON], more).pass(FAMILY[0], FAMILY[1]);
  const { table, cells } = await exported({ hash: file([PERSON], more) }, sent(i));

  expect(cells("AGE_a", "AGE_b", "ADULT_a", "ADULT_b")).toEqual([["9", "41", "0", "1"]]);
  expect(lines(table("each_rounds")).slice(1)).toEqual(["i1,b,1,b,Maria,41,1", "i1,a,2,a,Tom,9,0"]);
});

test.each(["csv", "jsonl"])(
  "a loop over a personal answer does not give it away in %s",
  async (format) => {
    const pages = [
      multi("ILL", { personal: true, options: options("asthma", "gout") }),
      numeric("YEARS"),
      numeric("COST"),
      numeric("AGE"),
    ];
    const more = {
      blocks: [
        {
          id: "each",
          pages: ["YEARS"],
          loop: { over: "ILL" },
          variables: [{ id: "N", value: "1" }],
        },
        { id: "again", pages: ["COST"], loop: { over: { roundsOf: "each" } } },
      ],
      variables: [{ id: "ALL", value: "concat(each)" }],
    };
    const i = interview(pages, more).pass({ ILL: ["asthma"] }, { YEARS: 3 }, {}, { AGE: 40 });
    const request = { personal: true };
    const { folder, unplaced } = await exported(
      { hash: file(pages, more) },
      sent(i),
      format,
      request,
    );

    const naming = readdirSync(folder).filter((name) =>
      readFileSync(path.join(folder, name), "utf8").includes("asthma"),
    );
    expect(unplaced).toEqual([]);
    expect(naming.filter((name) => !name.startsWith("personal"))).toEqual([]);
    expect(naming).toContain(format === "csv" ? "personal_each_rounds.csv" : "personal.jsonl");
  },
);
