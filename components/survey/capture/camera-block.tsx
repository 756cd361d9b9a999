import { StyleSheet, View } from "react-native";

import { Icon, Spinner, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { usePhrases } from "../survey-context";

interface CameraBlockProps {
  readonly maxPhotos: number;
  readonly onPress: () => void;
}

/** The one large target of a question that has no photo yet. */
export function CameraBlock({ maxPhotos, onPress }: CameraBlockProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={phrases("photoTake")}
      onPress={() => onPress()}
      style={[styles.block, { backgroundColor: colors.fill, borderColor: colors.fillOutline }]}
    >
      <Icon name="camera" size={iconSize.hero} color={colors.onFill} />
      <Text variant="heading" center color={colors.onFill}>
        {phrases("photoTake")}
      </Text>
      <Text variant="support" center color={colors.onFill}>
        {phrases("photoTakeHint", { count: maxPhotos })}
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
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: 168,
    padding: space.xl,
    borderRadius: radius.dialog,
    borderWidth: stroke.control,
  },
  busy: { gap: space.md },
});
