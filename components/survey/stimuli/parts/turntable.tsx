import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { sidewaysPan } from "@/components/gestures/touch-slop";
import { DirectionView, IconButton } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
import { radius, space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";

import { StageCover } from "./stage-cover";
import { StimulusImage } from "./stimulus-image";

const TAPS_A_TURN = 12;
const FRAME_MS = 40;

function wrap(frame: number, count: number): number {
  "worklet";
  return ((frame % count) + count) % count;
}

interface TurntableProps {
  readonly uris: readonly string[];
  /** A drag across this width is one whole turn. */
  readonly width: number;
  readonly onShape: (aspect: number) => void;
  readonly onFrame: (frame: number) => void;
  /** Called when the turning stops. */
  readonly onTurned: () => void;
  readonly onFail: () => void;
}

/** All frames lie decoded on top of one another, and turning only changes which one is opaque. */
export function Turntable({ uris, width, onShape, onFrame, onTurned, onFail }: TurntableProps) {
  const phrases = usePhrases();
  const count = uris.length;
  const shown = useSharedValue(0);
  const grabbed = useSharedValue(0);
  const [ready] = useState(() => new Set<number>());
  const [loaded, setLoaded] = useState(false);

  const drag = sidewaysPan()
    .onStart(() => {
      "worklet";
      grabbed.set(shown.get());
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      const frame = wrap(grabbed.get() + Math.round((translationX / width) * count), count);
      if (frame === shown.get()) return;
      shown.set(frame);
      scheduleOnRN(onFrame, frame);
    })
    .onEnd(() => {
      "worklet";
      scheduleOnRN(onTurned);
    });

  // A button turns the object through every frame on the way, as a drag does.
  const [framesToGo, setFramesToGo] = useState(0);
  const turnOneFrame = useEffectEvent(() => {
    const direction = Math.sign(framesToGo);
    const frame = wrap(shown.get() + direction, count);
    shown.set(frame);
    onFrame(frame);
    setFramesToGo((left) => left - Math.sign(left));
    if (framesToGo === direction) onTurned();
  });
  useEffect(() => {
    if (framesToGo === 0) return undefined;
    const timer = setTimeout(() => turnOneFrame(), FRAME_MS);
    return () => clearTimeout(timer);
  }, [framesToGo]);
  const nudge = (direction: 1 | -1) =>
    setFramesToGo((left) => left + direction * Math.ceil(count / TAPS_A_TURN));
  const button = {
    repeats: true,
    color: fixedColors.white,
    disabled: !loaded,
    style: styles.button,
  };

  return (
    <DirectionView direction="ltr" style={styles.table}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View accessible role="img" aria-label={phrases("turnObject")} style={styles.frames}>
          {uris.map((uri, frame) => (
            <Frame key={frame} frame={frame} shown={shown}>
              <StimulusImage
                uri={uri}
                onShape={frame === 0 ? onShape : undefined}
                onReady={() => setLoaded(ready.add(frame).size === count)}
                onFail={onFail}
              />
            </Frame>
          ))}
        </View>
      </GestureDetector>
      <IconButton
        {...button}
        icon="arrow-undo"
        label={phrases("turnLeft")}
        onPress={() => nudge(-1)}
      />
      <IconButton
        {...button}
        icon="arrow-redo"
        label={phrases("turnRight")}
        onPress={() => nudge(1)}
      />
      {!loaded && <StageCover />}
    </DirectionView>
  );
}

interface FrameProps {
  readonly frame: number;
  readonly shown: SharedValue<number>;
  readonly children: ReactNode;
}

function Frame({ frame, shown, children }: FrameProps) {
  const visibility = useAnimatedStyle(() => ({ opacity: shown.get() === frame ? 1 : 0 }));
  return <Animated.View style={[styles.frame, visibility]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  table: { flex: 1, flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between" },
  frames: { position: "absolute", inset: 0, borderRadius: radius.card, overflow: "hidden" },
  frame: { position: "absolute", inset: 0, pointerEvents: "none" },
  button: { margin: space.sm, backgroundColor: fixedColors.scrim },
});
