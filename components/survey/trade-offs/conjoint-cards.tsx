import { Image } from "expo-image";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { usePhrases, useStimulusUri } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { ParamsOf } from "@/lib/engine";
import type { Card } from "@/lib/engine/question-types/trade-offs/conjoint-cards";

import { choiceLook, ChoiceMark } from "../choice-mark";
import type { ConjointLayout } from "./conjoint-layout";

type Attribute = ParamsOf<"conjoint">["attributes"][number];

interface ConjointCardsProps {
  readonly attributes: readonly Attribute[];
  readonly cards: readonly { readonly number: number; readonly levels: Card }[];
  readonly chosen: number | undefined;
  readonly layout: ConjointLayout;
  /** Left out in the review. */
  readonly onChoose?: (number: number) => void;
}

const levelOf = (attribute: Attribute, levels: Card) =>
  attribute.levels.find(({ code }) => code === levels[attribute.code]);

function LevelPicture({ fileRef, height }: { readonly fileRef: string; readonly height: number }) {
  return (
    <Image
      source={useStimulusUri(fileRef)}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="contain"
      style={[styles.picture, { height }]}
    />
  );
}

/**
 * Cards side by side. Their contents are laid out row by row, so that each attribute lines up across
 * the cards however its texts wrap. The cards' frames lie behind the rows and take the taps.
 */
export function ConjointCards({ attributes, cards, chosen, layout, onChoose }: ConjointCardsProps) {
  const { cardWidth: width, labelWidth, gap, padding, pictureHeight, textVariant } = layout;
  const { colors } = useTheme();
  const phrases = usePhrases();
  const lead = labelWidth > 0 ? labelWidth + gap : 0;

  const frames = cards.map(({ number, levels }) => {
    const isChosen = number === chosen;
    const facts = attributes.map(
      (attribute) => `${attribute.label}: ${levelOf(attribute, levels)?.label}`,
    );
    const frame = {
      role: "radio",
      "aria-label": [phrases("cardName", { number }), ...facts].join(", "),
      "aria-checked": isChosen,
      style: [
        styles.frame,
        { width, paddingBottom: padding + space.xs },
        choiceLook(colors, isChosen),
      ],
      children: <ChoiceMark chosen={isChosen} />,
    } satisfies ViewProps;
    return onChoose ? (
      <Touchable key={number} {...frame} onPress={() => onChoose(number)} />
    ) : (
      <View key={number} accessible aria-disabled {...frame} />
    );
  });

  const rows = attributes.map((attribute, place) => (
    <View key={attribute.code} style={[styles.row, { gap }]}>
      {labelWidth > 0 && (
        <Text
          variant={textVariant === "strong" ? "support" : "caption"}
          muted
          style={[styles.label, { width: labelWidth, paddingVertical: padding }]}
        >
          {attribute.label}
        </Text>
      )}
      {cards.map(({ number, levels }) => {
        const level = levelOf(attribute, levels);
        return (
          <View key={number} style={{ width, paddingHorizontal: padding + space.xxs }}>
            <View
              style={[
                styles.cell,
                { paddingVertical: padding, borderColor: colors.outline },
                place > 0 && styles.ruled,
              ]}
            >
              {level?.imageRef !== undefined && (
                <LevelPicture fileRef={level.imageRef} height={pictureHeight} />
              )}
              {labelWidth === 0 && !level?.imageRef && (
                <Text variant="caption" muted center>
                  {attribute.label}
                </Text>
              )}
              <Text
                variant={textVariant}
                color={number === chosen ? colors.onSelected : colors.text}
                center
              >
                {level?.label}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  ));

  return (
    <View style={styles.cards}>
      <View style={[StyleSheet.absoluteFill, styles.row, { gap, paddingStart: lead }]}>
        {frames}
      </View>
      <View
        aria-hidden
        style={[styles.rows, { paddingTop: space.xxs, paddingBottom: layout.markHeight }]}
      >
        {rows}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { alignSelf: "center" },
  frame: {
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: radius.card,
    borderWidth: stroke.control,
  },
  rows: { pointerEvents: "none" },
  row: { flexDirection: "row" },
  label: { alignSelf: "flex-end" },
  cell: { flexGrow: 1 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  picture: { width: "100%", marginBottom: space.xxs, borderRadius: radius.small },
});
