import {
  FieldValue,
  Timestamp,
  type DocumentData,
  type Transaction,
} from "firebase-admin/firestore";
import pMap from "p-map";

import { documentIdSchema } from "@/lib/protocol/ids";
import { paths } from "@/lib/protocol/paths";
import { postNotice } from "@/server/notices";
import { openRecounter } from "@/server/recount";

import type { Host } from "../connection";
import { HostError } from "../host-error";
import type { ReportProgress } from "../terminal/progress";
import type { ReviewPlan } from "./plan-reviews";
import { reviewDocument, reviewState, stepsOf } from "./review-steps";

/** Saves each interview's steps, how it counts and its interviewer's notice in one transaction. */
export async function saveReviews(
  { db }: Host,
  projectId: string,
  plans: readonly ReviewPlan[],
  report?: ReportProgress,
): Promise<void> {
  const recounter = await openRecounter(db, projectId);

  function tellInterviewer(transaction: Transaction, interview: DocumentData, plan: ReviewPlan) {
    const [before, after] = [reviewState(plan.saved), reviewState([...plan.saved, ...plan.added])];
    const isRejected = after.decision === "rejected";
    const userId = documentIdSchema.safeParse(interview.interviewerId).data;
    if (!userId || !(isRejected || before.decision === "rejected")) return;
    postNotice(db, transaction, userId, {
      projectId,
      interviewId: plan.interviewId,
      decision: isRejected ? "rejected" : "cleared",
      reason: isRejected ? after.reason : "",
      startedAt: interview.startedAt instanceof Timestamp ? interview.startedAt.toMillis() : 0,
    });
  }

  async function save(transaction: Transaction, plan: ReviewPlan): Promise<void> {
    const { interviewId, saved, added, corrected } = plan;
    const at = (path: typeof paths.review) => db.doc(path(projectId, interviewId));
    const found = await transaction.getAll(at(paths.interview), at(paths.review));
    const [interview, review] = found.map((doc) => doc.data());
    if (!interview || stepsOf(review).length !== saved.length)
      throw new HostError(`Somebody reviewed ${interviewId} just now. Run the command again.`);

    const steps = [...saved, ...added];
    const rejected = reviewState(steps).decision === "rejected";
    const recount = await recounter.recordFor(interview, { rejected, corrected });
    transaction.set(at(paths.recount), recount);
    transaction.set(at(paths.review), {
      ...reviewDocument(steps),
      // With these two, an update finds the decisions that may reopen one of its assignments.
      ...(interview.assignment && {
        interviewerId: interview.interviewerId,
        receivedAt: FieldValue.serverTimestamp(),
      }),
    });
    tellInterviewer(transaction, interview, plan);
  }

  let done = 0;
  const saveOne = async (plan: ReviewPlan) => {
    await db.runTransaction((transaction) => save(transaction, plan));
    report?.("Saving", ++done, plans.length);
  };
  await pMap(plans, saveOne, { concurrency: 16 });
}
