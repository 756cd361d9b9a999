import type { DocumentData } from "firebase-admin/firestore";

import type { Project } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { ACCESS_FIELDS, isSameOwner, ownerOf, type Owner } from "@/server/project-access";

import type { Host } from "../connection";
import { HostError } from "../host-error";
import { hasInterviews } from "../questionnaire/archived-questionnaires";

/** Each user who was given this project id, with their company, also after the project is deleted. */
async function grantHolders({ db }: Host, projectId: string) {
  const { docs } = await db.collectionGroup("grants").where("projectId", "==", projectId).get();
  return docs.map((grant) => ({ ...ownerOf(grant.data()), userId: grant.ref.parent.parent?.id }));
}

/** Refuses an id under which another company's interviews lie, or may still arrive. */
export async function requireOwnId(host: Host, published: DocumentData | undefined, next: Project) {
  const isOther = (owner: Owner) => !isSameOwner(owner, next);
  const refusal = (verb: string, { company, licensee }: Owner) =>
    new HostError(
      `The id "${next.id}" ${verb} interviews of company "${company}" (licensee ${licensee}). Choose another id.`,
    );

  const holders = (await grantHolders(host, next.id)).filter(isOther);
  const interviews = host.db.collection(paths.interviews(next.id)).select().limit(1);
  for (const holder of holders) {
    const sent = await interviews.where("interviewerId", "==", holder.userId).get();
    if (!sent.empty) throw refusal("holds", holder);
  }
  if (published && !isOther(ownerOf(published))) return;

  // Server 1.0 recorded no grants, so the archive says whose a deleted project was.
  const archive = host.db.collection(paths.archive(next.id)).select(...ACCESS_FIELDS);
  const earlier = published ? [published] : (await archive.get()).docs.map((copy) => copy.data());
  const owner = earlier.map(ownerOf).find(isOther);
  if (owner && (await hasInterviews(host, next.id))) throw refusal("holds", owner);
  if (holders[0]) throw refusal("may still get", holders[0]);
}
