import { arrange, rotates } from "../ordering/arrange";
import { seedFor } from "../ordering/random";
import type { ParamResolver } from "../question-types/question-type.types";
import type { PagePart } from "../questionnaire/outline";
import { keyOf } from "../round-path";
import type { Page } from "../schema/page.schema";
import { toLive } from "./answers";
import { leaveRoundsFrom } from "./entered-rounds";
import { askOrReuse } from "./fixed-questions";
import { resolverFor } from "./items";
import { holds } from "./scope";
import type { AskedQuestion, Context, Cursor, InterviewState, OpenPage, Slot } from "./state.types";

/** The size of a page's entry in `pageTimes`. */
const pageBytes = (key: string) => 26 + key.length;

function place(context: Context, slot: Slot, asked: AskedQuestion | null): void {
  const { state } = context;
  const live = asked && toLive(slot.key, context.round?.path, asked, state.given.get(slot.key));
  if (!live && !slot.live) return;

  state.bytes += (live?.bytes ?? 0) - (slot.live?.bytes ?? 0);
  if (live) state.live.set(slot.key, live);
  else state.live.delete(slot.key);
  if (state.calculated.size > 0) state.calculated.clear();
  slot.live = live;
  slot.stale = true;
}

function askAgain(context: Context, slot: Slot, resolver: ParamResolver): void {
  const { reads } = context.state;
  const asked = askOrReuse(context, slot.question, resolver);
  slot.dependent ||= context.state.reads !== reads;
  slot.worded = false;
  place(context, slot, asked);
}

/** Shows or hides a question as the answers now stand. One that stays as it is keeps its view. */
function update(context: Context, slot: Slot, resolver: ParamResolver): void {
  const { reads } = context.state;
  const isShown = holds(context, slot.question.showIf);
  slot.conditional ||= context.state.reads !== reads;
  if (!isShown) place(context, slot, null);
  else if (!slot.live || slot.dependent) askAgain(context, slot, resolver);
}

const jumpsOrEnds = ({ live }: Slot) => live?.asked.jumpsOrEnds;

function inShownOrder({ id, rotate }: Page, slots: readonly Slot[], seed: number): readonly Slot[] {
  if (!rotates(rotate)) return slots;
  const places = slots.map((slot) => ({
    code: slot.question.id,
    anchor: slot.question.anchor,
    slot,
  }));
  return arrange(places, { rotation: rotate, seed: seedFor(seed, `page:${id}`) }).map(
    ({ slot }) => slot,
  );
}

/** Puts a page on top of the route. */
export function openPage(state: InterviewState, part: PagePart, cursor: Cursor): OpenPage {
  const context = { state, page: part, round: cursor.round };
  const round = cursor.round?.path;
  const resolver = resolverFor(context);
  const slots = part.page.questions.map((question) => {
    const key = keyOf(question.id, round);
    const slot: Slot = {
      question,
      key,
      live: null,
      conditional: false,
      dependent: false,
      error: null,
      refusal: null,
      view: null,
      worded: false,
      stale: true,
    };
    update(context, slot, resolver);
    return slot;
  });
  const key = keyOf(part.code, round);
  const page = {
    part,
    key,
    cursor,
    context,
    slots,
    shownOrder: inShownOrder(part.page, slots, state.seed),
    jumpsOrEnds: slots.some(jumpsOrEnds),
    content: null,
  };
  state.bytes += pageBytes(key);
  state.route.push(page);
  return page;
}

export function hideQuestions(page: OpenPage): void {
  page.content = null;
  for (const slot of page.slots) place(page.context, slot, null);
}

/** Takes the top page off the route, and stays in its round. Its answers stay in `given`. */
export function closeTopPage(state: InterviewState): void {
  const page = state.route.pop();
  if (!page) return;
  hideQuestions(page);
  state.bytes -= pageBytes(page.key);
}

/** Takes pages, and the rounds that begin with them, off the route until it has this many. */
export function closePagesAbove(state: InterviewState, length: number): void {
  while (state.route.length > length) closeTopPage(state);
  leaveRoundsFrom(state, length);
}

/** Applies a changed answer, and works out again the page's later questions that read an answer. */
export function refreshFrom(page: OpenPage, changed: Slot): void {
  const { context, slots } = page;
  page.content = null;
  place(context, changed, changed.live?.asked ?? null);
  let resolver: ParamResolver | undefined;
  for (let at = slots.indexOf(changed) + 1; at < slots.length; at++) {
    const slot = slots[at];
    if (!slot?.conditional && !slot?.dependent) continue;
    update(context, slot, (resolver ??= resolverFor(context)));
    if (jumpsOrEnds(slot)) page.jumpsOrEnds = true;
  }
}

export const isSlotShown = ({ live }: Slot) =>
  live !== null && live.asked.standing?.source !== "auto";

export const hasOwnContent = ({ title, text, instruction, mediaRefs, imageFrom }: Page) =>
  Boolean(title || text || instruction || imageFrom || mediaRefs?.length);

/** A page that is not shown may still be on the route, for the questions that answered themselves. */
export function isPageShown({ slots, part }: OpenPage): boolean {
  return slots.length > 0
    ? slots.some(isSlotShown)
    : Boolean(part.roster) || hasOwnContent(part.page);
}
