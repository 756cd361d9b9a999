import { LIMITS } from "../limits";
import { NONE, own } from "../records";
import { cleanText } from "../text/clean-text";
import { fold } from "../text/folding";
import { firstLanguage, translate } from "../text/languages";
import { chosenItems } from "./live-questions";
import type { InterviewState, LiveQuestion, OpenPage, Slot } from "./state.types";

const namesInterview = ({ question, live }: Slot) =>
  question.namesInterview && live?.value !== null;

/** In the first language, so that one store has one name whatever the interview's language. */
function nameFrom(live: LiveQuestion, language: string): string {
  const names = chosenItems(live).map(({ code, label, written }) => {
    const text = typeof written?.label === "object" ? written.label : label;
    return own(live.other, code) ?? translate(text, language, language);
  });
  return names.length > 0 ? names.join(", ") : String(live.value);
}

export function namesOn({ slots, context }: OpenPage): readonly string[] {
  if (!slots.some(namesInterview)) return NONE;
  const language = firstLanguage(context.state.questionnaire.project);
  return slots
    .filter(namesInterview)
    .flatMap(({ live }) => (live ? nameFrom(live, language) : NONE));
}

/** Several naming questions, such as the store and the week, make one name together. */
export const joinNames = (names: readonly string[]) =>
  cleanText(names.join(" · ").replace(/\s+/g, " "), LIMITS.labelLength) || null;

export const interviewLabel = (state: InterviewState) => joinNames(state.route.flatMap(namesOn));

/** The name, if this page completes it and another interview on the device has it too. */
export function repeatedLabel(page: OpenPage, usedLabels: readonly string[]): string | null {
  if (usedLabels.length === 0 || !page.slots.some(namesInterview)) return null;
  const { state } = page.context;
  const later = state.questionnaire.project.pages.slice(page.part.last + 1);
  if (later.some(({ questions }) => questions.some((question) => question.namesInterview)))
    return null;

  const label = interviewLabel(state);
  const folded = label && fold(label);
  return usedLabels.some((used) => fold(used) === folded) ? label : null;
}
