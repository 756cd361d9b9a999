import { countOf } from "@/utils/format";

import { HostError } from "../host-error";

/** Enough for a list of 1,000,000 rows with a dozen columns. */
export const SHEET_LIMITS = { csvBytes: 200e6, unpackedBytes: 800e6, cells: 20e6, rows: 2 ** 20 };

/** Returns a function to call with the width of each row. It throws once the sheet is too large. */
export function createSizeGuard(): (width: number) => void {
  let [rows, cells] = [0, 0];
  return (width) => {
    rows += 1;
    cells += width;
    if (rows > SHEET_LIMITS.rows)
      throw new HostError(`is too large: the limit is ${countOf(SHEET_LIMITS.rows, "row")}`);
    if (cells > SHEET_LIMITS.cells)
      throw new HostError(`is too large: the limit is ${countOf(SHEET_LIMITS.cells, "cell")}`);
  };
}
