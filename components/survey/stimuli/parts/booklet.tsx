import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clamp } from "@/components/gestures/geometry";
import { sidewaysPan } from "@/components/gestures/touch-slop";
import { fixedColors } from "@/constants/palettes";
import { radius, shadow } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

import { StimulusImage } from "./stimulus-image";

const TURN = { duration: 420 };
/** A swipe turns the page once it covers this share of the width. A faster swipe needs less. */
const TURN_FROM = 0.2;
const FLICK_SECONDS = 0.1;
/** Pages on either side that are kept loaded. */
const NEARBY = 2;

interface BookletProps {
  readonly uris: readonly string[];
  /** The open page, from 0. */
  readonly open: number;
  readonly width: number;
  readonly onTurn: (to: number) => void;
  readonly onShape: (aspect: number) => void;
  readonly onReady: (page: number) => void;
  readonly onFail: () => void;
}

/** A stack of pages that are bound at the edge where reading starts. */
export function Booklet({ uris, open, width, onTurn, onShape, onReady, onFail }: BookletProps) {
  const phrases = usePhrases();
  const forward = useTheme().direction === "rtl" ? 1 : -1;
  const position = useSharedValue(open);
  const first = Math.max(0, open - 1);
  const last = Math.min(uris.length - 1, open + 1);

  useEffect(() => position.set(withTiming(open, TURN)), [open, position]);

  const swipe = sidewaysPan()
    .onUpdate(({ translationX }) => {
      "worklet";
      position.set(clamp(open + (translationX * forward) / width, first, last));
    })
    .onEnd(({ translationX, velocityX }, released) => {
      "worklet";
      const reach = ((translationX + velocityX * FLICK_SECONDS) * forward) / width;
      const turns = released && Math.abs(reach) > TURN_FROM;
      const to = turns ? clamp(open + Math.sign(reach), first, last) : open;
      if (to === open) position.set(withTiming(open, TURN));
      else scheduleOnRN(onTurn, to);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.booklet} testID="booklet">
        {uris.map(
          (uri, page) =>
            Math.abs(page - open) <= NEARBY && (
              <BookletPage
                key={page}
                page={page}
                count={uris.length}
                isOpen={page === open}
                position={position}
                forward={forward}
                width={width}
              >
                <StimulusImage
                  uri={uri}
                  label={phrases("leafName", { number: page + 1 })}
                  onShape={page === open ? onShape : undefined}
                  onReady={() => onReady(page)}
                  onFail={onFail}
                />
              </BookletPage>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface BookletPageProps {
  readonly page: number;
  readonly count: number;
  readonly isOpen: boolean;
  readonly position: SharedValue<number>;
  readonly forward: 1 | -1;
  readonly width: number;
  readonly children: ReactNode;
}

function BookletPage({
  page,
  count,
  isOpen,
  position,
  forward,
  width,
  children,
}: BookletPageProps) {
  const lift = useAnimatedStyle(() => {
    const turned = clamp(position.get() - page, 0, 1);
    // This angle keeps the free edge about under the finger.
    const angle = Math.acos(1 - turned) * forward;
    return {
      opacity: turned < 1 ? 1 : 0,
      transform: [{ perspective: Math.max(1, width * 8) }, { rotateY: `${angle}rad` }],
    };
  });
  const shade = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(position.get() - page)) * 0.25,
  }));
  const binding = { zIndex: count - page, transformOrigin: forward < 0 ? "left" : "right" };

  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.leaf, binding, lift]}>
      {children}
      <Animated.View style={[styles.shade, shade]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  booklet: { flex: 1, borderRadius: radius.small, boxShadow: shadow.low },
  leaf: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.small,
    overflow: "hidden",
    backgroundColor: fixedColors.white,
    pointerEvents: "none",
  },
  shade: { position: "absolute", inset: 0, backgroundColor: fixedColors.black },
});
