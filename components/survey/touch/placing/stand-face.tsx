import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { radius, shadow, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Badge } from "../parts/badge";
import { ItemPicture } from "../parts/item-picture";
import { ItemToken } from "../parts/item-token";
import { useTilePaint } from "../parts/use-tile-paint";
import type { PlacedItem } from "./board.types";

const PICTURE_FROM = 36;

/** Ties a small mark to its tile and to its line in the legend. */
export function LetterBadge({ letter }: { readonly letter: string }) {
  const { text, raised } = useTheme().colors;
  return <Badge text={letter} color={{ solid: text, ink: raised }} />;
}

/** An item on a board: a token with its name, or in a crowd a small mark with its letter. */
export function StandFace({
  stand,
  chosen = false,
}: {
  readonly stand: PlacedItem;
  chosen?: boolean;
}) {
  const { item, box, badge, letter, inRow } = stand;
  const { ink, tile } = useTilePaint(chosen);
  if (!letter) return <ItemToken {...{ item, badge, chosen, inRow }} size={box} />;
  const pictured = item.imageRef !== undefined && box.height >= PICTURE_FROM;
  return (
    <View
      style={[
        styles.mark,
        !pictured && styles.round,
        tile,
        { width: box.width, height: box.height },
      ]}
    >
      {pictured && <ItemPicture item={item} style={styles.picture} />}
      <Text center variant={pictured ? "pill" : "label"} color={ink} maxFontSizeMultiplier={1}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    justifyContent: "center",
    borderRadius: radius.small,
    borderWidth: stroke.card,
    boxShadow: shadow.low,
  },
  round: { borderRadius: radius.round },
  picture: { flex: 1, marginTop: 1 },
});
