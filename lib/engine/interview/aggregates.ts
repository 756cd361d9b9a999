import type { Expression } from "../expressions/expression.types";
import { namesIn } from "../expressions/rounds";
import type { BlockPart } from "../questionnaire/outline";
import { loopOf } from "../questionnaire/names";
import { NONE } from "../records";
import { keyOf } from "../round-path";
import { codesMeant, meansOneRound, roundsAt, roundsMeant } from "./rounds-meant";
import type { Context, Focus, InterviewState } from "./state.types";

const depthOf = (loop: BlockPart) => loop.loops.length;

const loopsOf = ({ state }: Context, names: readonly string[]) =>
  names.flatMap((name) => loopOf(state.questionnaire, name) ?? NONE);

export const withFocus = (context: Context, focus: Focus): Context => ({
  ...context,
  focus: [...(context.focus ?? NONE), focus],
});

/** One context for each round below this one in which any of these names has a place. */
export function eachRound(context: Context, names: readonly string[]): Context[] {
  const { questionnaire, live } = context.state;
  const open = loopsOf(context, names).filter((loop) => !meansOneRound(context, loop));
  if (open.length === 0) return [context];

  const deepest = Math.max(...open.map(depthOf));
  const byPath = new Map<string, Context>();
  for (const name of new Set(names)) {
    const loop = loopOf(questionnaire, name);
    if (!loop || !open.includes(loop) || depthOf(loop) < deepest) continue;
    for (const round of roundsMeant(context, loop)) {
      if (questionnaire.questions.has(name) && !live.has(keyOf(name, round.path))) continue;
      byPath.set(keyOf("", round.path), withFocus(context, { kind: "gathered", round }));
    }
  }
  return [...byPath.values()];
}

/** Of the loops around these names, the innermost one that is in a single round here. */
const innermostEntered = (context: Context, names: readonly string[]) =>
  loopsOf(context, names)
    .flatMap((loop) => loop.loops[codesMeant(context, loop).length - 1] ?? NONE)
    .sort((a, b) => depthOf(b) - depthOf(a))[0];

/** As `eachRound`, but it goes through all rounds so far of the loop named, or of the one it is in. */
export function allRounds(context: Context, names: readonly string[], loopId?: string): Context[] {
  const loop = loopId
    ? context.state.questionnaire.loops.get(loopId)
    : innermostEntered(context, names);
  if (!loop) return eachRound(context, names);
  const outerCodes = codesMeant(context, loop).slice(0, depthOf(loop) - 1);
  const rounds = roundsAt(context.state, loop, outerCodes);
  return rounds.map((round) => withFocus(context, { kind: "judged", round, leavesInner: true }));
}

/** Works a result out once, and keeps it until an answer or the route changes. */
export function untilNextChange(
  state: InterviewState,
  expression: Expression,
  place: string,
  compute: () => unknown,
): unknown {
  state.reads += 1;
  const results = state.calculated.get(expression) ?? new Map<string, unknown>();
  if (!results.has(place)) {
    // A variable that reads itself by way of a round finds null, so the calculation ends.
    state.calculated.set(expression, results.set(place, null));
    results.set(place, compute());
  }
  return results.get(place);
}

const focusKey = (focus: Focus) =>
  focus.kind === "named"
    ? JSON.stringify(focus.codes)
    : `${focus.kind} ${"leavesInner" in focus} ${focus.round.key}`;

/**
 * An aggregate inside another, as in `count(AGE > mean(AGE))`, starts again from all rounds, and
 * so has one result for all of them. Only over an inner loop does it stay within the outer round.
 */
export function aggregate(
  context: Context,
  call: Expression,
  compute: (context: Context) => unknown,
): unknown {
  const names = namesIn(call);
  const deepest = Math.max(0, ...loopsOf(context, names).map(depthOf));
  if (deepest === 0 && !context.focus) return compute(context);

  const focus = (context.focus ?? NONE).flatMap((each): Focus[] => {
    if (each.kind === "named" || each.kind === "judged") return [each];
    return depthOf(each.round.loop) < deepest ? [{ kind: "outer", round: each.round }] : [];
  });
  const within = () => compute({ ...context, focus });
  if (names.includes("option")) return within();
  const place = ["aggregate", context.round?.key, ...focus.map(focusKey)].join("\n");
  return untilNextChange(context.state, call, place, within);
}
