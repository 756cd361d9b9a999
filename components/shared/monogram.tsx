import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { solidColors } from "@/constants/project-palette";
import { radius, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface MonogramProps {
  readonly name: string;
  /** The app's own when left out. */
  readonly color?: string | null;
  readonly round?: boolean;
}

/** The first letter of a project or a person, on a solid colour. */
export function Monogram({ name, color, round }: MonogramProps) {
  const { colors } = useTheme();
  const { fill, onFill } = color ? solidColors(color) : colors;
  const [initial = ""] = name.trim();
  return (
    <View aria-hidden style={[styles.tile, round && styles.round, { backgroundColor: fill }]}>
      <Text variant="figure" color={onFill} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: target.min,
    height: target.min,
    borderRadius: radius.card,
    alignItems: "center",
    justifyContent: "center",
  },
  round: { borderRadius: radius.round },
});
