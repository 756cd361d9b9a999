import type { Firestore, Query, Transaction } from "firebase-admin/firestore";

import { paths } from "@/lib/protocol/paths";
import type { ProjectProgress, QuotaTally } from "@/lib/protocol/project-progress";

interface QuotaQuery {
  readonly projectId: string;
  readonly interviewerId: string;
  readonly cellIds: readonly string[];
  readonly unconfirmedIds: readonly string[];
}

/** `countsTowardQuota`, as a query. */
export function completesOf(db: Firestore, projectId: string): Query {
  return db
    .collection(paths.interviews(projectId))
    .where("outcome", "==", "complete")
    .where("practice", "==", false);
}

async function tally(
  reader: Transaction,
  completes: Query,
  cellIds: readonly string[],
): Promise<QuotaTally> {
  const count = async (query: Query) => (await reader.get(query.count())).data().count;
  const total = await count(completes);
  const inCell = async (id: string) =>
    [id, total === 0 ? 0 : await count(completes.where("cells", "array-contains", id))] as const;
  return { total, cells: Object.fromEntries(await Promise.all(cellIds.map(inCell))) };
}

/**
 * Counts afresh, so uploads contend for no counter and a resend adds nothing. One read-only
 * transaction makes the counts and `countedIds` agree, whatever arrives meanwhile.
 */
export function countQuotas(
  db: Firestore,
  { projectId, interviewerId, cellIds, unconfirmedIds }: QuotaQuery,
): Promise<Pick<ProjectProgress, "team" | "own" | "countedIds">> {
  const interviews = db.collection(paths.interviews(projectId));
  const completes = completesOf(db, projectId);

  async function findCounted(reader: Transaction): Promise<string[]> {
    if (unconfirmedIds.length === 0) return [];
    const docs = [...new Set(unconfirmedIds)].map((id) => interviews.doc(id));
    const found = await reader.getAll(...docs, {
      fieldMask: ["interviewerId", "outcome", "practice"],
    });
    return found
      .filter((doc) => doc.get("interviewerId") === interviewerId)
      .filter((doc) => doc.get("outcome") === "complete" && doc.get("practice") === false)
      .map((doc) => doc.id);
  }

  return db.runTransaction(
    async (reader) => {
      const [team, own, countedIds] = await Promise.all([
        tally(reader, completes, cellIds),
        tally(reader, completes.where("interviewerId", "==", interviewerId), cellIds),
        findCounted(reader),
      ]);
      return { team, own, countedIds };
    },
    { readOnly: true },
  );
}
