import { questionType } from "../question-types";
import type { Project } from "../schema/project.schema";
import type { Question } from "../schema/question.schema";
import { selectionSources } from "./candidates";
import { dependenciesOf } from "./dependencies";
import { openQuestionnaire } from "./questionnaire";

/** What must stay out of the data set and the client's report. */
export interface PersonalData {
  /** The questions that are personal, and those that take their preset or options from one. */
  readonly questions: ReadonlySet<string>;
  /** The variables, those of blocks too, that read any of these or the assignment's label. */
  readonly variables: ReadonlySet<string>;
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
  const questions = new Set(also.ids);

  function readsPersonal(source: string | undefined): boolean {
    if (!source || (questions.size === 0 && !project.assignments && !also.interviewer))
      return false;
    const read = dependenciesOf(questionnaire, questionnaire.parse(source));
    return (
      read.readsAssignmentLabel ||
      (read.readsInterviewer && Boolean(also.interviewer)) ||
      [...read.questions].some(({ question }) => questions.has(question.id))
    );
  }

  function isDerived({ presetFrom, optionsFrom, columnsFrom }: Question): boolean {
    const selections = [optionsFrom, columnsFrom].flatMap((selection) =>
      selection ? [questionnaire.candidates.rules(selection)] : [],
    );
    return (
      readsPersonal(presetFrom) ||
      selections.some(
        (rules) =>
          readsPersonal(rules.where) || selectionSources(rules).some((id) => questions.has(id)),
      )
    );
  }

  // A question reads only earlier ones, so one pass in the file's order finds every chain.
  let label = false;
  for (const { question } of questionnaire.questions.values()) {
    const isMarked = question.personal || questionType(question.type).personal;
    if (!isMarked && !questions.has(question.id) && !isDerived(question)) continue;
    questions.add(question.id);
    if (question.namesInterview) label = true;
  }

  const variables = [...questionnaire.variables.values()].filter(({ value }) =>
    readsPersonal(value),
  );
  return { questions, variables: new Set(variables.map(({ id }) => id)), label };
}
