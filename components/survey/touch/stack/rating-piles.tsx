import { StyleSheet, useWindowDimensions, View } from "react-native";

import { DropZone } from "@/components/gestures/drop-zone";
import { Text, Touchable } from "@/components/ui";
import { widthFor } from "@/components/ui/text-width";
import { radius, space, stroke, target, typography } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { Badge } from "../parts/badge";
import { ItemPicture } from "../parts/item-picture";

/** Side by side, as a scale reads, whenever no word would have to break. */
export function usePilesInRow(ratings: readonly OptionView[], width: number): boolean {
  const { fontScale } = useWindowDimensions();
  const words = widthFor(ratings, typography.label.fontSize * fontScale);
  const needed = Math.max(target.min, words + space.md);
  return ratings.length * (needed + space.sm) - space.sm <= width;
}

interface RatingPilesProps {
  readonly ratings: readonly OptionView[];
  /** The rating of each card so far. */
  readonly given: readonly string[];
  readonly inRow: boolean;
  readonly disabled: boolean;
  readonly onRate: (rating: string) => void;
}

export function RatingPiles({ ratings, given, inRow, disabled, onRate }: RatingPilesProps) {
  const { colors } = useTheme();
  // A long scale of mere numbers wraps, where ratings in words become a list.
  const tiled = inRow || ratings.every(({ label }) => label.length <= 2);
  const paint = { backgroundColor: colors.brand.fill, borderColor: colors.accent };
  return (
    <View style={[styles.piles, tiled && styles.row, !inRow && tiled && styles.wrapped]}>
      {ratings.map((rating) => {
        const count = given.filter((code) => code === rating.code).length;
        return (
          <DropZone
            tinted
            key={rating.code}
            zone={rating.code}
            style={inRow ? styles.grow : tiled && styles.tile}
          >
            <Touchable
              aria-label={rating.label}
              disabled={disabled}
              onPress={() => onRate(rating.code)}
              style={[styles.pile, inRow && styles.upright, !tiled && styles.row, paint]}
            >
              {rating.imageRef ? <ItemPicture item={rating} style={styles.picture} /> : null}
              <Text
                variant={inRow ? "label" : "strong"}
                center={tiled}
                color={colors.brand.ink}
                style={!tiled && styles.label}
              >
                {rating.label}
              </Text>
              {count > 0 && <Badge text={String(count)} style={tiled && styles.corner} />}
            </Touchable>
          </DropZone>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  piles: { gap: space.sm },
  row: { flexDirection: "row" },
  wrapped: { flexWrap: "wrap", justifyContent: "center" },
  grow: { flex: 1 },
  tile: { minWidth: target.min, width: "17%" },
  pile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: target.min,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: stroke.control,
  },
  upright: { minHeight: 80, paddingHorizontal: space.xs },
  label: { flex: 1, paddingHorizontal: space.sm },
  picture: { width: 40, height: 40 },
  corner: { position: "absolute", top: -space.sm, end: -space.xs },
});
