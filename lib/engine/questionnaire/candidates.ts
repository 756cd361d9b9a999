import { LIMITS } from "../limits";
import { listItems } from "../lists/file-lists";
import { memoize } from "../memoize";
import { toNumber } from "../numbers";
import { NONE, own } from "../records";
import type { Loop } from "../schema/block.schema";
import type { Text } from "../schema/fields.schema";
import type { Column } from "../schema/option.schema";
import type { Project } from "../schema/project.schema";
import type { Question } from "../schema/question.schema";
import type { Selection, SelectionRules } from "../schema/selection.schema";
import type { BlockPart, Outline } from "./outline";
import type { PlacedQuestion } from "./questionnaire";

/** An option, column or loop item as written. */
export type Candidate = Column & {
  readonly heading?: Text;
  /** An earlier question's "other", which takes the text typed there as its label. */
  readonly typedEarlier?: boolean;
  /** It stands for the round with the same code in the loop with this id. */
  readonly fromLoop?: string;
  /** It is a row of a file that all interviews share, or one of an assignment's rows. */
  readonly fromFile?: "shared" | "assigned" | "unloaded";
};

/** All that may be offered to anyone, in the file's order. */
export interface Candidates {
  rules(selection: Selection): SelectionRules;
  selected(selection: Selection): readonly Candidate[];
  options(question: Question): readonly Candidate[];
  columns(question: Question): readonly Candidate[];
  rounds(loop: Loop): readonly Candidate[];
  /** How often a loop with `times` may run. Where nothing says, it stops at the limit. */
  mostTimes(loop: Loop): number;
  /** The loop whose rounds these items stand for, also by way of other loops. */
  origin(items: readonly Pick<Candidate, "fromLoop">[]): BlockPart | undefined;
  /** Whether the rounds of two loops stand for the same things, such as a household's members. */
  sameItems(a: BlockPart, b: BlockPart): boolean;
}

/** The questions from whose answers a selection takes its items. */
function choiceSources({ chosenIn = [], chosenInAll = [], ratedIn, topOf }: SelectionRules) {
  return [...chosenIn, ...chosenInAll].concat(ratedIn ?? NONE, topOf ?? NONE);
}

export function selectionSources(rules: SelectionRules): string[] {
  return [...choiceSources(rules), ...(rules.notChosenIn ?? []), ...(rules.shownIn ?? [])];
}

function numberedRounds(count: number): Candidate[] {
  const length = Math.min(count, LIMITS.loopRounds);
  return Array.from({ length }, (_, at) => ({ code: String(at + 1), label: String(at + 1) }));
}

function withHeadings(items: readonly Candidate[], { groups }: Question): readonly Candidate[] {
  if (!items.some((item) => item.group)) return items;
  return items.map((item) => {
    const heading = groups?.find(({ code }) => code === item.group)?.label;
    return item.group ? { ...item, heading: heading ?? item.heading ?? item.group } : item;
  });
}

/** A carried option loses the effects that it had in its own question, such as a jump. */
function carryForward(candidate: Candidate): Candidate {
  if (!candidate.goTo && !candidate.end && !candidate.other) return candidate;
  const { goTo: _goTo, end: _end, other, ...item } = candidate;
  return other ? { ...item, typedEarlier: true } : item;
}

function eachCodeOnce(items: readonly Candidate[]): Candidate[] {
  const byCode = new Map<string, Candidate>();
  for (const item of items) if (!byCode.has(item.code)) byCode.set(item.code, item);
  return [...byCode.values()];
}

export function createCandidates(
  project: Project,
  questions: ReadonlyMap<string, PlacedQuestion>,
  { blocksById }: Outline,
): Candidates {
  const rules = (selection: Selection): SelectionRules => {
    if (typeof selection !== "string") return selection;
    return own(project.lists, selection) ? { list: selection } : { chosenIn: [selection] };
  };

  // `check` also calls this, so it must cope with questions that take their options from one
  // another.
  const underWay = new Set<unknown>();
  function itemsOf<Source>(
    source: Source | undefined,
    list: (source: Source) => readonly Candidate[],
  ): readonly Candidate[] {
    if (!source || underWay.has(source)) return NONE;
    underWay.add(source);
    const found = list(source);
    underWay.delete(source);
    return found;
  }
  const optionsOfSource = (id: string) => itemsOf(questions.get(id)?.question, options);

  function startingItems({ list, roundsOf }: SelectionRules): readonly Candidate[] | undefined {
    if (!roundsOf) return list ? listItems(project, list) : undefined;
    return itemsOf(blocksById.get(roundsOf)?.block.loop, rounds).map(
      ({ code, label, imageRef, attributes, fromFile }) => ({
        code,
        label,
        imageRef,
        attributes,
        fromFile,
        fromLoop: roundsOf,
      }),
    );
  }

  const selected = memoize((selection: Selection): readonly Candidate[] => {
    const { always } = rules(selection);
    const sources = selectionSources(rules(selection));
    const listed = startingItems(rules(selection));
    if (sources.length === 0) return listed ?? NONE;

    const followsChoices = choiceSources(rules(selection)).length > 0;
    return eachCodeOnce(listed ?? sources.flatMap(optionsOfSource)).flatMap((item) => {
      if (always?.includes(item.code)) return item.other ? item : carryForward(item);
      if (item.exclusive || (item.other && !followsChoices)) return [];
      // Its condition was judged in its own question, perhaps for a loop's item that no longer
      // applies.
      return carryForward(listed || !item.showIf ? item : { ...item, showIf: undefined });
    });
  });

  const withSelected = (selection: Selection | undefined, written: readonly Candidate[]) =>
    selection ? [...selected(selection), ...written] : written;

  const combined = memoize((question: Question) =>
    withHeadings(withSelected(question.optionsFrom, question.options), question),
  );
  const options = (question: Question): readonly Candidate[] =>
    question.optionsFrom ? combined(question) : withHeadings(question.options, question);

  function mostTimes({ times, max = Infinity }: Loop): number {
    const counted = questions.get(String(times))?.question.params.max;
    const most = Math.min(max, toNumber(counted ?? times) ?? Infinity);
    return most === Infinity ? LIMITS.loopRounds : most;
  }

  const rounds = memoize((loop: Loop): readonly Candidate[] =>
    loop.over
      ? selected(loop.over).filter((item) => !item.exclusive && !item.other)
      : numberedRounds(mostTimes(loop)),
  );

  function origin(
    items: readonly Pick<Candidate, "fromLoop">[],
    seen: readonly BlockPart[] = NONE,
  ): BlockPart | undefined {
    const from = blocksById.get(items.find((item) => item.fromLoop)?.fromLoop ?? "");
    if (!from?.block.loop || seen.includes(from)) return seen.at(-1);
    return origin(rounds(from.block.loop), [...seen, from]);
  }
  const originOfLoop = memoize(
    (part: BlockPart) => (part.block.loop && origin(rounds(part.block.loop))) ?? part,
  );

  return {
    rules,
    selected,
    options,
    mostTimes,
    columns: (question) => withSelected(question.columnsFrom, question.params.columns ?? NONE),
    rounds,
    origin,
    sameItems: (a, b) => originOfLoop(a) === originOfLoop(b),
  };
}
