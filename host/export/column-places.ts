import type { OptionView } from "@/lib/engine";
import type { Repeated } from "@/lib/engine/questionnaire/describe-project";

import type { LoopTable } from "./loop-tables";
import type { TableBuilder, VersionTag } from "./table-builder";
import type { Cell } from "./table.types";

/** The cell for a media id: the name of its file, or why there is none. */
export type FileCell = (mediaId: string) => Cell;

export interface RowWriter {
  /** The interview's own row. */
  readonly row: Cell[];
  readonly fileCell: FileCell;
  addRow(table: TableBuilder): Cell[];
  roundRow(loop: LoopTable, codes: readonly string[]): Cell[] | undefined;
}

/** Where one version of a questionnaire claims its columns. */
export interface VersionTables {
  readonly version: VersionTag;
  readonly main: TableBuilder;
  readonly loops: ReadonlyMap<string, LoopTable>;
  named(name: string): TableBuilder;
}

export const joined = (separator: string, ...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(separator);

type Write<Value> = (row: Cell[], value: Value, writer: RowWriter) => void;

/**
 * Claims the columns of a question or variable in the main table, once or for each round, and in its
 * loop's table. The result writes a value to them, and is false if its round has no place.
 */
export function claimPlaces<Value>(
  { main, loops }: VersionTables,
  { loop, rounds }: Repeated,
  claim: (table: TableBuilder, round?: OptionView) => Write<Value>,
) {
  const inMain = new Map((rounds ?? [undefined]).map((round) => [round?.code, claim(main, round)]));
  const loopTable = loop === null ? undefined : loops.get(loop);
  const inLoop = loopTable && claim(loopTable.table);

  return (codes: readonly string[], value: Value, writer: RowWriter): boolean => {
    const row = loopTable && writer.roundRow(loopTable, codes);
    if (loopTable && !row) return false;
    if (row) inLoop?.(row, value, writer);
    inMain.get(codes[0])?.(writer.row, value, writer);
    return inMain.size === 0 || inMain.has(codes[0]);
  };
}
