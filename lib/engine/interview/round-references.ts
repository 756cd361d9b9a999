import { hasAttribute } from "../lists/attributes";
import type { Selected } from "../questionnaire/item";
import { loopOf } from "../questionnaire/names";
import { NONE } from "../records";
import { chosenItems, liveQuestions } from "./live-questions";
import { roundsMeant } from "./rounds-meant";
import type { Context, InterviewState, Round } from "./state.types";

/** The round that an option or a loop's item stands for, if it came from `roundsOf`. */
export const roundBehind = (
  state: InterviewState,
  { loopKey, code }: Pick<Selected, "loopKey" | "code">,
) => (loopKey === undefined ? undefined : state.rounds.get(loopKey)?.get(code));

function roundsNamed(context: Context, name: string): readonly Round[] {
  const { state, round, option } = context;
  const { questions, loops } = state.questionnaire;
  const loop = loops.get(name);
  if (loop) return roundsMeant(context, loop).map((each) => roundBehind(state, each.item) ?? each);
  if (questions.has(name)) {
    const chosen = liveQuestions(context, name).flatMap(chosenItems);
    return chosen.flatMap((item) => roundBehind(state, item) ?? NONE);
  }
  if (name === "item" && round) return [roundBehind(state, round.item) ?? round];
  const judged = name === "option" && option && roundBehind(state, option);
  return judged ? [judged] : NONE;
}

/**
 * For `WHO.AGE` or `item.AGE`: where to read `AGE`, with one context for each round that `WHO`
 * stands for. It is empty for any other reference, and an item's own attribute wins.
 */
export function contextsBehind(context: Context, name: string, key: string): readonly Context[] {
  const { state, page, naming } = context;
  if (key !== "roundNumber" && !loopOf(state.questionnaire, key)) return NONE;
  return roundsNamed(context, name)
    .filter(({ loop }) => !itemsHaveAttribute(state, loop, key))
    .map((round) => ({ state, page, naming, round }));
}

function itemsHaveAttribute(
  { questionnaire }: InterviewState,
  { block }: Round["loop"],
  key: string,
) {
  const items = block.loop?.over ? questionnaire.candidates.rounds(block.loop) : NONE;
  return hasAttribute(items, key);
}
