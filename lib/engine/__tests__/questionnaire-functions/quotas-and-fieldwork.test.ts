import { countsTowardQuota, EMPTY_MEMORY, fullCells, reviewInterview } from "../..";
import {
  begin,
  interview,
  matrix,
  multi,
  numeric,
  open,
  options,
  question,
  single,
} from "../scenario";

const SCREENER = [
  single("SEX", { options: options("f", "m", { code: "x", end: "screened_out" }) }),
  numeric("AGE"),
  open("MAIN"),
];
const cells = (more) => [
  {
    id: "young_women",
    label: "Women under 35",
    when: "SEX = 'f' and not AGE >= 35",
    target: 10,
    ...more,
  },
  { id: "men", when: "SEX = 'm'", target: 10 },
];

function withCounts(counts, more) {
  const quotas = cells(more);
  return interview(SCREENER, { quotas }, { fullCells: fullCells(quotas, counts) });
}

test("97, 102. counts only real completes toward a target", () => {
  const complete = interview(SCREENER).pass({ SEX: "f" }, {}, {}).content();
  const screenedOut = interview(SCREENER).pass({ SEX: "x" }).content();
  expect(countsTowardQuota({ ...complete, practice: false })).toBe(true);
  expect(countsTowardQuota({ ...complete, practice: true })).toBe(false);
  expect(countsTowardQuota({ ...screenedOut, practice: false })).toBe(false);
});

test("98. stores the cells that an interview falls in, as its answers change", () => {
  const i = withCounts({ team: { young_women: 9 } }).pass({ SEX: "f" }, { AGE: 20 });
  expect(i.content().cells).toEqual(["young_women"]);
  expect(i.back(2).pass({ SEX: "m" }, {}, {}).content().cells).toEqual(["men"]);
});

test("99. ends the interview when its cell is full, once the cell is certain", () => {
  const start = () => withCounts({ team: { young_women: 10 } }).pass({ SEX: "f" });
  expect(start().pass({ AGE: 50 }).page().id).toBe("MAIN");
  const i = start().pass({ AGE: 20 });
  expect(i.content()).toMatchObject({
    outcome: "quota_full",
    endReason: "young_women",
    cells: ["young_women"],
  });
  expect(i.sent()).toEqual({ SEX: "f", AGE: 20 });
});

test("99. lets an interview finish whose cell filled while it was paused", () => {
  const i = withCounts({})
    .pass({ SEX: "f" }, { AGE: 20 })
    .relaunch({ fullCells: ["young_women"] });
  expect(i.pass().content().outcome).toBe("complete");
});

test("99. keeps the automatic answer that decided the cell", () => {
  const main = single("MAIN", { options: [], optionsFrom: "USED", autoAnswer: true });
  const quotas = [{ id: "ours", when: "MAIN = 'a'" }];
  const i = interview([multi("USED"), main, open("WHY")], { quotas }, { fullCells: ["ours"] });
  expect(i.pass({ USED: ["a"] }).content()).toMatchObject({
    outcome: "quota_full",
    cells: ["ours"],
  });
  expect(i.sent()).toEqual({ USED: ["a"], MAIN: "a" });
});

test("100. only warns when its cell is full", () => {
  const i = withCounts({ team: { young_women: 12 } }, { whenFull: "warn" })
    .pass({ SEX: "f" })
    .give({ AGE: 20 });
  expect(i.run.next().warnings).toEqual(["The quota “Women under 35” is already full."]);
  i.run.next({ confirmed: true });
  expect(i.pass().content().outcome).toBe("complete");
});

test("101. closes a cell for an interviewer who has met their own target", () => {
  const outcomeAt = (young_women) =>
    withCounts({ team: { young_women: 5 }, own: { young_women } }, { interviewerTarget: 3 })
      .pass({ SEX: "f" }, { AGE: 20 })
      .content().outcome;
  expect([2, 3].map(outcomeAt)).toEqual([null, "quota_full"]);
});

test("103. times each page, and leaves pauses out of the duration", () => {
  const i = interview([open("Q1"), open("Q2")])
    .wait(5)
    .pass()
    .wait(2);
  i.run.setPaused(true);
  i.wait(3600).relaunch().back().wait(1).pass({}, {}).wait(60);
  expect(i.content()).toMatchObject({
    durationMs: 8000,
    pageTimes: [
      { pageId: "Q1", ms: 6000 },
      { pageId: "Q2", ms: 2000 },
    ],
  });
});

