import { StyleSheet, View } from "react-native";

import { haptics, Text } from "@/components/ui";
import { ScaleEnds } from "@/components/ui/scale-ends";
import { iconSize, space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { ParamsOf, Phrases, QuestionView } from "@/lib/engine";
import { scalePoints } from "@/lib/engine/question-types/basic/scale";

import type { InputProps, ReviewProps } from "../question.types";
import { LARGEST_FIGURE, type Segment } from "./answer-tile";
import { EvenRows, pointsPerRow } from "./even-rows";
import { GivenAnswer } from "./given-answer";
import { isDrawn, isHighlighted, ScalePoint, ScaleSymbol } from "./scale-point";
import { chosenAfterTap } from "./tapped-choice";

const DIGIT_WIDTH = 13;
const WIDEST_POINT = 104;
const LARGEST_SYMBOL = 72;
const TIGHT_WIDTH = 330;
const MOST_POINTS_BESIDE_TEXT = 7;

/** On a phone on its side, a scale from 0 to 10 fits one row only under its text. */
export const isLongScale = ({ params }: QuestionView<"scale">) =>
  scalePoints(params).length > MOST_POINTS_BESIDE_TEXT;

const segmentAt = (index: number, count: number): Segment =>
  index === 0 ? "first" : index === count - 1 ? "last" : "middle";

function endLabels({ display, minLabel, maxLabel }: ParamsOf<"scale">, phrases: Phrases) {
  if (display !== "nps") return { low: minLabel, high: maxLabel };
  return { low: minLabel ?? phrases("recommendLeast"), high: maxLabel ?? phrases("recommendMost") };
}

const withPoint = (point: number, label: string | undefined) => label && `${point} = ${label}`;

export function ScaleQuestion({ question, actions }: InputProps<"scale">) {
  const { params, value, required } = question;
  const phrases = usePhrases();
  const room = useRoom();
  const { fontScale } = useLayout();

  const points = scalePoints(params);
  const digits = Math.max(...points.map((point) => String(point).length));
  const figure = digits * DIGIT_WIDTH * Math.min(fontScale, LARGEST_FIGURE) + space.xs;
  const gap = isDrawn(params) ? 0 : room.width < TIGHT_WIDTH ? space.xs : space.sm;
  const perRow = pointsPerRow(points.length, room.width, figure, gap);
  const width = Math.min(room.width, perRow * WIDEST_POINT);
  const size = Math.min(LARGEST_SYMBOL, Math.floor((width / perRow) * 0.8));
  const { low, high } = endLabels(params, phrases);
  // A wrapped scale has its ends on different rows, so each label stands by its point and names it.
  const wraps = perRow < points.length;

  function choose(point: number) {
    haptics.light();
    actions.update((chosen) => chosenAfterTap(point, chosen, !required));
  }

  const drawnPoints = points.map((point, index) => (
    <ScalePoint
      key={point}
      point={point}
      scale={params}
      size={size}
      segment={wraps ? undefined : segmentAt(index, points.length)}
      chosen={point === value}
      lit={isHighlighted(point, value, params)}
      onChoose={choose}
    />
  ));
  return (
    <View role="radiogroup" aria-label={question.plainText} style={[styles.scale, { width }]}>
      {wraps ? (
        <>
          {low ? (
            <Text muted variant="support">
              {withPoint(params.min, low)}
            </Text>
          ) : null}
          <EvenRows lastAtEnd perRow={perRow} gap={gap}>
            {drawnPoints}
          </EvenRows>
          {high ? (
            <Text muted atEnd variant="support">
              {withPoint(params.max, high)}
            </Text>
          ) : null}
        </>
      ) : (
        <>
          <View style={styles.row}>{drawnPoints}</View>
          <ScaleEnds muted variant="support" low={low} high={high} />
        </>
      )}
    </View>
  );
}

export function ScaleReview({ question: { params }, value }: ReviewProps<"scale">) {
  const phrases = usePhrases();
  const { low, high } = endLabels(params, phrases);
  const legend = [withPoint(params.min, low), withPoint(params.max, high)].filter(Boolean);
  return (
    <View style={styles.scale}>
      {isDrawn(params) && (
        <View style={styles.symbols}>
          {scalePoints(params).map((point) => (
            <ScaleSymbol
              key={point}
              point={point}
              scale={params}
              size={iconSize.tile}
              lit={isHighlighted(point, value, params)}
            />
          ))}
        </View>
      )}
      <GivenAnswer text={phrases("scalePoint", { value, max: params.max })} />
      {legend.length > 0 && (
        <Text variant="caption" muted>
          {legend.join(" · ")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: space.sm },
  row: { flexDirection: "row" },
  symbols: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
