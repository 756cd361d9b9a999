import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, Overlay } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
import { space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";

interface PictureViewerProps {
  readonly visible: boolean;
  readonly uri: string;
  readonly label: string;
  readonly onClose: () => void;
}

const DOUBLE_TAP_SCALE = 2.5;
const GREATEST_SCALE = 6;

/** A picture over the whole screen, to pinch, drag and double-tap. */
export function PictureViewer({ visible, uri, label, onClose }: PictureViewerProps) {
  const phrases = usePhrases();
  const insets = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={label} dim={1} onDismiss={onClose}>
      <ZoomablePicture uri={uri} label={label} />
      <IconButton
        icon="close"
        label={phrases("close")}
        color={fixedColors.white}
        onPress={() => onClose()}
        style={[
          styles.close,
          { top: insets.top + space.md, end: Math.max(insets.left, insets.right) + space.md },
        ]}
      />
    </Overlay>
  );
}

/** Keeps the enlarged picture from being pushed off the screen. */
function within(offset: number, side: number, scale: number): number {
  "worklet";
  const reach = (side * (scale - 1)) / 2;
  return clamp(offset, -reach, reach);
}

function ZoomablePicture({ uri, label }: Pick<PictureViewerProps, "uri" | "label">) {
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, GREATEST_SCALE));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        x.set(within(x.get() + changeX, width, scale.get()));
        y.set(within(y.get() + changeY, height, scale.get()));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((tap) => {
        const zoomsIn = scale.get() === 1;
        if (zoomsIn) {
          x.set((width / 2 - tap.x) * (DOUBLE_TAP_SCALE - 1));
          y.set((height / 2 - tap.y) * (DOUBLE_TAP_SCALE - 1));
        }
        scale.set(withTiming(zoomsIn ? DOUBLE_TAP_SCALE : 1));
      }),
  );
  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width, scale.get()) },
      { translateY: within(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.stage}>
        <Animated.View style={[styles.picture, placement]}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            allowDownscaling={false}
            // A copy on disk would outlive the interview that a photo belongs to.
            cachePolicy="memory"
            contentFit="contain"
            style={styles.picture}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  picture: { flex: 1, pointerEvents: "none" },
  close: {
    position: "absolute",
    borderWidth: stroke.card,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.scrim,
  },
});
