import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import type { DropTarget } from "@/components/gestures/drop-target";
import { clamp } from "@/components/gestures/geometry";
import { haptics, Pill, PillRow } from "@/components/ui";
import { widthFor } from "@/components/ui/text-width";
import { space, typography } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { own, type QuestionView } from "@/lib/engine";
import { itemsWithout } from "@/lib/engine/question-types/touch/by-item";
import { withEntry } from "@/utils/with-entry";

import type { InputProps, ReviewProps } from "../question.types";
import { AssociationCard, zoneOf } from "./association/association-card";
import { ItemRow } from "./parts/item-row";
import { ItemToken } from "./parts/item-token";
import { tokenSizes } from "./parts/token-size";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";
import { Tray } from "./placing/tray";

const CARD = { least: 136, roomy: 230, widest: 420, edges: 56 };
/** Of the screen's height, so that a row of cards is always in sight with the brands. */
const SHARE = { tray: 0.42, cardWidth: 0.55 };

function brandsOn(card: string, { columns, value }: QuestionView<"association">) {
  return (own(value, card) ?? []).flatMap((code) => columns.filter((brand) => brand.code === code));
}

/** Rows as even as they can be, and at least two abreast unless that would break a word. */
function useCardWidth({ options, columns }: QuestionView<"association">): number {
  const { width, height } = useRoom();
  const { fontScale } = useWindowDimensions();
  const written = columns.filter((brand) => !brand.imageRef);
  const words = widthFor(written, typography.label.fontSize * fontScale) + CARD.edges;
  const fitting = (card: number) => Math.max(1, Math.floor((width + space.sm) / (card + space.sm)));
  const fewest = Math.min(2, fitting(words));
  const wanted = Math.max(words, clamp(height * SHARE.cardWidth, CARD.least, CARD.roomy));
  const rows = Math.ceil(options.length / Math.max(fewest, fitting(wanted)));
  const abreast = Math.max(fewest, Math.ceil(options.length / rows));
  return Math.min(CARD.widest, height, Math.floor((width + space.sm) / abreast) - space.sm);
}

export function AssociationQuestion({ question, actions }: InputProps<"association">) {
  const { options, columns, value, errorCodes } = question;
  const phrases = usePhrases();
  const room = useRoom();
  const { change, undo } = useUndo(value, actions.answer);
  const [chosen, setChosen] = useState<string | null>(null);
  const [used, setUsed] = useState(false);
  // A card may be tapped first, and its brand second.
  const [openCard, setOpenCard] = useState<string | null>(null);
  const cardWidth = useCardWidth(question);
  const left = itemsWithout(value, options).length;

  const toggle = (card: string, brand: string) => {
    const before = own(value, card) ?? [];
    const brands = before.includes(brand)
      ? before.filter((code) => code !== brand)
      : [...before, brand];
    haptics.light();
    setUsed(true);
    change(withEntry(value, card, brands.length > 0 ? brands : null));
  };
  const put = (card: string | undefined, brand: string) => {
    setChosen(null);
    setOpenCard(null);
    if (card !== undefined && !own(value, card)?.includes(brand)) toggle(card, brand);
  };
  const drop = (brand: string, { zone }: DropTarget) =>
    put(options.find((option) => zoneOf(option) === zone)?.code, brand);
  const choose = (brand: string) => {
    if (openCard !== null) return put(openCard, brand);
    setChosen(chosen === brand ? null : brand);
    setUsed(false);
  };
  const renderCarried = (code: string) => {
    const brand = columns.find((column) => column.code === code);
    return brand && <ItemToken item={brand} size={tokenSizes([brand], room)(brand)} chosen />;
  };

  const prompts = openCard !== null || (chosen !== null && !used);
  const progress = phrases(left > 0 ? "leftToMatch" : "allMatched", { count: left });
  return (
    <TouchFrame
      hint={phrases("associationHint")}
      status={prompts ? phrases(openCard === null ? "tapCardsHint" : "tapBrandHint") : progress}
      done={left === 0 && !prompts}
      undo={undo}
    >
      <DragBoard revealsZones onDrop={drop} renderCarried={renderCarried} style={styles.rows}>
        <Tray
          items={columns}
          room={{ width: room.width, height: room.height * SHARE.tray, beside: false }}
          chosen={chosen}
          onChoose={choose}
        />
        <View style={styles.cards}>
          {options.map((card) => (
            <AssociationCard
              key={card.code}
              card={card}
              width={cardWidth}
              brands={brandsOn(card.code, question)}
              inHand={columns.find(({ code }) => code === chosen)}
              flagged={errorCodes.includes(card.code)}
              open={card.code === openCard}
              onOpen={() => setOpenCard(card.code === openCard ? null : card.code)}
              onToggle={(brand) => toggle(card.code, brand)}
            />
          ))}
        </View>
      </DragBoard>
    </TouchFrame>
  );
}

export function AssociationReview({ question }: ReviewProps<"association">) {
  return (
    <View style={styles.rows}>
      {question.options.map((card) => (
        <ItemRow key={card.code} item={card}>
          <PillRow>
            {brandsOn(card.code, question).map(({ code, label }) => (
              <Pill key={code} tone="brand" label={label} />
            ))}
          </PillRow>
        </ItemRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md },
  cards: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm },
});
