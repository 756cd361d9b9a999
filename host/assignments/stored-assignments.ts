import { paths } from "@/lib/protocol/paths";
import { storedAssignmentSchema, type StoredAssignment } from "@/server/assignments";

import type { Host } from "../connection";
import { allDocuments } from "../fieldwork/all-documents";

/** In the order in which they were added. `assign` replaces one that the console has damaged. */
export async function storedAssignments({ db }: Host, projectId: string) {
  const assignments: StoredAssignment[] = [];
  for await (const { data } of allDocuments(db.collection(paths.assignments(projectId)))) {
    const parsed = storedAssignmentSchema.safeParse(data);
    if (parsed.success) assignments.push(parsed.data);
  }
  return assignments.sort((a, b) => a.position - b.position);
}
