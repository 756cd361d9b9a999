import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Draggable } from "@/components/gestures/draggable";
import { DropZone } from "@/components/gestures/drop-zone";
import { Icon, Text, Touchable } from "@/components/ui";
import { radius, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import type { PlacedItem } from "./board.types";
import { TRAY_GAP, type TrayLayout } from "./tray-layout";
import { TrayTile } from "./tray-tile";

const TRAY = "tray";

interface TrayProps {
  readonly items: readonly OptionView[];
  readonly layout: TrayLayout;
  readonly chosen: string | null;
  readonly onChoose: (code: string) => void;
  /** These keep a tile, which shows their value and explains their mark. */
  readonly placed?: readonly PlacedItem[];
  readonly flagged?: readonly string[];
}

/** The tray has pages and never scrolls, since a swipe on a tile must drag that tile. */
export function Tray({ items, layout, chosen, onChoose, placed = [], flagged = [] }: TrayProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const { perPage } = layout;
  const pages = Math.ceil(items.length / perPage);

  // Placing an item returns to the first page, where the next ones have moved up.
  const [turned, setTurned] = useState({ page: 0, placed: 0 });
  const page = turned.placed === placed.length && turned.page < pages ? turned.page : 0;
  const standOf = ({ code }: OptionView) => placed.find(({ item }) => item.code === code);
  const isPlaced = (item: OptionView) => standOf(item) !== undefined;
  const queue =
    pages > 1 ? [...items.filter((item) => !isPlaced(item)), ...items.filter(isPlaced)] : items;

  return (
    <DropZone
      zone={TRAY}
      style={[styles.tray, { minHeight: layout.height, backgroundColor: colors.cardTint }]}
      testID="tray"
    >
      <View style={styles.tiles}>
        {queue.slice(page * perPage, (page + 1) * perPage).map((item) => (
          <Draggable
            key={item.code}
            item={item.code}
            label={isPlaced(item) ? phrases("placedItem", { label: item.label }) : item.label}
            selected={item.code === chosen}
            scrolls={isPlaced(item)}
            onPress={() => onChoose(item.code)}
          >
            <TrayTile
              item={item}
              layout={layout}
              chosen={item.code === chosen}
              stand={standOf(item)}
              flagged={flagged.includes(item.code)}
            />
          </Draggable>
        ))}
      </View>
      {pages > 1 && (
        <Touchable
          aria-label={phrases("moreItems", { page: page + 1, pages })}
          onPress={() => setTurned({ page: (page + 1) % pages, placed: placed.length })}
          style={[styles.pager, { backgroundColor: colors.card }]}
        >
          <Icon name="chevron-forward" color={colors.link} />
          <Text variant="pill" tabular center color={colors.link} maxFontSizeMultiplier={1.2}>
            {`${page + 1}/${pages}`}
          </Text>
        </Touchable>
      )}
    </DropZone>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: "row", gap: TRAY_GAP, padding: TRAY_GAP, borderRadius: radius.card },
  tiles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
    justifyContent: "center",
    gap: TRAY_GAP,
  },
  pager: {
    width: target.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
  },
});
