import type { ValueOf } from "@/lib/engine";
import { passageWords, type PassageWord } from "@/lib/engine/question-types/touch/passage-words";

export type PassageMark = ValueOf<"marker">["passages"][number];

/** Word numbers, in either order, both included. */
export interface Stroke {
  readonly from: number;
  readonly to: number;
}

/** False for a mark that was made in another language. */
export function liesIn(passage: string, { start, end, text }: PassageMark): boolean {
  return passage.slice(start, end) === text;
}

export function markOn(word: PassageWord, marks: readonly PassageMark[]) {
  return marks.find(({ start, end }) => start < word.end && word.start < end);
}

function covers({ from, to }: Stroke, index: number): boolean {
  return index >= Math.min(from, to) && index <= Math.max(from, to);
}

/**
 * Marks the words of a stroke, or clears them if all have that pen. Adjacent marks of one pen are
 * merged.
 */
export function applyStroke(
  passage: string,
  marks: readonly PassageMark[],
  stroke: Stroke,
  pen: { readonly code?: string },
): PassageMark[] {
  const words = passageWords(passage);
  const present = marks.filter((mark) => liesIn(passage, mark));
  const before = words.map((word) => markOn(word, present));
  const wipes = before.every(
    (mark, index) => !covers(stroke, index) || (mark && mark.code === pen.code),
  );

  const painted: PassageMark[] = [];
  let open: PassageMark | undefined;
  for (const [index, { start, end, breaksBefore }] of words.entries()) {
    const ink = covers(stroke, index) ? (wipes ? undefined : pen) : before[index];
    if (!ink) {
      open = undefined;
    } else if (open && open.code === ink.code && breaksBefore === 0) {
      Object.assign(open, { end, text: passage.slice(open.start, end) });
    } else {
      open = { ...ink, start, end, text: passage.slice(start, end) };
      painted.push(open);
    }
  }
  return [...painted, ...marks.filter((mark) => !present.includes(mark))];
}

/** By its first letter, since a passage may be in another language than its page. */
export function readsRightToLeft(passage: string): boolean {
  return /^[^A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]*[\u0590-\u08ff]/.test(passage);
}
