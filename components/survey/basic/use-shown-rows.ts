import { useState } from "react";

import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { own, type OptionView, type QuestionView } from "@/lib/engine";
import { isRowDone } from "@/lib/engine/question-types/basic/matrix-rows";

import { searchOptions } from "./option-search";

type MatrixView = QuestionView<"matrix">;
export type RowFilter = keyof typeof FILTERS;

export const ROWS_AT_ONCE = 20;

const FILTERS = {
  all: () => true,
  open: (question: MatrixView, { code, other }: OptionView) =>
    !other && !isRowDone(question.value ?? {}, code, question),
  queried: ({ rowNotes }: MatrixView, { code }: OptionView) => own(rowNotes, code) !== undefined,
};

interface Choice {
  readonly typed: string;
  readonly filter: RowFilter;
  /** How many of the rows that were found come before those shown. */
  readonly skipped: number;
  /** The code of a scanned row, which is shown alone. */
  readonly scanned?: string;
}

const WHOLE_GRID: Choice = { typed: "", filter: "all", skipped: 0 };

/** Which rows of a large grid are on the screen. */
export function useShownRows(question: MatrixView) {
  const { options, errorCodes } = question;
  const [choice, setChoice] = useState(WHOLE_GRID);
  // The filter judges the answers as they were when it was chosen, so no row vanishes while typing.
  const [judged, setJudged] = useState(question);
  const { typed, filter, skipped, scanned } = choice;
  const end = skipped + ROWS_AT_ONCE;
  const found =
    scanned === undefined
      ? searchOptions(options, typed, end + 1, (row) => FILTERS[filter](judged, row))
      : options.filter(({ code }) => code === scanned);
  const rows = found.slice(skipped, end);

  const [wasLeaving, setLeaving] = useState(false);
  useBeforeLeaving(() => setLeaving(true));
  const [refused] = errorCodes;
  if (wasLeaving && refused !== undefined) {
    setLeaving(false);
    const place = options.findIndex(({ code }) => code === refused);
    if (!rows.some(({ code }) => code === refused))
      setChoice({ ...WHOLE_GRID, skipped: place - (place % ROWS_AT_ONCE) });
  }

  return {
    ...choice,
    rows,
    hasMore: found.length > end,
    skip: (count: number) => setChoice({ ...choice, skipped: skipped + count }),
    show(change: Partial<Choice>) {
      setChoice({ typed, filter, skipped: 0, ...change });
      setJudged(question);
    },
  };
}
