import { reviewInterview } from "../..";
import {
  interview,
  multi,
  numeric,
  open,
  overSeeds,
  problemsOf,
  question,
  single,
  tally,
} from "../scenario";
import { add, cards, FAMILY, members, PERSON, TRIPS } from "./household";

const roster = (loop) =>
  interview([open("FIRST"), PERSON, open("END")], { blocks: [members(loop)] }).pass();
const fromMembers = (rules) => ({ options: [], optionsFrom: { roundsOf: "members", ...rules } });

test("a roster adds rounds, and names each card by its answers", () => {
  const i = roster({ min: 2, max: 3, label: "{{NAME}}, {{AGE}}" });
  expect(i.page()).toMatchObject({ key: "members", roster: { cards: [] } });
  i.run.addRound();
  expect(i.page().round.label).toBe("Person 1");
  expect(i.give({ NAME: "Maria" }).page().round.label).toBe("Maria");
  expect(i.pass().refusal()).toBe("The list needs at least 2 entries");
  expect(cards(add(i, ...FAMILY.slice(1)))).toEqual(["Maria", "Tom, 9", "Ines, 70"]);
  expect(i.run.addRound()).toBe(false);
  expect(i.pass().page().id).toBe("END");
  expect([i.back().page().id, i.back().page().id]).toEqual(["members", "FIRST"]);
});

test("the progress grows with each round, and a roster that lacks rounds is not the last page", () => {
  const i = interview([PERSON], { blocks: [members({ min: 4 })] });
  const progress = FAMILY.map((person) => Math.round(100 * add(i, person).page().progress));
  expect([...progress, i.page().isLast]).toEqual([33, 56, 70, false]);
  expect(add(i, FAMILY[0]).page().isLast).toBe(true);
});

test("Back leaves a round unfinished, and drops one that has no answer", () => {
  const i = roster();
  i.run.addRound();
  expect(cards(i.back())).toEqual([]);
  i.run.addRound();
  expect(cards(i.give({ AGE: 30 }).back().relaunch())).toEqual(["Person 1?"]);
  expect(i.refusal()).toBe("Finish or remove the entries that are not finished");
  i.run.openRound("1");
  expect(i.relaunch().view("AGE").value).toBe(30);
  expect(cards(i.pass({ NAME: "Al" }))).toEqual(["Al"]);
});

test("a round is unfinished again when it gains a question, an error or an unconfirmed warning", () => {
  const checks = [{ rule: "AGE < 100", message: "Really?", warn: true }];
  const questions = [
    open("NAME"),
    numeric("AGE", { checks, params: { max: 120 } }),
    open("JOB", { showIf: "ASK = 'b'" }),
  ];
  const i = interview([single("ASK"), { id: "person", questions }], { blocks: [members()] });
  add(i.pass({ ASK: "a" }), ...FAMILY);
  for (const [code, AGE] of [
    ["1", 42],
    ["2", 110],
    ["3", 500],
  ]) {
    i.run.openRound(code);
    i.give({ AGE }).back();
  }
  expect(cards(i)).toEqual(["Maria", "Tom?", "Ines?"]);
  expect(cards(i.back().pass({ ASK: "b" }))).toEqual(["Maria?", "Tom?", "Ines?"]);
});

test("removing the second of three takes its files, and leaves the third's answers with the third", () => {
  const i = interview(
    [PERSON, question("snapshot", "PHOTO"), open("END", { text: "{{inRound(NAME, 2)}}" })],
    {
      blocks: [members({}, { pages: ["person", "PHOTO"] })],
    },
  );
  add(i, ...FAMILY.map((person) => [person, { PHOTO: [person.NAME] }]));
  i.run.openRound("2");
  i.wait(30).back().run.removeRound("2");
  expect(cards(i.relaunch())).toEqual(["Maria", "Ines"]);
  expect(i.content()).toMatchObject({ mediaIds: ["Maria", "Ines"], durationMs: 30_000 });
  expect(JSON.stringify(i.content())).not.toContain("Tom");
  expect(i.sent()).toMatchObject({ "AGE[3]": 70, "PHOTO[3]": ["Ines"] });
  expect(i.pass().view().plainText).toBe("Ines");
});

test("a new round inherits nothing that was said about a removed one with its code", () => {
  const i = interview([PERSON, multi("DRIVES", fromMembers()), open("JOB"), open("END")], {
    blocks: [
      members({ max: 3 }),
      { id: "jobs", pages: ["JOB"], loop: { over: { roundsOf: "members" } } },
    ],
  });
  add(i, ...FAMILY)
    .pass({}, { DRIVES: ["1", "2"] }, { JOB: "Nurse" }, { JOB: "Pupil" }, {})
    .back(5);
  i.run.removeRound("2");
  expect(cards(add(i, { NAME: "Ben" }))).toEqual(["Maria", "Ines", "Ben"]);
  expect(i.pass().labels()).toEqual(["Maria", "Ines", "Ben"]);
  i.remainingPages();
  expect(i.sent()).toMatchObject({
    "NAME[2]": "Ben",
    DRIVES: ["1"],
    "JOB[1]": "Nurse",
    "JOB[2]": null,
  });
});

