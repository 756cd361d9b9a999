import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { clamp } from "@/components/gestures/geometry";
import { Icon, IconButton, Text, Touchable } from "@/components/ui";
import { iconSize, radius, shadow, space, stroke, target } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { ItemPicture } from "../parts/item-picture";
import { useTilePaint } from "../parts/use-tile-paint";
import { RowHandle, type ListGrip } from "./row-handle";

/** In less room, only the row that was tapped has arrows. */
const ARROWS_FROM = 520;
const ROW_HEIGHT = { words: target.option, picture: 68, largePicture: 92 };
const GAP = 3;
/** On a phone, Reanimated turns "none" into no value at all. */
const NO_SHADOW = "0 0 0 transparent";

interface RankingRowProps {
  readonly item: OptionView;
  readonly index: number;
  readonly count: number;
  readonly chosen: boolean;
  readonly grip: ListGrip;
  /** The name can be dragged too, because the page does not need to scroll. */
  readonly liftsByName: boolean;
  readonly onHeight: (code: string, height: number) => void;
  readonly onChoose: (code: string) => void;
  readonly onMove: (from: number, to: number) => void;
}

export const RankingRow = memo(function RankingRow(props: RankingRowProps) {
  const { item, index, count, chosen, grip, onHeight, onChoose, onMove } = props;
  const { label } = item;
  const phrases = usePhrases();
  const { colors } = useTheme();
  const { ink, tile } = useTilePaint(chosen);
  const resting = { boxShadow: NO_SHADOW, ...tile };
  const lifted = { ...useTilePaint(true).tile, boxShadow: shadow.low };
  const { liftedIndex } = grip;
  const paint = useAnimatedStyle(() => ({ ...(liftedIndex.get() === index ? lifted : resting) }));
  const { width, height } = useRoom();
  const roomy = width >= ARROWS_FROM;
  const usual = ROW_HEIGHT[item.imageRef ? (roomy ? "largePicture" : "picture") : "words"];
  const minHeight = clamp(Math.floor(height / count) - 2 * GAP, target.min, usual);
  const pictureHeight = minHeight - 2 * (space.xxs + stroke.card);
  const name = (
    <Touchable
      aria-label={phrases("rankedItem", { label, rank: index + 1, count })}
      aria-expanded={chosen || roomy}
      onPress={() => onChoose(item.code)}
      style={[styles.name, !item.imageRef && styles.indented]}
    >
      <Text variant="strong" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <Animated.View
      style={[styles.row, { minHeight }, paint]}
      onLayout={({ nativeEvent }) => onHeight(item.code, nativeEvent.layout.height + 2 * GAP)}
      testID={`row-${item.code}`}
    >
      {item.imageRef ? (
        <RowHandle aria-hidden grip={grip} style={styles.handle}>
          <ItemPicture
            item={item}
            style={{ width: pictureHeight * (roomy ? 4 / 3 : 1), height: pictureHeight }}
          />
        </RowHandle>
      ) : null}
      {props.liftsByName ? (
        <RowHandle grip={grip} style={styles.grow}>
          {name}
        </RowHandle>
      ) : (
        <View style={styles.grow}>{name}</View>
      )}
      {(chosen || roomy) && (
        <View style={styles.arrows}>
          <IconButton
            color={colors.link}
            icon="chevron-up"
            label={phrases("moveUp", { label })}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            color={colors.link}
            icon="chevron-down"
            label={phrases("moveDown", { label })}
            disabled={index === count - 1}
            onPress={() => onMove(index, index + 1)}
          />
        </View>
      )}
      {(!chosen || roomy) && (
        <RowHandle aria-hidden grip={grip} style={styles.handle} testID={`handle-${item.code}`}>
          <Icon name="reorder-three" size={iconSize.tile} color={colors.accent} />
        </RowHandle>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    marginHorizontal: space.sm,
    marginVertical: GAP,
    borderRadius: radius.card,
    borderWidth: stroke.card,
  },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: target.min,
    paddingHorizontal: 10,
  },
  grow: { flex: 1 },
  name: { flexGrow: 1, justifyContent: "center", paddingVertical: space.xs },
  indented: { paddingStart: space.md },
  arrows: { flexDirection: "row", alignItems: "center", marginVertical: -stroke.card },
});
