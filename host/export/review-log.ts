import { Readable } from "node:stream";

import { parseKey } from "@/lib/engine/round-path";

import { correctedName, type ReviewStep } from "../review/review-steps";
import type { ReviewLog } from "../review/reviewed-interviews";
import { addToProfiles, withProfile } from "./column-profile";
import type { Part, PersonalFilter } from "./personal";
import type { Field, FieldKind, FilledTable } from "./table.types";

interface LoggedStep extends ReviewStep {
  readonly interviewId: string;
  readonly number: number;
}

const KEPT_APART = "[personal]";

const COLUMNS: readonly [
  string,
  string,
  FieldKind,
  (step: LoggedStep) => string | number | undefined,
][] = [
  ["interview_id", "Interview", "text", (step) => step.interviewId],
  ["step", "Place among the interview's steps", "number", (step) => step.number],
  ["action", "What was done", "text", (step) => step.action],
  ["reviewer", "Who did it", "text", (step) => step.reviewer],
  ["reviewed_at", "When it was done (UTC)", "moment", (step) => step.at],
  ["reason", "Why it was done", "text", (step) => step.reason],
  ["question", "The corrected answer", "text", correctedName],
  ["earlier_value", "The decision or answer before", "text", (step) => step.before],
  ["new_value", "The decision or answer after", "text", (step) => step.after],
  ["effects", "What else changed", "text", (step) => step.effects?.join(" | ")],
  ["undoes_step", "The step that it takes back", "number", ({ undoes = -1 }) => undoes + 1],
];

const FIELDS = COLUMNS.map(([name, label, kind]): Field => ({
  name,
  label,
  kind,
  valueLabels: new Map(),
}));

/** The data set's log has every step, but not the values or the reason of a personal correction. */
export function reviewLogTable(
  name: string,
  log: ReviewLog,
  filter: PersonalFilter,
  part: Part,
): FilledTable {
  const steps = [...log].flatMap(([interviewId, own]) =>
    own.map((step, index): LoggedStep => ({ ...step, interviewId, number: index + 1 })),
  );
  const shown = steps.flatMap((step) => {
    const home = step.question ? filter.partOf(parseKey(step.question).id) : "data";
    if (home === part) return step;
    return part === "data"
      ? { ...step, part: undefined, reason: KEPT_APART, before: KEPT_APART, after: KEPT_APART }
      : [];
  });
  const rows = shown.map((step) => COLUMNS.map(([, , , read]) => read(step) || null));
  const fields = FIELDS.map(withProfile);
  for (const row of rows) addToProfiles(fields, row);
  return { name, fields, rowCount: rows.length, rows: () => Readable.from(rows) };
}
