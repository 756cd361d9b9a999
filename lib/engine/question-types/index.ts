import type { z } from "zod";
import type { Column } from "../schema/option.schema";
import { basicTypes } from "./basic";
import { captureTypes } from "./capture";
import type { QuestionType } from "./question-type.types";
import { stimuliTypes } from "./stimuli";
import { touchTypes } from "./touch";
import { tradeOffTypes } from "./trade-offs";

export const QUESTION_TYPE_NAMES = [
  "single",
  "multi",
  "open",
  "numeric",
  "date",
  "scale",
  "matrix",
  "snapshot",
  "audio_record",
  "media_play",
  "ad_puzzle",
  "tachistoscope",
  "ad_recognition",
  "product_compare",
  "product_rank_scale",
  "ranking",
  "stack_matrix",
  "slidebar",
  "point_allocation",
  "poi",
  "marker",
  "portfolio",
  "mapping",
  "feature_mark",
  "association",
  "rotate360",
  "video_rating",
  "flip_page",
  "location",
  "signature",
  "time",
  "best_worst",
  "conjoint",
  "note",
  "barcode",
] as const;
export type QuestionTypeName = (typeof QUESTION_TYPE_NAMES)[number];

const questionTypes = {
  ...basicTypes,
  ...captureTypes,
  ...stimuliTypes,
  ...touchTypes,
  ...tradeOffTypes,
} satisfies Record<QuestionTypeName, AnyQuestionType>;

type QuestionTypes = typeof questionTypes;
export type ParamsOf<T extends QuestionTypeName> = ReturnType<QuestionTypes[T]["resolve"]>;
export type ValueOf<T extends QuestionTypeName> = z.output<QuestionTypes[T]["value"]>;

export interface WrittenParams {
  readonly columns?: readonly Column[];
  readonly [param: string]: unknown;
}

/** A type as the engine sees it. The schema has matched each question's params to its type. */
export type AnyQuestionType = QuestionType<WrittenParams, unknown, unknown>;

export function questionType(name: QuestionTypeName): AnyQuestionType {
  return questionTypes[name];
}
