import type { Call, Expression } from "@/lib/engine/expressions/expression.types";
import { findFunction, FUNCTIONS } from "@/lib/engine/expressions/functions";
import type { Text } from "@/lib/engine/schema/fields.schema";

import { joinWords, type Printing } from "./printing";

export type Labelled = readonly { readonly code: string; readonly label?: Text }[];
type FunctionName = keyof typeof FUNCTIONS;
type InWords = (expression: Expression, items?: Labelled) => string;

const NAMES = Object.keys(FUNCTIONS) as FunctionName[];

const nameOf = (call: Call) => NAMES.find((name) => FUNCTIONS[name] === findFunction(call.name));

/** The arguments of a call of this function. Any other expression has none. */
const argumentsOf = (name: FunctionName, expression: Expression | undefined) =>
  expression?.kind === "call" && nameOf(expression) === name ? expression.args : [];

export const isLiteral = (expression: Expression | undefined, value: unknown) =>
  expression?.kind === "literal" && expression.value === value;

const withoutRounds = (arg: Expression) => argumentsOf("allRounds", arg)[0] ?? arg;

/** The condition in `count(condition)`. */
export function countedCondition(expression: Expression): Expression | undefined {
  const [counted, more] = argumentsOf("count", expression).map(withoutRounds);
  return more || counted?.kind === "reference" ? undefined : counted;
}

/** Whether a reader needs brackets to see where its words end. */
export const isLongCall = (expression: Expression) =>
  expression.kind === "call" &&
  nameOf(expression) !== "allRounds" &&
  (expression.args.length > 1 ||
    expression.args.some(({ kind }) => kind === "call") ||
    countedCondition(expression) !== undefined);

/** The codes that a call's later arguments name. */
function itemsNamedIn({ questionnaire }: Printing, call: Call): Labelled {
  const [subject] = call.args;
  const placed =
    subject?.kind === "reference" ? questionnaire.questions.get(subject.name) : undefined;
  const loop = nameOf(call) === "inRound" && placed?.loop?.block.loop;
  if (loop) return questionnaire.candidates.rounds(loop);
  return nameOf(call) === "rank" && placed ? questionnaire.candidates.options(placed.question) : [];
}

/** The condition in `nth(allRounds(if(condition, LOOP.roundNumber)), 1)`. */
function firstRoundTest(round: Expression | undefined): Expression | undefined {
  const [rounds, position] = argumentsOf("nth", round);
  const [test, value, otherwise] = argumentsOf("if", argumentsOf("allRounds", rounds)[0]);
  const isRoundNumber = value?.kind === "reference" && isLiteral(value.path[0], "roundNumber");
  return isLiteral(position, 1) && isRoundNumber && !otherwise ? test : undefined;
}

/** Each function's name is a key of the wording, so a function without words does not compile. */
export function callInWords(printing: Printing, call: Call, inWords: InWords): string {
  const { say } = printing;
  const [name, items] = [nameOf(call), itemsNamedIn(printing, call)];
  const [first, second, third] = call.args;
  const enclosed = (arg: Expression) =>
    arg.kind === "operation" || isLongCall(arg) ? `(${inWords(arg)})` : inWords(arg, items);
  const listed = (from = 0) => joinWords(printing, "and", call.args.slice(from).map(enclosed));
  const slots = () => {
    const [a, b, c] = call.args.map(enclosed);
    return { a, b, c };
  };
  if (!name) return call.name;
  if (name === "contains") return say("includes", slots());
  if (!first) return say(name);

  switch (name) {
    case "sum":
    case "mean":
    case "min":
    case "max":
      return say(name, { a: listed() });
    case "concat":
      return second ? say(name, { a: listed() }) : enclosed(first);
    case "band":
    case "join":
      return say(name, { a: enclosed(first), b: listed(1) });
    case "score":
    case "maxScore":
      return `${say(name)} (${listed()})`;
    case "count": {
      const counted = call.args.map(withoutRounds);
      const a = counted.map((arg) => inWords(arg)).join("; ");
      if (counted[0]?.kind !== "reference") return say("countCases", { a });
      const isLoop =
        printing.questionnaire.loops.has(counted[0].name) && counted[0].path.length === 0;
      return say(isLoop ? "countRounds" : "count", { a });
    }
    case "if": {
      if (isLiteral(first, false) && !third) return say("nothing");
      const a = say("if", { a: inWords(first), b: second && enclosed(second) });
      return third ? say("otherwise", { a, b: inWords(third) }) : a;
    }
    case "coalesce":
      if (isLiteral(second, "")) return enclosed(first);
      return call.args.map(enclosed).reduce((a, b) => say(name, { a, b }));
    case "inRound": {
      const [a, test] = [enclosed(first), !third && firstRoundTest(second)];
      return test
        ? say("firstRoundWhere", { a, b: inWords(test) })
        : say(name, { a, b: listed(1) });
    }
    case "allRounds": {
      const [test, value, otherwise] = argumentsOf("if", first);
      return test && value && !otherwise
        ? say("roundsWhere", { a: enclosed(value), b: inWords(test) })
        : say(second ? "allRoundsOf" : name, slots());
    }
    case "lookup":
      return say(isLiteral(third, "label") ? "lookupLabel" : name, slots());
    case "round":
      return say(second ? "roundTo" : name, slots());
    case "substring":
      return say(third ? "substringOfLength" : name, slots());
    default:
      return say(name, slots());
  }
}
