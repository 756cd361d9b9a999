import type { Size } from "@/components/gestures/geometry";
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

function useMappingBoard(question: QuestionView<Mapping>, room: Size) {
  const axes = "gridAxes" in question.params ? question.params.gridAxes : null;
  const labelMargin = useLabelMargin();
  const height =
    room.height - labelMargin(axes?.y.high, room.width) - labelMargin(axes?.y.low, room.width);
  const sideMargin = (length: number) =>
    Math.max(labelMargin(axes?.x.low, length), labelMargin(axes?.x.high, length));
  const canvas = useCanvas(question, { width: room.width - 2 * sideMargin(height), height });
  const { size, picture } = canvas;
  // Words that are too long for a board's side may use all of the height beside it.
  const length = sideMargin(size.height) > sideMargin(height) ? height : size.height;
  const drawing = axes
    ? {
        backdrop: (
          <>
            {picture ?? <BlankBoard />}
            <Axes size={size} length={length} left={axes.x.low} right={axes.x.high} />
          </>
        ),
        above: <AxisLabel text={axes.y.high} />,
        below: <AxisLabel text={axes.y.low} />,
      }
    : { backdrop: picture ?? <DottedBoard size={size} /> };
  const board = {
    ...useAreaBoard(question, canvas),
    ...drawing,
    overhang: (length - size.height) / 2,
    outerSize: axes ? room : size,
  };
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
