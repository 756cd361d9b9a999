import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { z } from "zod";

import { checkProject, contentOf, type Project } from "@/lib/engine";
import { paths } from "@/lib/protocol/paths";

import type { Host } from "../connection";

export interface ArchivedQuestionnaire {
  readonly contentHash: string;
  readonly fielded: boolean;
  readonly project: Project;
}

const archivedSchema = z.object({
  version: z.int().min(0).catch(1),
  archive: z.object({ fielded: z.boolean() }),
});

/** A copy may date from when only its field period was mistyped. Its content still ran later. */
const ANY_HEADER = {
  id: "archived",
  licensee: 0,
  company: "-",
  title: "-",
  fieldStart: "2000-01-01",
  fieldEnd: "2999-12-31",
};

function readCopy(copy: QueryDocumentSnapshot): ArchivedQuestionnaire[] {
  const { version, archive } = archivedSchema.parse(copy.data());
  const checked = checkProject({ ...contentOf(copy.data()), ...ANY_HEADER, version });
  return checked.ok
    ? [{ contentHash: copy.id, fielded: archive.fielded, project: checked.project }]
    : [];
}

/** Newest first. A copy that does not pass the check never ran, and is left out. */
export async function archivedQuestionnaires(
  host: Host,
  projectId: string,
): Promise<ArchivedQuestionnaire[]> {
  const copies = await host.db
    .collection(paths.archive(projectId))
    .orderBy("archive.archivedAt", "desc")
    .get();
  return copies.docs.flatMap(readCopy);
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
