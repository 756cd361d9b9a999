import type { Variable } from "../../schema/variable.schema";
import { isReadableName } from "../../expressions/syntax";
import { isFileList } from "../../lists/file-lists";
import type { Checker } from "../checker";
import type { Path } from "../place";
import type { Report } from "../report";

const UNREADABLE =
  "no condition or text can refer to this id; use a letter, then letters, digits and _";

const LOOP_WORDS = new Set(["item", "roundNumber"]);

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

  // Questions, variables and splits share one set of names, in expressions and in the export.
  const names = new Set<string>();
  const hasLoop = project.blocks?.some((block) => block.loop);
  function checkNames(path: Path, items: readonly { readonly id: string }[] | undefined) {
    checkUnique(report, path, items, "id", names);
    items?.forEach(({ id }, index) => {
      if (!isReadableName(id)) report.warning([...path, index, "id"], UNREADABLE);
      if (id === "today" || id === "option" || (hasLoop && LOOP_WORDS.has(id))) {
        const cause = `conditions and texts read this in place of the built-in ${id}; choose another id`;
        report.warning([...path, index, "id"], cause);
      }
    });
  }
  project.pages.forEach((page, index) => checkNames(["pages", index, "questions"], page.questions));
  function checkVariables(path: Path, variables?: Variable[]) {
    checkNames(path, variables);
    variables?.forEach(({ labels = [] }, index) =>
      checkUnique(report, [...path, index, "labels"], labels, "code"),
    );
  }
  checkVariables(["variables"], project.variables);
  project.blocks?.forEach((block, index) =>
    checkVariables(["blocks", index, "variables"], block.variables),
  );
  checkNames(["splits"], project.splits);

  project.splits?.forEach((split, index) =>
    checkUnique(report, ["splits", index, "groups"], split.groups, "code"),
  );
  for (const [name, items] of Object.entries(project.lists ?? {}))
    if (!isFileList(items)) checkUnique(report, ["lists", name], items, "code");
}
