import type { Scalar } from "../expressions/expression.types";
import { isScalar, scalarsOf } from "../expressions/values";
import { LIMITS } from "../limits";
import { trimFloatError } from "../numbers";
import { drawGroup } from "../ordering/draws";
import { decidingPage } from "../questionnaire/deciding-page";
import { keyOf } from "../round-path";
import { cleanText } from "../text/clean-text";
import type { VariableValue } from "./content.types";
import { roundsAround } from "./entered-rounds";
import { isUnfinished } from "./roster-status";
import { variableValue } from "./scope";
import type { InterviewState, Round } from "./state.types";

function storableScalar(value: Scalar): Scalar {
  if (typeof value === "string") return cleanText(value, LIMITS.variableLength);
  return typeof value === "number" ? trimFloatError(value) : value;
}

function storable(value: unknown): VariableValue {
  if (value === null) return null;
  return isScalar(value) ? storableScalar(value) : scalarsOf(value).map(storableScalar);
}

/** If an interview ended before Q1, `count(Q1)` is left empty, since 0 would look like an answer. */
function valuesIn(state: InterviewState, reached: number, round?: Round) {
  const { questionnaire } = state;
  return questionnaire.variablesOf(round?.loop).map((variable) => {
    const isKnown = reached === Infinity || decidingPage(questionnaire, variable.value) < reached;
    const value = isKnown ? storable(variableValue(state, variable, round)) : null;
    return [keyOf(variable.id, round?.path), value] as const;
  });
}

/** `reached` is the first page that the interview did not pass, and `current` the round it stopped in. */
export function variablesOf(
  state: InterviewState,
  reached: number,
  current: Round | undefined,
): Record<string, VariableValue> {
  const interrupted = roundsAround(current);
  const rounds = state.entered.filter(
    ({ round }) => state.questionnaire.variablesOf(round.loop).length > 0,
  );
  const ofRounds = rounds.flatMap(({ round }) => {
    const [outermost = round.loop] = round.loop.loops;
    const isWhole = reached === Infinity || !(interrupted.includes(round) || isUnfinished(round));
    const passed = isWhole ? Math.max(reached, outermost.last + 1) : reached;
    return valuesIn(state, passed, round);
  });
  const splits = [...state.questionnaire.splits.values()].map(
    (split) => [split.id, drawGroup(split, state)?.code ?? null] as const,
  );
  return Object.fromEntries([...splits, ...valuesIn(state, reached), ...ofRounds]);
}
