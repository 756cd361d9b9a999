import type { ColumnView, ParamResolver } from "../question-types/question-type.types";
import type { Candidate } from "./candidates";

export type Selected = Candidate & {
  /** The text that was typed for it, or its round's name. It is never read as a template. */
  readonly typed?: string;
  /** With `fromLoop`, the key of the loop that has its round, such as `trips[2]`. */
  readonly loopKey?: string;
};

/** An option, column or loop item in one respondent's words. */
export type Item = ColumnView &
  Omit<Candidate, keyof ColumnView> & {
    /** Set when its wording may differ from what was written. */
    readonly written?: Candidate;
  };

/** Whether choosing it ends the interview or jumps. */
export const jumpsOrEnds = (item: Item) => item.goTo !== undefined || item.end !== undefined;

export function toItem(candidate: Selected, resolver: ParamResolver): Item {
  return {
    written: candidate.typed ? undefined : candidate,
    ...candidate,
    label: candidate.typed ?? resolver.text(candidate.label),
    oppositeLabel: resolver.text(candidate.oppositeLabel),
    heading: candidate.exclusive ? undefined : resolver.text(candidate.heading),
    options: candidate.options?.map(({ code, label }) => ({ code, label: resolver.text(label) })),
    min: resolver.number(candidate.min),
    max: resolver.number(candidate.max),
    unit: resolver.text(candidate.unit),
  };
}
