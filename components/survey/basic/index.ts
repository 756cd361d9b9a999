import type { QuestionView } from "@/lib/engine";
import type { basicTypes } from "@/lib/engine/question-types/basic";

import type { QuestionTable } from "../question.types";
import { DateQuestion, DateReview } from "./date-question";
import { matrixHint, MatrixQuestion } from "./matrix-question";
import { MatrixReview } from "./matrix-review";
import { multiHint, MultiQuestion, MultiReview } from "./multi-question";
import { NoteHeading } from "./note-heading";
import { NumericQuestion, NumericReview } from "./numeric-question";
import { OpenQuestion, OpenReview } from "./open-question";
import { isLongScale, ScaleQuestion, ScaleReview } from "./scale-question";
import { SingleQuestion, SingleReview } from "./single-question";
import { TimeQuestion, TimeReview } from "./time-question";

const COLUMNS_IN_READING_WIDTH = 3;

const usesFullWidth = ({ params }: QuestionView<"single" | "multi">) =>
  params.display === "pictures" || (params.optionColumns ?? 1) > COLUMNS_IN_READING_WIDTH;

export const basicComponents: QuestionTable<keyof typeof basicTypes> = {
  single: { Input: SingleQuestion, Review: SingleReview, wide: usesFullWidth },
  multi: { Input: MultiQuestion, Review: MultiReview, hint: multiHint, wide: usesFullWidth },
  open: { Input: OpenQuestion, Review: OpenReview },
  numeric: { Input: NumericQuestion, Review: NumericReview },
  date: { Input: DateQuestion, Review: DateReview },
  time: { Input: TimeQuestion, Review: TimeReview },
  scale: { Input: ScaleQuestion, Review: ScaleReview, fullWidth: isLongScale },
  note: { Input: () => null, Review: () => null, Heading: NoteHeading, fullWidth: true },
  matrix: {
    Input: MatrixQuestion,
    Review: MatrixReview,
    hint: matrixHint,
    wide: true,
    fullWidth: true,
  },
};
