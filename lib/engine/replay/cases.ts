import { z } from "zod";
import type { Path } from "../check/place";
import type { Problem } from "../check/problem.types";
import { createReport, type Report } from "../check/report";
import { chosenBranches, inPlainWords, reportIssue } from "../check/schema-issues";
import { toDay } from "../days";
import { isChosenReason, MISSING_REASONS } from "../interview/content.types";
import { missingChoicesOf } from "../interview/question-view";
import { isRoster } from "../questionnaire/outline";
import { openQuestionnaire } from "../questionnaire/questionnaire";
import { own } from "../records";
import { parseKey } from "../round-path";
import { code, day } from "../schema/fields.schema";
import type { Project } from "../schema/project.schema";

const byKey = <Value extends z.ZodType>(value: Value) => z.record(z.string(), value).nullish();

/** In loops, a key such as `KM[2][1]` scripts one round, and `KM[2]` or `KM` all rounds below. */
const caseSchema = z.looseObject({
  seed: z.int().nullish(),
  answers: byKey(z.unknown()),
  other: byKey(z.record(z.string(), z.string())),
  missing: byKey(z.enum(MISSING_REASONS)),
  timingMs: byKey(z.number()),
  rounds: byKey(z.int().min(0)),
  interviewer: z.string().nullish(),
  assignment: z
    .object({ id: code.optional(), label: z.string().optional() })
    .catchall(z.union([z.string(), z.number(), z.null()]))
    .nullish(),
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

type CasesResult =
  | {
      readonly ok: true;
      readonly cases: readonly ReplayCase[];
      readonly problems: readonly Problem[];
    }
  | { readonly ok: false; readonly problems: readonly Problem[] };

function warnOfFields({ assignment }: ReplayCase, path: Path, project: Project, report: Report) {
  const declared = project.assignments?.fields ?? {};
  for (const [key, value] of Object.entries(assignment ?? {})) {
    const type = own(declared, key);
    if (key === "id" || key === "label" || value === null) continue;
    if (!type) {
      const suggestion = report.suggest(key, Object.keys(declared));
      report.add("warning", path, `assignment has no declared field ${key}`, { suggestion });
    } else if (type === "date" ? !toDay(value) : type === "number" && typeof value !== "number") {
      report.warning(path, `assignment.${key} is not a ${type}`);
    }
  }
}

/** A typo in a name leaves its question unanswered, and the case might still seem to pass. */
function warnOfTypos(script: ReplayCase, path: Path, project: Project, report: Report): void {
  const { questions, outline } = openQuestionnaire(project);
  for (const key of Object.keys(script).filter((key) => !Object.hasOwn(caseSchema.shape, key))) {
    const suggestion = report.suggest(key, Object.keys(caseSchema.shape));
    if (suggestion) report.add("warning", path, `unknown key "${key}"`, { suggestion });
  }
  const rosters = [...outline.blocksById.values()].filter(isRoster).map(({ code }) => code);
  for (const { id } of Object.keys(script.rounds ?? {}).map(parseKey)) {
    if (!rosters.includes(id))
      report.add("warning", path, `${id} is not a roster`, {
        suggestion: report.suggest(id, rosters),
      });
  }
  const keysOf = (part: "answers" | "other" | "missing") => Object.keys(script[part] ?? {});
  for (const key of new Set([...keysOf("answers"), ...keysOf("other"), ...keysOf("missing")])) {
    const id = parseKey(key).id;
    const asked = (questions.get(key) ?? questions.get(id))?.question;
    const missing = own(script.missing, key);
    if (!asked) {
      const suggestion = report.suggest(id, questions.keys());
      report.add("warning", path, `${id} does not exist`, { suggestion });
    } else if (missing && isChosenReason(missing) && !missingChoicesOf(asked).includes(missing)) {
      report.warning(path, `${id} does not offer ${missing}`);
    }
  }
}

export function checkCases(written: unknown, project: Project): CasesResult {
  const file = { cases: written };
  const parsed = z.object({ cases: z.array(caseSchema) }).safeParse(file, { error: inPlainWords });
  const report = createReport(file);
  if (parsed.success) {
    const { cases } = parsed.data;
    for (const warn of [warnOfTypos, warnOfFields])
      cases.forEach((script, index) => warn(script, ["cases", index], project, report));
    return { ok: true, cases, problems: report.problems() };
  }
  for (const issue of parsed.error.issues.flatMap(chosenBranches)) reportIssue(issue, file, report);
  return { ok: false, problems: report.problems() };
}
