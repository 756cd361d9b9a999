import type { DocumentSnapshot } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import pMap from "p-map";
import { z } from "zod";

import { name } from "@/lib/engine/schema/fields.schema";
import { paths } from "@/lib/protocol/paths";
import {
  projectProgressRequestSchema,
  type ProjectProgress,
  type ProjectProgressReply,
  type ProjectProgressRequest,
} from "@/lib/protocol/project-progress";
import { recordContact } from "@/server/device-reports";
import { clearErasedAssignments } from "@/server/erased-assignments";
import { handOut, revisionOf } from "@/server/grants";
import { noticesSince } from "@/server/notices";
import { ACCESS_FIELDS, isAssigned } from "@/server/project-access";
import { countQuotas } from "@/server/quota-counts";
import { openRecounter } from "@/server/recount";

import { db } from "../admin";
import type { Caller } from "../auth/caller";
import { onCallerCall } from "../auth/on-caller-call";
import { renewInterviewAllowance } from "../demo/allowances";
import { removeExpired } from "../demo/remove-expired";
import { parseRequest } from "../refuse";

/** A device waits 30 s for its reply. A longer recount carries on at the next call. */
const RECOUNT_MS = 10_000;
const NO_TALLY = { total: 0, cells: {} };

/** It skips what is malformed, because a broken project still runs its last good version. */
const cellsSchema = z
  .array(z.object({ id: name, interviewerTarget: z.unknown().optional() }).nullable().catch(null))
  .catch([])
  .transform((cells) => cells.filter((cell) => cell !== null));

/**
 * App 1.0 reads projects from Firestore and then calls this function, so its grant is recorded
 * here. The questionnaire is read only if it has changed since the user was last given it.
 */
async function handedOutHash(
  caller: Caller,
  header: DocumentSnapshot,
): Promise<string | null | false> {
  const grant = await db.doc(paths.grant(caller.userId, header.id)).get();
  const isCurrent = grant.get("revision") === revisionOf(header);
  const handedOut = isCurrent ? grant.data() : await handOut(db, caller, await header.ref.get());
  if (!handedOut) return false;
  // App 1.0 would store the rounded codes. It takes no questionnaire without its hash.
  return handedOut.hasRoundedNumbers ? null : handedOut.contentHash;
}

async function progressOf(
  caller: Caller,
  { projectId, unconfirmedIds }: ProjectProgressRequest["projects"][number],
  recountTime: AbortSignal,
): Promise<ProjectProgress | null> {
  const fieldMask = [...ACCESS_FIELDS, "quotas"];
  const [header] = await db.getAll(db.doc(paths.project(projectId)), { fieldMask });
  if (!header || !isAssigned(caller, header.data() ?? {})) return null;

  function carryOn(error: unknown): null {
    logError(`Could not archive or recount ${projectId}`, error);
    return null;
  }

  const cells = cellsSchema.parse(header.get("quotas"));
  const contentHash = await handedOutHash(caller, header).catch(carryOn);
  if (contentHash === false) return null;
  const facts = { projectId, contentHash };
  // Strangers share the demonstration account, so each of its devices counts only its own work.
  if (caller.role === "demo") return { ...facts, team: NO_TALLY, own: NO_TALLY, countedIds: [] };

  if (contentHash && cells.length > 0) {
    await openRecounter(db, projectId, contentHash)
      .then((recounter) => recounter.catchUp(recountTime))
      .catch(carryOn);
  }
  const counts = await countQuotas(db, {
    projectId,
    interviewerId: caller.userId,
    cellIds: cells.map(({ id }) => id),
    ownCellIds: cells
      .filter((cell) => (cell.interviewerTarget ?? null) !== null)
      .map(({ id }) => id),
    unconfirmedIds,
  });
  return { ...facts, ...counts };
}

/** Each sync ends here. It counts the quotas, takes the device's report and gives the host's notices. */
export const projectProgress = onCallerCall(async (caller, data): Promise<ProjectProgressReply> => {
  if (caller.role === "demo") {
    await renewInterviewAllowance(db, caller.userId, new Date());
    await removeExpired(db, caller.userId, new Date()).catch(logError);
  }
  const {
    projects,
    device,
    noticesSince: since,
  } = parseRequest(projectProgressRequestSchema, data);
  const recountTime = AbortSignal.timeout(RECOUNT_MS);
  // Strangers share the demonstration account, so it has neither notices nor device reports.
  const isPerson = caller.role !== "demo";
  // The app makes an empty call to learn why a request failed. That must not hide its last report.
  const isSync = device !== undefined || projects.length > 0;
  const [found, noticePage] = await Promise.all([
    pMap(projects, (project) => progressOf(caller, project, recountTime), { concurrency: 10 }),
    isPerson && since !== undefined && noticesSince(db, caller.userId, since),
    isPerson && isSync && recordContact(db, caller.userId, device).catch(logError),
  ]);
  // The device has not heard of these erasures yet, so it may just have sent what they removed.
  await pMap(
    noticePage ? noticePage.notices : [],
    async ({ projectId, assignmentId }) =>
      assignmentId && clearErasedAssignments(db, projectId, [assignmentId]).catch(logError),
    { concurrency: 10 },
  );
  return {
    projects: found.filter((progress) => progress !== null),
    ...(noticePage && { noticePage }),
  };
});
