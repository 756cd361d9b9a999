import { CorrectionError, type openCorrections } from "@/lib/engine/correction/correct-answer";

import { HostError } from "../host-error";
import {
  correctedName,
  correctionsOf,
  isDecision,
  reviewState,
  standingSteps,
  type ReviewStep,
} from "./review-steps";

export const MAX_REASON_LENGTH = 500;

export type ReviewRequest = { readonly reason: string } & (
  | { readonly action: "accept" | "reject" }
  | { readonly action: "correct"; readonly question: string; readonly typed: string }
  /** Takes back the last step, or the last decision, or the last correction of one answer. */
  | { readonly action: "undo"; readonly question?: string; readonly decision?: boolean }
);
type RequestFor<Action> = Extract<ReviewRequest, { readonly action: Action }>;

/** A step before it is signed. */
type Change = Omit<ReviewStep, "at" | "reviewer" | "reason">;

export type Signature = Pick<ReviewStep, "at" | "reviewer">;

export function checkedReason({ action, reason }: Pick<ReviewStep, "action" | "reason">): string {
  const text = reason.trim();
  if (text === "" && (action === "reject" || action === "correct"))
    throw new HostError("Give a reason.");
  if (text.length > MAX_REASON_LENGTH)
    throw new HostError(`A reason can have ${MAX_REASON_LENGTH} characters.`);
  return text;
}

/** Adds steps to one interview's review in memory, so that all are checked before any is saved. */
export function createReviewDraft(
  saved: readonly ReviewStep[],
  signature: Signature,
  engine: () => Promise<ReturnType<typeof openCorrections>>,
) {
  const steps = [...saved];
  const warnings: string[] = [];

  function decide(action: "accept" | "reject", reason: string): Change | null {
    const state = reviewState(steps);
    const after = action === "accept" ? "accepted" : "rejected";
    const isRepeat = state.decision === after && state.reason === reason;
    return isRepeat ? null : { action, before: state.decision ?? "", after };
  }

  async function correct({ question, typed }: RequestFor<"correct">): Promise<Change | null> {
    try {
      const checked = (await engine()).check(correctionsOf(steps), {
        question,
        typed,
        now: signature.at,
      });
      const { key, part, before, after, entry } = checked;
      if (before === after) return null;
      warnings.push(...checked.warnings);
      return {
        action: "correct",
        question: key,
        ...(part && { part }),
        before,
        after,
        entry: JSON.stringify(entry),
      };
    } catch (error) {
      throw error instanceof CorrectionError
        ? new HostError(`${question}: ${error.message}`)
        : error;
    }
  }

  function undo({ question, decision }: RequestFor<"undo">): Change {
    const isMeant = (step: ReviewStep) =>
      question
        ? [step.question, correctedName(step)].includes(question.trim())
        : !decision || isDecision(step);
    const standing = standingSteps(steps);
    const last = standing.findLast(isMeant);
    if (!last) {
      const what = question ? `correction of ${question}` : decision ? "decision" : "step";
      throw new HostError(`There is no ${what} to undo.`);
    }
    // A correction stores the whole grid, so a later one would keep the value that is taken back.
    const later = last.question && standing.findLast((step) => step.question === last.question);
    if (later && later !== last)
      throw new HostError(`Undo the later correction of ${correctedName(later)} first.`);
    const swapped = { before: last.after, after: last.before };
    const corrected = last.question && {
      question: last.question,
      ...(last.part && { part: last.part }),
    };
    return { action: "undo", undoes: steps.indexOf(last), ...swapped, ...corrected };
  }

  const applied = async (earlier: readonly ReviewStep[]) =>
    (await engine()).apply(correctionsOf(earlier), correctionsOf(steps));

  return {
    /** Throws a `HostError` if the request is refused. A request that changes nothing is ignored. */
    async add(request: ReviewRequest): Promise<void> {
      const reason = checkedReason(request);
      let change: Change | null;
      if (request.action === "correct") change = await correct(request);
      else change = request.action === "undo" ? undo(request) : decide(request.action, reason);
      if (!change) return;

      const step: ReviewStep = { ...change, ...signature, reason };
      steps.push(step);
      if (step.question) step.effects = (await applied(steps.slice(0, -1))).effects;
    },

    async finish() {
      const added = steps.slice(saved.length);
      const isCorrected = correctionsOf(steps).length > 0;
      const result =
        (isCorrected || added.some(({ question }) => question)) && (await applied(saved));
      return {
        saved,
        added,
        corrected: isCorrected && result ? result.content : null,
        /** What the host has to agree to. */
        concerns: [...(result ? result.effects : []), ...warnings],
      };
    },
  };
}
