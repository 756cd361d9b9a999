import { StyleSheet, View } from "react-native";

import { Icon, IconButton, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { usePhrases, useRoom } from "../../survey-context";
import { Badge } from "../parts/badge";
import { ItemPicture } from "../parts/item-picture";
import { useTilePaint } from "../parts/use-tile-paint";
import { RowHandle, type ListGrip } from "./row-handle";

/** In less room, only the row that was tapped has arrows. */
const ARROWS_FROM = 520;

interface RankingRowProps {
  readonly item: OptionView;
  readonly index: number;
  readonly count: number;
  readonly ranked: boolean;
  readonly chosen: boolean;
  readonly grip: ListGrip;
  readonly onChoose: (code: string) => void;
  readonly onMove: (from: number, to: number) => void;
}

export function RankingRow(props: RankingRowProps) {
  const { item, index, count, ranked, chosen, grip, onChoose, onMove } = props;
  const { label } = item;
  const phrases = usePhrases();
  const { colors } = useTheme();
  const { ink, tile } = useTilePaint(chosen);
  const roomy = useRoom().width >= ARROWS_FROM;
  const unranked = { solid: colors.neutral.fill, ink: colors.neutral.ink };
  return (
    <View style={[styles.row, tile]}>
      <RowHandle grip={grip}>
        <Badge large text={String(index + 1)} color={ranked ? undefined : unranked} />
        {item.imageRef ? (
          <ItemPicture item={item} style={roomy ? styles.large : styles.small} />
        ) : null}
      </RowHandle>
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
        <RowHandle grip={grip} testID={`handle-${item.code}`}>
          <Icon name="reorder-three" size={iconSize.tile} color={colors.accent} />
        </RowHandle>
      )}
    </View>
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
  name: { flex: 1, justifyContent: "center", paddingVertical: space.xs },
  arrows: { flexDirection: "row", alignItems: "center" },
  small: { width: 60, height: 60 },
  large: { width: 112, height: 84 },
});
