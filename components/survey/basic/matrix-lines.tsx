import { clamp } from "es-toolkit/math";
import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, stroke, target } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { own, type OptionView, type QuestionView } from "@/lib/engine";

import { GroupHeading } from "./group-heading";
import { MatrixHead, MatrixRow } from "./matrix-row";
import type { Matrix } from "./matrix.types";

interface MatrixLinesProps {
  readonly question: QuestionView<"matrix">;
  readonly matrix: Matrix;
  readonly rows: readonly OptionView[];
}

const MOST_FIRST_ROWS = 8;
/** The column headings repeat after this many rows, so that they are never far out of view. */
const ROWS_UNDER_ONE_HEAD = 8;

function linesOf({ question, matrix, rows }: MatrixLinesProps, count: number): ReactNode[] {
  const flagged = new Set(question.errorCodes);
  const firstFlagged = rows.find(({ code }) => flagged.has(code));
  const lines: ReactNode[] = [];
  let headAt = -Infinity;

  rows.slice(0, count).forEach((row, index) => {
    const opensGroup = row.heading !== rows[index - 1]?.heading;
    const headIsFar = index - headAt >= ROWS_UNDER_ONE_HEAD && (index === 0 || rows[index + 2]);
    if (matrix.layout.grid && (opensGroup || headIsFar)) {
      lines.push(<MatrixHead key={`head ${row.code}`} matrix={matrix} heading={row.heading} />);
      headAt = index;
    } else if (opensGroup) {
      lines.push(<GroupHeading key={`head ${row.code}`} text={row.heading ?? ""} />);
    }
    lines.push(
      <MatrixRow
        key={`row ${row.code}`}
        matrix={matrix}
        row={row}
        index={index}
        answer={own(question.value, row.code)}
        otherText={own(question.other, row.code)}
        note={own(question.rowNotes, row.code)}
        flagged={flagged.has(row.code)}
        firstFlagged={row === firstFlagged}
      />,
    );
  });
  return lines;
}

/** Enough rows to fill the screen. The rest follow once the page is showing. */
function firstRows({ layout, columns }: Matrix, height: number) {
  if (layout.grid) return MOST_FIRST_ROWS;
  const card = (1 + Math.ceil(columns.length / layout.perRow)) * (target.min + space.xs);
  return clamp(Math.ceil(height / card), 1, MOST_FIRST_ROWS);
}

export function MatrixLines(props: MatrixLinesProps) {
  const { colors } = useTheme();
  const count = useDeferredValue(Infinity, firstRows(props.matrix, useRoom().height));
  return (
    <View
      style={
        props.matrix.layout.grid ? [styles.grid, { borderColor: colors.outline }] : styles.cards
      }
    >
      {linesOf(props, count)}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  grid: { borderRadius: radius.card, borderWidth: stroke.card, overflow: "hidden" },
});
