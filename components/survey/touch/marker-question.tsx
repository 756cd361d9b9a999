import { StyleSheet, View } from "react-native";

import { areaAround } from "@/components/gestures/geometry";
import { haptics, IconButton } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import type { ValueOf } from "@/lib/engine";

import type { InputProps, ReviewProps } from "../question.types";
import { MarksReview } from "./marking/marked-picture";
import { MarkingBoard } from "./marking/marking-board";
import { Passage } from "./marking/passage";
import { applyStroke, liesIn, type Stroke } from "./marking/passage-marks";
import { PassageReview, Quotes } from "./marking/passage-review";
import { PenPicker, usePens } from "./marking/pens";
import { scaledArea } from "./marking/picture-marks";
import { useMarkingRoom, useRoomUnderPens } from "./marking/use-marking-room";
import { useReviewRoom } from "./parts/board-layout";
import { CanvasFailure } from "./parts/canvas-failure";
import { TouchFrame } from "./parts/touch-frame";
import { useCanvas } from "./parts/use-canvas";
import { useUndo } from "./parts/use-undo";

const UNMARKED: ValueOf<"marker"> = { passages: [], areas: [] };
const TAPPED_AREA = { width: 0.2, height: 0.2 };
const RESIZES = [
  { phrase: "makeSmaller", icon: "contract-outline", factor: 0.8 },
  { phrase: "makeLarger", icon: "expand-outline", factor: 1.25 },
] as const;

export function MarkerQuestion({ question, actions }: InputProps<"marker">) {
  const { passage } = question.params;
  const phrases = usePhrases();
  const passageRoom = useRoomUnderPens(question.options);
  const room = useMarkingRoom(question.options);
  const canvas = useCanvas(question, room);
  const pens = usePens(question);
  const { change, undo } = useUndo(question.value, actions.answer);
  const { passages, areas } = question.value ?? UNMARKED;
  const count = passages.length + areas.length;
  if (canvas.state === "failed") {
    return <CanvasFailure missing={question.missing} setMissing={actions.setMissing} />;
  }

  const mark = (changed: Partial<ValueOf<"marker">>) => {
    const next = { passages, areas, ...changed };
    change(next.passages.length + next.areas.length > 0 ? next : null);
  };
  const paint = (stroke: Stroke) => {
    haptics.light();
    mark({ passages: applyStroke(passage, passages, stroke, pens.held.stamp) });
  };

  const picker = pens.all.length > 0 && <PenPicker pens={pens} icon="brush" />;
  const pictureHint = passage ? "markerBothHint" : "markerAreasHint";
  return (
    <TouchFrame
      hint={phrases(canvas.picture ? pictureHint : "markerWordsHint")}
      status={phrases(count > 0 ? "marksMade" : "noMarks", { count })}
      done={count > 0}
      undo={undo}
    >
      {passage !== "" && picker}
      {passage !== "" && (
        <Passage
          key={`${passageRoom.width} ${passageRoom.height} ${passage}`}
          room={passageRoom}
          passage={passage}
          marks={passages}
          pens={pens}
          onStroke={paint}
        />
      )}
      <Quotes
        marks={passages.filter((quote) => !liesIn(passage, quote))}
        pens={pens}
        onRemove={(quote) => mark({ passages: passages.filter((other) => other !== quote) })}
      />
      {canvas.picture && (
        <MarkingBoard
          room={room}
          supplies={passage === "" && picker}
          canvas={canvas}
          marks={areas}
          lookOf={pens.lookOf}
          onChange={(changed) => mark({ areas: changed })}
          markAt={(spot) => ({ ...areaAround(spot, TAPPED_AREA), ...pens.held.stamp })}
          drawing={{
            pen: pens.held.color,
            markOver: (area) => ({ ...scaledArea(area, 1), ...pens.held.stamp }),
          }}
          renderTools={(area, label, replace) =>
            RESIZES.map(({ phrase, icon, factor }) => (
              <IconButton
                repeats
                key={phrase}
                icon={icon}
                label={phrases(phrase, { label })}
                onPress={() => replace({ ...area, ...scaledArea(area, factor) })}
              />
            ))
          }
        />
      )}
    </TouchFrame>
  );
}

export function MarkerReview({ question, value }: ReviewProps<"marker">) {
  const { passage } = question.params;
  const canvas = useCanvas(question, useReviewRoom());
  const pens = usePens(question);
  return (
    <View style={styles.review}>
      {passage !== "" && <PassageReview passage={passage} marks={value.passages} pens={pens} />}
      <Quotes marks={value.passages} pens={pens} />
      {question.mediaRefs.length > 0 && (
        <MarksReview canvas={canvas} marks={value.areas} lookOf={pens.lookOf} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ review: { gap: space.md } });
