import { StyleSheet, View } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { Text } from "@/components/ui";
import { radius, shadow, space, stroke } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";

import { Badge } from "./badge";
import { ItemPicture } from "./item-picture";
import { tokenText } from "./token-size";
import { useTilePaint } from "./use-tile-paint";

interface ItemTokenProps {
  readonly item: OptionView;
  readonly size: Size;
  readonly badge?: string;
  /** Picture, name and badge stand side by side. */
  readonly inRow?: boolean;
  readonly chosen?: boolean;
}

/** An item as it lies on a board. */
export function ItemToken({
  item,
  size,
  badge,
  inRow: beside = false,
  chosen = false,
}: ItemTokenProps) {
  const { width, height } = size;
  const { ink, tile } = useTilePaint(chosen);
  const below = item.imageRef !== undefined && !beside;
  return (
    <View style={[styles.token, beside && styles.row, { width, height }, tile]}>
      {item.imageRef ? (
        <ItemPicture item={item} style={beside ? styles.pictureBeside : styles.grow} />
      ) : null}
      <Text
        variant={tokenText(size)}
        center={!beside}
        color={ink}
        numberOfLines={below ? 1 : 2}
        maxFontSizeMultiplier={1.2}
        style={beside && styles.nameBeside}
      >
        {item.label}
      </Text>
      {badge !== undefined && (
        <Badge text={badge} style={beside ? styles.badgeInline : styles.badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  token: {
    justifyContent: "center",
    padding: 3,
    borderRadius: radius.field,
    borderWidth: stroke.card,
    boxShadow: shadow.low,
  },
  row: { flexDirection: "row", alignItems: "center" },
  nameBeside: { flex: 1, paddingHorizontal: space.xs },
  grow: { flex: 1 },
  pictureBeside: { height: "100%", aspectRatio: 1.3, maxWidth: "30%" },
  badge: { position: "absolute", top: -space.md, end: -space.xs },
  badgeInline: { marginEnd: space.xs },
});
