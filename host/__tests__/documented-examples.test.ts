import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "@/dev/tools/environment";
import { checkProject, createPhrases } from "@/lib/engine";

import { questionnaireJsonSchema } from "../questionnaire/json-schema";
import { simulateFieldwork } from "../simulate/simulate-fieldwork";

const TOPICS = "questionnaire-functions";
const TRADE_OFFS = "question-types-trade-offs.md";
const WRITTEN_BY_TOOLS =
  "$schema formatVersion downloadedAt listFiles files ref sha256 md5 sizeBytes contentType".split(
    " ",
  );
const read = (...names) => readFileSync(path.join(ROOT, "docs", ...names), "utf8");
const examplesIn = (text) =>
  [...text.matchAll(/```json\n([^`]*)```/g)].map(([, json]) => JSON.parse(`[${json}]`));

const [[COFFEE_SURVEY]] = examplesIn(read(`${TOPICS}.md`));
const FUNCTIONS = readdirSync(path.join(ROOT, "docs", TOPICS))
  .flatMap((name) => read(TOPICS, name).split(/^## /m).slice(1))
  .sort((a, b) => parseInt(a) - parseInt(b));

/** An example that adds languages takes the rest of the survey as translated into them. */
const translated = (pages, languages) =>
  JSON.parse(JSON.stringify(pages), (key, value) =>
    key === "text" && languages
      ? Object.fromEntries(languages.map((code) => [code, value]))
      : value,
  );

/** Adds an example to the survey as the index page tells its reader to. */
function withExample(parts) {
  const [first] = parts;
  if (first.licensee) return first;
  const pages = first.type ? [{ id: "example", questions: parts }] : parts;
  const added = first.id ? { pages } : first;
  return {
    ...COFFEE_SURVEY,
    ...added,
    lists: { ...COFFEE_SURVEY.lists, ...added.lists },
    pages: [...translated(COFFEE_SURVEY.pages, added.languages), ...(added.pages ?? [])],
  };
}

test("each of the 134 functions has a section with an example", () => {
  const numbers = FUNCTIONS.filter((text) => text.includes("```")).map((text) => parseInt(text));
  expect(numbers).toEqual(Array.from({ length: 134 }, (_, at) => at + 1));
});

test.each(
  [
    ...["questionnaire-format.md", TRADE_OFFS].flatMap((name) => read(name).split(/^## /m)),
    ...FUNCTIONS,
  ].flatMap((text) => examplesIn(text).map((example) => [text.split("\n")[0], example])),
)("the example passes check, and respondents reach all of it: %s", (_, example) => {
  const { problems, project } = checkProject(withExample(example), { reportUnknownKeys: true });
  expect(problems).toEqual([]);

  const simulation = simulateFieldwork(project, { respondents: 20, seed: 1, today: "2027-03-28" });
  expect([...simulation.pagesNeverReached, ...simulation.questionsNeverAsked]).toEqual([]);
  expect([...simulation.deadEnds.values()]).toEqual([]);
});

test("the phrases are quoted as the app words them", () => {
  const quoted = [...FUNCTIONS[62].matchAll(/^\| `(\w+)` \| (.+) \|$/gm)];
  const phrases = createPhrases({});

  expect(quoted.length).toBeGreaterThan(5);
  expect(quoted.map(([, , wording]) => wording)).toEqual(quoted.map(([, key]) => phrases(key)));
});

test("every property that a host can write is documented", () => {
  const pages = [
    "questionnaire-format.md",
    "question-types-touch.md",
    "question-types-media.md",
    "assignments.md",
    "lists.md",
    TRADE_OFFS,
  ];
  const manual = [...pages.map((name) => read(name)), ...FUNCTIONS].join();
  const propertiesIn = (node) =>
    typeof node === "object" && node
      ? [...Object.keys(node.properties ?? {}), ...Object.values(node).flatMap(propertiesIn)]
      : [];
  const undocumented = [...new Set(propertiesIn(questionnaireJsonSchema()))].filter(
    (name) => !new RegExp(`[\`"{ ]${name}[\`":,}]`).test(manual),
  );

  expect(undocumented.filter((name) => !WRITTEN_BY_TOOLS.includes(name))).toEqual([]);
});
