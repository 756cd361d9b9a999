import { isReadableName } from "@/lib/engine/expressions/syntax";

import { sourceRepeatOf } from "../choice-source";
import type { FormNode } from "../form-tree";
import {
  and,
  arithmetic,
  calculated,
  call,
  literal,
  member,
  TRUE,
  when,
  word,
  type Formula,
} from "./formula";
import { parseXPath } from "./parse-xpath";
import type { Selection, Site } from "./site.types";
import { Unconvertible } from "./unconvertible";
import { asNumber, single, type Rounds, type Value } from "./values";

/** A repeat lies in its own rounds. */
export const repeatsOf = (node: FormNode | undefined) =>
  node?.role === "repeat" ? [...node.repeats, node] : (node?.repeats ?? []);

/** What `inRound` takes for the round at a position. A round of `loop.over` has its item's code. */
const roundAt = (repeat: FormNode, position: Formula) =>
  repeat.row.text("loop.over")
    ? calculated("nth", call("allRounds", word(repeat.id)), position)
    : position;

/** A roster takes a text for a round's code, and only a number for its position. */
export function pickedRound(repeat: FormNode, position: Value): Formula {
  const { formula } = asNumber(position);
  const isNumber = single(position).kind === "number";
  return roundAt(repeat, isNumber ? formula : arithmetic("*", formula, literal(1)));
}

/** A repeat over another's rounds is in the round that it has come to, such as the chosen adult's. */
export const currentRepeats = (node: FormNode | undefined, site: Site): FormNode[] =>
  repeatsOf(node).flatMap((repeat) => [
    repeat,
    ...currentRepeats(sourceRepeatOf(repeat, site.tree), site),
  ]);

/** ODK works a repeat's count out in a row ahead of it. */
export function countOfRounds(repeat: FormNode, site: Site): Value {
  const ahead = {
    ...site,
    node: { ...repeat, role: "calculation" as const },
    here: undefined,
    judging: undefined,
    choice: undefined,
    isInBrackets: false,
    before: repeat.order,
  };
  return asNumber(site.translate(parseXPath(repeat.row.text("repeat_count")), ahead));
}

const inAllRounds = (repeat: FormNode, value: Formula) => call("allRounds", value, word(repeat.id));

/** The round at a position among those that pass a filter. */
export function roundAmong(repeat: FormNode, filter: Formula, position: Formula): Formula {
  const passing = inAllRounds(repeat, when(filter, member(repeat.id, "roundNumber")));
  return roundAt(repeat, calculated("nth", passing, position));
}

export function roundsOf({ open, filter }: Selection, site: Site): Rounds | undefined {
  const repeat = open.at(-1);
  if (!repeat) return undefined;
  const entered = [...currentRepeats(site.node, site), ...(site.passing ?? [])];
  const isInside = entered.some((one) => open.includes(one));
  if (isInside && open.length > 1)
    throw new Unconvertible("inside a repeat, it reads all rounds of two repeats");
  const hasCount = repeat.row.text("repeat_count") !== "";
  const hasRoundsAhead = hasCount && repeatsOf(site.node).includes(repeat);
  const everyRound = (formula: Formula) => {
    if (hasRoundsAhead)
      site.warn(`changed: inside ${repeat.name}, it reads only the rounds so far`);
    // Outside its loop, a name alone stands for all rounds.
    return !isInside && !site.passing && isReadableName(formula.text)
      ? formula
      : inAllRounds(repeat, formula);
  };
  return {
    repeats: open,
    count(condition = TRUE) {
      const test = and(filter, condition);
      if (test !== TRUE) return call("count", everyRound(test));
      if (hasRoundsAhead) return countOfRounds(repeat, site).formula;
      if (hasCount && repeat.row.text("relevant"))
        site.warn(`changed: ${repeat.name} counts as 0 rounds while it is not relevant`);
      return call("count", everyRound(word(repeat.id)));
    },
    each: (value) => everyRound(when(filter, value)),
    first(value) {
      if (open.length > 1)
        throw new Unconvertible("it takes one value from the rounds of two repeats");
      const one = literal(1);
      const round = filter === TRUE ? roundAt(repeat, one) : roundAmong(repeat, filter, one);
      return calculated("inRound", value, round);
    },
  };
}
