import ISO6391 from "iso-639-1";

import { language } from "@/lib/engine/schema/fields.schema";
import { DEFAULT_LANGUAGE } from "@/lib/engine/text/languages";

import type { Findings } from "./findings";
import type { Form } from "./read-form";

export const TEXT_COLUMNS = [
  "label",
  "hint",
  "guidancehint",
  "constraintmessage",
  "requiredmessage",
];

/** The code in "Deutsch (de)", "de", "German" or "Deutsch". */
export function languageCodeIn(written: string): string | undefined {
  const [, name = written, tag = written] = /^(.*?)\s*\(\s*([^()]*?)\s*\)$/.exec(written) ?? [];
  const code = tag.replace("_", "-").replace(/^\w+/, (base) => base.toLowerCase());
  const isCode = language.safeParse(code).success;
  return (isCode && tag !== name && code) || ISO6391.getCode(name) || (isCode ? code : undefined);
}

/** ISO 639 sets "qaa" to "qtz" aside for languages without a code. */
const privateCode = (index: number) =>
  `q${String.fromCharCode(97 + (Math.floor(index / 26) % 20), 97 + (index % 26))}`;

export type Languages = ReturnType<typeof readLanguages>;

export function readLanguages(form: Form, findings: Findings) {
  const codes = new Map<string, string>();
  let hasPlainLabels = false;
  for (const row of [...form.rows("survey"), ...form.rows("choices"), ...form.rows("settings")]) {
    for (const { key, language: written, header } of row.columns) {
      hasPlainLabels ||= key === "label" && !written && row.table === form.rows("survey")[0]?.table;
      const isText = TEXT_COLUMNS.includes(key);
      if (!written || !isText || codes.has(written.toLowerCase())) continue;
      const code = languageCodeIn(written) ?? privateCode(codes.size);
      codes.set(written.toLowerCase(), code);
      if (!languageCodeIn(written))
        findings.warning(
          row,
          header,
          `changed: the language "${written}" has the code ${code}; name its own, as in "English (en)"`,
        );
    }
  }

  const codeOf = (written: string) => codes.get(written.toLowerCase()) ?? languageCodeIn(written);
  const named = [...codes.values()];
  const wanted = codeOf(form.rows("settings")[0]?.text("default_language") ?? "");
  const first = hasPlainLabels
    ? wanted
    : (named.find((code) => code === wanted) ?? named[0] ?? wanted);
  const all = [...new Set([first ?? DEFAULT_LANGUAGE, ...named])];
  return {
    /** The default language comes first. */
    all,
    /** A column without a language is in the default one. */
    codeOf: (written: string) => all.find((code) => !written || code === codeOf(written)),
  };
}
