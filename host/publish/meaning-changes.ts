import { describeProject, type DescribedQuestion, type Project } from "@/lib/engine";
import { isRecord } from "@/lib/engine/records";

/** The params that say what a stored value stands for. */
const MEASURE = [
  "minLabel",
  "maxLabel",
  "unit",
  "totalPoints",
  "gridAxes",
  "passage",
  "durationMs",
  "rows",
  "cols",
  "intervalMs",
];
const SCALE_ENDS = ["min", "max"];
/** In these, `min` and `max` only limit what may be typed. */
const TYPED_IN: readonly string[] = ["numeric", "date"];

const inWords = (value: unknown) => (typeof value === "string" ? value : JSON.stringify(value));

/** All that gives stored answers their meaning, by its place in the questionnaire. */
function meaningsOf(project: Project): Map<string, string> {
  const meanings = new Map<string, string>();
  const checksums = new Map(project.files?.map(({ ref, sha256 }) => [ref, sha256]));
  const fileOf = (ref: string) =>
    checksums.has(ref) ? `file ${checksums.get(ref)?.slice(0, 8)}` : ref;

  function addSettings({ id, type, params, mediaRefs }: DescribedQuestion) {
    meanings.set(`question ${id}, type`, type);
    if (mediaRefs.length > 0)
      meanings.set(`question ${id}, stimulus`, mediaRefs.map(fileOf).join(", "));
    for (const key of TYPED_IN.includes(type) ? MEASURE : [...MEASURE, ...SCALE_ENDS]) {
      const value = isRecord(params) ? params[key] : undefined;
      if (value !== undefined) meanings.set(`question ${id}, ${key}`, inWords(value));
    }
  }

  function addWording({ id, text, options, columns, rounds }: DescribedQuestion) {
    meanings.set(`question ${id}, text`, text);
    for (const [kind, items] of [
      ["code", options],
      ["column", columns],
      ["round", rounds ?? []],
    ] as const) {
      for (const { code, label, imageRef } of items) {
        meanings.set(`question ${id}, ${kind} ${code}`, label);
        if (imageRef) meanings.set(`question ${id}, picture of ${kind} ${code}`, fileOf(imageRef));
      }
    }
    for (const { code, type, unit, options: choices = [] } of columns) {
      if (type)
        meanings.set(`question ${id}, type of column ${code}`, [type, unit].join(" ").trim());
      for (const choice of choices)
        meanings.set(`question ${id}, column ${code}, code ${choice.code}`, choice.label);
    }
  }

  /** Scores and variables are worked out from these. */
  function addFacts({ id, options, columns }: DescribedQuestion) {
    for (const [kind, items] of [
      ["code", options],
      ["column", columns],
    ] as const) {
      for (const { code, points, attributes } of items) {
        for (const [name, value] of Object.entries({ points, ...attributes })) {
          if (value !== undefined)
            meanings.set(`question ${id}, ${name} of ${kind} ${code}`, inWords(value));
        }
      }
    }
  }

  const { questions, variables } = describeProject(project, "as written");
  for (const question of questions) {
    addSettings(question);
    addWording(question);
    addFacts(question);
  }
  for (const { id, valueLabels = [] } of variables) {
    const place = project.splits?.some((split) => split.id === id)
      ? `split ${id}, group`
      : `variable ${id}, value`;
    for (const { code, label } of valueLabels) meanings.set(`${place} ${code}`, label);
  }
  for (const { id, value } of project.variables ?? []) meanings.set(`variable ${id}`, value);
  for (const { id, when } of project.quotas ?? []) meanings.set(`quota cell ${id}`, when);
  return meanings;
}

const comparableText = (text: string) => text.toLowerCase().replace(/\s+|[.?!:]+$/g, "");

/**
 * Where `after` uses an id or a code of `before` for something else. Adding and removing are
 * harmless. No tool can tell a fixed typo from "likely" turned "unlikely", so rewording counts.
 */
export function meaningChanges(before: Project, after: Project): string[] {
  const old = meaningsOf(before);
  return [...meaningsOf(after)].flatMap(([place, now]) => {
    const was = old.get(place);
    return was === undefined || comparableText(was) === comparableText(now)
      ? []
      : `${place}: "${was}" becomes "${now}"`;
  });
}
