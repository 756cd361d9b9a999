import fc from "fast-check";
import { parseHTML } from "linkedom";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { fieldedInterview, madeUpFieldwork } from "@/dev/made-up-fieldwork";
import { madeUpInterview } from "@/dev/made-up-interviews";
import { ROOT } from "@/dev/tools/environment";
import { createRandom, QUESTION_TYPE_NAMES } from "@/lib/engine";
import { keyOf } from "@/lib/engine/round-path";
import { distanceM } from "@/lib/protocol/assignment";

import { definition, options, question } from "../../__tests__/questionnaires";
import { fileWith, folderWith } from "../../__tests__/support";
import { readProject } from "../../questionnaire/check-file";
import { sampleFile, sampleNames } from "../../samples-folder";
import { pageFile } from "../fieldwork/listed-interview";
import { offsetOf, overviewPlot } from "../fieldwork/location-plots";
import { writeFieldwork } from "../fieldwork/write-fieldwork";
import { playableCopy } from "../interview/playable-copy";
import { shellWord } from "../interview/review-commands";

const HOSTILE = `</script><img src=x onerror=alert(1)> "it's" $(id) &amp;`;

async function reportOf(sound, interviews) {
  const out = folderWith();
  await writeFieldwork(
    await madeUpFieldwork(sound, interviews.length, (at) => interviews[at]),
    out,
  );
  const open = (file) => parseHTML(readFileSync(path.join(out, file), "utf8")).document;
  return { out, overview: open("fieldwork.html"), pageOf: (id) => open(pageFile(id)) };
}

const reportWith = async (questions, interviews, parts?) =>
  reportOf(
    await readProject(fileWith(definition(questions, parts))),
    interviews.map((parts) => ({ interviewer: "anna", ...madeUpInterview(parts) })),
  );

const texts = (within, selector) =>
  [...within.querySelectorAll(selector)].map((it) => it.textContent.replace(/\s+/g, " ").trim());
const rows = (page, id) =>
  [...page.querySelectorAll(`#${id} tbody tr`)].map((row) => texts(row, "th, td").filter(Boolean));
const wordsInShell = (line) =>
  execFileSync("sh", ["-c", `printf '%s\\0' ${line}`], { encoding: "utf8" })
    .split("\0")
    .slice(0, -1);

test("every answer of every sample stands under its question, and so does a note", async () => {
  const withNote = fileWith(definition([question("N", "note"), question("Q", "open")]));
  const types = new Set();
  for (const file of [...sampleNames().map(sampleFile), withNote]) {
    const sound = await readProject(file);
    const interviews = [1, 2, 12].map((seed) => fieldedInterview(sound.project, seed));
    const { pageOf } = await reportOf(sound, interviews);
    for (const { id, answers } of interviews) {
      const shown = [...pageOf(id).querySelectorAll("article")].map(({ dataset }) => dataset);
      for (const { type } of shown) types.add(type);
      expect(shown.filter(({ type }) => type !== "note").map((it) => it.question)).toEqual(
        answers.map(({ questionId, round }) => keyOf(questionId, round)),
      );
    }
  }
  expect(types).toEqual(new Set(QUESTION_TYPE_NAMES));
}, 120_000);

test("questions read as asked, and an answer that does not fit is still shown", async () => {
  const questions = [
    question("DRINK", "multi", {
      options: options({ en: "Tea", de: "Tee" }, "Cola", "Gin"),
      rotate: "random",
    }),
    question("WHY", "open", { text: { en: "Why {{DRINK}}?", de: "Warum {{DRINK}}?" } }),
  ];
  const asked = [
    { questionId: "DRINK", value: ["1"], order: ["3", "1", "2"] },
    { questionId: "WHY", value: null, missing: "dont_know" },
  ];
  const { pageOf } = await reportWith(
    questions,
    [
      { id: "a", language: "de", answers: asked },
      { id: "b", answers: { DRINK: ["1", "9"], WHY: { odd: true }, GONE: 7 } },
      { id: "c", contentHash: "lost", answers: { WHY: "Thirst" } },
    ],
    { languages: ["en", "de"] },
  );

  expect(texts(pageOf("a"), ".choices li")).toEqual(["Gin", "Tee", "Cola"]);
  expect(texts(pageOf("a"), ".on + bdi, [data-question=WHY] h3, .absent")).toEqual([
    "Tee",
    "Warum Tee?",
    "Don't know",
  ]);
  expect(texts(pageOf("b"), "#unplaced dd")).toEqual(['["1","9"]', '{"odd":true}', "7"]);
  expect(texts(pageOf("b"), "article")).toEqual([]);
  expect(texts(pageOf("c"), "#unplaced dd")).toEqual(['"Thirst"']);
});

test("no mix-up of values and rounds stops the report or hides an answer", async () => {
  const random = createRandom(26);
  for (const name of ["advert-test", "car-clinic", "household-travel"]) {
    const sound = await readProject(sampleFile(name));
    const interviews = [2, 3, 4, 5].map((seed) => {
      const interview = fieldedInterview(sound.project, seed);
      const answers = interview.answers.map((answer) => {
        const part = random.pick(["value", "round", "order", "timingMs"]);
        return { ...answer, [part]: random.pick(interview.answers)[part] };
      });
      return { ...interview, answers, mediaIds: [] };
    });
    const { pageOf } = await reportOf(sound, interviews);
    for (const { id, answers } of interviews)
      expect(texts(pageOf(id), "article h3, #unplaced dt")).toHaveLength(answers.length);
  }
}, 60_000);

