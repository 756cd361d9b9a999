import { fitInside, type Size } from "@/components/gestures/geometry";
import { usePhrases } from "@/contexts/survey-context";
import type { QuestionView } from "@/lib/engine";

import type { InputProps, ReviewProps } from "../question.types";
import { useReviewRoom } from "./parts/board-layout";
import { CanvasFailure } from "./parts/canvas-failure";
import { useCanvas } from "./parts/use-canvas";
import { BlankBoard, DottedBoard } from "./placing/area-backdrops";
import { Axes, AxisLabel, useLabelMargin } from "./placing/axes";
import { BoardInput } from "./placing/board-input";
import { BoardReview } from "./placing/board-surface";
import { useAreaBoard } from "./placing/use-area-board";
import { useTrayRoom } from "./placing/use-tray-room";

/** A portfolio is a mapping with two axes drawn on it. */
type Mapping = "mapping" | "portfolio";

const LEAST_SIDE = 150;

function useMappingBoard(question: QuestionView<Mapping>, room: Size) {
  const axes = "gridAxes" in question.params ? question.params.gridAxes : null;
  const labelMargin = useLabelMargin();
  const inside = (side: number) => ({
    // Both sides get the wider margin, which keeps the board in the middle.
    width:
      room.width - 2 * Math.max(labelMargin(axes?.x.low, side), labelMargin(axes?.x.high, side)),
    height:
      room.height - labelMargin(axes?.y.high, room.width) - labelMargin(axes?.y.low, room.width),
  });
  // Wider margins make the board smaller, which may wrap its labels once more.
  const canvas = useCanvas(question, (aspect) => {
    let size = fitInside(aspect, room);
    for (let pass = 0; pass < 3; pass++)
      size = fitInside(aspect, inside(Math.max(LEAST_SIDE, size.height)));
    return size;
  });
  const { size, picture } = canvas;
  const drawing = axes
    ? {
        backdrop: (
          <>
            {picture ?? <BlankBoard />}
            <Axes size={size} left={axes.x.low} right={axes.x.high} />
          </>
        ),
        above: <AxisLabel text={axes.y.high} />,
        below: <AxisLabel text={axes.y.low} />,
      }
    : { backdrop: picture ?? <DottedBoard size={size} /> };
  const board = { ...useAreaBoard(question, canvas), ...drawing, outerSize: axes ? room : size };
  return { board, failed: canvas.state === "failed" };
}

export function MappingQuestion({ question, actions }: InputProps<Mapping>) {
  const phrases = usePhrases();
  const room = useTrayRoom(question.options);
  const { board, failed } = useMappingBoard(question, room);
  if (failed) return <CanvasFailure missing={question.missing} setMissing={actions.setMissing} />;
  const hint = phrases(question.type === "portfolio" ? "portfolioHint" : "mappingHint");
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

export function MappingReview({ question }: ReviewProps<Mapping>) {
  return <BoardReview board={useMappingBoard(question, useReviewRoom()).board} />;
}
