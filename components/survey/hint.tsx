import { createContext, use, useLayoutEffect, type ReactNode } from "react";

import type { IconName } from "@/components/ui";
import { createSignal } from "@/utils/signal";

import type { LiveStatus } from "./status-pill";

export interface HintProps extends Partial<LiveStatus> {
  /** How to answer. */
  readonly text: string;
  readonly icon?: IconName;
  /** A button at the end of the line, such as Undo. */
  readonly button?: ReactNode;
  /** Takes the place of the words for a while. The line keeps its height, so no control moves. */
  readonly tools?: ReactNode;
}

/** A control hands these parts to its frame, which draws them where the screen has room. */
export const createFrameSlots = () => ({
  hint: createSignal<HintProps | null>(null),
  action: createSignal<ReactNode>(null),
});

export const FrameSlotsContext = createContext(createFrameSlots());

function useFilled<Content>(slot: { set(content: Content | null): void }, content: Content) {
  useLayoutEffect(() => {
    slot.set(content);
    return () => slot.set(null);
  }, [slot, content]);
}

/** The line under the question's text. A control has at most one. */
export function Hint(props: HintProps) {
  useFilled(use(FrameSlotsContext).hint, props);
  return null;
}

/** A button under the control, or under the text where that stands beside it. At most one. */
export function SideAction({ children }: { readonly children: ReactNode }) {
  useFilled(use(FrameSlotsContext).action, children);
  return null;
}
