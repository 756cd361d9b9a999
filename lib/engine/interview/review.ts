import { keyOf } from "../round-path";
import type { Project } from "../schema/project.schema";
import type { InterviewContent } from "./content.types";
import { pageContentView } from "./page-view";
import { goOn } from "./routing";
import { restoreState } from "./state";
import type { Slot } from "./state.types";
import type { PageContentView, ReviewView } from "./view.types";

/**
 * The stored answers, under their questions as the respondent saw them. `withTexts` adds the notes,
 * and the pages that were shown without a question.
 */
export function reviewInterview(
  project: Project,
  content: InterviewContent,
  { withTexts = false } = {},
): ReviewView {
  const state = restoreState(project, content);
  const unseen = new Set(content.answers.map((entry) => keyOf(entry.questionId, entry.round)));
  const shown = withTexts ? content.pageTimes : [];
  const unseenPages = new Set(shown.map(({ pageId, round }) => keyOf(pageId, round)));
  const pages: PageContentView[] = [];

  state.retracing = true;
  for (let hasEnded = false; !hasEnded && unseen.size + unseenPages.size > 0;) {
    const { length } = state.route;
    hasEnded = goOn(state).end !== undefined;
    for (const page of state.route.slice(length)) {
      const hasTexts = unseenPages.delete(page.key);
      const isNote = ({ live }: Slot) => hasTexts && live?.asked.type.takesNoAnswer === true;
      const view = pageContentView(page, (slot) => unseen.delete(slot.key) || isNote(slot));
      if (hasTexts || view.questions.length > 0) pages.push(view);
    }
  }
  return { language: state.language, pages };
}
