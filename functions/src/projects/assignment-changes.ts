import { assignmentChangesQuerySchema } from "@/lib/protocol/assignment";
import { paths } from "@/lib/protocol/paths";
import { openAssignmentChanges } from "@/server/assignment-changes";
import { ACCESS_FIELDS, isAssigned } from "@/server/project-access";

import { db } from "../admin";
import { onCallerRequest, sendGzippedJson } from "../auth/on-caller-request";
import { parseRequest, refusal } from "../refuse";

/** Serves the next page of what has changed in the caller's own assignments. */
export const assignmentChanges = onCallerRequest(
  { memory: "512MiB", concurrency: 20, maxInstances: 10, timeoutSeconds: 60 },
  async (caller, request, response) => {
    const { projectId, cursor } = parseRequest(assignmentChangesQuerySchema, request.query);
    const [project] = await db.getAll(db.doc(paths.project(projectId)), {
      fieldMask: ACCESS_FIELDS,
    });
    if (!isAssigned(caller, project?.data() ?? {})) throw refusal({ reason: "not-found" });

    const changes = await openAssignmentChanges(db, caller, projectId, cursor);
    await sendGzippedJson(response, await changes.readPage());
  },
);
