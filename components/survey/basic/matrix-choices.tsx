import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { haptics, Text, Touchable } from "@/components/ui";
import { radius, space, target } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { chosenColumns } from "@/lib/engine/question-types/basic/matrix-rows";

import { ChoiceMark } from "../choice-mark";
import { OptionRow, type OptionProps } from "../option-row";
import { useSecondTap } from "../use-second-tap";
import { EvenRows } from "./even-rows";
import { rowName } from "./matrix-names";
import type { RowProps } from "./matrix.types";
import { toggled } from "./multi-question";

/** The columns of one row, to choose from. */
export function MatrixChoices({ matrix, row, answer }: RowProps) {
  const { columns, layout, multiple } = matrix;
  const afterTap = useSecondTap();
  const chosen = chosenColumns(answer);
  const name = rowName(row);
  const stacked = !layout.grid && layout.perRow === 1;

  function choose(code: string) {
    haptics.light();
    matrix.changeRow(row.code, (before) =>
      multiple
        ? toggled(chosenColumns(before), code)
        : afterTap(code, before, !matrix.required || row.other === true),
    );
  }

  const cells = columns.map(({ code, label }, index) => {
    const choice = { code, label, multiple, chosen: chosen.includes(code) };
    return stacked ? (
      <OptionRow compact key={code} {...choice} onChoose={choose} />
    ) : (
      <ChoiceCell
        key={code}
        {...choice}
        rowName={name}
        roomy={layout.roomy}
        gridWidth={layout.grid ? layout.widths[index] : undefined}
        onChoose={choose}
      />
    );
  });
  return (
    <View
      role={multiple ? "group" : "radiogroup"}
      aria-label={name}
      style={layout.grid ? styles.line : stacked ? styles.stack : styles.strip}
    >
      <EvenRows perRow={layout.grid ? 1 : layout.perRow} gap={0}>
        {cells}
      </EvenRows>
    </View>
  );
}

interface ChoiceCellProps extends OptionProps {
  readonly rowName: string;
  readonly roomy: boolean;
  readonly gridWidth?: number;
}

/** In a grid the column's head names it. On a card it carries the name itself. */
const ChoiceCell = memo(function ChoiceCell(props: ChoiceCellProps) {
  const { code, label, chosen, multiple, gridWidth, onChoose } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      role={multiple ? "checkbox" : "radio"}
      aria-label={label}
      accessibilityHint={props.rowName}
      aria-checked={chosen}
      onPress={() => onChoose(code)}
      style={[
        styles.cell,
        gridWidth === undefined ? styles.onCard : { width: gridWidth },
        chosen && { backgroundColor: colors.selected },
      ]}
    >
      <ChoiceMark chosen={chosen} multiple={multiple} />
      {gridWidth === undefined && (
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

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  stack: { gap: 6 },
  // Reaches into the card's padding, which leaves room for one more column.
  strip: { marginHorizontal: space.xxs - space.md, marginBottom: -space.sm },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: target.min,
    borderRadius: radius.field - space.xxs,
  },
  onCard: {
    flexGrow: 1,
    justifyContent: "flex-start",
    gap: space.xs,
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
  },
});
