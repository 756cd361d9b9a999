import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Slider } from "@/components/gestures/slider";
import { useReadablePace } from "@/components/gestures/use-readable-pace";
import { Card, flat, haptics, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import type { OptionView, ParamsOf } from "@/lib/engine";
import { createSignal, type Signal } from "@/utils/signal";

import { usePhrases, useRoom } from "../../survey-context";
import { ItemPicture } from "../parts/item-picture";
import type { LiveStatus } from "../parts/status-pill";
import { StepButton } from "../parts/step-button";
import { Points, RowRemainder } from "./row-figures";

const ONE_ROW_FROM = 600;

interface AllocationRowProps {
  readonly item: OptionView;
  readonly params: ParamsOf<"point_allocation">;
  readonly points: number | null;
  /** Not given to any item yet. */
  readonly left: number;
  /** Repeats the remainder, since the one above the rows may have scrolled out of sight. */
  readonly remainder: LiveStatus | null;
  readonly lastTouched: Signal<string | null>;
  readonly onChange: (code: string, points: number) => void;
  /** How many more points than it has the row would take if the finger lifted now; then null. */
  readonly onReach: (code: string, extra: number | null) => void;
}

export function AllocationRow(props: AllocationRowProps) {
  const { item, params, points, left, remainder, onChange, onReach } = props;
  const { code, label } = item;
  const phrases = usePhrases();
  const oneRow = useRoom().width >= ONE_ROW_FROM;
  const [sliding] = useState(() => createSignal<number | null>(null));
  const held = points ?? 0;

  const slide = useReadablePace((reached) => {
    sliding.set(reached);
    onReach(code, reached === null ? null : reached - held);
  });
  const stepBy = (steps: number) => {
    haptics.light();
    onChange(code, held + steps * params.step);
  };

  const figure = <Points held={held} total={params.totalPoints} sliding={sliding} />;
  return (
    <Card style={[styles.card, oneRow && styles.wideCard]}>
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
        <StepButton
          icon="remove"
          tonal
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
        <StepButton
          icon="add"
          tonal
          label={phrases("morePoints", { label })}
          disabled={left < params.step}
          onPress={() => stepBy(1)}
        />
        {oneRow && figure}
      </View>
      {remainder && (
        <RowRemainder code={code} lastTouched={props.lastTouched} remainder={remainder} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.sm },
  wideCard: { flexDirection: "row", alignItems: "center", gap: space.sm },
  row: { ...flat, flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { ...flat, flex: 1 },
  name: { paddingStart: space.xs },
  nameBeside: { width: "30%" },
  small: { width: 40, height: 40 },
  large: { width: 64, height: 64 },
});
