import { createInstance } from "i18next";

import { memoize } from "../memoize";
import { own } from "../records";
import type { Slots } from "./catalogue.types";
import { baseLanguage } from "./languages";

export type PluralForms = Readonly<Partial<Record<Intl.LDMLPluralRule, string>>>;

/** A catalogue that may lack languages and plural forms, as a project's own phrases do. */
export type PartialCatalogue = Readonly<
  Record<string, Readonly<Record<string, string | PluralForms>>>
>;

/** `count` chooses the plural form. Gives undefined when the language lacks the key. */
export type Translator = (key: string, slots?: Slots, count?: number) => string | undefined;

/** i18next finds a plural form under `key_form`, and uses `key` when that form is missing. */
function resourcesOf(catalogue: PartialCatalogue, language: string) {
  const resources: Record<string, string> = {};
  for (const [key, message] of Object.entries(catalogue)) {
    const text = own(message, language) ?? own(message, baseLanguage(language)) ?? {};
    const forms = typeof text === "string" ? { other: text } : text;
    for (const [form, wording] of Object.entries(forms)) {
      resources[form === "other" ? key : `${key}_${form}`] = wording;
    }
  }
  return resources;
}

function createTranslator(catalogue: PartialCatalogue, language: string): Translator {
  const resources = resourcesOf(catalogue, language);
  const i18n = createInstance();
  // With the resources handed in, `init` finishes before it returns.
  void i18n.init({
    lng: language,
    resources: { [baseLanguage(language)]: { translation: resources } },
    load: "languageOnly",
    fallbackLng: false,
    keySeparator: false,
    nsSeparator: false,
    interpolation: { prefix: "{", suffix: "}", escapeValue: false },
  });

  // A lookup by `t` takes as long as a page turn in the engine, so each is made only once.
  const pluralOf = memoize((key: string) =>
    memoize((count: number) => ({
      text: i18n.t(key, { count, skipInterpolation: true, defaultValue: "" }),
    })),
  );

  return (key, slots, count) => {
    const text = count === undefined ? own(resources, key) : pluralOf(key)(count).text;
    if (!text) return undefined;
    return slots ? i18n.services.interpolator.interpolate(text, slots, language, {}) : text;
  };
}

/** The translators of one catalogue. Each language is prepared when it is first used. */
export function createTranslators(catalogue: PartialCatalogue): (language: string) => Translator {
  return memoize((language: string) => createTranslator(catalogue, language));
}
