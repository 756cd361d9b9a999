import type { LanguageView, QuestionTypeName, QuestionView, ValueOf } from "@/lib/engine";

import type { Html } from "../../page/html";

/** What drawing an interview's answers needs beside the questions. */
export interface AnswerContext {
  readonly language: LanguageView;
  /** The address of a questionnaire's picture, sound or film, if the report has a copy. */
  stimulus(ref: string | undefined): string | undefined;
  /** The address of each photo and recording that has arrived, by its media id. */
  readonly files: ReadonlyMap<string, string>;
}

export type DrawAnswer<T extends QuestionTypeName> = (
  value: ValueOf<T>,
  question: QuestionView<T>,
  context: AnswerContext,
) => Html;

export type AnswerDrawings = { readonly [T in QuestionTypeName]: DrawAnswer<T> };
