import { Fragment, useState } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { distanceTo, type Point, type Rect } from "@/components/gestures/geometry";
import { sidewaysPan } from "@/components/gestures/touch-slop";
import { useDragEcho } from "@/components/gestures/use-drag-echo";
import { Card, DirectionView, Text, Touchable } from "@/components/ui";
import type { MarkColor } from "@/constants/mark-colors";
import { fixedColors } from "@/constants/palettes";
import { space, target, typography } from "@/constants/tokens";
import { passageWords, type PassageWord } from "@/lib/engine/question-types/touch/passage-words";

import { useRoom } from "../../survey-context";
import {
  covers,
  liesIn,
  markOn,
  readsRightToLeft,
  type PassageMark,
  type Stroke,
} from "./passage-marks";
import type { Pens } from "./pens";

const LARGE_TYPE_FROM = 600;

interface PassageProps {
  readonly passage: string;
  readonly marks: readonly PassageMark[];
  readonly pens: Pens;
  readonly onStroke: (stroke: Stroke) => void;
}

function nearestWord(frames: readonly (Rect | undefined)[], point: Point): number {
  "worklet";
  const distances = Array.from(frames, (frame) => (frame ? distanceTo(frame, point) : Infinity));
  return distances.indexOf(Math.min(...distances));
}

/** Give it a new `key` when its width changes: a browser reports a word's size, but not a move. */
export function Passage({ passage, marks, pens, onStroke }: PassageProps) {
  const words = passageWords(passage);
  const present = marks.filter((mark) => liesIn(passage, mark));
  const { noteDragEnd, isEcho } = useDragEcho();
  const [draft, setDraft] = useState<Stroke | null>(null);
  const frames = useSharedValue<(Rect | undefined)[]>([]);
  const stroke = useSharedValue<Stroke>({ from: 0, to: 0 });

  const noteFrame = (index: number, { x, y, width, height }: LayoutRectangle) =>
    frames.modify((all) => {
      "worklet";
      all[index] = { x, y, width, height };
      return all;
    });
  const tapWord = (index: number) => isEcho() || onStroke({ from: index, to: index });
  const finish = (made: Stroke | null) => {
    setDraft(null);
    if (made) onStroke(made);
  };

  const extend = (event: Point) => {
    "worklet";
    const to = nearestWord(frames.get(), event);
    if (to === stroke.get().to) return;
    stroke.set({ from: stroke.get().from, to });
    scheduleOnRN(setDraft, stroke.get());
  };
  const pan = sidewaysPan()
    .onBegin((event) => {
      "worklet";
      stroke.set({ from: nearestWord(frames.get(), event), to: -1 });
    })
    .onStart(extend)
    .onUpdate(extend)
    .onEnd((_event, released) => {
      "worklet";
      noteDragEnd();
      scheduleOnRN(finish, released ? stroke.get() : null);
    });

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false}>
          <DirectionView direction={readsRightToLeft(passage) ? "rtl" : "ltr"} style={styles.words}>
            {words.map((word, index) => {
              const mark = markOn(word, present);
              const pen = draft && covers(draft, index) ? pens.held : mark && pens.of(mark);
              return (
                <Fragment key={index}>
                  {word.breaksBefore > 0 && (
                    <View style={[styles.break, word.breaksBefore > 1 && styles.paragraph]} />
                  )}
                  <Word
                    word={word}
                    index={index}
                    color={pen?.color}
                    penName={pen?.label}
                    onFrame={noteFrame}
                    onTap={tapWord}
                  />
                </Fragment>
              );
            })}
          </DirectionView>
        </View>
      </GestureDetector>
    </Card>
  );
}

interface WordProps {
  readonly word: PassageWord;
  readonly index: number;
  readonly color: MarkColor | undefined;
  readonly penName: string | undefined;
  readonly onFrame: (index: number, frame: LayoutRectangle) => void;
  readonly onTap: (index: number) => void;
}

function Word({ word, index, color, penName, onFrame, onTap }: WordProps) {
  const large = useRoom().width >= LARGE_TYPE_FROM;
  const ink = color && { backgroundColor: color.wash, borderColor: color.solid };
  return (
    <Touchable
      role="checkbox"
      aria-checked={color !== undefined}
      aria-label={penName ? `${word.text} (${penName})` : word.text}
      onLayout={({ nativeEvent }) => onFrame(index, nativeEvent.layout)}
      onPress={() => onTap(index)}
      style={styles.word}
    >
      <View style={[styles.ink, word.spaced && styles.spaced, ink]}>
        <Text variant="input" style={large && styles.large}>
          {word.text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.sm },
  words: { flexDirection: "row", flexWrap: "wrap" },
  break: { width: "100%" },
  paragraph: { height: space.md },
  word: { maxWidth: "100%", minHeight: target.min, justifyContent: "center" },
  ink: {
    paddingTop: space.xs,
    paddingBottom: space.xxs,
    borderBottomWidth: 2,
    borderColor: fixedColors.clear,
  },
  large: { fontSize: typography.question.fontSize },
  spaced: { paddingHorizontal: 3 },
});
