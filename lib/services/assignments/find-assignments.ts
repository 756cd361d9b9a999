import { memoizeWeakly } from "@/lib/engine/memoize";
import { fold } from "@/lib/engine/text/folding";
import {
  coordinatesOf,
  distanceM,
  type Assignment,
  type Coordinates,
} from "@/lib/protocol/assignment";
import type { AssignmentState } from "@/lib/protocol/assignment-state";

import { isFinished, type AssignmentRow } from "./assignment-list";

export type AssignmentFilter = AssignmentState | "all";

/** This is further than any place on Earth. */
const UNKNOWN_M = 1e8;

const searchedText = memoizeWeakly(({ id, label, address, phone, note, fields }: Assignment) =>
  fold(
    [id, label, address, phone, phone?.replace(/\D/g, ""), note, ...Object.values(fields)].join(
      " ",
    ),
  ),
);

export function distanceTo(assignment: Assignment, from: Coordinates | undefined) {
  const place = coordinatesOf(assignment);
  return from && place && distanceM(from, place);
}

/** Those that are left to do still come first. */
export function nearestFirst(rows: readonly AssignmentRow[], from: Coordinates): AssignmentRow[] {
  const rank = (row: AssignmentRow) =>
    (distanceTo(row.assignment, from) ?? UNKNOWN_M) + (isFinished(row) ? 2 * UNKNOWN_M : 0);
  return rows
    .map((row) => ({ row, rank: rank(row) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ row }) => row);
}

/** The rows in this state that have every typed word somewhere, in any ordinary spelling. */
export function findAssignments(
  rows: readonly AssignmentRow[],
  filter: AssignmentFilter,
  typed: string,
) {
  const words = fold(typed)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (filter === "all" && words.length === 0) return rows;
  return rows.filter(
    ({ state, assignment }) =>
      (filter === "all" || state === filter) &&
      words.every((word) => searchedText(assignment).includes(word)),
  );
}
