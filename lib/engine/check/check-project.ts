import { NEWEST_FORMAT } from "../schema/formats";
import type { Project } from "../schema/project.schema";
import { createChecker, type Checker } from "./checker";
import { cleanInput } from "./clean-input";
import { childAt } from "./place";
import type { CheckOptions, CheckResult } from "./problem.types";
import { readShape, type Shape } from "./read-shape";
import { createReport, type Report } from "./report";
import { checkRoundedNumbers } from "./rounded-numbers";
import { checkAssignments } from "./rules/assignments.rule";
import { checkAudioAudit } from "./rules/audio-audit.rule";
import { checkBlocks } from "./rules/blocks.rule";
import { checkPages } from "./rules/pages.rule";
import { checkProjectFields } from "./rules/project.rule";
import { checkWording } from "./rules/texts.rule";
import { checkUniqueNames } from "./rules/unique-names.rule";
import { checkVariables } from "./rules/variables.rule";
import { checkSizeLimits } from "./size-limits";

const RULES = [
  checkUniqueNames,
  checkProjectFields,
  checkVariables,
  checkBlocks,
  checkPages,
  checkWording,
  checkAudioAudit,
  checkAssignments,
];

function refusal(report: Report): CheckResult {
  const problems = report.problems();
  return { ok: false, problems, needsNewerApp: problems.some((problem) => problem.needsNewerApp) };
}

function checkFormatVersion(written: unknown, report: Report): void {
  const version = childAt(written, "formatVersion");
  if (typeof version !== "number" || version <= NEWEST_FORMAT) return;
  const cause = `format ${version} needs a newer app; this one reads format ${NEWEST_FORMAT}`;
  report.add("error", ["formatVersion"], cause, { needsNewerApp: true });
}

export function runRules(shape: Shape, report: Report): Checker {
  const checker = createChecker(shape, report);
  for (const rule of RULES) rule(checker);
  return checker;
}

/** Checks a host's file or a project document, and lists every problem at once. */
export function checkProject(written: unknown, options: CheckOptions = {}): CheckResult {
  const gate = createReport(written);
  checkFormatVersion(written, gate);
  checkSizeLimits(written, gate);
  if (gate.problems().length > 0) return refusal(gate);

  const input = cleanInput(written);
  const report = createReport(input);
  checkRoundedNumbers(input, report);
  const shape = readShape(input, report, options);
  if (!shape) return refusal(report);

  const { listRows } = options;
  const project = listRows ? { ...shape.project, listRows } : shape.project;
  runRules({ ...shape, project }, report);
  const problems = report.problems();
  return problems[0]?.severity === "error" ? refusal(report) : { ok: true, project, problems };
}

/** Reads a project that an app has already run. No rule is applied, so no later rule refuses it. */
export function readFieldedProject(written: unknown): Project | undefined {
  const input = cleanInput(written);
  return readShape(input, createReport(input), {})?.project;
}
