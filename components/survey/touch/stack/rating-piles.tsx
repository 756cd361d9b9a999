import { StyleSheet, View } from "react-native";

import { DropZone } from "@/components/gestures/drop-zone";
import { Text, Touchable } from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { EvenRows } from "../../basic/even-rows";
import { Badge } from "../parts/badge";
import { ItemPicture } from "../parts/item-picture";

interface RatingPilesProps {
  readonly ratings: readonly OptionView[];
  /** The rating of each card so far. */
  readonly given: readonly string[];
  readonly perRow: number;
  readonly gap: number;
  readonly height: number;
  readonly disabled: boolean;
  readonly onRate: (rating: string) => void;
}

export function RatingPiles({
  ratings,
  given,
  perRow,
  gap,
  height,
  disabled,
  onRate,
}: RatingPilesProps) {
  const { colors } = useTheme();
  const listed = perRow === 1;
  const paint = {
    minHeight: height,
    backgroundColor: colors.brand.fill,
    borderColor: colors.accent,
  };
  return (
    <View style={{ gap }}>
      <EvenRows perRow={perRow} gap={gap}>
        {ratings.map((rating) => {
          const count = given.filter((code) => code === rating.code).length;
          return (
            <DropZone tinted key={rating.code} zone={rating.code} style={styles.grow}>
              <Touchable
                aria-label={rating.label}
                disabled={disabled}
                onPress={() => onRate(rating.code)}
                style={[styles.pile, listed && styles.row, paint]}
              >
                {rating.imageRef ? <ItemPicture item={rating} style={styles.picture} /> : null}
                <Text
                  variant="label"
                  center={!listed}
                  color={colors.brand.ink}
                  style={listed && styles.label}
                >
                  {rating.label}
                </Text>
                {count > 0 && <Badge text={String(count)} style={styles.corner} />}
              </Touchable>
            </DropZone>
          );
        })}
      </EvenRows>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  grow: { flexGrow: 1 },
  pile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    padding: space.xxs,
    borderRadius: radius.card,
    borderWidth: stroke.control,
  },
  label: { flex: 1, paddingHorizontal: space.sm },
  picture: { width: 36, height: 36 },
  corner: { position: "absolute", top: -space.sm, end: -space.xs },
});
