import { StyleSheet } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

export type Segment = "first" | "middle" | "last";

interface AnswerTileProps {
  readonly text: string;
  readonly chosen: boolean;
  /** One of a few words that share a line. */
  readonly small?: boolean;
  /** Its place in a row of joined tiles, which share their edges. */
  readonly segment?: Segment;
  readonly onPress: () => void;
}

/** Figures are large already. Beyond this text size, a scale from -3 to 3 would have to wrap. */
export const LARGEST_FIGURE = 1.5;

/** A tile with a number or a short word. It has no radio mark, and is filled when chosen. */
export function AnswerTile({ text, chosen, small, segment, onPress }: AnswerTileProps) {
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
        segment && [styles.segment, styles[segment], chosen && styles.inFront],
        chosen
          ? { backgroundColor: colors.fill, borderColor: colors.fillOutline }
          : { backgroundColor: colors.card, borderColor: colors.controlOutline },
      ]}
    >
      <Text
        center
        variant={small ? "label" : "figure"}
        color={chosen ? colors.onFill : colors.text}
        maxFontSizeMultiplier={small ? undefined : LARGEST_FIGURE}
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
  segment: { flexBasis: 0, minWidth: target.point, borderRadius: 0, marginStart: -stroke.control },
  first: {
    marginStart: 0,
    borderTopStartRadius: radius.field,
    borderBottomStartRadius: radius.field,
  },
  middle: {},
  last: { borderTopEndRadius: radius.field, borderBottomEndRadius: radius.field },
  inFront: { zIndex: 1 },
});
