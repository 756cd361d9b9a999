import { z } from "zod";
import { QUESTION_TYPE_NAMES } from "../question-types";
import { childAt } from "./place";
import type { Report } from "./report";

type Issue = z.core.$ZodIssue;

const KINDS = new Map([
  ["string", "text"],
  ["number", "a number"],
  ["int", "a whole number"],
  ["boolean", "true or false"],
  ["array", "a list"],
  ["object", "an object"],
  ["record", "an object"],
]);
const kindName = (expected: string) => KINDS.get(expected) ?? expected;

/** Zod's own messages, in a host's words. For unknown keys it passes on the known ones. */
export const inPlainWords: z.core.$ZodErrorMap = (issue) => {
  switch (issue.code) {
    case "invalid_type":
      return `must be ${kindName(issue.expected)}`;
    case "too_small":
      if (issue.origin === "array" || issue.origin === "string") return "must not be empty";
      return `must be ${issue.inclusive ? "at least" : "above"} ${issue.minimum}`;
    case "too_big":
      return issue.origin === "array"
        ? `has more than the limit of ${issue.maximum} entries`
        : `must be at most ${issue.maximum}`;
    case "unrecognized_keys":
      return issue.inst instanceof z.ZodObject
        ? Object.keys(issue.inst.shape).join(" ") || "-"
        : "-";
    default:
      return undefined;
  }
};

/** The types that a field accepts, if the only problem is that the value has another type. */
function expectedKinds(issue: Issue | undefined): string[] {
  if (!issue || issue.path.length > 0) return [];
  if (issue.code === "invalid_type")
    return issue.expected === "int" ? [] : [kindName(issue.expected)];
  if (issue.code !== "invalid_union") return [];
  const kinds = issue.errors.map(([first]) => expectedKinds(first));
  return kinds.every((kind) => kind.length > 0) ? kinds.flat() : [];
}

/** A field may have several forms. This keeps only the issues of the form that the host used. */
export function chosenBranches(issue: Issue): Issue[] {
  if (issue.code !== "invalid_union" || issue.errors.length === 0) return [issue];
  const branch = issue.errors.find(([first]) => expectedKinds(first).length === 0);
  if (branch)
    return branch.flatMap((inner) =>
      chosenBranches({ ...inner, path: [...issue.path, ...inner.path] }),
    );
  const kinds = new Set(expectedKinds({ ...issue, path: [] }));
  return [{ ...issue, message: `must be ${[...kinds].join(" or ")}` }];
}

/**
 * A typo in a key would silently change the questionnaire. Any other key may be the host's own
 * note.
 */
export function reportUnknownKeys(issue: z.core.$ZodIssueUnrecognizedKeys, report: Report): void {
  for (const key of issue.keys) {
    const suggestion = report.suggest(key, issue.message.split(" "));
    report.add(suggestion ? "error" : "warning", issue.path, `unknown key "${key}"`, {
      suggestion,
    });
  }
}

export function reportIssue(issue: Issue, project: unknown, report: Report): void {
  const { path } = issue;
  const value = path.reduce(childAt, project);
  const written = JSON.stringify(value);
  if (value === undefined) report.error(path, "is missing");
  else if (issue.code === "invalid_key")
    report.error(path, issue.issues[0]?.message ?? issue.message);
  else if (issue.code === "invalid_value") {
    const known = issue.values.map(String);
    report.unknown(
      path,
      `${written} is not one of ${known.join(", ")}`,
      written.slice(1, -1),
      known,
    );
  } else if (issue.code === "invalid_union" && issue.errors.length === 0) {
    report.unsupported(
      path,
      `${written} is not a question type`,
      written.slice(1, -1),
      QUESTION_TYPE_NAMES,
    );
  } else {
    const isShort = typeof value !== "object" && written.length < 40 && value !== "";
    report.error(path, isShort ? `${issue.message}, but is ${written}` : issue.message);
  }
}
