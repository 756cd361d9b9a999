import { StyleSheet, View } from "react-native";

import { haptics, Text } from "@/components/ui";
import { ScaleEnds } from "@/components/ui/scale-ends";
import { iconSize, space, target } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { ParamsOf, Phrases } from "@/lib/engine";
import { scalePoints } from "@/lib/engine/question-types/basic/scale";

import type { InputProps, ReviewProps } from "../question.types";
import { balancedPerRow, EvenRows } from "./even-rows";
import { GivenAnswer } from "./given-answer";
import { isDrawn, isHighlighted, ScalePoint, ScaleSymbol } from "./scale-point";
import { chosenAfterTap } from "./tapped-choice";

const DIGIT_WIDTH = 13;
const WIDEST_POINT = 104;
const LARGEST_SYMBOL = 72;
const TIGHT_WIDTH = 330;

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
  const least = Math.max(target.min, digits * DIGIT_WIDTH * fontScale + space.sm);
  const gap = isDrawn(params) ? 0 : room.width < TIGHT_WIDTH ? space.xs : space.sm;
  const perRow = balancedPerRow(points.length, room.width, least, gap);
  const width = Math.min(room.width, perRow * WIDEST_POINT);
  const size = Math.min(LARGEST_SYMBOL, Math.floor((width / perRow) * 0.8));
  const { low, high } = endLabels(params, phrases);
  // When the scale wraps, its ends are no longer above their labels, so each label names its point.
  const wraps = perRow < points.length;

  function choose(point: number) {
    haptics.light();
    actions.update((chosen) => chosenAfterTap(point, chosen, !required));
  }

  return (
    <View role="radiogroup" aria-label={question.plainText} style={[styles.scale, { width }]}>
      <EvenRows perRow={perRow} gap={gap}>
        {points.map((point) => (
          <ScalePoint
            key={point}
            point={point}
            scale={params}
            size={size}
            chosen={point === value}
            lit={isHighlighted(point, value, params)}
            onChoose={choose}
          />
        ))}
      </EvenRows>
      {(low ?? high) !== undefined && (
        <ScaleEnds
          muted
          variant="support"
          low={wraps ? withPoint(params.min, low) : low}
          high={wraps ? withPoint(params.max, high) : high}
        />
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
  symbols: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
