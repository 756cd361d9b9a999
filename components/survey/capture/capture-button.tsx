import { StyleSheet } from "react-native";

import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { iconSize, radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface CaptureButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly hint: string;
  /** Without it, the button is an empty frame. */
  readonly solid: boolean;
  readonly onPress: () => void;
}

/** The large button that opens the camera or starts the search for the location. */
export function CaptureButton({ icon, label, hint, solid, onPress }: CaptureButtonProps) {
  const { colors } = useTheme();
  const ink = solid ? colors.onFill : colors.link;
  const look = solid
    ? { backgroundColor: colors.fill, borderColor: colors.fillOutline }
    : [styles.frame, { backgroundColor: colors.card, borderColor: colors.accent }];
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.block, look]}>
      <Icon name={icon} size={solid ? iconSize.hero : iconSize.tile} color={ink} />
      <Text variant={solid ? "heading" : "strong"} center color={ink}>
        {label}
      </Text>
      <Text variant="support" center color={ink}>
        {hint}
      </Text>
    </Touchable>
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
  frame: { minHeight: 0, padding: space.lg, borderStyle: "dashed" },
});

export const captureBlockStyle = styles.block;
