import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import type { DropTarget } from "@/components/gestures/drop-target";
import { haptics, Pill, PillRow } from "@/components/ui";
import { space } from "@/constants/tokens";
import { own, type QuestionView } from "@/lib/engine";
import { itemsWithout } from "@/lib/engine/question-types/touch/by-item";

import type { InputProps, ReviewProps } from "../question.types";
import { usePhrases, useRoom, type Room } from "../survey-context";
import { AssociationCard, zoneOf } from "./association/association-card";
import { ItemRow } from "./parts/item-row";
import { ItemToken, tokenSize } from "./parts/item-token";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";
import { without } from "./parts/without";
import { Tray } from "./placing/tray";

const ROOMY_CARD = 230;
const WIDEST_CARD = 420;

function brandsOn(card: string, { columns, value }: QuestionView<"association">) {
  return (own(value, card) ?? []).flatMap((code) => columns.filter((brand) => brand.code === code));
}

/** At least two abreast, in rows that are as even as they can be. */
function cardWidth(count: number, { width }: Room): number {
  const rows = Math.ceil(count / Math.max(2, Math.floor(width / ROOMY_CARD)));
  const abreast = Math.max(2, Math.ceil(count / rows));
  return Math.min(WIDEST_CARD, Math.floor((width + space.sm) / abreast) - space.sm);
}

export function AssociationQuestion({ question, actions }: InputProps<"association">) {
  const { options, columns, value, errorCodes } = question;
  const phrases = usePhrases();
  const room = useRoom();
  const { change, undo } = useUndo(value, actions.answer);
  const [chosen, setChosen] = useState<string | null>(null);
  const [used, setUsed] = useState(false);
  const left = itemsWithout(value, options).length;

  const choose = (brand: string) => {
    setChosen((before) => (before === brand ? null : brand));
    setUsed(false);
  };
  const toggle = (card: string, brand: string) => {
    const before = own(value, card) ?? [];
    const brands = before.includes(brand)
      ? before.filter((code) => code !== brand)
      : [...before, brand];
    haptics.light();
    setUsed(true);
    change(brands.length > 0 ? { ...value, [card]: brands } : without(value, card));
  };
  const drop = (brand: string, { zone }: DropTarget) => {
    const card = options.find((option) => zoneOf(option) === zone);
    setChosen(null);
    if (card && !own(value, card.code)?.includes(brand)) toggle(card.code, brand);
  };
  const renderCarried = (code: string) => {
    const brand = columns.find((column) => column.code === code);
    return brand && <ItemToken item={brand} size={tokenSize([brand], room.width)} chosen />;
  };

  const prompts = chosen !== null && !used;
  const progress = phrases(left > 0 ? "leftToMatch" : "allMatched", { count: left });
  return (
    <TouchFrame
      hint={phrases("associationHint")}
      status={prompts ? phrases("tapCardsHint") : progress}
      done={left === 0 && !prompts}
      undo={undo}
    >
      <DragBoard onDrop={drop} renderCarried={renderCarried} style={styles.rows}>
        <Tray items={columns} width={room.width} chosen={chosen} onChoose={choose} />
        <View style={styles.cards}>
          {options.map((card) => (
            <AssociationCard
              key={card.code}
              card={card}
              width={cardWidth(options.length, room)}
              brands={brandsOn(card.code, question)}
              inHand={columns.find(({ code }) => code === chosen)}
              flagged={errorCodes.includes(card.code)}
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
