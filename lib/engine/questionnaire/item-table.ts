import { findByCode } from "../lists/find-item";
import { memoize } from "../memoize";
import type { AnyQuestionType } from "../question-types";
import type {
  Asked,
  ExportColumn,
  ExportTable,
  OptionView,
} from "../question-types/question-type.types";
import { isRecord } from "../records";
import type { Item } from "./item";

/** A file may have up to this many rows and still give each its own columns in the export. */
const MOST_WIDE_ROWS = 100;

export const isLongFileList = (items: readonly Item[]) =>
  items.length > MOST_WIDE_ROWS && items.some((item) => item.fromFile);

const codesIn = (value: unknown): readonly string[] =>
  isRecord(value) ? Object.keys(value) : Array.isArray(value) ? value : [];

/** The columns that a type gives this item show what the fields of any item are. */
const ANY_ITEM: OptionView = { code: "item", label: "" };

const ITEM_COUNT: ExportColumn = {
  name: "count",
  label: "Number of items",
  kind: "number",
  read: (value) => codesIn(value).length,
};

export interface ExportShape {
  readonly exportColumns: readonly ExportColumn[];
  readonly exportTable: ExportTable | undefined;
  /** Set if the table has a row for each answered item. It gives the columns that one item would have. */
  readonly itemColumns?: (item: OptionView) => readonly ExportColumn[];
}

/** A question over many items is exported as a long table, with one row for each answered item. */
export function exportShapeOf(
  type: AnyQuestionType,
  asked: Asked & { readonly options: readonly Item[] },
): ExportShape {
  const itemColumns = memoize((item: OptionView) =>
    type.exportColumns({ ...asked, options: [item] }).filter(({ option }) => option !== undefined),
  );
  const isLong =
    !type.exportTable && (type.exportsLong?.(asked.params) || isLongFileList(asked.options));
  if (!isLong || itemColumns(ANY_ITEM).length === 0)
    return { exportColumns: type.exportColumns(asked), exportTable: type.exportTable?.(asked) };

  const fields = itemColumns(ANY_ITEM).map(({ name, label, kind, ordinal, valueLabels }) => ({
    name: name.replace(/^item_?/, "") || "answer",
    label: label.replace(/^[\s–]+/, "") || "Answer",
    kind,
    ordinal,
    valueLabels,
  }));
  const exportTable: ExportTable = {
    name: "items",
    fields: [
      { name: "item_code", label: "Item's code", kind: "text" },
      { name: "item_label", label: "Item", kind: "text" },
      ...fields,
    ],
    rows: (value, shown = {}) =>
      codesIn(value).flatMap((code) => {
        const item = findByCode(asked.options, code);
        if (!item) return [];
        const wasAsked = ({ column }: ExportColumn) =>
          column === undefined || (shown.columnOrder?.includes(column) ?? true);
        const cells = itemColumns(item).map((each) =>
          wasAsked(each) ? each.read(value, shown) : null,
        );
        return [[code, item.label, ...cells]];
      }),
  };
  const others = type.exportColumns({ ...asked, options: [] });
  return { exportColumns: [ITEM_COUNT, ...others], exportTable, itemColumns };
}
