import { FieldValue, type DocumentData, type Firestore } from "firebase-admin/firestore";

import { contentHash } from "@/lib/engine/questionnaire/content-hash";
import { paths } from "@/lib/protocol/paths";

/**
 * Keeps a project document as it is, under its content hash, which it returns. The export reads
 * each interview with that copy. `fielded` means that a device may hold it.
 */
export async function archiveContent(
  db: Firestore,
  projectId: string,
  document: DocumentData,
  { fielded }: { readonly fielded: boolean },
): Promise<string> {
  const hash = contentHash(document);
  const doc = db.doc(paths.archived(projectId, hash));
  const [kept] = await db.getAll(doc, { fieldMask: ["archive"] });

  if (!kept?.exists) {
    const archive = { formatVersion: 1, archivedAt: FieldValue.serverTimestamp(), fielded };
    await doc.set({ ...document, archive });
  } else if (fielded && kept.get("archive.fielded") !== true) {
    await doc.update({ "archive.fielded": true });
  }
  return hash;
}
