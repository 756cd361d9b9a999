import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DirectionView, Text } from "@/components/ui";
import { space } from "@/constants/tokens";

import { boxStyle } from "../parts/box-style";
import { ItemRow } from "../parts/item-row";
import type { Board, PlacedItem } from "./board.types";
import { LetterBadge, StandFace } from "./stand-face";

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
      <DirectionView
        direction="ltr"
        style={[board.size, styles.board, { marginVertical: board.overhang }]}
      >
        {board.backdrop}
        {board.underlay}
        {children}
        {board.overlay}
      </DirectionView>
      {board.below}
    </View>
  );
}

/** Each item with its place in words, and with the letter of its mark if it has one. */
export function BoardLegend({ stands }: { readonly stands: readonly PlacedItem[] }) {
  const lettered = stands.some(({ letter }) => letter);
  return (
    <View style={styles.legend} testID="legend">
      {stands.map(({ item, letter, inWords }) => (
        <ItemRow
          key={item.code}
          item={item}
          leading={
            lettered && (
              <View style={styles.letter}>{letter && <LetterBadge letter={letter} />}</View>
            )
          }
        >
          <Text variant="support" muted>
            {inWords}
          </Text>
        </ItemRow>
      ))}
    </View>
  );
}

export function BoardReview<Place>({ board }: BoardProps<Place>) {
  return (
    <View style={styles.centered}>
      <BoardSurface board={board}>
        {board.stands.map((stand) => (
          <View
            key={stand.item.code}
            accessible
            role="img"
            aria-label={stand.description}
            style={boxStyle(stand.box)}
          >
            <StandFace stand={stand} />
          </View>
        ))}
      </BoardSurface>
      <BoardLegend stands={board.stands} />
    </View>
  );
}

const styles = StyleSheet.create({
  captioned: { gap: space.xs },
  board: { alignSelf: "center" },
  centered: { alignItems: "center", gap: space.md },
  letter: { minWidth: space.xl },
  legend: { alignSelf: "stretch", gap: space.sm },
});
