import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";

interface TwoPanesProps {
  readonly first: ReactNode;
  readonly second: ReactNode;
}

/** Side by side on a tablet, one under the other on a phone. */
export function TwoPanes({ first, second }: TwoPanesProps) {
  const { isTablet } = useLayout();
  const pane = [styles.pane, isTablet && styles.half];
  return (
    <View style={[styles.panes, isTablet && styles.row]}>
      <View style={pane}>{first}</View>
      <View style={pane}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { gap: space.xl },
  row: { flexDirection: "row" },
  pane: { gap: space.xl },
  half: { flex: 1 },
});
