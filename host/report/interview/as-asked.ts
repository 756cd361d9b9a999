import { sortBy } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";

import {
  contentOfSent,
  reviewInterview,
  type LanguageView,
  type OptionView,
  type PageContentView,
  type Project,
  type QuestionView,
} from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";
import { openQuestionnaire } from "@/lib/engine/questionnaire/questionnaire";
import { keyOf } from "@/lib/engine/round-path";
import { sentInterview } from "@/server/recount-record";

import type { NamedInterview } from "../../fieldwork/interview-facts";
import type { ListedAnswer } from "../../fieldwork/listed-orders";

export interface AskedInterview {
  readonly language: LanguageView;
  readonly pages: readonly PageContentView[];
  /** The answers that do not fit their questionnaire. They can only be shown as they are stored. */
  readonly unplaced: readonly ListedAnswer[];
}

function inOrder<Item extends OptionView>(items: readonly Item[], codes?: readonly string[]) {
  if (!codes) return items;
  const places = new Map(codes.map((code, place) => [code, place]));
  return sortBy(items, [({ code }) => places.get(code) ?? codes.length]);
}

/** Retraces an interview, which gives each question its language, its piped texts and its lists. */
export function asAsked(project: Project, interview: NamedInterview): AskedInterview {
  const { questions } = openQuestionnaire(project);
  const answers = interview.answers.filter(({ questionId, value }) => {
    const type = questions.get(questionId)?.question.type;
    return type && (value === null || questionType(type).value.safeParse(value).success);
  });
  const content = contentOfSent(project, sentInterview({ ...interview, answers }));
  const { language, pages } = reviewInterview(project, content, { withTexts: true });

  const stored = new Map(interview.answers.map((it) => [keyOf(it.questionId, it.round), it]));
  const placed = new Set<ListedAnswer>();
  function checked(view: QuestionView): QuestionView[] {
    const answer = stored.get(view.key);
    if (!answer) return [view];
    // The engine drops a code that it would not have offered. The page must never hide one.
    if (!isEqual(view.value, answer.value)) return [];
    placed.add(answer);
    const options = inOrder(view.options, answer.order);
    return [{ ...view, options, columns: inOrder(view.columns, answer.columnOrder) }];
  }

  return {
    language,
    pages: pages.map((page) => ({ ...page, questions: page.questions.flatMap(checked) })),
    unplaced: interview.answers.filter((answer) => !placed.has(answer)),
  };
}
