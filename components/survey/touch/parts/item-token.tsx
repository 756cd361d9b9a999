import { StyleSheet, View } from "react-native";

import type { Size } from "@/components/gestures/geometry";
import { Text } from "@/components/ui";
import { radius, shadow, space, stroke, target } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";

import { Badge } from "./badge";
import { havePictures, ItemPicture } from "./item-picture";
import { useTilePaint } from "./use-tile-paint";

const ROOMY_BOARD = 520;
const WIDE_TOKEN = 136;
const CROWD = 10;

export function tokenSize(items: readonly OptionView[], boardWidth: number): Size {
  const roomy = boardWidth >= ROOMY_BOARD && items.length <= CROWD;
  if (havePictures(items)) return roomy ? { width: 100, height: 100 } : { width: 72, height: 72 };
  return { width: roomy ? WIDE_TOKEN : 92, height: target.min };
}

interface ItemTokenProps {
  readonly item: OptionView;
  readonly size: Size;
  readonly badge?: string;
  readonly chosen?: boolean;
}

/** An item as it lies on a board. Its size is fixed, so the tray is where a long name is read. */
export function ItemToken({ item, size, badge, chosen = false }: ItemTokenProps) {
  const { ink, tile } = useTilePaint(chosen);
  return (
    <View style={[styles.token, { width: size.width, height: size.height }, tile]}>
      {item.imageRef ? <ItemPicture item={item} style={styles.picture} /> : null}
      <Text
        variant={size.width >= WIDE_TOKEN ? "label" : "pill"}
        center
        color={ink}
        numberOfLines={item.imageRef ? 1 : 2}
        maxFontSizeMultiplier={1.2}
      >
        {item.label}
      </Text>
      {badge !== undefined && <Badge text={badge} style={styles.badge} />}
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
  picture: { flex: 1 },
  badge: { position: "absolute", top: -space.sm, end: -space.xs },
});
