import {
  FieldValue,
  type CollectionReference,
  type DocumentData,
  type Firestore,
  type Query,
} from "firebase-admin/firestore";
import { z } from "zod";

import { contentHash, contentOf, readFieldedProject } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";

import { withListRows } from "./list-files";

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
  const spare = db.collection(paths.spareCopies(projectId)).doc(hash);
  const [kept, keptSpare] = await db.getAll(doc, spare, { fieldMask: ["archive"] });
  // The export names its columns in the order in which versions first reached the field.
  const isFirstFielded = fielded && kept?.get("archive.fielded") !== true;
  const earlier = isFirstFielded ? undefined : kept?.get("archive.archivedAt");
  const archivedAt = earlier ?? FieldValue.serverTimestamp();
  const copy = { ...document, archive: { formatVersion: 1, archivedAt, fielded } };

  if (!kept?.exists) await doc.set(copy);
  else if (isFirstFielded)
    await doc.update({ "archive.fielded": true, "archive.archivedAt": archivedAt });
  // Deleting a project in the console also deletes its archive, while interviews may still arrive.
  if (fielded && !keptSpare?.exists) await spare.set(copy);
  return hash;
}

async function copyMissing(from: Query, to: CollectionReference): Promise<void> {
  const [wanted, kept] = await Promise.all([from.select().get(), to.select().get()]);
  const keptIds = new Set(kept.docs.map(({ id }) => id));
  for (const { id, ref } of wanted.docs) {
    if (!keptIds.has(id)) await to.doc(id).set((await ref.get()).data() ?? {});
  }
}

export function keepSpareCopies(db: Firestore, projectId: string): Promise<void> {
  const fielded = db.collection(paths.archive(projectId)).where("archive.fielded", "==", true);
  return copyMissing(fielded, db.collection(paths.spareCopies(projectId)));
}

/** Puts back the copies of fielded questionnaires that were deleted with their project. */
export const restoreArchive = (db: Firestore, projectId: string) =>
  copyMissing(db.collection(paths.spareCopies(projectId)), db.collection(paths.archive(projectId)));

/**
 * An existing copy may have been archived while only its field period was invalid. The same content
 * can run later.
 */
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

export async function readArchivedQuestionnaire(db: Firestore, projectId: string, hash: string) {
  const copy = (await db.doc(paths.archived(projectId, hash)).get()).data();
  return copy && readFieldedProject(archivedContent(copy));
}

/** The questionnaire with the rows of its lists. */
export async function readArchivedProject(db: Firestore, projectId: string, hash: string) {
  const project = await readArchivedQuestionnaire(db, projectId, hash);
  return project && withListRows(db, projectId, project);
}
