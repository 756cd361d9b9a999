import type { Text } from "@/lib/engine/schema/fields.schema";
import { toRichText } from "@/lib/engine/text/template";

import type { Content } from "./design";
import type { Layout } from "./layout.types";
import { placeholderInWords } from "./plain-words";
import type { WordingKey } from "./printing";

/** The frames of a turning object would fill pages. */
const MOST_PICTURES = 8;

export const richRuns = (layout: Layout, text: Text, italics = false) =>
  toRichText(layout.inLanguage(text), placeholderInWords(layout)).flatMap((run) =>
    layout.design.runs(run.text, { bold: run.bold, italics: italics || run.italic }),
  );

/** A text that is not read out, such as "Interviewer: Probe twice." */
export function printAside(
  layout: Layout,
  key: WordingKey,
  text: Text | undefined,
  keepNext = true,
): Content[] {
  const { design, say } = layout;
  return text
    ? [
        design.paragraph([...design.muted(`${say(key)}: `), ...richRuns(layout, text, true)], {
          keepNext,
        }),
      ]
    : [];
}

export function printStimuli(
  { design, picture, say }: Layout,
  refs: readonly string[] = [],
): Content[] {
  const step = Math.ceil(refs.length / MOST_PICTURES);
  const shown = refs.filter((_, at) => at % step === 0);
  const pictures = shown.map((ref) => picture(ref, 600 / Math.min(4, shown.length + 0.5), 240));
  const row = pictures.flatMap((one) => (one ? [one, ...design.runs(" ")] : []));
  const named = shown.filter((_, at) => !pictures[at]).map((name) => say("file", { name }));
  if (shown.length < refs.length) named.push(say("more", { number: refs.length - shown.length }));
  return [
    ...(row.length > 0 ? [design.paragraph(row)] : []),
    ...named.map((text) => design.paragraph(text, { style: "Facts" })),
  ];
}
