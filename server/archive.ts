import { FieldValue, type DocumentData, type Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { contentHash, contentOf, readFieldedProject } from "@/lib/engine";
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

/** A copy may date from when only its field period was mistyped. Its content still ran later. */
const ANY_HEADER = {
  id: "archived",
  licensee: 0,
  company: "-",
  title: "-",
  fieldStart: "2000-01-01",
  fieldEnd: "2999-12-31",
};

/** An archived copy as a questionnaire that the engine can read. */
export function archivedContent(copy: DocumentData) {
  return {
    ...contentOf(copy),
    ...ANY_HEADER,
    version: z.int().min(0).catch(1).parse(copy.version),
  };
}

export async function readArchivedProject(db: Firestore, projectId: string, hash: string) {
  const copy = (await db.doc(paths.archived(projectId, hash)).get()).data();
  return copy && readFieldedProject(archivedContent(copy));
}
