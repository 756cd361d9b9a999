import { meaningChanges } from "../publish/meaning-changes";
import { requireValid } from "../questionnaire/require-valid";
import { definition, options, question } from "./questionnaires";

const changes = (before, after) =>
  meaningChanges(
    requireValid(definition([before].flat())),
    requireValid(definition([after].flat())),
  );
const choice = (...labels) => question("Q1", "single", { options: options(...labels) });
const withOption = (facts) =>
  question("Q1", "single", { options: [{ code: 1, label: "Yes", ...facts }] });
const withParams = (type, params) => question("Q1", type, { params });

test.each([
  [choice("Cola", "Soda"), choice("Cola", "Tea"), 'question Q1, code 2: "Soda" becomes "Tea"'],
  [choice("18–24"), choice("18–29"), 'question Q1, code 1: "18–24" becomes "18–29"'],
  [
    choice("Cola"),
    { ...choice("Cola"), type: "multi" },
    'question Q1, type: "single" becomes "multi"',
  ],
  [
    choice("Cola"),
    { ...choice("Cola"), text: "Which not?" },
    'question Q1, text: "Question Q1" becomes "Which not?"',
  ],
  [
    withParams("scale", { min: 1, max: 5 }),
    withParams("scale", { min: 1, max: 7 }),
    'question Q1, max: "5" becomes "7"',
  ],
  [withParams("scale", {}), withParams("scale", { max: 7 }), 'question Q1, max: "5" becomes "7"'],
  [
    withParams("numeric", { unit: "km" }),
    withParams("numeric", { unit: "miles" }),
    'question Q1, unit: "km" becomes "miles"',
  ],
  [
    withOption({ points: 2 }),
    withOption({ points: 5 }),
    'question Q1, points of code 1: "2" becomes "5"',
  ],
  [
    withOption({ attributes: { region: "north" } }),
    withOption({ attributes: { region: "east" } }),
    'question Q1, region of code 1: "north" becomes "east"',
  ],
])("a new meaning is found (%#)", (before, after, change) => {
  expect(changes(before, after)).toEqual([change]);
});

test("a split's group that stands for something else is found", () => {
  const priced = (label) => {
    const groups = [{ code: "low", label }, { code: "high" }];
    return requireValid(definition([choice("Cola")], { splits: [{ id: "PRICE", groups }] }));
  };
  expect(meaningChanges(priced("€4.99"), priced("€5.49"))).toEqual([
    'split PRICE, group low: "€4.99" becomes "€5.49"',
  ]);
});

test.each([
  ["an added option and question", choice("Cola"), [question("Q0", "open"), choice("Cola", "Tea")]],
  ["a removed option", choice("Cola", "Tea"), choice("Cola")],
  [
    "another order",
    choice("Cola", "Tea"),
    question("Q1", "single", { options: options("Cola", "Tea").reverse() }),
  ],
  ["case and a full stop", choice("cola."), choice("Cola")],
  [
    "a wider limit on a typed number",
    withParams("numeric", { max: 10 }),
    withParams("numeric", { max: 99 }),
  ],
])("%s changes no meaning", (_name, before, after) => {
  expect(changes(before, after)).toEqual([]);
});
