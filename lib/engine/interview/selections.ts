import { matches } from "../expressions/values";
import { LIMITS } from "../limits";
import { memoize } from "../memoize";
import { toNumber } from "../numbers";
import { shuffle } from "../ordering/arrange";
import { drawSome, type DrawInputs, type DrawOwner, type KeptCodes } from "../ordering/draws";
import { seedFor } from "../ordering/random";
import { selectionSources, type Candidate } from "../questionnaire/candidates";
import type { Selected } from "../questionnaire/item";
import { isRecord, own } from "../records";
import type { Selection, SelectionRules } from "../schema/selection.schema";
import { withFocus } from "./aggregates";
import { chosenCodes, liveQuestions } from "./live-questions";
import { roundBehind } from "./round-references";
import { loopKeyMeant } from "./rounds-meant";
import { holds } from "./scope";
import type { Context, LiveQuestion } from "./state.types";
import { roundName } from "./wording";

const offeredCodes = (live: LiveQuestion) => live.asked.options.map((item) => item.code);

const rowOf = ({ value }: LiveQuestion, code: string) =>
  isRecord(value) ? own(value, code) : null;

/** Ties are broken at random, since the file's order would favour the same items every time. */
function bestFirst(live: LiveQuestion, seed: number): readonly string[] {
  if (Array.isArray(live.value)) return chosenCodes(live);
  const amounts = chosenCodes(live).map((code) => ({
    code,
    amount: toNumber(rowOf(live, code)) ?? 0,
  }));
  return shuffle(amounts, seedFor(seed, `ties ${live.asked.id}`))
    .sort((a, b) => b.amount - a.amount)
    .map(({ code }) => code);
}

/** An item must be in each of these sets. */
function requiredSets(context: Context, rules: SelectionRules): Set<string>[] {
  const sets: Set<string>[] = [];
  const within = (
    ids: readonly string[] | string | undefined,
    codes: (live: LiveQuestion) => readonly string[],
  ) => {
    if (ids)
      sets.push(new Set([ids].flat().flatMap((id) => liveQuestions(context, id).flatMap(codes))));
  };
  within(rules.chosenIn, chosenCodes);
  for (const id of rules.chosenInAll ?? []) within(id, chosenCodes);
  within(rules.shownIn, offeredCodes);
  within(rules.ratedIn, (live) =>
    chosenCodes(live).filter((code) => matches(rowOf(live, code), rules.ratings)),
  );
  within(rules.topOf, (live) => bestFirst(live, context.state.seed).slice(0, rules.top ?? 1));
  // With no other source, "not chosen" means offered in that question and not chosen.
  if (!rules.list && !rules.roundsOf && sets.length === 0) within(rules.notChosenIn, offeredCodes);
  return sets;
}

/** The text typed for an "other", in the question that has it or carried on from there. */
function typedFor(code: string, sources: readonly LiveQuestion[]): string | undefined {
  for (const { other, asked } of sources) {
    const carried = asked.options.find((item) => item.typedEarlier && item.code === code);
    const typed = own(other, code) ?? carried?.label;
    if (typed) return typed;
  }
  return undefined;
}

export const isOptionShown = (context: Context, option: Candidate) =>
  !option.showIf || holds({ ...context, option }, option.showIf);

/** Items that stand for rounds take their names and order. Those that have no round are left out. */
function withRounds(context: Context, items: readonly Candidate[]): readonly Selected[] {
  const { state } = context;
  if (!items.some((item) => item.fromLoop)) return items;
  const loopKeyOf = memoize((id: string) => {
    const loop = state.questionnaire.outline.blocksById.get(id);
    return { loopKey: loop && loopKeyMeant(context, loop) };
  });
  const present = items.flatMap((item): Selected | [] => {
    if (!item.fromLoop) return item;
    const placed = { ...item, ...loopKeyOf(item.fromLoop) };
    const round = roundBehind(state, placed);
    return round ? { ...placed, typed: roundName(context, round) } : [];
  });
  const placeOf = (item: Selected) => roundBehind(state, item)?.number ?? LIMITS.loopRounds + 1;
  return present.sort((a, b) => placeOf(a) - placeOf(b));
}

function judging(context: Context, option: Selected): Context {
  const round = roundBehind(context.state, option);
  return { ...(round ? withFocus(context, { kind: "judged", round }) : context), option };
}

/** Each outer round draws from its inner rounds by itself, so not everybody gets their second trip. */
const drawInputsFor = ({ state, round }: Context, rules: SelectionRules): DrawInputs =>
  rules.roundsOf && round
    ? { balance: state.balance, seed: seedFor(state.seed, round.key) }
    : state;

/** What a selection offers this respondent, in the file's order. */
export function select(
  context: Context,
  selection: Selection,
  from: readonly Candidate[],
  owner: DrawOwner,
  kept: KeptCodes,
): Selected[] {
  const rules = context.state.questionnaire.candidates.rules(selection);
  const livesOf = (ids: readonly string[] = []) => ids.flatMap((id) => liveQuestions(context, id));
  const sets = requiredSets(context, rules);
  const excluded = new Set(livesOf(rules.notChosenIn).flatMap(chosenCodes));
  const isAlways = (item: Candidate) => rules.always?.includes(item.code);
  const passes = (option: Candidate) =>
    !excluded.has(option.code) &&
    sets.every((codes) => codes.has(option.code)) &&
    (!rules.where || holds(judging(context, option), rules.where));

  const eligible: Selected[] = [];
  for (const item of withRounds(context, from)) {
    if (!(isAlways(item) || passes(item)) || !isOptionShown(context, item)) continue;
    const typed = item.typedEarlier && typedFor(item.code, livesOf(selectionSources(rules)));
    if (typed) eligible.push({ ...item, typed });
    else if (!item.typedEarlier) eligible.push(item);
  }
  if (rules.pick === undefined) return eligible;

  const isFixed = (item: Candidate) => item.exclusive || item.other || isAlways(item);
  const drawn = drawSome(
    eligible.filter((item) => !isFixed(item)),
    rules,
    owner,
    drawInputsFor(context, rules),
    kept,
  );
  return eligible.filter((item) => isFixed(item) || drawn.has(item));
}
