import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Icon, Sheet, Text, Touchable } from "@/components/ui";
import { iconSize, radius, space, stroke, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { OptionView } from "@/lib/engine";

import { choiceLook } from "../choice-mark";
import { OptionRow } from "../option-row";
import { AnswerTile } from "./answer-tile";

interface CellChoiceProps {
  readonly name: string;
  readonly options: readonly OptionView[];
  readonly chosen: string;
  readonly onChoose: (code: string) => void;
}

export function CellTiles({ name, options, chosen, onChoose }: CellChoiceProps) {
  return (
    <View role="radiogroup" aria-label={name} style={styles.tiles}>
      {options.map(({ code, label }) => (
        <AnswerTile
          small
          key={code}
          text={label}
          chosen={code === chosen}
          onPress={() => onChoose(code)}
        />
      ))}
    </View>
  );
}

export function CellPicker({ name, options, chosen, onChoose }: CellChoiceProps) {
  const { colors } = useTheme();
  const phrases = usePhrases();
  const [open, setOpen] = useState(false);
  const label = options.find(({ code }) => code === chosen)?.label;
  const ink = label === undefined ? colors.textMuted : colors.onSelected;

  function choose(code: string) {
    setOpen(false);
    onChoose(code);
  }

  return (
    <>
      <Touchable
        aria-label={`${name}: ${label ?? phrases("chooseFromList")}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[styles.picker, choiceLook(colors, label !== undefined, colors.controlOutline)]}
      >
        <Text variant="support" color={ink} style={styles.picked}>
          {label ?? phrases("chooseFromList")}
        </Text>
        <Icon name="chevron-down" size={iconSize.small} color={ink} />
      </Touchable>
      <Sheet
        visible={open}
        title={name}
        closeLabel={phrases("close")}
        onClose={() => setOpen(false)}
      >
        <View role="radiogroup" aria-label={name} style={styles.list}>
          {options.map((option) => (
            <OptionRow
              key={option.code}
              code={option.code}
              label={option.label}
              chosen={option.code === chosen}
              onChoose={choose}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: space.xs },
  picker: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    minHeight: target.option,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: stroke.control,
  },
  picked: { flexShrink: 1 },
  list: { gap: space.sm },
});
