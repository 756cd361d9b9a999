import { own } from "@/lib/engine";

import { choiceSourceOf, nodeNamed } from "../choice-source";
import { and, call, literal, member, or, word, type Formula } from "./formula";
import { ODK_FUNCTIONS } from "./functions";
import { choiceValue, instanceValue, listName, lookUp } from "./list-values";
import { calculate, compareValues, isComparison } from "./operators";
import { parseXPath, startOf, type XPath } from "./parse-xpath";
import { only, select, valueOfPath, valueOfSelection } from "./paths";
import { currentRepeats, pickedRound, repeatsOf } from "./rounds";
import type { Site } from "./site.types";
import { Unconvertible } from "./unconvertible";
import { asCondition, condition, constant, tally, text, type Value } from "./values";

type Arguments = readonly XPath[];

const isPath = (expression: XPath) => expression.kind === "row" || "of" in expression;

/** A question with the id `today` would hide the word, but not the function. */
export const todayAt = ({ tree }: Site) =>
  ["today", "Today", "TODAY"].some((name) => tree.byName.get(name)?.some(({ id }) => id))
    ? call("today")
    : word("today");

export function translateCondition(expression: XPath, site: Site): Formula {
  const value = translate(expression, site);
  if (value.row && !value.rounds && !value.isAbsentWhenBlank)
    site.warn(
      `${value.row} alone holds for everybody, as it does in ODK Web Forms; compare it with a value`,
    );
  if (value.isChosen && ["number", "boolean", "flag"].includes(value.kind))
    site.warn(
      "changed: a result of 0 or false() does not hold here, though it does in ODK Web Forms",
    );
  return asCondition(value);
}

/** The functions that need to know how their arguments are written. */
const PATH_FUNCTIONS: Record<string, (args: Arguments, site: Site) => Value | undefined> = {
  position([path = { kind: "here" }], site) {
    const { node, open } = select(path, site);
    if (
      node?.role !== "repeat" ||
      open.length > 0 ||
      ((site.choice || site.isRenumbered) && path.kind === "here")
    )
      return undefined;
    const position = member(node.id, "roundNumber");
    if (!site.passing?.includes(node) || (site.here && startOf(path).kind === "here"))
      return tally(position);
    // While other rounds are tested, `current()` still leads to the round that is being asked.
    return node === repeatsOf(site.node).at(-1)
      ? tally(call("inRound", position, word("item")))
      : undefined;
  },

  "indexed-repeat"([path, ...pairs], site) {
    const node = path && select(path, site).node;
    const repeats = pairs
      .filter((_, at) => at % 2 === 0)
      .map((repeat) => select(repeat, site).node);
    const picks = repeats.flatMap((repeat, at) => {
      const position = pairs[2 * at + 1];
      return repeat && position ? pickedRound(repeat, translate(position, site)) : [];
    });
    const innermost = node?.repeats.slice(-repeats.length);
    const isSound =
      picks.length > 0 &&
      picks.length === repeats.length &&
      repeats.every((repeat, at) => repeat === innermost?.[at]);
    if (!isSound) return undefined;
    const unnamed = node?.repeats.at(-repeats.length - 1);
    if (unnamed && !currentRepeats(site.node, site).includes(unnamed)) return undefined;
    if (unnamed)
      site.warn(
        `changed: it reads this round of ${unnamed.name}, where ODK Web Forms begins at the first`,
      );
    return valueOfSelection({ ...only(node), picks }, site);
  },

  pulldata(args, site) {
    const values = args.map((arg) => translate(arg, site));
    const [file, column, keyColumn] = values.map((value) => value.constant?.toString());
    return file && column && keyColumn && values[3]
      ? lookUp(file, column, keyColumn, values[3], site)
      : undefined;
  },

  once([inner], site) {
    const reach = { order: -1 };
    const value = inner && translate(inner, { ...site, reach });
    if (reach.order >= 0) site.warn("changed: once() follows an answer that is changed later");
    const calculation = site.node?.row.text("calculation");
    const whole = calculation && parseXPath(calculation);
    if (whole && !(whole.kind === "call" && whole.name === "once"))
      site.warn(
        "changed: once() gives what is in its brackets, where ODK gives the row's last result",
      );
    site.reach.order = Math.max(site.reach.order, reach.order);
    return value;
  },
};

