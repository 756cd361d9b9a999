import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { Draggable } from "@/components/gestures/draggable";
import type { Size } from "@/components/gestures/geometry";
import { IconBadge, Text } from "@/components/ui";
import { radius, shadow, space, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { ItemPicture } from "../parts/item-picture";

/** How long a new card takes to come up. */
const DEAL_MS = 280;

const LARGE_NAME_FROM = 200;
const TILTS = ["2.5deg", "-3deg"];
const DEAL = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.9 }] } },
  animationDuration: DEAL_MS,
};

interface CardStackProps {
  readonly cards: readonly OptionView[];
  readonly size: Size;
}

/** Shows only the top card. The edges of the next two show that more are coming. */
export function CardStack({ cards, size }: CardStackProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const still = useReducedMotion();
  const [top] = cards;
  const paint = { backgroundColor: colors.raised, borderColor: colors.controlOutline };
  const back = { backgroundColor: colors.cardTint, borderColor: colors.outline };
  const place = [styles.stack, { width: size.width, minHeight: size.height }];
  if (!top) {
    return (
      <View
        style={[
          place,
          styles.card,
          styles.empty,
          { backgroundColor: colors.card, borderColor: colors.outline },
        ]}
      >
        <IconBadge icon="checkmark-done" tone="success" large />
        <Text variant="support" muted center>
          {phrases("ratedCards")}
        </Text>
      </View>
    );
  }
  return (
    <View style={place}>
      {TILTS.slice(0, cards.length - 1).map((rotate) => (
        <View
          key={rotate}
          style={[StyleSheet.absoluteFill, styles.card, back, { transform: [{ rotate }] }]}
        />
      ))}
      <Draggable item={top.code} label={top.label} style={styles.grow} testID="top-card">
        <Animated.View
          key={top.code}
          style={[styles.grow, styles.card, styles.face, paint, !still && DEAL]}
        >
          {top.imageRef ? <ItemPicture item={top} style={styles.picture} /> : null}
          <Text
            variant={top.imageRef || size.width < LARGE_NAME_FROM ? "strong" : "heading"}
            center
          >
            {top.label}
          </Text>
        </Animated.View>
      </Draggable>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: "center", marginVertical: space.sm },
  grow: { flexGrow: 1 },
  card: { borderRadius: radius.tile, borderWidth: stroke.card },
  face: { justifyContent: "center", gap: space.xs, padding: space.sm, boxShadow: shadow.low },
  empty: { alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.sm },
  picture: { flexGrow: 1, minHeight: 64 },
});
