import { createRandom, type Random } from "../../ordering/random";
import {
  allowedCards,
  hasLevels,
  isProhibited,
  type Attribute,
  type Card,
  type CardRules,
} from "./conjoint-cards";

export interface ConjointPlan extends CardRules {
  readonly cards: number;
  readonly sets: number;
}

const SWAPS_PER_CARD = 100;

/** Deals an attribute's levels in shuffled passes, and avoids a level that the set already has. */
function deal({ code, levels }: Attribute, sets: readonly Card[][], random: Random): void {
  let pass: string[] = [];
  for (const set of sets) {
    for (const card of set) {
      if (pass.length === 0) pass = random.shuffle(levels.map((level) => level.code));
      const unused = pass.findIndex((level) => set.every((other) => other[code] !== level));
      card[code] = pass.splice(unused, 1).join();
    }
  }
}

const isFaulty = (card: Card, set: readonly Card[], rules: CardRules) =>
  isProhibited(card, rules) || set.some((other) => other !== card && hasLevels(other, card));

/** Swapping a level between two cards keeps the balance. A swap that adds a fault is taken back. */
function swapFaultsAway(sets: readonly Card[][], plan: ConjointPlan, random: Random): void {
  const faultsIn = (set: readonly Card[]) => set.filter((card) => isFaulty(card, set, plan));
  const waiting = [...sets];
  let swapsLeft = SWAPS_PER_CARD * plan.cards * plan.sets;

  for (let set = waiting.pop(); set && swapsLeft > 0; set = waiting.pop()) {
    const faults = faultsIn(set);
    if (faults.length === 0) continue;
    swapsLeft -= 1;
    // A swap within the set keeps its levels different, so most attempts stay there.
    const otherSet = random.int(0, 2) === 0 ? random.pick(sets) : set;
    const [card, other, { code }] = [
      random.pick(faults),
      random.pick(otherSet),
      random.pick(plan.attributes),
    ];
    const swap = () => ([card[code], other[code]] = [other[code] ?? "", card[code] ?? ""]);
    const before = faults.length + faultsIn(otherSet).length;
    swap();
    if (faultsIn(set).length + faultsIn(otherSet).length > before) swap();
    for (const changed of [set, otherSet]) if (!waiting.includes(changed)) waiting.unshift(changed);
  }
}

/** Where prohibitions allow no exact balance, a card is replaced by one with the levels shown least. */
function replaceFaults(sets: readonly Card[][], plan: ConjointPlan, random: Random): void {
  const all = sets.flat();
  function leastShownFirst({ code, levels }: Attribute): Attribute {
    const shown = (level: { code: string }) =>
      all.filter((card) => card[code] === level.code).length;
    return { code, levels: random.shuffle(levels).sort((a, b) => shown(a) - shown(b)) };
  }
  for (const set of sets) {
    const newCard = (rules: CardRules) =>
      allowedCards(rules, plan.cards).find((card) => !isFaulty(card, set, plan));
    for (const card of set) {
      if (!isFaulty(card, set, plan)) continue;
      // `check` has made sure that the search in the file's order finds enough cards.
      Object.assign(
        card,
        newCard({ ...plan, attributes: plan.attributes.map(leastShownFirst) }) ?? newCard(plan),
      );
    }
  }
}

/** The cards of each set, in the order shown. */
export function designCards(plan: ConjointPlan, seed: number): Card[][] {
  const random = createRandom(seed);
  const sets = Array.from({ length: plan.sets }, () =>
    Array.from({ length: plan.cards }, (): Card => ({})),
  );
  for (const attribute of plan.attributes) deal(attribute, sets.map(random.shuffle), random);
  swapFaultsAway(sets, plan, random);
  replaceFaults(sets, plan, random);
  return sets;
}
