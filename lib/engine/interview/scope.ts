import { readAssignment } from "../assignments/assignment-values";
import { evaluate } from "../expressions/evaluate";
import type { Call, Scope } from "../expressions/expression.types";
import { isTrue } from "../expressions/values";
import { wordOf } from "../expressions/words";
import { drawGroup } from "../ordering/draws";
import { fractionFor } from "../ordering/random";
import type { Candidate } from "../questionnaire/candidates";
import type { BlockPart } from "../questionnaire/outline";
import type { PlacedQuestion, PlacedVariable } from "../questionnaire/questionnaire";
import { aggregate, allRounds, eachRound, untilNextChange, withFocus } from "./aggregates";
import { liveQuestions } from "./live-questions";
import { lookUp } from "./look-up";
import { answeredOnes, attributeOf, readAnswer, readField } from "./read-answer";
import { contextsBehind } from "./round-references";
import { meansOneRound, roundsMeant } from "./rounds-meant";
import { scoreOf } from "./score";
import type { Context, InterviewState, Round } from "./state.types";

type Keys = readonly string[];

function readQuestion(
  context: Context,
  { question, loop }: PlacedQuestion,
  path: Keys,
  language?: string,
) {
  const lives = liveQuestions(context, question.id);
  const first = lives[0];
  if (!first) return null;
  if (!loop || meansOneRound(context, loop))
    return readAnswer(first, path, context.state, language);
  return answeredOnes(lives.map((live) => readAnswer(live, path, context.state, language)));
}

/** The value of the nearest round, or from further out, a list with the value of each round. */
function byRound(context: Context, loop: BlockPart, valueIn: (round: Round) => unknown): unknown {
  const values = roundsMeant(context, loop).map(valueIn);
  return meansOneRound(context, loop) ? (values[0] ?? null) : answeredOnes(values);
}

export function variableValue(
  state: InterviewState,
  { value }: PlacedVariable,
  round?: Round,
): unknown {
  const expression = state.questionnaire.parse(value);
  return untilNextChange(state, expression, round?.key ?? "", () =>
    evaluate(expression, scopeOf({ state, round })),
  );
}

function readItem(
  state: InterviewState,
  item: Pick<Candidate, "code" | "attributes" | "fromFile"> | undefined,
  [key]: Keys,
  language?: string,
) {
  if (!item) return null;
  return key === undefined ? item.code : attributeOf(item, key, state, language);
}

function readWord(
  { state, round, focus, option, row }: Context,
  name: string,
  path: Keys,
  language?: string,
) {
  switch (wordOf(name)) {
    case "today":
      return state.today;
    case "interviewer":
      return state.interviewer ?? null;
    case "assignment":
      // Alone, it is the label in a text and the id in a condition, as `item` is.
      return readAssignment(state.assignment, path[0] ?? (language && "label"));
    case "roundNumber":
      return (focus?.findLast((each) => each.kind === "judged")?.round ?? round)?.number ?? null;
    case "row":
      return path.reduce(readField, row?.answer ?? null);
    case "item":
      return readItem(state, round?.item, path, language);
    default:
      return readItem(state, option, path, language);
  }
}

/** With a language, for a text: attributes come translated. */
export function read(context: Context, name: string, path: Keys, language?: string): unknown {
  const { state } = context;
  const { questions, variables, splits, loops } = state.questionnaire;
  const key = path[0];
  if (key !== undefined) {
    const values = contextsBehind(context, name, key).map((within) =>
      read(within, key, path.slice(1), language),
    );
    if (values.length > 0) return values.length === 1 ? values[0] : answeredOnes(values);
  }
  const placed = questions.get(name);
  if (placed) return readQuestion(context, placed, path, language);

  const variable = variables.get(name);
  if (variable?.loop)
    return byRound(context, variable.loop, (round) => variableValue(state, variable, round));
  if (variable) return variableValue(state, variable);
  const split = splits.get(name);
  if (split) return drawGroup(split, state)?.code ?? null;
  const loop = loops.get(name);
  if (loop) return byRound(context, loop, ({ item }) => readItem(state, item, path, language));
  return readWord(context, name, path, language);
}

/** A class, because each evaluation makes a scope, and an object would make each method anew. */
class InterviewScope implements Scope {
  private readonly context: Context;

  constructor(context: Context) {
    this.context = context;
  }
  get today() {
    return this.context.state.today;
  }
  read(name: string, path: Keys) {
    return read(this.context, name, path);
  }
  isShown(name: string, [code]: Keys) {
    return liveQuestions(this.context, name).some(({ asked }) =>
      code === undefined
        ? asked.standing?.source !== "auto"
        : asked.options.some((item) => item.code === code),
    );
  }
  score(names: Keys) {
    return scoreOf(this.context, names);
  }
  lookUp(keys: readonly unknown[]) {
    return lookUp(this.context.state, keys);
  }
  draw(name: string) {
    return fractionFor(this.context.state.seed, `random ${name}`);
  }
  inRound(codes: readonly unknown[]) {
    return scopeOf(inRound(this.context, codes));
  }
  eachRound(names: Keys) {
    return eachRound(this.context, names).map(scopeOf);
  }
  allRounds(names: Keys, loop?: string) {
    return allRounds(this.context, names, loop).map(scopeOf);
  }
  once(call: Call, compute: (scope: Scope) => unknown) {
    return aggregate(this.context, call, (within) => compute(scopeOf(within)));
  }
}

export function scopeOf(context: Context): Scope {
  context.state.evaluations += 1;
  return new InterviewScope(context);
}

export function inRound(context: Context, values: readonly unknown[]): Context {
  const codes = values.map((code) => (typeof code === "number" ? code : String(code)));
  return withFocus(context, { kind: "named", codes });
}

export function calculate(context: Context, source: string): unknown {
  return evaluate(context.state.questionnaire.parse(source), scopeOf(context));
}

/** A missing condition counts as true. */
export function holds(context: Context, condition: string | undefined): boolean {
  return !condition || isTrue(calculate(context, condition));
}
