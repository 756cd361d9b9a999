import { createPhrases, own } from "@/lib/engine";
import type {
  Call,
  Expression,
  Operation,
  Reference,
} from "@/lib/engine/expressions/expression.types";
import { matches } from "@/lib/engine/expressions/values";
import { questionType } from "@/lib/engine/question-types";
import type { Text } from "@/lib/engine/schema/fields.schema";
import { formatDay } from "@/lib/engine/text/formats";
import { fillPipes } from "@/lib/engine/text/template";

import type { Printing, WordingKey } from "./printing";

type Labelled = readonly { readonly code: string; readonly label?: Text }[];

const SIGNS: Record<string, string> = { "+": "+", "-": "−", "*": "×", "/": "÷" };
const BINDING: Record<string, number> = { or: 1, and: 1, "+": 3, "-": 3, "*": 4, "/": 4 };

/** The functions that are worded over all their values, and those over a first value and the rest. */
const OVER_ALL: Record<string, WordingKey> = {
  answered: "answered",
  shown: "shown",
  sum: "sum",
  mean: "mean",
  min: "least",
  max: "most",
  age: "age",
  length: "length",
  today: "today",
};
const OF_FIRST: Record<string, WordingKey> = {
  round: "round",
  rank: "rank",
  band: "band",
  contains: "includes",
  daysbetween: "daysBetween",
  inround: "inRound",
};
const WORDS = ["item", "option", "today", "roundNumber", "assignment", "interviewer"] as const;

export const joinWords = ({ say }: Printing, word: "and" | "or", parts: readonly string[]) =>
  parts.length < 2
    ? (parts[0] ?? "")
    : say(word, { a: parts.slice(0, -1).join(", "), b: parts.at(-1) });

/** A code by its label, and any other value as it is. */
export function valueInWords(printing: Printing, value: unknown, items: Labelled = []): string {
  const { say, language, inLanguage } = printing;
  const { label } =
    items.find(({ code }) => code === String(value)) ??
    items.find(({ code }) => matches(code, value)) ??
    {};
  // Putting a label's own placeholders into words could lead back to this label.
  if (label !== undefined) return say("quoted", { a: fillPipes(inLanguage(label), () => "…") });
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
    (a, key) => printing.say("partOf", { a, b: inWords(printing, key, parts) }),
    nameInWords(printing, name),
  );
}

function callInWords(printing: Printing, { name, args }: Call): string {
  const { say, questionnaire } = printing;
  const [subject] = args;
  const called = name.toLowerCase();
  const placed =
    subject?.kind === "reference" ? questionnaire.questions.get(subject.name) : undefined;
  const loop = called === "inround" && placed?.loop?.block.loop;
  const items = loop
    ? questionnaire.candidates.rounds(loop)
    : called === "rank" && placed
      ? questionnaire.candidates.options(placed.question)
      : [];
  const words = args.map((arg) => inWords(printing, arg, items));
  const [first = "", ...rest] = words;

  const [overAll, ofFirst] = [own(OVER_ALL, called), own(OF_FIRST, called)];
  if (overAll) return say(overAll, { a: joinWords(printing, "and", words) });
  if (ofFirst) return say(ofFirst, { a: first, b: joinWords(printing, "and", rest) });
  if (called === "count")
    return say(subject?.kind === "reference" ? "count" : "countCases", { a: words.join("; ") });
  if (called === "if") {
    const a = say("if", { a: first, b: rest[0] });
    return rest[1] ? say("otherwise", { a, b: rest[1] }) : a;
  }
  const title = called === "score" ? say("score") : called === "maxscore" ? say("maxScore") : name;
  return words.length > 0 ? `${title} (${words.join(", ")})` : title;
}

function operationInWords(
  printing: Printing,
  { operator, left, right }: Operation,
  isDenied = false,
): string {
  // A loop's id holds in each of its rounds, so it adds nothing for a reader.
  const isRound =
    left.kind === "reference" &&
    left.path.length === 0 &&
    printing.questionnaire.loops.has(left.name);
  if (operator === "and" && isRound) return inWords(printing, right);
  const items = operator === "=" && left.kind === "reference" ? itemsBehind(printing, left) : [];
  const [a, b] = [left, right].map((side) => {
    const [inner, outer] = [
      side.kind === "operation" ? (own(BINDING, side.operator) ?? 2) : 5,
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
      return callInWords(printing, expression);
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
