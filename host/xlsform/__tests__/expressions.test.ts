import { convert } from "./forms";

const QUESTIONS = `
  type                 | name | label | relevant | calculation
  integer              | a    | A
  integer              | b    | B
  text                 | t    | T
  date                 | d    | D
  select_one size      | s    | S
  select_multiple size | m    | M
  calculate            | both |       |          | \${a} + \${b}
  calculate            | half |       | \${a} > 9 | \${a} div 2`;
const CHOICES = `
  list_name | name | label  | litres
  size      | 01   | Sample | 0.1
  size      | 1    | Small  | 0.5
  size      | big  | Big    | 2`;
const ANSWERS = { a: 7, b: -7, t: "Ann Lee", d: "2009-03-28", s: "01", m: ["1", "big"] };

// Each line has the result with no answers at all, and with those above, as ODK's engine gives them.
const CONDITIONS = [
  ["${a} = ''", true, false],
  ["${t} != ''", false, true],
  ["${a} != 3", true, true],
  ["not(${a} > 3)", true, false],
  ["${a} = ${b}", true, false],
  ["${a} + 0 = -${b}", false, true],
  ["string-length(${t}) = 0", true, false],
  ["string-length(${m}) > 0", false, true],
  ["${both} = 'NaN'", false, false],
  ["${both} = 'NaN' or string-length(${both}) = 0", true, false],
  ["${half} = ''", true, true],
  ["boolean(${both} + 0)", false, false],
  ["count(${a}) = 1", true, true],
  ["count-selected(${m}) < 1", true, false],
  ["max(${a}, 3) >= 3", false, true],
  ["${s} = 1", false, true],
  ["${s} = '1'", false, false],
  ["${m} = 'big'", false, false],
  ["selected (${m}, ‘big’) AND not(selected(${m}, “01”))", false, true],
  ["contains(${t}, 'ann')", false, false],
  ["starts-with(${t}, 'Ann') and ends-with(${t}, 'Lee')", false, true],
  ["regex(${t}, '^\\d*$')", true, false],
  ["${d} <= today() - 18 * 365.25", false, false],
  ["${d} + 1 = date('2009-03-29')", false, true],
  ["coalesce(${a}, ${b}) = ''", true, false],
  ["if(${a} > 3, ${b}, '') != ''", false, true],
];

const CALCULATIONS = [
  ["coalesce(${a}, 0) + 1", 1, 8],
  ["${b} mod 3", null, -1],
  ["int(${b} div 2)", null, -3],
  ["round(pow(${a}, 2) div 3, 2)", null, 16.33],
  ["concat(${t}, '/', ${a})", "/", "Ann Lee/7"],
  ["substr(${t}, 1, 3)", null, "nn"],
  ["substr(${t}, -3, -1)", null, "Le"],
  ["substr(${t}, ${b} + 5)", null, "ee"],
  ["max(${t}, ${a})", null, null],
  ["${d} - concat('2009-03-0', ${a})", null, 21],
  ["decimal-date-time(concat('1970-01-0', ${a}))", null, 6],
  ["substring-after(${t}, ' ')", null, "Lee"],
  ["selected-at(${m}, 1)", null, "big"],
  ["jr:choice-name(${s}, '${s}')", null, "Sample"],
  ["instance('size')/root/item[name = ${s}]/litres * 10", null, 1],
  ["format-date(${d}, '%e.%m.%Y')", null, "28.03.2009"],
  ["if(${a} > 3, 'many', '')", null, "many"],
];

let results;
beforeAll(async () => {
  const survey = [
    QUESTIONS,
    ...CONDITIONS.map(([condition], at) => `note | if${at} | Shown | ${condition}`),
    ...CALCULATIONS.map(([calculation], at) => `calculate | value${at} | | | ${calculation}`),
  ].join("\n");
  const form = await convert({ survey, choices: CHOICES });
  expect(form.lines).toEqual([]);
  results = [form.play({}), form.play(ANSWERS)];
});

test.each(CONDITIONS.map((line, at) => [...line, at]))("%s", (_, ofBlanks, ofAnswers, at) => {
  expect(results.map(({ pages }) => pages.includes(`if${at}`))).toEqual([ofBlanks, ofAnswers]);
});

test.each(CALCULATIONS.map((line, at) => [...line, at]))("%s", (_, ofBlanks, ofAnswers, at) => {
  expect(results.map(({ variables }) => variables[`value${at}`])).toEqual([ofBlanks, ofAnswers]);
});

test("random() is fair, and fixed by the interview's seed", async () => {
  const form = await convert({
    survey: `
      type      | name | label | relevant      | calculation
      calculate | draw |       |               | once(random())
      text      | all  | All
      note      | some | Some  | \${draw} < 0.25`,
  });
  const isAsked = (seed) => form.play({}, { seed }).pages.includes("some");
  const seeds = Array.from({ length: 400 }, (_, seed) => seed);
  expect(seeds.filter(isAsked).length / 400).toBeCloseTo(0.25, 1);
  expect(seeds.filter(isAsked)).toEqual(seeds.filter(isAsked));
});
