import { StyleSheet, View } from "react-native";

import { contained, Text, unseen, type TextProps } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useSignal } from "@/hooks/use-signal";
import { mapSignal, type Signal } from "@/utils/signal";

const NUMBER = /\d[\d.,]*/g;

type Look = Pick<TextProps, "variant" | "color" | "maxFontSizeMultiplier" | "testID">;

interface LiveTextProps extends Look {
  readonly text: Signal<string>;
  /** A shorter number takes the room of this many digits all the same. */
  readonly digits?: number;
}

/** For digits that change under a finger. Unseen zeros hold their place, which spares a layout. */
export function LiveText({ text, digits = 2, testID, ...look }: LiveTextProps) {
  const zeros = (number: string) => number.replace(/\d/g, "0").padStart(digits, "0");
  const shape = useSignal(mapSignal(text, (shown) => shown.replace(NUMBER, zeros) || zeros("")));
  return (
    <View style={styles.place}>
      <Text {...look} aria-hidden tabular style={unseen}>
        {shape}
      </Text>
      <Shown {...look} text={text} testID={testID} />
    </View>
  );
}

function Shown({ text, ...look }: Look & { readonly text: Signal<string> }) {
  return (
    <Text {...look} tabular center style={styles.shown}>
      {useSignal(text)}
    </Text>
  );
}

const styles = StyleSheet.create({
  place: { flexShrink: 1 },
  // The overhang is for a project's font whose digits differ in width.
  shown: {
    ...contained,
    position: "absolute",
    top: 0,
    bottom: 0,
    start: -space.xs,
    end: -space.xs,
  },
});
