import {
  describeProject,
  type DescribedQuestion,
  type OptionView,
  type Project,
} from "@/lib/engine";
import { scalarsOf } from "@/lib/engine/expressions/values";
import { forAssignment } from "@/lib/engine/lists/file-lists";
import { findByCode } from "@/lib/engine/lists/find-item";
import { memoize } from "@/lib/engine/memoize";
import { questionType } from "@/lib/engine/question-types";
import type { DescribedVariable } from "@/lib/engine/questionnaire/describe-project";
import { createParamResolver } from "@/lib/engine/questionnaire/param-resolver";
import { openQuestionnaire } from "@/lib/engine/questionnaire/questionnaire";
import { codesOfPath } from "@/lib/engine/round-path";
import type { Rotation } from "@/lib/engine/schema/fields.schema";
import type { Question } from "@/lib/engine/schema/question.schema";
import { firstLanguage, translate } from "@/lib/engine/text/languages";
import { fillPipes } from "@/lib/engine/text/template";

import type { NamedInterview } from "../../fieldwork/interview-facts";
import type { ListedAnswer } from "../../fieldwork/listed-orders";
import type { Counted, Part } from "./results.types";

export type ResultAnswer = Omit<ListedAnswer, "interviewId" | "answeredAt">;

/** All that the results may read of an interview. */
export interface Respondent extends Pick<
  NamedInterview,
  "contentHash" | "language" | "variables" | "assignment"
> {
  readonly answers: readonly ResultAnswer[];
}

/** A question or a variable, as one version of the questionnaire has it. */
export interface Subject {
  readonly id: string;
  readonly type: string;
  readonly text: string;
  readonly picture?: string;
  readonly options: readonly OptionView[];
  /** The items of its loop, if they are compared. The rounds of other loops are pooled. */
  readonly items?: readonly OptionView[];
  /** One respondent may be in the same column several times. */
  readonly isRepeated: boolean;
  partsIn(language?: string): readonly Part[];
  /** Undefined if the value is not one of this type. */
  read(answer: ResultAnswer, respondent: Respondent): Omit<Counted, "addText"> | undefined;
}

export const VARIABLE = "variable";
export const YES_OR_NO = [
  { code: "true", label: "Yes" },
  { code: "false", label: "No" },
];

const codesOf = (items: readonly { readonly code: string }[]) => items.map(({ code }) => code);

/** A scale may be shown backwards, but never shuffled. */
const isShuffled = (rotation?: Rotation) =>
  rotation === "random" || rotation === "cyclic" || rotation === "alphabetical";

function variableParts({ valueLabels }: DescribedVariable): Part[] {
  if (valueLabels)
    return [
      {
        kind: "choices",
        options: valueLabels,
        chosen: (value) => variableCodes(value, valueLabels),
      },
    ];
  // What it holds shows only in its values. A text is left out, as it is no result.
  return [
    { kind: "numbers", read: (value) => (typeof value === "number" ? value : undefined) },
    {
      kind: "choices",
      options: YES_OR_NO,
      chosen: (value) => (typeof value === "boolean" ? [String(value)] : []),
    },
  ];
}

/** As in the export, the labels of a yes or no may have the codes 1 and 0. */
export const variableCodes = (value: unknown, labels: readonly OptionView[]) =>
  [...new Set(scalarsOf(value))].map((one) =>
    String(typeof one === "boolean" && findByCode(labels, String(Number(one))) ? Number(one) : one),
  );

