import { memo } from "react";
import { StyleSheet } from "react-native";

import { Icon, Touchable } from "@/components/ui";
import { radius, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useNumberText } from "@/hooks/use-number-text";
import type { ParamsOf } from "@/lib/engine";

import { AnswerTile, type Segment } from "./answer-tile";
import { Face } from "./face";

interface ScaleSymbolProps {
  readonly point: number;
  readonly scale: ParamsOf<"scale">;
  /** The chosen point, and every star before it. */
  readonly lit: boolean;
  readonly size: number;
}

export const isDrawn = ({ display }: ParamsOf<"scale">) =>
  display === "stars" || display === "faces";

export const isHighlighted = (
  point: number,
  value: number | null,
  { display }: ParamsOf<"scale">,
) => value !== null && (display === "stars" ? point <= value : point === value);

export function ScaleSymbol({ point, scale: { display, min, max }, lit, size }: ScaleSymbolProps) {
  const { colors } = useTheme();
  if (display === "faces") {
    return <Face mood={(2 * point - min - max) / (max - min) || 0} chosen={lit} size={size} />;
  }
  // A first star that stood for 0 would make every rating look one better than it is.
  const shape = point === 0 ? "remove-circle" : "star";
  return (
    <Icon
      name={lit ? shape : `${shape}-outline`}
      size={size}
      color={lit ? colors.accent : colors.controlOutline}
    />
  );
}

interface ScalePointProps extends ScaleSymbolProps {
  readonly chosen: boolean;
  readonly segment: Segment | undefined;
  readonly onChoose: (point: number) => void;
}

export const ScalePoint = memo(function ScalePoint({
  chosen,
  segment,
  onChoose,
  ...symbol
}: ScalePointProps) {
  const { point, scale } = symbol;
  const phrases = usePhrases();
  const numberText = useNumberText();
  if (!isDrawn(scale)) {
    return (
      <AnswerTile
        text={numberText(point)}
        chosen={chosen}
        segment={segment}
        onPress={() => onChoose(point)}
      />
    );
  }
  return (
    <Touchable
      role="radio"
      aria-label={phrases("scalePoint", { value: point, max: scale.max })}
      aria-checked={chosen}
      onPress={() => onChoose(point)}
      style={[styles.symbol, segment && styles.inRow]}
    >
      <ScaleSymbol {...symbol} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  symbol: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: target.option,
    borderRadius: radius.field,
  },
  inRow: { flex: 1 },
});
