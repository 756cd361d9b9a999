import { distance } from "fastest-levenshtein";

const sortedLetters = (word: string) => [...word].sort().join("");

/** The known word that was probably meant, if one is close enough for a typo. */
export function nearMiss(written: string, known: Iterable<string>): string | undefined {
  const word = written.toLowerCase();
  let best: string | undefined;
  let least = word.length > 4 ? 3 : 2;
  for (const candidate of known) {
    const other = candidate.toLowerCase();
    if (candidate === written || Math.abs(other.length - word.length) >= least) continue;
    const edits = distance(word, other);
    const slips = edits === 2 && sortedLetters(word) === sortedLetters(other) ? 1 : edits;
    if (slips < least && slips < word.length) [best, least] = [candidate, slips];
  }
  return best;
}
