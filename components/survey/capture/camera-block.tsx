import { StyleSheet, View } from "react-native";

import { Spinner, Text } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";

import { captureBlockStyle, CaptureButton } from "./capture-button";

interface CameraBlockProps {
  readonly taken: number;
  readonly maxPhotos: number;
  readonly onPress: () => void;
}

/** Solid while the question has no photo, and an empty frame for each further one. */
export function CameraBlock({ taken, maxPhotos, onPress }: CameraBlockProps) {
  const phrases = usePhrases();
  const first = taken === 0;
  return (
    <CaptureButton
      solid={first}
      icon={first ? "camera" : "camera-outline"}
      label={phrases(first ? "photoTake" : "photoAdd")}
      hint={
        first
          ? phrases("photoTakeHint", { count: maxPhotos })
          : phrases("photoCount", { number: taken, total: maxPhotos })
      }
      onPress={onPress}
    />
  );
}

export function CameraBusy() {
  const phrases = usePhrases();
  const { colors } = useTheme();
  return (
    <View
      style={[
        captureBlockStyle,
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
  busy: { gap: space.md },
});
