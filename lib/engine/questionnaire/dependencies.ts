import { assignmentKey } from "../assignments/assignment-values";
import type { Expression, Reference } from "../expressions/expression.types";
import { findFunction, FUNCTIONS } from "../expressions/functions";
import { operandsOf } from "../expressions/operands";
import { hasAttribute } from "../lists/attributes";
import { listItems } from "../lists/file-lists";
import { loopOf, questionsNamed } from "./names";
import type { BlockPart } from "./outline";
import type { PlacedQuestion, Questionnaire } from "./questionnaire";

export function isScoreCall(expression: Expression): boolean {
  const called = expression.kind === "call" && findFunction(expression.name);
  return called === FUNCTIONS.score || called === FUNCTIONS.maxScore;
}

export function hasPoints({ candidates }: Questionnaire, { question }: PlacedQuestion): boolean {
  const items = [...candidates.options(question), ...candidates.columns(question)];
  return items.some((item) => item.points !== undefined);
}

interface Dependencies {
  readonly questions: ReadonlySet<PlacedQuestion>;
  readonly variables: ReadonlySet<string>;
  /** The loops whose items or variables it reads. */
  readonly loops: ReadonlySet<BlockPart>;
  readonly readsAssignmentLabel: boolean;
  readonly readsInterviewer: boolean;
}

function isAttribute(questionnaire: Questionnaire, key: string): boolean {
  if (!loopOf(questionnaire, key)) return true;
  const { project, questions } = questionnaire;
  const lists = [
    ...Object.keys(project.lists ?? {}).map((name) => listItems(project, name)),
    ...[...questions.values()].map(({ question }) => question.options),
  ];
  return lists.some((items) => hasAttribute(items, key));
}

/** In `WHO.AGE`, where WHO stands for a round, the reference to AGE. */
function referenceInRound(
  questionnaire: Questionnaire,
  { name, path: [key, ...path] }: Reference,
): Reference[] {
  if (key?.kind !== "literal") return [];
  const { questions, loops, candidates } = questionnaire;
  const question = questions.get(name)?.question;
  const isRound = question
    ? question.optionsFrom && candidates.origin(candidates.options(question))
    : loops.has(name) ||
      ((name === "item" || name === "option") && !isAttribute(questionnaire, String(key.value)));
  return isRound ? [{ kind: "reference", name: String(key.value), path }] : [];
}

/** Everything that an expression reads, directly or through variables. */
export function dependenciesOf(
  questionnaire: Questionnaire,
  expression: Expression,
  parse: (source: string) => Expression | null = questionnaire.parse,
): Dependencies {
  const questions = new Set<PlacedQuestion>();
  const variables = new Set<string>();
  const loops = new Set<BlockPart>();
  const waiting = [expression];
  let readsAssignmentLabel = false;
  let readsInterviewer = false;

  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const operands = operandsOf(next);
    if (isScoreCall(next)) {
      const names = operands.flatMap((arg) => (arg.kind === "reference" ? arg.name : []));
      for (const placed of questionsNamed(questionnaire, names)) {
        if (hasPoints(questionnaire, placed)) questions.add(placed);
      }
      continue;
    }
    waiting.push(...operands);
    if (next.kind !== "reference") continue;

    const field = assignmentKey(questionnaire, next);
    if (field === "label" || field === null) readsAssignmentLabel = true;
    const placed = questionnaire.questions.get(next.name);
    const variable = questionnaire.variables.get(next.name);
    const loop = variable?.loop ?? questionnaire.loops.get(next.name);
    if (loop) loops.add(loop);
    if (next.name === "interviewer" && !placed && !variable && !loop) readsInterviewer = true;
    waiting.push(...referenceInRound(questionnaire, next));
    if (placed) questions.add(placed);
    else if (variable && !variables.has(variable.id)) {
      variables.add(variable.id);
      const value = parse(variable.value);
      if (value) waiting.push(value);
    }
  }
  return { questions, variables, loops, readsAssignmentLabel, readsInterviewer };
}
