import { matches } from "../expressions/values";
import type { Item } from "../questionnaire/item";
import type { BlockPart } from "../questionnaire/outline";
import { keyOf } from "../round-path";
import { isRecord, NONE } from "../records";
import type { Context, LiveQuestion } from "./state.types";

/** The round in which a loop's question is meant here, or undefined for all of its rounds. */
function roundMeant(context: Context, loop: BlockPart): string | undefined {
  const { state, round, roundCode, gatheredRound } = context;
  if (roundCode === undefined) return round?.loop === loop ? round.item.code : gatheredRound;
  // As in a condition, the number 1 also finds the code "01".
  const named = state.rounds.get(loop)?.find(({ item }) => matches(item.code, roundCode));
  return named?.item.code ?? String(roundCode);
}

export function meansAllRounds(context: Context, id: string): boolean {
  const loop = context.state.questionnaire.questions.get(id)?.loop;
  return loop !== undefined && roundMeant(context, loop) === undefined;
}

/** The question if it is on the route; from outside its loop, each of its rounds that is. */
export function liveQuestions(context: Context, id: string): readonly LiveQuestion[] {
  const { state } = context;
  const placed = state.questionnaire.questions.get(id);
  if (placed?.page === context.page) state.reads += 1;
  const loop = placed?.loop;
  const round = loop && roundMeant(context, loop);
  if (loop && round === undefined) {
    const rounds = state.rounds.get(loop) ?? NONE;
    return rounds.flatMap(({ item }) => state.live.get(keyOf(id, item.code)) ?? []);
  }
  const live = state.live.get(keyOf(id, round));
  return live ? [live] : NONE;
}

/** The options that an answer chose, ranked, rated or gave points to. */
export function chosenCodes({
  asked,
  value,
}: Pick<LiveQuestion, "asked" | "value">): readonly string[] {
  const { kind } = asked.type;
  if (kind === "code" && typeof value === "string") return [value];
  if (kind === "codes" && Array.isArray(value)) return value;
  if (kind !== "byOption" || !isRecord(value)) return NONE;
  const isAllocation = asked.question.type === "point_allocation";
  return Object.keys(value).filter((code) => !isAllocation || value[code] !== 0);
}

export function chosenItems(live: Pick<LiveQuestion, "asked" | "value">): Item[] {
  const { options } = live.asked;
  return chosenCodes(live).flatMap((code) => options.find((item) => item.code === code) ?? []);
}
