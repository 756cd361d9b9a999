import type { Firestore, Query, Transaction } from "firebase-admin/firestore";

import { paths } from "@/lib/protocol/paths";
import type { ProjectProgress, QuotaTally } from "@/lib/protocol/project-progress";

import { TOTAL } from "./recount-record";

interface QuotaQuery {
  readonly projectId: string;
  readonly interviewerId: string;
  readonly cellIds: readonly string[];
  /** The cells that have a target for each interviewer. */
  readonly ownCellIds: readonly string[];
  readonly unconfirmedIds: readonly string[];
}

/** `countsTowardQuota`, as a query. It takes no account of recounts and reviews. */
export function completesOf(db: Firestore, projectId: string): Query {
  return db
    .collection(paths.interviews(projectId))
    .where("outcome", "==", "complete")
    .where("practice", "==", false);
}

/** Counts the interviews as they were sent, and then applies what their recount records change. */
async function tally(
  reader: Transaction,
  [completes, recounts]: readonly [Query, Query],
  cellIds: readonly string[],
): Promise<QuotaTally> {
  const count = async (query: Query) => (await reader.get(query.count())).data().count;
  const [sent, recounted] = await Promise.all([count(completes), count(recounts.limit(1))]);

  async function countIn(id: string): Promise<number> {
    const [asSent, added, removed] = await Promise.all([
      id === TOTAL ? sent : sent && count(completes.where("cells", "array-contains", id)),
      recounted && count(recounts.where("added", "array-contains", id)),
      recounted && count(recounts.where("removed", "array-contains", id)),
    ]);
    // A record outlives an interview that was deleted in the console.
    return Math.max(0, asSent + added - removed);
  }

  const [total, cells] = await Promise.all([
    countIn(TOTAL),
    Promise.all(cellIds.map(async (id) => [id, await countIn(id)] as const)),
  ]);
  return { total, cells: Object.fromEntries(cells) };
}

const sourcesOf = (db: Firestore, projectId: string) =>
  [completesOf(db, projectId), db.collection(paths.recounts(projectId))] as const;

export async function countCompletes(db: Firestore, projectId: string): Promise<number> {
  const count = (reader: Transaction) => tally(reader, sourcesOf(db, projectId), []);
  return (await db.runTransaction(count, { readOnly: true })).total;
}

/**
 * Counts the interviews on each call, so there is no counter for uploads to contend for, and a
 * resend adds nothing. One read-only transaction keeps the counts and `countedIds` consistent.
 */
export function countQuotas(
  db: Firestore,
  { projectId, interviewerId, cellIds, ownCellIds, unconfirmedIds }: QuotaQuery,
): Promise<Pick<ProjectProgress, "team" | "own" | "countedIds">> {
  const interviews = db.collection(paths.interviews(projectId));
  const [completes, recounts] = sourcesOf(db, projectId);
  const ofCaller = (query: Query) => query.where("interviewerId", "==", interviewerId);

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
        tally(reader, [completes, recounts], cellIds),
        tally(reader, [ofCaller(completes), ofCaller(recounts)], ownCellIds),
        findCounted(reader),
      ]);
      return { team, own, countedIds };
    },
    { readOnly: true },
  );
}
