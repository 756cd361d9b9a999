import { useState, type ReactNode } from "react";

import { useRoom } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import { Hint, SideAction } from "../../hint";
import type { LiveStatus } from "../../status-pill";
import { UndoButton } from "./undo-button";
import type { Undo } from "./use-undo";

interface TouchFrameProps extends LiveStatus {
  readonly hint: string;
  readonly undo: Undo;
  /** Buttons for the chosen item. */
  readonly tools?: ReactNode;
  readonly children: ReactNode;
}

/** Gives a touch question its hint, its count and Undo. */
export function TouchFrame({ hint, undo, tools, children, ...live }: TouchFrameProps) {
  const { besideText } = useRoom();
  // On arrival a screen reader is busy with the question itself.
  const [firstStatus] = useState(live.status);
  useAnnouncement(live.status === firstStatus ? null : live.status);
  return (
    <>
      <Hint
        {...live}
        icon="hand-left-outline"
        text={hint}
        button={<UndoButton {...undo} />}
        tools={!besideText && tools}
      />
      {besideText && tools ? <SideAction>{tools}</SideAction> : null}
      {children}
    </>
  );
}
