import { StyleSheet, View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { iconSize, opacity, radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { Badge } from "../parts/badge";
import { ItemPicture } from "../parts/item-picture";
import { useTilePaint } from "../parts/use-tile-paint";
import type { PlacedItem } from "./board.types";
import { LetterBadge } from "./stand-face";
import type { TrayLayout } from "./tray-layout";

interface TrayTileProps {
  readonly item: OptionView;
  readonly layout: TrayLayout;
  readonly chosen: boolean;
  /** Where it lies on the board. */
  readonly stand: PlacedItem | undefined;
  readonly flagged: boolean;
}

export function TrayTile({ item, layout, chosen, stand, flagged }: TrayTileProps) {
  const { pictureHeight: height } = layout;
  const { colors } = useTheme();
  const { ink, tile } = useTilePaint(chosen, flagged);
  const spent = stand && !chosen;
  const paint = spent ? { backgroundColor: colors.card, borderColor: colors.card } : tile;
  const size = { width: layout.tile.width, minHeight: layout.tile.height };
  const sign = stand?.letter ? (
    <LetterBadge letter={stand.letter} />
  ) : (
    <Icon name="checkmark-circle" size={iconSize.small} color={colors.success.ink} />
  );
  const name = (
    <Text variant={layout.text} center={height > 0} color={spent ? colors.textMuted : ink}>
      {item.label}
    </Text>
  );
  return height > 0 ? (
    <View style={[styles.tile, styles.pictured, paint, size]}>
      <ItemPicture item={item} style={[{ height }, spent && styles.faded]} />
      {name}
      {stand && (
        <View style={styles.corners}>
          {sign}
          {stand.value !== undefined && <Badge text={stand.value} />}
        </View>
      )}
    </View>
  ) : (
    <View style={[styles.tile, styles.worded, paint, size]}>
      <View style={styles.sign}>
        {stand ? sign : <Icon name="move" size={iconSize.small} color={colors.accent} />}
      </View>
      <View style={styles.words}>
        {name}
        {stand?.value !== undefined && (
          <Text variant="pill" tabular color={colors.link}>
            {stand.value}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radius.field, borderWidth: stroke.card },
  pictured: { gap: space.xxs, padding: 3 },
  worded: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: 6 },
  sign: { minWidth: 22, alignItems: "center" },
  words: { flex: 1 },
  faded: { opacity: opacity.disabled },
  corners: {
    position: "absolute",
    top: space.xxs,
    start: space.xxs,
    end: space.xxs,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-between",
  },
});
