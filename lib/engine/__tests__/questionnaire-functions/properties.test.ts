import fc from "fast-check";

import { checkProject, createRandom, reviewInterview, simulateInterview } from "../..";
import { answerAtRandom } from "../../replay/simulate";
import { begin, keyOf, seeds, tally, throughStorage, TODAY } from "../scenario";
import { FULL_CELLS, randomQuestionnaire } from "./random-questionnaire";

// PROPERTY_RUNS=5000 makes a longer search.
const SETTINGS = { seed: 2027, numRuns: Number(process.env.PROPERTY_RUNS ?? 80) };
const seed = fc.noBias(fc.nat());

const answerAll = (i, random) =>
  i.page().questions.forEach((view) => answerAtRandom(view, i.run, random));
const visible = (i) =>
  throughStorage({
    ...i.page(),
    questions: i.page().questions.map((view) => ({ ...view, error: null, errorCodes: [] })),
  });

/** Answers only what Next complains of, so that old answers stay wherever they still fit. */
function moveOn(i, random) {
  while (i.run.next({ confirmed: true }).status === "blocked") {
    answerAtRandom(
      i.page().questions.find((view) => view.error),
      i.run,
      random,
    );
  }
}

const STEPS = {
  answer: answerAll,
  next: (i, random) => i.page().id !== "last" && moveOn(i, random),
  answerAndNext(i, random) {
    answerAll(i, random);
    STEPS.next(i, random);
  },
  back: (i) => i.run.back(),
  backToStart(i) {
    while (i.run.back());
  },
  language: (i, random) => i.run.setLanguage(random.pick(["en", "de"])),
  pauseAndResume(i) {
    const before = [visible(i), throughStorage(i.content())];
    i.relaunch();
    expect([visible(i), throughStorage(i.content())]).toEqual(before);
  },
};
const steps = fc.array(fc.constantFrom(...Object.keys(STEPS), ...Array(8).fill("answerAndNext")), {
  minLength: 15,
  maxLength: 40,
});

function wander(project, rotationSeed, names, finish = moveOn) {
  const i = begin(project, { rotationSeed, fullCells: FULL_CELLS });
  const random = createRandom(rotationSeed);
  for (const name of names) if (!i.run.ending()) STEPS[name](i, random);
  while (!i.run.ending()) finish(i, random);
  return i;
}

/** Gives the final answers with no detour, and notes the questions that it was shown. */
function straightThrough(project, { answers, rotationSeed }) {
  const i = begin(project, { rotationSeed, fullCells: FULL_CELLS });
  const entries = new Map(answers.map((entry) => [keyOf(entry), entry]));
  const shown = new Map();
  while (!i.run.ending()) {
    for (const { id } of project.pages.find((page) => page.id === i.page().id).questions) {
      const entry = entries.get(i.view(id)?.key);
      if (!entry || entry.source) continue;
      if (entry.missing) i.run.setMissing(id, entry.missing);
      else i.give({ [id]: entry.value });
      for (const [code, text] of Object.entries(entry.other ?? {})) i.run.setOther(id, code, text);
    }
    for (const view of i.page().questions) shown.set(view.key, view);
    expect(i.run.next({ confirmed: true }).status).not.toBe("blocked");
  }
  return { content: i.content(), shown };
}

const substance = ({ answers, variables, cells, mediaIds, pageTimes, outcome }) => ({
  answers: answers.map(({ changes: _changes, ...entry }) => entry),
  variables,
  cells,
  mediaIds,
  pageTimes,
  outcome,
});

test("the random questionnaires lead to every outcome, and to all mechanisms at once", () => {
  const played = seeds(80).map((seed) => {
    const project = randomQuestionnaire(seed);
    const playing = { seed, today: TODAY, fullCells: FULL_CELLS };
    const { answers, cells, outcome } = simulateInterview(project, playing).content;
    const selectedAndRotated = project.pages
      .flatMap((page) => page.questions)
      .filter(({ optionsFrom, rotate }) => optionsFrom && rotate !== "none");
    const inALoop = answers.some(
      ({ questionId, round }) => round && selectedAndRotated.some(({ id }) => id === questionId),
    );
    return { outcome, combines: inALoop && cells.includes("counts") };
  });

  expect(Object.keys(tally(played.map(({ outcome }) => outcome))).sort()).toEqual([
    "complete",
    "quota_full",
    "screened_out",
  ]);
  expect(played.filter(({ combines }) => combines).length).toBeGreaterThan(20);
});

/** A draw keeps the items that were answered, so only there a detour is meant to leave a trace. */
function withoutDraws(project) {
  const copy = JSON.parse(
    JSON.stringify(project, (key, value) => (key === "pick" ? undefined : value)),
  );
  for (const { loop } of copy.blocks) delete loop?.max;
  return copy;
}

