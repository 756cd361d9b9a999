import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DragBoard } from "@/components/gestures/drag-board";
import type { DropTarget } from "@/components/gestures/drop-target";
import { haptics, Pill, PillRow } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import { own, type QuestionView } from "@/lib/engine";
import { itemsWithout } from "@/lib/engine/question-types/touch/by-item";
import { withEntry } from "@/utils/with-entry";

import type { InputProps, ReviewProps } from "../question.types";
import { AssociationCard, zoneOf } from "./association/association-card";
import { associationLayout } from "./association/association-layout";
import { ItemRow } from "./parts/item-row";
import { ItemToken } from "./parts/item-token";
import { tokenSizes } from "./parts/token-size";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";
import { Tray } from "./placing/tray";

function brandsOn(card: string, { columns, value }: QuestionView<"association">) {
  return (own(value, card) ?? []).flatMap((code) => columns.filter((brand) => brand.code === code));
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
  const layout = associationLayout(question, room, useLayout().fontScale);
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
    return (
      brand && <ItemToken item={brand} size={tokenSizes([brand], room).tokenOf(brand)} chosen />
    );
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
      <DragBoard revealsZones onDrop={drop} renderCarried={renderCarried} style={styles.board}>
        <Tray items={columns} layout={layout.tray} chosen={chosen} onChoose={choose} />
        <View style={styles.cards}>
          {options.map((card) => (
            <AssociationCard
              key={card.code}
              card={card}
              layout={layout.card}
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
  board: { gap: space.sm },
  cards: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm },
});
