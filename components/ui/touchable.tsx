import type { Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { opacity } from "@/constants/tokens";

import { singleTap } from "./double-tap-guard";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  readonly onPress: () => unknown;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<View>;
}

/** Anything tappable that dims while pressed. Light enough for every cell of a grid. */
export function Touchable({ role = "button", disabled, style, onPress, ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={singleTap(onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
