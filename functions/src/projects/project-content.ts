import { z } from "zod";

import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import type { ProjectContent } from "@/lib/protocol/project-list";
import { downloadRevisions, readFilmShapes } from "@/server/film-shapes";
import { handOut } from "@/server/grants";
import { asWritten, isAssigned } from "@/server/project-access";

import { db } from "../admin";
import { onCallerRequest, sendGzippedJson } from "../auth/on-caller-request";
import { parseRequest, refusal } from "../refuse";

const querySchema = z.object({ projectId: documentIdSchema });

/** Serves one questionnaire. One read gives what is archived, granted and sent, so they agree. */
export const projectContent = onCallerRequest(
  { memory: "1GiB", concurrency: 20, maxInstances: 10, timeoutSeconds: 60 },
  async (caller, request, response) => {
    const { projectId } = parseRequest(querySchema, request.query);
    const project = await db.doc(paths.project(projectId)).get();
    const stored = project.data() ?? {};
    if (!isAssigned(caller, stored)) throw refusal({ reason: "not-found" });

    const handedOut = await handOut(db, caller, project);
    if (!handedOut) throw refusal({ reason: "id-taken" });

    const { interviewers: _, ...document } = asWritten(stored);
    const [revision = ""] = await downloadRevisions(db, [project]);
    const content: ProjectContent = {
      revision,
      contentHash: handedOut.contentHash,
      document,
      filmShapes: await readFilmShapes(db, projectId, stored),
    };
    await sendGzippedJson(response, content);
  },
);
