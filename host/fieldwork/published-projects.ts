import type { DocumentSnapshot } from "firebase-admin/firestore";
import pMap from "p-map";

import { checkProject, type Project } from "@/lib/engine";
import { nearMiss } from "@/lib/engine/check/near-miss";
import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import { completesOf } from "@/server/quota-counts";

import type { Host } from "../connection";
import { HostError } from "../host-error";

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
export const checkDocument = (doc: DocumentSnapshot) => checkProject({ ...doc.data(), id: doc.id });

export async function listProjects(host: Host) {
  const { docs } = await host.db.collection(paths.projects).get();
  return pMap(
    docs,
    async (doc) => ({
      id: doc.id,
      checked: checkDocument(doc),
      completes: (await completesOf(host.db, doc.id).count().get()).data().count,
    }),
    { concurrency: 10 },
  );
}

export async function setStatus(
  host: Host,
  projectId: string,
  status: Project["status"],
): Promise<void> {
  await (await requireProjectDocument(host, projectId)).ref.update({ status });
}
