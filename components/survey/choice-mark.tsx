import { StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui";
import type { Palette } from "@/constants/palette.types";
import { iconSize, radius, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface ChoiceMarkProps {
  readonly chosen: boolean;
  readonly multiple?: boolean;
}

/** A radio or a checkbox, drawn with one view because a grid has hundreds. */
export function ChoiceMark({ chosen, multiple }: ChoiceMarkProps) {
  const { colors } = useTheme();
  const inside = multiple ? colors.accent : colors.card;
  return (
    <View
      style={[
        styles.mark,
        multiple ? styles.box : chosen && styles.dot,
        chosen
          ? { borderColor: colors.accent, backgroundColor: inside }
          : { borderColor: colors.controlOutline },
      ]}
    >
      {multiple && chosen && (
        <Icon name="checkmark-sharp" size={iconSize.small} color={colors.onAccent} />
      )}
    </View>
  );
}

/**
 * The background and border of anything that can be chosen. A ring thickens the border, so nothing
 * moves.
 */
export function choiceLook(colors: Palette, chosen: boolean, edge = colors.outline): ViewStyle {
  if (!chosen) return { backgroundColor: colors.card, borderColor: edge };
  return {
    backgroundColor: colors.selected,
    borderColor: colors.accent,
    boxShadow: `0 0 0 ${stroke.chosen - stroke.control}px ${colors.accent}`,
  };
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: stroke.chosen,
  },
  box: { borderRadius: 6 },
  dot: { borderWidth: 7 },
});
