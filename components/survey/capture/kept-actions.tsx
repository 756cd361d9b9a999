import { StyleSheet, View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { space } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";

interface KeptActionsProps {
  readonly redo: ButtonProps;
  readonly remove: ButtonProps;
}

/** The two equal buttons under a recording or a photo. */
export function KeptActions({ redo, remove }: KeptActionsProps) {
  const inRow = !useLayout().hasLargeText;
  const style = inRow && styles.half;
  return (
    <View style={[styles.actions, inRow && styles.row]}>
      <Button {...redo} compact variant="tonal" style={style} />
      <Button {...remove} compact variant="dangerTonal" icon="trash-outline" style={style} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  row: { flexDirection: "row" },
  half: { flex: 1 },
});
