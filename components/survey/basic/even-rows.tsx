import { chunk } from "es-toolkit/array";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { target } from "@/constants/tokens";

interface EvenRowsProps {
  readonly perRow: number;
  readonly gap: number;
  /** A last row that is not full stands at the end of the line, not at its start. */
  readonly lastAtEnd?: boolean;
  readonly children: readonly ReactNode[];
}

/** How many of `count` things fit side by side, spread so that the rows are about equally full. */
export function balancedPerRow(count: number, width: number, least: number, gap: number): number {
  const most = Math.max(1, Math.floor((width + gap) / (least + gap)));
  return Math.ceil(count / Math.ceil(count / most));
}

/**
 * How many points of a scale stand in a row. A wrapped scale biases answers, so the points give up
 * their gaps and get narrower before they wrap. `content` is the width that a point's label needs.
 */
export function pointsPerRow(count: number, width: number, content: number, gap: number): number {
  if (count * Math.max(target.point, content) <= width) return count;
  return balancedPerRow(count, width, Math.max(target.min, content), gap);
}

/** Cells of one width, in rows. The last row keeps that width too. */
export function EvenRows({ perRow, gap, lastAtEnd, children }: EvenRowsProps) {
  if (perRow <= 1) return children;
  return chunk(children, perRow).map((cells, row) => (
    <View key={row} style={[styles.row, { gap }]}>
      {Array.from({ length: perRow }, (_, place) => (
        <View key={place} style={styles.cell}>
          {cells[lastAtEnd ? place - perRow + cells.length : place]}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: "row" }, cell: { flex: 1 } });
