import { colord } from "colord";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text, Touchable, type IconName } from "@/components/ui";
import { penColors, type MarkColor } from "@/constants/mark-colors";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { QuestionView } from "@/lib/engine";
import { MARK_COLORS } from "@/lib/engine/question-types/touch/marks";

import { letterSign } from "../parts/letter-sign";
import type { MarkLook } from "./mark.types";

export const PEN_GAP = 6;
/** What a pen's button has beside its name. */
export const PEN_EDGES = 52;

interface Pen {
  /** What a mark stores of its pen. A question without options has one pen, with no code. */
  readonly stamp: { readonly code?: string };
  readonly label: string | undefined;
  readonly color: MarkColor;
  /** More than six colours are hard to tell apart, so those pens have letters too. */
  readonly letter?: string;
}

export function useProjectInk(): MarkColor {
  const { colors } = useTheme();
  const wash = colord(colors.accent).alpha(0.25).toRgbString();
  return { solid: colors.fill, ink: colors.onFill, wash };
}

export function usePens({ options, params: { colors } }: QuestionView<"feature_mark" | "marker">) {
  const plain: Pen = { stamp: {}, label: undefined, color: useProjectInk() };
  const [heldCode, setHeldCode] = useState<string>();
  const inks = penColors(options, colors);
  const all = options.map(({ code, label }, index): Pen => ({
    stamp: { code },
    label,
    color: inks.get(code) ?? plain.color,
    letter: options.length > MARK_COLORS.length ? letterSign(index) : undefined,
  }));
  const penOf = (code: string | undefined) => all.find(({ stamp }) => stamp.code === code);
  const of = ({ code }: Pen["stamp"]) => penOf(code) ?? plain;
  return {
    all,
    held: penOf(heldCode) ?? all[0] ?? plain,
    take: (pen: Pen) => setHeldCode(pen.stamp.code),
    of,
    lookOf: (mark: Pen["stamp"]): MarkLook => ({
      shape: "disc",
      color: of(mark).color,
      letter: of(mark).letter,
      caption: of(mark).label,
    }),
  };
}

export type Pens = ReturnType<typeof usePens>;

export function PenPicker({ pens, icon }: { readonly pens: Pens; readonly icon: IconName }) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={phrases("markKinds")} style={styles.pens}>
      {pens.all.map((pen) => {
        const held = pen === pens.held;
        const { solid, ink, wash } = pen.color;
        const paint = held
          ? { backgroundColor: wash, borderColor: solid }
          : { backgroundColor: colors.card, borderColor: colors.outline };
        return (
          <Touchable
            key={pen.stamp.code}
            role="radio"
            aria-label={pen.label}
            aria-checked={held}
            onPress={() => pens.take(pen)}
            style={[styles.pen, paint]}
          >
            <View style={[styles.swatch, { backgroundColor: solid }]}>
              {pen.letter ? (
                <Text variant="pill" color={ink} maxFontSizeMultiplier={1.1}>
                  {pen.letter}
                </Text>
              ) : (
                held && <Icon name={icon} size={iconSize.pill} color={ink} />
              )}
            </View>
            <Text variant="label" style={styles.label}>
              {pen.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pens: { flexDirection: "row", flexWrap: "wrap", gap: PEN_GAP },
  pen: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: target.min,
    maxWidth: "100%",
    paddingStart: space.sm,
    paddingEnd: 10,
    borderRadius: radius.round,
    borderWidth: stroke.chosen,
  },
  swatch: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
