import { addDays } from "@/lib/engine/days";

import type { Conversion, Written } from "./conversion.types";
import type { FormNode } from "./form-tree";
import { readText, usualText } from "./texts";
import { TRUE } from "./xpath/formula";
import { isComparison, MIRRORED } from "./xpath/operators";
import { parseXPath, type XPath } from "./xpath/parse-xpath";
import type { Site } from "./xpath/site.types";
import { translate, translateCondition } from "./xpath/translate";

/** For each type, the function of the answer that its limits bound, and the limits' names. */
const LIMITS = new Map([
  ["numeric", { of: undefined, min: "min", max: "max" }],
  ["date", { of: undefined, min: "min", max: "max" }],
  ["open", { of: "string-length", min: "minLength", max: "maxLength" }],
  ["multi", { of: "count-selected", min: "minChoices", max: "maxChoices" }],
]);

const partsOf = (rule: XPath): XPath[] =>
  rule.kind === "operation" && rule.operator === "and"
    ? [...partsOf(rule.left), ...partsOf(rule.right)]
    : [rule];

/** The bound itself, or with `shift` the next value past it. A bound that reads an answer is none. */
function boundIn(expression: XPath, shift: number, { type }: FormNode, site: Site) {
  const { kind, constant, formula } = translate(expression, site);
  if (type.type === "date") {
    if (kind !== "day") return undefined;
    if (typeof constant === "string") return addDays(constant, shift) ?? undefined;
    return /^today( [-+] \d+)?$/.test(formula.text)
      ? formula.text + ["", " + 1", " - 1"].at(shift)
      : undefined;
  }
  if (typeof constant !== "number") return undefined;
  const isCount = type.type !== "numeric";
  if (!isCount && !type.isWhole) return shift === 0 ? constant : undefined;
  return Number.isInteger(constant) && (!isCount || constant + shift > 0)
    ? constant + shift
    : undefined;
}

/** `. >= 18 and . <= 99` as `min` and `max`, if the limits say all that the rule says. */
function limitsIn(rule: XPath, node: FormNode, site: Site) {
  const names = node.type.kind === "moment" ? undefined : LIMITS.get(node.type.type ?? "");
  const isAnswer = (side: XPath | undefined) =>
    side?.kind === "here" || (side?.kind === "row" && side.name === node.name);
  const isBounded = (side: XPath) =>
    names?.of
      ? side.kind === "call" && side.name === names.of && isAnswer(side.args[0])
      : isAnswer(side);

  const limits: Record<string, string | number> = {};
  for (const part of partsOf(rule)) {
    if (!names || part.kind !== "operation" || !isComparison(part.operator)) return undefined;
    const [operator, bounded, other] = isBounded(part.left)
      ? [part.operator, part.left, part.right]
      : [MIRRORED[part.operator], part.right, part.left];
    if (!isBounded(bounded) || operator === "!=") return undefined;
    const bound = boundIn(other, operator === ">" ? 1 : operator === "<" ? -1 : 0, node, site);
    for (const name of [
      !operator.includes("<") && names.min,
      !operator.includes(">") && names.max,
    ]) {
      if (bound === undefined || (name && name in limits)) return undefined;
      if (name) limits[name] = bound;
    }
  }
  const [min, max] = [Number(limits[names?.min ?? ""]), Number(limits[names?.max ?? ""])];
  return min > max ? undefined : limits;
}

/** The limits for the question's params, and its other properties. */
export function readConstraint(
  conversion: Conversion,
  node: FormNode,
): { limits?: Written; properties?: Written } {
  const { expressions } = conversion;
  const { row, page = node } = node;
  const source = row.text("constraint");
  const site = expressions.siteAt(row, "constraint", node, page.last + 1);
  const read = () => {
    const rule = parseXPath(source);
    const message = readText(conversion, row, "constraint_message", {
      node: { ...node, order: site.before },
      isLabel: true,
    });
    const limits = limitsIn(rule, node, site);
    if (limits) return { limits, properties: { limitMessage: message } };

    const holds = translateCondition(rule, site);
    const check = { rule: holds.text, message: message ?? usualText(conversion, "invalidAnswer") };
    return holds === TRUE ? {} : { properties: { checks: [check] } };
  };
  return (source && expressions.attempt(row, "constraint", "other", read)) || {};
}
