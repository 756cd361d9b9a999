import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from "react-native";

import { typography, type TextVariant } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly muted?: boolean;
  readonly color?: string;
  readonly center?: boolean;
  /** Digits of equal width, for figures that change or line up. */
  readonly tabular?: boolean;
}

export function Text({
  variant = "body",
  muted,
  color,
  center,
  tabular,
  style,
  ...rest
}: TextProps) {
  const { colors, fontFamily } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        variants[variant],
        fontFamily !== undefined && typography[variant].fontWeight === "700" && styles.loadedBold,
        center ? styles.center : styles.start,
        tabular && styles.tabular,
        { color: color ?? (muted ? colors.textMuted : colors.text), fontFamily },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // Phones mirror "left" in a right-to-left layout. Browsers don't, but begin at the start anyway.
  start: Platform.select({ web: {}, default: { textAlign: "left" } }),
  // From 700 up, Android swaps a font that was loaded at run time for the system's.
  loadedBold: Platform.select({ android: { fontWeight: "600" }, default: {} }),
  center: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
