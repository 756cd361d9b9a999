import type { Checker } from "../checker";
import type { Path } from "../place";
import type { Report } from "../report";

/** With `seen`, the names must also differ from those of other lists. */
export function checkUnique<Key extends "id" | "code">(
  report: Report,
  path: Path,
  items: readonly Readonly<Record<Key, string>>[] | undefined,
  key: Key,
  seen = new Set<string>(),
): void {
  items?.forEach(({ [key]: name }, index) => {
    if (seen.has(name)) report.error([...path, index], `the ${key} ${name} is repeated`);
    seen.add(name);
  });
}

export function checkUniqueNames({ questionnaire: { project }, report }: Checker): void {
  checkUnique(report, ["pages"], project.pages, "id");
  checkUnique(report, ["blocks"], project.blocks, "id");
  checkUnique(report, ["quotas"], project.quotas, "id");

  // Expressions and the export know questions, variables and splits by the same kind of name.
  const names = new Set<string>();
  project.pages.forEach((page, index) =>
    checkUnique(report, ["pages", index, "questions"], page.questions, "id", names),
  );
  checkUnique(report, ["variables"], project.variables, "id", names);
  checkUnique(report, ["splits"], project.splits, "id", names);

  project.splits?.forEach((split, index) =>
    checkUnique(report, ["splits", index, "groups"], split.groups, "code"),
  );
  for (const [name, items] of Object.entries(project.lists ?? {}))
    checkUnique(report, ["lists", name], items, "code");
}
