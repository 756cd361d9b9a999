import { StyleSheet, View } from "react-native";

import { useTheme } from "@/contexts/theme-context";
import { useSignal } from "@/hooks/use-signal";
import type { OptionView } from "@/lib/engine";
import type { Signal } from "@/utils/signal";

import { Badge } from "../parts/badge";

export type RowHeights = ReadonlyMap<string, number>;

interface RankColumnProps {
  readonly order: readonly OptionView[];
  readonly heights: Signal<RowHeights>;
  /** False until the respondent has ranked, while the rows are still in their initial order. */
  readonly counts: boolean;
}

/** The rank numbers stay in place while rows move past them, so a drag changes no number. */
export function RankColumn({ order, heights, counts }: RankColumnProps) {
  const { neutral } = useTheme().colors;
  const color = counts ? undefined : { solid: neutral.fill, ink: neutral.ink };
  const measured = useSignal(heights);
  const known = order.every(({ code }) => measured.has(code));
  return (
    <View aria-hidden>
      {order.map(({ code }, index) => (
        <View
          key={index}
          style={[styles.place, known ? { height: measured.get(code) } : styles.even]}
        >
          <Badge large text={String(index + 1)} color={color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: "center" },
  even: { flex: 1 },
});
