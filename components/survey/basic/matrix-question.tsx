import { useDeferredValue, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radius, space, stroke } from "@/constants/tokens";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import { own, type PhraseKey, type QuestionView } from "@/lib/engine";
import { hasTypedColumns } from "@/lib/engine/question-types/basic/matrix-cells";
import { rowProgress } from "@/lib/engine/question-types/basic/matrix-rows";
import { withEntry } from "@/utils/with-entry";

import { Hint } from "../hint";
import type { InputProps } from "../question.types";
import { createFieldChain } from "./field-chain";
import { GroupHeading } from "./group-heading";
import { matrixLayout } from "./matrix-layout";
import { MatrixHead, MatrixRow } from "./matrix-row";
import type { Matrix } from "./matrix.types";

type MatrixView = QuestionView<"matrix">;

/** Enough to fill a screen. The rest follow once the page is showing. */
const FIRST_ROWS = 8;
/** So that the columns' names are never far out of sight. */
const ROWS_UNDER_ONE_HEAD = 8;

function hintOf({ columns, params }: MatrixView, opposites: boolean): PhraseKey {
  if (hasTypedColumns(columns)) return "fillEachRow";
  if (params.eachColumnOnce) return "eachColumnOnce";
  if (params.multiple) return "anyPerRow";
  return opposites ? "betweenOpposites" : "onePerRow";
}

function useMatrix({ question, actions }: InputProps<"matrix">): Matrix {
  const { key, columns, options, required, params } = question;
  const { width } = useRoom();
  const { fontScale } = useWindowDimensions();
  const { isTablet } = useLayout();
  const [fields] = useState(createFieldChain);
  const opposites = options.some((row) => row.oppositeLabel !== undefined);
  return {
    questionKey: key,
    columns,
    layout: matrixLayout(columns, { width, fontScale, isTablet, opposites }),
    required,
    multiple: params.multiple,
    opposites,
    fields,
    changeRow: (code, change) =>
      actions.update((value) => withEntry(value, code, change(own(value, code)))),
    setOther: actions.setOther,
  };
}

function linesOf(question: MatrixView, matrix: Matrix, count: number): ReactNode[] {
  const { options, errorCodes } = question;
  const firstFlagged = options.find(({ code }) => errorCodes.includes(code));
  const lines: ReactNode[] = [];
  let headAt = -Infinity;

  options.slice(0, count).forEach((row, index) => {
    const opensGroup = row.heading !== options[index - 1]?.heading;
    const headIsFar = index - headAt >= ROWS_UNDER_ONE_HEAD && (index === 0 || options[index + 2]);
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
        flagged={errorCodes.includes(row.code)}
        firstFlagged={row === firstFlagged}
      />,
    );
  });
  return lines;
}

export function MatrixQuestion(props: InputProps<"matrix">) {
  const { question } = props;
  const { colors } = useTheme();
  const phrases = usePhrases();
  const matrix = useMatrix(props);
  const count = useDeferredValue(Infinity, FIRST_ROWS);
  const rows = rowProgress(question.value ?? {}, question);
  return (
    <>
      <Hint
        text={phrases(hintOf(question, matrix.opposites))}
        status={phrases("rowsAnswered", rows)}
        done={rows.done === rows.total}
      />
      <View
        style={matrix.layout.grid ? [styles.grid, { borderColor: colors.outline }] : styles.cards}
      >
        {linesOf(question, matrix, count)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  grid: { borderRadius: radius.card, borderWidth: stroke.card, overflow: "hidden" },
});
