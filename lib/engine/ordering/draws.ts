import { own } from "../records";
import type { Split } from "../schema/project.schema";
import { shuffle, type Orderable } from "./arrange";
import { fractionFor, seedFor } from "./random";

/** Every draw follows from these two, which are fixed when the interview begins. */
export interface DrawInputs {
  readonly seed: number;
  readonly balance: Readonly<Record<string, number>>;
}

export type DrawOwner = `${"options" | "columns" | "block" | "loop" | "split"}:${string}`;

export const balanceKey = (owner: DrawOwner, code: string) => `${owner}:${code}`;

const timesAsked = (inputs: DrawInputs, owner: DrawOwner, { code }: Orderable) =>
  own(inputs.balance, balanceKey(owner, code)) ?? 0;

/** The codes of the items that were already asked about. Called only if something must be left out. */
export type KeptCodes = () => readonly string[];

/** The first `count` items, in their order. No new item pushes out one that is to be kept. */
export function firstOf<Item extends Orderable>(
  items: readonly Item[],
  count: number,
  kept: KeptCodes,
): readonly Item[] {
  if (items.length <= count) return items;
  const codes = new Set(kept());
  const chosen = new Set(items.filter(({ code }) => codes.has(code)).slice(0, count));
  for (const item of items) {
    if (chosen.size === count) break;
    chosen.add(item);
  }
  return items.filter((item) => chosen.has(item));
}

/** Takes the first `pick` items of an order that is fixed for the interview, whatever the answers. */
export function drawSome<Item extends Orderable>(
  items: readonly Item[],
  { pick, pickBy }: { readonly pick?: number; readonly pickBy?: "random" | "least_asked" },
  owner: DrawOwner,
  inputs: DrawInputs,
  kept: KeptCodes,
): Set<Item> {
  const preferred = shuffle(items, seedFor(inputs.seed, `pick ${owner}`));
  if (pickBy === "least_asked") {
    preferred.sort((a, b) => timesAsked(inputs, owner, a) - timesAsked(inputs, owner, b));
  }
  return new Set(firstOf(preferred, pick ?? Infinity, kept));
}

export function drawGroup({ id, groups, even }: Split, inputs: DrawInputs) {
  const owner = `split:${id}` as const;
  if (even) {
    // Gives the interview to the group that is furthest behind its share (the Sainte-Laguë method).
    const load = (group: Split["groups"][number]) =>
      (timesAsked(inputs, owner, group) + 0.5) / (group.weight ?? 1);
    return shuffle(groups, seedFor(inputs.seed, owner)).sort((a, b) => load(a) - load(b))[0];
  }
  const total = groups.reduce((sum, group) => sum + (group.weight ?? 1), 0);
  let left = fractionFor(inputs.seed, owner) * total;
  return groups.find((group) => (left -= group.weight ?? 1) < 0);
}
