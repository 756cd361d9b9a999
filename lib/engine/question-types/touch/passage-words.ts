/** Chinese and Japanese have no spaces, so each of their characters is marked by itself. */
const UNSPACED = "\\u3040-\\u30ff\\u3400-\\u9fff";
const WORD = new RegExp(`[${UNSPACED}]|[^\\s${UNSPACED}]+`, "g");
const LEADING_PUNCTUATION = /^["'([{¿¡„“”‚‘’«»‹›]+/;
const TRAILING_PUNCTUATION = /["')\]}.,;:!?…“”‘’«»‹›،؛؟]+$/;

export interface PassageWord {
  /** As it is shown, with its punctuation. */
  readonly text: string;
  /** Offsets into the passage as for `slice`, without that punctuation. */
  readonly start: number;
  readonly end: number;
  /** Set off from a neighbour by a space. */
  readonly spaced: boolean;
  readonly breaksBefore: number;
}

export function passageWords(passage: string): PassageWord[] {
  let reached = 0;
  return Array.from(passage.matchAll(WORD), ({ 0: text, index }) => {
    const breaksBefore = passage.slice(reached, index).split("\n").length - 1;
    reached = index + text.length;
    const core = text.replace(LEADING_PUNCTUATION, "").replace(TRAILING_PUNCTUATION, "") || text;
    const start = index + text.indexOf(core);
    const spaced = /\s/.test(passage.charAt(index - 1) + passage.charAt(reached));
    return { text, start, end: start + core.length, spaced, breaksBefore };
  });
}
