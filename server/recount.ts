import { chunk } from "es-toolkit/array";
import {
  GrpcStatus,
  type DocumentData,
  type Firestore,
  type Query,
} from "firebase-admin/firestore";
import pMap from "p-map";

import { cellDefinitions, checkProject, createCellRecount, type Project } from "@/lib/engine";
import { memoize } from "@/lib/engine/memoize";
import { documentIdSchema, sha256Schema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import { shortHash } from "@/utils/short-hash";

import { archiveContent, archivedContent, readArchivedProject, restoreArchive } from "./archive";
import { completesOf } from "./quota-counts";
import { NOT_REVIEWED, recountRecord, type Recount, type Review } from "./recount-record";

const PAGE_SIZE = 50;
const IDS_IN_REQUEST = 1000;
/** Another recount, or a review, wrote the record first. */
const LOST_RACE = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/** One hash for each cell's definition, or null for a questionnaire that no device would run. */
type CellKeys = readonly string[] | null;

const cellKeysOf = (project: Project) =>
  [...cellDefinitions(project).values()].map(shortHash).sort();

/** Works the keys out once for each archived copy, and keeps them with it. */
async function archivedCellKeys(db: Firestore, projectId: string): Promise<Map<string, CellKeys>> {
  const { docs } = await db.collection(paths.archive(projectId)).select("archive.cellKeys").get();
  const byHash = new Map<string, CellKeys>();
  for (const copy of docs) {
    let keys: CellKeys | undefined = copy.get("archive.cellKeys");
    if (keys === undefined) {
      const checked = checkProject(archivedContent((await copy.ref.get()).data() ?? {}));
      keys = checked.ok ? cellKeysOf(checked.project) : null;
      await copy.ref.update({ "archive.cellKeys": keys });
    }
    byHash.set(copy.id, keys);
  }
  return byHash;
}

const idsOf = async (query: Query) => (await query.select().get()).docs.map(({ id }) => id);
const countOf = async (query: Query) => (await query.count().get()).data().count;

async function archiveCurrent(db: Firestore, projectId: string): Promise<string> {
  const document = (await db.doc(paths.project(projectId)).get()).data();
  return document ? archiveContent(db, projectId, document, { fielded: false }) : "";
}

/** Counts interviews by the cells that the project has now. `archivedHash` spares reading it. */
export async function openRecounter(db: Firestore, projectId: string, archivedHash?: string) {
  const currentHash = archivedHash ?? (await archiveCurrent(db, projectId));
  const cellKeys = await archivedCellKeys(db, projectId);
  const currentKeys = cellKeys.get(currentHash) ?? null;
  const basis = shortHash(JSON.stringify(currentKeys));
  const interviews = db.collection(paths.interviews(projectId));
  const records = db.collection(paths.recounts(projectId));

  const projectAt = memoize((hash: string) => readArchivedProject(db, projectId, hash));
  const recountFrom = memoize(async (hash: string) => {
    if (!currentKeys || !sha256Schema.safeParse(hash).success) return undefined;
    const [fielded, current] = await Promise.all([projectAt(hash), projectAt(currentHash)]);
    return fielded && current && createCellRecount(fielded, current);
  });

  const userNameOf = memoize(async (userId: string): Promise<string | undefined> => {
    if (!documentIdSchema.safeParse(userId).success) return undefined;
    return (await db.doc(paths.user(userId)).get()).get("userName");
  });

  async function recordFor(interview: DocumentData, review: Review): Promise<Recount> {
    const cellsOf = await recountFrom(String(interview.contentHash));
    const interviewer = await userNameOf(String(interview.interviewerId));
    return recountRecord(interview, review, {
      basis,
      recount: cellsOf && ((sent) => cellsOf({ ...sent, interviewer })),
    });
  }

  /** Writes a record again, or removes it if its interview is gone. It never undoes a review. */
  async function rewritePage(ids: readonly string[]) {
    const [sent, stored] = await Promise.all([
      db.getAll(...ids.map((id) => interviews.doc(id))),
      db.getAll(...ids.map((id) => records.doc(id))),
    ]);
    const next = await pMap(sent, (interview, at) => {
      const document = interview.data();
      return document && recordFor(document, stored[at]?.get("review") ?? NOT_REVIEWED);
    });
    const writer = db.bulkWriter({ throttling: false });
    const writes = stored.map(({ ref, updateTime: lastUpdateTime }, at) => {
      const record = next[at];
      if (!record) return writer.delete(ref);
      return lastUpdateTime
        ? writer.update(ref, { ...record }, { lastUpdateTime })
        : writer.create(ref, record);
    });
    const [ends] = await Promise.all([Promise.allSettled(writes), writer.close()]);
    for (const end of ends) {
      if (end.status === "rejected" && !LOST_RACE.includes(end.reason.code)) throw end.reason;
    }
  }

  async function rewrite(ids: readonly string[], signal?: AbortSignal) {
    for (let from = 0; from < ids.length && !signal?.aborted; from += PAGE_SIZE) {
      await rewritePage(ids.slice(from, from + PAGE_SIZE));
    }
  }

  /** Gives each complete of one version a record. When each has one, this costs two counts. */
  async function recordVersion(hash: string, signal?: AbortSignal) {
    const completes = completesOf(db, projectId).where("contentHash", "==", hash);
    const recorded = records.where("completeOn", "==", hash);
    async function lacking() {
      const [all, done] = await Promise.all([countOf(completes), countOf(recorded)]);
      return all - done;
    }

    if (signal?.aborted) return;
    const late = await lacking();
    if (late === 0) return;
    // Those without a record are nearly always the last to have arrived.
    const newest = completes.orderBy("receivedAt", "desc");
    if (late > 0 && late <= PAGE_SIZE) await rewrite(await idsOf(newest.limit(late)));
    if (signal?.aborted || (await lacking()) === 0) return;

    const [sentIds, recordedIds] = await Promise.all([idsOf(completes), idsOf(recorded)]);
    const unmatched = new Set(sentIds);
    for (const id of recordedIds) if (!unmatched.delete(id)) unmatched.add(id);
    await rewrite([...unmatched], signal);
  }

  return {
    recordFor,

    /** Brings every record up to date. After `signal` has stopped it, the next call carries on. */
    async catchUp(signal?: AbortSignal): Promise<void> {
      if (!currentKeys?.length || signal?.aborted) return;
      await rewrite(await idsOf(records.where("basis", "!=", basis)), signal);
      const outdated = [...cellKeys].filter(([, keys]) =>
        currentKeys.some((key) => !keys?.includes(key)),
      );
      await pMap(outdated, ([hash]) => recordVersion(hash, signal), { concurrency: 4 });
    },
  };
}

/** A record outlives an interview that is deleted in the console, and would falsify the counts. */
async function removeOrphans(db: Firestore, projectId: string, recordIds: readonly string[]) {
  for (const ids of chunk(recordIds, IDS_IN_REQUEST)) {
    const places = ids.map((id) => db.doc(paths.interview(projectId, id)));
    for (const { id, exists } of await db.getAll(...places, { fieldMask: ["id"] }))
      if (!exists) await db.doc(paths.recount(projectId, id)).delete();
  }
}

/** How interviews count now, by their ids. One that is not listed counts as its document says. */
export async function readRecounts(db: Firestore, projectId: string) {
  await restoreArchive(db, projectId);
  await (await openRecounter(db, projectId)).catchUp();
  const records = db.collection(paths.recounts(projectId));
  const { docs } = await records.select("counts", "cells", "added", "removed").get();
  const changing = docs.filter((doc) => doc.get("added").length + doc.get("removed").length > 0);
  await removeOrphans(
    db,
    projectId,
    changing.map(({ id }) => id),
  );
  return new Map<string, Pick<Recount, "counts" | "cells">>(
    docs.map((record) => [record.id, { counts: record.get("counts"), cells: record.get("cells") }]),
  );
}
