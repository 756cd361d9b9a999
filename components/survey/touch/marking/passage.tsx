import { Fragment, memo } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { DraftBoxes } from "@/components/gestures/draft-boxes";
import { clamp, type Size } from "@/components/gestures/geometry";
import { Card, DirectionView, Text, Touchable } from "@/components/ui";
import { linesOf } from "@/components/ui/text-width";
import type { MarkColor } from "@/constants/mark-colors";
import { fixedColors } from "@/constants/palettes";
import { space, target, typography } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";
import { passageWords } from "@/lib/engine/question-types/touch/passage-words";

import { liesIn, markOn, readsRightToLeft, type PassageMark, type Stroke } from "./passage-marks";
import type { Pens } from "./pens";
import { useWordStroke } from "./use-word-stroke";
import { MOST_SELECTION_BOXES } from "./word-frames";

const LARGE_TYPE_FROM = 600;
const LOWEST_LINE = 32;
const CARD_EDGES = { across: 2 * space.md + 2, upright: 2 * space.sm + 6 };

interface PassageProps {
  readonly passage: string;
  readonly marks: readonly PassageMark[];
  readonly pens: Pens;
  readonly room: Size;
  readonly onStroke: (stroke: Stroke) => void;
}

/** Give it a new `key` when its room changes: a browser reports a word's size, but not a move. */
export function Passage({ passage, marks, pens, room, onStroke }: PassageProps) {
  const words = passageWords(passage);
  const present = marks.filter((mark) => liesIn(passage, mark));
  const { pan, selection, noteFrame, tapWord } = useWordStroke(onStroke);
  const large = room.width >= LARGE_TYPE_FROM;
  // Lines move closer together until the whole passage is in view.
  const fontSize = typography[large ? "question" : "input"].fontSize * useLayout().fontScale;
  const lines = linesOf(passage, fontSize, room.width - CARD_EDGES.across);
  const lineHeight = clamp((room.height - CARD_EDGES.upright) / lines, LOWEST_LINE, target.min);

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false}>
          <DirectionView direction={readsRightToLeft(passage) ? "rtl" : "ltr"} style={styles.words}>
            {words.map((word, index) => {
              const mark = markOn(word, present);
              const pen = mark && pens.of(mark);
              return (
                <Fragment key={index}>
                  {word.breaksBefore > 0 && (
                    <View style={[styles.break, word.breaksBefore > 1 && styles.paragraph]} />
                  )}
                  <Word
                    text={word.text}
                    spaced={word.spaced}
                    index={index}
                    color={pen?.color}
                    penName={pen?.label}
                    letter={mark?.start === word.start ? pen?.letter : undefined}
                    large={large}
                    lineHeight={lineHeight}
                    onFrame={noteFrame}
                    onTap={tapWord}
                  />
                </Fragment>
              );
            })}
          </DirectionView>
          <DraftBoxes most={MOST_SELECTION_BOXES} boxes={selection} color={pens.held.color.wash} />
        </View>
      </GestureDetector>
    </Card>
  );
}

interface WordProps {
  readonly text: string;
  readonly spaced: boolean;
  readonly index: number;
  readonly color: MarkColor | undefined;
  readonly penName: string | undefined;
  readonly letter: string | undefined;
  readonly large: boolean;
  readonly lineHeight: number;
  readonly onFrame: (index: number, frame: LayoutRectangle) => void;
  readonly onTap: (index: number) => void;
}

const Word = memo(function Word(props: WordProps) {
  const { text, spaced, index, color, penName, letter, large, onFrame, onTap } = props;
  const ink = color && { backgroundColor: color.wash, borderColor: color.solid };
  return (
    <Touchable
      role="checkbox"
      aria-checked={color !== undefined}
      aria-label={penName ? `${text} (${penName})` : text}
      onLayout={({ nativeEvent }) => onFrame(index, nativeEvent.layout)}
      onPress={() => onTap(index)}
      style={[styles.word, { minHeight: props.lineHeight }]}
    >
      <View style={[styles.ink, spaced && styles.spaced, ink]}>
        <Text variant="input" style={large && styles.large}>
          {text}
        </Text>
        {letter && (
          <Text variant="pill" style={styles.letter}>
            {letter}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.sm },
  words: { flexDirection: "row", flexWrap: "wrap" },
  break: { width: "100%" },
  paragraph: { height: space.md },
  word: { maxWidth: "100%", justifyContent: "center" },
  ink: {
    paddingTop: space.xs,
    paddingBottom: space.xxs,
    borderBottomWidth: 2,
    borderColor: fixedColors.clear,
  },
  letter: { position: "absolute", top: -space.sm, start: 0 },
  large: { fontSize: typography.question.fontSize },
  spaced: { paddingHorizontal: 3 },
});
