import { headerKey } from "../sheets/cells";
import type { FormRow } from "./form-row";

const PAIR = /([\w-]+)\s*=\s*(?:["“]([^"”]*)["”]|(.*?))(?=[\s,;]+[\w-]+\s*=|[\s,;]*$)/g;

/** The `parameters` cell, such as `start=1 end=10` or `minLabel="Not at all"`. */
export function parametersOf(row: FormRow): Map<string, string> {
  const pairs = [...row.text("parameters").matchAll(PAIR)];
  return new Map(pairs.map(([, key = "", quoted, bare = ""]) => [headerKey(key), quoted ?? bare]));
}
