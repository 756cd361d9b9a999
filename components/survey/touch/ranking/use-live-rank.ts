import { useState } from "react";
import { useAnimatedReaction, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export interface Move {
  readonly from: number;
  readonly to: number;
}

/** Where a row would stand if the dragged one were let go now. Only rows that it passes redraw. */
export function useLiveRank(index: number, move: SharedValue<Move | null>) {
  const [live, setLive] = useState<{ index: number; lifted: boolean } | null>(null);
  useAnimatedReaction(
    () => {
      const { from, to } = move.get() ?? { from: -1, to: -1 };
      if (index === from) return { index: to, lifted: true };
      const passed = index >= Math.min(from, to) && index <= Math.max(from, to);
      return passed ? { index: index + Math.sign(from - to), lifted: false } : null;
    },
    (now, before) => {
      if (now?.index !== before?.index) scheduleOnRN(setLive, now);
    },
  );
  return live ?? { index, lifted: false };
}
