import { reviewInterview } from "..";
import {
  ABCD,
  interview,
  matrix,
  multi,
  numeric,
  open,
  options,
  OTHER,
  overSeeds,
  question,
  single,
} from "./scenario";

const age = { id: "screener", questions: [numeric("AGE")], screenOutIf: "AGE < 18" };
const quotas = [
  { id: "young", when: "AGE < 35", target: 1 },
  { id: "old", when: "AGE >= 35", target: 1 },
];

describe("a quota cell that fills up meanwhile", () => {
  const passed = () =>
    interview([age, open("A"), open("B")], { quotas }).pass({ AGE: 29 }, { A: "a" });
  const fullCells = ["young", "old"];

  test("keeps the place that the interview has passed", () => {
    for (const i of [
      passed().relaunch({ fullCells }).back(2),
      passed().back(2).relaunch({ fullCells }),
    ]) {
      i.pass({ AGE: 30 }, {}, { B: "b" });
      expect(i.content()).toMatchObject({ outcome: "complete", cells: ["young"] });
    }
  });

  test("gives no place in another cell, and asks before it ends the interview", () => {
    const i = passed().relaunch({ fullCells }).back(2).give({ AGE: 39 });
    expect(i.run.next().about).toBe("ending");
    i.run.next({ confirmed: true });
    expect(i.content()).toMatchObject({ outcome: "quota_full", endReason: "old" });
  });
});

describe("an ending that would delete answered pages", () => {
  const consent = single("OK", {
    options: options("yes", { code: "no", end: "no_consent" }, { code: "done", end: "complete" }),
  });
  const hidden = { showIf: "AGE < 99" };
  const pages = [consent, age, open("A", hidden), open("B", hidden)];
  const nearTheEnd = () => interview(pages).pass({ OK: "yes" }, { AGE: 51 }, { A: "a" });

  test.each([
    [2, { AGE: 15 }, { AGE: 51 }, "1 answered page"],
    [2, { AGE: 510 }, { AGE: 51 }, "1 answered page"],
    [3, { OK: "no" }, { OK: "yes" }, "2 answered pages"],
    [3, { OK: "done" }, { OK: "yes" }, "2 answered pages"],
  ])("asks first: %i back, %j", (steps, slip, meant, lost) => {
    const i = nearTheEnd().back(steps).give(slip).relaunch();
    expect(i.run.next()).toEqual({
      status: "warned",
      about: "ending",
      warnings: [expect.stringContaining(lost)],
    });
    i.give(meant).remainingPages();
    expect(i.sent()).toEqual({ OK: "yes", AGE: 51, A: "a", B: null });
  });

  test("asks nothing when no answer would go", () => {
    expect(interview(pages).pass({ OK: "no" }).content().endReason).toBe("no_consent");
    expect(interview(pages).pass({ OK: "yes" }, { AGE: 15 }).content().outcome).toBe(
      "screened_out",
    );
  });

  test("also asks when the page's time runs out", () => {
    const timed = {
      ...age,
      maxSec: 10,
      questions: [numeric("AGE"), open("N", { required: true })],
    };
    const i = interview([timed, open("A"), open("B")]).pass({ AGE: 51, N: "n" }, { A: "a" });
    i.back(2).give({ AGE: 15, N: null }).wait(10);
    expect(i.run.timeUp().about).toBe("ending");
    expect(i.run.next({ confirmed: true }).status).toBe("ended");
  });
});

describe("ticking more items keeps those that were asked about", () => {
  const known = multi("KNOWN", { options: options(..."abcde") });
  const FEW = { KNOWN: ["c", "d", "e"] };
  const ALL = { KNOWN: [..."abcde"] };

  test.each([
    { over: "KNOWN", max: 3 },
    { over: "KNOWN", max: 3, rotate: "random" },
    { over: { chosenIn: "KNOWN", pick: 3 } },
  ])("in a loop with %j", (loop) => {
    const blocks = [{ id: "b", pages: ["R"], loop }];
    overSeeds(8, [known, numeric("R"), open("END")], { blocks }, (i) => {
      i.pass(FEW, { R: 1 }, { R: 1 }, { R: 1 }).back(4).pass(ALL).relaunch();
      expect(i.remainingPages().sort()).toEqual(["END", "R[c]", "R[d]", "R[e]"]);
      expect(reviewInterview(i.project, i.content()).pages).toHaveLength(5);
    });
  });

  test("in the rows that a selection picks", () => {
    const grid = matrix("M", { options: [], optionsFrom: { chosenIn: "KNOWN", pick: 3 } });
    const M = { c: "1", d: "2", e: "3" };
    overSeeds(8, [known, grid, open("END")], {}, (i) => {
      i.pass(FEW, { M }).back(2).relaunch().pass(ALL).remainingPages();
      expect(i.entry("M")).toMatchObject({ value: M, order: FEW.KNOWN });
    });
  });

  test("in the pages that a block picks", () => {
    const about = [..."abcde"].map((id) => ({
      id,
      showIf: `KNOWN = '${id}'`,
      questions: [open(`W${id}`)],
    }));
    const blocks = [{ id: "some", pages: [..."abcde"], pick: 3 }];
    overSeeds(8, [known, ...about, open("END")], { blocks }, (i) => {
      i.pass(FEW, { Wc: "x" }, { Wd: "x" }, { We: "x" }).back(4).pass(ALL);
      expect(i.remainingPages()).toEqual(["c", "d", "e", "END"]);
    });
  });
});

