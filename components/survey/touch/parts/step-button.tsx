import { Pressable, StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui";
import { iconSize, opacity, radius, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface StepButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly disabled: boolean;
  readonly tonal?: boolean;
  readonly onPress: () => void;
}

/** An `IconButton` clips its ripple and fades when disabled. Forty of those slow a drag down. */
export function StepButton({ icon, label, disabled, tonal, onPress }: StepButtonProps) {
  const { brand, neutral, controlOutline, track } = useTheme().colors;
  const fill = { backgroundColor: disabled ? neutral.fill : brand.fill };
  const faint = tonal ? controlOutline : track;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, tonal && fill, pressed && styles.pressed]}
    >
      <Icon name={icon} size={iconSize.bar} color={disabled ? faint : brand.ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: target.min,
    height: target.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  pressed: { opacity: opacity.pressed },
});
