import { takesPage } from "@/components/survey/question-table";
import type { LiveState } from "@/lib/services/interview/live-interview.types";

export const isTaken = ({ page }: LiveState) => page.questions.some(takesPage);

export const mayGoBack = (state: LiveState) =>
  state.ending === null && state.page.canGoBack && !isTaken(state);

export const mayGoOn = (state: LiveState) => !state.held && !isTaken(state);
