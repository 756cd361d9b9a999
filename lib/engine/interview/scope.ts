import { evaluate } from "../expressions/evaluate";
import type { Scope } from "../expressions/expression.types";
import { isTrue } from "../expressions/values";
import { drawGroup } from "../ordering/draws";
import { pathText } from "../round-path";
import type { Variable } from "../schema/project.schema";
import { liveQuestions, meansAllRounds } from "./live-questions";
import { answeredOnes, attributeOf, readAnswer } from "./read-answer";
import { scoreOf } from "./score";
import type { Context, InterviewState } from "./state.types";

function readQuestion(context: Context, id: string, path: readonly string[], language?: string) {
  const lives = liveQuestions(context, id);
  const first = lives[0];
  if (!first) return null;
  if (!first.round || !meansAllRounds(context, id)) {
    return readAnswer(first, path, context.state, language);
  }
  return answeredOnes(lives.map((live) => readAnswer(live, path, context.state, language)));
}

function readVariable(state: InterviewState, { id, value }: Variable): unknown {
  state.reads += 1;
  if (!state.calculated.has(id)) state.calculated.set(id, calculate({ state }, value));
  return state.calculated.get(id);
}

/** With a language, for a text: attributes come translated. */
export function read(
  context: Context,
  name: string,
  path: readonly string[],
  language?: string,
): unknown {
  const { state, round } = context;
  const { questions, variables, splits } = state.questionnaire;
  if (questions.has(name)) return readQuestion(context, name, path, language);

  const variable = variables.get(name);
  if (variable) return readVariable(state, variable);
  const split = splits.get(name);
  if (split) return drawGroup(split, state)?.code ?? null;
  if (name.toLowerCase() === "today") return state.today;
  if (name === "roundNumber") return round?.number ?? null;

  const item = name === "item" ? round?.item : context.option;
  if (!item) return null;
  return path[0] === undefined ? item.code : attributeOf(item, path[0], state, language);
}

function isShown(context: Context, id: string, code: string | undefined): boolean {
  return liveQuestions(context, id).some(({ asked }) =>
    code === undefined
      ? asked.standing?.source !== "auto"
      : asked.options.some((item) => item.code === code),
  );
}

function eachRound(context: Context, names: readonly string[]): Context[] {
  const looped = names.filter((name) => meansAllRounds(context, name));
  if (looped.length === 0) return [context];
  const codes = looped.flatMap((id) =>
    liveQuestions(context, id).map((live) => pathText(live.round)),
  );
  return [...new Set(codes)].map((gatheredRound) => ({ ...context, gatheredRound }));
}

export function scopeOf(context: Context): Scope {
  return {
    today: context.state.today,
    read(name, path) {
      return read(context, name, path);
    },
    isShown(name, path) {
      return isShown(context, name, path[0]);
    },
    score(names) {
      return scoreOf(context, names);
    },
    inRound(code) {
      return scopeOf({ ...context, roundCode: typeof code === "number" ? code : String(code) });
    },
    eachRound(names) {
      return eachRound({ ...context, gatheredRound: undefined }, names).map(scopeOf);
    },
  };
}

export function calculate(context: Context, source: string): unknown {
  return evaluate(context.state.questionnaire.parse(source), scopeOf(context));
}

/** A condition that was left out holds. */
export function holds(context: Context, condition: string | undefined): boolean {
  return !condition || isTrue(calculate(context, condition));
}
