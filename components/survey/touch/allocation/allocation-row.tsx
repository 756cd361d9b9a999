import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Slider } from "@/components/gestures/slider";
import { Card, haptics, IconButton, Pill, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView, ParamsOf } from "@/lib/engine";
import { tidy } from "@/lib/engine/numbers";

import { usePhrases, useRoom } from "../../survey-context";
import { useNumberText } from "../../use-number-text";
import { ItemPicture } from "../parts/item-picture";
import { remainderText } from "./remainder-text";

const ONE_ROW_FROM = 600;

interface AllocationRowProps {
  readonly item: OptionView;
  readonly params: ParamsOf<"point_allocation">;
  readonly points: number | null;
  /** Not given to any item yet. */
  readonly left: number;
  /** Repeats the remainder, for a row so far down that the one above may be out of sight. */
  readonly showsLeft: boolean;
  readonly onChange: (code: string, points: number) => void;
  /** How many more points than it has the row would take if the finger lifted now. */
  readonly onReach: (code: string, extra: number) => void;
}

export function AllocationRow(props: AllocationRowProps) {
  const { item, params, points, left, showsLeft, onChange, onReach } = props;
  const { code, label } = item;
  const phrases = usePhrases();
  const numberText = useNumberText();
  const { colors } = useTheme();
  const oneRow = useRoom().width >= ONE_ROW_FROM;
  const [sliding, setSliding] = useState<number | null>(null);
  const held = points ?? 0;
  const shown = sliding ?? held;
  const leftNow = tidy(left + held - shown);

  const slide = (reached: number | null) => {
    setSliding(reached);
    onReach(code, reached === null ? 0 : reached - held);
  };
  const stepBy = (steps: number) => {
    haptics.light();
    onChange(code, held + steps * params.step);
  };

  const figure = (
    <View aria-hidden style={styles.figure}>
      <Text variant="figure" tabular color={shown > 0 ? colors.link : colors.textMuted}>
        {numberText(shown)}
      </Text>
    </View>
  );
  return (
    <Card style={[styles.card, oneRow && styles.row]}>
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
          label={phrases("morePoints", { label })}
          disabled={left < params.step}
          onPress={() => stepBy(1)}
        />
        {oneRow && figure}
      </View>
      {showsLeft && (
        <View aria-hidden style={styles.remainder}>
          <Pill
            tone={leftNow === 0 ? "success" : "brand"}
            label={remainderText(phrases, leftNow, params)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  grow: { flex: 1 },
  name: { paddingStart: space.xs },
  nameBeside: { width: "30%" },
  figure: { minWidth: 48, alignItems: "center" },
  remainder: { position: "absolute", top: -space.lg, end: 64 },
  small: { width: 40, height: 40 },
  large: { width: 64, height: 64 },
});
