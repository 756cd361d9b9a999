import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/palette.types";
import { iconSize, radius } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Icon, type IconName } from "./icon";

interface IconBadgeProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly large?: boolean;
}

/** An icon on a tinted, rounded square. */
export function IconBadge({ icon, tone = "brand", large }: IconBadgeProps) {
  const { ink, fill } = useTheme().colors[tone];
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor: fill }]}>
      <Icon name={icon} size={large ? iconSize.tile : iconSize.medium} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: radius.field,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: 62, height: 62, borderRadius: radius.tile },
});
