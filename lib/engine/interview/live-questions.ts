import { findByCode } from "../lists/find-item";
import type { Item } from "../questionnaire/item";
import { isRecord, NONE } from "../records";
import { keyOf } from "../round-path";
import { roundsMeant } from "./rounds-meant";
import type { Context, LiveQuestion } from "./state.types";

/**
 * The question, if it is on the route. From outside its loop, one entry for each round on the
 * route.
 */
export function liveQuestions(context: Context, id: string): readonly LiveQuestion[] {
  const { state } = context;
  const placed = state.questionnaire.questions.get(id);
  if (placed?.page === context.page) state.reads += 1;
  if (!placed?.loop) {
    const live = state.live.get(id);
    return live ? [live] : NONE;
  }
  const lives: LiveQuestion[] = [];
  roundsMeant(context, placed.loop).forEach(({ path }) => {
    const live = state.live.get(keyOf(id, path));
    if (live) lives.push(live);
  });
  return lives;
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
  return Object.keys(value).filter((code) => value[code] !== asked.type.emptyRow);
}

export function chosenItems(live: Pick<LiveQuestion, "asked" | "value">): Item[] {
  const { options } = live.asked;
  return chosenCodes(live).flatMap((code) => findByCode(options, code) ?? []);
}
