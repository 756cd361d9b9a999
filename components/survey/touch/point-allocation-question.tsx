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
import { remainderText } from "./allocation/remainder-text";
import { ItemRow } from "./parts/item-row";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";

const ROWS_IN_SIGHT = 3;

export function PointAllocationQuestion({ question, actions }: InputProps<"point_allocation">) {
  const { options, params, value } = question;
  const phrases = usePhrases();
  const { change, undo } = useUndo(value, actions.answer);
  const [reaching, setReaching] = useState(0);
  const [lastTouched, setLastTouched] = useState<string | null>(null);
  const left = pointsLeft(value, params.totalPoints - reaching);

  const reach = (code: string, extra: number) => {
    setLastTouched(code);
    setReaching(extra);
  };
  const give = (code: string, points: number) => {
    setLastTouched(code);
    const next = { ...forEveryItem(options, () => 0), ...value, [code]: tidy(points) };
    change(Object.values(next).some((given) => given > 0) ? next : null);
  };

  return (
    <TouchFrame
      hint={phrases("allocationHint", { total: params.totalPoints })}
      status={remainderText(phrases, left, params)}
      done={left === 0}
      undo={undo}
    >
      <AllocationRows
        question={question}
        onChange={give}
        onReach={reach}
        lastTouched={lastTouched}
      />
    </TouchFrame>
  );
}

interface AllocationRowsProps {
  readonly question: QuestionView<"point_allocation">;
  readonly onChange: (code: string, points: number) => void;
  readonly onReach: (code: string, extra: number) => void;
  readonly lastTouched: string | null;
}

/** Apart from the live remainder, so that a drag redraws only its own row. */
function AllocationRows({
  question: { options, params, value },
  onChange,
  onReach,
  lastTouched,
}: AllocationRowsProps) {
  const left = pointsLeft(value, params.totalPoints);
  return (
    <View style={styles.rows}>
      {options.map((item, index) => (
        <AllocationRow
          key={item.code}
          item={item}
          params={params}
          points={value && (own(value, item.code) ?? 0)}
          left={left}
          showsLeft={index >= ROWS_IN_SIGHT && item.code === lastTouched}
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
