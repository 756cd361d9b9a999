import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { iconSize, opacity, radius, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { singleTap } from "./double-tap-guard";
import { Icon, type IconName } from "./icon";
import type { TouchableProps } from "./touchable";

interface IconButtonProps extends Pick<TouchableProps, "style" | "testID" | "aria-expanded"> {
  readonly icon: IconName;
  /** What a screen reader says. */
  readonly label: string;
  readonly onPress: () => void;
  /** Each of several quick taps counts, as on a button that adds a point. */
  readonly repeats?: boolean;
  readonly disabled?: boolean;
  readonly variant?: "plain" | "tonal" | "filled";
  readonly color?: string;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = "plain", color, onPress, repeats, style, ...rest } = props;
  const { colors } = useTheme();
  const ink = { plain: colors.text, tonal: colors.brand.ink, filled: colors.onFill }[variant];
  return (
    <TouchableRipple
      {...rest}
      borderless
      role="button"
      aria-label={label}
      onPress={repeats ? () => onPress() : singleTap(onPress)}
      style={[
        styles.button,
        rest.disabled && styles.disabled,
        variant === "tonal" && { backgroundColor: colors.brand.fill },
        variant === "filled" && {
          backgroundColor: colors.fill,
          borderColor: colors.fillOutline,
          borderWidth: stroke.control,
        },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize.bar} color={color ?? ink} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: target.min,
    height: target.min,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: opacity.disabled },
});
