import { z } from "zod";
import type { Problem } from "../check/problem.types";
import { createReport } from "../check/report";
import { chosenBranches, inPlainWords, reportIssue } from "../check/schema-issues";
import { MISSING_REASONS } from "../interview/content.types";
import { day } from "../schema/fields.schema";

const byKey = <Value extends z.ZodType>(value: Value) => z.record(z.string(), value).nullish();

/** A question in a loop is scripted as `Q5[acme]` for one round, or as `Q5` for all. */
const caseSchema = z.object({
  seed: z.int().nullish(),
  answers: byKey(z.unknown()),
  other: byKey(z.record(z.string(), z.string())),
  missing: byKey(z.enum(MISSING_REASONS)),
  timingMs: byKey(z.number()),
  today: day.nullish(),
  language: z.string().nullish(),
  quotaCounts: byKey(z.number()),
  ownQuotaCounts: byKey(z.number()),
  secondsPerPage: z.number().min(0).max(86_400).nullish(),
  carried: byKey(z.unknown()),
  balance: byKey(z.number()),
  usedLabels: z.array(z.string()).nullish(),
});
export type ReplayCase = z.output<typeof caseSchema>;

export type CasesResult =
  | { readonly ok: true; readonly cases: readonly ReplayCase[] }
  | { readonly ok: false; readonly problems: readonly Problem[] };

export function checkCases(written: unknown): CasesResult {
  const file = { cases: written };
  const parsed = z.object({ cases: z.array(caseSchema) }).safeParse(file, { error: inPlainWords });
  if (parsed.success) return { ok: true, cases: parsed.data.cases };

  const report = createReport(file);
  for (const issue of parsed.error.issues.flatMap(chosenBranches)) reportIssue(issue, file, report);
  return { ok: false, problems: report.problems() };
}
