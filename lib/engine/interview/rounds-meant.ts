import { matches } from "../expressions/values";
import { toNumber } from "../numbers";
import { isRoster, type BlockPart } from "../questionnaire/outline";
import type { Questionnaire } from "../questionnaire/questionnaire";
import { NONE } from "../records";
import { keyOf } from "../round-path";
import type { Loop } from "../schema/block.schema";
import { roundsAround, roundsEntered } from "./entered-rounds";
import type { Context, Focus, InterviewState, Round } from "./state.types";

/** The codes of the first few levels of a nest of loops. The other levels mean all their rounds. */
type Codes = readonly string[];

/** Each level takes the code of its own round around `from`, or of one that stands for the same item. */
function codesFrom(
  { questionnaire }: InterviewState,
  from: Round | undefined,
  { loops }: BlockPart,
): Codes {
  const around = roundsAround(from);
  const codes: string[] = [];
  for (const level of loops) {
    const round =
      around.find(({ loop }) => loop === level) ??
      around.findLast(({ loop }) => questionnaire.candidates.sameItems(loop, level));
    if (!round) break;
    codes.push(round.item.code);
  }
  return codes;
}

export const hasNumberCodes = ({ candidates }: Questionnaire, loop: Loop) =>
  candidates.rounds(loop).some(({ code }) => toNumber(code) !== null);

/**
 * A number means the position where no code is a number. It does so in a roster too, since removing
 * a round leaves a gap in the codes.
 */
function codeNamed(state: InterviewState, loop: BlockPart, outer: Codes, name: string | number) {
  if (typeof name === "string") return name;
  const definition = loop.block.loop;
  const isPosition =
    isRoster(loop) || (definition && !hasNumberCodes(state.questionnaire, definition));
  const isNamed = ({ item, number }: Round) =>
    isPosition ? number === name : matches(item.code, name);
  const loopKey = keyOf(loop.code, outer);
  const likeliest = state.rounds.get(loopKey)?.get(String(name));
  const round =
    likeliest && isNamed(likeliest) ? likeliest : roundsEntered(state, loopKey).find(isNamed);
  return round?.item.code ?? "";
}

function refocus(state: InterviewState, codes: Codes, focus: Focus, loop: BlockPart): Codes {
  const depth = loop.loops.length;
  if (focus.kind === "named") {
    const named = codes.slice(0, Math.max(0, depth - focus.codes.length));
    for (const name of focus.codes) {
      const level = loop.loops[named.length];
      if (level) named.push(codeNamed(state, level, named, name));
    }
    return named;
  }
  const found = codesFrom(state, focus.round, loop);
  if (focus.kind === "judged") {
    if (focus.leavesInner && loop.loops.includes(focus.round.loop)) return found;
    return found.every((code, at) => code === codes[at]) ? codes : found;
  }

  const focusDepth = focus.round.loop.loops.length;
  if (focus.kind === "outer" && focusDepth >= depth) return codes;
  const known = found.length > codes.length ? found : codes;
  // In `sum(A * B)` the rounds of two loops side by side are paired by their codes.
  return focusDepth === depth && known.length === depth - 1
    ? [...known, focus.round.item.code]
    : known;
}

/** Which round of a loop is meant here. With fewer codes than the loop is deep, several are. */
export function codesMeant({ state, round, focus = NONE }: Context, loop: BlockPart): Codes {
  let codes = codesFrom(state, round, loop);
  for (const each of focus) codes = refocus(state, codes, each, loop);
  return codes;
}

/** The usual case, which needs no codes: the expression stands in, or was moved to, this loop's round. */
function ownRound({ round, focus }: Context, loop: BlockPart): Round | undefined {
  const last = focus?.at(-1);
  if (last?.kind === "gathered" && last.round.loop === loop) return last.round;
  return !focus && round?.loop === loop ? round : undefined;
}

export const meansOneRound = (context: Context, loop: BlockPart) =>
  ownRound(context, loop) !== undefined || codesMeant(context, loop).length === loop.loops.length;

/** The rounds of a loop on the route that lie at or below these codes. */
export function roundsAt(state: InterviewState, loop: BlockPart, codes: Codes): readonly Round[] {
  const outerDepth = loop.loops.length - 1;
  const outerLoop = loop.loops.at(-2);
  if (outerLoop && codes.length < outerDepth) {
    return roundsAt(state, outerLoop, codes).flatMap(({ path }) =>
      roundsEntered(state, keyOf(loop.code, path)),
    );
  }
  const loopKey = keyOf(loop.code, codes.slice(0, outerDepth));
  const code = codes[outerDepth];
  if (code === undefined) return roundsEntered(state, loopKey);
  const round = state.rounds.get(loopKey)?.get(code);
  return round ? [round] : NONE;
}

/** The nearest round of a loop, or from further out, all its rounds below. */
export function roundsMeant(context: Context, loop: BlockPart): readonly Round[] {
  const round = ownRound(context, loop);
  return round ? [round] : roundsAt(context.state, loop, codesMeant(context, loop));
}

/** The key of a loop within the outer round that is meant here. */
export const loopKeyMeant = (context: Context, loop: BlockPart) =>
  keyOf(loop.code, codesMeant(context, loop).slice(0, loop.loops.length - 1));
