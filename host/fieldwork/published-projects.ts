import type { DocumentSnapshot } from "firebase-admin/firestore";
import pMap from "p-map";

import { checkProject } from "@/lib/engine";
import { nearMiss } from "@/lib/engine/check/near-miss";
import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import { asStored, asWritten, isRestricted, isRetired, ownerOf } from "@/server/project-access";
import { countCompletes } from "@/server/quota-counts";

import type { Host } from "../connection";
import { HostError } from "../host-error";
import { recordEarlierGrants } from "../users/earlier-grants";

export async function requireProjectDocument(
  host: Host,
  projectId: string,
): Promise<DocumentSnapshot> {
  if (documentIdSchema.safeParse(projectId).success) {
    const doc = await host.db.doc(paths.project(projectId)).get();
    if (doc.exists) return doc;
  }
  const { docs } = await host.db.collection(paths.projects).select().get();
  const near = nearMiss(
    projectId,
    docs.map(({ id }) => id),
  );
  const hint = near ? `Did you mean "${near}"?` : 'The command "projects" lists them.';
  throw new HostError(`There is no project "${projectId}". ${hint}`);
}

/** As a device checks it: the console may have changed it since it was published. */
export const checkDocument = (doc: DocumentSnapshot) =>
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
      completes: await countCompletes(host.db, doc.id),
    }),
    { concurrency: 10 },
  );
}

export async function closeProject(host: Host, projectId: string): Promise<void> {
  await (await requireProjectDocument(host, projectId)).ref.update({ status: "closed" });
}

function storeState({ ref }: DocumentSnapshot, state: { status: string; retired?: true }) {
  return ref.firestore.runTransaction(async (transaction) => {
    const project = (await transaction.get(ref)).data();
    if (project) transaction.set(ref, asStored({ ...asWritten(project), ...state }));
  });
}

export async function openProject(host: Host, projectId: string): Promise<void> {
  await storeState(await requireProjectDocument(host, projectId), { status: "open" });
}

export async function retireProject(host: Host, projectId: string): Promise<void> {
  const project = await requireProjectDocument(host, projectId);
  await recordEarlierGrants(host, ownerOf(project.data() ?? {}));
  await storeState(project, { status: "closed", retired: true });
}
