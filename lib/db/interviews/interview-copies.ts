import pLimit from "p-limit";

import type { AccountScope } from "../account-scope";
import type { Interview } from "../interview.types";
import { DAMAGED, MISSING, recordFile, type Reading } from "../record";
import { INTERVIEW_RECORD, wholeInterview } from "./interview-record";

/** A second copy of each unsent interview, since Android and iOS can both lose the whole store. */
export function createInterviewCopies({ files, path }: AccountScope) {
  const root = path("interviews/copies");
  const copyPath = (id: string, revision: number) => `${root}/${id}/${revision}.json`;
  const inTurn = pLimit(1);
  /** The newest text of each interview whose copy waits to be renewed. */
  const renewals = new Map<string, string>();

  async function newestFirst(id: string): Promise<number[]> {
    const names = await files.list(`${root}/${id}`);
    return names.map((name) => parseInt(name, 10)).sort((a, b) => b - a);
  }

  /** The earlier copy is removed only once this one is whole. */
  async function write(id: string, encoded: string) {
    const older = await newestFirst(id);
    await files.writeText(copyPath(id, (older[0] ?? 0) + 1), encoded);
    await Promise.all(older.map((revision) => files.remove(copyPath(id, revision))));
  }

  async function renew(id: string, encoded: string) {
    if (renewals.get(id) !== encoded) return;
    renewals.delete(id);
    await write(id, encoded);
  }

  return {
    ids: () => files.list(root),
    remove: (id: string) => inTurn(() => files.remove(`${root}/${id}`)),
    sizeBytes: () => files.folderSize(root),
    write: (id: string, encoded: string) => inTurn(write, id, encoded),

    /** Does not make the caller wait. Of several texts that queue up, only the last is written. */
    writeLater(id: string, encoded: string) {
      renewals.set(id, encoded);
      inTurn(renew, id, encoded).catch(() => undefined);
    },

    async read(id: string): Promise<Reading<Interview>> {
      const revisions = await newestFirst(id);
      for (const revision of revisions) {
        const file = recordFile(INTERVIEW_RECORD, files, copyPath(id, revision));
        const copy = wholeInterview(await file.read(), id);
        if (copy.status === "newer" || copy.record?.state === "in_progress") return copy;
        // A copy does not record sending, which may have begun since.
        if (copy.record)
          return { status: "ok", record: { ...copy.record, delivery: "unconfirmed" } };
      }
      return revisions.length > 0 ? DAMAGED : MISSING;
    },
  };
}
