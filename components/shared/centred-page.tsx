import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";

import { space } from "@/constants/tokens";

interface CentredPageProps {
  /** A header above it already keeps clear of the status bar. */
  readonly underHeader?: boolean;
  readonly children: ReactNode;
}

const BELOW_HEADER: readonly Edge[] = ["left", "right", "bottom"];

/** A message in the middle of the screen. It scrolls when large text makes it too tall. */
export function CentredPage({ underHeader, children }: CentredPageProps) {
  return (
    <SafeAreaView edges={underHeader ? BELOW_HEADER : undefined} style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", padding: space.sm },
});
