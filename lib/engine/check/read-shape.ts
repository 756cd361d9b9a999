import { isRecord } from "../records";
import { projectSchema, type Project } from "../schema/project.schema";
import { childAt, type Path } from "./place";
import type { CheckOptions } from "./problem.types";
import type { Report } from "./report";
import { chosenBranches, inPlainWords, reportIssue, reportUnknownKeys } from "./schema-issues";

const MOST_ROUNDS = 6;

/** Placeholders for missing or wrong required fields, so that the rest of the file can be checked. */
const FILLERS = new Map<PropertyKey | undefined, unknown>([
  ...["company", "title", "text", "label", "message"].map((key) => [key, "-"] as const),
  ...["when", "value", "rule"].map((key) => [key, "true"] as const),
  ["type", "open"],
  ["licensee", 0],
  ["fieldStart", "1970-01-01"],
  ["fieldEnd", "9999-12-31"],
]);

const SHAPES_ANSWERS = new Set<PropertyKey | undefined>([
  "type",
  "options",
  "optionsFrom",
  "columnsFrom",
  "params",
  "mediaRefs",
]);

const questionPath = (path: Path) => (path[2] === "questions" ? path.slice(0, 4).join("/") : "");

/** Replaces or removes the value at the path. If there is none, it does that to the parent. */
function patch(project: unknown, path: Path, serial: number): void {
  const key = path.at(-1);
  const parent = path.slice(0, -1).reduce(childAt, project);
  if (key === undefined) return;
  const filler = key === "id" || key === "code" ? `#${serial}` : FILLERS.get(key);

  if (Array.isArray(parent) && !isRecord(parent[Number(key)])) parent[Number(key)] = {};
  else if (isRecord(parent) && filler !== undefined) parent[String(key)] = filler;
  else if (isRecord(parent) && Object.hasOwn(parent, key)) Reflect.deleteProperty(parent, key);
  else if (parent !== undefined) patch(project, path.slice(0, -1), serial);
}

export interface Shape {
  readonly project: Project;
  /**
   * Whether a part of this question was patched, so that checks of its answers would be unreliable.
   */
  isPatched(path: Path): boolean;
}

/** Runs the schema, and patches each fault that it finds, so that all problems show in one go. */
export function readShape(input: unknown, report: Report, options: CheckOptions): Shape | null {
  const patched = new Set<string>();
  const retyped = new Set<string>();
  let serial = 0;

  for (let round = 0; round < MOST_ROUNDS; round++) {
    const parsed = projectSchema.safeParse(input, { error: inPlainWords });
    if (parsed.success)
      return { project: parsed.data, isPatched: (path) => patched.has(questionPath(path)) };

    const faults = new Map<string, Path>();
    for (const issue of parsed.error.issues.flatMap(chosenBranches)) {
      const { path } = issue;
      // The other fields of a question with an unknown type are first seen in the second round.
      const isHosts =
        round === 0 || (round === 1 && retyped.has(questionPath(path)) && path[4] !== "params");
      if (issue.code === "unrecognized_keys") {
        if (isHosts && options.reportUnknownKeys) reportUnknownKeys(issue, report);
        const holder = path.reduce(childAt, input);
        if (isRecord(holder)) for (const key of issue.keys) Reflect.deleteProperty(holder, key);
        continue;
      }
      if (isHosts) reportIssue(issue, input, report);
      if (round === 0 && path[4] === "type") retyped.add(questionPath(path));
      if (SHAPES_ANSWERS.has(path[4]) && path.at(-1) !== "label") patched.add(questionPath(path));
      faults.set(path.join("/"), path);
    }
    for (const path of faults.values()) patch(input, path, ++serial);
  }
  return null;
}
