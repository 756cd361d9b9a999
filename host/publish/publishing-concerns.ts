import type { DocumentData } from "firebase-admin/firestore";

import { projectSchema, type Project } from "@/lib/engine";
import { isRestricted, isRetired, isSameOwner, ownerOf } from "@/server/project-access";
import { countOf } from "@/utils/format";

import type { Host } from "../connection";
import { archivedQuestionnaires } from "../questionnaire/archived-questionnaires";
import { meaningChanges } from "./meaning-changes";

/** A new sheet can change thousands of labels at once. */
const MOST_LISTED = 100;

/** What replacing `published` does beside changing its content. */
export function fieldworkConcerns(published: DocumentData, next: Project): string[] {
  const concerns: string[] = [];
  const before = ownerOf(published);

  if (!isSameOwner(before, next)) {
    const owner = `company "${before.company}" (licensee ${before.licensee})`;
    concerns.push(`the project is taken away from ${owner}`);
  }
  if (
    projectSchema.shape.status.safeParse(published.status).data === "closed" &&
    next.status === "open"
  ) {
    const state = isRetired(published) ? "retired" : "closed";
    concerns.push(`the project is ${state}, and the file's "status" opens it again`);
  }
  if (isRestricted(published) && !next.interviewers) {
    concerns.push('the file has no "interviewers", so the whole company gets the project');
  }
  return concerns;
}

/** Compares with every version that may have answers, on the server or still on a device. */
export async function contentConcerns(
  host: Host,
  publishedHash: string | null,
  next: Project,
): Promise<string[]> {
  const archived = await archivedQuestionnaires(host, next.id);
  const published = archived.find((copy) => copy.contentHash === publishedHash);
  const concerns = new Set<string>();

  for (const { project } of archived.filter((copy) => copy.fielded || copy.hasInterviews)) {
    const agreedBefore = new Set(published && meaningChanges(project, published.project));
    for (const change of meaningChanges(project, next)) {
      if (!agreedBefore.has(change)) concerns.add(change);
    }
  }
  const listed = [...concerns].slice(0, MOST_LISTED);
  const more = concerns.size - listed.length;
  return more > 0 ? [...listed, `and ${countOf(more, "more change")}`] : listed;
}
