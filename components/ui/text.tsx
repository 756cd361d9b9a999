import { use } from "react";
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from "react-native";

import { typography, type TextVariant } from "@/constants/tokens";
import { MirrorsTextAlignContext, useTheme } from "@/contexts/theme-context";

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly muted?: boolean;
  readonly color?: string;
  readonly center?: boolean;
  /** Against the end of the line: the right, or the left in a right-to-left language. */
  readonly atEnd?: boolean;
  /** Digits of equal width, for figures that change or line up. */
  readonly tabular?: boolean;
}

export function Text(props: TextProps) {
  const { variant = "body", muted, color, center, atEnd, tabular, style, ...rest } = props;
  const { colors, fontFamily, direction } = useTheme();
  const platformMirrors = use(MirrorsTextAlignContext);
  const swapped = direction === "rtl" && !platformMirrors;
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        variants[variant],
        fontFamily !== undefined && typography[variant].fontWeight === "700" && styles.loadedBold,
        center ? styles.center : Boolean(atEnd) === swapped ? styles.left : styles.right,
        tabular && styles.tabular,
        { color: color ?? (muted ? colors.textMuted : colors.text), fontFamily },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // Without it a browser widens a row to fit a long word, where a phone breaks the word.
  text: { minWidth: 0 },
  // From 700 up, Android swaps a font that was loaded at run time for the system's.
  loadedBold: Platform.select({ android: { fontWeight: "600" }, default: {} }),
  left: { textAlign: "left" },
  right: { textAlign: "right" },
  center: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
