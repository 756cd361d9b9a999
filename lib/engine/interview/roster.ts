import { LIMITS } from "../limits";
import { NONE } from "../records";
import { keyOf } from "../round-path";
import { keepAutomaticDraws } from "./automatic-draws";
import { ROUTE_BYTES } from "./editing";
import { placeOf, roundsEntered } from "./entered-rounds";
import { forgetRound, hasAnswers } from "./forget-round";
import { arrive, back, previousPlace } from "./navigation";
import { closePagesAbove } from "./pages";
import { markRosterPage, rosterRoundAround } from "./roster-status";
import { goOn } from "./routing";
import type { Session } from "./session.types";
import type { OpenPage, Round } from "./state.types";
import { warningsOf } from "./validation";
import type { RosterView } from "./view.types";
import { plainWording, roundName } from "./wording";

const cardsPage = ({ page, ending }: Session) => (page?.part.roster && !ending ? page : undefined);

const mostRounds = ({ part }: OpenPage) => part.roster?.block.loop?.max ?? LIMITS.loopRounds;

function roundOnCard(session: Session, code: string): Round | undefined {
  const page = cardsPage(session);
  return page && session.state.rounds.get(page.key)?.get(code);
}

/** Goes on from this place to the open round, or else to the roster's page of cards. */
function walkAgainFrom(session: Session, place: number): true {
  const { state } = session;
  closePagesAbove(state, place);
  state.retracing = true;
  const destination = goOn(state);
  state.retracing = false;
  arrive(session, destination);
  return true;
}

/** Codes stay within 1 to `most`, which are the codes that the export has columns for. */
function newCode(codes: readonly string[], most: number): string {
  let number = (Math.max(0, ...codes.map(Number)) % most) + 1;
  while (codes.includes(String(number))) number += 1;
  return String(number);
}

export function addRound(session: Session): boolean {
  const { state } = session;
  const page = cardsPage(session);
  const codes = (page && state.rosters.get(page.key)) ?? NONE;
  if (!page || codes.length >= mostRounds(page)) return false;
  if (state.bytes > ROUTE_BYTES) {
    session.pageError = "interviewFull";
    session.viewIsStale = true;
    return false;
  }
  const code = newCode(codes, mostRounds(page));
  state.rosters.set(page.key, [...codes, code]);
  state.openRounds = [...state.openRounds, keyOf(page.key, code)];
  return walkAgainFrom(session, state.route.length - 1);
}

export function openRound(session: Session, code: string): boolean {
  const { state } = session;
  const round = roundOnCard(session, code);
  if (!round) return false;
  keepAutomaticDraws(session);
  state.openRounds = [...state.openRounds, round.key];
  return walkAgainFrom(session, placeOf(state, round));
}

export function removeRound(session: Session, code: string): boolean {
  const round = roundOnCard(session, code);
  if (!round) return false;
  forgetRound(session, round);
  return walkAgainFrom(session, placeOf(session.state, round));
}

/** From the first page of a roster's round, Back leads to the cards. A round with no answer is dropped. */
export function goBack(session: Session): boolean {
  const { state, page, ending, editing } = session;
  const round = page && rosterRoundAround(page);
  keepAutomaticDraws(session);
  if (!page || !round || ending) return back(session);

  if (editing && warningsOf(page).length > 0) markRosterPage(page, "doubted");
  const place = placeOf(state, round);
  if (previousPlace(session) >= place) return back(session);
  if (!hasAnswers(state, round)) forgetRound(session, round);
  state.openRounds = state.openRounds.filter((key) => key !== round.key);
  walkAgainFrom(session, place);
  // Only with the later rounds back on the route does it show whether this one has grown too much.
  if (state.bytes > ROUTE_BYTES && openRound(session, round.item.code))
    session.pageError = "interviewFull";
  return true;
}

export const canGoBack = (session: Session, page: OpenPage) =>
  previousPlace(session) >= 0 || (!session.ending && rosterRoundAround(page) !== undefined);

export function rosterView(page: OpenPage): RosterView | null {
  const { context, key, part } = page;
  const loop = part.roster?.block.loop;
  if (!loop) return null;
  return {
    cards: roundsEntered(context.state, key).map((round) => ({
      code: round.item.code,
      name: roundName(context, round),
      numberedName: round.item.label,
      done: !round.unfinished,
    })),
    min: loop.min ?? 0,
    max: mostRounds(page),
    addLabel: loop.addLabel
      ? plainWording(context, loop.addLabel)
      : context.state.language.phrases("rosterAdd"),
  };
}
