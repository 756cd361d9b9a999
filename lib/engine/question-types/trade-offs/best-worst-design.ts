import { shuffle, type Orderable } from "../../ordering/arrange";

/** A design is first made for the numbers 0, 1, 2 and so on, which stand for the options. */
type Sets = number[][];

/** Each set links `perSet` options, and all options must be linked to be put in one order. */
export const fewestSets = (options: number, perSet: number) =>
  Math.ceil((options - 1) / (perSet - 1));

// What speaks against putting an option in a set. Each outweighs all those after it.
const IN_THIS_SET = 1 << 29;
const IN_LAST_SET = 1 << 27;
const EACH_SHOWING = 1 << 17;
const ALREADY_LINKED = 1 << 13;
const EACH_MEETING_IN_THIS_SET = 1 << 6;
/** Takes options from each earlier set in turn, so that those of one set are not left over together. */
const EACH_FORMER_PARTNER_SHOWN = 1;

/** Joins the groups of a set's options into one. */
function link(groups: number[][], set: readonly number[]): void {
  const joined = new Array<number>().concat(...new Set(set.map((option) => groups[option] ?? [])));
  joined.forEach((option) => (groups[option] = joined));
}

function addTo(costs: number[], options: readonly number[], amount: number): void {
  options.forEach((option) => (costs[option] = (costs[option] ?? 0) + amount));
}

/**
 * Fills each set with the options shown least so far, and among those, with ones that are not yet
 * linked or have not met. Null if that leaves some options unlinked.
 */
function evenSets(options: number, perSet: number, count: number): Sets | null {
  const sets: Sets = [];
  const lastingCosts = new Array<number>(options).fill(0);
  const partners = lastingCosts.map((): number[] => []);
  const linked = lastingCosts.map((_, option) => [option]);
  const allLinked = () => linked[0]?.length === options;
  while (sets.length < count) {
    const last = sets.at(-1) ?? [];
    // With options for exactly two sets, the halves would never mix unless one stays on.
    const mixes = options === 2 * perSet && sets.length % 2 === 0;
    const staysOn = mixes ? last[(sets.length / 2) % perSet] : undefined;
    const costs = lastingCosts.slice();
    addTo(costs, last, IN_LAST_SET);

    const set: number[] = [];
    while (set.length < perSet) {
      const option = (set.length === 0 ? staysOn : undefined) ?? costs.indexOf(Math.min(...costs));
      set.push(option);
      costs[option] = IN_THIS_SET;
      if (!allLinked()) addTo(costs, linked[option] ?? [], ALREADY_LINKED);
      addTo(costs, partners[option] ?? [], EACH_MEETING_IN_THIS_SET);
      addTo(lastingCosts, partners[option] ?? [], EACH_FORMER_PARTNER_SHOWN);
    }
    addTo(lastingCosts, set, EACH_SHOWING);
    set.forEach((option) => partners[option]?.push(...set));
    if (!allLinked()) link(linked, set);
    sets.push(set);
  }
  return allLinked() ? sets : null;
}

/** For barely enough sets: a chain in which each overlaps the next, with neighbours shown apart. */
function chainedSets(options: number, perSet: number, count: number): Sets {
  const step = (options - perSet) / (count - 1);
  const chain = Array.from({ length: count }, (_, index) =>
    Array.from({ length: perSet }, (_, place) => Math.round(index * step) + place),
  );
  return [1, 0].flatMap((parity) => chain.filter((_, index) => index % 2 === parity));
}

/** Moves each option to a position that it has had least often. */
function spreadPositions(sets: Sets, options: number, perSet: number): Sets {
  const uses = new Int32Array(options * perSet);
  return sets.map((set) => {
    const placed: number[] = [];
    for (const option of set) {
      let best = 0;
      let fewest = Infinity;
      for (let position = 0; position < perSet; position++) {
        const used = uses[option * perSet + position] ?? 0;
        if (placed[position] !== undefined || used >= fewest) continue;
        best = position;
        fewest = used;
      }
      placed[best] = option;
      uses[option * perSet + best] = fewest + 1;
    }
    return placed;
  });
}

/**
 * The codes of each set, in the order shown. The seed decides which option takes which number, so
 * over many interviews every pair and every position is equally likely.
 */
export function designSets(
  options: readonly Orderable[],
  perSet: number,
  count: number,
  seed: number,
): string[][] {
  const codes = shuffle(options, seed).map(({ code }) => code);
  const sets = evenSets(codes.length, perSet, count) ?? chainedSets(codes.length, perSet, count);
  return spreadPositions(sets, codes.length, perSet).map((set) =>
    set.map((option) => codes[option] ?? ""),
  );
}
