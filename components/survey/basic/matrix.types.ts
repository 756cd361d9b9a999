import type { ColumnView, OptionView } from "@/lib/engine";
import type { MatrixRow } from "@/lib/engine/question-types/basic/matrix-rows";

import type { FieldChain } from "./field-chain";
import type { MatrixLayout } from "./matrix-layout";

export type RowChange = (answer: MatrixRow | undefined) => MatrixRow | null;

/** What all rows share. It stays the same object while answers change. */
export interface Matrix {
  readonly questionKey: string;
  readonly columns: readonly ColumnView[];
  readonly layout: MatrixLayout;
  readonly required: boolean;
  readonly multiple: boolean;
  readonly opposites: boolean;
  readonly fields: FieldChain;
  readonly changeRow: (code: string, change: RowChange) => void;
  readonly setOther: (code: string, text: string) => void;
}

export interface RowProps {
  readonly matrix: Matrix;
  readonly row: OptionView;
  readonly index: number;
  readonly answer: MatrixRow | undefined;
  /** Next was refused because of this row. */
  readonly flagged: boolean;
}
