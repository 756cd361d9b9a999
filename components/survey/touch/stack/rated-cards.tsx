import { StyleSheet, View } from "react-native";

import { Card, Icon, Pill, Touchable } from "@/components/ui";
import { widthFor } from "@/components/ui/text-width";
import { space, target, typography } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { own, type OptionView, type QuestionView } from "@/lib/engine";

import { ItemRow } from "../parts/item-row";
import { ItemToken } from "../parts/item-token";

const HIGHEST_CARD = 108;

export function ratedCards({ options, columns, value }: QuestionView<"stack_matrix">) {
  return options.flatMap((item) => {
    const rating = columns.find(({ code }) => code === own(value, item.code));
    return rating ? { item, rating } : [];
  });
}

interface RatedCardsProps {
  readonly question: QuestionView<"stack_matrix">;
  /** The width of each rating, when they stand side by side. */
  readonly pileWidth: number | null;
  readonly gap: number;
  readonly onTakeBack: (code: string) => void;
}

/** Each card lies under its rating where its name fits there. Otherwise they are listed. */
export function RatedCards({ question, pileWidth, gap, onTakeBack }: RatedCardsProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const rated = ratedCards(question);
  const written = question.options.filter((item) => !item.imageRef);
  const takingBack = (item: OptionView, rating: OptionView) => ({
    "aria-label": phrases("rateAgain", { label: item.label, rating: rating.label }),
    onPress: () => onTakeBack(item.code),
  });

  if (pileWidth === null || widthFor(written, typography.label.fontSize, 2) > pileWidth) {
    return rated.map(({ item, rating }) => (
      <Card key={item.code} {...takingBack(item, rating)} style={styles.listed}>
        <ItemRow item={item} trailing={<Icon name="refresh-outline" color={colors.link} />}>
          <Pill tone="brand" label={rating.label} />
        </ItemRow>
      </Card>
    ));
  }
  const sizeOf = ({ imageRef }: OptionView) => ({
    width: pileWidth,
    height: imageRef ? Math.min(pileWidth, HIGHEST_CARD) : target.option,
  });
  return (
    <View style={[styles.piles, { gap }]}>
      {question.columns.map((pile) => (
        <View key={pile.code} style={styles.pile}>
          {rated
            .filter(({ rating }) => rating === pile)
            .map(({ item }) => (
              <Touchable key={item.code} {...takingBack(item, pile)}>
                <ItemToken item={item} size={sizeOf(item)} />
              </Touchable>
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  listed: { paddingHorizontal: space.md, paddingVertical: space.sm },
  piles: { flexDirection: "row" },
  pile: { flex: 1, gap: space.sm },
});
