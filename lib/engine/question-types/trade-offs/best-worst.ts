import { z } from "zod";
import { isScalar } from "../../expressions/values";
import { roundTo, sum } from "../../numbers";
import { sameJson } from "../../records";
import { code, wording } from "../../schema/fields.schema";
import type { DefinitionProblem, OptionView } from "../question-type.types";
import type { Measure } from "../summary.types";
import { CHOSEN_LABELS, defineQuestionType, keepOffered } from "../toolkit";
import { designSets, fewestSets } from "./best-worst-design";
import { keepDesigned, SET_FIELD, setCount, setsLeft } from "./sets";

const USUAL_PER_SET = 4;
const USUAL_SHOWINGS = 3;
const MOST_OPTIONS = 200;

const setSchema = z.object({ shown: z.array(code), best: code.nullable(), worst: code.nullable() });
export type BestWorstSet = z.output<typeof setSchema>;

export const isSetAnswered = (set: BestWorstSet | undefined) =>
  set !== undefined && set.best !== null && set.worst !== null;

interface Choice {
  readonly index: number;
  readonly shown: string[];
  readonly end: "best" | "worst";
  readonly code: string;
}

/** Choosing the same again takes it back, and an option leaves one end when it is put at the other. */
export function withChoice(
  given: readonly BestWorstSet[] | null,
  { index, shown, end, code }: Choice,
) {
  const sets = [...(given ?? [])];
  const { best = null, worst = null } = sets[index] ?? {};
  const set = { shown, best: best === code ? null : best, worst: worst === code ? null : worst };
  if (sets[index]?.[end] !== code) set[end] = code;
  sets[index] = set;
  return sets.some((each) => each.best !== null || each.worst !== null) ? sets : null;
}

/** A shared list may hold "Other" and "None of these", which no set shows. */
const isComparable = ({ exclusive, other }: OptionView) => !exclusive && !other;

const isPossible = ({ shown, best, worst }: BestWorstSet) =>
  [best, worst].every((chosen) => chosen === null || (shown.includes(chosen) && best !== worst));

/** From -1, always the worst, to 1, always the best. */
function scoreOf(sets: readonly BestWorstSet[], option: string): number | null {
  const points = sets
    .filter(({ shown }) => shown.includes(option))
    .map(({ best, worst }) => Number(best === option) - Number(worst === option));
  return points.length > 0 ? roundTo(sum(points) / points.length, 4) : null;
}

const timesChosen = (end: "best" | "worst", label: string): Measure<BestWorstSet[]> => ({
  code: end,
  label: `${label}, when shown`,
  isShare: true,
  read: (sets, option) =>
    sets.filter(({ shown }) => shown.includes(option)).map((set) => Number(set[end] === option)),
});

export const bestWorst = defineQuestionType({
  description: "MaxDiff: the most and the least of a few options, set after set.",
  format: 2,
  params: z.strictObject({
    perSet: z.int().min(2).max(8).optional().describe("The options in each set: 4 unless given."),
    sets: setCount.optional().describe("Unless given, enough to show each option three times."),
    bestLabel: wording('In place of "Most".'),
    worstLabel: wording('In place of "Least".'),
  }),
  resolve: ({ perSet, sets, bestLabel, worstLabel }, resolver) => ({
    perSet,
    sets,
    bestLabel: resolver.text(bestLabel),
    worstLabel: resolver.text(worstLabel),
    design: new Array<string[]>(),
  }),
  value: z.array(setSchema),
  kind: "list",
  needs: { options: 3 },

  checkDefinition({ options, params: { perSet, sets } }, isFiltered) {
    const { length } = options.filter(isComparable);
    const problems: DefinitionProblem[] = [];
    const fewest = fewestSets(length, Math.min(perSet ?? USUAL_PER_SET, length));
    if (perSet && perSet > length)
      problems.push({
        property: "params.perSet",
        cause: `${perSet} is more than the ${length} options`,
      });
    if (!isFiltered && length > MOST_OPTIONS)
      problems.push({
        property: "options",
        cause: `best_worst takes at most ${MOST_OPTIONS} options`,
      });
    if (!isFiltered && sets && sets < fewest)
      problems.push({
        property: "params.sets",
        cause: `${sets} cannot connect ${length} options: at least ${fewest} are needed`,
      });
    return problems;
  },
  design({ options: offered, params }, seed) {
    const options = offered.filter(isComparable);
    const { length } = options;
    if (length < 2) return null;
    const perSet = Math.min(params.perSet ?? USUAL_PER_SET, length);
    const usual = perSet === length ? 1 : Math.ceil((USUAL_SHOWINGS * length) / perSet);
    const sets = Math.max(params.sets ?? usual, fewestSets(length, perSet));
    return { ...params, design: designSets(options, perSet, sets, seed) };
  },
  fromScript(scripted, { params: { design } }) {
    if (!Array.isArray(scripted) || !scripted.every(isScalar)) return scripted;
    const order = scripted.map(String);
    if (!design.flat().every((option) => order.includes(option))) return scripted;
    return design.map((shown) => {
      const ranked = order.filter((option) => shown.includes(option));
      return { shown, best: ranked[0], worst: ranked.at(-1) };
    });
  },

  prune: (value, { options, params: { design } }) =>
    keepDesigned(
      value,
      design,
      (set, shown) =>
        isPossible(set) &&
        (shown ? sameJson(set.shown, shown) : keepOffered(set.shown, options) === set.shown),
    ),
  settle: (value) => (value.every(isSetAnswered) ? value : value.filter(isSetAnswered)),
  check: (value, { params }) => setsLeft(params.design.length - value.filter(isSetAnswered).length),
  replaces: (before, after) =>
    before.some((set, index) =>
      (["best", "worst"] as const).some(
        (end) => set[end] !== null && set[end] !== after[index]?.[end],
      ),
    ),
  random: ({ params }, random) =>
    params.design.map((shown) => {
      const [best = null, worst = null] = random.shuffle(shown);
      return { shown, best, worst };
    }),

  exportColumns: ({ options }) =>
    options.filter(isComparable).map((option) => ({
      name: option.code,
      label: `${option.label}: times best minus times worst, over times shown`,
      kind: "number",
      option: option.code,
      read: (value) => scoreOf(value, option.code),
    })),
  exportTable: ({ options }) => ({
    name: "choices",
    fields: [
      SET_FIELD,
      { name: "position", label: "Position in the set", kind: "number" },
      { name: "option", label: "Option", kind: "code", valueLabels: options },
      { name: "best", label: "Best of its set", kind: "number", valueLabels: CHOSEN_LABELS },
      { name: "worst", label: "Worst of its set", kind: "number", valueLabels: CHOSEN_LABELS },
    ],
    rows: (value) =>
      value.flatMap(({ shown, best, worst }, set) =>
        shown.map((option, place) => [
          set + 1,
          place + 1,
          option,
          Number(option === best),
          Number(option === worst),
        ]),
      ),
  }),
  summary: ({ options, params }) => [
    {
      kind: "measures",
      options: options.filter(isComparable),
      best: "highest",
      measures: [
        { code: "score", label: "Best minus worst", range: [-1, 1], read: scoreOf },
        timesChosen("best", params.bestLabel ?? "Most"),
        timesChosen("worst", params.worstLabel ?? "Least"),
      ],
    },
  ],
});
