import fc from "fast-check";

import { createRandom } from "@/lib/engine";

import { touchTypes } from "..";
import { passageWords } from "../passage-words";
import { ask, items, PLAIN } from "./one-question";

const seeded = (numRuns) => ({ seed: 7, numRuns });
const TYPES = Object.keys(touchTypes);

test("every type has a plain question here", () => {
  expect(Object.keys(PLAIN)).toEqual(TYPES);
});

test.each(TYPES)("%s sends its own random answers, and exports them whole", (type) => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const { view, give } = ask(type);
      const question = view();
      const value = touchTypes[type].random(question, createRandom(seed));
      expect(give(value)).toStrictEqual({ sent: JSON.parse(JSON.stringify(value)) });

      const columns = touchTypes[type].exportColumns(question);
      expect(new Set(columns.map(({ name }) => name)).size).toBe(columns.length);
      expect(columns.map((column) => column.read(value, {}))).not.toContain(null);
      const table = touchTypes[type].exportTable?.(question);
      for (const row of table?.rows(value) ?? []) expect(row).toHaveLength(table.fields.length);
    }),
    seeded(8),
  );
});

test.each(TYPES)("%s meets any JSON with a message or a clean answer", (type) => {
  const keys = fc.constantFrom("a", "b", "c", "x", "y", "code", "areas", "passages");
  const leaves = [
    fc.constantFrom("a", "x", ""),
    fc.integer({ min: -1, max: 2 }),
    fc.constant(null),
  ];
  fc.assert(
    fc.property(fc.anything({ key: keys, values: leaves, maxDepth: 2 }), (value) => {
      const { sent, refused } = ask(type).give(value);
      expect(
        refused ? typeof refused === "string" : touchTypes[type].value.safeParse(sent).success,
      ).toBe(true);
    }),
    seeded(15),
  );
});

test("an allocation passes exactly when it adds up", () => {
  const question = ask("point_allocation", { params: { totalPoints: 6 } }).view();
  const points = fc.nat(4);
  fc.assert(
    fc.property(points, points, points, (a, b, c) => {
      const problem = touchTypes.point_allocation.check({ a, b, c }, question);
      expect(problem?.slots.count ?? 0).toBe(Math.abs(6 - a - b - c));
    }),
    seeded(100),
  );
});

test("a ranking passes exactly when it is an order of all items", () => {
  const question = ask("ranking").view();
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom("a", "b", "c"), { minLength: 2, maxLength: 4 }),
      (codes) => {
        expect(touchTypes.ranking.check(codes, question) === null).toBe(
          [...codes].sort().join("") === "abc",
        );
      },
    ),
    seeded(100),
  );
});

test("a rank scale with just enough places can be answered", () => {
  const { view, give } = ask("product_rank_scale", { params: { min: -1, max: 1, step: 1 } });
  const { sent } = give(touchTypes.product_rank_scale.random(view(), createRandom(1)));
  expect(Object.values(sent).sort()).toEqual([-1, 0, 1]);
});

test("the export has a rank for each item and a 0 or 1 for each pair", () => {
  const cells = (type, changes, value) =>
    touchTypes[type]
      .exportColumns(ask(type, changes).view())
      .map((column) => `${column.name}=${column.read(value, {})}`);
  const one = { options: items("a") };
  expect(cells("ranking", {}, ["c", "a", "b"])).toEqual(["a=2", "b=3", "c=1"]);
  expect(cells("association", one, { a: ["y"] })).toEqual(["a_x=0", "a_y=1"]);
  expect(cells("mapping", one, { a: { x: 0, y: 0.25 } })).toEqual(["a_x=0", "a_y=0.25"]);
});

test("a passage's words cover all of its text, and their offsets leave punctuation out", () => {
  const passage = "„Frisch“, 🍊 und\n\n新鮮 – gut.";
  const cores = passageWords(passage).map(({ start, end }) => passage.slice(start, end));
  expect(cores).toEqual(["Frisch", "🍊", "und", "新", "鮮", "–", "gut"]);
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "grapheme" })), (text) => {
      const words = passageWords(text);
      expect(words.map((word) => word.text).join("")).toBe(text.replace(/\s/g, ""));
      for (const word of words) expect(word.text).toContain(text.slice(word.start, word.end));
    }),
    seeded(100),
  );
});
