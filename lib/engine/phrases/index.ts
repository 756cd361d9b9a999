import { own } from "../records";
import type { Text } from "../schema/fields.schema";
import { firstLanguage, translationOf } from "../text/languages";
import { capturePhrases } from "./capture.phrases";
import { checksPhrases } from "./checks.phrases";
import { enginePhrases } from "./engine.phrases";
import type { PhraseSlots, PhraseTable } from "./phrase.types";
import { runnerPhrases } from "./runner.phrases";
import { stimuliPhrases } from "./stimuli.phrases";
import { touchPhrases } from "./touch.phrases";

const catalogue = {
  ...runnerPhrases,
  ...capturePhrases,
  ...stimuliPhrases,
  ...touchPhrases,
  ...checksPhrases,
  ...enginePhrases,
};
export const PHRASES: PhraseTable = catalogue;

export type PhraseKey = keyof typeof catalogue;
export type Phrases = (key: PhraseKey, slots?: PhraseSlots) => string;

interface ProjectWording {
  readonly languages?: readonly string[];
  readonly phrases?: Readonly<Record<string, Text>>;
}

/** The app's wording in one language, with the project's own in its place where it has any. */
export function createPhrases(project: ProjectWording, language = firstLanguage(project)): Phrases {
  const fallback = firstLanguage(project);

  const projects = (key: string, wanted: string) => {
    const text = own(project.phrases, key);
    return translationOf(typeof text === "string" ? { [fallback]: text } : text, wanted);
  };
  const apps = (key: string, wanted: string) => translationOf(own(PHRASES, key), wanted);

  return (key, slots) => {
    const exact = slots?.count === 1 ? `${key}One` : key;
    const find = (wanted: string) =>
      projects(exact, wanted) ?? projects(key, wanted) ?? apps(exact, wanted) ?? apps(key, wanted);
    const phrase = find(language) ?? find(fallback) ?? find("en") ?? key;
    return phrase.replace(/\{(\w+)\}/g, (slot, name: string) => String(own(slots, name) ?? slot));
  };
}
