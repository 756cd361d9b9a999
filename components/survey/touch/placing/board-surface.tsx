import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DirectionView } from "@/components/ui";
import { space } from "@/constants/tokens";

import { boxStyle } from "../parts/box-style";
import { ItemToken } from "../parts/item-token";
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
    </View>
  );
}

const styles = StyleSheet.create({
  captioned: { gap: space.xs },
  board: { alignSelf: "center" },
  centered: { alignItems: "center" },
});
