import type { DocumentSnapshot } from "firebase-admin/firestore";
import pMap from "p-map";

import { checkProject } from "@/lib/engine";
import { nearMiss } from "@/lib/engine/check/near-miss";
import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import { restoreArchive } from "@/server/archive";
import { firstCompanyOf, otherCompanyOf } from "@/server/first-company";
import { asStored, asWritten, isRestricted, isRetired, ownerOf } from "@/server/project-access";
import { countCompletes } from "@/server/quota-counts";

import type { Host } from "../connection";
import { HostError } from "../host-error";
import { hasInterviews } from "../questionnaire/archived-questionnaires";
import { recordEarlierGrants } from "../users/earlier-grants";

type ProjectDocument = Pick<DocumentSnapshot, "id" | "data">;

async function refuseUnknown(host: Host, projectId: string): Promise<never> {
  const { docs } = await host.db.collection(paths.projects).select().get();
  const near = nearMiss(
    projectId,
    docs.map(({ id }) => id),
  );
  const hint = near ? `Did you mean "${near}"?` : 'The command "projects" lists them.';
  throw new HostError(`There is no project "${projectId}". ${hint}`);
}

async function readDocument(host: Host, projectId: string): Promise<DocumentSnapshot> {
  if (!documentIdSchema.safeParse(projectId).success) return refuseUnknown(host, projectId);
  return host.db.doc(paths.project(projectId)).get();
}

/** For commands that change the project. A deleted one is refused. */
export async function requirePublishedDocument(host: Host, projectId: string) {
  const doc = await readDocument(host, projectId);
  if (doc.exists) return doc;
  if (!(await hasInterviews(host, projectId))) return refuseUnknown(host, projectId);
  throw new HostError(
    `"${projectId}" was deleted. Its interviews can be exported, and "publish" brings it back.`,
  );
}

const hasErasures = async ({ db }: Host, projectId: string) =>
  !(await db.collection(paths.erasures(projectId)).select().limit(1).get()).empty;

/**
 * For commands that read interviews. A deleted project that has some is read from its archive.
 * Erased ones count, since an erasure may have to be finished, and removed from an export.
 */
export async function requireProjectDocument(
  host: Host,
  projectId: string,
): Promise<ProjectDocument> {
  const doc = await readDocument(host, projectId);
  if (doc.exists) return doc;
  const isUsed = (await hasInterviews(host, projectId)) || (await hasErasures(host, projectId));
  return isUsed ? readDeleted(host, projectId) : refuseUnknown(host, projectId);
}

async function readDeleted(host: Host, projectId: string): Promise<ProjectDocument> {
  await restoreArchive(host.db, projectId);
  const archive = host.db.collection(paths.archive(projectId));
  const [newest] = (await archive.orderBy("archive.archivedAt", "desc").limit(1).get()).docs;
  const { archive: _, ...document } = newest?.data() ?? {};
  return { id: projectId, data: () => ({ ...document, status: "closed" }) };
}

/** Checks it as a device does, since it may have been edited in the console. */
export const checkDocument = (doc: ProjectDocument) =>
  checkProject({ ...asWritten(doc.data() ?? {}), id: doc.id });

export async function listProjects(host: Host) {
  const { docs } = await host.db.collection(paths.projects).get();
  return pMap(
    docs,
    async (doc) => ({
      id: doc.id,
      checked: checkDocument(doc),
      retired: isRetired(doc.data()),
      /** The whole company can still query it, because `interviewers` was added in the console. */
      exposed: isRestricted(doc.data()) && doc.get("company") !== undefined,
      movedFrom: await otherCompanyOf(host.db, doc.id, ownerOf(doc.data())),
      completes: await countCompletes(host.db, doc.id),
    }),
    { concurrency: 10 },
  );
}

/** Projects whose document is gone, and which have interviews all the same. */
export async function listDeletedProjects(host: Host, publishedIds: readonly string[]) {
  const refs = await host.db.collection(paths.projects).listDocuments();
  const deleted = [];
  for (const { id } of refs.filter((ref) => !publishedIds.includes(ref.id))) {
    const { count } = (await host.db.collection(paths.interviews(id)).count().get()).data();
    if (count === 0) continue;
    const project = asWritten((await readDeleted(host, id)).data() ?? {});
    const { licensee, company } = (await firstCompanyOf(host.db, id)) ?? project;
    deleted.push({ id, title: project.title, licensee, company, interviews: count });
  }
  return deleted;
}

export async function closeProject(host: Host, projectId: string): Promise<void> {
  await (await requirePublishedDocument(host, projectId)).ref.update({ status: "closed" });
}

function storeState({ ref }: DocumentSnapshot, state: { status: string; retired?: true }) {
  return ref.firestore.runTransaction(async (transaction) => {
    const project = (await transaction.get(ref)).data();
    if (project) transaction.set(ref, asStored({ ...asWritten(project), ...state }));
  });
}

export async function openProject(host: Host, projectId: string): Promise<void> {
  await storeState(await requirePublishedDocument(host, projectId), { status: "open" });
}

export async function retireProject(host: Host, projectId: string): Promise<void> {
  const project = await requirePublishedDocument(host, projectId);
  await recordEarlierGrants(host, ownerOf(project.data() ?? {}));
  await storeState(project, { status: "closed", retired: true });
}
