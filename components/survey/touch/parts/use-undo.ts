import { useState } from "react";

import { isBlank } from "@/lib/engine/question-types/toolkit";
import { sameJson } from "@/lib/engine/records";

export interface Undo {
  /** The undo steps do not survive a pause, so then only starting over can be offered. */
  readonly offer: "undo" | "startOver" | null;
  readonly takeBack: () => void;
}

/** Gives an answer in steps that can be taken back. Changes in a row with one `run` are one step. */
export function useUndo<Value>(value: Value | null, onChange: (value: Value | null) => unknown) {
  const [steps, setSteps] = useState<readonly { before: Value | null; run?: string }[]>([]);
  const last = steps.at(-1);

  const change = (given: Value | null, run?: string) => {
    const next = isBlank(given) ? null : given;
    if (sameJson(next, value)) return;
    if (run === undefined || run !== last?.run) setSteps([...steps, { before: value, run }]);
    onChange(next);
  };

  const undo: Undo = {
    offer: last ? "undo" : value === null ? null : "startOver",
    takeBack: () => {
      if (!last) return change(null);
      setSteps(steps.slice(0, -1));
      onChange(last.before);
    },
  };
  return { change, undo };
}
