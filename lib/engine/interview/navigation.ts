import { LIMITS } from "../limits";
import { cleanText } from "../text/clean-text";
import { buildContent, NO_CONSENT } from "./content";
import { ROUTE_BYTES } from "./editing";
import { placeOf, roundsAround, roundsEntered } from "./entered-rounds";
import { closePagesAbove, hideQuestions, isPageShown } from "./pages";
import { undoRetyping } from "./retyped-others";
import { isInUnfinishedRound, markRosterPage } from "./roster-status";
import { refusesConsent, retrace, type Destination } from "./routing";
import type { NextResult } from "./run.types";
import type { Ending, Session } from "./session.types";
import type { OpenPage } from "./state.types";
import { dropUnsendable } from "./unchecked-answers";

const MOVED: NextResult = { status: "moved" };
export const ENDED: NextResult = { status: "ended" };
const WITHOUT_CONSENT: Ending = { outcome: "screened_out", reason: NO_CONSENT };

export function showPage(session: Session, page: OpenPage): NextResult {
  session.page = page;
  session.pageError = null;
  session.editing = null;
  session.advance = false;
  session.isTimeUp = false;
  session.view = null;
  session.clock.show(page);
  session.state.openRounds = roundsAround(page.context.round).map(({ key }) => key);
  markRosterPage(page, "shown");
  return MOVED;
}

export function end(session: Session, ending: Ending): NextResult {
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

export function timeLeft({ clock }: Session, page: OpenPage | undefined) {
  const { minSec = 0, maxSec } = page?.part.page ?? {};
  const spent = page && (minSec || maxSec) ? clock.msOn(page) : 0;
  return {
    untilNext: Math.max(0, minSec * 1000 - spent),
    untilTimeUp: maxSec ? Math.max(0, maxSec * 1000 - spent) : null,
  };
}

function leaveUnchecked(page: OpenPage, now: string): void {
  undoRetyping(page);
  dropUnsendable(page, now);
}

/**
 * After Back, answered pages lie ahead. A changed answer may have put an unseen page between them.
 * This puts them on the route, and returns the last page before any such gap.
 */
function reopenPagesAhead({ state, clock }: Session, now: string): OpenPage | undefined {
  const hasRoom = (page: OpenPage) => {
    leaveUnchecked(page, now);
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
  leaveUnchecked(page, now);
  const last = reopenPagesAhead(session, now);
  if (state.route.some(refusesConsent)) end(session, WITHOUT_CONSENT);
  else {
    const stated = cleanText(reason, LIMITS.noteLength) || null;
    end(session, { outcome: "broken_off", reason: stated, reached: last?.part.first });
  }
}

/** The place on the route of the page that Back leads to, or -1. */
export function previousPlace(session: Session): number {
  const { state } = session;
  const { route } = state;
  if (session.ending) return -1;
  // From a roster's page of cards, Back passes over the roster's rounds.
  const cards = session.page?.part.roster && session.page.key;
  const [firstRound] = cards ? roundsEntered(state, cards) : [];
  for (
    let place = (firstRound ? placeOf(state, firstRound) : route.length - 1) - 1;
    place >= 0;
    place--
  ) {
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
