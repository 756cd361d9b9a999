import { replayCase } from "..";
import { checked, numeric, open, problemsOf, TODAY, valueOf } from "./scenario";

test.each([
  ["floor(2.7)", 2],
  ["floor(-2.1)", -3],
  ["floor(4.35 * 100)", 435],
  ["ceil(2.1)", 3],
  ["ceil(-0.5)", 0],
  ["ceil(1.1 * 100)", 110],
  ["floor(N)", null],
  ["mod(7, 3)", 1],
  ["mod(-1, 3)", 2],
  ["mod(0.3, 0.1)", 0],
  ["mod(4006381333931, 10)", 1],
  ["floor(4006381333939 / 10)", 400638133393],
  ["mod(7, 0)", null],
  ["mod(7, N)", null],
  ["concat(T, '-', 0.1 * 3, N)", "AB 12-0.3"],
  ["concat(N)", null],
  ["matches(T, '^[A-Z]{2} \\d+$')", true],
  ["matches(T, '^[A-Z]{2} \\\\d+$')", true],
  ["matches(T, '^\\d')", false],
  ["matches(T, '(?i)ab')", true],
  ["matches(N, '.*')", false],
  ["matches('١٢', '^\\d\\d$')", true],
  ["'14:05' - '09:30'", 275],
  ["'23:50' + 20", "00:10"],
  ["mod('00:10' - '23:50', 1440)", 20],
])("%s is %p", (expression, expected) => {
  expect(valueOf(expression, [open("T"), numeric("N")], { T: "AB 12" })).toBe(expected);
});

test("a pattern that would backtrack for ages still gives its result", () => {
  expect(valueOf("matches(Q, '^(a+)+$')", undefined, { Q: `${"a".repeat(400)}!` })).toBe(false);
});

test.each([
  ["matches(Q, '(a')", "missing closing )"],
  ["matches(Q, '(?=a)')", "the pattern cannot be used"],
  ["matches(Q, 'a{999}b{999}c{999}')", "it repeats too much"],
  ["matches(Q, Q)", "written out in quotes"],
])("check refuses %s", (value, cause) => {
  expect(problemsOf([open("Q")], { variables: [{ id: "V", value }] })[0]).toContain(cause);
});

test("interviewer is the user name, unless the questionnaire has that id itself", () => {
  const variables = [{ id: "V", value: "interviewer" }];
  const script = { interviewer: "anna", answers: { interviewer: "typed" } };
  const read = (id) => replayCase(checked([open(id)], { variables }), script, TODAY).variables.V;
  expect([read("Q"), read("interviewer")]).toEqual(["anna", "typed"]);
});
