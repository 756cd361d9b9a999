import { StyleSheet, View } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import { DropZone } from "@/components/gestures/drop-zone";
import { haptics, Pill } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { itemsWithout } from "@/lib/engine/question-types/touch/by-item";
import { withEntry } from "@/utils/with-entry";

import type { InputProps, ReviewProps } from "../question.types";
import { ItemRow } from "./parts/item-row";
import { ItemToken } from "./parts/item-token";
import { tokenSizes } from "./parts/token-size";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";
import { CardStack } from "./stack/card-stack";
import { RatedCards, ratedCards } from "./stack/rated-cards";
import { RatingPiles } from "./stack/rating-piles";
import { useStackLayout } from "./stack/use-stack-layout";

/** A card that is let go over its stack stays there. No rating can have this code. */
const STACK = "";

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
              <ItemToken item={top} size={tokenSizes([top], room).tokenOf(top)} chosen />
            </View>
          )
        }
        style={layout.beside ? styles.beside : styles.piles}
      >
        <DropZone zone={STACK}>
          <CardStack cards={cards} size={layout.card} />
        </DropZone>
        <View style={layout.beside && styles.grow}>
          <RatingPiles
            ratings={columns}
            given={Object.values(value ?? {})}
            perRow={layout.perRow}
            gap={layout.gap}
            height={layout.pileHeight}
            disabled={!top}
            onRate={(rating) => top && rate(top.code, rating)}
          />
        </View>
      </DragBoard>
      {value && (
        <RatedCards
          question={question}
          pileWidth={layout.pileWidth}
          gap={layout.gap}
          onTakeBack={(code) => change(withEntry(value, code, null))}
        />
      )}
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
  beside: { flexDirection: "row", gap: space.lg },
  piles: { gap: space.sm },
  grow: { flex: 1 },
  // Leaves the rating under the finger readable.
  aboveFinger: { transform: [{ translateY: "-85%" }, { rotate: "-4deg" }] },
});
