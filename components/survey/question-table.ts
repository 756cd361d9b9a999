import type { QuestionTypeName, QuestionView } from "@/lib/engine";

import { basicComponents } from "./basic";
import { captureComponents } from "./capture";
import type { QuestionComponents, QuestionTable } from "./question.types";
import { stimuliComponents } from "./stimuli";
import { touchComponents } from "./touch";
import { tradeOffComponents } from "./trade-offs";

const table: QuestionTable<QuestionTypeName> = {
  ...basicComponents,
  ...captureComponents,
  ...stimuliComponents,
  ...touchComponents,
  ...tradeOffComponents,
};

export function componentsOf<T extends QuestionTypeName>(type: T): QuestionComponents<T> {
  return table[type];
}

function hasTrait<T extends QuestionTypeName>(
  question: QuestionView<T>,
  name: "wide" | "fullWidth",
) {
  const trait = componentsOf(question.type)[name] ?? false;
  return typeof trait === "boolean" ? trait : trait(question);
}

export const isWide = <T extends QuestionTypeName>(question: QuestionView<T>) =>
  hasTrait(question, "wide");

export const needsFullWidth = <T extends QuestionTypeName>(question: QuestionView<T>) =>
  hasTrait(question, "fullWidth");

export function takesPage<T extends QuestionTypeName>(question: QuestionView<T>): boolean {
  return componentsOf(question.type).takesPage?.(question) ?? false;
}
