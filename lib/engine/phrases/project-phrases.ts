import type { Text } from "../schema/fields.schema";
import { createTranslators, type PluralForms, type Translator } from "../text/translator";
import { PHRASES } from "./all-phrases";

export type ProjectPhrases = Readonly<Record<string, Text>>;

const PLURAL_NAME = /^(.+)(Zero|One|Two|Few|Many)$/;

/** `pointsLeftFew` names the plural form "few" of `pointsLeft`. */
export function splitPhraseName(name: string): { key: string; form: string } {
  const [, key, form] = (!Object.hasOwn(PHRASES, name) && PLURAL_NAME.exec(name)) || [];
  return key && form ? { key, form: form.toLowerCase() } : { key: name, form: "other" };
}

function toCatalogue(phrases: ProjectPhrases, firstLanguage: string) {
  const catalogue: Record<string, Record<string, PluralForms>> = {};
  for (const [name, text] of Object.entries(phrases)) {
    const { key, form } = splitPhraseName(name);
    if (!Object.hasOwn(PHRASES, key)) continue;
    const texts = typeof text === "string" ? { [firstLanguage]: text } : text;
    for (const [language, wording] of Object.entries(texts)) {
      if (!wording) continue;
      // The form "one" also covers 0 in French and 21 in Russian, where "1 point" would be untrue.
      const onlyForOne = form === "one" && !wording.includes("{count}");
      const message = (catalogue[onlyForOne ? name : key] ??= {});
      message[language] = { ...message[language], [onlyForOne ? "other" : form]: wording };
    }
  }
  return catalogue;
}

const prepared = new WeakMap<ProjectPhrases, (language: string) => Translator>();

/** A project's own phrases in one language. They are prepared once for all its interviews. */
export function projectTranslator(
  phrases: ProjectPhrases,
  firstLanguage: string,
  language: string,
): Translator {
  const translators =
    prepared.get(phrases) ?? createTranslators(toCatalogue(phrases, firstLanguage));
  prepared.set(phrases, translators);
  const translate = translators(language);
  return (key, slots, count) =>
    (count === 1 ? translate(`${key}One`, slots) : undefined) ?? translate(key, slots, count);
}
