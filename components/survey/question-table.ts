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

export function isWide<T extends QuestionTypeName>(question: QuestionView<T>): boolean {
  const { wide = false } = componentsOf(question.type);
  return typeof wide === "boolean" ? wide : wide(question);
}

export function takesPage<T extends QuestionTypeName>(question: QuestionView<T>): boolean {
  return componentsOf(question.type).takesPage?.(question) ?? false;
}
