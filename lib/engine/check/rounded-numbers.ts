import { isPlainObject } from "es-toolkit/predicate";

import type { Path } from "./place";
import type { Report } from "./report";

/** A limit such as `max` is never stored, so its last digits do not matter. */
const LIMIT = /^(min|max)(?!Label)/;

/**
 * The places of numbers that are too long for JavaScript, such as an 18-digit code that was typed
 * as a number in the Firebase console. They have lost their last digits before any check runs.
 */
export function roundedNumbersIn(project: unknown): Path[] {
  const found: Path[] = [];
  const path: (string | number)[] = [];

  function visit(value: unknown, key: string | number): void {
    if (typeof value === "number") {
      if (Number.isInteger(value) && !Number.isSafeInteger(value) && !LIMIT.test(String(key)))
        found.push([...path, key].slice(1));
    } else if (Array.isArray(value) || isPlainObject(value)) {
      // Other objects are skipped, because a Firestore reference has cycles.
      path.push(key);
      if (Array.isArray(value)) value.forEach(visit);
      else for (const name in value) visit(value[name], name);
      path.pop();
    }
  }
  visit(project, "");
  return found;
}

export function checkRoundedNumbers(project: unknown, report: Report): void {
  for (const path of roundedNumbersIn(project)) {
    report.error(
      path,
      "a number of 16 or more digits loses its last ones; put it in quotes, or make it a string in the Firebase console",
    );
  }
}
