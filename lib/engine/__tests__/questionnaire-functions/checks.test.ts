import {
  ABCD,
  interview,
  matrix,
  multi,
  NONE_OF_THESE,
  numeric,
  open,
  options,
  OTHER,
  question,
  single,
} from "../scenario";

/** The value that is sent for this answer, or the message with which Next refuses it. */
function outcomeOf(asked, answer) {
  const i = interview([asked]).give({ Q: answer });
  return i.run.next().status === "ended" ? i.sent().Q : `refused: ${i.view().error}`;
}

test("64. requires an answer, in every row of a matrix", () => {
  expect(outcomeOf(open("Q", { required: true }), "  \n")).toBe(
    "refused: Please answer this question",
  );
  expect(outcomeOf(multi("Q", { required: true }), [])).toMatch(/^refused/);
  expect(outcomeOf(numeric("Q", { required: true }), 0)).toBe(0);
  expect(outcomeOf(matrix("Q", { required: true }), { a: 1, b: 1 })).toBe(
    "refused: 2 rows still need an answer",
  );
  expect(outcomeOf(matrix("Q"), { a: 1 })).toEqual({ a: "1" });
});

test("65. requires an answer on a condition, and drops the message once it is put right", () => {
  const i = interview([
    { id: "p", questions: [single("Q1"), open("Q2", { requiredIf: "Q1 = 'a'" })] },
  ]);
  expect(i.refusal({ Q1: "a" })).toMatch(/answer/);
  expect(i.give({ Q1: "b" }).view("Q2")).toMatchObject({ required: false, error: null });
});

test("66. keeps a number within its limits, both included", () => {
  const age = numeric("Q", { params: { min: 0, max: 10 } });
  expect([0, 10].map((n) => outcomeOf(age, n))).toEqual([0, 10]);
  for (const n of [-0.01, "10,01"])
    expect(outcomeOf(age, n)).toBe("refused: Enter a number from 0 to 10");
});

test("67. takes limits from earlier answers, and has none while they are unanswered", () => {
  const pages = [numeric("ALL"), numeric("Q", { params: { max: "ALL - 1" } })];
  expect(interview(pages).pass({ ALL: 4 }).refusal({ Q: 4 })).toBe("Enter at most 3");
  expect(interview(pages).pass({}, { Q: 4 }).sent().Q).toBe(4);
});

test.each([
  ["2,5", undefined, 2.5],
  [" 2.50 ", undefined, 2.5],
  [",5", undefined, 0.5],
  ["-0", undefined, 0],
  ["٢٫٥", undefined, 2.5],
  ["25.000", undefined, expect.stringContaining("at most 2 decimals")],
  [2.555, undefined, expect.stringContaining("at most 2 decimals")],
  ["2,0", 0, expect.stringContaining("whole number")],
  ["1,2,3", undefined, "refused: “1,2,3” is not a number"],
  ["1e3", undefined, "refused: “1e3” is not a number"],
  ["12345678901234567", 0, "refused: Enter at most 15 digits"],
])("68. reads %p with %p decimals", (typed, decimals, expected) => {
  expect(outcomeOf(numeric("Q", { params: { decimals } }), typed)).toEqual(expected);
});

test.each([
  ["number", numeric("Q", { params: { min: 1, max: "N" } })],
  ["whole number", numeric("Q", { params: { min: 0.2, max: "N + 0.5", decimals: 0 } })],
  ["day", question("date", "Q", { params: { min: "today + 1", max: "today + N" } })],
  ["choice", multi("Q", { params: { maxChoices: "N" } })],
  ["text", open("Q", { params: { maxLength: "N" } })],
])("67. skips a question whose limits leave no %s to give", (_name, asked) => {
  const pagesAfter = (N) =>
    interview([numeric("N"), asked])
      .pass({ N })
      .remainingPages();
  expect([pagesAfter(0), pagesAfter(1)]).toEqual([[], ["Q"]]);
});

