import { useEffect, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { Path, Rect } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

import { clamp, type Point } from "@/components/gestures/geometry";
import { Text } from "@/components/ui";
import { fixedColors, lightPalette } from "@/constants/palettes";
import { radius, space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";

import { PAD, smoothPath, type Stroke } from "./signature-strokes";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const VIEW_BOX = `0 0 ${PAD.width} ${PAD.height}`;
/** Samples that lie closer together than this only add the finger's tremor. */
const LEAST_STEP = 4;
const PEN = {
  fill: "none",
  stroke: lightPalette.text,
  strokeWidth: 7,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

interface SignaturePadProps {
  readonly width: number;
  readonly strokes: readonly Stroke[];
  readonly edgeColor: string;
  /** The finished strokes on white, without the line and the hint. */
  readonly pictureRef: Ref<Svg>;
  readonly onStroke: (stroke: Stroke) => void;
}

/** It is white in every theme, because it shows the picture that is stored. */
export function SignaturePad({
  width,
  strokes,
  edgeColor,
  pictureRef,
  onStroke,
}: SignaturePadProps) {
  const phrases = usePhrases();
  const size = { width, height: (width * PAD.height) / PAD.width };
  const scale = PAD.width / width;
  const current = useSharedValue<Stroke>([]);
  const drawing = useSharedValue(false);
  const reportStroke = useLatestCallback(onStroke);
  const currentPath = useAnimatedProps(() => ({ d: smoothPath(current.get()) }));

  // The stroke under the finger stays until React has drawn it as a finished one.
  useEffect(() => {
    if (!drawing.get()) current.set([]);
  }, [strokes.length, drawing, current]);

  const extend = ({ x, y }: Point) => {
    "worklet";
    const nextX = Math.round(clamp(x * scale, 0, PAD.width));
    const nextY = Math.round(clamp(y * scale, 0, PAD.height));
    const [lastX = Infinity, lastY = Infinity] = current.get().slice(-2);
    if (Math.hypot(nextX - lastX, nextY - lastY) >= LEAST_STEP)
      current.set([...current.get(), nextX, nextY]);
  };
  const pan = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      "worklet";
      drawing.set(true);
      current.set([]);
      extend(event);
    })
    .onUpdate(extend)
    .onFinalize(() => {
      "worklet";
      drawing.set(false);
      if (current.get().length > 0) scheduleOnRN(reportStroke, current.get());
    });

  return (
    <GestureDetector gesture={pan} touchAction="none">
      <View
        accessible
        role="img"
        aria-label={phrases("signatureHere")}
        collapsable={false}
        style={[styles.pad, size]}
      >
        <View style={styles.layer}>
          <Svg ref={pictureRef} {...size} viewBox={VIEW_BOX} preserveAspectRatio="none">
            <Rect x="-10%" y="-10%" width="120%" height="120%" fill={fixedColors.white} />
            <Path {...PEN} d={strokes.map(smoothPath).join("") || smoothPath([])} />
          </Svg>
        </View>
        <View style={styles.layer}>
          <Svg {...size} viewBox={VIEW_BOX}>
            <AnimatedPath {...PEN} animatedProps={currentPath} />
          </Svg>
        </View>
        <View style={[styles.layer, styles.edge, { borderColor: edgeColor }]}>
          <View style={styles.line}>
            <Text
              variant="caption"
              center
              numberOfLines={1}
              selectable={false}
              color={lightPalette.textMuted}
            >
              {strokes.length === 0 ? phrases("signatureHere") : ""}
            </Text>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { borderRadius: radius.field, overflow: "hidden" },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  edge: { justifyContent: "flex-end", borderRadius: radius.field, borderWidth: stroke.control },
  line: {
    height: "24%",
    marginHorizontal: space.xl,
    paddingTop: space.xs,
    borderTopWidth: stroke.card,
    borderColor: lightPalette.controlOutline,
  },
});
