import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import { haptics } from "@/components/ui";
import { ScaleEnds } from "@/components/ui/scale-ends";
import { opacity } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useScaleText } from "@/hooks/use-number-text";
import { snapToStep } from "@/lib/engine/question-types/number-scale";
import { createSignal } from "@/utils/signal";

import { ScaleNumbers } from "./scale-captions";
import { shareOf, strideOf, valueAt } from "./scale-steps";
import { SliderBubble } from "./slider-bubble";
import { SliderRail, THUMB } from "./slider-parts";
import { useSliderGesture } from "./use-slider-gesture";

const CLOSEST_TICKS = 20;
const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];

export interface SliderProps {
  /** What a screen reader says. */
  readonly label: string;
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  /** Null until the slider is touched. */
  readonly value: number | null;
  /**
   * Called on release, on a tap and on a screen reader's step. Without it the slider is read-only.
   */
  readonly onChange?: (value: number) => void;
  /** Each new value under the finger, then null when the drag is over. */
  readonly onSlide?: (value: number | null) => void;
  /** The thumb stops here, short of the track's end. */
  readonly ceiling?: number;
  /** Where the untouched thumb waits, from 0 to 1. */
  readonly restsAt?: number;
  readonly minLabel?: string;
  readonly maxLabel?: string;
  /** What a screen reader says for the value while there is none. */
  readonly untouchedText?: string;
  /** The track alone, with no value above it and no labels below. */
  readonly bare?: boolean;
  /** Adds round numbers under the track. */
  readonly numbered?: boolean;
  readonly disabled?: boolean;
}

export function Slider(props: SliderProps) {
  const { min, max, step = 1, value, onChange, onSlide, restsAt = 0.5, bare, disabled } = props;
  const scale = { min, max, step };
  const ceiling = props.ceiling ?? max;
  const enabled = onChange !== undefined && !disabled;
  const numberText = useScaleText();
  const mirrored = useTheme().direction === "rtl";
  const [width, setWidth] = useState(0);
  // Releases are counted, so that the thumb snaps back even if the value stays the same.
  const [releases, setReleases] = useState(0);
  const [sliding] = useState(() => createSignal<number | null>(null));

  const rest = value === null ? restsAt : shareOf(value, scale);
  const position = useSharedValue(rest);

  const slide = (next: number | null) => {
    if (next === null) setReleases((count) => count + 1);
    sliding.set(next);
    onSlide?.(next);
  };
  // Another finger may have changed the answer since this gesture was made.
  const release = useLatestCallback((next: number) => {
    haptics.light();
    onChange?.(next);
    slide(null);
  });
  const adjust = ({ nativeEvent }: AccessibilityActionEvent) => {
    const stride = strideOf(scale) * (nativeEvent.actionName === "increment" ? 1 : -1);
    const from = value ?? valueAt(restsAt, scale);
    if (enabled) release(Math.min(snapToStep(from + stride, scale), ceiling));
  };

  const { gesture, held, settleAt } = useSliderGesture({
    scale,
    ceiling,
    minX: mirrored ? width - THUMB / 2 : THUMB / 2,
    maxX: mirrored ? THUMB / 2 : width - THUMB / 2,
    enabled: enabled && width > 0,
    position,
    onSlide: slide,
    onRelease: release,
    onCancel: () => slide(null),
  });
  const settle = useEffectEvent(settleAt);
  useEffect(() => settle(rest), [releases, rest]);

  const stops = (max - min) / step + 1;
  const ticks = Number.isInteger(stops) && stops * CLOSEST_TICKS <= width ? stops : 0;
  const reach = props.ceiling === undefined ? undefined : shareOf(ceiling, scale);
  const endText = (end: number) => (props.numbered ? undefined : numberText(end));
  const travel = { position, width };
  return (
    <View style={disabled && styles.disabled}>
      {!bare && <SliderBubble {...travel} value={value} sliding={sliding} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS makes a view adjustable by this name only, not by role="slider".
          accessibilityRole="adjustable"
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={adjust}
          aria-label={props.label}
          aria-disabled={!enabled}
          // Phones take whole numbers only; the text has the exact value.
          aria-valuemin={Math.floor(min)}
          aria-valuemax={Math.ceil(max)}
          aria-valuenow={value === null ? undefined : Math.round(value)}
          aria-valuetext={value === null ? (props.untouchedText ?? "–") : numberText(value)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <SliderRail
            {...travel}
            answered={value !== null}
            held={held}
            ticks={ticks}
            reach={reach}
            movable={onChange !== undefined}
          />
        </View>
      </GestureDetector>
      {props.numbered && <ScaleNumbers scale={scale} width={width} />}
      {!bare && (
        <ScaleEnds
          variant="label"
          low={props.minLabel || endText(min)}
          high={props.maxLabel || endText(max)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacity.disabled },
});
