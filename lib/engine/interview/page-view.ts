import { NONE } from "../records";
import { previousPlace } from "./navigation";
import { closePagesAbove, isSlotShown } from "./pages";
import { questionView } from "./question-view";
import { goOn, mayLeaveTheOrder } from "./routing";
import type { Session } from "./session.types";
import type { OpenPage, Slot } from "./state.types";
import type { PageContentView, PageView, QuestionView } from "./view.types";
import { picturesFrom, plainWording, richWording } from "./wording";

/** For an interview in which routing hid every page. */
const NO_PAGE: PageView = {
  id: "",
  key: "",
  round: null,
  title: null,
  text: null,
  instruction: null,
  illustrations: NONE,
  zoom: false,
  questions: NONE,
  progress: 1,
  canGoBack: false,
  isLast: true,
  advance: false,
  timed: false,
  error: null,
};

function questionsOf({ shownOrder, context }: OpenPage, include: (slot: Slot) => boolean) {
  const questions: QuestionView[] = [];
  for (const slot of shownOrder) {
    if (slot.live && include(slot)) questions.push(questionView(context, slot, slot.live));
  }
  return questions;
}

export function pageContentView(open: OpenPage, include: (slot: Slot) => boolean): PageContentView {
  const { context } = open;
  const { page } = open.part;
  const { round } = context;
  const pictures = page.mediaRefs ?? NONE;
  return {
    id: page.id,
    key: open.key,
    round: round
      ? { code: round.item.code, label: round.item.label, number: round.number, count: round.count }
      : null,
    title: page.title ? plainWording(context, page.title) : null,
    text: page.text ? richWording(context, page.text) : null,
    instruction: page.instruction ? richWording(context, page.instruction) : null,
    illustrations: page.imageFrom
      ? [...picturesFrom(context, page.imageFrom), ...pictures]
      : pictures,
    zoom: page.zoom ?? false,
    questions: questionsOf(open, include),
  };
}

/** A screen-out does not count, or the button would give away which answer ends the interview. */
function isLast({ state, ending }: Session, page: OpenPage): boolean {
  if (ending) return ending.outcome === "complete";
  if (page.part.last < state.questionnaire.lastCertainPage && !mayLeaveTheOrder(page)) return false;
  const { length } = state.route;
  const { end } = goOn(state);
  closePagesAbove(state, length);
  return end === "complete";
}

export function pageView(session: Session): PageView {
  const { page, state, view: earlier, pageError } = session;
  if (!page) return NO_PAGE;
  if (earlier && !session.viewIsStale) return earlier;

  // A page's own wording reads only earlier pages, so it stands while the page is open.
  const content = earlier ?? pageContentView(page, isSlotShown);
  const last = isLast(session, page);
  const { progress } = page.cursor;
  session.viewIsStale = false;
  session.view = {
    id: content.id,
    key: content.key,
    round: content.round,
    title: content.title,
    text: content.text,
    instruction: content.instruction,
    illustrations: content.illustrations,
    zoom: content.zoom,
    questions: earlier ? questionsOf(page, isSlotShown) : content.questions,
    progress: last ? Math.max(progress, 1 - 1 / state.route.length) : progress,
    canGoBack: previousPlace(session) >= 0,
    isLast: last,
    advance: session.advance && !last,
    timed: Boolean(page.part.page.minSec ?? page.part.page.maxSec),
    error: pageError && state.language.phrases(pageError),
  };
  return session.view;
}
