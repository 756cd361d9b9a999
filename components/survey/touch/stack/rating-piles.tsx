import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";

import { DropZone } from "@/components/gestures/drop-zone";
import { Text } from "@/components/ui";
import { opacity, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { useRoom } from "../../survey-context";
import { Badge } from "../parts/badge";
import { ItemPicture } from "../parts/item-picture";

const LETTER_WIDTH = 9;

/** Side by side, as a scale reads, whenever no word would have to break. */
export function usePilesInRow(ratings: readonly OptionView[]): boolean {
  const { fontScale } = useWindowDimensions();
  const words = ratings.flatMap(({ label }) => label.split(/\s+/));
  const letters = Math.max(...words.map((word) => word.length));
  const needed = Math.max(target.min, letters * LETTER_WIDTH * fontScale + space.lg);
  return ratings.length * (needed + space.sm) - space.sm <= useRoom().width;
}

interface RatingPilesProps {
  readonly ratings: readonly OptionView[];
  /** The rating of each card so far. */
  readonly given: readonly string[];
  readonly disabled: boolean;
  readonly onRate: (rating: string) => void;
}

export function RatingPiles({ ratings, given, disabled, onRate }: RatingPilesProps) {
  const { colors } = useTheme();
  const inRow = usePilesInRow(ratings);
  const paint = { backgroundColor: colors.card, borderColor: colors.controlOutline };
  return (
    <View style={[styles.piles, inRow && styles.row]}>
      {ratings.map((rating) => {
        const count = given.filter((code) => code === rating.code).length;
        return (
          <DropZone key={rating.code} zone={rating.code} style={inRow && styles.grow}>
            {/* Not a Touchable: dimming while each card comes up would flicker. */}
            <Pressable
              role="button"
              aria-label={rating.label}
              disabled={disabled}
              onPress={() => onRate(rating.code)}
              style={({ pressed }) => [
                styles.pile,
                inRow ? styles.upright : styles.row,
                paint,
                pressed && styles.pressed,
              ]}
            >
              {rating.imageRef ? <ItemPicture item={rating} style={styles.picture} /> : null}
              <Text
                variant={inRow ? "label" : "strong"}
                center={inRow}
                style={!inRow && styles.label}
              >
                {rating.label}
              </Text>
              {count > 0 && <Badge text={String(count)} style={inRow && styles.corner} />}
            </Pressable>
          </DropZone>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  piles: { gap: space.sm },
  row: { flexDirection: "row" },
  grow: { flex: 1 },
  pile: {
    flexGrow: 1,
    alignItems: "center",
    gap: space.xs,
    minHeight: target.min,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: stroke.control,
  },
  upright: { minHeight: 88, justifyContent: "center", paddingHorizontal: space.xs },
  pressed: { opacity: opacity.pressed },
  label: { flex: 1, paddingHorizontal: space.sm },
  picture: { width: 40, height: 40 },
  corner: { position: "absolute", top: -space.sm, end: -space.xs },
});
