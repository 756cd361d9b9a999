import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";

import { iconSize } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: string;
  readonly style?: StyleProp<TextStyle>;
}

const FOLLOWS_READING = /^(arrow|chevron)-(back|forward)/;

/** Decoration only: the control around it carries the name. Arrows follow the text direction. */
export function Icon({ name, size = iconSize.medium, color, style }: IconProps) {
  const { colors, direction } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
      style={[direction === "rtl" && FOLLOWS_READING.test(name) && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
