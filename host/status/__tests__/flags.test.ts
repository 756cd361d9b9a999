import { madeUpInterview, randomInterview } from "@/dev/made-up-interviews";
import { readProject } from "@/host/questionnaire/check-file";
import { sampleFile, sampleNames } from "@/host/samples-folder";
import { createRandom } from "@/lib/engine";

import { definition, options, question } from "../../__tests__/questionnaires";
import { requireValid } from "../../questionnaire/require-valid";
import { createStatusTally } from "../status-tally";

const IDS = Array.from({ length: 24 }, (_, at) => `Q${at}`);
const RATINGS = requireValid(
  definition(IDS.map((id) => question(id, "single", { options: options(..."ABCDE") }))),
);
const HOST_FLAGS = /similar_answers|overlapping_times|impossible_travel|mocked_location/;

function flagsOf(interviews, project = RATINGS) {
  const tally = createStatusTally(project);
  for (const interview of interviews) tally.add({ interviewer: "anna", ...interview });
  return tally
    .finish()
    .flagged.flatMap(({ id, flags }) => flags.map(({ code, why }) => `${id} ${code}: ${why}`))
    .filter((line) => HOST_FLAGS.test(line))
    .sort();
}

const minute = (count) => new Date(Date.UTC(2027, 2, 28, 9, count));
const held = (id, from, to, parts = {}) =>
  madeUpInterview({
    id,
    startedAt: minute(from),
    completedAt: minute(to),
    durationMs: (to - from) * 60_000,
    ...parts,
  });

describe("similar answers", () => {
  /** `usual` is the percentage of answers that are the most popular one. */
  function respondents(count, usual, seed = 1) {
    const random = createRandom(seed);
    const rating = () => (random.int(1, 100) <= usual ? "1" : String(random.int(2, 5)));
    return Array.from({ length: count }, (_, at) =>
      madeUpInterview({
        id: `r${at}`,
        answers: Object.fromEntries(IDS.map((id) => [id, rating()])),
      }),
    );
  }
  const copyOf = ({ answers }, id, changed) =>
    madeUpInterview({
      id,
      answers: answers.map((it, at) =>
        at < changed ? { ...it, value: `${(it.value % 5) + 1}` } : it,
      ),
    });

  test.each([1, 30, 1000])("a copy with two changes is found among %d interviews", (count) => {
    const honest = respondents(count, 20);
    expect(flagsOf([...honest, copyOf(honest[0], "copy", 2)])).toEqual([
      "copy similar_answers: 22 of 24 answers are the same as in r0",
      "r0 similar_answers: 22 of 24 answers are the same as in copy",
    ]);
  });

  test("many copies do not hide each other", () => {
    const honest = respondents(20, 20);
    const copies = honest.map((_, at) => copyOf(honest[0], `copy${at}`, 0));
    expect(flagsOf([...honest, ...copies])).toHaveLength(21);
  });

  test.each([60, 90, 97])(
    "people who give the usual answer %d times in 100 are honest",
    (usual) => {
      expect(flagsOf(respondents(1000, usual, usual))).toEqual([]);
    },
  );

  test("simulated fieldwork on every sample raises no flag", async () => {
    for (const name of sampleNames()) {
      const { project } = await readProject(sampleFile(name));
      const interviews = Array.from({ length: 40 }, (_, seed) => randomInterview(project, seed));
      expect([name, flagsOf(interviews, project)]).toEqual([name, []]);
    }
  });
});

describe("overlapping times", () => {
  const slowClock = { deviceId: "tablet-2", sentAt: minute(0), receivedAt: minute(60) };

  test("two interviews at once are flagged, also behind a wrong clock", () => {
    const both = [
      "a overlapping_times: It ran for at least 6 minutes at the same time as b",
      "b overlapping_times: It ran for at least 6 minutes at the same time as a",
    ];
    expect(flagsOf([held("a", 0, 10), held("b", 4, 14), held("c", 14, 20)])).toEqual(both);
    expect(flagsOf([held("a", 60, 70), held("b", 4, 14, slowClock)])).toEqual(both);
  });

  test.each([
    ["a pause", held("b", -20, 30, { durationMs: 20 * 60_000 })],
    ["a colleague", held("b", 0, 10, { interviewerId: "ben" })],
    ["a wrong clock", held("b", 0, 10, slowClock)],
    ["practice", held("b", 0, 10, { practice: true })],
  ])("%s explains them", (_, other) => {
    expect(flagsOf([held("a", 0, 10), other])).toEqual([]);
  });
});

describe("locations", () => {
  const BERLIN = { latitude: 52.52, longitude: 13.405 };
  const MUNICH = { latitude: 48.137, longitude: 11.575 };
  function visit(id, from, place) {
    const fix = (at) => ({ accuracyM: 20, mocked: false, at: minute(at).toISOString(), ...place });
    return held(id, from, from + 10, { location: { start: fix(from), end: fix(from + 10) } });
  }

  test("a journey that nobody can make is flagged, and a flight or a poor fix is not", () => {
    expect(flagsOf([visit("a", 0, BERLIN), visit("b", 30, MUNICH)])).toEqual([
      "a impossible_travel: 505 km in 20 minutes to b",
      "b impossible_travel: 505 km in 20 minutes from a",
    ]);
    expect(flagsOf([visit("a", 0, BERLIN), visit("b", 190, MUNICH)])).toEqual([]);
    const poor = { ...BERLIN, latitude: 52.55, accuracyM: 2000 };
    expect(flagsOf([visit("a", 0, BERLIN), visit("b", 10, poor)])).toEqual([]);
  });

  test("a mocked position is flagged wherever it was stored", () => {
    const answers = { DOOR: { ...BERLIN, accuracyM: 5, mocked: true } };
    expect(
      flagsOf([visit("a", 0, { ...BERLIN, mocked: true }), held("b", 20, 30, { answers })]),
    ).toEqual([
      "a mocked_location: An app supplied a false position for the start and the end",
      "b mocked_location: An app supplied a false position for DOOR",
    ]);
  });
});
