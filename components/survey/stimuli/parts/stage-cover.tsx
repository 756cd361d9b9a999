import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Icon, Spinner, Text, type IconName } from "@/components/ui";
import { iconSize, radius, space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

/** The radii of the decorative rings, in a square of 100. */
const RINGS = [24, 35, 46];

interface StageCoverProps {
  /** Without one, it shows that the stimulus is still loading. */
  readonly icon?: IconName;
  readonly text?: string;
}

/** Lies over a stimulus that must not be seen yet. */
export function StageCover({ icon, text }: StageCoverProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  return (
    <View style={[styles.cover, { backgroundColor: colors.selected }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          {RINGS.map((ring) => (
            <Circle key={ring} cx={50} cy={50} r={ring} fill={colors.card} fillOpacity={0.35} />
          ))}
        </Svg>
      </View>
      {icon ? (
        <Icon name={icon} size={iconSize.hero} color={colors.onSelected} />
      ) : (
        <Spinner size={iconSize.hero} label={phrases("stimulusLoading")} color={colors.accent} />
      )}
      {text && (
        <Text variant="strong" center color={colors.onSelected}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    // A little larger, or the edge of what it hides would show at the rounded corners.
    inset: -1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    overflow: "hidden",
  },
});
