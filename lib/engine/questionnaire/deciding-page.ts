import type { Expression } from "../expressions/expression.types";
import { rotates } from "../ordering/arrange";
import { dependenciesOf } from "./dependencies";
import { blocksAround, type Part } from "./outline";
import type { Questionnaire } from "./questionnaire";

const decidedAfter = new WeakMap<Expression, number>();

/** A page in a block that rotates or repeats is certain to be passed only at the block's end. */
function lastPageWith(part: Part): number {
  const mixed = blocksAround(part).filter(({ block }) => block.loop || rotates(block.rotate));
  return (mixed.at(-1) ?? part).last;
}

/**
 * The last page that a cell or a variable must wait for. Judged earlier, `Q1 != 1` would always
 * hold.
 */
export function decidingPage(questionnaire: Questionnaire, source: string): number {
  const expression = questionnaire.parse(source);
  let last = decidedAfter.get(expression);
  if (last === undefined) {
    const { questions, loops } = dependenciesOf(questionnaire, expression);
    const parts = [...[...questions].map(({ page }) => page), ...loops];
    last = parts.reduce((latest, part) => Math.max(latest, lastPageWith(part)), 0);
    decidedAfter.set(expression, last);
  }
  return last;
}