test("detours change nothing, and nothing hidden or no longer offered is sent", () => {
  const property = fc.property(seed, seed, steps, (questionnaireSeed, rotationSeed, names) => {
    const i = wander(withoutDraws(randomQuestionnaire(questionnaireSeed)), rotationSeed, names);
    const content = i.content();
    const straight = straightThrough(i.project, content);
    expect(substance(content)).toEqual(substance(straight.content));

    const entered = content.answers.filter((entry) => entry.source !== "auto");
    expect(entered.map(keyOf)).toEqual([...straight.shown.keys()]);
    for (const entry of entered.filter(({ value }) => value !== null)) {
      const offered = straight.shown.get(keyOf(entry)).options.map(({ code }) => code);
      const chosen =
        typeof entry.value === "object" && !Array.isArray(entry.value)
          ? Object.keys(entry.value)
          : [entry.value].flat();
      if (offered.length > 0) expect(offered).toEqual(expect.arrayContaining(chosen));
    }
    expect(content.working.setAside).toEqual([]);
  });
  fc.assert(property, SETTINGS);
});

test("after any detours, the review has each answer with the options that were shown", () => {
  const property = fc.property(seed, seed, steps, (questionnaireSeed, rotationSeed, names) => {
    const i = wander(randomQuestionnaire(questionnaireSeed), rotationSeed, names);
    const content = i.content();
    const reviewed = reviewInterview(i.project, content).pages.flatMap((page) => page.questions);
    expect(reviewed.map(({ key, value }) => [key, value])).toEqual(
      content.answers.map((entry) => [keyOf(entry), entry.value]),
    );
    content.answers.forEach(({ order }, at) => {
      if (order) expect(reviewed[at].options.map(({ code }) => code)).toEqual(order);
    });
  });
  fc.assert(property, SETTINGS);
});

const WALK = {
  back: (i) => i.run.back(),
  backToStart: STEPS.backToStart,
  next(i) {
    if (i.page().id !== "last") expect(i.run.next()).toEqual({ status: "moved" });
  },
  resumeWithEveryCellFull: (i) => i.relaunch({ fullCells: i.project.quotas.map(({ id }) => id) }),
};
const walk = fc.array(fc.constantFrom(...Object.keys(WALK), "next", "next"), {
  minLength: 5,
  maxLength: 30,
});

test("no walk of Back and Next with unchanged answers loses one, or asks anything", () => {
  const property = fc.property(
    seed,
    seed,
    steps,
    walk,
    (questionnaireSeed, rotationSeed, detours, names) => {
      const i = begin(randomQuestionnaire(questionnaireSeed), { rotationSeed });
      const random = createRandom(rotationSeed);
      for (const name of detours) if (!i.run.ending()) STEPS[name](i, random);
      while (!i.run.ending() && i.page().id !== "last") STEPS.answerAndNext(i, random);
      fc.pre(!i.run.ending());

      const given = () => {
        const { answers, variables, cells } = i.content();
        const values = answers.map((entry) => [
          keyOf(entry),
          [entry.value, entry.other, entry.missing],
        ]);
        return { values: Object.fromEntries(values), variables, cells };
      };
      const before = given();
      for (const name of names) WALK[name](i);
      while (i.page().id !== "last") WALK.next(i);
      expect(i.run.next()).toEqual({ status: "ended" });
      expect(given()).toEqual(before);
    },
  );
  fc.assert(property, SETTINGS);
});

test("breaking off sends nothing from a page that was not shown, and the review has all of it", () => {
  const property = fc.property(seed, seed, steps, (questionnaireSeed, rotationSeed, names) => {
    const i = wander(randomQuestionnaire(questionnaireSeed), rotationSeed, names, ({ run }) =>
      run.breakOff(""),
    );
    const content = i.content();
    const visited = content.working.visits.map(({ pageId, round }) =>
      keyOf({ questionId: pageId, round }),
    );
    const { pages } = reviewInterview(i.project, content);
    const entered = pages.filter((page) => page.questions.some(({ source }) => source !== "auto"));

    expect(visited).toEqual(expect.arrayContaining(entered.map(({ key }) => key)));
    expect(pages.flatMap((page) => page.questions.map(({ key }) => key))).toEqual(
      content.answers.map(keyOf),
    );
  });
  fc.assert(property, SETTINGS);
});

function placesIn(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

test("a damaged questionnaire is refused with a cause, or else runs", () => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom("Q1", "Q3", "p2", "s1", "last", "", "{{Q1}}", "item", 0, 3),
  );
  const property = fc.property(seed, seed, junk, (questionnaireSeed, place, value) => {
    const written = throughStorage(randomQuestionnaire(questionnaireSeed));
    const [holder, key] = createRandom(place).pick(placesIn(written));
    holder[key] = value;

    const result = checkProject(written, { reportUnknownKeys: true });
    if (result.ok)
      expect(simulateInterview(result.project, { seed: place, today: TODAY }).errors).toEqual({});
    else
      expect(result.problems[0]).toMatchObject({
        severity: "error",
        cause: expect.not.stringMatching(/^Invalid/),
      });
  });
  fc.assert(property, SETTINGS);
});
