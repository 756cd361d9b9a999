import fc from "fast-check";

import { checkProject, createCellRecount, startInterview } from "..";

const clock = { now: () => 0, monotonic: () => 0 };
const options = (attributes) =>
  ["a", "b", "c"].map((code, at) => ({ code, label: code, attributes: attributes?.[at] }));
const number = (id) => ({ id: `p${id}`, questions: [{ id, type: "numeric", text: "?" }] });

function version({ attributes = undefined, ...parts }) {
  const drawn = { list: "brands", pick: 1, pickBy: "least_asked" };
  const checked = checkProject({
    ...{ id: "s", licensee: 1, company: "c", title: "t" },
    ...{ fieldStart: "2027-01-01", fieldEnd: "2027-12-31" },
    lists: { brands: options(attributes) },
    splits: [{ id: "ARM", even: true, groups: [{ code: "x" }, { code: "y" }] }],
    variables: [{ id: "BIG", value: "N > 5" }],
    blocks: [
      { id: "either", pages: ["pA", "pB"], pick: 1, pickBy: "least_asked" },
      { id: "each", pages: ["pL"], loop: { over: drawn } },
    ],
    pages: [
      number("N"),
      { id: "pQ", questions: [{ id: "Q", type: "single", text: "?", optionsFrom: drawn }] },
      { ...number("M"), showIf: "BIG" },
      ...["A", "B", "L"].map(number),
    ],
    ...parts,
  });
  expect(checked.ok || checked.problems).toBe(true);
  return checked.project;
}

function interview(project, { seed, balance, value }) {
  const memory = { balance, carried: [], labels: [] };
  const run = startInterview(project, { clock, rotationSeed: seed, today: "2027-03-15", memory });
  while (!run.content().outcome) {
    const [{ key, options }] = run.page().questions;
    run.answer(key, options[0]?.code ?? value);
    run.next();
  }
  const { working, ...sent } = run.content();
  return { ...sent, today: working.today };
}

test("a recount gives the cells that the device would have given, without its balance counts", () => {
  const conditions = ["ARM = 'x'", "A > 3", "B > 3", "Q = 'b'", "Q.zone = 'north'", "DOUBLE > 8"];
  const fielded = version({});
  const current = version({
    attributes: [{ zone: "north" }, { zone: "south" }, { zone: "north" }],
    variables: [...fielded.variables, { id: "DOUBLE", value: "N * 2" }],
    quotas: [...conditions, "M > 6", "inRound(L, 'c') > 2"].map((when, id) => ({
      id,
      when,
      target: 9,
    })),
  });
  const recount = createCellRecount(fielded, current);
  const keys = ["split:ARM:x", "block:either:pA", "options:Q:a", "options:Q:b", "loop:each:a"];
  const balance = fc.dictionary(fc.constantFrom(...keys), fc.nat(3));

  fc.assert(
    fc.property(fc.record({ seed: fc.nat(), balance, value: fc.nat(9) }), (respondent) => {
      expect(recount(interview(fielded, respondent))).toEqual(interview(current, respondent).cells);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test("a changed variable changes its cell but not the old route, and a new question is unanswered", () => {
  const cells = { big: "BIG", asked: "M > 0", added: "NEW > 0" };
  const quotas = Object.entries(cells).map(([id, when]) => ({ id, when, target: 9 }));
  const fielded = version({ quotas: quotas.slice(0, 1) });
  const current = version({
    quotas,
    variables: [{ id: "BIG", value: "N > 8" }],
    pages: [...fielded.pages, number("NEW")],
  });
  const sent = interview(fielded, { seed: 1, balance: {}, value: 7 });

  expect(sent.cells).toEqual(["big"]);
  expect(createCellRecount(fielded, current)(sent)).toEqual(["asked"]);
});

test("a new cell can read the rounds of a roster", () => {
  const parts = {
    pages: [number("N"), number("AGE")],
    blocks: [{ id: "people", pages: ["pAGE"], loop: { open: true } }],
  };
  const fielded = version(parts);
  const current = version({ ...parts, quotas: [{ id: "pair", when: "sum(AGE) = 70", target: 9 }] });
  const run = startInterview(fielded, { clock, rotationSeed: 1, today: "2027-03-15" });
  run.answer("N", 1);
  run.next();
  for (const age of [30, 40]) {
    run.addRound();
    run.answer("AGE", age);
    run.next();
  }
  run.next();

  expect(createCellRecount(fielded, current)({ ...run.content(), today: "2027-03-15" })).toEqual([
    "pair",
  ]);
});
