import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import pMap from "p-map";

import { checkProject, readFieldedProject, type Project } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";
import { archivedContent, restoreArchive } from "@/server/archive";
import { createListLoader } from "@/server/list-files";

import type { Host } from "../connection";

export interface ArchivedQuestionnaire {
  readonly contentHash: string;
  readonly fielded: boolean;
  readonly hasInterviews: boolean;
  readonly project: Project;
}

function runnable(written: unknown): Project | undefined {
  const checked = checkProject(written);
  return checked.ok ? checked.project : undefined;
}

async function readCopy(
  host: Host,
  projectId: string,
  copy: QueryDocumentSnapshot,
): Promise<ArchivedQuestionnaire[]> {
  const written = archivedContent(copy.data());
  const fielded = copy.get("archive.fielded") === true;
  const isUsed = await hasInterviews(host, projectId, copy.id);
  const project = isUsed ? readFieldedProject(written) : runnable(written);
  return project ? [{ contentHash: copy.id, fielded, hasInterviews: isUsed, project }] : [];
}

/** Newest first. A copy is left out only if it has no interviews and no app would run it. */
export async function archivedQuestionnaires(
  host: Host,
  projectId: string,
): Promise<ArchivedQuestionnaire[]> {
  await restoreArchive(host.db, projectId);
  const copies = await host.db
    .collection(paths.archive(projectId))
    .orderBy("archive.archivedAt", "desc")
    .get();
  const read = (copy: QueryDocumentSnapshot) => readCopy(host, projectId, copy);
  const versions = (await pMap(copies.docs, read, { concurrency: 10 })).flat();
  const withLists = createListLoader(host.db, projectId);
  const load = async (copy: ArchivedQuestionnaire) => ({
    ...copy,
    project: await withLists(copy.project),
  });
  return pMap(versions, load, { concurrency: 2 });
}

export async function hasInterviews(
  host: Host,
  projectId: string,
  contentHash?: string,
): Promise<boolean> {
  const all = host.db.collection(paths.interviews(projectId));
  const query = contentHash ? all.where("contentHash", "==", contentHash) : all;
  return !(await query.select().limit(1).get()).empty;
}
