import type { ScrollView, View } from "react-native";

import { space } from "@/constants/tokens";
import { createSignal } from "@/utils/signal";

export type PageScroll = ReturnType<typeof createPageScroll>;

const MARGIN = space.lg;
/** Space above a row that is scrolled to, so that its grid's heading stays in view. */
const ROW_LEAD = 96;

const measure = (view: View) =>
  new Promise<{ top: number; height: number }>((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );

const refInto = (views: Map<string, View>) => (key: string) => (view: View | null) => {
  if (view) views.set(key, view);
  return () => void (views.get(key) === view && views.delete(key));
};

/** The scrolling of the runner's page, kept out of React's state so that it redraws no question. */
export function createPageScroll(animated: boolean) {
  const parts = new Map<string, View>();
  const questions = new Map<string, View>();
  const problems = new Map<string, View>();
  const messages = new Map<string, View>();
  const extent = { offset: 0, height: Infinity, contentHeight: 0 };
  const hasMore = createSignal(false);
  let scroller: Pick<ScrollView, "scrollTo" | "flashScrollIndicators"> | null = null;

  /** Where a view lies in the page, and which part of the page is in sight. */
  async function locate(view: View | null | undefined) {
    const [viewport, content] = [parts.get("viewport"), parts.get("content")];
    if (!view || !viewport || !content) return null;
    const [own, window, page] = await Promise.all([
      measure(view),
      measure(viewport),
      measure(content),
    ]);
    const top = own.top - page.top - MARGIN;
    const bottom = top + own.height + 2 * MARGIN;
    return { top, bottom, offset: window.top - page.top, inSight: window.height };
  }

  const scrollTo = (y: number) => scroller?.scrollTo({ y: Math.max(0, y), animated });

  async function reveal(view: View | null | undefined) {
    const place = await locate(view);
    if (place) scrollTo(Math.min(place.top, Math.max(place.offset, place.bottom - place.inSight)));
  }

  async function isInView(view: View | null | undefined): Promise<boolean> {
    const place = await locate(view);
    if (!place) return true;
    const [top, bottom] = [place.top + MARGIN, place.bottom - MARGIN];
    const shown = Math.min(bottom, place.offset + place.inSight) - Math.max(top, place.offset);
    return shown >= Math.min(bottom - top, place.inSight) / 2;
  }

  /** Follows the scroll view, whose height is the one that it has with no strip under it. */
  function track(change: Partial<typeof extent>) {
    const { offset, height, contentHeight } = Object.assign(extent, change);
    const more = contentHeight - offset - height > MARGIN;
    if (more !== hasMore.get()) hasMore.set(more);
  }

  return {
    setScroller: (view: typeof scroller) => void (scroller = view),
    setViewport: refInto(parts)("viewport"),
    setContent: refInto(parts)("content"),
    questionRef: refInto(questions),
    messageRef: refInto(messages),
    problemRef: refInto(problems),
    reveal: (view: View | null) => void reveal(view),
    flashBar: () => scroller?.flashScrollIndicators(),
    toTop() {
      scroller?.scrollTo({ y: 0, animated: false });
      // The height is still that of the page before, so "More below" waits for the new one.
      extent.offset = 0;
    },
    isInView,
    showsMessage: (questionKey: string) => isInView(messages.get(questionKey)),

    hasMore,
    track,

    /** Shows the whole question, or else its start or the row that is at fault. */
    async revealProblem(questionKey: string) {
      const question = questions.get(questionKey);
      const [whole, row] = await Promise.all([locate(question), locate(problems.get(questionKey))]);
      if (!whole || whole.bottom - whole.top <= whole.inSight) return reveal(question);
      const farDown = row && row.bottom - whole.top > whole.inSight;
      scrollTo(farDown ? row.top - ROW_LEAD : whole.top);
    },
  };
}
