import { interview, matrix, multi, numeric, open, options, question, single } from "../scenario";

test("1. shows a page on a condition", () => {
  const pages = [
    single("Q1"),
    { id: "p2", showIf: "Q1 = 'a'", questions: [open("Q2")] },
    open("Q3"),
  ];
  expect(interview(pages).pass({ Q1: "a" }).remainingPages()).toEqual(["p2", "Q3"]);
  expect(interview(pages).pass({ Q1: "b" }).remainingPages()).toEqual(["Q3"]);
});

test("2. shows a question on a condition, live within its page", () => {
  const i = interview([{ id: "p", questions: [single("Q1"), open("Q2", { showIf: "Q1 = 'a'" })] }]);
  expect(i.shown()).toEqual(["Q1"]);
  expect(i.give({ Q1: "a" }).shown()).toEqual(["Q1", "Q2"]);
  expect(i.give({ Q1: "b" }).shown()).toEqual(["Q1"]);
});

test("2. skips a page whose questions are all hidden, forward and back", () => {
  const i = interview([single("Q1"), open("Q2", { showIf: "Q1 = 'a'" }), open("Q3")]);
  expect(i.pass({ Q1: "b" }).page().id).toBe("Q3");
  expect(i.back().page().id).toBe("Q1");
});

test("3. shows an option or a row on a condition", () => {
  const rows = options("a", { code: "b", showIf: "AGE >= 18" });
  const i = interview([
    numeric("AGE"),
    { id: "p", questions: [single("Q1", { options: rows }), matrix("Q2", { options: rows })] },
  ]);
  i.pass({ AGE: 30 }).give({ Q1: "b", Q2: { a: "1", b: "2" } });
  i.back().pass({ AGE: 15 });
  expect([i.codes("Q1"), i.codes("Q2")]).toEqual([["a"], ["a"]]);
  expect(i.pass().sent()).toEqual({ AGE: 15, Q1: null, Q2: { a: "1" } });
});

test("4. shows a column on a condition", () => {
  const columns = options(1, { code: 2, showIf: "Q1 = 'a'" });
  const i = interview([single("Q1"), matrix("Q2", { params: { columns } })]);
  i.pass({ Q1: "a" }).give({ Q2: { a: "1", b: "2" } });
  i.back().pass({ Q1: "b" }, {});
  expect(i.entry("Q2")).toMatchObject({ value: { a: "1" }, columnOrder: ["1"] });
});

test("5. shows a block of pages on a condition", () => {
  const pages = [single("Q1"), open("Q2"), open("Q3"), open("Q4")];
  const blocks = [{ id: "owners", pages: ["Q2", "Q3"], showIf: "Q1 = 'a'" }];
  expect(interview(pages, { blocks }).pass({ Q1: "a" }).remainingPages()).toEqual([
    "Q2",
    "Q3",
    "Q4",
  ]);
  expect(interview(pages, { blocks }).pass({ Q1: "b" }).remainingPages()).toEqual(["Q4"]);
});

test("6. jumps forward from an option or on a condition", () => {
  const first = single("Q1", { options: options("a", "b", { code: "c", goTo: "Q4" }) });
  const pages = [
    { id: "p", questions: [first], jumps: [{ if: "Q1 != 'a'", to: "Q3" }] },
    open("Q2"),
    open("Q3"),
    open("Q4"),
  ];
  const after = (Q1) => interview(pages).pass({ Q1 }).relaunch();
  expect(["a", "b", "c"].map((code) => after(code).page().id)).toEqual(["Q2", "Q3", "Q4"]);
  expect(after("c").back().page().id).toBe("p");
});

test("7. ends early as complete", () => {
  const i = interview([{ id: "p", questions: [single("Q1")], endIf: "Q1 = 'b'" }, open("Q2")]);
  expect(i.page().isLast).toBe(false);
  expect(i.give({ Q1: "b" }).page().isLast).toBe(true);
  expect(i.pass().content().outcome).toBe("complete");
  expect(i.sent()).toEqual({ Q1: "b" });
});

test("7. offers Finish ahead of a page that has nothing but the rule", () => {
  const i = interview([numeric("CUPS"), { id: "gate", endIf: "CUPS = 0" }, open("Q")]);
  expect([1, 0].map((CUPS) => i.give({ CUPS }).page().isLast)).toEqual([false, true]);
});

test("8. screens out with its own closing text, and keeps the answers", () => {
  const screener = {
    id: "p",
    questions: [numeric("AGE")],
    screenOutIf: "AGE < 18",
    closingText: "Sorry, {{AGE}} is too young.",
  };
  const i = interview([screener, open("Q2")]).give({ AGE: 16 });
  expect(i.page().isLast).toBe(false);
  expect(i.pass().content().outcome).toBe("screened_out");
  expect(i.closingText()).toBe("Sorry, 16 is too young.");
  expect(i.sent()).toEqual({ AGE: 16 });
});

test("8. screens out on a page that has nothing but the rule", () => {
  const start = () =>
    interview([numeric("AGE"), { id: "gate", screenOutIf: "AGE < 18" }, open("Q")]);
  expect(start().pass({ AGE: 17 }).content().outcome).toBe("screened_out");
  expect(start().pass({ AGE: 18 }).relaunch().back().remainingPages()).toEqual(["AGE", "Q"]);
});