test("break-offs and times leave out practice and rejected interviews", async () => {
  const ran = (id, seconds, parts = {}) => ({
    id,
    pageTimes: seconds.map((it, at) => ({ pageId: `page-Q${at + 1}`, ms: it * 1000 })),
    currentPageId: `page-Q${seconds.length}`,
    ...parts,
  });
  const brokenOff = { outcome: "broken_off", endReason: "No time" };
  const { overview } = await reportWith(
    [question("Q1", "open"), question("Q2", "open")],
    [
      ran("a", [2, 50]),
      ran("b", [4, 70]),
      ran("c", [9, 200]),
      ran("d", [99, 99], brokenOff),
      ran("e", [99], { outcome: "screened_out" }),
      ran("f", [99], { ...brokenOff, practice: true }),
      ran("g", [99, 99], { review: { decision: "rejected", corrected: [] } }),
    ],
    { quotaTarget: 4 },
  );

  expect(rows(overview, "progress")).toEqual([["28 Mar 2027", "3", "3", "75%"]]);
  expect(rows(overview, "break-offs")).toEqual([
    ["page-Q1 Question Q1", "0.0%", "0", "5", "1"],
    [expect.stringMatching(/Q2 ?No time \(1\)/), "25.0%", "1", "4", "0"],
  ]);
  expect(rows(overview, "times").map((row) => row.slice(1))).toEqual([
    ["4.0 s", "2.0 s", "9.0 s", "3"],
    ["1:10 min", "50.0 s", "3:20 min", "3"],
  ]);
  expect(rows(overview, "interviews")).toHaveLength(7);
});

test("what respondents, devices and clients wrote stays text in pages, names and commands", async () => {
  const id = `--${HOSTILE.replace("/", "")}`;
  const typed = {
    label: HOSTILE,
    note: HOSTILE,
    endReason: HOSTILE,
    deviceId: HOSTILE,
    currentPageId: HOSTILE,
    flags: [HOSTILE],
  };
  const { out, overview, pageOf } = await reportWith(
    [
      question("Q1", "open"),
      question("Q2", "single", { text: "{{Q1}}", options: options(HOSTILE) }),
    ],
    [
      {
        id,
        ...typed,
        outcome: "broken_off",
        answers: { Q1: HOSTILE, Q2: "1" },
        variables: { [HOSTILE]: HOSTILE },
      },
    ],
    { title: HOSTILE },
  );

  for (const page of [overview, pageOf(id)]) {
    expect(page.querySelectorAll("img, [onerror]")).toHaveLength(0);
    expect(texts(page, "h1")).toEqual([HOSTILE]);
  }
  expect(texts(pageOf(id), ".given, [data-question=Q2] h3, .choices li")).toEqual([
    HOSTILE,
    HOSTILE,
    HOSTILE,
  ]);
  expect(readdirSync(path.join(out, "interviews"))).toEqual([expect.stringMatching(/^\w+\.html$/)]);
  expect(wordsInShell(pageOf(id).querySelector("#accept").textContent)).toEqual([
    ..."npm run host -- accept --firebase demo-fieldlark -- survey".split(" "),
    id,
  ]);
});

test("any text is one word to the shell", () => {
  const unit = fc.constantFrom(..."ab -_.'\"’$`\\!*?;&|(){}#~=é\n");
  const samples = fc.sample(fc.string({ unit }), { seed: 26, numRuns: 500 });
  expect(wordsInShell(samples.map(shellWord).join(" "))).toEqual(samples);
});

test("a plan is to scale, far north and across the date line too", () => {
  const corner = { latitude: 65, longitude: 179.99 };
  const [east, north] = [
    { ...corner, longitude: -179.97 },
    { ...corner, latitude: 65.01 },
  ];
  expect(offsetOf(corner, north).map(Math.round)).toEqual([0, 1113]);

  const { plot } = overviewPlot(
    [corner, east, north].map((position) => ({ position, isSuspect: false })),
    [],
  );
  const dots = [...parseHTML(String(plot)).document.querySelectorAll(".wide circle")];
  const [[x, y], [eastX], [, northY]] = dots.map((dot) =>
    ["cx", "cy"].map((it) => Number(dot.getAttribute(it))),
  );
  expect((eastX - x) / (y - northY)).toBeCloseTo(
    distanceM(corner, east) / distanceM(corner, north),
    2,
  );
});

test("a recording gets an index even if it was cut off, and an unreadable one stays as it is", async () => {
  const tone = readFileSync(path.join(ROOT, "dev/fixtures/tone.aac"));
  const scratch = folderWith({ "cut.aac": tone.subarray(0, tone.length / 2), "bad.aac": "noise" });
  const folder = { scratch, claim: (name) => path.join(scratch, name) };

  const copy = readFileSync(folder.claim(await playableCopy("cut.aac", folder)));
  const input = new Input({ source: new BufferSource(new Uint8Array(copy)), formats: ALL_FORMATS });
  expect((await input.getFormat()).name).toBe("MP4");
  expect(await input.computeDuration()).toBeCloseTo(0.5, 1);
  expect(await playableCopy("bad.aac", folder)).toBe("bad.aac");
});
