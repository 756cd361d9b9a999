import { isEqual } from "es-toolkit/predicate";

import type { StoredRows } from "@/lib/engine/lists/stored-rows";
import { packAssignedRows, packRows } from "@/server/list-packs";

import { entryOf } from "../maps";
import type { ReadList } from "./read-list";

function rowsAt(rows: StoredRows, places: readonly number[]): StoredRows {
  const pick = <Value>(column: readonly Value[]) => places.map((place) => column[place] ?? "");
  return {
    formatVersion: rows.formatVersion,
    codes: pick(rows.codes),
    labels: rows.labels && pick(rows.labels),
    groups: rows.groups && pick(rows.groups),
    attributes: rows.attributes.map(([key, values]) => [key, pick(values)]),
  };
}

/** Each code once, with what all assignments agree on. A label that differs gives way to the code. */
function commonRows(rows: StoredRows): StoredRows {
  const byCode = new Map<string, number[]>();
  rows.codes.forEach((code, place) => entryOf(byCode, code, () => []).push(place));
  const agreed = <Value>(
    column: readonly Value[],
    otherwise: (code: string) => string = () => "",
  ) =>
    [...byCode].map(([code, [first = 0, ...others]]) => {
      const isAgreed = others.every((place) => isEqual(column[place], column[first]));
      return isAgreed ? (column[first] ?? "") : otherwise(code);
    });
  return {
    formatVersion: rows.formatVersion,
    codes: [...byCode.keys()],
    labels: rows.labels && agreed(rows.labels, (code) => code),
    groups: rows.groups && agreed(rows.groups),
    attributes: rows.attributes.map(([key, values]) => [key, agreed(values)]),
  };
}

/** The bytes that are published. The same rows always give the same bytes. */
export function packList({ rows, byAssignment }: ReadList): Uint8Array {
  if (!byAssignment) return packRows(rows);
  const parts = [...byAssignment].map(
    ([id, places]) => [id, packRows(rowsAt(rows, places))] as const,
  );
  return packAssignedRows(packRows(commonRows(rows)), parts);
}
