import { LIMITS } from "../limits";
import { cleanText } from "../text/clean-text";
import { buildContent, NO_CONSENT } from "./content";
import { ROUTE_BYTES } from "./editing";
import { roundsAround } from "./entered-rounds";
import { repeatedLabel } from "./interview-label";
import { closePagesAbove, hideQuestions, isPageShown, refreshFrom } from "./pages";
import { cellsDecided } from "./quota-cells";
import { isInUnfinishedRound, markRosterPage, rosterProblem } from "./roster-status";
import { goOn, refusesConsent, retrace, type Destination } from "./routing";
import type { NextResult } from "./run.types";
import type { Ending, Session } from "./session.types";
import type { OpenPage } from "./state.types";
import { isUnsendable, showErrors, warningsOf } from "./validation";

const MOVED: NextResult = { status: "moved" };
const ENDED: NextResult = { status: "ended" };
const WITHOUT_CONSENT: Ending = { outcome: "screened_out", reason: NO_CONSENT };

export function showPage(session: Session, page: OpenPage): NextResult {
  session.page = page;
  session.pageError = null;
  session.editing = null;
  session.advance = false;
  session.view = null;
  session.clock.show(page);
  session.state.openRounds = roundsAround(page.context.round).map(({ key }) => key);
  markRosterPage(page, "shown");
  return MOVED;
}

function end(session: Session, ending: Ending): NextResult {
  session.clock.stop();
  for (const page of session.state.route.filter(isInUnfinishedRound)) {
    dropUnsendable(page, session.clock.timestamp());
  }
  session.ending = ending;
  session.result = buildContent(session);
  return ENDED;
}

/** Shows the page that the routing led to, or ends the interview as it says. */
export function arrive(session: Session, { page, end: kind, by }: Destination): NextResult {
  if (page) return showPage(session, page);
  if (kind === "no_consent") return end(session, WITHOUT_CONSENT);
  const closingText =
    kind === "complete" ? session.state.questionnaire.project.closingText : undefined;
  const text = by?.part.page.closingText ?? closingText;
  return end(session, { outcome: kind, reason: null, text, reached: by && by.part.last + 1 });
}

/** The full cells that the interview turns out to fall in on this step. */
function fullCellsMet(session: Session, from: OpenPage, reached: number) {
  const { state, fullCells } = session;
  if (fullCells.length === 0) return fullCells;
  const isFirst = state.route.find(isPageShown) === from;
  return cellsDecided(state, fullCells, isFirst ? 0 : from.part.first, reached);
}

function leave(session: Session, page: OpenPage, confirmed: boolean): NextResult {
  const { state } = session;
  const { phrases } = state.language;
  const { length } = state.route;
  const warnings = warningsOf(page);
  const label = repeatedLabel(page, session.usedLabels);
  if (label) warnings.push(phrases("labelRepeated", { label }));

  const destination = goOn(state);
  const reached = destination.page?.part.first ?? Infinity;
  const qualifies = destination.page !== undefined || destination.end === "complete";
  const cells = qualifies ? fullCellsMet(session, page, reached) : [];
  const closed = cells.find((cell) => cell.whenFull === "end");
  if (!closed) {
    for (const cell of cells)
      warnings.push(phrases("quotaWarning", { cell: cell.label ?? cell.id }));
  }
  const mustAsk = warnings.length > 0 && !confirmed;
  const isFull = Boolean(destination.page ?? page.part.roster) && state.bytes > ROUTE_BYTES;
  if (!mustAsk && closed) {
    // Questions that answered themselves on the way stay, since they may have decided the cell.
    if (destination.page) closePagesAbove(state, state.route.length - 1);
    return end(session, { outcome: "quota_full", reason: closed.id, reached });
  }
  if (!mustAsk && !isFull) {
    markRosterPage(page, "accepted");
    return arrive(session, destination);
  }

  closePagesAbove(state, length);
  if (mustAsk) return { status: "warned", warnings };
  session.pageError = "interviewFull";
  return { status: "blocked", questionId: null };
}

