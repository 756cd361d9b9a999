import { checkProject } from "@/lib/engine";

import { ask, definitionOf, items } from "./one-question";

const MISFIT = "This answer does not fit the question";
const UNRANKED = "Put every item in order, or confirm the order shown";
const at = (x, y, rest = {}) => ({ x, y, ...rest });
const fresh = { start: 0, end: 5, text: "Fresh", code: "a" };

describe("answers that are refused", () => {
  test.each([
    ["slidebar", 10.5, "Enter a number from 0 to 10"],
    ["slidebar", 2.2, "Use steps of 0.5"],
    ["slidebar", "high", MISFIT],
    ["slidebar", NaN, MISFIT],
    ["point_allocation", { a: 60, b: 30 }, "10 points left"],
    ["point_allocation", null, "100 points left"],
    ["point_allocation", { a: 99 }, "1 point left"],
    ["point_allocation", { a: 60, b: 50 }, "10 points too many"],
    ["point_allocation", { a: 110, b: -10 }, MISFIT],
    ["point_allocation", { a: 50.5, b: 49.5 }, "Use steps of 1"],
    ["point_allocation", { a: 50, z: 50 }, MISFIT],
    ["ranking", null, UNRANKED],
    ["ranking", ["a", "b"], UNRANKED],
    ["ranking", ["a", "b", "b"], UNRANKED],
    ["ranking", ["a", "b", "z"], MISFIT],
    ["stack_matrix", { a: "x" }, "2 cards left"],
    ["stack_matrix", { a: "x", b: "x", c: "z" }, MISFIT],
    ["product_compare", { a: 1, b: 2 }, "1 left to place"],
    ["product_compare", { a: 1, b: 11, c: 2 }, "B: Enter a number from 0 to 10"],
    ["product_rank_scale", { a: 1, b: 2, c: 2 }, "Give each item a place of its own"],
    ["portfolio", { a: at(0.5, 1.01) }, MISFIT],
    ["portfolio", { a: [0.5, 0.5] }, MISFIT],
    ["mapping", { a: at(0, 0) }, "2 left to place"],
    ["association", { a: ["x"], b: [], c: ["y"] }, "1 left to match"],
    ["association", { a: ["z"] }, MISFIT],
    ["poi", [at(0, 0), at(0, 1), at(1, 1)], "Mark at most 2"],
    ["poi", [at(120, 80)], MISFIT],
    [
      "poi",
      [at(0, 0, { comment: "a".repeat(501) })],
      "Shorten the comment on pin 1 to 500 characters",
    ],
    ["feature_mark", [], "Please answer this question"],
    ["feature_mark", [at(0, 0, { code: "z" })], MISFIT],
    ["feature_mark", [at(0, 0)], MISFIT],
    ["marker", { passages: [], areas: [] }, "Please answer this question"],
    ["marker", { areas: [at(0.8, 0, { width: 0.3, height: 0.1, code: "a" })] }, MISFIT],
    ["marker", { passages: [{ ...fresh, start: 1, end: 6 }] }, expect.stringContaining("“Fresh”")],
  ])("%s %j", (type, value, refused) => {
    expect(ask(type).give(value)).toEqual({ refused });
  });
});

describe("answers that are sent as given", () => {
  test.each([
    ["slidebar", 0, {}],
    ["slidebar", 0.3, { params: { min: 0, max: 1, step: 0.1 } }],
    ["point_allocation", { a: 100, b: 0, c: 0 }, {}],
    ["point_allocation", { a: 0.1, b: 0.2, c: 0.7 }, { params: { totalPoints: 1, step: 0.1 } }],
    ["product_compare", { a: 2.55, b: 2.55, c: 0 }, {}],
    ["mapping", { b: at(0, 1) }, { required: false }],
    ["mapping", { constructor: at(1, 0) }, { options: items("constructor") }],
    ["poi", [at(1, 1, { comment: "🚗".repeat(500) })], {}],
    ["feature_mark", [at(0.5, 0.5)], { options: [] }],
    ["marker", { passages: [fresh], areas: [] }, {}],
  ])("%s, case %#", (type, value, changes) => {
    expect(ask(type, changes).give(value)).toEqual({ sent: value });
  });
});

test("an optional allocation may be skipped, but not left half done", () => {
  expect(ask("point_allocation", { required: false }).next()).toEqual({ sent: null });
  expect(ask("point_allocation", { required: false }).give({ a: 90 })).toEqual({
    refused: "10 points left",
  });
});

