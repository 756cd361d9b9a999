import type { DocumentData } from "firebase-admin/firestore";
import { onCall, type CallableRequest } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";
import pMap from "p-map";
import { z } from "zod";

import { name } from "@/lib/engine/schema/fields.schema";
import { FUNCTIONS_REGION } from "@/lib/protocol/functions";
import { paths } from "@/lib/protocol/paths";
import {
  projectProgressRequestSchema,
  type ProjectProgress,
  type ProjectProgressReply,
  type ProjectProgressRequest,
} from "@/lib/protocol/project-progress";
import { archiveContent } from "@/server/archive";
import { readFilmShapes } from "@/server/film-shapes";
import { countQuotas } from "@/server/quota-counts";

import { db } from "../admin";
import { activeCaller, isAssigned, type Caller } from "../auth/caller";
import { markingFaults, parseRequest } from "../refuse";
import { renewInterviewAllowance } from "./interview-allowance";

/** Forgiving, because a project that was broken in the console still runs its last good version. */
const cellsSchema = z.array(z.object({ id: name }).nullable().catch(null)).catch([]);

function cellIdsOf(document: DocumentData): string[] {
  return cellsSchema.parse(document.quotas).flatMap((cell) => cell?.id ?? []);
}

async function progressOf(
  caller: Caller,
  { projectId, unconfirmedIds }: ProjectProgressRequest["projects"][number],
): Promise<ProjectProgress | null> {
  const document = (await db.doc(paths.project(projectId)).get()).data();
  if (!document || !isAssigned(caller, document)) return null;

  const query = {
    projectId,
    interviewerId: caller.userId,
    cellIds: cellIdsOf(document),
    unconfirmedIds,
  };
  const [contentHash, counts, filmShapes] = await Promise.all([
    archiveContent(db, projectId, document, { fielded: true }).catch((error: unknown) => {
      logError(`Could not archive ${projectId}`, error);
      return null;
    }),
    countQuotas(db, query),
    readFilmShapes(db, projectId, document),
  ]);
  return { projectId, contentHash, ...counts, ...(filmShapes && { filmShapes }) };
}

/** Serves Update projects: archives what is about to go to the field, and counts its quotas. */
export const projectProgress = onCall(
  {
    region: FUNCTIONS_REGION,
    memory: "512MiB",
    concurrency: 20,
    maxInstances: 20,
    timeoutSeconds: 60,
  },
  markingFaults(async ({ auth, data }: CallableRequest<unknown>): Promise<ProjectProgressReply> => {
    const caller = await activeCaller(auth?.token);
    if (caller.role === "demo") await renewInterviewAllowance(db, caller.userId, new Date());
    const { projects } = parseRequest(projectProgressRequestSchema, data);
    const found = await pMap(projects, (project) => progressOf(caller, project), {
      concurrency: 10,
    });
    return { projects: found.filter((progress) => progress !== null) };
  }),
);
