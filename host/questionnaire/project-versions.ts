import { contentHash, type Project } from "@/lib/engine";
import { withListRows } from "@/server/list-files";

import type { Host } from "../connection";
import type { LayoutVersion } from "../export/layout";
import { checkDocument, requireProjectDocument } from "../fieldwork/published-projects";
import { HostError } from "../host-error";
import { archivedQuestionnaires } from "./archived-questionnaires";

/** The published version with its lists. Throws if an edit in the console has broken it. */
export async function requireRunnableProject(host: Host, projectId: string): Promise<Project> {
  const checked = checkDocument(await requireProjectDocument(host, projectId));
  if (!checked.ok) {
    throw new HostError(
      `"${projectId}" has to be fixed or published again: ${checked.problems[0]?.message}`,
    );
  }
  return withListRows(host.db, projectId, checked.project);
}

/** The published version, then every earlier one that has interviews or may still get some. */
export async function versionsOf(host: Host, projectId: string): Promise<LayoutVersion[]> {
  const doc = await requireProjectDocument(host, projectId);
  const checked = checkDocument(doc);
  const versions: LayoutVersion[] = checked.ok
    ? [
        {
          contentHash: contentHash(doc.data() ?? {}),
          project: await withListRows(host.db, projectId, checked.project),
        },
      ]
    : [];

  for (const copy of await archivedQuestionnaires(host, projectId)) {
    const known = versions.some((version) => version.contentHash === copy.contentHash);
    if (!known && (copy.hasInterviews || copy.fielded))
      versions.push({ ...copy, unused: !copy.hasInterviews });
  }
  return versions;
}
