import { own, type Project } from "@/lib/engine";
import { PHRASES } from "@/lib/engine/phrases/all-phrases";
import { splitPhraseName } from "@/lib/engine/phrases/project-phrases";
import { baseLanguage, firstLanguage } from "@/lib/engine/text/languages";
import type { PartialCatalogue } from "@/lib/engine/text/translator";

import { neededPhrases } from "./needed-phrases";
import type { TextEntry } from "./translation.types";

const CATALOGUE: PartialCatalogue = PHRASES;
const COUNTS = Array.from({ length: 103 }, (_, count) => count);

const isBuiltIn = (language: string) => Object.hasOwn(PHRASES.next, baseLanguage(language));

function appWording(name: string, language: string): string {
  const { key, form } = splitPhraseName(name);
  const message = own(own(CATALOGUE, key), baseLanguage(language)) ?? "";
  return typeof message === "string"
    ? message
    : (own<string>(message, form) ?? message.other ?? "");
}

/** The plural forms that these languages need, each with a note such as `pl: 2, 3, 4`. */
function pluralForms(languages: readonly string[]): Map<string, string[]> {
  const forms = new Map<string, string[]>();
  for (const language of languages) {
    const rules = new Intl.PluralRules(language);
    for (const form of new Set(COUNTS.map((count) => rules.select(count)))) {
      const examples = COUNTS.filter((count) => rules.select(count) === form).slice(0, 3);
      forms.set(form, [...(forms.get(form) ?? []), `${language}: ${examples.join(", ")}`]);
    }
  }
  return forms;
}

/** The project's own phrases, and the app's if it lacks one of the languages. */
export function phraseEntries(project: Project, languages: readonly string[]): TextEntry[] {
  const lacking = languages.filter((language) => !isBuiltIn(language));
  const forms = pluralForms(lacking);
  const endings = [...forms.keys()]
    .filter((form) => form !== "other")
    .map((form) => form.replace(/./, (first) => first.toUpperCase()));
  const ofApp = Object.entries(lacking.length > 0 ? neededPhrases(project) : {}).flatMap(
    ([key, { en }]) =>
      typeof en === "string" ? [key] : [...endings.map((ending) => key + ending), key],
  );

  return [...new Set([...Object.keys(project.phrases ?? {}), ...ofApp])].map((name) => {
    const { key, form } = splitPhraseName(name);
    const written = own(project.phrases, name) ?? {};
    const builtIn = Object.fromEntries(
      languages.map((language) => [language, appWording(name, language)]),
    );
    const counts = typeof own(CATALOGUE, key)?.en === "object" && forms.get(form);
    const notes = [
      !languages.includes("en") && `In English: ${appWording(name, "en")}`,
      counts && `For counts such as ${counts.join("; ")}`,
    ];
    return {
      place: `phrase ${name}`,
      texts: {
        ...builtIn,
        ...(typeof written === "string" ? { [firstLanguage(project)]: written } : written),
      },
      note: notes.filter(Boolean).join("\n"),
      phrase: { name, english: appWording(key, "en") },
    };
  });
}
