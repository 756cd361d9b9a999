import { StyleSheet, View } from "react-native";

import { DropZone } from "@/components/gestures/drop-zone";
import { Icon, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { ItemPicture } from "../parts/item-picture";
import type { CardLayout } from "./association-layout";

const WIDEST_STICKER = 84;

/** The prefix keeps a card's zone apart from the tray's, whatever the card's code is. */
export const zoneOf = (card: OptionView) => `card:${card.code}`;

interface AssociationCardProps {
  readonly card: OptionView;
  readonly layout: CardLayout;
  readonly brands: readonly OptionView[];
  /** The brand that a tap would put on or take off. */
  readonly inHand: OptionView | undefined;
  readonly flagged: boolean;
  /** Waits for a brand to be tapped. */
  readonly open: boolean;
  readonly onOpen: () => void;
  readonly onToggle: (brand: string) => void;
}

export function AssociationCard(props: AssociationCardProps) {
  const { card, brands, inHand, flagged, open, onOpen, onToggle } = props;
  const { width, pictureHeight } = props.layout;
  const phrases = usePhrases();
  const { colors } = useTheme();
  const inviting = open || inHand !== undefined;
  const calmEdge = open ? colors.accent : colors.outline;
  const paint = {
    backgroundColor: open ? colors.selected : colors.card,
    borderColor: flagged ? colors.danger.ink : calmEdge,
  };
  const tap = inHand
    ? ({
        role: "checkbox",
        "aria-label": `${card.label}: ${inHand.label}`,
        "aria-checked": brands.includes(inHand),
        onPress: () => onToggle(inHand.code),
      } as const)
    : { "aria-label": card.label, "aria-expanded": open, onPress: onOpen };
  return (
    <DropZone
      tinted
      zone={zoneOf(card)}
      style={[styles.card, paint, { width }]}
      testID={`card-${card.code}`}
    >
      <Touchable {...tap}>
        {card.imageRef ? <ItemPicture item={card} style={{ height: pictureHeight }} /> : null}
        <Text
          variant={card.imageRef ? "label" : "strong"}
          center
          style={!card.imageRef && styles.nameAlone}
        >
          {card.label}
        </Text>
        {brands.length === 0 && (
          <View
            style={[styles.slot, { borderColor: inviting ? colors.accent : colors.controlOutline }]}
          >
            <Icon name="add" color={inviting ? colors.accent : colors.textMuted} />
          </View>
        )}
      </Touchable>
      <View style={styles.brands}>
        {brands.map((brand) => (
          <BrandSticker
            key={brand.code}
            brand={brand}
            cardWidth={width}
            label={phrases("takeOffCard", { label: brand.label, card: card.label })}
            onPress={() => onToggle(brand.code)}
          />
        ))}
      </View>
    </DropZone>
  );
}

interface BrandStickerProps {
  readonly brand: OptionView;
  readonly cardWidth: number;
  readonly label: string;
  readonly onPress: () => void;
}

/** A brand with a picture shows no name, so that several fit before the card has to grow. */
function BrandSticker({ brand, cardWidth, label, onPress }: BrandStickerProps) {
  const { colors } = useTheme();
  const width = Math.min(WIDEST_STICKER, Math.floor(cardWidth / 2) - space.sm);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.sticker, !brand.imageRef && styles.grow, { backgroundColor: colors.selected }]}
    >
      {brand.imageRef ? (
        <>
          <ItemPicture item={brand} style={{ width, height: target.min }} />
          <View style={[styles.corner, { backgroundColor: colors.fill }]}>
            <Icon name="close" size={iconSize.pill} color={colors.onFill} />
          </View>
        </>
      ) : (
        <View style={styles.written}>
          <Text variant="label" color={colors.onSelected} style={styles.brandName}>
            {brand.label}
          </Text>
          <Icon name="close" size={iconSize.small} color={colors.onSelected} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, borderRadius: radius.card, borderWidth: stroke.control },
  nameAlone: { paddingVertical: 13 },
  slot: {
    height: target.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    borderWidth: stroke.card,
    borderStyle: "dashed",
  },
  brands: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.xs,
  },
  sticker: {
    maxWidth: "100%",
    minHeight: target.min,
    justifyContent: "center",
    borderRadius: radius.small,
  },
  written: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  grow: { flexGrow: 1 },
  brandName: { flexGrow: 1, flexShrink: 1 },
  corner: { position: "absolute", top: 0, end: 0, padding: 1, borderRadius: radius.round },
});
