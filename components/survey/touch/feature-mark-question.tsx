import { usePhrases } from "@/contexts/survey-context";

import type { InputProps, ReviewProps } from "../question.types";
import { MarksReview } from "./marking/marked-picture";
import { MarkingBoard } from "./marking/marking-board";
import { marksStatus } from "./marking/marks-status";
import { PenPicker, usePens } from "./marking/pens";
import { useMarkingRoom } from "./marking/use-marking-room";
import { useReviewRoom } from "./parts/board-layout";
import { CanvasFailure } from "./parts/canvas-failure";
import { TouchFrame } from "./parts/touch-frame";
import { useCanvas } from "./parts/use-canvas";
import { useUndo } from "./parts/use-undo";

export function FeatureMarkQuestion({ question, actions }: InputProps<"feature_mark">) {
  const { maxMarks } = question.params;
  const phrases = usePhrases();
  const room = useMarkingRoom(question.options);
  const canvas = useCanvas(question, room);
  const pens = usePens(question);
  const { change, undo } = useUndo(question.value, actions.answer);
  const marks = question.value ?? [];
  if (canvas.state === "failed") {
    return <CanvasFailure missing={question.missing} setMissing={actions.setMissing} />;
  }
  return (
    <TouchFrame
      hint={phrases("featureMarkHint")}
      status={marksStatus(phrases, marks.length, maxMarks)}
      done={marks.length > 0}
      undo={undo}
    >
      <MarkingBoard
        room={room}
        canvas={canvas}
        marks={marks}
        lookOf={pens.lookOf}
        most={maxMarks}
        supplies={pens.all.length > 0 && <PenPicker pens={pens} icon="checkmark" />}
        onChange={change}
        markAt={(spot) => ({ ...spot, ...pens.held.stamp })}
      />
    </TouchFrame>
  );
}

export function FeatureMarkReview({ question, value }: ReviewProps<"feature_mark">) {
  const canvas = useCanvas(question, useReviewRoom());
  return <MarksReview canvas={canvas} marks={value} lookOf={usePens(question).lookOf} />;
}
