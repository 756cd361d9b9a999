import { StyleSheet, View } from "react-native";

import { Icon, Spinner, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

interface CameraBlockProps {
  readonly taken: number;
  readonly maxPhotos: number;
  readonly onPress: () => void;
}

/** Solid while the question has no photo, and an empty frame for each further one. */
export function CameraBlock({ taken, maxPhotos, onPress }: CameraBlockProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const first = taken === 0;
  const label = phrases(first ? "photoTake" : "photoAdd");
  const ink = first ? colors.onFill : colors.link;
  const look = first
    ? { backgroundColor: colors.fill, borderColor: colors.fillOutline }
    : [styles.further, { backgroundColor: colors.card, borderColor: colors.accent }];
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.block, look]}>
      <Icon
        name={first ? "camera" : "camera-outline"}
        size={first ? iconSize.hero : iconSize.tile}
        color={ink}
      />
      <Text variant={first ? "heading" : "strong"} center color={ink}>
        {label}
      </Text>
      <Text variant="support" center color={ink}>
        {first
          ? phrases("photoTakeHint", { count: maxPhotos })
          : phrases("photoCount", { number: taken, total: maxPhotos })}
      </Text>
    </Touchable>
  );
}

export function CameraBusy() {
  const phrases = usePhrases();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.block,
        styles.busy,
        { backgroundColor: colors.cardTint, borderColor: colors.outline },
      ]}
    >
      <Spinner size={iconSize.tile} label={phrases("photoBusy")} color={colors.accent} />
      <Text aria-hidden variant="support" center muted>
        {phrases("photoBusy")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: 168,
    padding: space.xl,
    borderRadius: radius.dialog,
    borderWidth: stroke.control,
  },
  further: { minHeight: 0, padding: space.lg, borderStyle: "dashed" },
  busy: { gap: space.md },
});
