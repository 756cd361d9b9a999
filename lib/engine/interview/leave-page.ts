import { NONE } from "../records";
import type { Quota } from "../schema/project.schema";
import { losesAuditConsent } from "./audit-status";
import { ROUTE_BYTES } from "./editing";
import { countAnsweredPages } from "./given-answers";
import { repeatedLabel } from "./interview-label";
import { arrive, end, ENDED, timeLeft } from "./navigation";
import { closePagesAbove, isPageShown } from "./pages";
import { cellsDecided } from "./quota-cells";
import { retypedOthers, settleRetyped } from "./retyped-others";
import { markRosterPage, rosterProblem } from "./roster-status";
import { goOn, refusesConsent, type Destination } from "./routing";
import type { NextOptions, NextResult } from "./run.types";
import type { Session } from "./session.types";
import type { InterviewState, OpenPage } from "./state.types";
import { dropUnsendable } from "./unchecked-answers";
import { showErrors, warningsOf } from "./validation";

/** The cells that the interview turns out to fall in on this step, and has no place in yet. */
function cellsEntered(session: Session, from: OpenPage, to: Destination): readonly Quota[] {
  const { state, passedCells } = session;
  const { quotas } = state.questionnaire.project;
  if (!quotas || !(to.page || to.end === "complete")) return NONE;
  const first = state.route.find(isPageShown) === from ? 0 : from.part.first;
  const open = quotas.filter(({ id }) => !passedCells.has(id));
  return cellsDecided(state, open, first, to.page?.part.first ?? Infinity);
}

const isOn = (page: OpenPage | undefined, key: string) =>
  page?.slots.some((slot) => slot.key === key);

/**
 * How many answered pages this ending would delete. At the questionnaire's own end, only later
 * pages count: the interviewer has seen the route pass over the earlier ones.
 */
function pagesLost(state: InterviewState, from: OpenPage, to: Destination, isTurnedAway: boolean) {
  if (to.page && !isTurnedAway) return 0;
  if (to.end === "no_consent") return countAnsweredPages(state, ({ key }) => !isOn(from, key));
  const first = to.by || isTurnedAway ? 0 : from.part.last + 1;
  const stays = (key: string) => state.live.has(key) && !isOn(to.page, key);
  return countAnsweredPages(state, ({ key, page }) => page.first >= first && !stays(key));
}

function warningsOnLeaving({ state, usedLabels }: Session, page: OpenPage): string[] {
  const warnings = warningsOf(page);
  const label = repeatedLabel(page, usedLabels);
  if (label) warnings.push(state.language.phrases("labelRepeated", { label }));
  return warnings;
}

/** What leaving a page may have to ask first. A page's time running out confirms only warnings. */
type Confirmed = "nothing" | "warnings" | "all";

function leave(session: Session, page: OpenPage, confirmed: Confirmed): NextResult {
  const { state } = session;
  const { phrases } = state.language;
  const { length } = state.route;
  const warnings = confirmed === "nothing" ? warningsOnLeaving(session, page) : [];

  const destination = goOn(state);
  const cells = cellsEntered(session, page, destination);
  const full = cells.filter((cell) => session.fullCells.includes(cell));
  const closed = full.find((cell) => cell.whenFull === "end");
  if (!closed && confirmed === "nothing") {
    for (const { id, label = id } of full) warnings.push(phrases("quotaWarning", { cell: label }));
  }
  const count = confirmed === "all" ? 0 : pagesLost(state, page, destination, Boolean(closed));
  if (count > 0) warnings.push(phrases("endingDeletes", { count }));
  const losesAudit = confirmed !== "all" && losesAuditConsent(session, destination.page);
  if (losesAudit) warnings.push(phrases("auditOffRoute"));

  const isFull = Boolean(destination.page ?? page.part.roster) && state.bytes > ROUTE_BYTES;
  if (warnings.length > 0 || (isFull && !closed)) {
    closePagesAbove(state, length);
    if (count > 0) return { status: "warned", warnings, about: "ending" };
    if (losesAudit) return { status: "warned", warnings, about: "audit" };
    if (warnings.length > 0) return { status: "warned", warnings };
    session.pageError = "interviewFull";
    return { status: "blocked", questionId: null };
  }
  if (closed) {
    // Questions that answered themselves on the way stay, since they may have decided the cell.
    if (destination.page) closePagesAbove(state, state.route.length - 1);
    const reached = destination.page?.part.first ?? Infinity;
    return end(session, { outcome: "quota_full", reason: closed.id, reached });
  }
  for (const cell of cells) session.passedCells.add(cell.id);
  markRosterPage(page, "accepted");
  return arrive(session, destination);
}

function askAboutRetyped(page: OpenPage, keep: boolean | undefined): NextResult | undefined {
  if (!page.slots.some(({ live }) => live?.given?.retypedFrom)) return undefined;
  const { phrases } = page.context.state.language;
  const warnings = retypedOthers(page).map(({ before, after }) =>
    phrases("otherRetyped", { before, after }),
  );
  if (warnings.length > 0 && keep === undefined)
    return { status: "warned", warnings, about: "retyped" };
  settleRetyped(page, keep ?? true);
  return undefined;
}

function refusal(session: Session, page: OpenPage): NextResult | undefined {
  const refused = showErrors(page);
  if (refused) return { status: "blocked", questionId: refused.question.id };
  const isTooSoon = page.part.page.minSec && timeLeft(session, page).untilNext > 0;
  session.pageError = isTooSoon ? "pageTooSoon" : rosterProblem(page);
  return session.pageError ? { status: "blocked", questionId: null } : undefined;
}

export function next(session: Session, { confirmed, keepAnswers }: NextOptions = {}): NextResult {
  const { page, isTimeUp } = session;
  if (!page || session.ending) return ENDED;
  session.advance = false;
  session.viewIsStale = true;
  // Somebody who declines must not have to answer the rest of the page first.
  if (refusesConsent(page)) return leave(session, page, confirmed ? "all" : "warnings");

  if (isTimeUp) dropUnsendable(page, session.clock.timestamp());
  return (
    (isTimeUp ? undefined : refusal(session, page)) ??
    askAboutRetyped(page, keepAnswers ?? (confirmed || undefined)) ??
    leave(session, page, confirmed ? "all" : isTimeUp ? "warnings" : "nothing")
  );
}

export function timeUp(session: Session): NextResult {
  session.isTimeUp = true;
  return next(session);
}
