import type { AccountScope } from "../account-scope";
import type { Interview } from "../interview.types";
import { decodeRecord } from "../record";

/** A second copy of each unsent interview, since Android and iOS can both lose the whole store. */
export function createInterviewCopies({ files, path }: AccountScope) {
  const root = path("interviews/copies");
  const copyPath = (id: string, revision: number) => `${root}/${id}/${revision}.json`;

  async function newestFirst(id: string): Promise<number[]> {
    const names = await files.list(`${root}/${id}`);
    return names.map((name) => parseInt(name, 10)).sort((a, b) => b - a);
  }

  return {
    ids: () => files.list(root),
    remove: (id: string) => files.remove(`${root}/${id}`),
    sizeBytes: () => files.folderSize(root),

    /** The copy before it goes only once this one is whole. */
    async write(id: string, encoded: string) {
      const older = await newestFirst(id);
      await files.writeText(copyPath(id, (older[0] ?? 0) + 1), encoded);
      await Promise.all(older.map((revision) => files.remove(copyPath(id, revision))));
    },

    async read(id: string): Promise<Interview | null> {
      for (const revision of await newestFirst(id)) {
        const text = await files.readText(copyPath(id, revision)).catch(() => null);
        const copy = decodeRecord<Interview>(text);
        // A copy knows nothing of sending, which may have begun since.
        if (copy) return copy.state === "in_progress" ? copy : { ...copy, delivery: "unconfirmed" };
      }
      return null;
    },
  };
}
