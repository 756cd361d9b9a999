// Answers in words, for the app's review and the host's page of an interview.
import type { LanguageView, QuestionView } from "../interview/view.types";
import type { Cell } from "../question-types/basic/matrix-cells";
import { DEFAULT_DECIMALS } from "../question-types/basic/typed-number";
import type { ColumnView, OptionView } from "../question-types/question-type.types";
import { own } from "../records";
import { formatNumber } from "./formats";

interface Measure {
  readonly unit?: string;
  readonly decimals?: number;
}

/** A number with its unit, for the review. A price keeps both of its decimals: "145.80 €". */
export function amountText(amount: number, { unit, decimals }: Measure, language: string): string {
  const usual = Number.isInteger(amount) ? 0 : DEFAULT_DECIMALS;
  const padded = formatNumber(amount, language, decimals ?? usual);
  return unit ? `${padded} ${unit}` : padded;
}

/** An option's label, with what was typed for it. */
export function labelWithOther({ code, label }: OptionView, other: QuestionView["other"]): string {
  const typed = own(other, code);
  return typed ? `${label}: ${typed}` : label;
}

export const rowName = ({ label, oppositeLabel }: OptionView) =>
  oppositeLabel ? `${label} – ${oppositeLabel}` : label;

export const columnName = ({ label, unit }: ColumnView) => (unit ? `${label} (${unit})` : label);

export const labelOf = (code: Cell, options: ColumnView["options"]) =>
  options?.find((option) => option.code === code)?.label ?? String(code);

export function cellText(cell: Cell, column: ColumnView, language: LanguageView) {
  if (typeof cell === "boolean") return language.phrases(cell ? "yes" : "no");
  if (typeof cell === "number") return amountText(cell, column, language.code);
  return labelOf(cell, column.options);
}
