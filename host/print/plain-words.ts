import { createPhrases, own } from "@/lib/engine";
import type { Expression, Operation, Reference } from "@/lib/engine/expressions/expression.types";
import { matches } from "@/lib/engine/expressions/values";
import { questionType } from "@/lib/engine/question-types";
import type { Text } from "@/lib/engine/schema/fields.schema";
import { formatDay } from "@/lib/engine/text/formats";
import { fillPipes } from "@/lib/engine/text/template";

import {
  callInWords,
  countedCondition,
  isLiteral,
  isLongCall,
  type Labelled,
} from "./calls-in-words";
import { joinWords, type Printing } from "./printing";

const SIGNS: Record<string, string> = { "+": "+", "-": "−", "*": "×", "/": "÷" };
const BINDING: Record<string, number> = { or: 1, and: 1, "+": 3, "-": 3, "*": 4, "/": 4 };

/** A long call gets brackets in a comparison and in a sum, but not beside `and`. */
const LONG_CALL_BINDING = 1.5;
const WORDS = [
  "item",
  "option",
  "row",
  "today",
  "roundNumber",
  "assignment",
  "interviewer",
] as const;

/** A code by its label, and any other value as it is. */
export function valueInWords(printing: Printing, value: unknown, items: Labelled = []): string {
  const { say, language, inLanguage } = printing;
  const { label } =
    items.find(({ code }) => code === String(value)) ??
    items.find(({ code }) => matches(code, value)) ??
    {};
  // Putting a label's own placeholders into words could lead back to this label.
  if (label !== undefined) return say("quoted", { a: fillPipes(inLanguage(label), () => "…") });
  if (value === "") return say("nothing");
  if (typeof value === "boolean") return createPhrases({}, language)(value ? "yes" : "no");
  return typeof value === "string"
    ? say("quoted", { a: formatDay(value, language) })
    : String(value);
}

/** The options, columns or groups whose codes a reference can have. */
export function itemsBehind(
  { questionnaire, language }: Printing,
  { name, path }: Pick<Reference, "name" | "path">,
): Labelled {
  const { questions, splits, variables, candidates } = questionnaire;
  const question = questions.get(name)?.question;
  if (!question) return splits.get(name)?.groups ?? variables.get(name)?.labels ?? [];
  const last = path.at(-1);
  const key = last?.kind === "literal" ? last.value : undefined;
  const phrases = createPhrases({}, language);
  if (key === "missing")
    return [
      { code: "dont_know", label: phrases("dontKnow") },
      { code: "refused", label: phrases("noAnswer") },
    ];
  const columns = candidates.columns(question);
  if (columns[0]?.type) return columns.find(({ code }) => code === key)?.options ?? [];
  return columns.length > 0 || last ? columns : candidates.options(question);
}

export function nameInWords({ questionnaire, numbers, say }: Printing, name: string): string {
  if (numbers.has(name)) return say("question", { number: numbers.get(name), id: name });
  const named = questionnaire.variables.get(name) ?? questionnaire.splits.get(name);
  const word = WORDS.find((known) => known === name);
  return word && !named ? say(word) : say("quoted", { a: named?.label ?? name });
}

function referenceInWords(printing: Printing, { name, path }: Reference): string {
  const { questions, candidates } = printing.questionnaire;
  const question = questions.get(name)?.question;
  const parts = question ? [...candidates.options(question), ...candidates.columns(question)] : [];
  return path.reduce(
    (a, key) =>
      printing.say("partOf", {
        a,
        b: isLiteral(key, "roundNumber")
          ? printing.say("roundNumber")
          : inWords(printing, key, parts),
      }),
    nameInWords(printing, name),
  );
}

function operationInWords(
  printing: Printing,
  { operator, left, right }: Operation,
  isDenied = false,
): string {
  // These only make a number of a text, so they add nothing for a reader.
  if ((operator === "*" && isLiteral(right, 1)) || (operator === "+" && isLiteral(right, 0)))
    return left.kind === "operation" ? `(${inWords(printing, left)})` : inWords(printing, left);
  const counted = countedCondition(left);
  if (counted && isLiteral(right, 0) && (operator === ">" || operator === "=")) {
    const exists = (operator === ">") !== isDenied;
    return printing.say(exists ? "someCase" : "noCase", { a: `(${inWords(printing, counted)})` });
  }
  const items = operator === "=" && left.kind === "reference" ? itemsBehind(printing, left) : [];
  const [a, b] = [left, right].map((side) => {
    const [inner, outer] = [
      side.kind === "operation"
        ? (own(BINDING, side.operator) ?? 2)
        : isLongCall(side)
          ? LONG_CALL_BINDING
          : 5,
      own(BINDING, operator) ?? 2,
    ];
    const isSameKind = side.kind === "operation" && side.operator === operator;
    const isClear = inner > outer || (outer === 1 ? isSameKind : inner === outer && side === left);
    return isClear ? inWords(printing, side, items) : `(${inWords(printing, side)})`;
  });
  if (operator === "+" || operator === "-" || operator === "*" || operator === "/")
    return `${a} ${SIGNS[operator]} ${b}`;
  if (operator !== "=") return printing.say(operator, { a, b });
  const question =
    left.kind === "reference" &&
    left.path.length === 0 &&
    printing.questionnaire.questions.get(left.name)?.question;
  const verb = question && questionType(question.type).kind === "codes" ? "includes" : "is";
  return printing.say(isDenied ? `${verb}Not` : verb, { a, b });
}

function inWords(printing: Printing, expression: Expression, items: Labelled = []): string {
  switch (expression.kind) {
    case "literal":
      return valueInWords(printing, expression.value, items);
    case "list":
      return joinWords(
        printing,
        "or",
        expression.items.map((item) => inWords(printing, item, items)),
      );
    case "reference":
      return referenceInWords(printing, expression);
    case "call":
      return callInWords(printing, expression, (arg, named) => inWords(printing, arg, named));
    case "operation":
      return operationInWords(printing, expression);
    case "not": {
      const { operand } = expression;
      if (operand.kind === "operation" && operand.operator === "=")
        return operationInWords(printing, operand, true);
      const asked = operand.kind === "call" && operand.name === "answered" && operand.args[0];
      return printing.say(asked ? "answeredNot" : "not", {
        a: inWords(printing, asked || operand),
      });
    }
  }
}

/** A condition or a calculation, for a reader who has never seen one. */
export const expressionInWords = (printing: Printing, source: string) =>
  inWords(printing, printing.questionnaire.parse(source));

export const placeholderInWords = (printing: Printing) => (source: string) =>
  `[${expressionInWords(printing, source)}]`;

export const labelInWords = (printing: Printing, text: Text) =>
  fillPipes(printing.inLanguage(text), placeholderInWords(printing));
