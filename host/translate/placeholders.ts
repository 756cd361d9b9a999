import type { Expression } from "@/lib/engine/expressions/expression.types";
import { parseExpression } from "@/lib/engine/expressions/parse";

import type { TextEntry } from "./translation.types";

const IN_TEXT = /\{\{[^{}]*\}\}|\$\{[^{}]*\}|\{\{|\}\}/g;
const IN_PHRASE = /\{[^{}]*\}/g;

/** In `{{if(CUPS = 1, 'cup', 'cups')}}`, the two words are to be translated. */
function withoutWords(expression: Expression): unknown {
  if (expression.kind !== "call" || expression.name !== "if") return expression;
  const [condition, ...results] = expression.args;
  return [
    condition,
    results.map((result) =>
      result.kind === "literal" && typeof result.value === "string" ? "" : withoutWords(result),
    ),
  ];
}

function meaningOf(placeholder: string): string {
  try {
    return placeholder.startsWith("{{")
      ? JSON.stringify(withoutWords(parseExpression(placeholder.slice(2, -2))))
      : placeholder;
  } catch {
    return placeholder;
  }
}

/** Why a translation cannot be taken: it must have the placeholders of its original, in any order. */
export function placeholderFault(
  { phrase }: TextEntry,
  original: string,
  translation: string,
): string | undefined {
  const [wanted = [], found = []] = [phrase?.english ?? original, translation].map(
    (text) => text.match(phrase ? IN_PHRASE : IN_TEXT) ?? [],
  );
  const notIn = (others: readonly string[]) => (placeholder: string) =>
    !others.map(meaningOf).includes(meaningOf(placeholder));
  const spellsItsCount = /(Zero|One|Two)$/.test(phrase?.name ?? "");
  const missing = wanted.filter(notIn(found)).filter((one) => !spellsItsCount || one !== "{count}");
  const added = found.filter(notIn(wanted));
  const faults = [
    missing.length > 0 && `lacks ${missing.join(" and ")}`,
    added.length > 0 && `has ${added.join(" and ")}, which the original has not`,
  ].filter(Boolean);
  return faults.length > 0 ? `${faults.join(", and ")}; keep each placeholder as it is` : undefined;
}
