import { questionType } from "../question-types";
import type { Project } from "../schema/project.schema";
import type { Question } from "../schema/question.schema";
import type { Selection } from "../schema/selection.schema";
import { selectionSources } from "./candidates";
import { dependenciesOf } from "./dependencies";
import type { BlockPart } from "./outline";
import { openQuestionnaire } from "./questionnaire";

/** What must stay out of the data set and the client's report. */
export interface PersonalData {
  /** The questions that are personal, and those that take their preset or options from one. */
  readonly questions: ReadonlySet<string>;
  /** The variables, those of blocks too, that read any of these or the assignment's label. */
  readonly variables: ReadonlySet<string>;
  /** The loops whose rounds would give such an answer away. All inside them is personal. */
  readonly loops: ReadonlySet<string>;
  /** The pages inside those loops. */
  readonly pages: ReadonlySet<string>;
  /** Whether one of these questions names the interview, and so its files. */
  readonly label: boolean;
}

interface AlsoPersonal {
  /** The ids of further questions that count as personal. */
  readonly ids?: Iterable<string>;
  /** The interviewer's name counts as personal. */
  readonly interviewer?: boolean;
}

export function personalData(project: Project, also: AlsoPersonal = {}): PersonalData {
  const questionnaire = openQuestionnaire(project);
  const { candidates, outline } = questionnaire;
  const questions = new Set(also.ids);

  function readsPersonal(source: string | undefined): boolean {
    if (!source || (questions.size === 0 && !project.assignments && !also.interviewer))
      return false;
    const read = dependenciesOf(questionnaire, questionnaire.parse(source));
    return (
      read.readsAssignmentLabel ||
      (read.readsInterviewer && Boolean(also.interviewer)) ||
      [...read.questions].some(({ question }) => questions.has(question.id)) ||
      [...read.loops].some(isPersonalLoop)
    );
  }

  function selectsByPersonal(selection: Selection | undefined): boolean {
    if (!selection) return false;
    const rules = candidates.rules(selection);
    return (
      selectionSources(rules).some((id) => questions.has(id)) ||
      // Choosing the adults by their birthdays tells no more than a page's condition does.
      (rules.roundsOf
        ? isPersonalLoop(outline.blocksById.get(rules.roundsOf))
        : readsPersonal(rules.where))
    );
  }

  function isPersonalLoop(part: BlockPart | undefined): boolean {
    return part?.loops.some(({ block }) => selectsByPersonal(block.loop?.over)) ?? false;
  }

  const isDerived = ({ presetFrom, optionsFrom, columnsFrom }: Question) =>
    readsPersonal(presetFrom) || selectsByPersonal(optionsFrom) || selectsByPersonal(columnsFrom);

  // A question reads only earlier ones, so one pass in the file's order finds every chain.
  let label = false;
  for (const { question, loop } of questionnaire.questions.values()) {
    const isMarked =
      question.personal || questionType(question.type).personal || isPersonalLoop(loop);
    if (!isMarked && !questions.has(question.id) && !isDerived(question)) continue;
    questions.add(question.id);
    if (question.namesInterview) label = true;
  }

  const variables = [...questionnaire.variables.values()].filter(
    ({ value, loop }) => readsPersonal(value) || isPersonalLoop(loop),
  );
  const blocks = [...outline.blocksById.values()];
  const loops = blocks.filter((part) => part.block.loop && isPersonalLoop(part));
  // A roster's page of cards has its block's id.
  const pages = [...outline.pages, ...blocks].filter(({ parent }) => isPersonalLoop(parent));
  return {
    questions,
    variables: new Set(variables.map(({ id }) => id)),
    loops: new Set(loops.map(({ code }) => code)),
    pages: new Set(pages.map(({ code }) => code)),
    label,
  };
}