test("67. asks for no more than the limits allow", () => {
  const columns = options(
    { code: "listed", type: "yes_no" },
    { code: "facings", type: "numeric", min: 2, max: "N" },
  );
  const i = interview([
    numeric("N"),
    multi("TOP", { params: { minChoices: 2, maxChoices: "N" } }),
    matrix("SHELF", { required: true, options: options("a"), params: { columns } }),
  ]);
  i.pass({ N: 1 }, { TOP: ["a"] }, { SHELF: { a: { listed: true } } });
  expect(i.content().outcome).toBe("complete");
});

test("68. keeps what was typed through Back and a relaunch, and sends the number", () => {
  const i = interview([numeric("Q"), open("END")]);
  expect(i.give({ Q: "1,2,3" }).relaunch().view().value).toBe("1,2,3");
  expect(i.sent().Q).toBeNull();
  expect(i.pass({ Q: "2,5" }).relaunch().back().view().value).toBe("2,5");
  expect(i.pass({}, {}).sent().Q).toBe(2.5);
});

test.each([
  ["12,5 €", "€", 12.5],
  ["€12.50", "€", 12.5],
  ["3KG", "kg", 3],
  ["12 $", "€", "refused: “12 $” is not a number"],
  ["5000 €", "000 €", "refused: “5000 €” is not a number"],
  ...["1.234,50", "1,234.50 €", "1 234"].map((typed) => [
    typed,
    "€",
    "refused: Use at most 2 decimals, and no thousands separator",
  ]),
])("68. reads %s beside the unit %s", (typed, unit, outcome) => {
  expect(outcomeOf(numeric("Q", { params: { unit } }), typed)).toBe(outcome);
});

test("69. counts choices, and asks for no more than are offered", () => {
  const params = { minChoices: 2, maxChoices: 3 };
  const asked = multi("Q", { options: [...ABCD, NONE_OF_THESE], params });
  expect(outcomeOf(asked, ["a"])).toBe("refused: Choose at least 2");
  expect(outcomeOf(asked, ["a", "b", "c", "d"])).toBe("refused: Choose at most 3");
  expect(outcomeOf(asked, ["none"])).toEqual(["none"]);
  const i = interview([multi("Q1"), question("multi", "Q2", { optionsFrom: "Q1", params })]);
  expect(i.pass({ Q1: ["a"] }, { Q2: ["a"] }).content().outcome).toBe("complete");
});

test("70. lets an exclusive option clear the others, and the reverse", () => {
  const asked = multi("Q", { options: [...ABCD, NONE_OF_THESE] });
  expect(outcomeOf(asked, ["b", "a", "none"])).toEqual(["none"]);
  expect(outcomeOf(asked, ["none", "b", "a", "b"])).toEqual(["b", "a"]);
});

test("71. asks for the text of other, and sends it only while other is chosen", () => {
  const i = interview([multi("Q", { options: [...ABCD, OTHER] })]);
  expect(i.refusal({ Q: ["other"] })).toBe("Please type the answer for “Other”");
  i.run.setOther("Q", "other", "Tea ");
  expect(i.entry("Q").other).toEqual({ other: "Tea" });
  expect(JSON.stringify(i.pass({ Q: ["a"] }).content())).not.toContain("Tea");
});

test("72. measures text in characters", () => {
  const asked = open("Q", { params: { minLength: 2, maxLength: 3 } });
  expect(outcomeOf(asked, " a ")).toBe("refused: Type at least 2 characters");
  expect(outcomeOf(asked, "abcd")).toBe("refused: Type at most 3 characters");
  expect(outcomeOf(asked, "🙂🙂🙂")).toBe("🙂🙂🙂");
});

test("73. checks an e-mail address or a phone number", () => {
  const as = (format, typed) => outcomeOf(open("Q", { params: { format } }), typed);
  expect(as("email", " jörg+x@mail.example.org ")).toBe("jörg+x@mail.example.org");
  expect(as("phone", "+49 (30) 123-456")).toBe("+49 (30) 123-456");
  for (const typed of ["a@b", "a b@c.de", "a@b..de"])
    expect(as("email", typed)).toMatch(/^refused.*e-mail/);
  for (const typed of ["123", "call me"]) expect(as("phone", typed)).toMatch(/^refused.*phone/);
});

