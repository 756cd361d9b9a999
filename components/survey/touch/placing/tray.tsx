import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Draggable } from "@/components/gestures/draggable";
import { DropZone } from "@/components/gestures/drop-zone";
import { Icon, Text, Touchable } from "@/components/ui";
import { radius, space, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { trayLayout, type TrayRoom } from "./tray-layout";
import { TrayTile } from "./tray-tile";

export const TRAY = "tray";

interface TrayProps {
  readonly items: readonly OptionView[];
  readonly room: TrayRoom;
  readonly chosen: string | null;
  readonly onChoose: (code: string) => void;
  /** These keep a tile, so that one buried under others on the board can still be picked up. */
  readonly placed?: readonly string[];
  readonly flagged?: readonly string[];
}

/** It turns pages and never scrolls, since a swipe on a tile has to carry that tile. */
export function Tray({ items, room, chosen, onChoose, placed = [], flagged = [] }: TrayProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const layout = trayLayout(items, room, useWindowDimensions().fontScale);
  const { perPage } = layout;
  const pages = Math.ceil(items.length / perPage);

  // Placing an item returns to the first page, where the next ones have moved up.
  const [turned, setTurned] = useState({ page: 0, placed: 0 });
  const page = turned.placed === placed.length && turned.page < pages ? turned.page : 0;
  const isPlaced = ({ code }: OptionView) => placed.includes(code);
  const queue =
    pages > 1 ? [...items.filter((item) => !isPlaced(item)), ...items.filter(isPlaced)] : items;
  const [wordiest] = [...items].sort((a, b) => b.label.length - a.label.length);

  return (
    <DropZone zone={TRAY} style={[styles.tray, { backgroundColor: colors.cardTint }]} testID="tray">
      <View style={styles.tiles}>
        {Array.from({ length: Math.min(perPage, items.length) }, (_, slot) => {
          const item = queue[page * perPage + slot];
          return (
            <View key={item?.code ?? `empty ${slot}`} style={styles.slot}>
              {/* Every page is as high as the highest, so the board below never moves. */}
              {pages > 1 && wordiest && (
                <View aria-hidden style={[styles.spacer, item && { marginEnd: -layout.tileWidth }]}>
                  <TrayTile item={{ ...wordiest, imageRef: undefined }} layout={layout} />
                </View>
              )}
              {item && (
                <Draggable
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
                    placed={isPlaced(item)}
                    flagged={flagged.includes(item.code)}
                  />
                </Draggable>
              )}
            </View>
          );
        })}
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
  tray: { flexDirection: "row", gap: space.sm, padding: space.sm, borderRadius: radius.card },
  tiles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.sm,
  },
  slot: { flexDirection: "row" },
  spacer: { opacity: 0, pointerEvents: "none" },
  pager: {
    width: target.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
  },
});
