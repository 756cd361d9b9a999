/**
 * The names that expressions know by themselves, each with the first questionnaire format that has
 * it. A questionnaire's own id wins over a word.
 */
export const WORD_FORMATS: ReadonlyMap<string, number> = new Map([
  ["today", 1],
  ["item", 1],
  ["option", 1],
  ["roundNumber", 1],
  ["interviewer", 2],
  ["row", 2],
  ["assignment", 2],
]);

/** The word that a name stands for, if any. Only `today` may be written in any case. */
export function wordOf(name: string): string | undefined {
  if (WORD_FORMATS.has(name)) return name;
  return name.toLowerCase() === "today" ? "today" : undefined;
}
