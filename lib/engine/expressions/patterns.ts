import { RE2JS } from "re2js";
import { memoize } from "../memoize";
import { withLatinDigits } from "../text/digits";

/** RE2 takes time in proportion to the text's length times the pattern's size, and never backtracks. */
const compile = memoize((pattern: string) => RE2JS.compile(pattern));

const LARGEST_PATTERN = 2_000;

/** Why a pattern cannot be used, if it cannot. */
export function patternFault(pattern: string): string | undefined {
  try {
    return compile(pattern).programSize() > LARGEST_PATTERN ? "it repeats too much" : undefined;
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    return error.message.replace("error parsing regexp: ", "");
  }
}

/** Digits typed on any script's keyboard count as `\d`. */
export function matchesPattern(text: string, pattern: string): boolean {
  const latin = withLatinDigits(text);
  return compile(pattern).test(text) || (latin !== text && compile(pattern).test(latin));
}
