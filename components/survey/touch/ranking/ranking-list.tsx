import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { NestedReorderableList } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { useDragEcho } from "@/components/gestures/use-drag-echo";
import { duration, space } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";
import { createSignal } from "@/utils/signal";

import { RankColumn, type RowHeights } from "./rank-column";
import { RankingRow } from "./ranking-row";
import { useListGrip } from "./row-handle";

/** A row shows by itself that it is lifted. */
const LIFTED = { opacity: 1, transform: [] };
/** The list reports no reorder for a row that is let go exactly on its new place. */
const LATEST_LANDING_MS = 4 * duration.fade;

interface RankingListProps {
  readonly order: OptionView[];
  readonly ranked: boolean;
  /** A list up to this high fits the page without scrolling. */
  readonly freeHeight: number;
  readonly onMove: (from: number, to: number) => void;
}

export function RankingList({ order, ranked, freeHeight, onMove }: RankingListProps) {
  const [chosen, setChosen] = useState<string | null>(null);
  const grip = useListGrip();
  const { cancelled, liftedIndex } = grip;
  const { noteDragEnd, isEcho } = useDragEcho();
  const [height, setHeight] = useState(Infinity);
  const [rowHeights] = useState(() => createSignal<RowHeights>(new Map()));
  // The answer is stored on release, but the list needs its old order until the row has landed.
  const [landingFrom, setLandingFrom] = useState<OptionView[] | null>(null);
  const [redraws, setRedraws] = useState(0);

  useEffect(() => {
    if (!landingFrom) return;
    const timer = setTimeout(() => {
      setLandingFrom(null);
      setRedraws((count) => count + 1);
    }, LATEST_LANDING_MS);
    return () => clearTimeout(timer);
  }, [landingFrom]);

  const release = (from: number, to: number, dropped: boolean) => {
    // A copy, since only a change of data puts the rows back after a cancelled drag.
    setLandingFrom([...order]);
    setChosen(null);
    if (dropped) onMove(from, to);
  };
  const noteHeight = (code: string, rowHeight: number) => {
    const before = rowHeights.get();
    if (before.get(code) !== rowHeight) rowHeights.set(new Map(before).set(code, rowHeight));
  };
  const choose = (code: string) =>
    isEcho() ||
    liftedIndex.get() !== null ||
    setChosen((before) => (before === code ? null : code));

  const list = (
    <NestedReorderableList
      data={landingFrom ?? order}
      keyExtractor={({ code }) => `${redraws}:${code}`}
      renderItem={({ item }) => (
        <RankingRow
          item={item}
          index={order.findIndex(({ code }) => code === item.code)}
          count={order.length}
          chosen={item.code === chosen}
          grip={grip}
          liftsByName={height <= freeHeight}
          onHeight={noteHeight}
          onChoose={choose}
          onMove={onMove}
        />
      )}
      panGesture={grip.listPan}
      onDragStart={({ index }) => {
        "worklet";
        liftedIndex.set(index);
      }}
      onDragEnd={({ from, to }) => {
        "worklet";
        liftedIndex.set(null);
        noteDragEnd();
        if (from !== to) scheduleOnRN(release, from, to, !cancelled.get());
      }}
      onReorder={() => setLandingFrom(null)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      animationDuration={duration.fade}
      cellAnimations={LIFTED}
      initialNumToRender={order.length}
      scrollEnabled={false}
    />
  );
  return (
    <View style={styles.columns}>
      <RankColumn order={order} heights={rowHeights} counts={ranked} />
      {/* With a style of its own, the list would render every row again when one is lifted. */}
      <View style={styles.list}>{list}</View>
    </View>
  );
}

// The list clips its rows, so it reaches into the gutter to leave room for a shadow.
const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  list: { flex: 1, marginEnd: -space.sm },
});
