import { questionType, type QuestionTypeName } from "../question-types";
import type {
  Asked,
  ExportColumn,
  ExportField,
  ExportTable,
  OptionView,
} from "../question-types/question-type.types";
import type { Project } from "../schema/project.schema";
import type { Question } from "../schema/question.schema";
import { firstLanguage, translate } from "../text/languages";
import { fillPipes, plainTextOf, toRichText } from "../text/template";
import type { Candidate } from "./candidates";
import { toItem, type Item } from "./item";
import { createParamResolver } from "./param-resolver";
import { openQuestionnaire, type Questionnaire } from "./questionnaire";

/** A question with all that it may offer anyone, in the project's first language. */
export interface DescribedQuestion extends Asked {
  readonly type: QuestionTypeName;
  readonly options: readonly Item[];
  readonly columns: readonly Item[];
  /** Without markup. */
  readonly text: string;
  /** The rounds that its loop may have, or null outside a loop. */
  readonly rounds: readonly OptionView[] | null;
  readonly exportColumns: readonly ExportColumn[];
  readonly exportTable: ExportTable | undefined;
}

/** A split or a calculated variable. */
interface DescribedVariable extends Pick<ExportField, "label" | "valueLabels"> {
  readonly id: string;
}

const inBrackets = (expression: string) => `[${expression}]`;

/** For readers, an `exportLabel` replaces its text, and a piped value reads "…" and not `[Q1]`. */
type Wording = "for readers" | "as written";

function fixedWording(project: Project, wording: Wording) {
  const language = firstLanguage(project);
  const isForReaders = wording === "for readers";
  const piped = isForReaders ? () => "…" : inBrackets;
  const resolver = createParamResolver({
    text: (text) => fillPipes(translate(text, language, language), piped),
  });

  function itemOf(candidate: Candidate): Item {
    const item = toItem(candidate, resolver);
    if (!isForReaders) return item;
    const isOnlyPiped = item.label.includes("…") && !/[\p{L}\d]/u.test(item.label);
    const label = candidate.exportLabel ?? (isOnlyPiped ? `Option ${item.code}` : item.label);
    return { ...item, label };
  }

  const textOf = ({ text, exportLabel }: Question) =>
    (isForReaders && exportLabel) || plainTextOf(toRichText(resolver.text(text), piped));
  return { resolver, itemOf, textOf };
}

/** With no filter, no rotation, and no limit that an answer sets. */
export function askInFull(
  { project, candidates }: Questionnaire,
  question: Question,
  wording: Wording = "as written",
) {
  const { id, required, imageFrom, mediaRefs } = question;
  const { resolver, itemOf } = fixedWording(project, wording);
  return {
    id,
    required,
    options: candidates.options(question).map(itemOf),
    columns: candidates.columns(question).map(itemOf),
    mediaRefs: imageFrom ? [inBrackets(imageFrom), ...mediaRefs] : mediaRefs,
    params: questionType(question.type).resolve(question.params, resolver),
  };
}

/** What a project can collect, for exports and codebooks. */
export function describeProject(
  project: Project,
  wording: Wording = "for readers",
): {
  questions: DescribedQuestion[];
  variables: DescribedVariable[];
} {
  const questionnaire = openQuestionnaire(project);
  const { resolver, itemOf, textOf } = fixedWording(project, wording);

  const questions = [...questionnaire.questions.values()].map(
    ({ question, loop }): DescribedQuestion => {
      const asked = askInFull(questionnaire, question, wording);
      const type = questionType(question.type);
      const rounds = loop?.block.loop && questionnaire.candidates.rounds(loop.block.loop);
      return {
        ...asked,
        type: question.type,
        text: textOf(question),
        rounds: rounds?.map(itemOf) ?? null,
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
  const variables = (project.variables ?? []).map(({ id, label = id, labels }) => ({
    id,
    label,
    valueLabels: labels?.map((value) => ({ code: value.code, label: resolver.text(value.label) })),
  }));
  return { questions, variables: [...splits, ...variables] };
}
