import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useScaleText } from "@/hooks/use-number-text";
import { own } from "@/lib/engine";
import { trimFloatError } from "@/lib/engine/numbers";
import { forEveryItem } from "@/lib/engine/question-types/touch/by-item";
import { pointsLeft } from "@/lib/engine/question-types/touch/point-allocation";
import { createSignal } from "@/utils/signal";
import { withEntry } from "@/utils/with-entry";

import type { InputProps, ReviewProps } from "../question.types";
import type { Status } from "../status-pill";
import { AllocationRow } from "./allocation/allocation-row";
import { remainderOf } from "./allocation/remainder";
import { RowRemainder, useTouchedRow } from "./allocation/row-remainder";
import { ItemRow } from "./parts/item-row";
import { TouchFrame } from "./parts/touch-frame";
import { useUndo } from "./parts/use-undo";

/** The height of a row that has a card of its own. */
const ROOMY_ROW = 108;

export function PointAllocationQuestion({ question, actions }: InputProps<"point_allocation">) {
  const { options, params, value } = question;
  const phrases = usePhrases();
  const { change, undo } = useUndo(value, actions.answer);
  const room = useRoom();
  const [height, setHeight] = useState(0);
  const [during] = useState(() => createSignal<Status | null>(null));
  const { rowsRef, top, touch, measure } = useTouchedRow();
  const left = pointsLeft(value, params.totalPoints);
  const remainder = { ...remainderOf(phrases, left, params.totalPoints), during };
  const scrolls = height > room.height + space.lg;
  const tight = options.length * ROOMY_ROW > room.height;

  const extras = useRef(new Map<string, number>());
  const reach = (code: string, extra: number | null) => {
    if (extra === null) extras.current.delete(code);
    else extras.current.set(code, extra);
    const wanted = [...extras.current.values()].reduce((sum, each) => sum + each, 0);
    const after = trimFloatError(left - Math.min(wanted, Math.max(0, left)));
    during.set(extras.current.size > 0 ? remainderOf(phrases, after, params.totalPoints) : null);
  };
  const give = (code: string, points: number) => {
    // Two sliders that are moved at once may each have claimed the same remaining points.
    const free = Math.max(0, pointsLeft(withEntry(value, code, null), params.totalPoints));
    const given = trimFloatError(Math.min(points, Math.max(free, own(value, code) ?? 0)));
    const next = { ...forEveryItem(options, () => 0), ...value, [code]: given };
    change(Object.values(next).some((held) => held > 0) ? next : null);
  };

  return (
    <TouchFrame
      hint={phrases("allocationHint", { total: params.totalPoints })}
      {...remainder}
      undo={undo}
    >
      <View
        ref={rowsRef}
        style={!tight && styles.rows}
        onLayout={({ nativeEvent }) => {
          setHeight(nativeEvent.layout.height);
          measure();
        }}
      >
        {options.map((item) => (
          <AllocationRow
            key={item.code}
            item={item}
            params={params}
            points={value && (own(value, item.code) ?? 0)}
            left={left}
            tight={tight}
            onTouch={touch}
            onChange={give}
            onReach={reach}
          />
        ))}
        {scrolls && <RowRemainder top={top} remainder={remainder} />}
      </View>
    </TouchFrame>
  );
}

export function PointAllocationReview({ question, value }: ReviewProps<"point_allocation">) {
  const numberText = useScaleText();
  return (
    <View style={styles.rows}>
      {question.options.map((item) => {
        const points = own(value, item.code) ?? 0;
        const figure = (
          <Text variant="figure" tabular center style={styles.figure}>
            {numberText(points)}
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
