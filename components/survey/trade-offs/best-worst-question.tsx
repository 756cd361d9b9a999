import { clamp } from "es-toolkit/math";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space, target, typography } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";
import { isSetAnswered, withChoice } from "@/lib/engine/question-types/trade-offs/best-worst";

import type { InputProps } from "../question.types";
import { BestWorstRow, useEndLabels, type End } from "./best-worst-row";
import { SET_BAR_HEIGHT, SetBar } from "./set-bar";
import { useShownSet } from "./use-shown-set";

const TALLEST_ROW = { words: 68, picture: 140 };

export function BestWorstQuestion({ question, actions }: InputProps<"best_worst">) {
  const { options, params, value } = question;
  const room = useRoom();
  const endLabels = useEndLabels(params);
  const set = useShownSet(params.design.map((_, index) => isSetAnswered(value?.[index])));
  const shown = params.design[set.index] ?? [];
  const given = value?.[set.index];

  const share =
    (room.height - SET_BAR_HEIGHT - typography.label.lineHeight - space.sm) / shown.length;
  const gap = share >= target.option + space.sm ? space.sm : space.xs;
  const tallest = options.some(({ imageRef }) => imageRef)
    ? TALLEST_ROW.picture
    : TALLEST_ROW.words;
  const height = clamp(Math.min(share - gap, room.width / 4), target.min, tallest);
  const endWidth = clamp(room.width / 6, target.option, 2 * target.option);

  function choose(end: End, code: string) {
    const change = (sets: typeof value) => withChoice(sets, { index: set.index, shown, end, code });
    actions.update(change);
    // A set that was complete before stays, since its other choice may be changed too.
    set.afterTap(!isSetAnswered(given) && isSetAnswered(change(value)?.[set.index]));
  }

  return (
    <View style={{ gap }}>
      <SetBar set={set} />
      <View aria-hidden style={styles.heads}>
        {[endLabels.best, endLabels.worst].map((label, place) => (
          <Text
            key={place}
            variant="label"
            muted
            center
            style={[styles.head, { minWidth: endWidth }]}
          >
            {label}
          </Text>
        ))}
      </View>
      {shown
        .flatMap((code) => options.find((option) => option.code === code) ?? [])
        .map((option) => (
          <BestWorstRow
            key={`${set.index} ${option.code}`}
            option={option}
            chosenAs={(["best", "worst"] as const).find((end) => given?.[end] === option.code)}
            endLabels={endLabels}
            endWidth={endWidth}
            height={height}
            onChoose={(end) => choose(end, option.code)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heads: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: space.lg,
  },
  head: { flexShrink: 1 },
});
