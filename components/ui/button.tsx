import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import type { Palette } from "@/constants/palette.types";
import { fixedColors } from "@/constants/palettes";
import { duration, iconSize, opacity, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { singleTap } from "./double-tap-guard";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";

export type ButtonVariant = "filled" | "tonal" | "outlined" | "plain" | "danger" | "dangerTonal";

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  /** 48 high with a smaller label, for buttons inside cards and notices. */
  readonly compact?: boolean;
  /** Shows a spinner and ignores taps. */
  readonly busy?: boolean;
  readonly disabled?: boolean;
  /** Drawn behind the label, over the fill. */
  readonly backdrop?: ReactNode;
  /** Where the button sits: flex, margins, alignment. */
  readonly style?: StyleProp<ViewStyle>;
  readonly "aria-label"?: string;
  readonly testID?: string;
}

function paint(variant: ButtonVariant, colors: Palette) {
  const { clear } = fixedColors;
  switch (variant) {
    case "filled":
      return { fill: colors.fill, edge: colors.fillOutline, ink: colors.onFill };
    case "tonal":
      return { fill: colors.brand.fill, edge: clear, ink: colors.brand.ink };
    case "outlined":
      return { fill: clear, edge: colors.controlOutline, ink: colors.text };
    case "plain":
      return { fill: clear, edge: clear, ink: colors.link };
    case "danger":
      return { fill: colors.danger.ink, edge: clear, ink: colors.raised };
    case "dangerTonal":
      return { fill: colors.danger.fill, edge: clear, ink: colors.danger.ink };
  }
}

export function Button(props: ButtonProps) {
  const { onPress, style, testID, "aria-label": name, ...face } = props;
  return (
    <Pressable
      role="button"
      aria-label={name ?? face.label}
      aria-busy={face.busy}
      disabled={face.disabled || face.busy}
      onPress={singleTap(onPress)}
      style={[styles.frame, style]}
      testID={testID}
    >
      {({ pressed }) => <ButtonFace {...face} pressed={pressed} />}
    </Pressable>
  );
}

type ButtonFaceProps = Omit<ButtonProps, "onPress"> & { readonly pressed: boolean };

/** An animated view is slow to render, so this redraws only when its look changes. */
const ButtonFace = memo(function ButtonFace(props: ButtonFaceProps) {
  const { label, variant = "filled", icon, trailingIcon, compact, busy, disabled, pressed } = props;
  const { fill, edge, ink } = paint(variant, useTheme().colors);
  const still = useReducedMotion();
  const glyph = compact ? iconSize.small : iconSize.medium;
  return (
    <Animated.View
      style={[
        styles.face,
        compact && styles.compact,
        {
          backgroundColor: fill,
          borderColor: edge,
          opacity: disabled ? opacity.disabled : pressed && still ? opacity.pressed : 1,
          transform: [{ scale: pressed && !still ? 0.95 : 1 }],
          transitionProperty: "transform",
          transitionDuration: duration.press,
        },
      ]}
    >
      {props.backdrop}
      {busy ? (
        <View aria-hidden>
          <Spinner size={glyph} color={ink} />
        </View>
      ) : (
        icon && <Icon name={icon} size={glyph} color={ink} />
      )}
      <Text variant={compact ? "label" : "strong"} color={ink} center style={styles.label}>
        {label}
      </Text>
      {trailingIcon && !busy && <Icon name={trailingIcon} size={glyph} color={ink} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, maxWidth: "100%" },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: stroke.control,
    overflow: "hidden",
  },
  compact: { minHeight: target.min, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
