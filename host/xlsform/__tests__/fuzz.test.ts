import fc from "fast-check";

import { checkProject, simulateInterview } from "@/lib/engine";
import { FUNCTIONS } from "@/lib/engine/expressions/functions";

import { ODK_FUNCTIONS } from "../xpath/functions";
import { convert } from "./forms";

/** FUZZ_RUNS=20000 searches for some minutes, from a new seed. */
const longRuns = Number(process.env.FUZZ_RUNS);
const runs = (numRuns) => (longRuns ? { numRuns: longRuns } : { numRuns, seed: 27 });
jest.setTimeout(30 * 60_000);

const play = (project) =>
  simulateInterview(project, { seed: 1, today: "2027-03-28", fullCells: [] });

function expressions(values, operators, functions) {
  const { any } = fc.letrec((tie) => ({
    any: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(...values),
      fc
        .tuple(tie("any"), fc.constantFrom(...operators), tie("any"))
        .map((parts) => `(${parts.join(" ")})`),
      fc
        .tuple(fc.constantFrom(...functions), fc.array(tie("any"), { maxLength: 3 }))
        .map(([name, args]) => `${name}(${args})`),
    ),
  }));
  const typo = fc
    .tuple(any, fc.nat(30), fc.constantFrom(..."()[]'\",.$-\\{ “"))
    .map(([text, at, sign]) => text.slice(0, at) + sign + text.slice(at + 1));
  return fc.oneof({ weight: 29, arbitrary: any }, { weight: 1, arbitrary: typo });
}

test("any expression of our own is refused by check, or runs", () => {
  const ours = expressions(
    [
      "N",
      "T",
      "M",
      "M.a",
      "M[T]",
      "list",
      "today",
      "0",
      "-2.5",
      "1e308",
      "''",
      "'a'",
      "'2027-02-30'",
      "[1,'a']",
      "true",
      "not N",
      "constructor",
    ],
    ["+", "-", "*", "/", "=", "!=", "<", ">=", "in", "and", "or"],
    Object.keys(FUNCTIONS),
  );
  const questions = [
    { id: "N", type: "numeric", text: "N" },
    { id: "T", type: "open", text: "T" },
    { id: "M", type: "multi", text: "M", optionsFrom: "list" },
  ];
  const header = {
    id: "p",
    licensee: 1,
    company: "c",
    title: "P",
    fieldStart: "2027-01-01",
    fieldEnd: "2027-12-31",
  };
  fc.assert(
    fc.property(ours, (value) => {
      const pages = [
        { id: "first", questions },
        { id: "last", text: `{{${value}}}` },
      ];
      const checked = checkProject({
        ...header,
        lists: { list: [{ code: "a", label: "A" }] },
        variables: [{ id: "V", value }],
        pages,
      });
      if (!checked.ok) return expect(checked.problems[0].severity).toBe("error");
      const { variables, outcome } = play(checked.project).content;
      expect([outcome, JSON.parse(JSON.stringify(variables))]).toEqual(["complete", variables]);
    }),
    runs(500),
  );
});

const xpaths = expressions(
  [
    "${n}",
    "${t}",
    "${s}",
    "${m}",
    "${d}",
    "${c}",
    "${k}",
    "${r}",
    "${r}[k > 1]/k",
    "${last}",
    ".",
    "..",
    "../k",
    "name",
    "0",
    "2.5",
    "''",
    "'a'",
    "'NaN'",
    "'2027-03-01'",
    "today()",
  ],
  ["+", "-", "*", "div", "mod", "=", "!=", "<", ">=", "and", "or"],
  [...Object.keys(ODK_FUNCTIONS), "position", "indexed-repeat", "once", "pulldata", "uuid"],
);

test("the converter writes only expressions that check accepts, whatever the form says", () =>
  fc.assert(
    fc.asyncProperty(fc.array(xpaths, { minLength: 7, maxLength: 7 }), async (cells) => {
      const form = await convert({
        survey: `
          type | name | label | calculation | constraint | required | default | repeat_count
          integer | n | N
          text | t | T
          date | d | D | | ${cells[0]}
          select_one list | s | S | | | ${cells[1]}
          select_multiple list | m | M | | ${cells[2]}
          calculate | c | | ${cells[3].replaceAll("${c}", "${n}")}
          begin repeat | r | R | | | | | 2
          integer | k | K | | ${cells[4]}
          calculate | inner | | ${cells[5]}
          end repeat
          text | last | \${c} \${inner} | | ${cells[6]}`,
        choices: "list_name | name | label\nlist | a | A\nlist | 2 | Two",
      });
      const errors = form.lines.filter((line) => !line.includes("warning: "));
      // ODK refuses these too.
      const isBroken = errors.some((line) =>
        /ODK can read|no row has the name|pattern cannot be used|cycle|circle/.test(line),
      );
      expect(isBroken ? [] : errors).toEqual([]);
      if (form.project) expect(play(form.project).content.answers.length).toBeGreaterThan(0);
    }),
    runs(60),
  ));

test("any jumble of rows converts, or is refused with its place", () => {
  const type = fc.constantFrom(
    "text",
    "integer",
    "note",
    "calculate",
    "select_one list or_other",
    "select_one ${k}",
    "rank list",
    "dateTime",
    "range",
    "begin group",
    "end group",
    "begin repeat",
    "end repeat",
    "start",
    "",
  );
  const sometimes = (cells) =>
    fc.oneof({ weight: 4, arbitrary: fc.constant("") }, { weight: 1, arbitrary: cells });
  const name = fc.constantFrom(..."ntsmdckr", "last", "option", "today", "__proto__", "1 a");
  const row = fc.tuple(
    type,
    name,
    fc.constantFrom("Label", "${n}", "", "{{"),
    sometimes(fc.constant("field-list")),
    ...Array(5).fill(sometimes(xpaths)),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 8 }), async (rows) => {
      const header =
        "type | name | label | appearance | relevant | calculation | choice_filter | default | repeat_count\ntext | first | First";
      const survey = [header, ...rows.map((cells) => cells.join(" | "))].join("\n");
      const form = await convert({ survey, choices: "list_name | name\nlist | a\nlist | a" });
      expect(form.lines.filter((line) => !/^sheet "\w+": row \d+/.test(line))).toEqual([]);
      expect(form.project ? play(form.project).content.answers : form.lines).not.toEqual([]);
    }),
    runs(100),
  );
});
