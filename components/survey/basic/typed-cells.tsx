import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { haptics, Text, TextField } from "@/components/ui";
import { radius, space, stroke, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { own, type ColumnView } from "@/lib/engine";
import {
  cellApplies,
  isTypedRowComplete,
  typedRowProblem,
  type Cell,
} from "@/lib/engine/question-types/basic/matrix-cells";
import { typedRowOf } from "@/lib/engine/question-types/basic/matrix-rows";
import { withEntry } from "@/utils/with-entry";
import { columnName } from "@/lib/engine/text/answer-text";

import { CellPicker, CellTiles } from "./cell-choice";
import { showsTiles } from "./matrix-layout";
import type { RowProps } from "./matrix.types";
import { numberKeypad } from "./number-keypad";
import { chosenAfterTap } from "./tapped-choice";

/** One row's fields, such as listed, price and facings. */
export function TypedCells(props: RowProps) {
  const { columns, layout } = props.matrix;
  const { colors } = useTheme();
  const cells = typedRowOf(props.answer);
  return (
    <View style={layout.grid ? styles.inGrid : styles.onCard}>
      {columns.map(
        (column, place) =>
          (place < layout.perRow || cellApplies(column, cells)) && (
            <View
              key={column.code}
              style={[!layout.grid && styles.cell, { width: layout.widths[place] }]}
            >
              {!layout.grid && (
                <Text aria-hidden variant="pill" muted>
                  {columnName(column)}
                </Text>
              )}
              {cellApplies(column, cells) ? (
                <TypedCell {...props} column={column} place={place} />
              ) : (
                // Reserves the field's space in the first line, so that choosing yes moves no
                // button.
                <View style={[styles.notAsked, { borderColor: colors.outline }]} />
              )}
            </View>
          ),
      )}
    </View>
  );
}

interface TypedCellProps extends RowProps {
  readonly column: ColumnView;
  readonly place: number;
}

function TypedCell({ matrix, row, index, answer, flagged, column, place }: TypedCellProps) {
  const { fields, required } = matrix;
  const phrases = usePhrases();
  const cells = typedRowOf(answer) ?? {};
  const text = String(own(cells, column.code) ?? "");
  const name = `${row.label}: ${columnName(column)}`;

  // Choosing yes focuses the first field that it reveals, which saves a tap in every row.
  const tapped = useRef(false);
  const opensFields = text === "true" && matrix.columns[place + 1]?.onlyIf === column.code;
  useEffect(() => {
    if (opensFields && tapped.current) fields.focusAfter({ row: index, column: place }, index);
  }, [opensFields, fields, index, place]);

  const setCell = (cell: Cell | null) =>
    matrix.changeRow(row.code, (before) => withEntry(typedRowOf(before), column.code, cell));

  function choose(code: string) {
    haptics.light();
    tapped.current = true;
    const kept = chosenAfterTap(code, text, !required || Boolean(column.optional ?? row.other));
    setCell(column.type === "yes_no" && kept !== null ? kept === "true" : kept);
  }

  if (column.type === "yes_no") {
    const options = [
      { code: "true", label: phrases("yes") },
      { code: "false", label: phrases("no") },
    ];
    return <CellTiles name={name} options={options} chosen={text} onChoose={choose} />;
  }
  if (column.type === "single") {
    const Choice = showsTiles(column) ? CellTiles : CellPicker;
    return <Choice name={name} options={column.options ?? []} chosen={text} onChoose={choose} />;
  }
  const lacking = required && !isTypedRowComplete(cells, [column]);
  return (
    <TextField
      hideLabel
      ref={fields.refAt({ row: index, column: place })}
      label={name}
      keyboardType={column.type === "numeric" ? numberKeypad(column) : "default"}
      selectTextOnFocus={column.type === "numeric"}
      autoComplete="off"
      enterKeyHint="next"
      submitBehavior="submit"
      invalid={flagged && (lacking || typedRowProblem(cells, [column]) !== null)}
      value={text}
      onChangeText={(typed) => setCell(typed === "" ? null : typed)}
      onSubmitEditing={() => fields.focusAfter({ row: index, column: place }, index + 1)}
    />
  );
}

const styles = StyleSheet.create({
  inGrid: { flexDirection: "row", gap: space.md, paddingVertical: space.xxs },
  onCard: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cell: { flexGrow: 1, justifyContent: "flex-end", gap: space.xs, maxWidth: "100%" },
  notAsked: {
    height: target.option,
    borderRadius: radius.field,
    borderWidth: stroke.control,
    borderStyle: "dashed",
  },
});
