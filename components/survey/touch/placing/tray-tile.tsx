import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { iconSize, opacity, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { ItemPicture } from "../parts/item-picture";
import { useTilePaint } from "../parts/use-tile-paint";
import type { TrayLayout } from "./tray-layout";

const LARGE_NAME_FROM = 140;

interface TrayTileProps {
  readonly item: OptionView;
  readonly layout: TrayLayout;
  readonly chosen?: boolean;
  readonly placed?: boolean;
  readonly flagged?: boolean;
}

export function TrayTile({ item, layout, chosen = false, placed, flagged }: TrayTileProps) {
  const { tileWidth: width, pictureHeight: height } = layout;
  const { colors } = useTheme();
  const { ink, tile } = useTilePaint(chosen, flagged);
  const spent = placed && !chosen;
  const paint = spent ? { backgroundColor: colors.card, borderColor: colors.card } : tile;
  const tick = <Icon name="checkmark-circle" size={iconSize.small} color={colors.success.ink} />;
  const name = (
    <Text
      variant={height > 0 && width < LARGE_NAME_FROM ? "pill" : "label"}
      center={height > 0}
      color={spent ? colors.textMuted : ink}
      style={styles.name}
    >
      {item.label}
    </Text>
  );
  return height > 0 ? (
    <View style={[styles.tile, styles.pictured, paint, { width }]}>
      <ItemPicture item={item} style={[{ height }, spent && styles.faded]} />
      {name}
      {placed && <View style={[styles.corner, { backgroundColor: colors.card }]}>{tick}</View>}
    </View>
  ) : (
    <View style={[styles.tile, styles.worded, paint, { width }]}>
      {placed ? tick : <Icon name="move" size={iconSize.small} color={colors.accent} />}
      {name}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: target.min,
    borderRadius: radius.field,
    borderWidth: stroke.card,
  },
  pictured: { gap: space.xxs, padding: 3 },
  worded: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  name: { flexShrink: 1 },
  faded: { opacity: opacity.disabled },
  corner: { position: "absolute", top: space.xxs, end: space.xxs, borderRadius: radius.round },
});
