import { own, type Project } from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";
import { openQuestionnaire } from "@/lib/engine/questionnaire/questionnaire";
import type { Text } from "@/lib/engine/schema/fields.schema";
import type { Catalogue, Slots } from "@/lib/engine/text/catalogue.types";
import {
  baseLanguage,
  DEFAULT_LANGUAGE,
  firstLanguage,
  translate,
} from "@/lib/engine/text/languages";
import { createTranslators } from "@/lib/engine/text/translator";

import { calculationWording } from "./wording/calculations";
import { conditionWording } from "./wording/conditions";
import { documentWording } from "./wording/document";
import { functionWording } from "./wording/functions";
import { paramWording } from "./wording/params";
import { routingWording } from "./wording/routing";
import { typeWording } from "./wording/types";

const WORDING = {
  ...documentWording,
  ...routingWording,
  ...conditionWording,
  ...functionWording,
  ...calculationWording,
};
export type WordingKey = keyof typeof WORDING;

export type Printing = ReturnType<typeof createPrinting>;

/** A questionnaire in one language. Where the app lacks that language, the explanations are English. */
export function createPrinting(project: Project, language: string) {
  const questionnaire = openQuestionnaire(project);
  const explainedIn = own(WORDING.page, baseLanguage(language)) ? language : DEFAULT_LANGUAGE;
  const wordingOf = (catalogue: Catalogue) => createTranslators(catalogue)(explainedIn);
  const say = wordingOf(WORDING);
  const asked = project.pages
    .flatMap((page) => page.questions)
    .filter(({ type }) => !questionType(type).takesNoAnswer);

  return {
    questionnaire,
    language,
    /** Questions are numbered from 1, and notes are not. */
    numbers: new Map(asked.map(({ id }, at) => [id, at + 1])),
    say: (key: WordingKey, slots?: Slots) => say(key, slots) ?? key,
    sayType: wordingOf(typeWording),
    sayParam: wordingOf(paramWording),
    inLanguage: (text: Text) => translate(text, language, firstLanguage(project)),
  };
}

export const joinWords = ({ say }: Printing, word: "and" | "or", parts: readonly string[]) =>
  parts.length < 2
    ? (parts[0] ?? "")
    : say(word, { a: parts.slice(0, -1).join(", "), b: parts.at(-1) });
