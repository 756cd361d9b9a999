import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Slider } from "@/components/gestures/slider";
import { Card, haptics, IconButton, Text } from "@/components/ui";
import { fixedColors } from "@/constants/palettes";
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
  /** Without a card, so that more rows are in view. */
  readonly tight: boolean;
  readonly onTouch: (row: View | null) => void;
  readonly onChange: (code: string, points: number) => void;
  /** Called during a drag with the points that the row would gain, and with null at its end. */
  readonly onReach: (code: string, extra: number | null) => void;
}

export function AllocationRow(props: AllocationRowProps) {
  const { item, params, points, left, tight, onTouch, onChange, onReach } = props;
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

  const figure = <RowPoints held={held} sliding={sliding} small={tight} />;
  const name = (
    <View style={[styles.row, oneRow ? styles.nameBeside : styles.nameAbove]}>
      {item.imageRef ? (
        <ItemPicture item={item} style={oneRow && !tight ? styles.large : styles.small} />
      ) : null}
      <Text variant={tight ? "label" : "strong"} style={styles.grow}>
        {label}
      </Text>
      {!oneRow && figure}
    </View>
  );
  return (
    <Card ref={card} style={[styles.row, tight ? styles.plain : styles.card]}>
      {oneRow && name}
      <IconButton
        repeats
        icon="remove"
        variant="tonal"
        label={phrases("fewerPoints", { label })}
        disabled={held < params.step}
        onPress={() => stepBy(-1)}
      />
      <View style={styles.grow}>
        {!oneRow && name}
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
        repeats
        icon="add"
        variant="tonal"
        label={phrases("morePoints", { label })}
        disabled={left < params.step}
        onPress={() => stepBy(1)}
      />
      {oneRow && figure}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  plain: { padding: 0, borderWidth: 0, backgroundColor: fixedColors.clear },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
  // The name reaches into the slider's touch area, which is much higher than its track.
  nameAbove: { marginBottom: -space.md },
  nameBeside: { width: "30%", paddingStart: space.xs },
  small: { width: 32, height: 32 },
  large: { width: 64, height: 64 },
});
