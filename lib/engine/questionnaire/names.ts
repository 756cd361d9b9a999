import { findPart } from "./outline";
import type { PlacedQuestion, Questionnaire } from "./questionnaire";

/** The loop in each round of which this question, variable or loop's item has a value. */
export function loopOf({ questions, variables, loops }: Questionnaire, name: string) {
  return (questions.get(name) ?? variables.get(name))?.loop ?? loops.get(name);
}

/** The questions that these names of questions, pages and blocks stand for; with no name, all. */
export function questionsNamed(
  { questions, outline }: Questionnaire,
  names: readonly string[],
): PlacedQuestion[] {
  if (names.length === 0) return [...questions.values()];
  const ids = names.flatMap((name) => {
    const part = questions.has(name) ? undefined : findPart(outline, name);
    if (!part) return name;
    const pages = outline.pages.slice(part.first, part.last + 1);
    return pages.flatMap(({ page }) => page.questions.map(({ id }) => id));
  });
  return [...new Set(ids)].flatMap((id) => questions.get(id) ?? []);
}
