import { findByCode } from "../lists/find-item";
import type {
  DefinitionProblem,
  ExportField,
  OptionView,
  QuestionType,
} from "./question-type.types";

/** Infers a type's params and value. Write `params`, `resolve` and `value` ahead of the rest. */
export function defineQuestionType<Written, Params, Value>(
  type: QuestionType<Written, Params, Value>,
) {
  return type;
}

export function isOffered(code: string, options: readonly OptionView[]): boolean {
  return findByCode(options, code) !== undefined;
}

/** Keeps the offered codes. It returns the same list if all are offered. */
export function keepOffered(codes: string[], options: readonly OptionView[]): string[] {
  const kept = codes.filter((code) => isOffered(code, options));
  return kept.length === codes.length ? codes : kept;
}

/**
 * Keeps the offered keys, and returns the same record if all are. `keep` prunes each entry, and
 * null drops it.
 */
export function keepOfferedKeys<Entry>(
  record: Record<string, Entry>,
  options: readonly OptionView[],
  keep: (entry: Entry) => Entry | null = (entry) => entry,
): Record<string, Entry> {
  return keepEntries(record, (entry, code) => (isOffered(code, options) ? keep(entry) : null));
}

/** The same record when `keep` changes nothing. An entry that it leaves blank is dropped. */
export function keepEntries<Entry>(
  record: Record<string, Entry>,
  keep: (entry: Entry, code: string) => Entry | null,
): Record<string, Entry> {
  const kept: Record<string, Entry> = {};
  let changed = false;
  for (const [code, entry] of Object.entries(record)) {
    const left = keep(entry, code);
    if (left === null || isBlank(left)) changed = true;
    else kept[code] = left;
    changed ||= left !== entry;
  }
  return changed ? kept : record;
}

export function isBlank(value: unknown): boolean {
  if (typeof value !== "object") return value === "" || value === undefined;
  return value === null || (Array.isArray(value) ? value : Object.keys(value)).length === 0;
}

/** For `checkDefinition`: a lower limit above its upper one, by their names in `params`. */
export function crossedLimits<Low extends string, High extends string>(
  params: { readonly [Key in NoInfer<Low | High>]?: number | string },
  low: Low,
  high: High,
): DefinitionProblem[] {
  const [least, most] = [params[low], params[high]] as (number | string | undefined)[];
  if (least === undefined || most === undefined || least <= most) return [];
  return [{ property: `params.${low}`, cause: `${low} ${least} is above ${high} ${most}` }];
}

/** A simulated respondent chooses or fills in no more of a long list than this, unless it must. */
export const MOST_RANDOM_ITEMS = 200;

export const CHOSEN_LABELS: ExportField["valueLabels"] = [
  { code: "0", label: "Not chosen" },
  { code: "1", label: "Chosen" },
];

export const YES_NO_LABELS: ExportField["valueLabels"] = [
  { code: "0", label: "No" },
  { code: "1", label: "Yes" },
];
