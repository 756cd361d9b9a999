import { checkProject, neededFormat, replayCase, simulateInterview } from "../..";
import {
  checked,
  file,
  interview,
  multi,
  numeric,
  open,
  options,
  problemsOf,
  seeds,
  TODAY,
} from "../scenario";
import { add, FAMILY, members, PERSON, TRIPS } from "./household";

const CASE = {
  rounds: { members: 3, trips: 2, "trips[2]": 0 },
  answers: {
    NAME: "Al",
    "AGE[1]": 40,
    "AGE[2]": 6,
    "AGE[3]": 50,
    "KM[1]": 2,
    "KM[3][1]": 10,
    "KM[3][2]": 30,
  },
};

function variableIn(level, value) {
  const variables = (at) => (at === level ? [{ id: "V", value }] : undefined);
  const project = checked([PERSON, numeric("KM")], {
    variables: variables("interview"),
    blocks: [
      members({}, { blocks: ["trips"], variables: variables("member") }),
      { ...TRIPS, variables: variables("trip") },
    ],
  });
  return replayCase(project, CASE, TODAY).variables;
}

test.each([
  ["interview", "sum(KM)", [44]],
  ["interview", "count(members)", [3]],
  ["interview", "count(trips)", [4]],
  ["interview", "sum(KM * AGE)", [2160]],
  ["interview", "count(AGE > 18 and sum(KM) > 10)", [1]],
  ["interview", "count(KM > mean(KM))", [1]],
  ["interview", "inRound(KM, 3, 2)", [30]],
  ["interview", "inRound(sum(KM), 3)", [40]],
  ["member", "sum(KM)", [4, null, 40]],
  ["member", "count(trips)", [2, 0, 2]],
  ["member", "inRound(KM, 2)", [2, null, 30]],
  ["member", "AGE - inRound(AGE, 1)", [0, -34, 10]],
  ["member", "AGE = max(allRounds(AGE))", [false, false, true]],
  ["member", "count(allRounds(AGE > item.AGE))", [1, 2, 0]],
  ["member", "join('+', allRounds(KM * 2, trips))", ["4+4", null, "20+60"]],
  ["trip", "sum(allRounds(count(trips), members))", [4, 4, 4, 4]],
  ["trip", "KM * AGE", [80, 80, 500, 1500]],
  ["trip", "KM / sum(allRounds(KM))", [0.5, 0.5, 0.25, 0.75]],
  ["trip", "inRound(KM, roundNumber - 1)", [null, 2, null, 10]],
  ["trip", "concat(members.roundNumber, '-', roundNumber)", ["1-1", "1-2", "3-1", "3-2"]],
])("for each %s, %s", (level, value, expected) => {
  expect(Object.values(variableIn(level, value))).toEqual(expected);
});

test("a block's variables are stored under the keys of their rounds", () => {
  expect(Object.keys(variableIn("trip", "KM"))).toEqual([
    "V[1][1]",
    "V[1][2]",
    "V[3][1]",
    "V[3][2]",
  ]);
});

test("a round that was broken off has no variables, and the rounds before it do", () => {
  const i = interview([PERSON], {
    blocks: [members({}, { variables: [{ id: "ADULT", value: "AGE >= 18" }] })],
  });
  add(i, FAMILY[0]).run.addRound();
  i.run.breakOff("");
  expect(i.content().variables).toEqual({ "ADULT[1]": true, "ADULT[2]": null });
});

const nest = (depth, loop = { times: 2 }) => ({
  blocks: seeds(depth).map((level) => ({
    id: `L${level}`,
    loop,
    ...(level < depth ? { blocks: [`L${level + 1}`] } : { pages: ["Q"] }),
  })),
});

test("loops nest three deep, name their outer items, and need format 2", () => {
  const lists = { shops: options({ code: "a", attributes: { big: true } }, "b") };
  const asked = open("Q", { text: "{{L1}}{{L2}}{{item}}", showIf: "L1.big or L2 = 'b'" });
  const i = interview([asked], { lists, ...nest(3, { over: "shops" }) });
  const texts = [];
  for (; !i.run.ending(); i.relaunch().pass()) texts.push(i.view().plainText);
  expect(texts).toEqual(["AAA", "AAB", "ABA", "ABB", "BBA", "BBB"]);
  expect(
    [1, 2].map((depth) => neededFormat(checkProject(file([open("Q")], nest(depth))).project)),
  ).toEqual([1, 2]);
  expect(problemsOf([open("Q")], nest(4))[0]).toContain("the limit is 3 loops deep");
  expect(problemsOf([open("Q")], nest(3, { times: 50 }))[0]).toContain("the limit is 5,000 rounds");
});

test("in a loop over another's rounds, an id means the round of the same item", () => {
  const over = (id, pages, selection, more) => ({ id, pages, loop: { over: selection }, ...more });
  const project = checked(
    [
      PERSON,
      numeric("KM"),
      numeric("PAY", { presetFrom: "AGE * 2" }),
      multi("WHO", {
        options: [],
        optionsFrom: { roundsOf: "members", where: "PAY > 90 or roundNumber = 2" },
      }),
      numeric("COST", { presetFrom: "PAY + KM" }),
    ],
    {
      blocks: [
        members({}, { blocks: ["trips"] }),
        TRIPS,
        over("adults", ["PAY"], { roundsOf: "members", where: "AGE >= 18" }),
        over("chosen", [], "WHO", { blocks: ["long_trips"] }),
        over("long_trips", ["COST"], { roundsOf: "trips", where: "KM > 20" }),
      ],
    },
  );
  const { answers, order } = replayCase(
    project,
    { ...CASE, answers: { ...CASE.answers, WHO: ["3"] } },
    TODAY,
  );
  expect(order.WHO).toEqual(["2", "3"]);
  expect(Object.entries(answers).slice(-4)).toEqual([
    ["PAY[1]", 80],
    ["PAY[3]", 100],
    ["WHO", ["3"]],
    ["COST[3][2]", 130],
  ]);
});

test("check refuses to read an inner loop where its round is not known", () => {
  const problems = problemsOf(
    [PERSON, numeric("KM"), multi("WHICH", { options: [], optionsFrom: { roundsOf: "trips" } })],
    {
      blocks: [
        members({}, { blocks: ["trips"], variables: [{ id: "V", value: "KM * 2" }] }),
        TRIPS,
      ],
      variables: [{ id: "W", value: "V + 1" }],
    },
  ).join("\n");
  expect(problems).toContain('"trips" repeats in each round of "members"');
  expect(problems).toContain("KM has an answer in each round");
  expect(problems).toContain("V has a value in each round");
});

test("replay is blocked by a roster's limits, and simulate keeps within them", () => {
  const project = checked([PERSON], { blocks: [members({ min: 1, max: 2 })] });
  const played = (count) =>
    replayCase(project, { rounds: { members: count }, answers: { NAME: "Al" } }, TODAY);
  expect(played(0)).toMatchObject({
    outcome: "blocked",
    errors: { members: "Add at least one entry" },
  });
  expect(played(2)).toMatchObject({
    outcome: "complete",
    pages: ["person[1]", "person[2]", "members"],
  });
  expect(played(3).errors.members).toBe("The list is full: it takes at most 2");
  const lengths = seeds(20).map(
    (seed) => simulateInterview(project, { seed, today: TODAY }).pages.length,
  );
  expect(new Set(lengths)).toEqual(new Set([2, 3]));
});
