import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { reorderItems } from "react-native-reorderable-list";
import useLatestCallback from "use-latest-callback";

import { Button, haptics } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import type { OptionView, QuestionView } from "@/lib/engine";

import { SideAction } from "../hint";
import type { InputProps, ReviewProps } from "../question.types";
import { Badge } from "./parts/badge";
import { ItemRow } from "./parts/item-row";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";
import { RankingList } from "./ranking/ranking-list";

/** Items that were not offered when the ranking was made come last. */
function orderOf({ options, value }: QuestionView<"ranking">): OptionView[] {
  const codes = value ?? [];
  return [
    ...codes.flatMap((code) => options.filter((option) => option.code === code)),
    ...options.filter((option) => !codes.includes(option.code)),
  ];
}

export function RankingQuestion({ question, actions, alone }: InputProps<"ranking">) {
  const phrases = usePhrases();
  const { change, undo } = useUndo(question.value, actions.answer);
  const room = useRoom();
  const freeHeight = alone ? room.height : 0;
  const order = orderOf(question);
  const codes = order.map(({ code }) => code);
  const ranked = question.value?.length === order.length;

  const move = useLatestCallback((from: number, to: number) => {
    haptics.light();
    change(reorderItems(codes, from, to));
    const moved = { label: order[from]?.label ?? "", rank: to + 1, count: order.length };
    AccessibilityInfo.announceForAccessibility(phrases("rankedItem", moved));
  });

  return (
    <TouchFrame
      hint={phrases("rankingHint")}
      status={phrases(ranked ? "rankingDone" : "rankingUntouched")}
      done={ranked}
      undo={undo}
    >
      <RankingList order={order} ranked={ranked} freeHeight={freeHeight} onMove={move} />
      {!ranked && (
        <SideAction>
          <Button
            compact
            variant="tonal"
            icon="checkmark"
            label={phrases("keepOrder")}
            onPress={() => change(codes)}
          />
        </SideAction>
      )}
    </TouchFrame>
  );
}

export function RankingReview({ question }: ReviewProps<"ranking">) {
  return (
    <View style={styles.rows}>
      {orderOf(question).map((item, index) => (
        <ItemRow key={item.code} item={item} leading={<Badge large text={String(index + 1)} />} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
