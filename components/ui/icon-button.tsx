import { StyleSheet } from "react-native";

import { iconSize, radius, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  readonly icon: IconName;
  /** What a screen reader says. */
  readonly label: string;
  readonly variant?: "plain" | "tonal" | "filled";
  readonly color?: string;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color,
  style,
  ...rest
}: IconButtonProps) {
  const { colors } = useTheme();
  const ink = { plain: colors.text, tonal: colors.brand.ink, filled: colors.onFill }[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.button,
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
    </Touchable>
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
});
