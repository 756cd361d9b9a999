import type { ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { duration } from "@/constants/tokens";
import { useSignal } from "@/hooks/use-signal";
import { createSignal } from "@/utils/signal";

/** How far the second half of a double tap lands from the first. */
const REACH = 32;

type Corner = { readonly left: number; readonly top: number };

const covered = createSignal<Corner | null>(null);
let lastTapped: Corner | null = null;
let uncovering: ReturnType<typeof setTimeout> | undefined;

/**
 * For when a tap has put something new under the finger: a second tap there does nothing for a
 * moment. The rest of the screen keeps working, so a quick hand is never held up.
 */
export function ignoreSecondTap() {
  if (!lastTapped) return;
  covered.set(lastTapped);
  clearTimeout(uncovering);
  uncovering = setTimeout(() => covered.set(null), duration.doubleTap);
}

function noteTap({ nativeEvent }: GestureResponderEvent) {
  lastTapped = { left: nativeEvent.pageX - REACH, top: nativeEvent.pageY - REACH };
  return false;
}

function Cover() {
  const corner = useSignal(covered);
  return corner && <View testID="tap-cover" collapsable={false} style={[styles.cover, corner]} />;
}

/** Fills a window: the app's own, or a modal's. */
export function DoubleTapGuard({ children }: { readonly children: ReactNode }) {
  return (
    <View testID="tap-guard" onStartShouldSetResponderCapture={noteTap} style={styles.window}>
      {children}
      <Cover />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden" },
  cover: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});
