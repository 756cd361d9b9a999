import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SWINGS = [-10, 10, -6, 6, 0];
const SWING_MS = 70;

/** Shakes a view sideways. Reanimated skips it when the system asks for reduced motion. */
export function useShake() {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const shake = () =>
    offset.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: SWING_MS }))));
  return { shakeStyle, shake };
}
