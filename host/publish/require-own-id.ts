import type { DocumentData, Query } from "firebase-admin/firestore";

import type { Project } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { firstCompanyOf, otherCompanyOf } from "@/server/first-company";
import { isHoldingId } from "@/server/holding-ids";
import { ACCESS_FIELDS, isSameOwner, ownerOf, type Owner } from "@/server/project-access";

import type { Host } from "../connection";
import { HostError } from "../host-error";
import { hasInterviews } from "../questionnaire/archived-questionnaires";

async function ownersIn(query: Query): Promise<Owner[]> {
  return (await query.select(...ACCESS_FIELDS).get()).docs.map((doc) => ownerOf(doc.data()));
}

/** Refuses an id under which another company's interviews lie, or may still arrive. */
export async function requireOwnId(host: Host, published: DocumentData | undefined, next: Project) {
  if (isHoldingId(next.id))
    throw new HostError(`The id "${next.id}" is reserved for held interviews. Choose another id.`);
  const { db } = host;
  const [first, isUsed] = await Promise.all([
    firstCompanyOf(db, next.id),
    hasInterviews(host, next.id),
  ]);

  /** Server 1.0 recorded no first company. */
  async function earlierOwners(): Promise<Owner[]> {
    const sender = await otherCompanyOf(db, next.id, next);
    if (sender) return [sender];
    const granted = await ownersIn(db.collectionGroup("grants").where("projectId", "==", next.id));
    if (granted.length > 0 || !isUsed) return granted;
    return published ? [ownerOf(published)] : ownersIn(db.collection(paths.archive(next.id)));
  }

  const other = (first ? [first] : await earlierOwners()).find((it) => !isSameOwner(it, next));
  if (!other) return;
  throw new HostError(
    `The id "${next.id}" ${isUsed ? "holds" : "may still get"} interviews of company "${other.company}" (licensee ${other.licensee}). Choose another id.`,
  );
}
