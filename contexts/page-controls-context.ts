import { createContext, use, useEffect, useEffectEvent } from "react";
import type { View } from "react-native";

import type { Finisher } from "@/lib/services/interview/live-interview.types";

/** What a question may ask of the page that it is on. It never changes, so it redraws nothing. */
export interface PageControls {
  /** Each of these two returns a function that undoes it. */
  readonly holdNext: () => () => void;
  readonly beforeLeaving: (finish: Finisher) => () => void;
  /** Scrolls just far enough to show the view. */
  readonly reveal: (view: View | null) => void;
  /** Whether at least half of the view is scrolled into view. */
  readonly isInView: (view: View | null) => Promise<boolean>;
  /** A ref for the part of a question that a refused Next should scroll to, such as a row. */
  readonly problemRef: (questionKey: string) => (view: View | null) => () => void;
}

const nothing = () => undefined;

/** The review has no page to control. */
export const PageControlsContext = createContext<PageControls>({
  holdNext: () => nothing,
  beforeLeaving: () => nothing,
  reveal: nothing,
  isInView: async () => true,
  problemRef: () => () => nothing,
});

export function usePageControls(): PageControls {
  return use(PageControlsContext);
}

/** Disables Next while a stimulus runs. */
export function useHoldNext(held: boolean): void {
  const { holdNext } = usePageControls();
  useEffect(() => (held ? holdNext() : undefined), [held, holdNext]);
}

/** Awaited before Next, Back, Pause, breaking off or the page's time limit, ahead of the checks. */
export function useBeforeLeaving(finish: Finisher): void {
  const { beforeLeaving } = usePageControls();
  const finishNow = useEffectEvent(finish);
  useEffect(() => beforeLeaving(() => finishNow()), [beforeLeaving]);
}
