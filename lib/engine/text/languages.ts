import { own } from "../records";
import type { Text } from "../schema/fields.schema";

export const DEFAULT_LANGUAGE = "en";

const RIGHT_TO_LEFT = new Set(["ar", "ckb", "dv", "fa", "he", "ps", "sd", "ug", "ur", "yi"]);

/** `pt` for `pt-BR`. */
export const baseLanguage = (language: string) => language.replace(/-.*/, "");

export const isRightToLeft = (language: string) => RIGHT_TO_LEFT.has(baseLanguage(language));

export const firstLanguage = (project: { readonly languages?: readonly string[] }) =>
  project.languages?.[0] ?? DEFAULT_LANGUAGE;

export function translationOf(
  texts: Readonly<Record<string, string>> | undefined,
  language: string,
) {
  return own(texts, language) || own(texts, baseLanguage(language)) || undefined;
}

export function translate(text: Text, language: string, fallback: string): string {
  if (typeof text === "string") return text;
  return (
    translationOf(text, language) ?? translationOf(text, fallback) ?? Object.values(text)[0] ?? ""
  );
}
