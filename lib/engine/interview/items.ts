import { memoizeWeakly } from "../memoize";
import type { DrawOwner } from "../ordering/draws";
import { shownCodes, type StoredOrder } from "../ordering/stored-order";
import type { ParamResolver } from "../question-types/question-type.types";
import type { Candidate } from "../questionnaire/candidates";
import { createParamResolver } from "../questionnaire/param-resolver";
import { toItem, type Item, type Selected } from "../questionnaire/item";
import { NONE } from "../records";
import type { Selection } from "../schema/selection.schema";
import { hasPipes } from "../text/template";
import { calculate } from "./scope";
import { isOptionShown, select } from "./selections";
import type { Context } from "./state.types";
import { plainWording } from "./wording";

export function resolverFor(context: Context): ParamResolver {
  return createParamResolver({
    text: (text) => plainWording(context, text),
    calculate: (source) => calculate(context, source),
  });
}

/** Most options read the same for everyone, and are then shown as they were written. */
function isPlain(item: Selected): item is Selected & Item {
  const { label, heading } = item;
  if (typeof label !== "string" || item.typed) return false;
  // A file's cells hold no piped text, but the question may give its groups other headings.
  if (item.fromFile) return heading === item.group;
  return !(hasPipes(label) || item.showIf || heading || item.oppositeLabel || item.type);
}

const ifAllPlain = memoizeWeakly((items: readonly Candidate[]) =>
  items.every(isPlain) ? items : null,
);

export function isWholeList({ state }: Context, selection: Selection): boolean {
  const rules = state.questionnaire.candidates.rules(selection);
  return rules.list !== undefined && Object.keys(rules).length === 1;
}

export function toItems(context: Context, candidates: readonly Selected[]): readonly Item[] {
  if (candidates.every(isPlain)) return candidates;
  const resolver = resolverFor(context);
  return candidates.map((candidate) => toItem(candidate, resolver));
}

/** The items that a question offers now: first those from its selection, then its own. */
export function offeredItems(
  context: Context,
  candidates: readonly Candidate[],
  selection: Selection | undefined,
  owner: DrawOwner,
  shownBefore: StoredOrder = NONE,
): readonly Item[] {
  if (!selection && candidates.every(isPlain)) return candidates;
  // A long list keeps its identity, and with it the indexes that find and search its items.
  const whole = selection && isWholeList(context, selection) && ifAllPlain(candidates);
  if (whole) return whole;
  const count = selection ? context.state.questionnaire.candidates.selected(selection).length : 0;
  const kept = () => shownCodes(shownBefore, candidates);
  return toItems(context, [
    ...(selection ? select(context, selection, candidates.slice(0, count), owner, kept) : []),
    ...candidates.slice(count).filter((item) => isOptionShown(context, item)),
  ]);
}
