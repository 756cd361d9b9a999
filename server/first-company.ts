import type { Firestore } from "firebase-admin/firestore";

import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";

import { keepSpareCopies } from "./archive";
import { isSameOwner, ownerOf, type Owner } from "./project-access";
import { whereIn } from "./where-in";

/**
 * The company whose devices first got this project id. The id stays theirs, whatever the console
 * says later, so that two companies' interviews are never counted or exported together.
 */
export async function firstCompanyOf(db: Firestore, projectId: string): Promise<Owner | undefined> {
  const stored = (await db.doc(paths.firstCompany(projectId)).get()).data();
  return stored && ownerOf(stored);
}

/** Server 1.0 recorded no first company. It is another if only its users have sent interviews. */
async function otherSender(db: Firestore, projectId: string, owner: Owner) {
  const anyInterview = db.collection(paths.interviews(projectId)).select("interviewerId").limit(1);
  const [interview] = (await anyInterview.get()).docs;
  const userId = documentIdSchema.safeParse(interview?.get("interviewerId")).data;
  const sender = userId && (await db.doc(paths.user(userId)).get()).data();
  if (!sender || isSameOwner(ownerOf(sender), owner)) return undefined;

  const users = await db.collection(paths.users).where("licensee", "==", owner.licensee).get();
  const ownIds = users.docs.flatMap((it) => (isSameOwner(ownerOf(it.data()), owner) ? it.id : []));
  const own = await whereIn(anyInterview, "interviewerId", ownIds);
  return own.length > 0 ? undefined : ownerOf(sender);
}

/** The company that keeps this id from `owner`, if there is one. */
export async function otherCompanyOf(db: Firestore, projectId: string, owner: Owner) {
  const first = await firstCompanyOf(db, projectId);
  if (!first) return otherSender(db, projectId, owner);
  return isSameOwner(first, owner) ? undefined : first;
}

/** Returns false if the id is another company's. */
export async function reserveId(db: Firestore, projectId: string, owner: Owner): Promise<boolean> {
  const first = await firstCompanyOf(db, projectId);
  if (first) return isSameOwner(first, owner);
  // Nothing is recorded then, so that what the devices began under server 1.0 can still be sent.
  if (await otherSender(db, projectId, owner)) return false;
  // Server 1.0 made no spare copies of the versions that it handed out.
  await keepSpareCopies(db, projectId);
  await db.doc(paths.firstCompany(projectId)).set(ownerOf(owner));
  return true;
}
