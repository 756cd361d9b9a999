import type { PhraseKey } from "../phrases";
import { isRoster } from "../questionnaire/outline";
import { roundsEntered } from "./entered-rounds";
import { isSlotShown } from "./pages";
import type { OpenPage, Round } from "./state.types";
import { errorOf } from "./validation";

/** The round of the innermost roster around a page. */
export function rosterRoundAround({ context }: OpenPage): Round | undefined {
  let { round } = context;
  while (round && !isRoster(round.loop)) round = round.outer;
  return round;
}

/** Whether the round, or one around it, still needs the interviewer. */
export const isUnfinished = (round: Round | undefined): boolean =>
  round !== undefined && (round.unfinished || isUnfinished(round.outer));

export const isInUnfinishedRound = ({ context }: OpenPage) => isUnfinished(context.round);

const shownQuestions = ({ slots }: OpenPage) =>
  slots.filter(isSlotShown).map(({ question }) => question.id);

/** Records that a page inside a roster was shown, was accepted by Next, or needs Next again. */
export function markRosterPage(page: OpenPage, event: "shown" | "accepted" | "doubted"): void {
  const { rosters, rosterPages } = page.context.state;
  if (rosters.size === 0 || !rosterRoundAround(page)) return;
  if (event === "shown" && rosterPages.has(page.key)) return;
  rosterPages.set(page.key, event === "accepted" ? shownQuestions(page) : null);
}

/** Why Next refuses a roster's page of cards. */
export function rosterProblem({ part: { roster }, key, context }: OpenPage): PhraseKey | null {
  if (!roster) return null;
  const rounds = roundsEntered(context.state, key);
  if (rounds.some((round) => round.unfinished)) return "rosterUnfinished";
  return rounds.length < (roster.block.loop?.min ?? 0) ? "rosterTooFew" : null;
}

/** Whether Next has accepted every question that the page now shows, and would do so again. */
export function isRosterPageDone(page: OpenPage): boolean {
  const accepted = page.context.state.rosterPages.get(page.key);
  if (!accepted || rosterProblem(page)) return false;
  return (
    shownQuestions(page).every((id) => accepted.includes(id)) &&
    !page.slots.some((slot) => errorOf(page.context, slot))
  );
}