test("breaking off in the first round keeps the later ones, without what Next would refuse", () => {
  const i = add(roster(), ...FAMILY);
  i.run.openRound("3");
  i.give({ AGE: 700 }).back().run.openRound("1");
  i.run.breakOff("No time");
  expect(i.sent()).toMatchObject({ "AGE[1]": 41, "AGE[2]": 9, "NAME[3]": "Ines", "AGE[3]": null });
});

test("a reopened round cannot grow past what the interview can send", () => {
  const i = interview([open("person", { params: { maxLength: 10_000 } })], {
    blocks: [members({ label: undefined })],
  });
  const person = "語".repeat(10_000);
  add(i, ...Array(9).fill({}), ...Array(29).fill({ person }));
  for (let code = 1; i.run.openRound(String(code)); code++) i.give({ person }).back();
  expect(i.page()).toMatchObject({ id: "person", error: expect.any(String) });
  expect(cards(i.give({ person: "Short" }).back())).toHaveLength(38);
});

test("the cards follow a change of language", () => {
  const i = interview([PERSON], {
    languages: ["en", "es"],
    blocks: [members({ label: undefined, itemName: undefined })],
  });
  add(i, ...FAMILY).run.setLanguage("es");
  expect(cards(i)).toEqual(["Registro 1", "Registro 2", "Registro 3"]);
});

test("a round that would end the interview does so only when the interviewer goes through it", () => {
  const i = interview([{ ...PERSON, screenOutIf: "AGE > 90" }], { blocks: [members()] });
  add(i, FAMILY[0]).run.openRound("1");
  expect(cards(i.give({ AGE: 95 }).back())).toEqual(["Maria?"]);
  i.run.openRound("1");
  i.run.next({ confirmed: true });
  expect(i.content().outcome).toBe("screened_out");
});

test("a roster inside a roster says where the interview is, also in the review", () => {
  const i = interview([PERSON, numeric("KM")], {
    blocks: [members({}, { blocks: ["trips"] }), TRIPS],
  });
  add(add(i, FAMILY[0]), { KM: 3 }).run.addRound();
  expect(i.relaunch().page()).toMatchObject({
    key: "KM[1][2]",
    outerRounds: ["Maria"],
    round: { label: "Trip 2" },
  });
  expect(cards(i.give({ KM: 5 }).back().relaunch())).toEqual(["Trip 1", "Trip 2?"]);
  expect(cards(i.back(2))).toEqual(["Maria?"]);
  i.run.openRound("1");
  i.pass().run.openRound("2");
  i.pass({}, {}, {});
  const { pages } = reviewInterview(i.project, i.content());
  expect(pages.map((page) => [...page.outerRounds, page.round.label].join(" › "))).toEqual([
    "Maria",
    "Maria › Trip 1",
    "Maria › Trip 2",
  ]);
  expect(i.entry("KM[1][2]")).toMatchObject({ round: ["1", "2"], value: 5 });
});

test("one adult at random is fair, and stays the same through a relaunch and other removals", () => {
  const pages = [
    PERSON,
    single("WHO", { ...fromMembers({ where: "AGE >= 18", pick: 1 }), autoAnswer: true }),
    open("END", { text: "{{WHO}} {{WHO.AGE}}" }),
  ];
  const chosen = overSeeds(600, pages, { blocks: [members({ max: 9 })] }, (i) => {
    const text = add(i, ...FAMILY, { NAME: "Ben", AGE: 18 })
      .pass()
      .view().plainText;
    i.back().run.removeRound("2");
    expect(i.relaunch().pass().view().plainText).toBe(text);
    return text;
  });
  expect(Object.keys(tally(chosen)).sort()).toEqual(["Ben 18", "Ines 70", "Maria 41"]);
  for (const count of Object.values(tally(chosen))) expect(Math.abs(count - 200)).toBeLessThan(35);
});

test.each([
  ["5 is above max 3", [PERSON], members({ min: 5, max: 3 })],
  ["needs either over or times", [PERSON], members({ times: 2 })],
  ["NAEM does not exist", [PERSON], members({ label: "NAEM" })],
  ["addLabel: needs open", [PERSON], members({ open: false, times: 2, addLabel: "Add" })],
  ["whose rounds can be reopened", [{ ...PERSON, noReturn: true }], members()],
  ["lies outside the roster", [{ ...PERSON, jumps: [{ to: "END" }] }, open("END")], members()],
  ["so it has no rounds yet", [single("WHO", fromMembers()), PERSON], members()],
  [
    "the loop member does not exist",
    [PERSON, single("WHO", fromMembers({ roundsOf: "member" }))],
    members(),
  ],
])("check says: %s", (cause, pages, block) => {
  expect(problemsOf(pages, { blocks: [block] }).join("\n")).toContain(cause);
});
