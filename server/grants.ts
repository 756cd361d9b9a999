import { FieldValue, type DocumentSnapshot, type Firestore } from "firebase-admin/firestore";

import { companySpellings, nameKey } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";

import type { AccountName } from "./account";
import { archiveContent } from "./archive";
import { ACCESS_FIELDS, isAssigned } from "./project-access";

interface Grantee extends AccountName {
  readonly userId: string;
}

/** Changes with every edit of the document, also one in the console that keeps `version`. */
export const revisionOf = (doc?: DocumentSnapshot) => doc?.updateTime?.valueOf() ?? "";

const grantOf = ({ licensee, company }: Grantee, projectId: string) => ({
  projectId,
  licensee,
  company: nameKey(company),
  grantedAt: FieldValue.serverTimestamp(),
});

/**
 * Call this before a user gets a project. It archives the questionnaire for the export and records
 * the grant on which sending rests. It returns the content hash.
 */
export async function handOut(db: Firestore, user: Grantee, project: DocumentSnapshot) {
  const document = project.data();
  if (!document) throw new Error(`${project.id} was deleted just now`);
  const contentHash = await archiveContent(db, project.id, document, { fielded: true });
  await db
    .doc(paths.grant(user.userId, project.id))
    .set({ ...grantOf(user, project.id), revision: revisionOf(project), contentHash });
  return contentHash;
}

/** Server 1.0 recorded no grants. Its archive shows which projects a user may have downloaded. */
export async function grantEarlierProjects(db: Firestore, user: Grantee): Promise<void> {
  const copies = await db
    .collectionGroup("archive")
    .where("licensee", "==", user.licensee)
    .where("company", "in", companySpellings(user.company))
    .select(...ACCESS_FIELDS, "archive.fielded")
    .get();
  const projectIds = copies.docs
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
  return grant?.exists || isAssigned(user, project?.data() ?? {});
}