test("an allocation can share out an earlier answer", () => {
  const visits = { id: "Visits", type: "numeric", text: "How many visits?" };
  const { run, give } = ask("point_allocation", { params: { totalPoints: "Visits" } }, [visits]);
  run.answer("Visits", 12);
  expect(give({ a: 10 })).toEqual({ refused: "2 points left" });
});

test("an allocation is skipped when the earlier answer leaves nothing to share", () => {
  const visits = { id: "Visits", type: "numeric", text: "How many visits?" };
  const { run, next } = ask("point_allocation", { params: { totalPoints: "Visits" } }, [visits]);
  run.answer("Visits", 0);
  expect(run.page().questions.map(({ id }) => id)).toEqual(["Visits"]);
  expect(next()).toEqual({ sent: 0 });
});

test("an exclusive brand stands alone on its picture", () => {
  const columns = [...items("x"), { code: "none", label: "None", exclusive: true }];
  const given = { a: ["x", "none"], b: ["none", "x"], c: ["x", "x"] };
  expect(ask("association", { params: { columns } }).give(given).sent).toEqual({
    a: ["none"],
    b: ["x"],
    c: ["x"],
  });
});

test("a comment of spaces does not meet commentRequired", () => {
  const pins = [at(0, 0, { comment: "Nice" }), at(1, 1, { comment: "  " })];
  expect(ask("poi", { params: { commentRequired: true } }).give(pins)).toEqual({
    refused: "Please add a comment to pin 2",
  });
});

test("words marked in another language are never sent with offsets into this one", () => {
  const { run, next } = ask("marker", {
    params: { passage: { en: "Fresh juice", de: "Frischer Saft" } },
  });
  run.answer("Q", { passages: [fresh] });
  run.setLanguage("de");
  expect(next().refused).toContain("„Fresh“");
});

describe("when an option is no longer offered", () => {
  const gate = { id: "Gate", type: "single", text: "Offer C?", options: items("yes", "no") };
  const options = [...items("a", "b"), { code: "c", label: "C", showIf: "Gate = 'yes'" }];
  const spot = at(0, 0);

  test.each([
    ["point_allocation", { a: 50, b: 20, c: 30 }, { refused: "30 points left" }],
    ["ranking", ["b", "c", "a"], { sent: ["b", "a"] }],
    ["stack_matrix", { a: "x", b: "y", c: "x" }, { sent: { a: "x", b: "y" } }],
    ["product_rank_scale", { a: 1, b: 2, c: 3 }, { sent: { a: 1, b: 2 } }],
    ["portfolio", { a: spot, b: spot, c: spot }, { sent: { a: spot, b: spot } }],
    ["association", { a: ["x"], b: ["y"], c: ["x"] }, { sent: { a: ["x"], b: ["y"] } }],
    [
      "feature_mark",
      [at(0, 0, { code: "c" }), at(1, 1, { code: "a" })],
      { sent: [at(1, 1, { code: "a" })] },
    ],
    ["marker", { passages: [{ ...fresh, code: "c" }] }, { refused: "Please answer this question" }],
  ])("%s leaves it out", (type, value, outcome) => {
    const { run, next } = ask(type, { options }, [gate]);
    run.answer("Gate", "yes");
    expect(run.answer("Q", value)).toBe(true);
    run.answer("Gate", "no");
    expect(next()).toEqual(outcome);
  });
});

describe("questions that nobody could answer", () => {
  test.each([
    ["slidebar", { params: { min: 5, max: 5 } }, "min 5 is not below max 5"],
    ["slidebar", { params: { min: 0, max: 1, step: 2 } }, "step 2"],
    ["point_allocation", { params: { totalPoints: 100, step: 3 } }, "never add up to 100"],
    ["product_rank_scale", { params: { min: 1, max: 2, step: 1 } }, "3 options need a place each"],
    ["stack_matrix", { params: {} }, "columns"],
    ["poi", { mediaRefs: [] }, "mediaRefs"],
    ["feature_mark", { params: { colors: { z: "red" } } }, "no option has the code z"],
    ["marker", { mediaRefs: [], params: {} }, "neither a passage nor a picture"],
  ])("%s %j", (type, changes, cause) => {
    const { project, problems } = checkProject(definitionOf(type, changes));
    expect(project).toBeFalsy();
    expect(JSON.stringify(problems)).toContain(cause);
  });
});