test("74. fits text to a mask, however it is spaced", () => {
  const as = (mask, typed) => outcomeOf(open("Q", { params: { mask } }), typed);
  for (const typed of ["1234ab", "1234 - AB"]) expect(as("9999 AA", typed)).toBe("1234 AB");
  for (const typed of ["r-017", "017"]) expect(as("R-999", typed)).toBe("R-017");
  for (const typed of ["123 AB", "1234 ABC"])
    expect(as("9999 AA", typed)).toBe("refused: Enter it in the form 9999 AA");
});

test("75. keeps a date within its limits", () => {
  const asked = question("date", "Q", { params: { min: "today - 7", max: "2027-03-28" } });
  expect(outcomeOf(asked, "2027-03-21")).toBe("2027-03-21");
  expect(outcomeOf(asked, "2027-03-20")).toBe("refused: Choose 21 March 2027 or later");
  expect(outcomeOf(asked, "2027-03-29")).toMatch(/or earlier/);
  expect(outcomeOf(asked, "2027-02-30")).toMatch(/not a date/);
});

test("76. has points add up to the total", () => {
  const asked = question("point_allocation", "Q", {
    options: options("a", "b"),
    params: { totalPoints: 100 },
  });
  expect(outcomeOf(asked, { a: 60, b: 30 })).toBe("refused: 10 points left");
  expect(outcomeOf(asked, { a: 60, b: 40 })).toEqual({ a: 60, b: 40 });
});

test("77. allows each column only once", () => {
  const asked = matrix("Q", { params: { eachColumnOnce: true } });
  expect(outcomeOf(asked, { a: 1, b: 1 })).toBe("refused: Choose “1” only once");
  expect(outcomeOf(asked, { a: 1, b: 2 })).toEqual({ a: "1", b: "2" });
});

test("77. lets rows stay open once every column is taken", () => {
  const params = { eachColumnOnce: true };
  const i = interview([matrix("Q", { required: true, options: [], optionsFrom: "all", params })], {
    lists: { all: ABCD },
  });
  expect(i.refusal({ Q: { a: "1", b: "2" } })).toBe("2 rows still need an answer");
  expect(i.pass({ Q: { a: "1", b: "2", d: "3" } }).content().outcome).toBe("complete");
});

test("78. checks a rule across questions, with its own message", () => {
  const checks = [{ rule: "KIDS < ALL", message: "Fewer than {{ALL}}, please" }];
  const i = interview([{ id: "p", questions: [numeric("KIDS", { checks }), numeric("ALL")] }]);
  expect(i.refusal({ KIDS: 3, ALL: 3 })).toBe("Fewer than 3, please");
  expect(i.give({ ALL: 4 }).view("KIDS").error).toBeNull();
});

test("79. warns, and goes on once that is confirmed", () => {
  const checks = [{ rule: "Q < 100", message: "Really {{Q}}?", warn: true }];
  const i = interview([numeric("Q", { checks }), open("END")]).give({ Q: 500 });
  expect(i.run.next()).toEqual({ status: "warned", warnings: ["Really 500?"] });
  expect(i.sent()).toEqual({ Q: 500 });
  expect(i.run.next({ confirmed: true }).status).toBe("moved");
});

test("80. stores don't know and no answer apart from real values", () => {
  const i = interview([
    numeric("Q", { required: true, dontKnow: true, noAnswer: true }),
    open("WHY", { showIf: "Q.missing = 'refused' and not answered(Q)" }),
  ]);
  expect(i.view().missingChoices).toEqual(["dont_know", "refused"]);
  i.give({ Q: 5 }).run.setMissing("Q", "refused");
  expect(i.relaunch().pass().page().id).toBe("WHY");
  expect(i.entry("Q")).toMatchObject({ value: null, missing: "refused" });
  expect(i.back().give({ Q: 0 }).entry("Q")).not.toHaveProperty("missing");
});
