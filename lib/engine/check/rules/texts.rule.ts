import { PHRASES } from "../../phrases/all-phrases";
import { splitPhraseName } from "../../phrases/project-phrases";
import type { Text } from "../../schema/fields.schema";
import { baseLanguage, firstLanguage, translationOf } from "../../text/languages";
import { fillPipes, hasPipes, pipedExpressions } from "../../text/template";
import type { Checker, Site } from "../checker";
import type { Path } from "../place";
import { checkExpression } from "./expressions.rule";

/** Labels and units, such as brands, may be the same in every language. These may not. */
const SENTENCES = new Set<PropertyKey | undefined>(["text", "help", "message", "closingText"]);

const needsTranslating = (path: Path, text: string) =>
  SENTENCES.has(path.at(-1)) && /\p{L}/u.test(fillPipes(text, () => ""));

export function checkTranslations(checker: Checker, path: Path, text: Text | undefined): void {
  const { project } = checker.questionnaire;
  if (typeof text === "string" && project.languages?.[1] && needsTranslating(path, text))
    return checkTranslations(checker, path, { [baseLanguage(firstLanguage(project))]: text });
  if (typeof text !== "object") return;
  const languages = project.languages ?? [firstLanguage(project)];
  for (const written of Object.keys(text)) {
    if (languages.some((language) => language === written || baseLanguage(language) === written))
      continue;
    checker.report.warning(
      ["languages"],
      `texts in "${written}" are never shown, since it is not listed`,
    );
  }
  for (const language of languages.filter((wanted) => !translationOf(text, wanted))) {
    const lacking = checker.untranslated.get(language) ?? { count: 0, first: path };
    lacking.count += 1;
    checker.untranslated.set(language, lacking);
  }
}

const templatesOf = (text: Text | undefined) =>
  typeof text === "object" ? Object.values(text) : [text ?? ""];

export function checkPipes(checker: Checker, site: Site, text: Text | undefined): void {
  for (const template of templatesOf(text).filter((written) => written.includes("{"))) {
    for (const source of pipedExpressions(template)) checkExpression(checker, site, source);

    const rest = fillPipes(template, () => "");
    const single = /\{(\w+)\}/.exec(rest)?.[1];
    if (hasPipes(rest))
      checker.report.warning(site.path, "{{ is never closed, and is shown as it is");
    else if (single && (single === "item" || checker.questionnaire.questions.has(single))) {
      checker.report.add("warning", site.path, `{${single}} is shown as it is`, {
        suggestion: `{{${single}}}`,
      });
    }
  }
}

export function checkText(checker: Checker, site: Site, text: Text | undefined): void {
  checkTranslations(checker, site.path, text);
  checkPipes(checker, site, text);
}

/** Call this after all texts have been checked. */
export function checkWording({ questionnaire: { project }, report, untranslated }: Checker): void {
  for (const key of Object.keys(project.phrases ?? {})) {
    if (Object.hasOwn(PHRASES, splitPhraseName(key).key)) continue;
    const suggestion = report.suggest(key, Object.keys(PHRASES));
    report.add("warning", ["phrases"], `the app has no phrase "${key}"`, { suggestion });
  }
  for (const [language, { count, first }] of untranslated) {
    const others = count > 1 ? `, as do ${count - 1} more texts` : "";
    report.warning(first, `lacks the language "${language}"${others}`);
  }
}
