import { NONE } from "./records";

/**
 * Names a round of a loop. It is the round's code, or in nested loops the code of each round,
 * outermost first. It is stored and sent in this form.
 */
export type RoundPath = string | readonly string[];

export const codesOfPath = (path: RoundPath | null | undefined): readonly string[] =>
  typeof path === "string" ? [path] : (path ?? NONE);

/** The path of the round with this code, inside the round at `outer` if there is one. */
export const pathBelow = (outer: RoundPath | undefined, code: string): RoundPath =>
  outer === undefined ? code : [...codesOfPath(outer), code];

/** The key of a question, page, variable or loop: `Q5`, `Q5[acme]` in a loop, `KM[2][1]` in two. */
export function keyOf(id: string, path?: RoundPath | null): string {
  if (!path?.length) return id;
  return `${id}[${typeof path === "string" ? path : path.join("][")}]`;
}

/** The reverse of `keyOf`. */
export function parseKey(key: string): { id: string; path: readonly string[] } {
  if (!key.endsWith("]")) return { id: key, path: NONE };
  const [, id = key, codes] = /^(.*?)\[(.*)\]$/.exec(key) ?? NONE;
  return { id, path: codes?.split("][") ?? NONE };
}

/** A path as text: `acme`, or `2_1`, which no spreadsheet takes for a date. */
export const pathText = (path: RoundPath | undefined) =>
  typeof path === "object" ? path.join("_") : path;