test.each([
  [
    "Next, once that is confirmed",
    (i) => i.run.next({ confirmed: i.run.next().about === "ending" }),
  ],
  ["breaking off", (i) => i.run.breakOff("Left")],
])("9. keeps nothing after refused consent, on %s", (_, leave) => {
  const consent = single("OK", { options: options("yes", { code: "no", end: "no_consent" }) });
  const i = interview(
    [
      open("NAME", { namesInterview: true, carry: true }),
      question("snapshot", "PHOTO"),
      { id: "p", questions: [consent, open("Q", { required: true })] },
    ],
    {
      variables: [{ id: "copy", value: "NAME" }],
      quotas: [{ id: "named", when: "answered(NAME)" }],
    },
  );
  leave(i.pass({ NAME: "Secret" }, { PHOTO: ["secret-photo"] }).give({ OK: "no" }));
  expect(i.content()).toMatchObject({
    outcome: "screened_out",
    endReason: "no_consent",
    answers: [],
    cells: [],
  });
  const memory = i.run.remember({ balance: {}, carried: [], labels: [] });
  expect(JSON.stringify([i.content(), memory])).not.toMatch(/secret/i);
});

test("10. stops counting hidden answers down the chain, and drops them at the end", () => {
  const i = interview([
    single("Q1"),
    single("Q2", { showIf: "Q1 = 'a'" }),
    question("snapshot", "PHOTO", { showIf: "Q2 = 'a'" }),
    open("END"),
  ]);
  i.pass({ Q1: "a" }, { Q2: "a" }, { PHOTO: ["m1"] })
    .back(3)
    .pass({ Q1: "b" });
  expect(i.page().id).toBe("END");
  expect(i.content().mediaIds).toEqual(["m1"]);

  i.relaunch().back().pass({ Q1: "a" }, {});
  expect(i.view("PHOTO").value).toEqual(["m1"]);

  i.back(2).pass({ Q1: "b" }, {});
  expect(i.sent()).toEqual({ Q1: "b", END: null });
  expect(JSON.stringify(i.content())).not.toContain("m1");
});

test("11. does not return to a page that forbids it", () => {
  const i = interview([
    { id: "unaided", noReturn: true, questions: [open("Q1")] },
    open("Q2"),
    open("Q3"),
  ]);
  i.pass({}, {}).relaunch().back();
  expect(i.page()).toMatchObject({ id: "Q2", canGoBack: false });
  expect(i.run.back()).toBe(false);
});

test("12. goes on by itself after a single choice, but not on returning or for other", () => {
  const choice = single("Q1", { options: options("a", { code: "x", other: true }) });
  const i = interview([{ id: "p", autoNext: true, questions: [choice] }, open("Q2")]);
  expect(i.give({ Q1: "a" }).page().advance).toBe(true);
  expect(i.pass().back().page().advance).toBe(false);
  i.give({ Q1: "x" }).run.setOther("Q1", "x", "T");
  expect(i.page().advance).toBe(false);
});

test("13. holds Next for the least time, which a relaunch does not reset", () => {
  const i = interview([{ id: "p", text: "Read this", minSec: 10 }, open("Q2")]).wait(4);
  expect(i.refusal()).toMatch(/more time/);
  expect(i.relaunch().run.timeLeft().untilNext).toBe(6000);
  expect(i.wait(6).pass().page().id).toBe("Q2");
});

test("14. goes on after the most time, without what Next would refuse", () => {
  const questions = [
    single("Q1", { required: true }),
    question("point_allocation", "Q2", { options: options("a", "b") }),
    open("Q3"),
  ];
  const i = interview([{ id: "p", maxSec: 5, questions }, open("Q4")]);
  i.give({ Q2: { a: 90 }, Q3: "Half a th" }).wait(5);
  expect(i.run.timeLeft().untilTimeUp).toBe(0);
  expect(i.run.timeUp().status).toBe("moved");
  expect(i.page().canGoBack).toBe(false);
  expect(i.sent()).toEqual({ Q1: null, Q2: null, Q3: "Half a th", Q4: null });
});

test("14. keeps the choices and pins that were made in time", () => {
  const pins = [{ x: 0.5, y: 0.5, comment: "" }];
  const questions = [
    multi("SEEN", { params: { minChoices: 3 } }),
    question("poi", "PINS", { mediaRefs: ["pack.png"], params: { commentRequired: true } }),
  ];
  const i = interview([{ id: "p", maxSec: 5, questions }]);
  i.give({ SEEN: ["b", "a"], PINS: pins })
    .wait(5)
    .run.timeUp();
  expect(i.sent()).toEqual({ SEEN: ["b", "a"], PINS: pins });
});

test("15. shows a page of text or pictures with no question", () => {
  const i = interview([
    { id: "intro", title: "Welcome", text: "Look.", mediaRefs: ["a.png"] },
    open("Q"),
  ]);
  expect(i.page()).toMatchObject({
    title: "Welcome",
    text: [{ text: "Look." }],
    illustrations: ["a.png"],
    questions: [],
  });
  expect(i.pass().page().id).toBe("Q");
});
