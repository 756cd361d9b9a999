import { interview, numeric, open, problemsOf, question } from "../../../__tests__/scenario";

const time = (id, params) => question("time", id, { params });

test("a time is stored as 14:05, within limits that may come from another time", () => {
  const i = interview([time("FROM", { max: "18:00" }), time("TO", { min: "FROM + 5" })]);
  expect(i.refusal({ FROM: "25:00" })).toContain("is not a time of day");
  expect(i.refusal({ FROM: "18:01" })).toBe("Choose 18:00 or earlier");
  expect(i.pass({ FROM: " ٩.٠٥" }).refusal({ TO: "09:09" })).toBe("Choose 09:10 or later");
  expect(i.pass({ TO: "14:05:00" }).sent()).toEqual({ FROM: "09:05", TO: "14:05" });
});

test("limits may span midnight", () => {
  const pages = [time("FROM"), time("TO", { min: "FROM", max: "FROM + 120" })];
  const late = () => interview(pages).pass({ FROM: "23:30" });
  expect(late().refusal({ TO: "23:00" })).toBe("Choose 23:30 or later");
  expect(late().refusal({ TO: "01:31" })).toBe("Choose 01:30 or earlier");
  for (const TO of ["23:30", "00:00", "01:30"]) expect(late().pass({ TO }).sent().TO).toBe(TO);
  expect(problemsOf([time("BED", { min: "20:00", max: "04:00" })])).toEqual([]);
});

test.each([
  ['"9:30" must be a time such as "09:30"', [time("T", { min: "9:30" })]],
  ["N is a number, but a time is needed", [numeric("N"), time("T", { min: "N" })]],
  ["T is a time", [time("T"), open("Q", { showIf: "T > '9:30'" })]],
])("check says: %s", (cause, pages) => {
  expect(problemsOf(pages)[0]).toContain(cause);
});
