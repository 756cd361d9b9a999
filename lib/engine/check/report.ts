import { nearMiss } from "./near-miss";
import { placeOf, type Path } from "./place";
import type { Problem } from "./problem.types";

/**
 * Each suggestion searches all known names, which is too slow for a file with thousands of faults.
 */
const MOST_SUGGESTIONS = 200;
const LONGEST_PART = 400;

const oneLine = (text: string) => text.replace(/\s+/g, " ").slice(0, LONGEST_PART);

export type Report = ReturnType<typeof createReport>;

export function createReport(project: unknown) {
  const problems = new Map<string, Problem>();

  function add(
    severity: Problem["severity"],
    path: Path,
    why: string,
    more: Pick<Problem, "suggestion" | "needsNewerApp"> = {},
  ) {
    const place = oneLine(placeOf(project, path));
    const cause = oneLine(why);
    const hint = more.suggestion ? ` (did you mean ${oneLine(more.suggestion)}?)` : "";
    const message = `${place}: ${cause}${hint}`;
    problems.set(message, { severity, path, place, cause, message, ...more });
  }

  const suggest = (written: string, known: Iterable<string>) =>
    problems.size < MOST_SUGGESTIONS ? nearMiss(written, known) : undefined;

  return {
    add,
    suggest,
    error: (path: Path, cause: string) => add("error", path, cause),
    warning: (path: Path, cause: string) => add("warning", path, cause),
    /** An error about a name that is not among the known ones. */
    unknown(path: Path, cause: string, written: string, known: Iterable<string>): void {
      add("error", path, cause, { suggestion: suggest(written, known) });
    },
    /** As `unknown`, for a kind of name to which later releases may add. */
    unsupported(path: Path, cause: string, written: string, known: Iterable<string>): void {
      const suggestion = nearMiss(written, known);
      add("error", path, cause, { suggestion, needsNewerApp: !suggestion });
    },
    problems: () =>
      [...problems.values()].sort(
        (a, b) => Number(a.severity === "warning") - Number(b.severity === "warning"),
      ),
  };
}
