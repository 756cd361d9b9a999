import { chunk } from "es-toolkit/array";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space, target } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import type { ParamsOf } from "@/lib/engine";
import { NO_CARD } from "@/lib/engine/question-types/trade-offs/conjoint";
import type { Card } from "@/lib/engine/question-types/trade-offs/conjoint-cards";

import { GivenAnswer } from "../basic/given-answer";
import { OptionRow } from "../option-row";
import type { InputProps, ReviewProps } from "../question.types";
import { ConjointCards } from "./conjoint-cards";
import { conjointLayout } from "./conjoint-layout";
import { SET_BAR_HEIGHT, SetBar } from "./set-bar";
import { useShownSet } from "./use-shown-set";

interface ConjointSetProps {
  readonly params: ParamsOf<"conjoint">;
  readonly cards: readonly Card[];
  readonly chosen: number | undefined;
  readonly onChoose?: (number: number) => void;
}

function ConjointSet({ params, cards, chosen, onChoose }: ConjointSetProps) {
  const room = useRoom();
  const { fontScale } = useLayout();
  const phrases = usePhrases();
  const taken = SET_BAR_HEIGHT + space.sm + (params.none ? target.min + space.sm : 0);
  const layout = conjointLayout(params, { ...room, height: room.height - taken }, fontScale);
  const { perLine, cardWidth, labelWidth, gap } = layout;
  const numbered = cards.map((levels, place) => ({ number: place + 1, levels }));
  const noneLabel = params.noneLabel ?? phrases("noCard");
  return (
    <View style={styles.set}>
      {chunk(numbered, perLine).map((line, place) => (
        <ConjointCards
          key={place}
          attributes={params.attributes}
          cards={line}
          chosen={chosen}
          layout={layout}
          onChoose={onChoose}
        />
      ))}
      {params.none && onChoose && (
        <View
          style={[
            styles.none,
            {
              width: perLine * (cardWidth + gap) - gap,
              marginStart: labelWidth && labelWidth + gap,
            },
          ]}
        >
          <OptionRow
            compact
            code={String(NO_CARD)}
            label={noneLabel}
            chosen={chosen === NO_CARD}
            onChoose={() => onChoose(NO_CARD)}
          />
        </View>
      )}
      {!onChoose && chosen === NO_CARD && <GivenAnswer text={noneLabel} />}
    </View>
  );
}

export function ConjointQuestion({ question, actions }: InputProps<"conjoint">) {
  const { params, required } = question;
  const given = question.value ?? [];
  const set = useShownSet(params.design.map((_, index) => index < given.length));
  const cards = params.design[set.index] ?? [];
  const before = given[set.index]?.chosen;

  function choose(chosen: number) {
    // An optional question can be left out again while it has only its first choice.
    const takesBack = !required && given.length === 1 && chosen === before;
    actions.answer(
      takesBack
        ? null
        : [...given.slice(0, set.index), { cards, chosen }, ...given.slice(set.index + 1)],
    );
    set.afterTap(!takesBack);
  }

  return (
    <View style={styles.set}>
      <SetBar set={set} />
      <ConjointSet
        key={set.index}
        params={params}
        cards={cards}
        chosen={before}
        onChoose={choose}
      />
    </View>
  );
}

export function ConjointReview({ question: { params }, value }: ReviewProps<"conjoint">) {
  const phrases = usePhrases();
  return (
    <View style={styles.sets}>
      {value.map(({ cards, chosen }, index) => (
        <View key={index} style={styles.set}>
          <Text variant="pill" muted>
            {phrases("setOf", { number: index + 1, total: params.sets })}
          </Text>
          <ConjointSet params={params} cards={cards} chosen={chosen} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sets: { gap: space.lg },
  set: { gap: space.sm },
  none: { alignSelf: "center" },
});
