import { z } from "zod";

import type { StoredAnswer } from "@/lib/engine";

const stepSchema = z.object({
  action: z.enum(["accept", "reject", "correct", "undo", "erase"]),
  /** ISO 8601, by the clock of the host's computer. */
  at: z.string(),
  reviewer: z.string(),
  reason: z.string(),
  /** The key of the corrected answer, such as `AGE[2]`. */
  question: z.string().optional(),
  /** The corrected row or cell of a grid, such as `cola.price`. */
  part: z.string().optional(),
  /** The decision, the answer or its part, before and after the step. */
  before: z.string(),
  after: z.string(),
  effects: z.array(z.string()).optional(),
  /** The corrected answer, as JSON. */
  entry: z.string().optional(),
  /** The index of the step that this one takes back. */
  undoes: z.int().optional(),
});
export type ReviewStep = z.infer<typeof stepSchema>;

/** `projects/{id}/reviews/{interviewId}`. Steps are only ever added. */
const reviewSchema = z.object({ formatVersion: z.literal(1), steps: z.array(stepSchema) });

export const stepsOf = (document: unknown): ReviewStep[] =>
  document === undefined ? [] : reviewSchema.parse(document).steps;

export const reviewDocument = (steps: readonly ReviewStep[]) => ({ formatVersion: 1, steps });

export type Decision = "accepted" | "rejected";

/** What an interview's steps amount to. */
export interface ReviewState {
  readonly decision: Decision | null;
  readonly reason: string;
  /** The keys of the corrected answers. */
  readonly corrected: readonly string[];
}

/** What a step corrected, as `correct` names it. A decision has no such name. */
export const correctedName = ({ question, part }: ReviewStep) =>
  part ? `${question}.${part}` : question;

export const isDecision = ({ action }: ReviewStep) => action === "accept" || action === "reject";

/** The steps that have not been undone, oldest first. */
export const standingSteps = (steps: readonly ReviewStep[]) =>
  steps.filter(({ action }, at) => action !== "undo" && !steps.some(({ undoes }) => undoes === at));

export const correctionsOf = (steps: readonly ReviewStep[]) =>
  standingSteps(steps).flatMap(({ entry }): StoredAnswer[] => (entry ? [JSON.parse(entry)] : []));

export function reviewState(steps: readonly ReviewStep[]): ReviewState {
  const standing = standingSteps(steps);
  const last = standing.filter(isDecision).at(-1);
  return {
    decision: last ? (last.action === "accept" ? "accepted" : "rejected") : null,
    reason: last?.reason ?? "",
    corrected: [...new Set(standing.flatMap(({ question }) => question ?? []))],
  };
}
