import { passageWords } from "@/lib/engine/question-types/touch/passage-words";

const USUAL_LETTER = 0.58;
const SQUARE_LETTERS = /[\u3040-\ud7ff]/g;

/** An estimate, for choosing a layout before anything is drawn. */
export function textWidth(text: string, fontSize: number): number {
  const square = text.match(SQUARE_LETTERS)?.length ?? 0;
  return Math.ceil((square + (text.length - square) * USUAL_LETTER) * fontSize);
}

/** The least width in which each label takes at most that many lines, and no word breaks. */
export function widthFor(
  items: readonly { readonly label: string }[],
  fontSize: number,
  lines = Infinity,
): number {
  const widths = items.flatMap(({ label }) => [
    textWidth(label, fontSize) / lines,
    ...passageWords(label).map(({ text }) => textWidth(text, fontSize)),
  ]);
  return Math.max(0, ...widths);
}
