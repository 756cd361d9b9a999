import { LIMITS } from "../limits";
import { storedSize } from "../stored-size";
import { childAt } from "./place";
import type { Report } from "./report";

const listAt = (parent: unknown, key: string): unknown[] => {
  const list = childAt(parent, key);
  return Array.isArray(list) ? list : [];
};

/** Stops as soon as a limit is passed, however much more there is. */
function passedLimit(project: unknown): string | undefined {
  let bytes = 0;
  function visit(value: unknown, depth: number): string | undefined {
    if (typeof value !== "object" || value === null) {
      const isLong = typeof value === "string" && value.length > LIMITS.projectBytes;
      bytes += isLong ? value.length : storedSize(value);
      return bytes > LIMITS.projectBytes
        ? "is too large: the limit is 1 MiB a published project"
        : undefined;
    }
    if (depth > LIMITS.nesting)
      return "is nested too deeply: the limit is 20 levels of objects and lists";
    const children: unknown[] = Array.isArray(value)
      ? value
      : Object.keys(value).concat(Object.values(value));
    for (const child of children) {
      const passed = visit(child, depth + 1);
      if (passed) return passed;
    }
    // An empty list or object counts as one byte here, so that a million of them pass the limit.
    return children.length === 0 ? visit(null, depth) : undefined;
  }
  return visit(project, 0);
}

/** Runs before all other checks, so that an oversized file is refused quickly. */
export function checkSizeLimits(project: unknown, report: Report): void {
  const count = listAt(project, "pages").reduce<number>(
    (sum, page) => sum + listAt(page, "questions").length,
    0,
  );
  if (count > LIMITS.questions)
    report.error([], `has ${count} questions: the limit is 10,000 questions`);
  const passed = passedLimit(project);
  if (passed) report.error([], passed);
}
