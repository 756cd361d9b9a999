import type { RichText, TextRun } from "../interview/view.types";

const PIPE = /\{\{([^{}]*)\}\}/g;

/** A placeholder for a piped value while the markup is read, so that no answer is read as markup. */
const PIPED = "\ufffc";

// A star inside a word or beside a space is just a star: "4* hotel", "Kund*innen", "2 * 3".
const EMPHASIS = /(?<![\p{L}\d*])\*(?=[^\s*])([^*\n]*[^\s*])\*(?![\p{L}\d*])/u;
const STRONG = /\*\*(?=\*?[^\s*])((?:[^*]|\*(?!\*))*?[^\s*]\*?)\*\*/;

export const hasPipes = (template: string) => template.includes("{{");

export const hasMarkup = (template: string) => template.includes("*");

/** A loop's `label` may be a bare expression, such as `NAME`. */
export const asTemplate = (label: string) => (hasPipes(label) ? label : `{{${label}}}`);

export function pipedExpressions(template: string): string[] {
  return [...template.matchAll(PIPE)].map(([, source = ""]) => source.trim());
}

export function fillPipes(template: string, fill: (expression: string) => string): string {
  return template.replace(PIPE, (_pipe, source: string) => fill(source.trim()));
}

function readMarkup(text: string): TextRun[] {
  return text.split(STRONG).flatMap((part, outer) =>
    part.split(EMPHASIS).map((run, inner) => ({
      text: run,
      ...(outer % 2 === 1 && { bold: true }),
      ...(inner % 2 === 1 && { italic: true }),
    })),
  );
}

export function toRichText(template: string, fill: (expression: string) => string): RichText {
  if (!hasMarkup(template)) {
    const text = fillPipes(template.replaceAll(PIPED, ""), fill);
    return text ? [{ text }] : [];
  }
  const values = pipedExpressions(template).map(fill);
  return readMarkup(fillPipes(template.replaceAll(PIPED, ""), () => PIPED))
    .map((run) => ({ ...run, text: run.text.replaceAll(PIPED, () => values.shift() ?? "") }))
    .filter((run) => run.text !== "");
}

export function plainTextOf(text: RichText): string {
  return text.reduce((plain, run) => plain + run.text, "");
}
