import { useState } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { clamp } from "@/components/gestures/geometry";
import { useSliderGesture } from "@/components/gestures/use-slider-gesture";
import { radius, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { toBars } from "@/lib/services/recording/waveform";

import { barsThatFit, WaveformBars } from "./waveform-bars";

const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];
const ADJUSTMENT_MS = 5000;
const KNOB = 14;

interface SeekBarProps {
  readonly label: string;
  readonly valueText: string;
  readonly positionMs: number;
  readonly durationMs: number;
  /** Without one, the bar is a plain track. */
  readonly waveform?: readonly number[];
  readonly seekable: boolean;
  /** The position under the finger, then null when the drag is over. */
  readonly onScrub: (positionMs: number | null) => void;
  readonly onSeek: (positionMs: number) => void;
}

export function SeekBar(props: SeekBarProps) {
  const { positionMs, durationMs, waveform, seekable, onScrub, onSeek } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const played = durationMs > 0 ? clamp(positionMs / durationMs, 0, 1) : 0;

  const { gesture } = useSliderGesture({
    scale: { min: 0, max: durationMs, step: 10 },
    ceiling: durationMs,
    minX: 0,
    maxX: width,
    enabled: seekable && width > 0 && durationMs > 0,
    position: useSharedValue(0),
    onSlide: onScrub,
    onRelease: onSeek,
    onCancel: () => onScrub(null),
  });
  const adjust = ({ nativeEvent }: AccessibilityActionEvent) => {
    const change = nativeEvent.actionName === "increment" ? ADJUSTMENT_MS : -ADJUSTMENT_MS;
    if (seekable) onSeek(clamp(positionMs + change, 0, durationMs));
  };

  // A bar that cannot be moved is grey, so that nobody mistakes it for the slider beneath it.
  const playedColor = seekable ? colors.accent : colors.controlOutline;
  const count = barsThatFit(width);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole={seekable ? "adjustable" : "progressbar"}
        accessibilityActions={seekable ? ADJUSTMENTS : undefined}
        onAccessibilityAction={adjust}
        aria-label={props.label}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={props.valueText}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}
      >
        {waveform ? (
          <View style={styles.drawing}>
            <WaveformBars
              bars={toBars(waveform, count)}
              width={width}
              height={target.min}
              splitAt={Math.round(played * count)}
              colors={[colors.accent, colors.controlOutline]}
            />
            {played > 0 && (
              <View style={[styles.head, { left: played * width, backgroundColor: colors.text }]} />
            )}
          </View>
        ) : (
          <View style={styles.drawing}>
            <View style={[styles.track, { backgroundColor: colors.track }]}>
              <View style={{ flex: 1, width: played * width, backgroundColor: playedColor }} />
            </View>
            {seekable && (
              <View
                style={[
                  styles.knob,
                  { left: played * (width - KNOB), backgroundColor: colors.accent },
                ]}
              />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { height: target.min },
  // Positioned absolutely, so that the drawing's old width does not keep the bar from narrowing.
  drawing: { position: "absolute", inset: 0, justifyContent: "center", pointerEvents: "none" },
  head: { position: "absolute", top: 0, bottom: 0, width: 2, marginLeft: -1, borderRadius: 1 },
  track: { height: 4, borderRadius: radius.round, overflow: "hidden" },
  knob: { position: "absolute", width: KNOB, height: KNOB, borderRadius: radius.round },
});
