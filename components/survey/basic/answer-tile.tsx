import { StyleSheet } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface AnswerTileProps {
  readonly text: string;
  readonly chosen: boolean;
  /** One of a few words that share a line. */
  readonly small?: boolean;
  readonly onPress: () => void;
}

/** A tile with a number or a short word. It has no radio mark, and is filled when chosen. */
export function AnswerTile({ text, chosen, small, onPress }: AnswerTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={text}
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.tile,
        small && styles.small,
        chosen
          ? { backgroundColor: colors.fill, borderColor: colors.fillOutline }
          : { backgroundColor: colors.card, borderColor: colors.controlOutline },
      ]}
    >
      <Text
        center
        variant={small ? "label" : "figure"}
        color={chosen ? colors.onFill : colors.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: "center",
    minWidth: target.min,
    minHeight: target.option,
    borderRadius: radius.field,
    borderWidth: stroke.control,
  },
  small: { flexBasis: 0, paddingHorizontal: space.xs },
});
