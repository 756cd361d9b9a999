import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { useReorderableDrag } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { freePan } from "@/components/gestures/touch-slop";
import { haptics, Icon, IconButton, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { usePhrases, useRoom } from "../../survey-context";
import { Badge } from "../parts/badge";
import { ItemPicture } from "../parts/item-picture";
import { useTilePaint } from "../parts/use-tile-paint";

/** In less room, only the row that was tapped has arrows. */
const ARROWS_FROM = 520;

interface RankingRowProps {
  readonly item: OptionView;
  readonly index: number;
  readonly count: number;
  readonly ranked: boolean;
  readonly chosen: boolean;
  readonly listPan: PanGesture;
  readonly onChoose: (code: string) => void;
  readonly onMove: (from: number, to: number) => void;
}

export function RankingRow(props: RankingRowProps) {
  const { item, index, count, ranked, chosen, listPan, onChoose, onMove } = props;
  const { label } = item;
  const phrases = usePhrases();
  const { colors } = useTheme();
  const { ink, tile } = useTilePaint(chosen);
  const roomy = useRoom().width >= ARROWS_FROM;
  const unranked = { solid: colors.neutral.fill, ink: colors.neutral.ink };
  return (
    <View style={[styles.row, tile]}>
      <Handle listPan={listPan}>
        <Badge large text={String(index + 1)} color={ranked ? undefined : unranked} />
        {item.imageRef ? (
          <ItemPicture item={item} style={roomy ? styles.large : styles.small} />
        ) : null}
      </Handle>
      <Touchable
        aria-label={phrases("rankedItem", { label, rank: index + 1, count })}
        aria-expanded={chosen || roomy}
        onPress={() => onChoose(item.code)}
        style={styles.name}
      >
        <Text variant="strong" color={ink}>
          {label}
        </Text>
      </Touchable>
      {(chosen || roomy) && (
        <View style={styles.arrows}>
          <IconButton
            icon="chevron-up"
            color={colors.link}
            label={phrases("moveUp", { label })}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            color={colors.link}
            label={phrases("moveDown", { label })}
            disabled={index === count - 1}
            onPress={() => onMove(index, index + 1)}
          />
        </View>
      )}
      {(!chosen || roomy) && (
        <Handle listPan={listPan} testID={`handle-${item.code}`}>
          <Icon name="reorder-three" size={iconSize.tile} color={colors.accent} />
        </Handle>
      )}
    </View>
  );
}

interface HandleProps {
  readonly listPan: PanGesture;
  readonly testID?: string;
  readonly children: ReactNode;
}

/** Lifts its row at once, with no long press. A swipe anywhere else on the row scrolls the page. */
function Handle({ listPan, testID, children }: HandleProps) {
  const startDrag = useReorderableDrag();
  const holding = useSharedValue(false);
  // A row lifted after the finger has gone would stay in the air, with the page locked.
  const lift = () => {
    if (!holding.get()) return;
    haptics.light();
    startDrag();
  };
  const pan = freePan()
    .simultaneousWithExternalGesture(listPan)
    .onStart(() => {
      "worklet";
      holding.set(true);
      scheduleOnRN(lift);
    })
    .onFinalize(() => {
      "worklet";
      holding.set(false);
    });
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} style={styles.handle} testID={testID}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    minHeight: target.option,
    marginHorizontal: space.sm,
    marginVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: stroke.card,
  },
  handle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minWidth: target.option,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  name: { flex: 1, justifyContent: "center", paddingVertical: space.xs },
  arrows: { flexDirection: "row", alignItems: "center" },
  small: { width: 60, height: 60 },
  large: { width: 112, height: 84 },
});
