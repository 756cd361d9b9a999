import { useSharedValue } from "react-native-reanimated";

const ECHO_MS = 50;

/** A drag with a mouse ends in a click on whatever it began on. This tells it from a real press. */
export function useDragEcho() {
  const endedAt = useSharedValue(0);
  const noteDragEnd = () => {
    "worklet";
    endedAt.set(performance.now());
  };
  // A phone's two threads need not share a clock, and there a drag cancels the press anyway.
  const isEcho = () => Math.abs(performance.now() - endedAt.get()) < ECHO_MS;
  return { noteDragEnd, isEcho };
}