describe("an other that is retyped after it was rated", () => {
  const pages = [
    multi("KNOWN", { options: [...ABCD, OTHER] }),
    multi("USED", { options: [], optionsFrom: "KNOWN" }),
    matrix("M", { options: [], optionsFrom: "USED" }),
    numeric("R"),
    open("END"),
  ];
  const ANSWERS = { USED: ["a", "other"], M: { a: "1", other: "2" }, "R[a]": 7, "R[other]": 9 };

  function retyped(text) {
    const i = interview(pages, { blocks: [{ id: "b", pages: ["R"], loop: { over: "KNOWN" } }] });
    const type = (whole) =>
      [...whole, ""].forEach((_, at) => i.run.setOther("KNOWN", "other", whole.slice(0, at)));
    i.give({ KNOWN: ["a", "other"] });
    type("Najjar");
    i.pass({}, { USED: ANSWERS.USED }, { M: ANSWERS.M }, { R: 7 }, { R: 9 }).back(5);
    type(text);
    return i.relaunch();
  }

  test("keeps the answers once they are said to apply, and asks only once", () => {
    const i = retyped("Najar");
    expect(i.run.next()).toMatchObject({
      about: "retyped",
      warnings: [expect.stringContaining("“Najjar” was changed to “Najar”")],
    });
    i.run.next({ keepAnswers: true });
    i.back().remainingPages();
    expect(i.sent()).toMatchObject(ANSWERS);
  });

  test("otherwise loses those answers, and no others", () => {
    const i = retyped("Lavazza");
    i.run.next({ keepAnswers: false });
    i.remainingPages();
    expect(i.sent()).toMatchObject({ USED: ["a"], "R[a]": 7, "R[other]": null });
    expect(i.sent().M).toEqual({ a: "1" });
  });

  test("asks nothing about a change of case", () => {
    expect(retyped("NAJJAR ").run.next()).toEqual({ status: "moved" });
  });

  test("keeps the text that was rated when the interview is broken off", () => {
    const i = retyped("Lavazza");
    i.run.breakOff("");
    expect([i.entry("KNOWN").other, i.sent()]).toMatchObject([{ other: "Najjar" }, ANSWERS]);
  });
});

describe("leaving a page without Next", () => {
  const checks = (rule, warn) => ({ checks: [{ rule, message: "No", warn }] });

  test.each([
    [numeric("Q", checks("Q <= PEOPLE")), 6, null],
    [numeric("Q", checks("Q <= PEOPLE", true)), 6, 6],
    [numeric("Q", checks("Q + LATER = PEOPLE")), 1, 1],
    [single("Q", checks("Q != 'a'")), "a", null],
    [open("Q", checks("length(Q) = 4")), "12345", null],
    [open("Q", { params: { mask: "9999 AA" } }), "1234", null],
    [open("Q", { params: { mask: "9999 AA" } }), "1234ab", "1234 AB"],
    [open("Q", { params: { format: "email" } }), "anna@", null],
    [open("Q", { params: { format: "phone" } }), "0171", null],
    [open("Q", { params: { maxLength: 4 } }), "12345", null],
    [open("Q", { params: { minLength: 5, maxLength: 5 } }), "123", null],
    [open("Q", { params: { minLength: 30 } }), "Too dear", "Too dear"],
    [question("barcode", "Q", { params: { formats: ["ean13"] } }), "4006381333932", null],
    [question("slidebar", "Q", checks("Q < 50")), 70, null],
  ])("sends nothing that a hard check refuses: %j", (asked, Q, sent) => {
    const pages = [{ id: "p", questions: [numeric("PEOPLE"), asked, numeric("LATER")] }];
    for (const leave of [(run) => run.breakOff(""), (run) => run.timeUp()]) {
      const i = interview(pages).give({ PEOPLE: 3, Q });
      leave(i.run);
      expect(i.sent()).toEqual({ PEOPLE: 3, Q: sent, LATER: null });
    }
  });
});

describe("a draw that answers its own question", () => {
  const drawn = single("WHO", {
    options: [],
    optionsFrom: { chosenIn: "M", pick: 1 },
    autoAnswer: true,
  });
  const winnersAfter = (answers) =>
    overSeeds(20, [multi("M"), drawn, numeric("RATING")], {}, (i) => {
      i.pass({ M: ["a"] })
        .give(answers)
        .back()
        .relaunch();
      return i
        .pass({ M: ["a", "b", "c"] })
        .relaunch()
        .sent().WHO;
    });

  test("stays once later questions are answered", () => {
    expect(new Set(winnersAfter({ RATING: 7 }))).toEqual(new Set(["a"]));
  });

  test("gives a forgotten candidate its chance until then", () => {
    expect(new Set(winnersAfter({}))).toEqual(new Set(["a", "b", "c"]));
  });
});

test("an other that is only piped into a rated question is asked about too", () => {
  const main = single("MAIN", { options: options("a", { code: "98", other: true }) });
  const i = interview([
    main,
    numeric("RATE", { text: "How good is {{MAIN}}?" }),
    numeric("AGE"),
    numeric("LAST"),
  ]);
  i.give({ MAIN: "98" }).run.setOther("MAIN", "98", "Najjar");
  i.pass({}, { RATE: 9 }, { AGE: 40 }).back().back().back();
  i.run.setOther("MAIN", "98", "Lavazza");

  expect(i.run.next()).toMatchObject({ status: "warned", about: "retyped" });
  i.run.next({ keepAnswers: false });
  expect(i.pass({}, {}, {}).sent()).toMatchObject({ RATE: null, AGE: 40 });
});
