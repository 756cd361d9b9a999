import { StyleSheet, View } from "react-native";

import { IconBadge, Spinner, Text, type IconName } from "@/components/ui";
import { iconSize, radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { usePhrases } from "../../survey-context";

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
    <View style={[styles.cover, { backgroundColor: colors.card, borderColor: colors.outline }]}>
      {icon ? (
        <IconBadge large icon={icon} />
      ) : (
        <Spinner size={iconSize.tile} label={phrases("stimulusLoading")} color={colors.accent} />
      )}
      {text && (
        <Text variant="label" muted center>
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
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: stroke.card,
  },
});
