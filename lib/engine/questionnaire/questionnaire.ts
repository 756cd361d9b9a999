import type { Expression } from "../expressions/expression.types";
import { parseExpression } from "../expressions/parse";
import { WORD_FORMATS, wordOf } from "../expressions/words";
import { memoize } from "../memoize";
import { FIRST_FORMAT } from "../schema/formats";
import type { Project, Split } from "../schema/project.schema";
import type { Question } from "../schema/question.schema";
import type { Variable } from "../schema/variable.schema";
import { createCandidates, type Candidates } from "./candidates";
import { withExactCodes } from "./exact-codes";
import { createOutline, loopAround, type BlockPart, type Outline, type PagePart } from "./outline";

export interface PlacedQuestion {
  readonly question: Question;
  readonly page: PagePart;
  readonly loop: BlockPart | undefined;
  /** Its place among all the questions of the file. */
  readonly ordinal: number;
}

export interface PlacedVariable extends Variable {
  /** It has a value for each round of this loop. */
  readonly loop?: BlockPart;
}

/** A checked project with its names looked up. Expressions are parsed when they are first needed. */
export interface Questionnaire {
  readonly project: Project;
  readonly outline: Outline;
  readonly questions: ReadonlyMap<string, PlacedQuestion>;
  readonly variables: ReadonlyMap<string, PlacedVariable>;
  /** The loops whose items an expression can name by the block's id. */
  readonly loops: ReadonlyMap<string, BlockPart>;
  readonly splits: ReadonlyMap<string, Split>;
  readonly candidates: Candidates;
  /** The place of the last page that no answer can hide, or -1. */
  readonly lastCertainPage: number;
  parse(source: string): Expression;
  /** The variables of each round of this loop, or with none, of the whole interview. */
  variablesOf(loop: BlockPart | undefined): readonly PlacedVariable[];
}

const opened = new WeakMap<Project, Questionnaire>();

function placeQuestions(outline: Outline): Map<string, PlacedQuestion> {
  const questions = new Map<string, PlacedQuestion>();
  let ordinal = 0;
  for (const page of outline.pages) {
    const loop = loopAround(page);
    for (const question of page.page.questions) {
      if (!questions.has(question.id))
        questions.set(question.id, { question, page, loop, ordinal });
      ordinal += 1;
    }
  }
  return questions;
}

function placeVariables(project: Project, outline: Outline): Map<string, PlacedVariable> {
  const ofBlocks = [...outline.blocksById.values()].flatMap(({ block, loops }) =>
    (block.variables ?? []).map((variable) => ({ ...variable, loop: loops.at(-1) })),
  );
  const variables = [...(project.variables ?? []), ...ofBlocks];
  return new Map(variables.map((variable) => [variable.id, variable]));
}

function isAlwaysAsked(question: Question): boolean {
  const { showIf, optionsFrom, columnsFrom, autoAnswer, options, params } = question;
  const items = [...options, ...(params.columns ?? [])];
  return !(showIf || optionsFrom || columnsFrom || autoAnswer || items.some((item) => item.showIf));
}

const isCertain = ({ page, parent }: PagePart) =>
  !parent && !page.showIf && page.questions.some(isAlwaysAsked);

const mayJumpUnseen = ({ page }: PagePart) =>
  (page.endIf || page.jumps) && !page.questions.some(isAlwaysAsked);

function findLastCertainPage(pages: readonly PagePart[]): number {
  const until = pages.find(mayJumpUnseen)?.first ?? pages.length;
  return pages.findLastIndex((page) => page.first < until && isCertain(page));
}

export function openQuestionnaire(project: Project): Questionnaire {
  const known = opened.get(project);
  if (known) return known;

  const outline = createOutline(project);
  const questions = placeQuestions(outline);
  const variables = placeVariables(project, outline);
  const splits = new Map(project.splits?.map((split) => [split.id, split]));
  const isTaken = (id: string) =>
    [questions, variables, splits].some((names) => names.has(id)) ||
    WORD_FORMATS.get(wordOf(id) ?? "") === FIRST_FORMAT;
  const questionnaire: Questionnaire = {
    project,
    outline,
    questions,
    variables,
    splits,
    loops: new Map([...outline.blocksById].filter(([id, { block }]) => block.loop && !isTaken(id))),
    candidates: createCandidates(project, questions, outline),
    lastCertainPage: findLastCertainPage(outline.pages),
    parse: memoize((source) => withExactCodes(questionnaire, parseExpression(source))),
    variablesOf: memoize((loop) => [...variables.values()].filter((each) => each.loop === loop)),
  };
  opened.set(project, questionnaire);
  return questionnaire;
}
