import { usePhrases } from "@/contexts/survey-context";

import type { InputProps, ReviewProps } from "../question.types";
import { useBoardRoom, useReviewRoom } from "./parts/board-layout";
import { BoardInput } from "./placing/board-input";
import { BoardReview } from "./placing/board-surface";
import { useScaleBoard } from "./placing/use-scale-board";

const CROWD = 8;

type ProductScale = "product_compare" | "product_rank_scale";

export function ProductScaleQuestion({ question, actions }: InputProps<ProductScale>) {
  const phrases = usePhrases();
  const level = question.type === "product_compare";
  const board = useScaleBoard(
    question,
    useBoardRoom({ level, crowded: question.options.length > CROWD }),
  );
  const hint = phrases(level ? "compareHint" : "rankScaleHint");
  return <BoardInput board={board} hint={hint} question={question} onChange={actions.answer} />;
}

export function ProductScaleReview({ question }: ReviewProps<ProductScale>) {
  return <BoardReview board={useScaleBoard(question, useReviewRoom())} />;
}
