import { passageWords } from "@/lib/engine/question-types/touch/passage-words";

/** The width of an "n" as a share of the font size, with room for a wide web font. */
const USUAL_LETTER = 0.61;
const SPACE = 0.3;
/** How much wider or narrower than that some letters are. */
const ODD_LETTERS: readonly (readonly [RegExp, number])[] = [
  [/[fijlrt .,]/g, -0.3],
  [/[mw]/gi, 0.24],
  [/\p{Lu}/gu, 0.12],
  [/[\u3040-\ud7ff]/g, 0.4],
];

/** An estimate, for choosing a layout before anything is drawn. */
export function textWidth(text: string, fontSize: number): number {
  const width = ODD_LETTERS.reduce(
    (sum, [letters, extra]) => sum + extra * (text.match(letters)?.length ?? 0),
    text.length * USUAL_LETTER,
  );
  return Math.ceil(width * fontSize);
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

/** How many lines things of these widths take, when they wrap like words. */
export function wrappedLines(widths: readonly number[], gap: number, lineWidth: number): number {
  let lines = 0;
  let used = Infinity;
  for (const width of widths) {
    const fits = used + gap + width <= lineWidth;
    if (!fits) lines += Math.ceil(width / Math.max(1, lineWidth));
    used = fits ? used + gap + width : width;
  }
  return lines;
}

export function linesOf(text: string, fontSize: number, lineWidth: number): number {
  const widths = text.split(/\s+/).map((word) => textWidth(word, fontSize));
  return wrappedLines(widths, SPACE * fontSize, lineWidth);
}
