import { LIMITS, reviewInterview, storedSize } from "..";
import {
  interview,
  matrix,
  multi,
  numeric,
  open,
  options,
  question,
  single,
  throughStorage,
} from "./scenario";

test("keeps the identity of whatever an answer did not change", () => {
  const questions = [
    matrix("GRID"),
    single("Q2"),
    single("Q3", { showIf: "count(GRID) > 0", rotate: "random" }),
  ];
  const i = interview([{ id: "p", questions }]).give({ GRID: { a: 1 } });
  const before = i.page();
  expect(i.page()).toBe(before);

  const after = i.give({ GRID: { a: 1, b: 2 } }).page();
  expect(after.questions[0].options).toBe(before.questions[0].options);
  expect(after.questions[0].params).toBe(before.questions[0].params);
  expect(after.questions[1]).toBe(before.questions[1]);
  expect(after.questions[2]).toBe(before.questions[2]);
});

test("moves the progress forward along the route, through loops and past hidden pages", () => {
  const pages = [
    multi("Q1"),
    open("HIDDEN", { showIf: "Q1 = 'd'" }),
    open("A"),
    open("B"),
    open("END"),
  ];
  const i = interview(pages, { blocks: [{ id: "each", pages: ["A", "B"], loop: { over: "Q1" } }] });
  const seen = [];
  for (i.give({ Q1: ["a", "b"] }); !i.run.ending(); i.pass()) seen.push(i.page());
  const progress = seen.map((page) => page.progress);
  expect(progress).toEqual([...new Set(progress)].sort());
  expect([progress[0], progress.at(-1) < 1]).toEqual([0, true]);
  expect(seen.map((page) => page.isLast)).toEqual([false, false, false, false, false, true]);
});

test("never forgets that a one-shot stimulus was shown, nor its measurement", () => {
  const flash = question("tachistoscope", "AD", {
    mediaRefs: ["ad.png"],
    showIf: "Q1 = 'a'",
    dontKnow: true,
  });
  const i = interview([single("Q1"), flash, open("END")]).pass({ Q1: "a" });
  i.run.setProgress("AD", { spent: true });
  i.give({ AD: { shownMs: 503 } })
    .back()
    .pass({ Q1: "b" })
    .relaunch()
    .back()
    .pass({ Q1: "a" });
  i.run.setMissing("AD", "dont_know");
  i.relaunch().run.setMissing("AD", null);
  expect(i.run.answer("AD", null)).toBe(false);
  expect(i.view()).toMatchObject({ progress: { spent: true }, value: { shownMs: 503 } });
});

test("refuses a value of the wrong shape or with an unknown code, and keeps the answer", () => {
  const i = interview([single("Q")]).give({ Q: "a" });
  for (const value of ["z", ["a"], { a: 1 }, NaN]) expect(i.run.answer("Q", value)).toBe(false);
  expect(i.view()).toMatchObject({ value: "a", error: "This answer does not fit the question" });
});

test("ignores a late answer for a page or a round that was left", () => {
  const i = interview([numeric("Q")], {
    blocks: [{ id: "each", pages: ["Q"], loop: { times: 2 } }],
  }).pass({ Q: 1 });
  expect(i.run.answer("Q[1]", 9)).toBe(false);
  expect(i.sent()).toEqual({ "Q[1]": 1, "Q[2]": null });
});

test("keeps an interview within Firestore's limit, with room left to finish it", () => {
  const i = interview([open("Q1"), open("Q2"), single("Q3", { required: true })]);
  i.pass({ Q1: "é".repeat(400_000) }).give({ Q2: "short" });
  expect(i.run.answer("Q2", "x".repeat(300_000))).toBe(false);
  expect(i.view()).toMatchObject({ value: "short", error: expect.stringContaining("1 MiB") });
  i.pass({ Q2: "x".repeat(100_000) }, { Q3: "a" });
  expect(storedSize(i.content())).toBeLessThan(LIMITS.interviewBytes);
});

test("takes names that every object has, and sends no half emoji", () => {
  const grid = matrix("toString", { required: true, options: options("constructor", "valueOf") });
  const i = interview([grid, open("constructor")]);
  expect(i.refusal({ toString: { valueOf: 1 } })).toBe("1 row still needs an answer");
  i.pass({ toString: { valueOf: 1, constructor: 2 } })
    .relaunch()
    .pass({ constructor: "a\ud83d" });
  expect(JSON.stringify(i.sent())).toBe(
    '{"toString":{"valueOf":"1","constructor":"2"},"constructor":"a"}',
  );
});

test("completes at once when routing hides every page", () => {
  expect(interview([open("Q", { showIf: "1 = 2" })]).content()).toMatchObject({
    outcome: "complete",
    answers: [],
  });
});

test("reviews the stored answers under the questions as they were shown", () => {
  const only = question("single", "BEST", { optionsFrom: "Q1", autoAnswer: true });
  const pages = [
    { id: "intro", text: "Hello" },
    multi("Q1", { rotate: "random" }),
    numeric("N", { text: "How many {{item}}?" }),
    only,
  ];
  const i = interview(pages, { blocks: [{ id: "each", pages: ["N"], loop: { over: "Q1" } }] });
  i.pass({}, { Q1: ["c"] }, { N: "2,5" });

  const questions = reviewInterview(i.project, throughStorage(i.content())).pages.flatMap(
    (page) => page.questions,
  );
  expect(questions).toMatchObject([
    { key: "Q1", value: ["c"], options: i.entry("Q1").order.map((code) => ({ code })) },
    { key: "N[c]", plainText: "How many C?", value: 2.5 },
    { key: "BEST", value: "c", source: "auto" },
  ]);
});
