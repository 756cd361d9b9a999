import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import type { OptionView } from "@/lib/engine";

import { ItemPicture } from "./item-picture";

interface ItemRowProps {
  readonly item: OptionView;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** Under the name. */
  readonly children?: ReactNode;
}

/** An item beside what was said about it. */
export function ItemRow({ item, leading, trailing, children }: ItemRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      {item.imageRef ? <ItemPicture item={item} style={styles.picture} /> : null}
      <View style={styles.words}>
        <Text variant="strong">{item.label}</Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  picture: { width: 56, height: 56 },
  words: { flex: 1, gap: space.xs },
});
