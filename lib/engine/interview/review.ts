import { keyOf } from "../round-path";
import type { Project } from "../schema/project.schema";
import type { InterviewContent } from "./content.types";
import { pageContentView } from "./page-view";
import { goOn } from "./routing";
import { restoreState } from "./state";
import type { PageContentView, ReviewView } from "./view.types";

/** The stored answers, under their questions as the respondent saw them. */
export function reviewInterview(project: Project, content: InterviewContent): ReviewView {
  const state = restoreState(project, content);
  const unseen = new Set(content.answers.map((entry) => keyOf(entry.questionId, entry.round)));
  const pages: PageContentView[] = [];

  state.retracing = true;
  for (let hasEnded = false; !hasEnded && unseen.size > 0;) {
    const { length } = state.route;
    hasEnded = goOn(state).end !== undefined;
    for (const page of state.route.slice(length)) {
      pages.push(pageContentView(page, (slot) => unseen.delete(slot.key)));
    }
  }
  return { language: state.language, pages: pages.filter((page) => page.questions.length > 0) };
}
