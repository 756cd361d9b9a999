import type { KeyValueStore } from "@/lib/device/device.types";
import type { FileStore } from "@/lib/device/file-store.types";

/** `newer` means that a later release of the app wrote it. Such a record is left as it is. */
export type Reading<T> =
  | { readonly status: "ok"; readonly record: T }
  | { readonly status: "missing" | "damaged" | "newer"; readonly record: null };

export const MISSING = { status: "missing", record: null } as const;
export const DAMAGED = { status: "damaged", record: null } as const;
const NEWER = { status: "newer", record: null } as const;

export interface RecordKind<T> {
  encode(record: T): string;
  decode(text: string | null): Reading<T>;
}

/** Turns a record of one version into the next. Each declares the old type that it takes. */
type Migration = (older: never) => object;

/**
 * One kind of stored record. Its version is 1 plus the number of its migrations, so a change of
 * shape adds one function to the end of the list. A new optional field needs none.
 */
export function recordKind<T extends object>(migrations: readonly Migration[] = []): RecordKind<T> {
  const version = migrations.length + 1;

  function parse(text: string): Reading<T> {
    const { formatVersion, record } = JSON.parse(text);
    if (!Number.isInteger(formatVersion) || formatVersion < 1) return DAMAGED;
    if (formatVersion > version) return NEWER;
    if (typeof record !== "object" || record === null) return DAMAGED;
    const due = migrations.slice(formatVersion - 1);
    return { status: "ok", record: due.reduce((older, next) => next(older as never), record) };
  }

  return {
    encode: (record) => JSON.stringify({ formatVersion: version, record }),
    decode(text) {
      try {
        return text === null ? MISSING : parse(text);
      } catch {
        return DAMAGED;
      }
    },
  };
}

export class NewerRecordError extends Error {
  constructor() {
    super("A newer version of the app stored this, so this version cannot change it");
  }
}

interface Place {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

function recordAt<T>(kind: RecordKind<T>, place: Place) {
  const read = async () => kind.decode(await place.read());
  const isNewer = async () => (await read().catch(() => DAMAGED)).status === "newer";
  return {
    read,
    isNewer,
    /** Throws `NewerRecordError` instead of replacing a newer record. */
    async write(record: T) {
      if (await isNewer()) throw new NewerRecordError();
      await place.write(kind.encode(record));
    },
    /** Leaves a newer record in place. */
    async remove() {
      if (!(await isNewer())) await place.remove();
    },
  };
}

/** A record under a key. Reading rejects if the store itself fails. */
export function storedRecord<T>(kind: RecordKind<T>, store: KeyValueStore, key: string) {
  return recordAt(kind, {
    read: () => store.getItem(key),
    write: (text) => store.setItem(key, text),
    remove: () => store.removeItem(key),
  });
}

/** A record in a file. A file that is there and cannot be read counts as damaged. */
export function recordFile<T>(kind: RecordKind<T>, files: FileStore, path: string) {
  return recordAt(kind, {
    read: () =>
      files.readText(path).catch(async () => ((await files.size(path)) === null ? null : "")),
    write: (text) => files.writeText(path, text),
    remove: () => files.remove(path),
  });
}
