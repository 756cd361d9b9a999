import { isRoster } from "../questionnaire/outline";
import { NONE } from "../records";
import type { InterviewState, Round } from "./state.types";

/** An allowance for one value of a variable, beside its key. */
const VARIABLE_BYTES = 100;

const bytesOf = ({ questionnaire }: InterviewState, { loop, key }: Round) =>
  questionnaire.variablesOf(loop).length * (key.length + VARIABLE_BYTES);

/** The round and the rounds around it, outermost first. */
export function roundsAround(round: Round | undefined): readonly Round[] {
  if (!round) return NONE;
  return round.outer ? [...roundsAround(round.outer), round] : [round];
}

/** The rounds of one loop that the route has entered, in the order asked. */
export const roundsEntered = (state: InterviewState, loopKey: string): Round[] => [
  ...(state.rounds.get(loopKey)?.values() ?? NONE),
];

/** The place on the route where a round begins. */
export const placeOf = (state: InterviewState, round: Round) =>
  state.entered.findLast((entry) => entry.round === round)?.place ?? 0;

/** The route passes through a roster's closed rounds without showing their pages. */
const isClosedItself = ({ openRounds }: InterviewState, { loop, key }: Round) =>
  isRoster(loop) && !openRounds.includes(key);

export const closedRoundsAround = (state: InterviewState, round: Round | undefined) =>
  roundsAround(round).filter((each) => isClosedItself(state, each));

export const isClosed = (state: InterviewState, round: Round | undefined): boolean =>
  round !== undefined && (isClosedItself(state, round) || isClosed(state, round.outer));

export function enterRound(state: InterviewState, round: Round): void {
  const rounds = state.rounds.get(round.loopKey) ?? new Map<string, Round>();
  state.rounds.set(round.loopKey, rounds.set(round.item.code, round));
  state.entered.push({ round, place: state.route.length });
  state.bytes += bytesOf(state, round);
  state.calculated.clear();
}

/** Takes the rounds that begin at this place or later off the route. */
export function leaveRoundsFrom(state: InterviewState, place: number): void {
  for (let last = state.entered.at(-1); last && last.place >= place; last = state.entered.at(-1)) {
    state.entered.pop();
    state.rounds.get(last.round.loopKey)?.delete(last.round.item.code);
    state.bytes -= bytesOf(state, last.round);
    state.calculated.clear();
  }
}
