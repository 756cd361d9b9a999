import { StyleSheet, View } from "react-native";

import { DropZone } from "@/components/gestures/drop-zone";
import { Icon, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { usePhrases } from "../../survey-context";
import { ItemPicture } from "../parts/item-picture";

/** A card's zone can never be taken for the tray, whatever its code. */
export const zoneOf = (card: OptionView) => `card:${card.code}`;

interface AssociationCardProps {
  readonly card: OptionView;
  readonly width: number;
  readonly brands: readonly OptionView[];
  /** The brand that a tap would put on or take off. */
  readonly inHand: OptionView | undefined;
  readonly flagged: boolean;
  readonly onToggle: (brand: string) => void;
}

export function AssociationCard({
  card,
  width,
  brands,
  inHand,
  flagged,
  onToggle,
}: AssociationCardProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const calmEdge = brands.length > 0 ? colors.accent : colors.outline;
  const paint = {
    backgroundColor: colors.card,
    borderColor: flagged ? colors.danger.ink : calmEdge,
  };
  return (
    <DropZone
      zone={zoneOf(card)}
      style={[styles.card, paint, { width }]}
      testID={`card-${card.code}`}
    >
      <View>
        {card.imageRef ? <ItemPicture item={card} style={styles.picture} /> : null}
        <Text variant="label" center style={styles.name}>
          {card.label}
        </Text>
        {brands.length === 0 && (
          <View
            style={[styles.slot, { borderColor: inHand ? colors.accent : colors.controlOutline }]}
          >
            <Icon name="add" color={inHand ? colors.accent : colors.textMuted} />
          </View>
        )}
        {inHand && (
          <Touchable
            role="checkbox"
            aria-label={`${card.label}: ${inHand.label}`}
            aria-checked={brands.includes(inHand)}
            onPress={() => onToggle(inHand.code)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {brands.map((brand) => (
        <Touchable
          key={brand.code}
          aria-label={phrases("takeOffCard", { label: brand.label, card: card.label })}
          onPress={() => onToggle(brand.code)}
          style={[styles.brand, { backgroundColor: colors.selected }]}
        >
          {brand.imageRef ? <ItemPicture item={brand} style={styles.logo} /> : null}
          <Text variant="label" color={colors.onSelected} style={styles.brandName}>
            {brand.label}
          </Text>
          <Icon name="close" size={iconSize.small} color={colors.onSelected} />
        </Touchable>
      ))}
    </DropZone>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: 6, borderRadius: radius.card, borderWidth: stroke.control },
  picture: { aspectRatio: 4 / 3 },
  name: { paddingVertical: 6 },
  slot: {
    height: target.min,
    marginTop: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    borderWidth: stroke.card,
    borderStyle: "dashed",
  },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: target.min,
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
  },
  logo: { width: 28, height: 28 },
  brandName: { flex: 1 },
});
