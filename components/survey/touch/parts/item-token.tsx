import { StyleSheet, View } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { Text } from "@/components/ui";
import { radius, shadow, space, stroke } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";

import { Badge } from "./badge";
import { ItemPicture } from "./item-picture";
import { tokenText } from "./token-size";
import { useTilePaint } from "./use-tile-paint";

export const NAME_BELOW_FROM = 64;
/** Width over height. */
const NAME_BESIDE_FROM = 2.6;
const BADGE_BESIDE_FROM = 190;

interface ItemTokenProps {
  readonly item: OptionView;
  readonly size: Size;
  readonly badge?: string;
  readonly chosen?: boolean;
}

/** An item as it lies on a board. Its size is fixed, so the tray is where a long name is read. */
export function ItemToken({ item, size, badge, chosen = false }: ItemTokenProps) {
  const { width, height } = size;
  const { ink, tile } = useTilePaint(chosen);
  const beside = item.imageRef
    ? width >= height * NAME_BESIDE_FROM
    : badge !== undefined && width >= BADGE_BESIDE_FROM;
  const below = item.imageRef !== undefined && !beside;
  return (
    <View style={[styles.token, beside && styles.row, { width, height }, tile]}>
      {item.imageRef ? (
        <ItemPicture item={item} style={beside ? styles.pictureBeside : styles.grow} />
      ) : null}
      {(!below || height >= NAME_BELOW_FROM) && (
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
      )}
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
  nameBeside: { flex: 1, paddingHorizontal: space.sm },
  grow: { flex: 1 },
  pictureBeside: { height: "100%", aspectRatio: 1.3, maxWidth: "40%" },
  badge: { position: "absolute", top: -space.md, end: -space.xs },
  badgeInline: { marginEnd: space.xs },
});
