import { addDays, toDay } from "../days";
import type { Expression, Scalar } from "../expressions/expression.types";
import { operandsOf } from "../expressions/operands";
import { scalarsOf } from "../expressions/values";
import type { InterviewContent } from "../interview/content.types";
import type { QuestionView } from "../interview/view.types";
import { roundTo } from "../numbers";
import type { Random } from "../ordering/random";
import { questionType } from "../question-types";
import { dependenciesOf } from "../questionnaire/dependencies";
import type { Questionnaire } from "../questionnaire/questionnaire";

const LONGEST_GUESS = 500;
const MOST_COMBINED = 4;

const literalsOf = (expression: Expression): Scalar[] =>
  expression.kind === "literal" ? [expression.value] : operandsOf(expression).flatMap(literalsOf);

/** The values that the hard rules on the question's page mention or read. */
function cluesFor(questionnaire: Questionnaire, id: string, content: InterviewContent): Scalar[] {
  const rules = (questionnaire.questions.get(id)?.page.page.questions ?? [])
    .flatMap((question) => question.checks ?? [])
    .filter((check) => !check.warn)
    .map((check) => questionnaire.parse(check.rule));

  return rules.flatMap((rule) => {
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
  if (kind === "text") return textsFrom(clues, numbers);
  const hasNumbers =
    kind === "byOption" && scalarsOf(value).some((part) => typeof part === "number");
  return hasNumbers ? numbers.map((number) => withNumber(value, number, random)) : [];
}
