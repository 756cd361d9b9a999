import RandExp from "randexp";
import { addDays, toDay } from "../days";
import type { Expression, Scalar } from "../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../expressions/functions";
import { operandsOf } from "../expressions/operands";
import { scalarsOf } from "../expressions/values";
import type { InterviewContent } from "../interview/content.types";
import type { QuestionView } from "../interview/view.types";
import { roundTo } from "../numbers";
import type { Random } from "../ordering/random";
import { questionType } from "../question-types";
import { dependenciesOf } from "../questionnaire/dependencies";
import type { Questionnaire } from "../questionnaire/questionnaire";
import { minutesOf, timeAt, toTime } from "../times";

const TEXTS_PER_PATTERN = 10;
const MOST_REPEATS = 8;
const LONGEST_GUESS = 500;
const MOST_COMBINED = 4;

const literalsOf = (expression: Expression): Scalar[] =>
  expression.kind === "literal" ? [expression.value] : operandsOf(expression).flatMap(literalsOf);

const hardRulesOnPage = (questionnaire: Questionnaire, id: string) =>
  (questionnaire.questions.get(id)?.page.page.questions ?? [])
    .flatMap((question) => question.checks ?? [])
    .filter((check) => !check.warn)
    .map((check) => questionnaire.parse(check.rule));

/** The values that the hard rules on the question's page mention or read. */
function cluesFor(questionnaire: Questionnaire, id: string, content: InterviewContent): Scalar[] {
  return hardRulesOnPage(questionnaire, id).flatMap((rule) => {
    const { questions, variables } = dependenciesOf(questionnaire, rule);
    const ids = new Set([...questions].map(({ question }) => question.id));
    ids.delete(id);
    const read = [
      ...content.answers.filter((entry) => ids.has(entry.questionId)).map(({ value }) => value),
      ...[...variables].map((name) => content.variables[name]),
    ];
    return [...literalsOf(rule), ...scalarsOf(read)];
  });
}

/** Each number, its neighbours, and what two of them give together. The plainest come first. */
function numbersFrom(clues: readonly Scalar[], random: Random): number[] {
  const numbers = random.shuffle([...new Set(clues)].filter((clue) => typeof clue === "number"));
  const some = numbers.slice(0, MOST_COMBINED);
  const combined = some.flatMap((a) =>
    some.flatMap((b) => (a === b ? [] : [(a + b) / 2, a + b, a - b, a * b, a / (b || 1)])),
  );
  const near = [...numbers, 0, ...combined].flatMap((number) => [number, number + 1, number - 1]);
  return [...new Set(near)].map((number) => roundTo(number, 2));
}

function daysFrom(clues: readonly Scalar[], today: string, numbers: readonly number[]) {
  const days = [today, ...clues.flatMap((clue) => toDay(clue) ?? [])];
  const shifts = [0, ...numbers].flatMap((number) => [number, -number, -366 * number]);
  return shifts.flatMap((shift) => days.flatMap((day) => addDays(day, shift) ?? []));
}

function timesFrom(clues: readonly Scalar[], numbers: readonly number[]): string[] {
  const times = clues.flatMap((clue) => toTime(clue) ?? []).map(minutesOf);
  const shifts = numbers.flatMap((number) => [number, -number]);
  return shifts.flatMap((shift) => times.map((minutes) => timeAt(minutes + shift)));
}

const patternsIn = (expression: Expression): Scalar[] =>
  expression.kind === "call" && findFunction(expression.name) === FUNCTIONS.matches
    ? literalsOf(expression).slice(-1)
    : operandsOf(expression).flatMap(patternsIn);

function textsMatching(pattern: Scalar, random: Random): string[] {
  try {
    // RE2 has inline flags such as (?i), which JavaScript's patterns lack.
    const generator = new RandExp(String(pattern).replace(/\(\?[a-zU]+\)/g, ""));
    generator.max = MOST_REPEATS;
    generator.randInt = random.int;
    return Array.from({ length: TEXTS_PER_PATTERN }, () => generator.gen());
  } catch {
    return [];
  }
}

function textsFrom(clues: readonly Scalar[], numbers: readonly number[]): string[] {
  const texts = clues.filter((clue) => typeof clue === "string");
  const padded = numbers.flatMap((length) =>
    [...texts, "1"].map((text) => text.padEnd(Math.min(length, LONGEST_GUESS), "1")),
  );
  return [...texts, ...numbers.map(String), ...padded];
}

/** The rows of a grid with one number replaced, and the others kept or set to 0. */
function withNumber(value: unknown, number: number, random: Random): unknown {
  let left = random.int(1, scalarsOf(value).filter((part) => typeof part === "number").length);
  const keepsOthers = random.int(0, 1) === 1;
  return JSON.parse(JSON.stringify(value), (_key, part: unknown) => {
    if (typeof part !== "number") return part;
    return --left === 0 ? number : part * Number(keepsOthers);
  });
}

/** Answers to try, made from what the page's rules mention. */
export function guessAnswers(
  questionnaire: Questionnaire,
  { id, type, value }: QuestionView,
  content: InterviewContent,
  random: Random,
): unknown[] {
  const clues = cluesFor(questionnaire, id, content);
  const numbers = numbersFrom(clues, random);
  const { kind } = questionType(type);
  if (kind === "number") return numbers;
  if (kind === "day") return daysFrom(clues, content.working.today, numbers);
  if (kind === "time") return timesFrom(clues, numbers);
  if (kind === "text") {
    const patterns = hardRulesOnPage(questionnaire, id).flatMap(patternsIn);
    const matching = patterns.flatMap((pattern) => textsMatching(pattern, random));
    return [...random.shuffle(matching), ...textsFrom(clues, numbers)];
  }
  const hasNumbers =
    kind === "byOption" && scalarsOf(value).some((part) => typeof part === "number");
  return hasNumbers ? numbers.map((number) => withNumber(value, number, random)) : [];
}
