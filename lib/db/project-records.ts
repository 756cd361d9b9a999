import type { AccountScope } from "./account-scope";
import { DAMAGED, storedRecord, type RecordKind } from "./record";

interface ProjectRecordsOptions<T> {
  readonly name: string;
  readonly kind: RecordKind<T>;
  /** Release 1.0 kept the records of all projects in one value, under `name` itself. */
  readonly sharedKind: RecordKind<readonly (readonly [string, T])[]>;
}

/** One key for each project, because Android cannot read back a value above 2 MB. */
export function createProjectRecords<T>(
  { store, key }: AccountScope,
  { name, kind, sharedKind }: ProjectRecordsOptions<T>,
) {
  const prefix = key(`${name}/`);
  const shared = storedRecord(sharedKind, store, key(name));
  const recordOf = (projectId: string) => storedRecord(kind, store, prefix + projectId);

  async function splitShared(entries: readonly (readonly [string, T])[]) {
    for (const [projectId, record] of entries) await recordOf(projectId).write(record);
    await shared.remove();
  }

  return {
    save: (projectId: string, record: T) => recordOf(projectId).write(record),
    remove: (projectId: string) => recordOf(projectId).remove(),

    /** `complete` is false while any record is damaged, or was written by a newer app. */
    async readAll(): Promise<{ records: Map<string, T>; complete: boolean }> {
      const [keys, old] = await Promise.all([
        store.getAllKeys(),
        shared.read().catch(() => DAMAGED),
      ]);
      const ids = keys.flatMap((stored) =>
        stored.startsWith(prefix) ? stored.slice(prefix.length) : [],
      );
      const readings = await Promise.all(
        ids.map((id) =>
          recordOf(id)
            .read()
            .catch(() => DAMAGED),
        ),
      );
      const entries = ids.flatMap((id, at) => {
        const record = readings[at]?.record;
        return record ? [[id, record] as const] : [];
      });

      const unmoved = old.record?.filter(([id]) => !ids.includes(id));
      // On a full device the shared value stays, and the next launch tries again.
      if (unmoved) await splitShared(unmoved).catch(() => undefined);
      return {
        records: new Map([...entries, ...(unmoved ?? [])]),
        complete: entries.length === ids.length && ["ok", "missing"].includes(old.status),
      };
    },

    async removeDamaged() {
      const keys = (await store.getAllKeys()).filter((stored) => stored.startsWith(prefix));
      for (const record of [shared, ...keys.map((stored) => storedRecord(kind, store, stored))]) {
        if ((await record.read().catch(() => DAMAGED)).status === "damaged") await record.remove();
      }
    },
  };
}
