import type { InterviewContent, StoredAnswer } from "../interview/content.types";
import { memoizeWeakly } from "../memoize";
import { dependenciesOf } from "../questionnaire/dependencies";
import { openQuestionnaire } from "../questionnaire/questionnaire";
import { parseKey } from "../round-path";
import type { Project } from "../schema/project.schema";
import { fillPipes } from "../text/template";

type Answer = Pick<StoredAnswer, "questionId" | "value" | "source">;

interface Results<Entry> extends Pick<InterviewContent, "variables" | "label"> {
  readonly answers: readonly Entry[];
}

/** Empties the presets, variables and name that came from the assignment's label. Given answers stay. */
export function withoutLabelCopies<Entry extends Answer>(
  project: Project,
  { answers, variables, label }: Results<Entry>,
): Results<Entry> {
  const questionnaire = openQuestionnaire(project);
  const preset = new Set(answers.flatMap((it) => (it.source === "preset" ? it.questionId : [])));
  const copies = new Set<string>();

  function readsLabel(source: string | undefined): boolean {
    if (!source) return false;
    const read = dependenciesOf(questionnaire, questionnaire.parse(source));
    return (
      read.readsAssignmentLabel ||
      [...read.questions].some(({ question }) => copies.has(question.id))
    );
  }

  // A question reads only earlier ones, so one pass in the file's order finds every chain.
  let isNamedByCopy = false;
  for (const { question } of questionnaire.questions.values()) {
    if (!preset.has(question.id) || !readsLabel(question.presetFrom)) continue;
    copies.add(question.id);
    if (question.namesInterview) isNamedByCopy = true;
  }

  const isCopy = ({ questionId, source }: Answer) => source === "preset" && copies.has(questionId);
  const formulaOf = (key: string) =>
    (questionnaire.variables.get(key) ?? questionnaire.variables.get(parseKey(key).id))?.value;
  return {
    answers: answers.map((answer) => (isCopy(answer) ? { ...answer, value: null } : answer)),
    variables: Object.fromEntries(
      Object.entries(variables).map(([key, value]) => [
        key,
        readsLabel(formulaOf(key)) ? null : value,
      ]),
    ),
    label: isNamedByCopy ? null : label,
  };
}

const LABEL_OR_CALCULATED_KEY = /\bassignment\s*(\.\s*label\b|\[)/;

function namesLabel(value: unknown): boolean {
  if (typeof value === "string") return LABEL_OR_CALCULATED_KEY.test(fillPipes(value, () => ""));
  return typeof value === "object" && value !== null && Object.values(value).some(namesLabel);
}

/** Whether more than a piped text may read the label, so that an interview could go another way without it. */
export const mayRouteByLabel = memoizeWeakly((project: Project) => namesLabel(project));