const AGGREGATES = ["count", "count-non-empty", "sum", "min", "max", "join"];

function translateCall(name: string, written: Arguments, site: Site): Value {
  const misused = () => new Unconvertible(`${name}() cannot be converted with these arguments`);
  const onPaths = own(PATH_FUNCTIONS, name);
  if (onPaths) {
    const value = onPaths(written, site);
    if (!value) throw misused();
    return value;
  }

  const onValues = own(ODK_FUNCTIONS, name);
  if (!onValues) throw new Unconvertible(`the function ${name}() has no counterpart`);
  const takesOwnValue =
    written.length === 0 && ["string-length", "string", "number"].includes(name);
  const args = (takesOwnValue ? [{ kind: "here" } as const] : written).map((arg, index) =>
    index === 0 && ["if", "not", "boolean"].includes(name)
      ? condition(translateCondition(arg, site))
      : translate(arg, {
          ...site,
          isGathered:
            isPath(arg) && AGGREGATES.includes(name) && (name === "join" || written.length === 1),
        }),
  );
  const result = onValues({
    args,
    arg(index) {
      const value = args[index];
      if (!value) throw misused();
      return value;
    },
    today: todayAt(site),
    random: () =>
      call(
        "random",
        literal(site.nextDraw()),
        ...(site.node?.repeats ?? []).map(({ id }) => word(id)),
      ),
    listOf(row) {
      const list = choiceSourceOf(nodeNamed(site.tree, row), site.tree, site.lists)?.list;
      if (!list) throw misused();
      return listName(list);
    },
    warn: site.warn,
  });
  // A division inside `if` is taken to be guarded by its condition.
  const mayBeInfinite = name !== "if" && args.some((arg) => arg.mayBeInfinite);
  return { ...result, mayBeInfinite };
}

/** One side of a comparison is read in each round of the other, if that is a path to several. */
function comparedSides(left: XPath, right: XPath, site: Site): [Value, Value] {
  const beside = (other: Value | undefined, side: XPath) =>
    translate(
      side,
      other?.rounds
        ? { ...site, passing: [...(site.passing ?? []), ...other.rounds.repeats] }
        : site,
    );
  const first = isPath(left) ? translate(left, site) : undefined;
  const second = beside(first, right);
  return [first && !second.rounds ? first : beside(second, left), second];
}

export function translate(expression: XPath, site: Site): Value {
  if (expression.kind === "constant") return constant(expression.value);
  const [, field] =
    (expression.kind === "row" &&
      !site.tree.byName.has(expression.name) &&
      /^assignment\.(.+)/.exec(expression.name)) ||
    [];
  if (field) return text(member("assignment", field));
  if (expression.kind === "call" && expression.name !== "current")
    return translateCall(expression.name, expression.args, site);
  if (expression.kind !== "operation")
    return (
      choiceValue(expression, site) ??
      instanceValue(expression, site) ??
      valueOfPath(expression, site)
    );

  const { operator, left, right } = expression;
  if (operator === "and" || operator === "or")
    return condition(
      { and, or }[operator](translateCondition(left, site), translateCondition(right, site)),
    );
  if (isComparison(operator))
    return condition(compareValues(operator, ...comparedSides(left, right, site), site.warn));
  const [a, b] = [translate(left, site), translate(right, site)];
  const mayBeInfinite =
    (operator === "/" && b.constant === undefined) || a.mayBeInfinite || b.mayBeInfinite;
  return { ...calculate(operator, a, b), mayBeInfinite };
}
