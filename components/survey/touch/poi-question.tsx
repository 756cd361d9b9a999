import { StyleSheet } from "react-native";

import { TextField } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import type { ValueOf } from "@/lib/engine";
import { LONGEST_COMMENT } from "@/lib/engine/question-types/touch/poi";

import type { InputProps, ReviewProps } from "../question.types";
import type { MarkLook } from "./marking/mark.types";
import { MarksReview } from "./marking/marked-picture";
import { MarkingBoard } from "./marking/marking-board";
import { marksStatus } from "./marking/marks-status";
import { useProjectInk } from "./marking/pens";
import { useMarkingRoom } from "./marking/use-marking-room";
import { useReviewRoom } from "./parts/board-layout";
import { CanvasFailure } from "./parts/canvas-failure";
import { TouchFrame } from "./parts/touch-frame";
import { useCanvas, type Canvas } from "./parts/use-canvas";
import { useUndo } from "./parts/use-undo";

const PIN_HEIGHT = 36;

type Pin = ValueOf<"poi">[number];

/** Near the top, a pin is drawn upside down, so that it covers nothing above the picture. */
function usePinLook({ size }: Canvas) {
  const phrases = usePhrases();
  const color = useProjectInk();
  return ({ y, comment }: Pin): MarkLook => ({
    shape: y * size.height < PIN_HEIGHT ? "hangingPin" : "pin",
    color,
    caption: comment.trim() || phrases("noPinComment"),
  });
}

export function PoiQuestion({ question, actions }: InputProps<"poi">) {
  const { maxMarks } = question.params;
  const phrases = usePhrases();
  const room = useMarkingRoom(question.options);
  const canvas = useCanvas(question, room);
  const lookOf = usePinLook(canvas);
  const { change, undo } = useUndo(question.value, actions.answer);
  const pins = question.value ?? [];
  if (canvas.state === "failed") {
    return <CanvasFailure missing={question.missing} setMissing={actions.setMissing} />;
  }
  return (
    <TouchFrame
      hint={phrases("poiHint")}
      status={marksStatus(phrases, pins.length, maxMarks)}
      done={pins.length > 0}
      undo={undo}
    >
      <MarkingBoard
        room={room}
        canvas={canvas}
        marks={pins}
        lookOf={lookOf}
        most={maxMarks}
        onChange={change}
        markAt={(spot) => ({ ...spot, comment: "" })}
        renderField={(pin, number, replace) => (
          <TextField
            hideLabel
            multiline
            autoFocus={pin.comment === ""}
            label={phrases("pinComment", { number })}
            placeholder={phrases("pinPlaceholder")}
            hint={`${pin.comment.length} / ${LONGEST_COMMENT}`}
            maxLength={LONGEST_COMMENT}
            value={pin.comment}
            onChangeText={(comment) => replace({ ...pin, comment }, `comment ${number}`)}
            inputStyle={styles.comment}
          />
        )}
      />
    </TouchFrame>
  );
}

export function PoiReview({ question, value }: ReviewProps<"poi">) {
  const canvas = useCanvas(question, useReviewRoom());
  return <MarksReview canvas={canvas} marks={value} lookOf={usePinLook(canvas)} />;
}

const styles = StyleSheet.create({ comment: { minHeight: 76 } });
