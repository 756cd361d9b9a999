// The parts of a file that were played, in a form that a question's notes can hold: "0-4000,7000-8000".

type Span = [fromMs: number, toMs: number];

const spansOf = (text: string) =>
  Array.from(text.matchAll(/(\d+)-(\d+)/g), ([, from, to]): Span => [Number(from), Number(to)]);

export function withSpan(played: string, fromMs: number, toMs: number): string {
  const joined: Span = [Math.round(fromMs), Math.round(toMs)];
  const spans = spansOf(played);
  const touches = ([from, to]: Span) => from <= joined[1] && to >= joined[0];
  const ends = [joined, ...spans.filter(touches)].flat();
  return [...spans.filter((span) => !touches(span)), [Math.min(...ends), Math.max(...ends)]]
    .map((span) => span.join("-"))
    .join();
}

/** A part that was played twice counts once. */
export function coveredMs(played: string): number {
  return spansOf(played).reduce((sum, [from, to]) => sum + to - from, 0);
}
