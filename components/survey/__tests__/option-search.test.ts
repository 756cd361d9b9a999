import fc from "fast-check";

import { searchOptions } from "../basic/option-search";

const LABELS = [
  "Coca Cola",
  "Red Bull",
  "Şanlıurfa",
  "Łódź",
  "Tromsø",
  "Đà Nẵng",
  "McDonald’s",
  "Dr. Pepper",
  "7-Up",
];
const optionsOf = (labels) => labels.map((label, at) => ({ code: String(at), label }));
const search = (typed) => searchOptions(optionsOf(LABELS), typed);

test.each(
  [
    "coca-cola",
    "redbull",
    "sanliurfa",
    "lodz",
    "tromso",
    "da nang",
    "mcdonald's",
    "pepper dr",
    "७up",
  ].map((typed, at) => [typed, LABELS[at]]),
)("%s finds %s", (typed, label) => {
  expect(search(typed).map((option) => option.label)).toEqual([label]);
});

test("each keystroke in a long list finds what a look at every label finds", () => {
  const word = fc.stringMatching(/^[a-f]{1,5}$/);
  const words = fc.array(word, { minLength: 1, maxLength: 3 }).map((all) => all.join(" "));
  const options = optionsOf(fc.sample(words, { seed: 1, numRuns: 2500 }));
  const joined = ({ label }) => label.replaceAll(" ", "");

  for (const whole of fc.sample(words, { seed: 2, numRuns: 25 })) {
    for (let length = 1; length <= whole.length; length++) {
      const typed = whole.slice(0, length).split(" ");
      const holding = options.filter((option) =>
        typed.every((part) => joined(option).includes(part)),
      );
      const leading = holding.filter((option) => joined(option).startsWith(typed[0]));
      const codesOf = (found) => found.map(({ code }) => code).join();
      expect(codesOf(searchOptions(options, typed.join(" ")))).toBe(
        codesOf([...new Set([...leading, ...holding])]),
      );
    }
  }
});

test("a typed barcode finds its product, and a part of one finds labels only", () => {
  const options = [
    { code: "36000291452", label: "Tissues" },
    { code: "A7", label: "Pen 291", attributes: { barcode: "4006381333931" } },
  ];
  expect(searchOptions(options, "0 36000 29145 2")).toEqual([options[0]]);
  expect(searchOptions(options, "4006381333931")).toEqual([options[1]]);
  expect(searchOptions(options, "291")).toEqual([options[1]]);
});
