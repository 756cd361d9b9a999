import { StyleSheet, View } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import { DropZone } from "@/components/gestures/drop-zone";
import { clamp } from "@/components/gestures/geometry";
import { haptics, Pill } from "@/components/ui";
import { space, target } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { QuestionView } from "@/lib/engine";
import { itemsWithout } from "@/lib/engine/question-types/touch/by-item";
import { withEntry } from "@/utils/with-entry";

import type { InputProps, ReviewProps } from "../question.types";
import { HEADING } from "./parts/board-layout";
import { ItemRow } from "./parts/item-row";
import { ItemToken } from "./parts/item-token";
import { tokenSizes } from "./parts/token-size";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";
import { CardStack } from "./stack/card-stack";
import { RatedCards, ratedCards } from "./stack/rated-cards";
import { RatingPiles, usePilesInRow } from "./stack/rating-piles";

const CARD_HEIGHT = { least: 150, most: 380, wordsOnly: 130 };
/** A card that is let go over its stack stays there. No rating can have this code. */
const STACK = "";
const WIDEST_WORDS = 400;
/** A screen lower than this has the stack beside its ratings, in this share of the width. */
const LOW_SCREEN = { height: 420, stack: 0.32 };

/** The card is as large as leaves the ratings in view. */
function useStackLayout({ options, columns }: QuestionView<"stack_matrix">) {
  const room = useRoom();
  const beside = room.height < LOW_SCREEN.height && room.width > room.height;
  const widest = beside ? room.width * LOW_SCREEN.stack : room.width - space.xl;
  const pilesWidth = beside ? room.width - widest - space.xl : room.width;
  const inRow = usePilesInRow(columns, pilesWidth);
  const piles = (inRow ? 3 : columns.length) * target.option;
  const free = beside ? room.height - space.xxxl : room.height - HEADING - space.xxl - piles;
  const height = clamp(free, CARD_HEIGHT.least, Math.min(widest, CARD_HEIGHT.most));
  const card = options.some((item) => item.imageRef)
    ? { width: Math.min(widest, height * 1.2), height }
    : { width: Math.min(widest, WIDEST_WORDS), height: CARD_HEIGHT.wordsOnly };
  const pileWidth = inRow ? (pilesWidth + space.sm) / columns.length - space.sm : null;
  return { beside, card, pileWidth };
}

export function StackMatrixQuestion({ question, actions }: InputProps<"stack_matrix">) {
  const { options, columns, value } = question;
  const phrases = usePhrases();
  const room = useRoom();
  const layout = useStackLayout(question);
  const { change, undo } = useUndo(value, actions.answer);
  const cards = itemsWithout(value, options);
  const [top] = cards;
  useAnnouncement(top?.label);

  const rate = (card: string, rating: string) => {
    haptics.light();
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
        revealsZones
        onDrop={(card, { zone }) => zone !== STACK && rate(card, zone)}
        renderCarried={() =>
          top && (
            <View style={styles.aboveFinger}>
              <ItemToken item={top} size={tokenSizes([top], room)(top)} chosen />
            </View>
          )
        }
        style={layout.beside ? styles.beside : styles.board}
      >
        <DropZone zone={STACK}>
          <CardStack cards={cards} size={layout.card} />
        </DropZone>
        <View style={[styles.piles, layout.beside && styles.grow]}>
          <RatingPiles
            ratings={columns}
            given={Object.values(value ?? {})}
            inRow={layout.pileWidth !== null}
            disabled={!top}
            onRate={(rating) => top && rate(top.code, rating)}
          />
          <RatedCards
            question={question}
            pileWidth={layout.pileWidth}
            onTakeBack={(code) => change(withEntry(value, code, null))}
          />
        </View>
      </DragBoard>
    </TouchFrame>
  );
}

export function StackMatrixReview({ question }: ReviewProps<"stack_matrix">) {
  return (
    <View style={styles.board}>
      {ratedCards(question).map(({ item, rating }) => (
        <ItemRow key={item.code} item={item}>
          <Pill tone="brand" label={rating.label} />
        </ItemRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: space.lg },
  beside: { flexDirection: "row", gap: space.xl },
  piles: { gap: space.sm },
  grow: { flex: 1, paddingTop: space.sm },
  // Leaves the rating under the finger readable.
  aboveFinger: { transform: [{ translateY: "-85%" }, { rotate: "-4deg" }] },
});
