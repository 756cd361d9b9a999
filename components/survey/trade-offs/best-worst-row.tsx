import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView, ParamsOf } from "@/lib/engine";

import { choiceLook } from "../choice-mark";
import { Thumbnail } from "../thumbnail";

export type End = "best" | "worst";

export const END_ICONS = { best: "thumbs-up", worst: "thumbs-down" } as const;

export function useEndLabels({ bestLabel, worstLabel }: ParamsOf<"best_worst">) {
  const phrases = usePhrases();
  return { best: bestLabel ?? phrases("most"), worst: worstLabel ?? phrases("least") };
}

interface BestWorstRowProps {
  readonly option: OptionView;
  readonly chosenAs: End | undefined;
  readonly endLabels: Record<End, string>;
  readonly endWidth: number;
  readonly height: number;
  readonly onChoose: (end: End) => void;
}

export function BestWorstRow({
  option,
  chosenAs,
  endLabels,
  endWidth,
  height,
  onChoose,
}: BestWorstRowProps) {
  const { colors } = useTheme();

  function endButton(end: End) {
    const chosen = chosenAs === end;
    const paint = chosen
      ? { backgroundColor: colors.accent, borderColor: colors.accent }
      : { borderColor: colors.controlOutline };
    return (
      <Touchable
        role="radio"
        aria-label={`${endLabels[end]}: ${option.label}`}
        aria-checked={chosen}
        onPress={() => onChoose(end)}
        style={[styles.end, { width: endWidth }]}
      >
        <View style={[styles.mark, paint]}>
          <Icon
            name={chosen ? END_ICONS[end] : `${END_ICONS[end]}-outline`}
            size={iconSize.small}
            color={chosen ? colors.onAccent : colors.textMuted}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, { minHeight: height }, choiceLook(colors, chosenAs !== undefined)]}>
      {endButton("best")}
      <View style={styles.option}>
        {option.imageRef !== undefined && (
          <Thumbnail fileRef={option.imageRef} size={height - space.sm} />
        )}
        <Text
          color={chosenAs ? colors.onSelected : colors.text}
          center={!option.imageRef}
          style={styles.label}
        >
          {option.label}
        </Text>
      </View>
      {endButton("worst")}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", borderRadius: radius.card, borderWidth: stroke.control },
  // The target includes the row's edge, so that it is as high as the row.
  end: { alignItems: "center", justifyContent: "center", margin: -stroke.control },
  mark: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: stroke.control,
  },
  option: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { flex: 1 },
});
