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
  /** Counts every tap, however quickly they follow each other. */
  readonly repeats?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<View>;
}

/** Anything tappable that dims while pressed. Light enough for every cell of a grid. */
export function Touchable(props: TouchableProps) {
  const { role = "button", disabled, repeats, style, onPress, ...rest } = props;
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={repeats ? () => onPress() : singleTap(onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