test("104. counts changes of mind, but not typing or building an answer up", () => {
  const i = interview([
    { id: "p", questions: [single("ONE"), open("TEXT"), multi("MANY"), matrix("GRID")] },
  ]);
  for (const ONE of ["a", "b", "b", "c"]) i.give({ ONE });
  for (const TEXT of ["T", "Te", "Tea"]) i.give({ TEXT });
  for (const MANY of [["a"], ["a", "b"], ["b"]]) i.give({ MANY });
  for (const GRID of [{ a: 1 }, { a: 1, b: 2 }]) i.give({ GRID });
  expect(i.content().answers.map(({ changes }) => changes)).toEqual([2, undefined, 1, undefined]);
  expect(i.relaunch().give({ TEXT: "Te" }).give({ TEXT: "T" }).entry("TEXT").changes).toBe(1);
});

test("105. flags a complete that was too fast", () => {
  const flagsAfter = (seconds, SEX) =>
    interview([SCREENER[0]], { minDurationSec: 60 }).wait(seconds).pass({ SEX }).content().flags;
  expect([flagsAfter(59, "f"), flagsAfter(60, "f"), flagsAfter(5, "x")]).toEqual([
    ["too_fast"],
    [],
    [],
  ]);
});

test("106. flags a matrix answered in a straight line", () => {
  const flagsOf = (Q) =>
    interview([matrix("Q", { flagStraightLine: true })])
      .pass({ Q })
      .content().flags;
  expect(flagsOf({ a: 2, b: 2, c: 2, d: 2 })).toEqual(["straight_line:Q"]);
  expect([flagsOf({ a: 2, b: 2, c: 2, d: 1 }), flagsOf({ a: 2, b: 2 })]).toEqual([[], []]);
});

test("107. keeps the interviewer's note, also one written after the end", () => {
  const i = interview([open("Q")]);
  i.run.setNote(" Loud hall ");
  expect(i.relaunch().pass().content().note).toBe("Loud hall");
  i.run.setNote("Partner helped");
  expect(i.content()).toMatchObject({ outcome: "complete", note: "Partner helped" });
});

test("108. names the interview by an answer, and warns of a repeat", () => {
  const first = interview([
    single("STORE", { namesInterview: true }),
    numeric("WEEK", { namesInterview: true }),
  ]);
  expect(first.pass({ STORE: "a" }, { WEEK: 12 }).content().label).toBe("A · 12");
  const second = begin(first.project, { memory: first.run.remember(EMPTY_MEMORY) }).pass({
    STORE: "a",
  });
  expect(second.give({ WEEK: 12 }).run.next().warnings).toEqual([
    expect.stringContaining("“A · 12”"),
  ]);
  expect(second.pass({ WEEK: 13 }).content().label).toBe("A · 13");
});

test("109. breaks off with a reason, and sends what is on the route, ahead of Back too", () => {
  const first = { id: "p", questions: [single("Q1"), numeric("N"), matrix("GRID")] };
  const i = interview([first, open("Q2", { showIf: "Q1 = 'a'" }), open("Q3"), open("Q4")]);
  i.pass({ Q1: "a" }, { Q2: "hidden later" }).give({ Q3: "kept" }).back(2);
  i.give({ Q1: "b", N: "1,2,3", GRID: { a: 1 } }).run.breakOff("No time");
  expect(i.content()).toMatchObject({ outcome: "broken_off", endReason: "No time" });
  expect(i.sent()).toEqual({ Q1: "b", N: null, GRID: { a: "1" }, Q3: "kept" });
  expect(i.run.answer("Q1", "c")).toBe(false);
});

test("109. sends the answers beyond a page that a changed answer has brought up", () => {
  const unseen = open("NEW", { showIf: "Q1 = 'b'", preset: "Never seen" });
  const i = interview([single("Q1"), unseen, open("Q2"), open("Q3"), open("Q4", { preset: "No" })]);
  i.pass({ Q1: "a" }, { Q2: "Kept" }).back(2).give({ Q1: "b" }).run.breakOff("");
  expect(i.sent()).toEqual({ Q1: "b", Q2: "Kept", Q3: null });
  const { pages } = reviewInterview(i.project, i.content());
  expect(pages.map(({ id }) => id)).toEqual(["Q1", "Q2", "Q3"]);
});

test("110. marks a photo that was taken earlier", () => {
  const i = interview([
    question("snapshot", "Q", { params: { maxPhotos: 2, allowEarlier: true } }),
  ]);
  i.run.answer("Q", ["old"], { takenEarlier: ["old"] });
  expect(
    i
      .relaunch()
      .pass({ Q: ["old", "new"] })
      .entry("Q"),
  ).toMatchObject({ value: ["old", "new"], takenEarlier: ["old"] });
});
