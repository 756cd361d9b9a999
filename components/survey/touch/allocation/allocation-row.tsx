import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Slider } from "@/components/gestures/slider";
import { Card, haptics, IconButton, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import type { OptionView, ParamsOf } from "@/lib/engine";
import { createSignal } from "@/utils/signal";

import { ItemPicture } from "../parts/item-picture";
import { RowPoints } from "./row-points";

const ONE_ROW_FROM = 600;

interface AllocationRowProps {
  readonly item: OptionView;
  readonly params: ParamsOf<"point_allocation">;
  readonly points: number | null;
  /** Not given to any item yet. */
  readonly left: number;
  readonly onTouch: (row: View | null) => void;
  readonly onChange: (code: string, points: number) => void;
  /** How many more points than it has the row would take if the finger lifted now; then null. */
  readonly onReach: (code: string, extra: number | null) => void;
}

export function AllocationRow(props: AllocationRowProps) {
  const { item, params, points, left, onTouch, onChange, onReach } = props;
  const { code, label } = item;
  const phrases = usePhrases();
  const oneRow = useRoom().width >= ONE_ROW_FROM;
  const [sliding] = useState(() => createSignal<number | null>(null));
  const card = useRef<View>(null);
  const held = points ?? 0;

  const slide = (reached: number | null) => {
    onTouch(card.current);
    sliding.set(reached);
    onReach(code, reached === null ? null : reached - held);
  };
  const stepBy = (steps: number) => {
    haptics.light();
    onTouch(card.current);
    onChange(code, held + steps * params.step);
  };

  const figure = <RowPoints held={held} sliding={sliding} />;
  return (
    <Card ref={card} style={[styles.card, oneRow && styles.row]}>
      <View style={[styles.row, styles.name, oneRow && styles.nameBeside]}>
        {item.imageRef ? (
          <ItemPicture item={item} style={oneRow ? styles.large : styles.small} />
        ) : null}
        <Text variant="strong" style={styles.grow}>
          {label}
        </Text>
        {!oneRow && figure}
      </View>
      <View style={[styles.row, oneRow && styles.grow]}>
        <IconButton
          icon="remove"
          variant="tonal"
          repeats
          label={phrases("fewerPoints", { label })}
          disabled={held < params.step}
          onPress={() => stepBy(-1)}
        />
        <View style={styles.grow}>
          <Slider
            bare
            label={label}
            min={0}
            max={params.totalPoints}
            step={params.step}
            ceiling={held + Math.max(0, left)}
            restsAt={0}
            value={points}
            untouchedText={phrases("sliderUntouched")}
            onSlide={slide}
            onChange={(given) => onChange(code, given)}
          />
        </View>
        <IconButton
          icon="add"
          variant="tonal"
          repeats
          label={phrases("morePoints", { label })}
          disabled={left < params.step}
          onPress={() => stepBy(1)}
        />
        {oneRow && figure}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
  name: { paddingStart: space.xs },
  nameBeside: { width: "30%" },
  small: { width: 40, height: 40 },
  large: { width: 64, height: 64 },
});
