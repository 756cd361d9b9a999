import { z } from "zod";
import { neededFormat, projectSchema } from "..";
import { formatOf } from "../check/needed-format";
import { FUNCTIONS } from "../expressions/functions";
import { QUESTION_TYPE_NAMES, questionType } from "../question-types";
import { flag, keyword, name } from "../schema/fields.schema";
import { format2, formatMarks, hostOnly, wrappedSchemas } from "../schema/formats";
import FORMAT_1 from "./format-1.json";
import { checked, numeric, single } from "./scenario";

const TYPE = "project.pages[].questions[].type";
const TYPED_PARAMS = "project.pages[].questions[].params";

/** Each property and function that has no format mark, with the kinds and keywords that it takes. */
function unmarkedFeatures() {
  const found = {};
  function visit(schema, path) {
    if (formatMarks.get(schema) || path === TYPED_PARAMS) return;
    const inner = schema instanceof z.ZodUnion ? schema.options : wrappedSchemas(schema);
    for (const part of inner) visit(part, path);
    if (inner.length > 0 || schema.type === "transform") return;

    const takes = schema.options ?? schema.values ?? [schema.type];
    found[path] = [...new Set([...(found[path] ?? []), ...takes])];
    for (const [key, field] of Object.entries(schema.shape ?? {})) visit(field, `${path}.${key}`);
    const element = schema.element ?? schema.valueType;
    if (element) visit(element, `${path}[]`);
  }

  visit(projectSchema, "project");
  for (const name of QUESTION_TYPE_NAMES) {
    if (!questionType(name).format) visit(questionType(name).params, name);
  }
  found[TYPE] = found[TYPE].filter((name) => !questionType(name).format);
  return { ...found, functions: Object.keys(FUNCTIONS).filter((name) => !FUNCTIONS[name].format) };
}

// format-1.json lists what apps of format 1 know, so it never changes. Mark what this test names
// with format2() or hostOnly(), or give a question type or a function `format: 2`.
test("everything that format 1 lacks says which format it needs", () => {
  const undecided = Object.entries(unmarkedFeatures()).flatMap(([path, takes]) =>
    takes
      .filter((taken) => !FORMAT_1[path]?.split(" ").includes(String(taken)))
      .map((taken) => `${path}: ${taken}`),
  );
  expect(undecided).toEqual([]);
});

test("a questionnaire that uses nothing new stays at format 1", () => {
  expect(neededFormat(checked([numeric("N"), single("S", { showIf: "abs(N) > 1" })]))).toBe(1);
});

const schema = z.strictObject({
  id: name.optional(),
  scan: format2(flag("")),
  cards: format2(z.int().default(3)).describe(""),
  label: hostOnly(z.object({ inner: format2(name) }).optional()),
  order: format2(keyword(["old", "new"]).optional(), (word) => word === "new"),
  lists: z.record(name, z.union([z.array(name), format2(z.object({ file: name }))])).optional(),
});

test.each([
  [{ id: "a", scan: false, cards: 3, order: "old", lists: { a: ["1"] } }, 1],
  [{ label: { inner: "x" } }, 1],
  [{ scan: true }, 2],
  [{ cards: 4 }, 2],
  [{ order: "New" }, 2],
  [{ lists: { a: ["1"], b: { file: "b.csv" } } }, 2],
])("%j needs format %i", (written, format) => {
  expect(formatOf(schema, schema.parse(written))).toBe(format);
});
