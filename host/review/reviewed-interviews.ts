import { Timestamp, type DocumentData } from "firebase-admin/firestore";

import type { CorrectedContent } from "@/lib/engine/correction/retrace-sent";
import { paths } from "@/lib/protocol/paths";
import { readRecounts } from "@/server/recount";

import type { Host } from "../connection";
import { allDocuments } from "../fieldwork/all-documents";
import type { NamedInterview } from "../fieldwork/interview-facts";
import { storedInterviews, type MalformedInterview } from "../fieldwork/stored-interviews";
import { HostError } from "../host-error";
import type { ReportProgress } from "../terminal/progress";
import { reviewState, stepsOf, type ReviewStep } from "./review-steps";

/** The steps of every reviewed or erased interview, by its id. */
export type ReviewLog = ReadonlyMap<string, readonly ReviewStep[]>;

export async function readReviewLog({ db }: Host, projectId: string): Promise<ReviewLog> {
  const log = new Map<string, ReviewStep[]>();
  for (const path of [paths.reviews, paths.erasures]) {
    for await (const { id, data } of allDocuments(db.collection(path(projectId))))
      log.set(id, stepsOf(data));
  }
  return log;
}

export const isRejected = ({ review }: Pick<NamedInterview, "review">) =>
  review?.decision === "rejected";

/** The fields of an interview's document as its corrections leave them. */
async function correctedFields({ db }: Host, projectId: string, id: string): Promise<DocumentData> {
  const record = await db.doc(paths.recount(projectId, id)).get();
  const corrected: CorrectedContent | undefined = record.get("review.corrected");
  if (!corrected) throw new HostError(`Somebody reviewed ${id} just now. Run the command again.`);
  const answers = corrected.answers.map((answer) => ({
    ...answer,
    interviewId: id,
    answeredAt: Timestamp.fromDate(new Date(answer.answeredAt)),
  }));
  return { ...corrected, answers };
}

/**
 * Every interview of a project with its decision, its corrections and the quota cells that it is in
 * now, in the order of their ids. Rejected and practice interviews are included.
 */
export async function* reviewedInterviews(
  host: Host,
  projectId: string,
  { log, report }: { readonly log: ReviewLog; readonly report?: ReportProgress },
): AsyncGenerator<NamedInterview | MalformedInterview> {
  const recounts = await readRecounts(host.db, projectId);
  const reviews = new Map(Array.from(log, ([id, steps]) => [id, reviewState(steps)]));
  const replacedFields = (id: string) =>
    reviews.get(id)?.corrected.length ? correctedFields(host, projectId, id) : undefined;

  for await (const stored of storedInterviews(host, projectId, { report, replacedFields })) {
    const recount = recounts.get(stored.id);
    yield { ...stored, review: reviews.get(stored.id), ...(recount && { cells: recount.cells }) };
  }
}
