import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import pMap from "p-map";

import { memoize } from "@/lib/engine/memoize";
import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import type { SentPlace } from "@/lib/protocol/sent-documents";

import { accountSchema } from "./account";
import { reserveId } from "./first-company";
import { grantOf, maySend, type Grantee } from "./grants";
import { holdingIdOf } from "./holding-ids";
import type { Owner } from "./project-access";

/**
 * Nothing proves who had a project that was deleted under server 1.0. So a user who may not send to
 * a project gets a grant for an id that only their company can have. Returns that id, if it is needed.
 */
export async function openHoldingArea(db: Firestore, user: Grantee, { projectId, id }: SentPlace) {
  const holdingId = holdingIdOf(user, projectId);
  const [held] = await db.getAll(db.doc(paths.interview(holdingId, id)), { fieldMask: ["id"] });
  // The records of an interview's files must go where the interview is.
  if (!held?.exists && (await maySend(db, user, projectId))) return undefined;
  if (!(await reserveId(db, holdingId, user))) return undefined;
  await db.doc(paths.grant(user.userId, holdingId)).set(grantOf(user, holdingId));
  return holdingId;
}

/** Moves a document with its media records. It replaces nothing that the project has. */
function move(from: DocumentReference, project: DocumentReference) {
  const to = project.collection(from.parent.id).doc(from.id);
  return from.firestore.runTransaction(async (transaction) => {
    const [held, present] = (await transaction.getAll(from, to)).map((doc) => doc.data());
    const media = await transaction.get(from.collection("media"));
    if (!held || (present && present.interviewerId !== held.interviewerId)) return;
    if (!present)
      transaction.set(to, { ...held, ...(held.projectId && { projectId: project.id }) });
    for (const record of media.docs)
      transaction.set(to.collection("media").doc(record.id), record.data()).delete(record.ref);
    transaction.delete(from);
  });
}

/** Gives a project the held work of those who may send to it now, with the host's decisions on it. */
export async function releaseHeldWork(db: Firestore, owner: Owner, projectId: string) {
  const senderMaySend = memoize(async (userId: string) => {
    if (!documentIdSchema.safeParse(userId).success) return false;
    const account = accountSchema.safeParse((await db.doc(paths.user(userId)).get()).data()).data;
    return account !== undefined && maySend(db, { ...account, userId }, projectId);
  });
  const project = db.doc(paths.project(projectId));
  const holdingArea = db.doc(paths.project(holdingIdOf(owner, projectId)));
  for (const collection of await holdingArea.listCollections()) {
    await pMap(
      (await collection.select("interviewerId").get()).docs,
      async (doc) => (await senderMaySend(doc.get("interviewerId"))) && move(doc.ref, project),
      { concurrency: 10 },
    );
  }
}
