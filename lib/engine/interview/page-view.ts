import { NONE, sameOr } from "../records";
import { roundsAround } from "./entered-rounds";
import { closePagesAbove, isSlotShown } from "./pages";
import { questionView } from "./question-view";
import { canGoBack, rosterView } from "./roster";
import { rosterProblem, rosterRoundAround } from "./roster-status";
import { goOn, mayLeaveTheOrder } from "./routing";
import type { Session } from "./session.types";
import type { Context, OpenPage, Slot } from "./state.types";
import type { PageContentView, PageView, QuestionView } from "./view.types";
import { picturesFrom, plainWording, richWording, roundName } from "./wording";

/** For an interview in which routing hid every page. */
const NO_PAGE: PageView = {
  id: "",
  key: "",
  round: null,
  outerRounds: NONE,
  roster: null,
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

function roundView(context: Context): PageContentView["round"] {
  if (!context.round) return null;
  const { item, number, count } = context.round;
  return { code: item.code, label: roundName(context, context.round), number, count };
}

export const ROUND_SEPARATOR = " › ";

/** The names of all the rounds that a page is in, as one line. */
export const roundTrail = ({ round, outerRounds }: PageContentView) =>
  round ? [...outerRounds, round.label].join(ROUND_SEPARATOR) : undefined;

export function pageContentView(open: OpenPage, include: (slot: Slot) => boolean): PageContentView {
  const { context } = open;
  const { page } = open.part;
  const pictures = page.mediaRefs ?? NONE;
  return {
    id: page.id,
    key: open.key,
    round: roundView(context),
    outerRounds: roundsAround(context.round?.outer).map((round) => roundName(context, round)),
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
  const hasPageAhead =
    page.part.last < state.questionnaire.lastCertainPage || rosterRoundAround(page);
  if ((hasPageAhead && !mayLeaveTheOrder(page)) || rosterProblem(page)) return false;
  const { length } = state.route;
  const { end } = goOn(state);
  closePagesAbove(state, length);
  return end === "complete";
}

export function pageView(session: Session): PageView {
  const { page, state, view: earlier, pageError } = session;
  if (!page) return NO_PAGE;
  if (earlier && !session.viewIsStale) return earlier;

  // A page's wording reads only earlier pages, so it cannot change while the page is open.
  const content = earlier ?? pageContentView(page, isSlotShown);
  const last = isLast(session, page);
  const { progress, round } = page.cursor;
  const hasLabel = round?.loop.block.loop?.label;
  session.viewIsStale = false;
  session.view = {
    id: content.id,
    key: content.key,
    // The round's name may come from an answer on this page.
    round: earlier && hasLabel ? sameOr(earlier.round, roundView(page.context)) : content.round,
    outerRounds: content.outerRounds,
    roster: earlier ? earlier.roster : rosterView(page),
    title: content.title,
    text: content.text,
    instruction: content.instruction,
    illustrations: content.illustrations,
    zoom: content.zoom,
    questions: earlier ? questionsOf(page, isSlotShown) : content.questions,
    progress: last ? Math.max(progress, 1 - 1 / state.route.length) : progress,
    canGoBack: earlier && !session.ending ? earlier.canGoBack : canGoBack(session, page),
    isLast: last,
    advance: session.advance && !last,
    timed: Boolean(page.part.page.minSec ?? page.part.page.maxSec),
    error:
      pageError && state.language.phrases(pageError, { count: page.part.roster?.block.loop?.min }),
  };
  return session.view;
}
