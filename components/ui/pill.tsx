import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Tone } from "@/constants/palette.types";
import { iconSize, radius, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface PillProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly tone?: Tone;
  readonly style?: StyleProp<ViewStyle>;
}

/** A small fact. It cannot be tapped; a Chip can. */
export function Pill({ label, icon, tone = "neutral", style }: PillProps) {
  const { ink, fill } = useTheme().colors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={iconSize.pill} color={ink} />}
      <Text variant="pill" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }: { readonly children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
