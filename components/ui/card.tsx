import type { Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Touchable } from "./touchable";

interface CardProps extends ViewProps {
  readonly tinted?: boolean;
  /** Makes the whole card a button. */
  readonly onPress?: () => void;
  readonly disabled?: boolean;
  readonly ref?: Ref<View>;
}

export function Card({ tinted, onPress, disabled, style, ...rest }: CardProps) {
  const { colors } = useTheme();
  const look = [
    styles.card,
    { backgroundColor: tinted ? colors.cardTint : colors.card, borderColor: colors.outline },
    style,
  ];
  return onPress ? (
    <Touchable {...rest} onPress={() => onPress()} disabled={disabled} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card, borderWidth: stroke.card },
});
