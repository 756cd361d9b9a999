import type { Size } from "@/components/gestures/geometry";
import type { QuestionView } from "@/lib/engine";

import type { InputProps, ReviewProps } from "../question.types";
import { usePhrases } from "../survey-context";
import { useBoardRoom, useReviewRoom } from "./parts/board-layout";
import { CanvasFailure } from "./parts/canvas-failure";
import { useCanvas } from "./parts/use-canvas";
import { Axes, BlankBoard, DottedBoard } from "./placing/area-backdrops";
import { BoardInput } from "./placing/board-input";
import { BoardReview } from "./placing/board-surface";
import { useAreaBoard } from "./placing/use-area-board";

/** A portfolio is a mapping with two axes drawn on it. */
type Mapping = "mapping" | "portfolio";

function useMappingBoard(question: QuestionView<Mapping>, room: Size) {
  const canvas = useCanvas(question, room);
  const { params } = question;
  const backdrop =
    "gridAxes" in params ? (
      <>
        {canvas.picture ?? <BlankBoard />}
        <Axes size={canvas.size} axes={params.gridAxes} />
      </>
    ) : (
      (canvas.picture ?? <DottedBoard size={canvas.size} />)
    );
  return { board: useAreaBoard(question, canvas, backdrop), failed: canvas.state === "failed" };
}

export function MappingQuestion({ question, actions }: InputProps<Mapping>) {
  const phrases = usePhrases();
  const { board, failed } = useMappingBoard(question, useBoardRoom());
  if (failed) return <CanvasFailure missing={question.missing} setMissing={actions.setMissing} />;
  const hint = phrases(question.type === "portfolio" ? "portfolioHint" : "mappingHint");
  return <BoardInput board={board} hint={hint} question={question} onChange={actions.answer} />;
}

export function MappingReview({ question }: ReviewProps<Mapping>) {
  return <BoardReview board={useMappingBoard(question, useReviewRoom()).board} />;
}
