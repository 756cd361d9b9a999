import { decodeHTMLStrict } from "entities";

import { createPhrases, type PhraseKey } from "@/lib/engine";
import type { Text } from "@/lib/engine/schema/fields.schema";

import type { Conversion } from "./conversion.types";
import type { FormRow } from "./form-row";
import type { FormNode } from "./form-tree";
import { BLANK } from "./xpath/formula";
import { parseXPath } from "./xpath/parse-xpath";
import type { Site } from "./xpath/site.types";
import { translate } from "./xpath/translate";
import { asText, single } from "./xpath/values";

const INSERTION = /(instance\(['"][^'"]+['"]\)\/root\/item\[[^\]]*\]\/[\w-]+|\$\{[^{}]*\})/g;
/** Stands for an inserted value while the markup is read, since names hold underscores too. */
const INSERTED = "\ufffc";
const LABELS_IN_LOOKUP = /lookup\(.*'label'\)/;

/** Keeps bold, italic and line breaks of ODK's markup. Colours, sizes and links become plain text. */
function withOurMarkup(text: string, isLabel: boolean): string {
  const marked = text
    .replace(/<br\s*\/?>|<\/p>/gi, "\n")
    .replace(/<\/?(b|strong|h\d)>/gi, "**")
    .replace(/<\/?(i|em)>/gi, "*")
    .replace(/<\/?(span|font|p|div|u|a|sub|sup|small|big|center|h\d)\b[^<>]*>/gi, "")
    .replace(/\[([^[\]]*)\]\((https?:[^()\s]*)\)/g, "$1 ($2)")
    .replace(
      /^#{1,6} +(.*)/gm,
      (_, heading: string) => `**${heading.replaceAll("**", "").trim()}**`,
    )
    .replace(
      /(?<![\p{L}\d_\\])(__?)([^\s_][^_\n]*)\1(?![\p{L}\d_])/gu,
      (_, marks: string, inner: string) => {
        const stars = "*".repeat(marks.length);
        return stars + inner + stars;
      },
    );
  const plain = isLabel
    ? marked.replace(/(?<![\p{L}\d*])(\*\*?)([^\s*][^*\n]*)\1/gu, "$2")
    : marked;
  // A word joiner keeps two curly brackets from being read as an inserted value.
  return decodeHTMLStrict(plain)
    .replace(/\\([_#])/g, "$1")
    .replace(/\{(?=[{\ufffc])/g, "{\u2060")
    .trim();
}

function insertion(source: string, site: Site, { expressions, tree }: Conversion): string {
  const expression = parseXPath(source);
  const node = expression.kind === "row" ? tree.byName.get(expression.name)?.[0] : undefined;
  if (node && site.node?.repeats.includes(node)) return `{{${node.id}}}`;
  const value = single(translate(expression, site));
  // A variable holds a label in the first language, so the text looks it up in its own.
  const calculation =
    node?.role === "calculation" &&
    value.formula.text === node.id &&
    expressions.calculationOf(node).value.formula;
  if (calculation && LABELS_IN_LOOKUP.test(calculation.text)) return `{{${calculation.text}}}`;
  const formula = value.kind === "codes" ? value.formula : asText(value);
  return formula === BLANK ? "" : `{{${formula.text}}}`;
}

/** Numbers and bare answers read the same in every language. */
export const hasWords = (text: string) =>
  /\p{L}/u.test(text.replace(/\{\{[^{}']*\}\}|\$\{[^{}]*\}/g, ""));

/** Reads a column in all its languages. A label, unlike a question's text, takes no markup. */
export function readText(
  conversion: Conversion,
  row: FormRow,
  column: string,
  { node, isLabel = false }: { readonly node?: FormNode; readonly isLabel?: boolean } = {},
): Text | undefined {
  const { expressions, languages } = conversion;
  const texts: Record<string, string> = {};
  for (const [language, written] of row.translations(column)) {
    const code = languages.codeOf(language);
    if (!code || (!language && texts[code])) continue;
    const inserted: string[] = [];
    const bare = written.replaceAll(INSERTED, "").replace(INSERTION, (source) => {
      const site = expressions.siteAt(row, column, node);
      inserted.push(
        expressions.attempt(row, column, "other", () => insertion(source, site, conversion)) ?? "",
      );
      return INSERTED;
    });
    texts[code] = withOurMarkup(bare, isLabel).replaceAll(INSERTED, () => inserted.shift() ?? "");
  }
  const [first, second] = Object.values(texts);
  if (first === undefined || languages.all.length === 1) return first;
  return second === undefined && !hasWords(first) ? first : texts;
}

/** One of the app's own phrases in the form's languages, for a text that ODK supplies itself. */
export function usualText(conversion: Conversion, key: PhraseKey): Text {
  const wording = { languages: conversion.languages.all, phrases: conversion.phrases };
  const texts = wording.languages.map((code) => [code, createPhrases(wording, code)(key)] as const);
  return texts.length > 1 ? Object.fromEntries(texts) : (texts[0]?.[1] ?? "");
}

/** Changes a text in each of its languages. */
export const mapText = (text: Text, change: (text: string, language?: string) => string): Text =>
  typeof text === "string"
    ? change(text)
    : Object.fromEntries(
        Object.entries(text).map(([language, one]) => [language, change(one, language)]),
      );

/** The file in a column such as `image`. Our files are the same in every language. */
export function readFile({ form, findings }: Conversion, row: FormRow, column: string): string[] {
  const [file, ...others] = new Set(
    row
      .translations(column)
      .map(([, name]) => name)
      .filter((name) => name !== "-"),
  );
  if (others.length > 0)
    findings.warning(row, column, `changed: ${file} is used in every language`);
  if (!file?.includes("${")) return file ? [form.locate(file)] : [];
  findings.warning(row, column, "left out: a file's name cannot be calculated; use imageFrom");
  return [];
}
