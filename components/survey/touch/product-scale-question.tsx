import { usePhrases } from "@/contexts/survey-context";

import type { InputProps, ReviewProps } from "../question.types";
import { useReviewRoom } from "./parts/board-layout";
import { BoardInput } from "./placing/board-input";
import { BoardReview } from "./placing/board-surface";
import { useScaleBoard } from "./placing/use-scale-board";
import { useTrayRoom } from "./placing/use-tray-room";

type ProductScale = "product_compare" | "product_rank_scale";

export function ProductScaleQuestion({ question, actions }: InputProps<ProductScale>) {
  const phrases = usePhrases();
  const level = question.type === "product_compare";
  const room = useTrayRoom(question.options, { level, showsValues: true });
  const board = useScaleBoard(question, room);
  const hint = phrases(level ? "compareHint" : "rankScaleHint");
  return (
    <BoardInput
      board={board}
      room={room}
      hint={hint}
      question={question}
      onChange={actions.answer}
    />
  );
}

export function ProductScaleReview({ question }: ReviewProps<ProductScale>) {
  return <BoardReview board={useScaleBoard(question, useReviewRoom())} />;
}
