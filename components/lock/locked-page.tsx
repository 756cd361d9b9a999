import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useRunnerMargins } from "@/components/runner/use-runner-margins";
import { space } from "@/constants/tokens";

import { UnlockButton } from "./unlock-button";

/** A whole screen for a locked device while no interview is open. */
export function LockedPage({ children }: { readonly children: ReactNode }) {
  const { side, insets } = useRunnerMargins();
  return (
    <>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {
            paddingHorizontal: side,
            paddingTop: insets.top + space.xl,
            paddingBottom: insets.bottom + space.xl,
          },
        ]}
      >
        {children}
      </ScrollView>
      <View
        style={[
          styles.corner,
          { top: insets.top + space.xs, end: Math.max(insets.left, insets.right) + space.xs },
        ]}
      >
        <UnlockButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  corner: { position: "absolute" },
});
