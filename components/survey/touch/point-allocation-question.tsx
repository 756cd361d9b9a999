import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { own, type QuestionView } from "@/lib/engine";
import { tidy } from "@/lib/engine/numbers";
import { forEveryItem } from "@/lib/engine/question-types/touch/by-item";
import { pointsLeft } from "@/lib/engine/question-types/touch/point-allocation";

import type { InputProps, ReviewProps } from "../question.types";
import { usePhrases } from "../survey-context";
import { AllocationRow } from "./allocation/allocation-row";
import { ItemRow } from "./parts/item-row";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";

export function PointAllocationQuestion({ question, actions }: InputProps<"point_allocation">) {
  const { options, params, value } = question;
  const phrases = usePhrases();
  const { change, undo } = useUndo(value, actions.answer);
  const [reaching, setReaching] = useState(0);
  const left = pointsLeft(value, params.totalPoints - reaching);

  const give = (code: string, points: number) => {
    const next = { ...forEveryItem(options, () => 0), ...value, [code]: tidy(points) };
    change(Object.values(next).some((given) => given > 0) ? next : null);
  };

  const open = phrases(left > 0 ? "pointsLeft" : "pointsOver", { count: Math.abs(left) });
  return (
    <TouchFrame
      hint={phrases("allocationHint", { total: params.totalPoints })}
      status={left === 0 ? phrases("pointsDone", { count: params.totalPoints }) : open}
      done={left === 0}
      undo={undo}
    >
      <AllocationRows question={question} onChange={give} onReach={setReaching} />
    </TouchFrame>
  );
}

interface AllocationRowsProps {
  readonly question: QuestionView<"point_allocation">;
  readonly onChange: (code: string, points: number) => void;
  readonly onReach: (extra: number) => void;
}

/** Apart from the live remainder, so that a drag redraws only its own row. */
function AllocationRows({
  question: { options, params, value },
  onChange,
  onReach,
}: AllocationRowsProps) {
  const left = pointsLeft(value, params.totalPoints);
  return (
    <View style={styles.rows}>
      {options.map((item) => (
        <AllocationRow
          key={item.code}
          item={item}
          params={params}
          points={value && (own(value, item.code) ?? 0)}
          left={left}
          onChange={onChange}
          onReach={onReach}
        />
      ))}
    </View>
  );
}

export function PointAllocationReview({ question, value }: ReviewProps<"point_allocation">) {
  return (
    <View style={styles.rows}>
      {question.options.map((item) => {
        const points = own(value, item.code) ?? 0;
        const figure = (
          <Text variant="figure" tabular center style={styles.figure}>
            {points}
          </Text>
        );
        return (
          <ItemRow key={item.code} item={item} trailing={figure}>
            <ProgressBar label={item.label} value={points / question.params.totalPoints} />
          </ItemRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  figure: { minWidth: 40 },
});
