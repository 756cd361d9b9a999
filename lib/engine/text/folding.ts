import { deburr } from "es-toolkit/string";
import { memoize } from "../memoize";
import { withLatinDigits } from "./digits";

const ASCII = /^[ -~]*$/;
const NOT_ASCII = /[^ -~]/gu;
const APOSTROPHES = /[‘’ʻʼ´]/g;

/** Hebrew and Arabic vowel marks and the Arabic stretch sign, which writers may leave out. */
const OPTIONAL_MARKS = /[\u0591-\u05c7\u064b-\u065f\u0670]|\u0640/g;

/** What parts two words. Between two digits it belongs to the number: 1.5 is not 15. */
const WORD_GAP = /(?<!\d)[\s'.-]+|[\s'.-]+(?!\d)/;

/** Even a very long list has few different characters, so each is folded only once. */
const foldCharacter = memoize((character: string) => {
  const decomposed = withLatinDigits(character).replace(APOSTROPHES, "'").normalize("NFKD");
  return { folded: deburr(decomposed.toLowerCase()).replace(OPTIONAL_MARKS, "").replace("ς", "σ") };
});

/**
 * The text without what differs between ordinary spellings: case, accents, the width of letters,
 * the script of digits, and the shapes of dashes and apostrophes.
 */
export function fold(text: string): string {
  const folded = text.replace(NOT_ASCII, (character) => foldCharacter(character).folded);
  return (ASCII.test(folded) ? folded : folded.normalize("NFC")).toLowerCase();
}

function hasWordsSpelling(words: readonly string[], joined: string): boolean {
  return words.some((first, start) => {
    if (first.startsWith(joined)) return true;
    let spelled = first;
    for (let at = start + 1; at < words.length && spelled.length < joined.length; at++)
      spelled += words[at];
    return spelled === joined;
  });
}

/**
 * Whether `part` stands in `whole` in any ordinary spelling. Only whole words are joined, so
 * "Red Bull" contains "redbull", but "white apple" does not contain "tea".
 */
export function containsText(whole: string, part: string): boolean {
  const [text, wanted] = [fold(whole), fold(part)];
  if (text.includes(wanted)) return true;
  const wantedWords = wanted.split(WORD_GAP);
  // A sign at either end, as in ".de", is meant as it is written.
  if (wantedWords.includes("")) return false;
  const words = text.split(WORD_GAP);
  return (
    words.join(" ").includes(wantedWords.join(" ")) ||
    hasWordsSpelling(
      words.flatMap((word) => word.split(/([,;:!?()"/])/)),
      wantedWords.join(""),
    )
  );
}
