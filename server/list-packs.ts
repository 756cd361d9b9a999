import { gzipSync } from "fflate";
import { createHash } from "node:crypto";
import { gunzipSync } from "node:zlib";

import type { ListRows } from "@/lib/engine/lists/file-lists";
import { itemsOfRows, type StoredRows } from "@/lib/engine/lists/stored-rows";
import type { FileList, PublishedList } from "@/lib/engine/schema/file-list.schema";

// A list is published as gzipped JSON. With `assignmentColumn` it is one file of such parts: after
// the length of the index come the index, each code with what all assignments agree on, and each
// assignment's rows.

export const INDEX_LENGTH_BYTES = 4;

export interface PackPart extends PublishedList {
  readonly offset: number;
}

type Index = readonly (readonly [assignmentId: string, part: PublishedList])[];

/** No assignment has an empty id. */
const COMMON_ROWS = "";

/** Node's own gzip differs between its versions, which would make an unchanged list a new version. */
const gzipJson = (value: unknown) => gzipSync(Buffer.from(JSON.stringify(value)), { mtime: 0 });
const gunzipJson = (bytes: Uint8Array) => JSON.parse(gunzipSync(bytes).toString());

export const packRows: (rows: StoredRows) => Uint8Array = gzipJson;

export function checksumsOf(bytes: Uint8Array): PublishedList {
  const digest = (algorithm: string) => createHash(algorithm).update(bytes).digest("hex");
  return { sha256: digest("sha256"), md5: digest("md5"), sizeBytes: bytes.length };
}

export function packAssignedRows(
  common: Uint8Array,
  byAssignment: readonly (readonly [string, Uint8Array])[],
): Uint8Array {
  const parts = [[COMMON_ROWS, common] as const, ...byAssignment];
  const index = gzipJson(
    parts.map(([id, bytes]) => [id, checksumsOf(bytes)] as const) satisfies Index,
  );
  const length = Buffer.alloc(INDEX_LENGTH_BYTES);
  length.writeUInt32BE(index.length);
  return Buffer.concat([length, index, ...parts.map(([, bytes]) => bytes)]);
}

/** Where the index ends, from the first bytes of the pack. */
export const indexEnd = (start: Uint8Array) =>
  INDEX_LENGTH_BYTES + Buffer.from(start.subarray(0, INDEX_LENGTH_BYTES)).readUInt32BE();

/** Takes the pack at least up to the end of its index. */
export function readIndex(start: Uint8Array) {
  let end = indexEnd(start);
  const index: Index = gunzipJson(start.subarray(INDEX_LENGTH_BYTES, end));
  const [common, ...others] = index.map(([id, part]): [string, PackPart] => {
    end += part.sizeBytes;
    return [id, { ...part, offset: end - part.sizeBytes }];
  });
  return { common: common?.[1], byAssignment: new Map(others) };
}

/** An assignment's rows are unpacked only when they are asked for. */
export function openPack(pack: Uint8Array, list: FileList): ListRows {
  if (!list.assignmentColumn) return { items: itemsOfRows(gunzipJson(pack), list) };
  const { common, byAssignment } = readIndex(pack);
  const itemsOf = (part: PackPart | undefined) =>
    part
      ? itemsOfRows(gunzipJson(pack.subarray(part.offset, part.offset + part.sizeBytes)), list)
      : [];
  return {
    items: itemsOf(common),
    byAssignment: { ids: [...byAssignment.keys()], items: (id) => itemsOf(byAssignment.get(id)) },
  };
}
