import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import { clamp } from "@/components/gestures/geometry";
import { Card, haptics, Icon, Pill, Text } from "@/components/ui";
import { space, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { own, type QuestionView } from "@/lib/engine";
import { itemsWithout } from "@/lib/engine/question-types/touch/by-item";

import type { InputProps, ReviewProps } from "../question.types";
import { usePhrases, useRoom } from "../survey-context";
import { havePictures } from "./parts/item-picture";
import { ItemRow } from "./parts/item-row";
import { ItemToken, tokenSize } from "./parts/item-token";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";
import { without } from "./parts/without";
import { CardStack, DEAL_MS } from "./stack/card-stack";
import { RatingPiles, usePilesInRow } from "./stack/rating-piles";

const HEADING = 230;
const CARD_HEIGHT = { least: 150, most: 380, wordsOnly: 130 };

function ratedCards({ options, columns, value }: QuestionView<"stack_matrix">) {
  return options.flatMap((item) => {
    const rating = columns.find(({ code }) => code === own(value, item.code));
    return rating ? { item, rating: rating.label } : [];
  });
}

/** As large as leaves the ratings in view. */
function useCardSize({ options, columns }: QuestionView<"stack_matrix">) {
  const room = useRoom();
  const piles = (usePilesInRow(columns) ? 2 : columns.length) * target.option;
  const widest = room.width - space.xxxl;
  if (!havePictures(options))
    return { width: Math.min(widest, 400), height: CARD_HEIGHT.wordsOnly };
  const height = clamp(
    room.height - HEADING - piles,
    CARD_HEIGHT.least,
    Math.min(widest, CARD_HEIGHT.most),
  );
  return { width: Math.min(widest, height * 1.2), height };
}

export function StackMatrixQuestion({ question, actions }: InputProps<"stack_matrix">) {
  const { options, columns, value } = question;
  const phrases = usePhrases();
  const { colors } = useTheme();
  const room = useRoom();
  const size = useCardSize(question);
  const { change, undo } = useUndo(value, actions.answer);
  const cards = itemsWithout(value, options);
  const [top] = cards;
  const rated = ratedCards(question);
  useAnnouncement(top?.label);

  // A double tap must not rate a card that nobody has seen.
  const [dealing, setDealing] = useState(false);
  useEffect(() => {
    if (!dealing) return;
    const timer = setTimeout(() => setDealing(false), DEAL_MS);
    return () => clearTimeout(timer);
  }, [dealing]);

  const rate = (card: string, rating: string) => {
    haptics.light();
    setDealing(true);
    change({ ...value, [card]: rating });
  };

  return (
    <TouchFrame
      hint={phrases("stackHint")}
      status={phrases(top ? "cardsLeft" : "cardsDone", { count: cards.length })}
      done={!top}
      undo={undo}
    >
      <DragBoard
        onDrop={(card, { zone }) => rate(card, zone)}
        renderCarried={() =>
          top && <ItemToken item={top} size={tokenSize([top], room.width)} chosen />
        }
        style={styles.board}
      >
        <CardStack cards={cards} size={size} />
        <RatingPiles
          ratings={columns}
          given={Object.values(value ?? {})}
          disabled={dealing || !top}
          onRate={(rating) => top && rate(top.code, rating)}
        />
      </DragBoard>
      {rated.length > 0 && (
        <Text variant="support" muted style={styles.heading}>
          {phrases("ratedCards")}
        </Text>
      )}
      <View style={styles.rated}>
        {rated.map(({ item, rating }) => (
          <Card
            key={item.code}
            aria-label={phrases("rateAgain", { label: item.label, rating })}
            onPress={() => change(without(value, item.code))}
            style={styles.ratedCard}
          >
            <ItemRow item={item} trailing={<Icon name="refresh-outline" color={colors.link} />}>
              <Pill tone="brand" label={rating} />
            </ItemRow>
          </Card>
        ))}
      </View>
    </TouchFrame>
  );
}

export function StackMatrixReview({ question }: ReviewProps<"stack_matrix">) {
  return (
    <View style={styles.board}>
      {ratedCards(question).map(({ item, rating }) => (
        <ItemRow key={item.code} item={item}>
          <Pill tone="brand" label={rating} />
        </ItemRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.lg },
  heading: { marginTop: space.md },
  rated: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  ratedCard: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 240,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
