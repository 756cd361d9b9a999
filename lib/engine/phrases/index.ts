import type { Slots } from "../text/catalogue.types";
import { DEFAULT_LANGUAGE, firstLanguage } from "../text/languages";
import { createTranslators } from "../text/translator";
import { PHRASES } from "./all-phrases";
import { projectTranslator, type ProjectPhrases } from "./project-phrases";

export type PhraseKey = keyof typeof PHRASES;
export type Phrases = (key: PhraseKey, slots?: Slots) => string;

interface ProjectWording {
  readonly languages?: readonly string[];
  readonly phrases?: ProjectPhrases;
}

const appTranslator = createTranslators(PHRASES);

/** A count may already be spelled for the language, with a decimal comma. */
const toCount = (count: Slots[string]) =>
  typeof count === "string" ? Number(count.replace(",", ".")) : count;

/** The app's phrases in one language. A project's own phrases replace them where it has any. */
export function createPhrases(project: ProjectWording, language = firstLanguage(project)): Phrases {
  const { phrases } = project;
  const first = firstLanguage(project);

  return (key, slots) => {
    const count = toCount(slots?.count);
    const find = (wanted: string) =>
      (phrases && projectTranslator(phrases, first, wanted)(key, slots, count)) ??
      appTranslator(wanted)(key, slots, count);
    return find(language) ?? find(first) ?? find(DEFAULT_LANGUAGE) ?? key;
  };
}
