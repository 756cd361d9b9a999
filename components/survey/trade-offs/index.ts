import type { tradeOffTypes } from "@/lib/engine/question-types/trade-offs";

import type { QuestionTable } from "../question.types";
import { BestWorstQuestion } from "./best-worst-question";
import { BestWorstReview } from "./best-worst-review";
import { ConjointQuestion, ConjointReview } from "./conjoint-question";

export const tradeOffComponents: QuestionTable<keyof typeof tradeOffTypes> = {
  best_worst: { Input: BestWorstQuestion, Review: BestWorstReview },
  conjoint: { Input: ConjointQuestion, Review: ConjointReview, wide: true },
};
