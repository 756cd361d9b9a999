import type { z } from "zod";
import type { Column } from "../schema/option.schema";
import { basicTypes } from "./basic";
import { captureTypes } from "./capture";
import type { QuestionType } from "./question-type.types";
import { stimuliTypes } from "./stimuli";
import { touchTypes } from "./touch";

const questionTypes = { ...basicTypes, ...captureTypes, ...stimuliTypes, ...touchTypes };

type QuestionTypes = typeof questionTypes;
export type QuestionTypeName = keyof QuestionTypes;
export type ParamsOf<T extends QuestionTypeName> = ReturnType<QuestionTypes[T]["resolve"]>;
export type ValueOf<T extends QuestionTypeName> = z.output<QuestionTypes[T]["value"]>;

export const QUESTION_TYPE_NAMES = Object.keys(questionTypes) as QuestionTypeName[];

export interface WrittenParams {
  readonly columns?: readonly Column[];
  readonly [param: string]: unknown;
}

/** A type as the engine sees it. The schema has matched each question's params to its type. */
export type AnyQuestionType = QuestionType<WrittenParams, unknown, unknown>;

export function questionType(name: QuestionTypeName): AnyQuestionType {
  return questionTypes[name];
}
