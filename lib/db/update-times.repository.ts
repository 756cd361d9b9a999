import type { AccountScope } from "./account-scope";
import { recordKind, storedRecord } from "./record";

/** Milliseconds since 1970, or 0 for never. */
export interface UpdateTimes {
  /** An update got the list of projects. */
  readonly listedAt: number;
  /** An update ran to its end. */
  readonly endedAt: number;
  /** An update ran to its end, and lost no file to the connection. */
  readonly syncedAt: number;
}

export const NEVER_UPDATED: UpdateTimes = { listedAt: 0, endedAt: 0, syncedAt: 0 };

const TIMES_RECORD = recordKind<UpdateTimes>();

export function createUpdateTimesRepository({ store, key }: AccountScope) {
  const stored = storedRecord(TIMES_RECORD, store, key("update-times"));
  return {
    save: stored.write,
    async read(): Promise<UpdateTimes> {
      const { record } = await stored.read();
      // Release 1.0 stored only the time of the list.
      return (
        record ?? {
          ...NEVER_UPDATED,
          listedAt: Number(await store.getItem(key("last-update"))) || 0,
        }
      );
    },
  };
}
