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
import { isRecord } from "../records";

const LONGEST_GUESS = 500;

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
    const read = [
      ...content.answers.filter((entry) => ids.has(entry.questionId)).map(({ value }) => value),
      ...[...variables].map((name) => content.variables[name]),
    ];
    return [...literalsOf(rule), ...scalarsOf(read)];
  });
}

function guessNumber(clues: readonly Scalar[], random: Random): number {
  const numbers = [0, ...clues.filter((clue) => typeof clue === "number")];
  const [a, b] = [random.pick(numbers), random.pick(numbers)];
  return roundTo(random.pick([0, a, a, a + 1, a - 1, a + b, a - b, a * b, (a + b) / 2]), 2);
}

function guessDay(clues: readonly Scalar[], today: string, random: Random) {
  const day = random.pick([today, ...clues.flatMap((clue) => toDay(clue) ?? [])]);
  return addDays(day, guessNumber(clues, random) * random.pick([0, 1, -1, -366]));
}

function guessText(clues: readonly Scalar[], random: Random): string {
  const length = Math.min(guessNumber(clues, random), LONGEST_GUESS);
  const clue = String(random.pick([...clues, guessNumber(clues, random)]));
  return random.pick([clue, clue.padEnd(length, "1")]);
}

/** Replaces some of the numbers in the rows of a grid or a board. */
function guessRows(value: unknown, clues: readonly Scalar[], random: Random): unknown {
  if (typeof value === "number") return random.pick([value, guessNumber(clues, random)]);
  if (!isRecord(value)) return value;
  const rows = Object.entries(value).map(([code, row]) => [code, guessRows(row, clues, random)]);
  return Object.fromEntries(rows);
}

/** An answer made from what the page's rules mention. Undefined if they give nothing to go on. */
export function guessAnswer(
  questionnaire: Questionnaire,
  question: QuestionView,
  content: InterviewContent,
  random: Random,
): unknown {
  const clues = cluesFor(questionnaire, question.id, content);
  if (clues.length === 0) return undefined;
  const { kind } = questionType(question.type);
  if ("min" in question.params && question.params.min) clues.push(question.params.min);
  if (kind === "number") return guessNumber(clues, random);
  if (kind === "day") return guessDay(clues, content.working.today, random);
  if (kind === "text") return guessText(clues, random);
  const hasNumbers = scalarsOf(question.value).some((part) => typeof part === "number");
  return kind === "byOption" && hasNumbers ? guessRows(question.value, clues, random) : undefined;
}
