import { gunzipSync } from "fflate";

import type { StoredRows } from "@/lib/engine/lists/stored-rows";
import type { PublishedList } from "@/lib/engine/schema/file-list.schema";

import type { AccountScope } from "./account-scope";
import { recordFile, recordKind } from "./record";

/** Each assignment's part of a list. Null means that the list has no rows for it. */
export type AssignedParts = ReadonlyMap<string, PublishedList | null>;

/** In a version's `files`, a list's path stands under its name after this. */
export const LIST_PREFIX = "list:";

const PARTS_RECORD = recordKind<readonly (readonly [string, PublishedList | null])[]>();

export type ListRepository = ReturnType<typeof createListRepository>;

/**
 * The rows of lists from files. They are unpacked when they arrive, so that opening an interview only
 * parses them. A file is named after the checksum of its download, and never changes.
 */
export function createListRepository({ files, path }: AccountScope) {
  const folders = { rows: path("lists/rows"), parts: path("lists/parts") };
  const rowsPath = ({ sha256 }: PublishedList) => `${folders.rows}/${sha256}.json`;
  /** A folder with one file for each time that the server named parts of the list. */
  const partsPath = ({ sha256 }: PublishedList) => `${folders.parts}/${sha256}`;

  async function readParts(folder: string): Promise<AssignedParts> {
    const batches = await Promise.all(
      (await files.list(folder)).map((name) =>
        recordFile(PARTS_RECORD, files, `${folder}/${name}`).read(),
      ),
    );
    return new Map(batches.flatMap(({ record }) => record ?? []));
  }

  const pathsIn = async (folder: string) =>
    (await files.list(folder)).map((name) => `${folder}/${name}`);

  return {
    rowsPath,
    partsPath,
    heldPaths: async () => new Set(await pathsIn(folders.rows)),
    parts: (list: PublishedList) => readParts(partsPath(list)),

    /** Writing is not atomic, so what an open interview may depend on is never written again. */
    async addParts(list: PublishedList, parts: AssignedParts) {
      const { length } = await files.list(partsPath(list));
      await recordFile(PARTS_RECORD, files, `${partsPath(list)}/${length}.json`).write([...parts]);
    },

    async unpack(rows: PublishedList, downloaded: string) {
      const unfinished = `${rowsPath(rows)}.part`;
      await files.remove(unfinished);
      await files.append(unfinished, gunzipSync(await files.read(downloaded, 0, rows.sizeBytes)));
      await files.move(unfinished, rowsPath(rows));
    },

    /** A damaged file is removed, so that the next update fetches it again. */
    async read(rows: PublishedList): Promise<StoredRows> {
      const text = await files.readText(rowsPath(rows));
      try {
        return JSON.parse(text);
      } catch (error) {
        await files.remove(rowsPath(rows));
        throw error;
      }
    },

    async removeAllBut(pathsInUse: readonly string[]) {
      const kept = new Set(pathsInUse);
      for (const folder of await pathsIn(folders.parts)) {
        if (!kept.has(folder)) await files.remove(folder);
        for (const part of (await readParts(folder)).values()) if (part) kept.add(rowsPath(part));
      }
      for (const file of await pathsIn(folders.rows)) if (!kept.has(file)) await files.remove(file);
    },
  };
}
