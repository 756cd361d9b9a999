import { FieldValue, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";

import { roundedNumbersIn } from "@/lib/engine/check/rounded-numbers";
import { companySpellings, nameKey } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";

import type { AccountName } from "./account";
import { archiveContent } from "./archive";
import { firstCompanyOf, reserveId } from "./first-company";
import { ACCESS_FIELDS, isAssigned, isSameOwner } from "./project-access";

export interface Grantee extends AccountName {
  readonly userId: string;
}

/** Changes with every edit of the document, also one in the console that keeps `version`. */
export const revisionOf = (doc?: DocumentSnapshot) => doc?.updateTime?.valueOf() ?? "";

export const grantOf = ({ licensee, company }: Grantee, projectId: string) => ({
  projectId,
  licensee,
  company: nameKey(company),
  grantedAt: FieldValue.serverTimestamp(),
});

/**
 * Call this before a user gets a project. It archives the questionnaire for the export and records
 * the grant on which sending rests. It returns what was handed out, or false if the project's id is
 * another company's.
 */
export async function handOut(db: Firestore, user: Grantee, project: DocumentSnapshot) {
  const document = project.data();
  if (!document) throw new Error(`${project.id} was deleted just now`);
  if (!(await reserveId(db, project.id, user))) return false;
  const contentHash = await archiveContent(db, project.id, document, { fielded: true });
  const handedOut = { contentHash, hasRoundedNumbers: roundedNumbersIn(document).length > 0 };
  await db
    .doc(paths.grant(user.userId, project.id))
    .set({ ...grantOf(user, project.id), revision: revisionOf(project), ...handedOut });
  return handedOut;
}

/** Server 1.0 recorded no grants. Its archive shows which projects a user may have downloaded. */
export async function grantEarlierProjects(db: Firestore, user: Grantee): Promise<void> {
  const copiesIn = (collection: string) =>
    db
      .collectionGroup(collection)
      .where("licensee", "==", user.licensee)
      .where("company", "in", companySpellings(user.company))
      .select(...ACCESS_FIELDS, "archive.fielded")
      .get();
  const projectIds = (await Promise.all(["archive", "spareCopies"].map(copiesIn)))
    .flatMap(({ docs }) => docs)
    .filter((copy) => copy.get("archive.fielded") === true && isAssigned(user, copy.data()))
    .flatMap((copy) => copy.ref.parent.parent?.id ?? []);

  const batch = db.batch();
  for (const projectId of new Set(projectIds)) {
    batch.set(db.doc(paths.grant(user.userId, projectId)), grantOf(user, projectId));
  }
  await batch.update(db.doc(paths.user(user.userId)), { hasGrants: true }).commit();
}

/** The rules' test for writing an interview. */
export async function maySend(db: Firestore, user: Grantee, projectId: string): Promise<boolean> {
  const [grant, project] = await db.getAll(
    db.doc(paths.grant(user.userId, projectId)),
    db.doc(paths.project(projectId)),
    { fieldMask: ACCESS_FIELDS },
  );
  if (grant?.exists) return true;
  const first = await firstCompanyOf(db, projectId);
  return isAssigned(user, project?.data() ?? {}) && isSameOwner(first ?? user, user);
}
