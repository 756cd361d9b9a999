import { useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useTheme } from "@/contexts/theme-context";

import { Badge } from "../parts/badge";
import type { ListGrip } from "./row-handle";

interface RankBadgeProps {
  readonly index: number;
  readonly move: ListGrip["move"];
  /** False while the order is only the one first shown. */
  readonly counts: boolean;
}

/** Where its row would stand if the dragged one were let go now. A drag redraws no more than this. */
export function RankBadge({ index, move, counts }: RankBadgeProps) {
  const { neutral } = useTheme().colors;
  const [live, setLive] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const { from, to } = move.get() ?? { from: -1, to: -1 };
      if (index === from) return to;
      const passed = index >= Math.min(from, to) && index <= Math.max(from, to);
      return passed ? index + Math.sign(from - to) : null;
    },
    (now, before) => {
      if (now !== before) scheduleOnRN(setLive, now);
    },
  );
  const color = counts ? undefined : { solid: neutral.fill, ink: neutral.ink };
  return <Badge large live text={String((live ?? index) + 1)} color={color} />;
}
