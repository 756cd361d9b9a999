import { jumpsOrEnds, type Item } from "../questionnaire/item";
import { findPart, type Part } from "../questionnaire/outline";
import { NONE } from "../records";
import type { Option } from "../schema/option.schema";
import { closedRoundsAround, isClosed } from "./entered-rounds";
import { chosenItems } from "./live-questions";
import { closePagesAbove, hideQuestions, isPageShown } from "./pages";
import { isRosterPageDone } from "./roster-status";
import { holds } from "./scope";
import type { InterviewState, OpenPage } from "./state.types";
import { openNextPage } from "./walk";

export type EndKind = NonNullable<Option["end"]>;

/** Where Next leads. `by` is the page that ended the interview ahead of its last page. */
export type Destination =
  | { readonly page: OpenPage; readonly end?: undefined; readonly by?: undefined }
  | { readonly page?: undefined; readonly end: EndKind; readonly by?: OpenPage };

/** The chosen options of a page that end the interview or jump. */
function steeringChoices(page: OpenPage): readonly Item[] {
  if (!page.jumpsOrEnds) return NONE;
  return page.slots.flatMap(({ live }) =>
    live?.asked.jumpsOrEnds ? chosenItems(live).filter(jumpsOrEnds) : [],
  );
}

const ends = (choices: readonly Item[], end: EndKind) => choices.some((item) => item.end === end);

export const refusesConsent = (page: OpenPage) => ends(steeringChoices(page), "no_consent");

/** Whether anything but the order of the pages may decide what follows this one. */
export function mayLeaveTheOrder(open: OpenPage): boolean {
  const { endIf, jumps } = open.part.page;
  return Boolean(endIf ?? jumps) || steeringChoices(open).length > 0;
}

function endAfter({ context, part: { page } }: OpenPage, choices: readonly Item[]): EndKind | null {
  if (ends(choices, "no_consent")) return "no_consent";
  if (ends(choices, "screened_out") || (page.screenOutIf && holds(context, page.screenOutIf))) {
    return "screened_out";
  }
  return ends(choices, "complete") || (page.endIf && holds(context, page.endIf))
    ? "complete"
    : null;
}

function jumpAfter({ context, part }: OpenPage, choices: readonly Item[]): Part | undefined {
  const to =
    choices.find((item) => item.goTo)?.goTo ??
    part.page.jumps?.find((jump) => holds(context, jump.if))?.to;
  return to === undefined ? undefined : findPart(context.state.questionnaire.outline, to);
}

/** A page of a closed round cannot refuse or end anything unseen, so it marks its round instead. */
function passUnseen(page: OpenPage): void {
  const { state, round } = page.context;
  const isShown = isPageShown(page);
  if ((isShown && !isRosterPageDone(page)) || endAfter(page, steeringChoices(page))) {
    for (const closed of closedRoundsAround(state, round)) closed.unfinished = true;
  }
  if (isShown && !state.rosterPages.has(page.key)) hideQuestions(page);
}

/** Follows the routing from the top of the route to the next page that is shown, and opens it. */
export function goOn(state: InterviewState): Destination {
  for (;;) {
    const from = state.route.at(-1);
    const choices = from ? steeringChoices(from) : [];
    const end = from && !isClosed(state, from.context.round) && endAfter(from, choices);
    if (end) return { end, by: from };

    const page = openNextPage(state, from && jumpAfter(from, choices));
    if (!page) return { end: "complete" };
    if (isClosed(state, page.context.round)) passUnseen(page);
    else if (isPageShown(page)) return { page };
  }
}

/** Goes on through pages that were shown before, as far as `until`. Returns the page it stops on. */
export function retrace(
  state: InterviewState,
  wasShown: (page: OpenPage) => boolean,
  until?: string,
): OpenPage | undefined {
  let current = state.route.at(-1);
  state.retracing = true;
  while (!current || current.key !== until) {
    const { length } = state.route;
    const { page } = goOn(state);
    if (!page || (current && !wasShown(page))) {
      closePagesAbove(state, length);
      break;
    }
    current = page;
  }
  state.retracing = false;
  return current;
}
