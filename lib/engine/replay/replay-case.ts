import type { DeviceMemory, InterviewContent, StoredAnswer } from "../interview/content.types";
import type { InterviewRun } from "../interview/run.types";
import type { QuestionView } from "../interview/view.types";
import { questionType } from "../question-types";
import { isBlank } from "../question-types/toolkit";
import { keyOf, parseKey } from "../round-path";
import { fullCells } from "../quotas";
import { own } from "../records";
import type { AssignmentValues } from "../schema/assignments.schema";
import type { Project } from "../schema/project.schema";
import type { ReplayCase } from "./cases";
import { playThrough, type PlayedInterview } from "./play-through";

type ByKey<Value> = Readonly<Record<string, NonNullable<Value>>>;

/** The fields after `errors` are left out when they are empty. */
export interface ReplayResult extends Partial<
  Pick<InterviewContent, "variables" | "cells" | "flags" | "label" | "endReason">
> {
  readonly outcome: PlayedInterview["outcome"];
  readonly pages: readonly string[];
  readonly answers: Readonly<Record<string, unknown>>;
  readonly order: ByKey<readonly string[]>;
  readonly errors: ByKey<string>;
  readonly other?: ByKey<StoredAnswer["other"]>;
  readonly missing?: ByKey<StoredAnswer["missing"]>;
  readonly columnOrder?: ByKey<readonly string[]>;
  readonly warnings?: readonly string[];
}

/** The entry for this round, or else for the nearest round around it, or else for all rounds. */
function scripted<Value>(
  byKey: Readonly<Record<string, Value>> | null | undefined,
  key: string,
): Value | undefined {
  if (!byKey || Object.hasOwn(byKey, key)) return byKey?.[key];
  const { id, path } = parseKey(key);
  return path.length > 0 ? scripted(byKey, keyOf(id, path.slice(0, -1))) : undefined;
}

function followScript(script: ReplayCase, question: QuestionView, run: InterviewRun): void {
  const { key } = question;
  const written = scripted(script.answers, key);
  const value = questionType(question.type).fromScript?.(written, question) ?? written;
  const missing = scripted(script.missing, key);
  if (missing && own(script.answers, key) === undefined) run.setMissing(key, missing);
  else if (
    value === undefined ||
    run.answer(key, value, { timingMs: scripted(script.timingMs, key) })
  ) {
    const other = scripted(script.other, key);
    if (other) for (const [code, text] of Object.entries(other)) run.setOther(key, code, text);
  }
}

function memoryOf({ balance, carried, usedLabels }: ReplayCase): DeviceMemory {
  return {
    balance: balance ?? {},
    carried: Object.entries(carried ?? {}).map(([questionId, value]) => ({
      questionId,
      value,
      answeredAt: "",
    })),
    labels: usedLabels ?? [],
  };
}

function assignmentOf({ assignment }: ReplayCase): AssignmentValues | undefined {
  if (!assignment) return undefined;
  const { id = "", label = id, ...cells } = assignment;
  const filled = Object.entries(cells).flatMap(([key, value]) =>
    value === null || value === "" ? [] : [[key, value]],
  );
  return { id, label, fields: Object.fromEntries(filled) };
}

function fieldByKey<Field extends keyof StoredAnswer>(
  answers: readonly StoredAnswer[],
  field: Field,
) {
  const entries: [string, StoredAnswer[Field]][] = [];
  answers.forEach((entry) => {
    if (entry[field] !== undefined)
      entries.push([keyOf(entry.questionId, entry.round), entry[field]]);
  });
  return Object.fromEntries(entries);
}

/** Plays one scripted respondent. `today` is the day to use when the case names none. */
export function replayCase(project: Project, script: ReplayCase, today: string): ReplayResult {
  const counts = { team: script.quotaCounts ?? {}, own: script.ownQuotaCounts ?? {} };
  const secondsPerPage = script.secondsPerPage ?? undefined;
  const playing = {
    seed: script.seed ?? 1,
    today: script.today ?? today,
    interviewer: script.interviewer ?? undefined,
    assignment: assignmentOf(script),
    language: script.language ?? undefined,
    fullCells: fullCells(project.quotas, counts),
    memory: memoryOf(script),
    secondsPerPage,
  };
  const played = playThrough(project, playing, {
    answer: (question, run) => followScript(script, question, run),
    rounds: (key) => scripted(script.rounds, key) ?? 0,
  });
  const { answers, variables, cells, flags, label, endReason } = played.content;

  const withOptions = played.questions.filter((question) => question.options.length > 0);
  const columnOrders = fieldByKey(answers, "columnOrder");
  const withColumnOrder = played.questions.filter(({ key }) => Object.hasOwn(columnOrders, key));
  const more = {
    other: fieldByKey(answers, "other"),
    missing: fieldByKey(answers, "missing"),
    columnOrder: Object.fromEntries(
      withColumnOrder.map(({ key, columns }) => [key, columns.map((column) => column.code)]),
    ),
    warnings: played.warnings,
    variables,
    cells,
    flags: flags.filter((flag) => flag !== "too_fast" || secondsPerPage !== undefined),
    label,
    endReason,
  };
  return {
    outcome: played.outcome,
    pages: played.pages,
    answers: fieldByKey(answers, "value"),
    order: Object.fromEntries(
      withOptions.map(({ key, options }) => [key, options.map((option) => option.code)]),
    ),
    errors: played.errors,
    ...Object.fromEntries(Object.entries(more).filter(([, value]) => !isBlank(value))),
  };
}
