import { useState } from "react";

import { useRoom } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import { own, type PhraseKey, type Phrases, type QuestionView } from "@/lib/engine";
import { hasTypedColumns } from "@/lib/engine/question-types/basic/matrix-cells";
import { rowProgress } from "@/lib/engine/question-types/basic/matrix-rows";
import { withEntry } from "@/utils/with-entry";

import type { InputProps } from "../question.types";
import { createFieldChain } from "./field-chain";
import { matrixLayout } from "./matrix-layout";
import { MatrixLines } from "./matrix-lines";
import type { Matrix } from "./matrix.types";
import { hasSearch } from "./option-search";
import { SearchableMatrix } from "./searchable-matrix";

type MatrixView = QuestionView<"matrix">;

const hasOpposites = (rows: MatrixView["options"]) =>
  rows.some((row) => row.oppositeLabel !== undefined);

function hintOf({ columns, options, params }: MatrixView): PhraseKey {
  if (hasTypedColumns(columns)) return "fillEachRow";
  if (params.eachColumnOnce) return "eachColumnOnce";
  if (params.multiple) return "anyPerRow";
  return hasOpposites(options) ? "betweenOpposites" : "onePerRow";
}

function useMatrix({ question, actions }: InputProps<"matrix">): Matrix {
  const { key, columns, options, required, params } = question;
  const { width } = useRoom();
  const { fontScale, isTablet } = useLayout();
  const [fields] = useState(createFieldChain);
  const opposites = hasOpposites(options);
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

export function matrixHint(question: MatrixView, phrases: Phrases) {
  const text = phrases(hintOf(question));
  if (hasSearch(question)) return hasTypedColumns(question.columns) ? undefined : { text };
  const rows = rowProgress(question.value ?? {}, question);
  return { text, status: phrases("rowsAnswered", rows), done: rows.done === rows.total };
}

export function MatrixQuestion(props: InputProps<"matrix">) {
  const { question } = props;
  const matrix = useMatrix(props);
  if (hasSearch(question)) return <SearchableMatrix question={question} matrix={matrix} />;
  return <MatrixLines question={question} matrix={matrix} rows={question.options} />;
}
