import { StyleSheet, View } from "react-native";

import { Text, unseen, type TextProps } from "@/components/ui";
import { space } from "@/constants/tokens";

const NUMBER = /\d[\d.,]*/g;

interface LiveTextProps extends Pick<
  TextProps,
  "variant" | "color" | "maxFontSizeMultiplier" | "testID"
> {
  readonly children: string;
  /** A shorter number takes the room of this many digits all the same. */
  readonly digits?: number;
}

/** For digits that change under a finger. Unseen zeros hold their place, which spares a layout. */
export function LiveText(props: LiveTextProps) {
  const { children, digits = 2, variant, color, maxFontSizeMultiplier, testID } = props;
  const type = { variant, maxFontSizeMultiplier, tabular: true };
  return (
    <View style={styles.place}>
      <Text {...type} aria-hidden style={unseen}>
        {children.replace(NUMBER, (number) => number.replace(/\d/g, "0").padStart(digits, "0"))}
      </Text>
      <Text {...type} center color={color} style={styles.shown} testID={testID}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexShrink: 1 },
  // The overhang is for a project's font whose digits differ in width.
  shown: { position: "absolute", top: 0, start: -space.xs, end: -space.xs },
});
