import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DirectionView, Text } from "@/components/ui";
import { space } from "@/constants/tokens";

import { boxStyle } from "../parts/box-style";
import { ItemPicture } from "../parts/item-picture";
import { ItemToken, NAME_BELOW_FROM } from "../parts/item-token";
import type { Board } from "./board.types";

interface BoardProps<Place> {
  readonly board: Board<Place>;
}

/** A board with its captions. What lies on it is laid out from the left in every language. */
export function BoardSurface<Place>({
  board,
  children,
}: BoardProps<Place> & { children: ReactNode }) {
  return (
    <View style={[styles.captioned, { width: board.outerSize.width }]}>
      {board.above}
      <DirectionView direction="ltr" style={[board.size, styles.board]}>
        {board.backdrop}
        {children}
        {board.overlay}
      </DirectionView>
      {board.below}
    </View>
  );
}

export function BoardReview<Place>({ board }: BoardProps<Place>) {
  const nameless = board.stands.filter(
    ({ item, box }) => item.imageRef && box.height < NAME_BELOW_FROM,
  );
  return (
    <View style={styles.centered}>
      <BoardSurface board={board}>
        {board.stands.map(({ item, box, badge, description }) => (
          <View
            key={item.code}
            accessible
            role="img"
            aria-label={description}
            style={boxStyle(box)}
          >
            <ItemToken item={item} size={box} badge={badge} />
          </View>
        ))}
      </BoardSurface>
      {nameless.length > 0 && (
        <View aria-hidden style={styles.legend}>
          {nameless.map(({ item }) => (
            <View key={item.code} style={styles.entry}>
              <ItemPicture item={item} style={styles.picture} />
              <Text variant="support" style={styles.name}>
                {item.label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  captioned: { gap: space.xs },
  board: { alignSelf: "center" },
  centered: { alignItems: "center", gap: space.md },
  legend: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.lg,
    rowGap: space.xs,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: space.sm, maxWidth: "100%" },
  picture: { width: 36, height: 28 },
  name: { flexShrink: 1 },
});
