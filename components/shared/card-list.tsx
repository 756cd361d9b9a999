import { chunk } from "es-toolkit/array";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";

import { space } from "@/constants/tokens";
import { useLayout } from "@/hooks/use-layout";
import { usePageMargins } from "@/hooks/use-page-margins";

interface CardListProps<Item> extends Pick<FlatListProps<Item>, "onEndReached" | "refreshControl"> {
  readonly items: readonly Item[];
  readonly renderCard: (item: Item) => ReactElement;
  readonly header: ReactNode;
  readonly empty: ReactNode;
}

const LEAST_CARD_HEIGHT = 110;

/** A screen's list of cards: one column on a phone, two on a tablet. It draws only what is near. */
export function CardList<Item extends { readonly id: string }>(props: CardListProps<Item>) {
  const { items, renderCard, header, empty, ...list } = props;
  const { width, height, isTablet } = useLayout();
  const margins = usePageMargins();
  const columns = isTablet ? 2 : 1;
  const halfWidth = (width - 2 * margins.paddingHorizontal - space.md) / 2;
  // Changing `numColumns` needs a remount, which would close a dialog in the header.
  const rows = useMemo(() => chunk(items, columns), [items, columns]);
  return (
    <FlatList
      {...list}
      data={rows}
      keyExtractor={(row) => row.map(({ id }) => id).join()}
      renderItem={({ item: row }) => (
        <View style={isTablet && styles.row}>
          {row.map((item) => (
            <View key={item.id} style={[styles.cell, isTablet && { width: halfWidth }]}>
              {renderCard(item)}
            </View>
          ))}
        </View>
      )}
      initialNumToRender={Math.ceil(height / LEAST_CARD_HEIGHT)}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      contentContainerStyle={[styles.content, margins]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: space.md },
  row: { flexDirection: "row", gap: space.md },
  cell: { paddingTop: space.md, flexShrink: 1 },
  empty: { flexGrow: 1, justifyContent: "center", paddingBottom: space.xxxl },
});
