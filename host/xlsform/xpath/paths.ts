import { nodeNamed } from "../choice-source";
import { isSection, type FormNode } from "../form-tree";
import { and, BLANK, calculated, member, TRUE, word } from "./formula";
import { readsHere, startOf, type XPath } from "./parse-xpath";
import { currentRepeats, pickedRound, repeatsOf, roundAmong, roundsOf } from "./rounds";
import type { Selection, Site } from "./site.types";
import { Unconvertible } from "./unconvertible";
import { asCondition, asNumber, text, type Value } from "./values";

export const only = (node: FormNode | undefined, open: readonly FormNode[] = []): Selection => ({
  node,
  open,
  picks: [],
  filter: TRUE,
});

/** `${name}` means the current round of each repeat that both rows are in. */
function named(name: string, site: Site): Selection {
  const node = nodeNamed(site.tree, name);
  // In `${person}[age = max(${age})]`, the aggregate is over all persons.
  const isOverAll = site.isGathered && site.judging === node.repeats.at(-1);
  const current = [site.node, isOverAll ? undefined : site.judging].flatMap((one) =>
    currentRepeats(one, site),
  );
  if (site.isInBrackets && node.repeats.some((repeat) => current.includes(repeat))) {
    const isAsked = node.repeats.every((repeat) => repeatsOf(site.node).includes(repeat));
    const [round, path] = isAsked ? ["asked", `current()/../${name}`] : ["tested", name];
    site.warn(
      `changed: in square brackets, \${${name}} is that of the round being ${round}; ODK Web Forms needs a path such as ${path} for that`,
    );
  }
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
  const canPick = node === judging && (filter === TRUE || open.length === 1);
  const wanted =
    canPick &&
    sides.some(isPosition) &&
    sides.find((side) => !isPosition(side) && !readsHere(side));
  const inBrackets = { ...site, isInBrackets: true, isGathered: false };
  const value = wanted
    ? site.translate(wanted, inBrackets)
    : site.translate(test, {
        ...inBrackets,
        here: only(node),
        judging,
        passing: [...(site.passing ?? []), ...open],
        isRenumbered: filter !== TRUE,
        choice: undefined,
      });
  if (wanted || (canPick && value.kind === "number" && !value.row && !readsHere(test))) {
    const pick =
      filter === TRUE
        ? pickedRound(judging, value)
        : roundAmong(judging, filter, asNumber(value).formula);
    return { node, open: open.slice(0, -1), picks: [...picks, pick], filter: TRUE };
  }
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
    return node === owner && whole.formula !== BLANK ? { ...text(part), isPart: true } : whole;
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
  const asked = currentRepeats(site.node, site);
  const passed = currentRepeats(selection.node, site).filter(
    (repeat) =>
      site.passing?.includes(repeat) && asked.includes(repeat) && !selection.open.includes(repeat),
  );
  const start = startOf(path).kind;
  const meansTestedRound =
    start === "here"
      ? site.here
      : start === "row" &&
        site.judging &&
        repeatsOf(selection.node).includes(site.judging) &&
        !repeatsOf(site.node).includes(site.judging);
  if (passed.length === 0 || selection.picks.length > 0 || meansTestedRound) return value;

  // While other rounds are tested, `current()` and `${name}` still mean the round that is being asked.
  const innermost = repeatsOf(site.node).at(-1);
  if (value.rounds || passed.some((repeat) => innermost?.repeats.includes(repeat)))
    throw new Unconvertible("it compares this round with the rounds of a repeat around it");
  return { ...value, formula: calculated("inRound", value.formula, word("item")) };
}
