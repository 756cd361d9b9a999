import { StyleSheet, View } from "react-native";

import { Draggable } from "@/components/gestures/draggable";
import { DropZone } from "@/components/gestures/drop-zone";
import { clamp } from "@/components/gestures/geometry";
import { Icon, Text } from "@/components/ui";
import { iconSize, opacity, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { usePhrases } from "../../survey-context";
import { havePictures, ItemPicture } from "../parts/item-picture";
import { useTilePaint } from "../parts/use-tile-paint";

export const TRAY = "tray";

const TILE = { narrow: 72, roomy: 104, most: 132 };
const ROOMY_TRAY = 400;
const CROWD = 12;

interface TrayProps {
  readonly items: readonly OptionView[];
  readonly width: number;
  readonly chosen: string | null;
  readonly onChoose: (code: string) => void;
  /** These keep a tile, so that one buried under others on the board can still be picked up. */
  readonly placed?: readonly string[];
  readonly flagged?: readonly string[];
}

export function Tray({ items, width, chosen, onChoose, placed = [], flagged = [] }: TrayProps) {
  const { colors } = useTheme();
  const inner = width - space.sm;
  const least = width >= ROOMY_TRAY && items.length <= CROWD ? TILE.roomy : TILE.narrow;
  const columns = clamp(Math.floor(inner / (least + space.sm)), 1, items.length);
  const tileWidth = Math.min(TILE.most, Math.floor(inner / columns) - space.sm);
  return (
    <DropZone zone={TRAY} style={[styles.tray, { backgroundColor: colors.cardTint }]} testID="tray">
      {items.map((item) => (
        <TrayTile
          key={item.code}
          item={item}
          width={havePictures(items) ? tileWidth : undefined}
          chosen={item.code === chosen}
          placed={placed.includes(item.code)}
          flagged={flagged.includes(item.code)}
          onChoose={onChoose}
        />
      ))}
    </DropZone>
  );
}

interface TrayTileProps {
  readonly item: OptionView;
  /** Of a tile with a picture. Without one, it is as wide as its name. */
  readonly width: number | undefined;
  readonly chosen: boolean;
  readonly placed: boolean;
  readonly flagged: boolean;
  readonly onChoose: (code: string) => void;
}

function TrayTile({ item, width, chosen, placed, flagged, onChoose }: TrayTileProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const { ink, tile } = useTilePaint(chosen, flagged);
  const spent = placed && !chosen;
  const spentPaint = { backgroundColor: colors.card, borderColor: colors.card };
  const tick = <Icon name="checkmark-circle" size={iconSize.small} color={colors.success.ink} />;
  const name = (
    <Text
      variant={width ? "pill" : "label"}
      center={width !== undefined}
      color={spent ? colors.textMuted : ink}
      style={styles.name}
    >
      {item.label}
    </Text>
  );
  return (
    <Draggable
      item={item.code}
      label={placed ? phrases("placedItem", { label: item.label }) : item.label}
      selected={chosen}
      onPress={() => onChoose(item.code)}
      style={[styles.slot, { width }]}
    >
      {width ? (
        <View style={[styles.tile, styles.pictured, tile, spent && spentPaint]}>
          <ItemPicture item={item} style={[{ height: width * 0.7 }, spent && styles.faded]} />
          {name}
          {placed && <View style={[styles.corner, { backgroundColor: colors.card }]}>{tick}</View>}
        </View>
      ) : (
        <View style={[styles.tile, styles.worded, tile, spent && spentPaint]}>
          {placed ? tick : <Icon name="move" size={iconSize.small} color={colors.accent} />}
          {name}
        </View>
      )}
    </Draggable>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
  },
  slot: { maxWidth: "100%" },
  tile: {
    flexGrow: 1,
    minHeight: target.min,
    borderRadius: radius.field,
    borderWidth: stroke.card,
  },
  pictured: { gap: space.xxs, padding: space.xs },
  worded: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  name: { flexShrink: 1 },
  faded: { opacity: opacity.disabled },
  corner: { position: "absolute", top: space.xxs, end: space.xxs, borderRadius: radius.round },
});
