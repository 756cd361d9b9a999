import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { LiveText } from "@/components/gestures/live-text";
import { Text } from "@/components/ui";
import { radius, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { Signal } from "@/utils/signal";

interface BadgeProps {
  /** A signal if it changes during a drag. */
  readonly text: string | Signal<string>;
  /** The project's own colour, unless given. */
  readonly color?: { readonly solid: string; readonly ink: string };
  readonly large?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A number on a disc: a rank, a value or a count. */
export function Badge({ text, color, large, style }: BadgeProps) {
  const { colors } = useTheme();
  const { solid, ink } = color ?? { solid: colors.fill, ink: colors.onFill };
  const type = {
    variant: large ? "label" : "pill",
    color: ink,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor: solid }, style]}>
      {typeof text === "string" ? (
        <Text {...type} tabular center>
          {text}
        </Text>
      ) : (
        <LiveText {...type} text={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
  large: { minWidth: 30, minHeight: 30 },
});
