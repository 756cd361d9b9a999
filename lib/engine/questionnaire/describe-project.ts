import { memoize } from "../memoize";
import { questionType, type QuestionTypeName } from "../question-types";
import type { Asked, ExportField, OptionView } from "../question-types/question-type.types";
import type { Project } from "../schema/project.schema";
import type { Question } from "../schema/question.schema";
import { firstLanguage, translate } from "../text/languages";
import { fillPipes, plainTextOf, toRichText } from "../text/template";
import type { Candidate } from "./candidates";
import { toItem, type Item } from "./item";
import { exportShapeOf, isLongFileList, type ExportShape } from "./item-table";
import { isRoster, type BlockPart } from "./outline";
import { createParamResolver } from "./param-resolver";
import { openQuestionnaire, type Questionnaire } from "./questionnaire";

export interface DescribedLoop {
  readonly id: string;
  /** The ids of the loops around it, outermost first. */
  readonly outer: readonly string[];
  /** What its rounds may be about. Null if they are only numbered. */
  readonly items: readonly OptionView[] | null;
}

export interface Repeated {
  /** The id of the innermost loop around it. */
  readonly loop: string | null;
  /** The rounds that have columns of their own: none in rosters, inner loops and long lists, and null outside a loop. */
  readonly rounds: readonly OptionView[] | null;
}

/** A question with all that it may offer anyone, in the project's first language. */
export interface DescribedQuestion extends Asked, Repeated, ExportShape {
  readonly type: QuestionTypeName;
  readonly options: readonly Item[];
  readonly columns: readonly Item[];
  /** Without markup. */
  readonly text: string;
}

/** A split or a calculated variable. */
export interface DescribedVariable extends Pick<ExportField, "label" | "valueLabels">, Repeated {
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
  loops: DescribedLoop[];
} {
  const questionnaire = openQuestionnaire(project);
  const { resolver, itemOf, textOf } = fixedWording(project, wording);

  const { candidates, outline } = questionnaire;
  const itemsOf = memoize(({ block }: BlockPart) =>
    block.loop ? candidates.rounds(block.loop).map(itemOf) : [],
  );
  function repeatedBy(loop: BlockPart | undefined): Repeated {
    if (!loop) return { loop: null, rounds: null };
    const hasColumns =
      loop.loops.length === 1 &&
      !isLongFileList(itemsOf(loop)) &&
      !isRoster(candidates.origin(itemsOf(loop)) ?? loop);
    return { loop: loop.code, rounds: hasColumns ? itemsOf(loop) : [] };
  }

  const questions = [...questionnaire.questions.values()].map(
    ({ question, loop }): DescribedQuestion => {
      const asked = askInFull(questionnaire, question, wording);
      return {
        ...asked,
        type: question.type,
        text: textOf(question),
        ...repeatedBy(loop),
        ...exportShapeOf(questionType(question.type), asked),
      };
    },
  );
  const splits = (project.splits ?? []).map(({ id, label = id, groups }) => ({
    id,
    label,
    ...repeatedBy(undefined),
    valueLabels: groups.map((group) => ({
      code: group.code,
      label: resolver.text(group.label ?? group.code),
    })),
  }));
  const variables = [...questionnaire.variables.values()].map(
    ({ id, label = id, labels, loop }) => ({
      id,
      label,
      ...repeatedBy(loop),
      valueLabels: labels?.map((value) => ({
        code: value.code,
        label: resolver.text(value.label),
      })),
    }),
  );
  const loops = [...outline.blocksById.values()]
    .filter(({ block }) => block.loop)
    .map((part) => ({
      id: part.code,
      outer: part.loops.slice(0, -1).map(({ code }) => code),
      items: part.block.loop?.over ? itemsOf(part) : null,
    }));
  return { questions, variables: [...splits, ...variables], loops };
}
