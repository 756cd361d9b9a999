import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface EvenRowsProps {
  readonly perRow: number;
  readonly gap: number;
  readonly children: readonly ReactNode[];
}

/** How many of `count` things fit side by side, spread so that the rows are about equally full. */
export function balancedPerRow(count: number, width: number, least: number, gap: number): number {
  const most = Math.max(1, Math.floor((width + gap) / (least + gap)));
  return Math.ceil(count / Math.ceil(count / most));
}

/** Cells of one width, in rows. The last row keeps that width too. */
export function EvenRows({ perRow, gap, children }: EvenRowsProps) {
  if (perRow <= 1) return children;
  return Array.from({ length: Math.ceil(children.length / perRow) }, (_, row) => (
    <View key={row} style={[styles.row, { gap }]}>
      {Array.from({ length: perRow }, (_, place) => (
        <View key={place} style={styles.cell}>
          {children[row * perRow + place]}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: "row" }, cell: { flex: 1 } });
