import { questionType, type QuestionTypeName } from "../question-types";
import type {
  Asked,
  ExportColumn,
  ExportField,
  ExportTable,
  OptionView,
  ParamResolver,
} from "../question-types/question-type.types";
import type { Project } from "../schema/project.schema";
import type { Question } from "../schema/question.schema";
import { firstLanguage, translate } from "../text/languages";
import { fillPipes, plainTextOf, toRichText } from "../text/template";
import { toItem, type Item } from "./item";
import { createParamResolver } from "./param-resolver";
import { openQuestionnaire, type Questionnaire } from "./questionnaire";

/** A question with all that it may offer anyone, in the project's first language. */
export interface DescribedQuestion extends Asked {
  readonly type: QuestionTypeName;
  readonly options: readonly Item[];
  readonly columns: readonly Item[];
  /** Without markup. A piped value reads `[Q1]`. */
  readonly text: string;
  /** The rounds that its loop may have, or null outside a loop. */
  readonly rounds: readonly OptionView[] | null;
  readonly exportColumns: readonly ExportColumn[];
  readonly exportTable: ExportTable | undefined;
}

/** A split has `valueLabels`; a calculated variable has none. */
interface DescribedVariable extends Pick<ExportField, "label" | "valueLabels"> {
  readonly id: string;
}

const inBrackets = (expression: string) => `[${expression}]`;

function fixedResolver(project: Project): ParamResolver {
  const language = firstLanguage(project);
  return createParamResolver({
    text: (text) => fillPipes(translate(text, language, language), inBrackets),
  });
}

/** With no filter, no rotation, and no limit that an answer sets. */
export function askInFull({ project, candidates }: Questionnaire, question: Question) {
  const { id, required, imageFrom, mediaRefs } = question;
  const resolver = fixedResolver(project);
  return {
    id,
    required,
    options: candidates.options(question).map((item) => toItem(item, resolver)),
    columns: candidates.columns(question).map((item) => toItem(item, resolver)),
    mediaRefs: imageFrom ? [inBrackets(imageFrom), ...mediaRefs] : mediaRefs,
    params: questionType(question.type).resolve(question.params, resolver),
  };
}

/** What a project can collect, for exports and codebooks. */
export function describeProject(project: Project): {
  questions: DescribedQuestion[];
  variables: DescribedVariable[];
} {
  const questionnaire = openQuestionnaire(project);
  const resolver = fixedResolver(project);

  const questions = [...questionnaire.questions.values()].map(
    ({ question, loop }): DescribedQuestion => {
      const asked = askInFull(questionnaire, question);
      const type = questionType(question.type);
      const rounds = loop?.block.loop && questionnaire.candidates.rounds(loop.block.loop);
      return {
        ...asked,
        type: question.type,
        text: plainTextOf(toRichText(resolver.text(question.text), inBrackets)),
        rounds: rounds?.map((item) => toItem(item, resolver)) ?? null,
        exportColumns: type.exportColumns(asked),
        exportTable: type.exportTable?.(asked),
      };
    },
  );
  const splits = (project.splits ?? []).map(({ id, label = id, groups }) => ({
    id,
    label,
    valueLabels: groups.map((group) => ({
      code: group.code,
      label: resolver.text(group.label ?? group.code),
    })),
  }));
  const variables = (project.variables ?? []).map(({ id, label = id }) => ({ id, label }));
  return { questions, variables: [...splits, ...variables] };
}
