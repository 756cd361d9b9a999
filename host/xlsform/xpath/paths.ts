import { isReadableName } from "@/lib/engine/expressions/syntax";

import { nodeNamed, sourceRepeatOf } from "../choice-source";
import { isSection, type FormNode } from "../form-tree";
import {
  and,
  arithmetic,
  BLANK,
  calculated,
  call,
  literal,
  member,
  TRUE,
  when,
  word,
  type Formula,
} from "./formula";
import { parseXPath, type XPath } from "./parse-xpath";
import type { Selection, Site } from "./site.types";
import { Unconvertible } from "./unconvertible";
import { asCondition, asNumber, single, text, type Rounds, type Value } from "./values";

export const only = (node: FormNode | undefined, open: readonly FormNode[] = []): Selection => ({
  node,
  open,
  picks: [],
  filter: TRUE,
});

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
const currentRepeats = (node: FormNode | undefined, site: Site): FormNode[] =>
  repeatsOf(node).flatMap((repeat) => [
    repeat,
    ...currentRepeats(sourceRepeatOf(repeat, site.tree), site),
  ]);

/** `${name}` means the current round of each repeat that both rows are in. */
function named(name: string, site: Site): Selection {
  const node = nodeNamed(site.tree, name);
  const current = [site.node, site.judging].flatMap((one) => currentRepeats(one, site));
  return only(
    node,
    repeatsOf(node).filter((repeat) => repeat === node || !current.includes(repeat)),
  );
}

function childOf(selection: Selection, name: string, { tree }: Site): Selection {
  const node = (selection.node?.children ?? tree.top).find((child) => child.name === name);
  if (!node) throw new Unconvertible(`the path leads to no row "${name}"`);
  return {
    ...selection,
    node,
    open: node.role === "repeat" ? [...selection.open, node] : selection.open,
  };
}

function parentOf(selection: Selection): Selection {
  const { node, open, picks } = selection;
  if (!node || (node.role === "repeat" && open.length + picks.length > 0))
    throw new Unconvertible('".." leads nowhere here');
  return { ...selection, node: node.parent };
}

const isPosition = (expression: XPath) =>
  expression.kind === "call" && expression.name === "position" && expression.args.length === 0;

function filtered(selection: Selection, test: XPath, site: Site): Selection {
  const { node, open, picks, filter } = selection;
  const judging = open.at(-1);
  if (!judging) throw new Unconvertible("square brackets work only on the rounds of a repeat");

  const sides = test.kind === "operation" && test.operator === "=" ? [test.left, test.right] : [];
  const wanted = sides.some(isPosition) ? sides.find((side) => !isPosition(side)) : undefined;
  const isOneRound = node === judging && filter === TRUE;
  const value = site.translate(
    (isOneRound && wanted) || test,
    isOneRound && wanted ? site : { ...site, here: only(node), judging, choice: undefined },
  );
  if (isOneRound && (wanted || (value.kind === "number" && !value.row)))
    return {
      ...selection,
      open: open.slice(0, -1),
      picks: [...picks, pickedRound(judging, value)],
    };
  if (value.kind === "number")
    throw new Unconvertible("write a round's number as [position() = 2] after the repeat's name");
  return { ...selection, filter: and(filter, asCondition(value)) };
}

export function select(path: XPath, site: Site): Selection {
  switch (path.kind) {
    case "row":
      return named(path.name, site);
    case "here":
      return site.here ?? only(site.node);
    case "parent":
      return parentOf(select(path.of, site));
    case "child":
      return path.of.kind === "root"
        ? only(undefined)
        : childOf(select(path.of, site), path.name, site);
    case "filtered":
      return filtered(select(path.of, site), path.test, site);
    default:
      if (path.kind === "call" && path.name === "current") return only(site.node);
      throw new Unconvertible("this path has no counterpart");
  }
}

/** ODK works a repeat's count out in a row ahead of it. */
export function countOfRounds(repeat: FormNode, site: Site): Value {
  const ahead = {
    ...site,
    node: { ...repeat, role: "calculation" as const },
    here: undefined,
    judging: undefined,
    choice: undefined,
    before: repeat.order,
  };
  return asNumber(site.translate(parseXPath(repeat.row.text("repeat_count")), ahead));
}

