import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { haptics, Text, Touchable } from "@/components/ui";
import { radius, space, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { chosenColumns } from "@/lib/engine/question-types/basic/matrix-rows";
import { rowName } from "@/lib/engine/text/answer-text";

import { ChoiceMark } from "../choice-mark";
import { OptionRow, type OptionProps } from "../option-row";
import type { RowProps } from "./matrix.types";
import { chosenAfterTap, toggled } from "./tapped-choice";

/** The columns of one row, to choose from. */
export function MatrixChoices({ matrix, row, answer }: RowProps) {
  const { columns, layout, multiple } = matrix;
  const chosen = chosenColumns(answer);
  const name = rowName(row);
  const stacked = !layout.grid && layout.perRow === 1;
  const wraps = !stacked && layout.perRow < columns.length;
  const Cell = wraps ? PointTile : ChoiceCell;

  function choose(code: string) {
    haptics.light();
    matrix.changeRow(row.code, (before) =>
      multiple
        ? toggled(chosenColumns(before), code)
        : chosenAfterTap(code, before, !matrix.required || row.other === true),
    );
  }

  const cells = columns.map(({ code, label }, index) => {
    const choice = { code, label, multiple, chosen: chosen.includes(code) };
    return stacked ? (
      <OptionRow compact key={code} {...choice} onChoose={choose} />
    ) : (
      <Cell
        key={code}
        {...choice}
        rowName={name}
        roomy={layout.roomy}
        named={!layout.grid}
        width={layout.widths[index]}
        onChoose={choose}
      />
    );
  });
  return (
    <View
      role={multiple ? "group" : "radiogroup"}
      aria-label={name}
      style={[
        layout.grid ? styles.line : stacked ? styles.stack : styles.strip,
        wraps && styles.wrapping,
      ]}
    >
      {cells}
    </View>
  );
}

interface ChoiceCellProps extends OptionProps {
  readonly rowName: string;
  readonly roomy: boolean;
  readonly named: boolean;
  readonly width: number | undefined;
}

const asChoice = ({ code, label, chosen, multiple, rowName, onChoose }: ChoiceCellProps) =>
  ({
    role: multiple ? "checkbox" : "radio",
    "aria-label": label,
    accessibilityHint: rowName,
    "aria-checked": chosen,
    onPress: () => onChoose(code),
  }) as const;

/** In a grid, the column's heading names the choice. On a card, the choice shows the name itself. */
const ChoiceCell = memo(function ChoiceCell(props: ChoiceCellProps) {
  const { label, chosen, multiple, named, width } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      {...asChoice(props)}
      style={[
        styles.cell,
        named && styles.onCard,
        { width, borderColor: colors.card },
        chosen && { backgroundColor: colors.selected },
      ]}
    >
      <ChoiceMark chosen={chosen} multiple={multiple} />
      {named && (
        <Text
          center
          variant={props.roomy ? "support" : "caption"}
          color={chosen ? colors.onSelected : colors.text}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
});

/** On a scale that wraps, a mark would stand as near to the number above as to its own. */
const PointTile = memo(function PointTile(props: ChoiceCellProps) {
  const { label, chosen, width } = props;
  const { colors } = useTheme();
  const backgroundColor = chosen ? colors.accent : colors.neutral.fill;
  return (
    <Touchable
      {...asChoice(props)}
      style={[styles.cell, styles.tile, { width, backgroundColor, borderColor: colors.card }]}
    >
      <Text variant="strong" color={chosen ? colors.onAccent : colors.text}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  stack: { gap: 6 },
  // Extends into the card's padding, which makes room for one more column.
  strip: {
    flexDirection: "row",
    marginHorizontal: -space.md,
    marginBottom: -space.sm,
  },
  wrapping: { flexWrap: "wrap" },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: target.min,
    borderRadius: radius.field - space.xxs,
  },
  // The gap is drawn as a border in the card's colour, so that the whole cell can be tapped.
  tile: { minHeight: target.option, borderWidth: space.xs, borderRadius: radius.card },
  onCard: {
    justifyContent: "flex-start",
    gap: space.xs,
    paddingVertical: space.sm - space.xxs,
    borderWidth: space.xxs,
    borderRadius: radius.field,
  },
});
