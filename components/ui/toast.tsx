import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import type { Tone } from "@/constants/palette.types";
import { duration, maxWidth, radius, shadow, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { Icon } from "./icon";
import { toneIcons } from "./notice";
import { Text } from "./text";

interface ToastContent {
  readonly message: string;
  readonly tone: Tone;
}

/** A brief confirmation. Anything that the user must act on belongs in a Notice. */
export function showToast(message: string, tone: Tone = "success"): void {
  Toast.show({ type: "note", props: { message, tone } satisfies ToastContent });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, tone }: ToastContent) {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      style={[styles.card, { backgroundColor: colors.raised, borderColor: colors.outline }]}
    >
      <Icon name={toneIcons[tone]} color={colors[tone].ink} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  note: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

/** Toasts show in the host that was mounted last, and use the theme around it. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <View style={styles.layer}>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={insets.bottom + space.xl}
        animationConfig={{ type: "timing", duration: still ? 0 : duration.fade }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast waits below the window, where a browser would let the page scroll to it.
  layer: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: target.option,
    maxWidth: maxWidth.form,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.dialog,
    borderWidth: stroke.card,
    boxShadow: shadow.high,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
});
