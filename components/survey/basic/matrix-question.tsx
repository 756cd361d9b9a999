import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import { own, type PhraseKey, type QuestionView } from "@/lib/engine";
import { hasTypedColumns } from "@/lib/engine/question-types/basic/matrix-cells";
import { rowProgress } from "@/lib/engine/question-types/basic/matrix-rows";
import { withEntry } from "@/utils/with-entry";

import { Hint } from "../hint";
import type { InputProps } from "../question.types";
import { createFieldChain } from "./field-chain";
import { matrixLayout } from "./matrix-layout";
import { MatrixLines } from "./matrix-lines";
import type { Matrix } from "./matrix.types";
import { hasSearch } from "./option-search";
import { SearchableMatrix } from "./searchable-matrix";

type MatrixView = QuestionView<"matrix">;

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

export function MatrixQuestion(props: InputProps<"matrix">) {
  const { question } = props;
  const phrases = usePhrases();
  const matrix = useMatrix(props);
  const hint = phrases(hintOf(question, matrix.opposites));
  if (hasSearch(question)) {
    return (
      <>
        {!hasTypedColumns(question.columns) && <Hint text={hint} />}
        <SearchableMatrix question={question} matrix={matrix} />
      </>
    );
  }
  const rows = rowProgress(question.value ?? {}, question);
  return (
    <>
      <Hint text={hint} status={phrases("rowsAnswered", rows)} done={rows.done === rows.total} />
      <MatrixLines question={question} matrix={matrix} rows={question.options} />
    </>
  );
}
