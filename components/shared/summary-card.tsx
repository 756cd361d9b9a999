import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface SummaryCardProps {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The tinted card at the top of a screen. */
export function SummaryCard({ style, children }: SummaryCardProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.selected, colors.pageTint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, { borderColor: colors.outline }, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.dialog, borderWidth: stroke.card },
});