function roundsOf({ open, filter }: Selection, site: Site): Rounds | undefined {
  const repeat = open.at(-1);
  if (!repeat) return undefined;
  const isInside = currentRepeats(site.node, site).some((current) => open.includes(current));
  if (isInside && open.length > 1)
    throw new Unconvertible("inside a repeat, it reads all rounds of two repeats");
  const hasRoundsAhead =
    repeatsOf(site.node).includes(repeat) && repeat.row.text("repeat_count") !== "";
  const everyRound = (formula: Formula) => {
    if (hasRoundsAhead)
      site.warn(`changed: inside ${repeat.name}, it reads only the rounds so far`);
    return call("allRounds", formula);
  };
  // An aggregate goes through the rounds that asked what it reads. The repeat's id is in all of them.
  const holding = (condition: Formula) => and(word(repeat.id), filter, condition);
  return {
    count(condition = TRUE) {
      if (hasRoundsAhead && and(filter, condition) === TRUE)
        return countOfRounds(repeat, site).formula;
      return call("count", isInside ? everyRound(holding(condition)) : holding(condition));
    },
    each(value) {
      const isPlain = filter === TRUE && isReadableName(value.text);
      return isPlain && !isInside
        ? value
        : everyRound(isPlain ? value : when(holding(TRUE), value));
    },
    first(value) {
      if (filter === TRUE)
        return calculated("inRound", value, ...open.map((each) => roundAt(each, literal(1))));
      if (open.length > 1)
        throw new Unconvertible("it takes one value from the rounds of two repeats");
      const positions = everyRound(when(filter, member(repeat.id, "roundNumber")));
      return calculated("inRound", value, roundAt(repeat, call("min", positions)));
    },
  };
}

export function valueOfSelection(selection: Selection, site: Site): Value {
  const { node, open, picks } = selection;
  if (!node) throw new Unconvertible("the form as a whole has no value");
  if (open.length > 0 && picks.length > 0)
    throw new Unconvertible("it takes one round of a repeat, and all rounds of another");
  const current = repeatsOf(site.node);
  for (const repeat of repeatsOf(node).filter((one) => !current.includes(one))) {
    if (repeat.order >= site.before)
      throw new Unconvertible(`the repeat ${repeat.name} comes later`);
    site.reach.order = Math.max(site.reach.order, repeat.order);
  }
  const isInside = open.some((repeat) => current.includes(repeat));
  // Earlier rounds have answered the questions that are still to come in this one.
  const readsOtherRounds =
    isInside || (picks.length > 0 && node.repeats.every((repeat) => current.includes(repeat)));
  const value: Value = isSection(node)
    ? { kind: "opaque", formula: BLANK }
    : site.rowValue(
        node,
        readsOtherRounds ? { ...site, before: Infinity, reach: { order: -1 } } : site,
      );

  if (picks.length === 0) return { ...value, row: node.name, rounds: roundsOf(selection, site) };
  return {
    ...value,
    row: node.name,
    isNeverBlank: false,
    formula: calculated("inRound", value.formula, ...picks),
  };
}

const startOf = (path: XPath): XPath => ("of" in path ? startOf(path.of) : path);

/** `${grid.row}` and `${chosen.age}` read a part, as our own expressions do. ODK has no such path. */
function valueOfPart(path: XPath, site: Site): Value | undefined {
  if (path.kind !== "row" || site.tree.byName.has(path.name)) return undefined;
  const [name = "", ...keys] = path.name.split(".");
  const [owner] = site.tree.byName.get(name) ?? [];
  if (owner?.role !== "question" && owner?.role !== "repeat") return undefined;
  const part = keys.reduce((whole, key) => member(whole.text, key), word(owner.id));
  if (owner.role === "repeat") {
    const { rounds } = valueOfPath({ kind: "row", name }, site);
    return { ...text(part), rounds: repeatsOf(site.node).includes(owner) ? undefined : rounds };
  }
  const rowValue: Site["rowValue"] = (node, at) => {
    const whole = site.rowValue(node, at);
    return node === owner && whole.formula !== BLANK ? text(part) : whole;
  };
  return valueOfPath({ kind: "row", name }, { ...site, rowValue });
}

export function valueOfPath(path: XPath, site: Site): Value {
  const part = valueOfPart(path, site);
  if (part) return part;
  const rowsHere = (site.here ?? site).node?.children ?? site.tree.top;
  if (
    path.kind === "child" &&
    path.of.kind === "here" &&
    !rowsHere.some(({ name }) => name === path.name)
  ) {
    site.warn(
      `${path.name} alone stands for nothing; write a row as \${${path.name}}, and a text in quotes`,
    );
    return { kind: "text", formula: BLANK, isAbsentWhenBlank: true };
  }
  const selection = select(path, site);
  const value = valueOfSelection(selection, site);
  const { judging, node } = site;
  const meansOwnRound =
    judging &&
    !value.rounds &&
    selection.picks.length === 0 &&
    startOf(path).kind !== "here" &&
    repeatsOf(node).includes(judging) &&
    repeatsOf(selection.node).includes(judging);
  // While other rounds are judged, `current()` and `${name}` still mean the round that is being asked.
  return meansOwnRound
    ? { ...value, formula: calculated("inRound", value.formula, word("item")) }
    : value;
}
