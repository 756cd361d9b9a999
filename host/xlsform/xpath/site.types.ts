import type { ChoiceList, ChoiceLists } from "../choice-lists";
import type { FormRow } from "../form-row";
import type { FormNode, FormTree } from "../form-tree";
import type { Formula } from "./formula";
import type { Warn } from "./operators";
import type { XPath } from "./parse-xpath";
import type { Value } from "./values";

/** The rows of the form that a path has reached. */
export interface Selection {
  /** Undefined for the form as a whole. */
  readonly node: FormNode | undefined;
  /** The repeats of which it means every round, outermost first. Of others it means the current one. */
  readonly open: readonly FormNode[];
  /** The positions of single rounds that it means instead. */
  readonly picks: readonly Formula[];
  readonly filter: Formula;
}

/** Where an expression stands. */
export interface Site {
  readonly tree: FormTree;
  readonly lists: ChoiceLists;
  /** The row that it belongs to, which is `current()`. */
  readonly node: FormNode | undefined;
  /** What `.` is, if not that row. */
  readonly here?: Selection;
  /** The repeat whose rounds a filter is judging, one by one. */
  readonly judging?: FormNode;
  /** The repeats whose rounds the expression around this one goes through. */
  readonly passing?: readonly FormNode[];
  /** Whether an earlier filter has taken rounds away, so that `position()` is no round's number. */
  readonly isRenumbered?: boolean;
  /** Whether this is an argument of `sum` or its like. */
  readonly isGathered?: boolean;
  /** Whether this stands in square brackets after a repeat. */
  readonly isInBrackets?: boolean;
  /** The choice that a filter is judging: any of the list, or the one in this row. */
  readonly choice?: { readonly list: ChoiceList; readonly row?: FormRow };
  /** Questions from this position on have not been asked yet. */
  readonly before: number;
  /** Raised to the position of the last question that the expression reads. */
  readonly reach: { order: number };
  readonly warn: Warn;
  /** A name for one call of `random()`, which stays the same when the form is converted again. */
  nextDraw(): string;
  translate(expression: XPath, site: Site): Value;
  /** The value of a row in its current round. */
  rowValue(node: FormNode, site: Site): Value;
}
