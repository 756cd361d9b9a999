import type { Size } from "@/components/gestures/geometry";
import { usePhrases } from "@/contexts/survey-context";
import type { QuestionView } from "@/lib/engine";

import type { InputProps, ReviewProps } from "../question.types";
import { useBoardRoom, useReviewRoom } from "./parts/board-layout";
import { CanvasFailure } from "./parts/canvas-failure";
import { useCanvas } from "./parts/use-canvas";
import { BlankBoard, DottedBoard } from "./placing/area-backdrops";
import { Axes, AXIS_MARGIN, AxisLabel } from "./placing/axes";
import { BoardInput } from "./placing/board-input";
import { BoardReview } from "./placing/board-surface";
import { useAreaBoard } from "./placing/use-area-board";

/** A portfolio is a mapping with two axes drawn on it. */
type Mapping = "mapping" | "portfolio";

const grown = ({ width, height }: Size, by: number) => ({ width: width + by, height: height + by });

function useMappingBoard(question: QuestionView<Mapping>, room: Size) {
  const axes = "gridAxes" in question.params ? question.params.gridAxes : null;
  const margins = axes ? 2 * AXIS_MARGIN : 0;
  const canvas = useCanvas(question, grown(room, -margins));
  const { size, picture } = canvas;
  const drawing = axes
    ? {
        backdrop: (
          <>
            {picture ?? <BlankBoard />}
            <Axes size={size} left={axes.x.low} right={axes.x.high} />
          </>
        ),
        above: <AxisLabel text={axes.y.high} board={size} />,
        below: <AxisLabel text={axes.y.low} board={size} />,
      }
    : { backdrop: picture ?? <DottedBoard size={size} /> };
  const board = { ...useAreaBoard(question, canvas), ...drawing, outerSize: grown(size, margins) };
  return { board, failed: canvas.state === "failed" };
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
