import type { Cell } from "./sheet.types";

// Copying from a web page or a right-to-left text leaves these characters around a value.
const INVISIBLE =
  /^[\u200b\u200e\u200f\u202a-\u202e\u2060]|[\u200b\u200e\u200f\u202a-\u202e\u2060]$/g;

/** The cell as a person reads it, without the spaces around it. */
export function cellText(cell: Cell = ""): string {
  if (typeof cell === "string") return cell.trim().replace(INVISIBLE, "").trim().normalize();
  if (typeof cell === "boolean") return cell ? "TRUE" : "FALSE";
  // Excel shows 15 digits, so that 0.1 + 0.2 is 0.3.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)));
  return "date" in cell ? cell.date : cell.error;
}

/** Excel keeps 15 digits of a number. */
export const isRounded = (number: number) => Math.abs(number) >= 1e15;

export const isEmptyCell = (cell: Cell) => typeof cell === "string" && cellText(cell) === "";

export { headerKey } from "@/lib/engine/lists/attributes";

/** "A" for 0, "AA" for 26. */
export function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}
