import { isRecord, sameJson } from "../records";
import type { LiveQuestion, OpenPage, Slot } from "./state.types";

const FEWEST_ROWS_IN_A_LINE = 3;

function isStraightLine({ value }: LiveQuestion): boolean {
  const rows = isRecord(value) ? Object.values(value) : [];
  return rows.length >= FEWEST_ROWS_IN_A_LINE && rows.every((row) => sameJson(row, rows[0]));
}

const isFlagged = ({ question, live }: Slot) =>
  question.flagStraightLine && live && isStraightLine(live);

export const straightLinesOn = ({ slots }: OpenPage) =>
  slots.filter(isFlagged).map(({ key }) => `straight_line:${key}`);
