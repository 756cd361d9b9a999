import type { Session } from "./session.types";
import type { InterviewState, LiveQuestion } from "./state.types";

function isAutomaticDraw({ questionnaire }: InterviewState, { asked }: LiveQuestion): boolean {
  const { optionsFrom } = asked.question;
  if (asked.standing?.source !== "auto" || !optionsFrom) return false;
  return questionnaire.candidates.rules(optionsFrom).pick !== undefined;
}

/**
 * A question with `pick` and `autoAnswer` is never answered by hand, so nothing records what it
 * drew. Call this before earlier answers can change. Otherwise one more candidate could win the
 * draw, and inherit the answers that were given about the first.
 */
export function keepAutomaticDraws({ state, clock }: Session): void {
  const onRoute = state.route.flatMap(({ slots }) => slots.flatMap(({ live }) => live ?? []));
  const lastAnswered = onRoute.findLastIndex(({ given }) => given && given.source !== "carried");
  for (const live of onRoute.slice(0, lastAnswered + 1)) {
    const { key, round, asked } = live;
    if (!isAutomaticDraw(state, live) || state.given.get(key)?.value) continue;
    const answeredAt = clock.timestamp();
    state.given.set(key, {
      questionId: asked.id,
      round,
      value: null,
      order: asked.order,
      answeredAt,
    });
  }
}
