import { own } from "@/lib/engine";

import { readTable } from "../sheets/read-table";
import type { SheetRow } from "../sheets/sheet.types";
import type { Table } from "../sheets/table";
import type { NamedRequest } from "./plan-reviews";

const DECISIONS = {
  accept: "accept",
  accepted: "accept",
  reject: "reject",
  rejected: "reject",
  correct: "correct",
  corrected: "correct",
} as const;

function requestsIn(table: Table, row: SheetRow): NamedRequest[] {
  const [word, reason] = [table.text(row, "decision"), table.text(row, "reason")];
  const question = table.text(row, "question");
  // A cell can hold a date, but not a long number that the spreadsheet has shortened.
  const typed =
    typeof table.cell(row, "value") === "object"
      ? table.text(row, "value")
      : table.code(row, "value");
  if (word + reason + question + typed === "") return [];

  const interview = table.code(row, "interview");
  const action = own(DECISIONS, word.toLowerCase());
  const corrects = action === "correct" || question + typed !== "";
  const problems = {
    interview: !interview && "is empty",
    decision: !action && (word !== "" || !corrects) && "must be accept or reject",
    reason: !reason && (corrects || action === "reject") && "is empty; say why",
    question: corrects && !question && "is empty; name the question to correct",
    value: corrects && !typed && "is empty; write [skipped] to remove an answer",
  };
  const found = Object.entries(problems).filter(([, cause]) => cause);
  for (const [column, cause] of found) table.report(row, column, String(cause));
  if (found.length > 0) return [];

  const named = (column: string): Pick<NamedRequest, "interview" | "reason" | "refuse"> => ({
    interview,
    reason,
    refuse: (cause, part) => table.report(row, part === "interview" ? part : column, cause),
  });
  return [
    ...(corrects ? [{ ...named("value"), action: "correct", question, typed } as const] : []),
    ...(action && action !== "correct" ? [{ ...named("reason"), action }] : []),
  ];
}

/** A row may hold a decision, a correction or both. Problems are recorded in `table`. */
export async function readReviewSheet(file: string) {
  const table = await readTable(file, {
    required: ["interview"],
    aliases: { interview_id: "interview", review_decision: "decision" },
  });
  return { table, requests: table.rows.flatMap((row) => requestsIn(table, row)) };
}
