import { evaluate } from "../expressions/evaluate";
import type { Expression, Scope } from "../expressions/expression.types";
import { operandsOf } from "../expressions/operands";
import { isTrue } from "../expressions/values";
import { findByCode } from "../lists/find-item";
import { memoizeWeakly } from "../memoize";
import type { RowNotes } from "../question-types/question-type.types";
import { isRecord, own } from "../records";
import { scopeOf } from "./scope";
import type { AskedQuestion, Context, LiveQuestion } from "./state.types";
import { plainWording } from "./wording";

type RowNote = RowNotes[string];

const NO_NOTES: RowNotes = {};

/** Null when the rule cannot tell, because a cell or an attribute that it needs is empty. */
function verdictOf(rule: Expression, scope: Scope): boolean | null {
  if (rule.kind === "not") {
    const verdict = verdictOf(rule.operand, scope);
    return verdict === null ? null : !verdict;
  }
  if (rule.kind === "operation" && (rule.operator === "and" || rule.operator === "or")) {
    const deciding = rule.operator === "or";
    const verdicts = operandsOf(rule).map((side) => verdictOf(side, scope));
    if (verdicts.includes(deciding)) return deciding;
    return verdicts.includes(null) ? null : !deciding;
  }
  const needed = rule.kind === "operation" ? operandsOf(rule) : [rule];
  return needed.some((part) => evaluate(part, scope) === null)
    ? null
    : isTrue(evaluate(rule, scope));
}

function noteOf(
  inRow: Context,
  { rowChecks = [] }: AskedQuestion["question"],
): RowNote | undefined {
  const scope = scopeOf(inRow);
  const { parse } = inRow.state.questionnaire;
  const broken = rowChecks.filter(({ rule }) => verdictOf(parse(rule), scope) === false);
  const check = broken.find(({ warn }) => !warn) ?? broken[0];
  return check && { text: plainWording(inRow, check.message), warn: Boolean(check.warn) };
}

/** While its page stays open and its grid the same, a row is judged again only when its answer changes. */
const judgedRows = memoizeWeakly((_page: Context) =>
  memoizeWeakly(
    (_grid: AskedQuestion) => new Map<string, { answer: unknown; note: RowNote | undefined }>(),
  ),
);

export function rowNotesOf(context: Context, grid: LiveQuestion): RowNotes {
  const { asked, value } = grid;
  if (!asked.question.rowChecks || !isRecord(value)) return NO_NOTES;
  const judged = judgedRows(context)(asked);
  const notes: Record<string, RowNote> = {};
  for (const code of Object.keys(value)) {
    const answer = value[code];
    let known = judged.get(code);
    if (!known || known.answer !== answer) {
      const { reads } = context.state;
      const inRow = { ...context, option: findByCode(asked.options, code), row: { grid, answer } };
      known = { answer, note: noteOf(inRow, asked.question) };
      // A rule that has read another answer of this page must be judged again next time.
      if (context.state.reads === reads) judged.set(code, known);
    }
    if (known.note) notes[code] = known.note;
  }
  return notes;
}

/** The rows that break a soft check, or those that break a hard one, in the order shown. */
export function brokenRows(context: Context, grid: LiveQuestion, warn: boolean) {
  const notes = rowNotesOf(context, grid);
  if (Object.keys(notes).length === 0) return [];
  return grid.asked.options.flatMap(({ code, label }) => {
    const note = own(notes, code);
    return note?.warn === warn ? { code, text: `${label}: ${note.text}` } : [];
  });
}