export function timeLeft({ clock }: Session, page: OpenPage | undefined) {
  const { minSec = 0, maxSec } = page?.part.page ?? {};
  const spent = page && (minSec || maxSec) ? clock.msOn(page) : 0;
  return {
    untilNext: Math.max(0, minSec * 1000 - spent),
    untilTimeUp: maxSec ? Math.max(0, maxSec * 1000 - spent) : null,
  };
}

export function next(session: Session, confirmed: boolean): NextResult {
  const { page } = session;
  if (!page || session.ending) return ENDED;
  session.advance = false;
  session.viewIsStale = true;
  // Somebody who declines must not have to answer the rest of the page first.
  if (refusesConsent(page)) return end(session, WITHOUT_CONSENT);

  const refused = showErrors(page);
  if (refused) return { status: "blocked", questionId: refused.question.id };
  const isTooSoon = page.part.page.minSec && timeLeft(session, page).untilNext > 0;
  session.pageError = isTooSoon ? "pageTooSoon" : rosterProblem(page);
  if (session.pageError) return { status: "blocked", questionId: null };
  return leave(session, page, confirmed);
}

function dropUnsendable(page: OpenPage, answeredAt: string): void {
  for (const slot of page.slots) {
    const { live, key, question } = slot;
    if (!live || !isUnsendable(live)) continue;
    const entry = { questionId: question.id, round: live.round, answeredAt, ...live.given };
    page.context.state.given.set(key, { ...entry, value: null });
    refreshFrom(page, slot);
  }
}

export function timeUp(session: Session): NextResult {
  const { page } = session;
  if (!page || session.ending) return ENDED;
  session.viewIsStale = true;
  dropUnsendable(page, session.clock.timestamp());
  return leave(session, page, true);
}

/**
 * After Back, pages that were answered lie ahead, perhaps beyond one that a changed answer has
 * brought up. Puts them on the route, and returns the last page before any such gap.
 */
function reopenPagesAhead({ state, clock }: Session, now: string): OpenPage | undefined {
  const hasRoom = (page: OpenPage) => {
    dropUnsendable(page, now);
    return state.bytes <= ROUTE_BYTES;
  };
  const last = retrace(state, (page) => clock.wasShown(page) && hasRoom(page));
  let { length } = state.route;
  retrace(state, (page) => {
    if (!clock.wasShown(page)) hideQuestions(page);
    else if (hasRoom(page)) length = state.route.length;
    return true;
  });
  closePagesAbove(state, length);
  return last;
}

export function breakOff(session: Session, reason: string): void {
  const { state, clock, page } = session;
  if (!page || session.ending) return;
  session.viewIsStale = true;
  const now = clock.timestamp();
  dropUnsendable(page, now);
  const last = reopenPagesAhead(session, now);
  if (state.route.some(refusesConsent)) end(session, WITHOUT_CONSENT);
  else {
    const stated = cleanText(reason, LIMITS.noteLength) || null;
    end(session, { outcome: "broken_off", reason: stated, reached: last?.part.first });
  }
}

/** The place on the route of the page that Back leads to, or -1. */
export function previousPlace(session: Session): number {
  const { route, entered } = session.state;
  if (session.ending) return -1;
  // From a roster's page of cards, Back passes over the roster's rounds.
  const cards = session.page?.part.roster && session.page.key;
  const firstRound = cards && entered.find(({ round }) => round.loopKey === cards);
  for (let place = (firstRound ? firstRound.place : route.length - 1) - 1; place >= 0; place--) {
    const page = route[place];
    if (!page || !isPageShown(page)) continue;
    const { noReturn, maxSec } = page.part.page;
    return noReturn || (maxSec && timeLeft(session, page).untilTimeUp === 0) ? -1 : place;
  }
  return -1;
}

export function back(session: Session): boolean {
  const place = previousPlace(session);
  const page = session.state.route[place];
  if (!page) return false;
  closePagesAbove(session.state, place + 1);
  showPage(session, page);
  return true;
}
