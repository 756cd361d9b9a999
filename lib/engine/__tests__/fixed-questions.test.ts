import { simulateInterview } from "..";
import {
  ABCD,
  checked,
  interview,
  matrix,
  multi,
  numeric,
  open,
  options,
  question,
  seeds,
  single,
  throughStorage,
  TODAY,
} from "./scenario";

const inLoop = (page) => ({ blocks: [{ id: "L", pages: [page], loop: { times: 3 } }] });

test("an interview is the same whatever interviews came before it", () => {
  const translated = options(
    { code: "x", label: { en: "Apple", de: "Zimt" } },
    { code: "y", label: { en: "Pear", de: "Birne" } },
  );
  const grouped = ABCD.map((option, at) => ({ ...option, group: at < 2 ? "one" : "two" }));
  const questions = [
    single("TRANSLATED", { options: translated }),
    single("SORTED", { options: translated, rotate: "alphabetical" }),
    single("LISTED", { options: [], optionsFrom: "brands", rotate: "random" }),
    single("GROUPED", { options: grouped, rotateGroups: "random" }),
    single("CARRIED", { options: [], optionsFrom: "M" }),
    single("LIKE", { orderLike: "M" }),
    single("PIPED", { options: options({ code: "p", label: "{{N}} in {{item}}" }) }),
    single("SOME", { options: options("a", { code: "b", showIf: "N > 50" }) }),
    matrix("COLUMNS", { rotateColumns: "random" }),
    numeric("LIMITED", { params: { max: "N" } }),
    numeric("PRESET", { presetFrom: "N + roundNumber" }),
    open("NEEDED", { requiredIf: "N > 50" }),
    question("best_worst", "SETS", { options: options(..."abcdefg") }),
  ];
  const project = checked(
    [
      multi("M", { required: true, rotate: "random" }),
      numeric("N", { required: true, params: { min: 1, max: 99 } }),
      { id: "p", questions },
    ],
    { languages: ["en", "de"], lists: { brands: ABCD }, ...inLoop("p") },
  );

  for (const seed of seeds(6)) {
    for (const language of seed % 2 ? ["en", "de"] : ["de", "en"]) {
      const [used, fresh] = [project, throughStorage(project)].map((copy) =>
        simulateInterview(copy, { seed, language, today: TODAY }),
      );
      expect(used.outcome).toBe("complete");
      expect([used.questions, used.content]).toEqual([fresh.questions, fresh.content]);
    }
  }
});

test("a row check judges the same answer again in each round", () => {
  const rowChecks = [{ rule: "row != roundNumber", message: "Same", warn: true }];
  const i = interview([matrix("G", { rowChecks })], inLoop("G"));
  expect(i.give({ G: { a: 2 } }).view().rowNotes).toEqual({});
  i.pass().give({ G: { a: 2 } });
  expect(i.view().rowNotes).toEqual({ a: { text: "Same", warn: true } });
});

test("a question that stays shown still follows an answer piped into its text", () => {
  const questions = [single("A"), open("B", { showIf: "answered(A)", text: "Why {{A}}?" })];
  const i = interview([{ id: "p", questions }]);
  expect(i.give({ A: "a" }).view("B").plainText).toBe("Why A?");
  expect(i.give({ A: "c" }).view("B").plainText).toBe("Why C?");
});