/** The questions of a version, and then its splits and variables. */
export function subjectsOf(project: Project): Subject[] {
  const { questions, variables, loops } = describeProject(project);
  const { candidates, questions: placed } = openQuestionnaire(project);
  const fallback = firstLanguage(project);
  const optionsById = new Map(questions.map(({ id, options }) => [id, options]));

  function inLoop(id: string | null): Pick<Subject, "items" | "isRepeated"> {
    const loop = loops.find((each) => each.id === id);
    if (!loop?.items) return { isRepeated: loop !== undefined };
    const origin = candidates.origin(loop.items as readonly object[]);
    if (origin && !origin.block.loop?.over) return { isRepeated: true };
    return { items: loop.items, isRepeated: loop.outer.length > 0 };
  }

  function pictureShown(
    { imageFrom, mediaRefs }: Question,
    items: Subject["items"],
    { round }: ResultAnswer,
    { answers }: Respondent,
  ) {
    if (!imageFrom) return mediaRefs[0];
    const path = codesOfPath(round);
    const options = optionsById.get(imageFrom);
    const isSource = (answer: ResultAnswer) =>
      answer.questionId === imageFrom &&
      codesOfPath(answer.round).every((code, at) => code === (path[at] ?? code));
    const codes = options ? scalarsOf(answers.find(isSource)?.value) : path.slice(-1);
    const shown = codes.map((code) => findByCode(options ?? items ?? [], String(code))?.imageRef);
    return shown.find(Boolean) ?? mediaRefs[0];
  }

  /** Options that stand for a roster's rounds read "Person 2", and not only "2". */
  function withRoundNames(items: DescribedQuestion["options"]) {
    const { itemName } = candidates.origin(items)?.block.loop ?? {};
    if (!itemName) return items;
    const name = translate(itemName, fallback, fallback);
    return items.map((item) =>
      item.fromLoop && item.label === item.code ? { ...item, label: `${name} ${item.code}` } : item,
    );
  }

  function ofQuestion(described: DescribedQuestion, question: Question): Subject {
    const type = questionType(described.type);
    const { id, text, options } = described;
    const loop = inLoop(described.loop);
    const [allOptions, allColumns] = [
      new Set(codesOf(options)),
      new Set(codesOf(described.columns)),
    ];
    const hasAssignedRows = options.some(({ fromFile }) => fromFile === "assigned");
    const order = {
      hasUnorderedOptions: isShuffled(question.rotate) || options.some(({ fromFile }) => fromFile),
      hasUnorderedColumns: isShuffled(question.rotateColumns),
    };
    // A respondent's number is no result, and a list of such names could identify people.
    const isIdentifier = question.namesInterview && options.length === 0;
    const inFirstLanguage = (isIdentifier ? [] : type.summary(described)).map((summary) => ({
      ...summary,
      ...order,
    }));

    /** Marks in a passage are places in the text of the respondent's language. */
    const partsIn = memoize((language: string) => {
      const resolver = createParamResolver({
        text: (written) => fillPipes(translate(written, language, fallback), () => "…"),
      });
      const translated = type.summary({
        ...described,
        params: type.resolve(question.params, resolver),
      });
      return inFirstLanguage.map((part, at) => (part.kind === "passage" && translated[at]) || part);
    });

    const assignedRows = ({ assignment }: Respondent) =>
      codesOf(
        openQuestionnaire(forAssignment(project, assignment?.id)).candidates.options(question),
      );

    return {
      ...{ id, text, options, type: described.type, picture: question.mediaRefs[0], ...loop },
      partsIn: (language = fallback) => partsIn(language),
      read(answer, respondent) {
        const parsed = type.value.safeParse(answer.value);
        if (!parsed.success) return undefined;
        return {
          value: parsed.data,
          options: answer.order ?? (hasAssignedRows ? assignedRows(respondent) : allOptions),
          columns: answer.columnOrder ?? allColumns,
          timingMs: answer.timingMs,
          picture: pictureShown(question, loop.items, answer, respondent),
        };
      },
    };
  }

  function ofVariable(variable: DescribedVariable): Subject {
    const parts = variableParts(variable);
    const options = variable.valueLabels ?? YES_OR_NO;
    const offered = new Set(codesOf(options));
    return {
      ...{
        id: variable.id,
        type: VARIABLE,
        text: variable.label,
        options,
        ...inLoop(variable.loop),
      },
      partsIn: () => parts,
      read: ({ value }) => ({ value, options: offered, columns: offered }),
    };
  }

  return [
    ...questions.flatMap((described) => {
      const question = placed.get(described.id)?.question;
      return question
        ? ofQuestion(
            {
              ...described,
              options: withRoundNames(described.options),
              columns: withRoundNames(described.columns),
            },
            question,
          )
        : [];
    }),
    ...variables.map(ofVariable),
  ];
}
