import type { DocumentData } from "firebase-admin/firestore";
import { z } from "zod";

import { countsTowardQuota, type InterviewContent, type SentInterview } from "@/lib/engine";
import { interviewDocumentSchema, type InterviewDocument } from "@/lib/protocol/interview-document";

/** Stands for the project's total in `added` and `removed`. No cell can have an empty id. */
export const TOTAL = "";

/** What the host decided about an interview, as far as it affects the quotas. */
export interface Review {
  readonly rejected: boolean;
  /** The engine's result for the corrected interview, in the version that it ran on. */
  readonly corrected: Pick<InterviewContent, "outcome" | "answers" | "variables" | "cells"> | null;
}

export const NOT_REVIEWED: Review = { rejected: false, corrected: null };

/** `projects/{id}/recounts/{interviewId}`: how an interview counts now. Only the server writes it. */
export interface Recount {
  readonly review: Review;
  /** Names the cell definitions that `cells` was worked out with. */
  readonly basis: string;
  readonly counts: boolean;
  readonly cells: readonly string[];
  /** The differences from the interview's own document, which count queries add and subtract. */
  readonly added: readonly string[];
  readonly removed: readonly string[];
  readonly interviewerId: string;
  /** The interview's content hash, or null if its own document does not count toward quotas. */
  readonly completeOn: string | null;
}

/** An interview document in the form that the engine reads. */
export function sentInterview(document: InterviewDocument): SentInterview {
  const { startedAt, utcOffsetMin, answers } = document;
  return {
    ...document,
    today: new Date(startedAt.getTime() + utcOffsetMin * 60_000).toISOString().slice(0, 10),
    answers: answers.map(({ interviewId: _, answeredAt, ...entry }) => ({
      ...entry,
      answeredAt: answeredAt.toISOString(),
    })),
  };
}

/** The fields that the count queries read. A malformed interview must not stop the counting. */
const countedSchema = z.object({
  interviewerId: z.string().catch(""),
  contentHash: z.string().catch(""),
  outcome: z.string().catch(""),
  practice: z.boolean().catch(true),
  cells: z.array(z.string()).readonly().catch([]),
});

function countedIn(interview: Parameters<typeof countsTowardQuota>[0], cells: readonly string[]) {
  return countsTowardQuota(interview) ? [...new Set([TOTAL, ...cells])] : [];
}

export type CellRecount = (sent: SentInterview) => readonly string[];

/** Returns undefined for an interview that cannot be read, which then keeps its cells. */
function recountedCells(document: DocumentData, { corrected }: Review, recount: CellRecount) {
  try {
    return recount({ ...sentInterview(interviewDocumentSchema.parse(document)), ...corrected });
  } catch {
    return undefined;
  }
}

export function recountRecord(
  document: DocumentData,
  review: Review,
  { basis, recount }: { readonly basis: string; readonly recount: CellRecount | undefined },
): Recount {
  const sent = countedSchema.parse(document);
  const reviewed = { ...sent, ...review.corrected };
  const isRecounted = recount && countsTowardQuota(reviewed);
  const cells = (isRecounted && recountedCells(document, review, recount)) || reviewed.cells;
  const before = countedIn(sent, sent.cells);
  const now = review.rejected ? [] : countedIn(reviewed, cells);
  return {
    review,
    basis,
    counts: now.includes(TOTAL),
    cells,
    added: now.filter((id) => !before.includes(id)),
    removed: before.filter((id) => !now.includes(id)),
    interviewerId: sent.interviewerId,
    completeOn: countsTowardQuota(sent) ? sent.contentHash : null,
  };
}
