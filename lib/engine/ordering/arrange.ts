import type { Rotation } from "../schema/fields.schema";
import { fractionFor, seedFor } from "./random";

export interface Orderable {
  readonly code: string;
  readonly anchor?: boolean;
  readonly exclusive?: boolean;
}

export interface Ordering<Item> {
  readonly rotation: Rotation | undefined;
  readonly seed: number;
  /** For `alphabetical`. */
  readonly compare?: (a: Item, b: Item) => number;
}

/** Each item gets its own random number, so adding or hiding one never reorders the others. */
export function shuffle<Item extends Orderable>(items: readonly Item[], seed: number): Item[] {
  return items
    .map((item) => ({ item, lot: seedFor(seed, item.code) }))
    .sort((a, b) => a.lot - b.lot)
    .map((drawn) => drawn.item);
}

function rotate<Item extends Orderable>(
  items: Item[],
  { rotation, seed, compare }: Ordering<Item>,
) {
  switch (rotation) {
    case "random":
      return shuffle(items, seed);
    case "reverse":
      return items.reverse();
    case "flip":
      return fractionFor(seed, "flip") < 0.5 ? items : items.reverse();
    case "cyclic": {
      const start = Math.floor(fractionFor(seed, "cyclic") * items.length);
      return [...items.slice(start), ...items.slice(0, start)];
    }
    default:
      return compare ? items.sort(compare) : items;
  }
}

/** Rotates around the items that are anchored, and puts the exclusive ones last. */
export function arrange<Item extends Orderable>(
  items: readonly Item[],
  ordering: Ordering<Item>,
): readonly Item[] {
  if (!rotates(ordering.rotation)) return items;
  const free = items.filter((item) => !item.anchor && !item.exclusive);
  const arranged = rotate(free, ordering);
  if (free.length === items.length) return arranged;

  items.forEach((item, place) => {
    if (item.anchor && !item.exclusive) arranged.splice(place, 0, item);
  });
  return [...arranged, ...items.filter((item) => item.exclusive)];
}

export const rotates = (rotation: Rotation | undefined) =>
  rotation !== undefined && rotation !== "none";

/** Keeps each group together. A run of items with no group keeps its place among the groups. */
export function arrangeGroups<Item extends Orderable & { readonly group?: string }>(
  items: readonly Item[],
  within: Ordering<Item>,
  among: Ordering<Item>,
): readonly Item[] {
  const groups = new Map<string, { code: string; anchor: boolean; first: Item; items: Item[] }>();
  let looseRun = "";
  for (const item of items.filter(({ exclusive }) => !exclusive)) {
    if (item.group) looseRun = ` after ${item.code}`;
    const code = item.group ?? looseRun;
    const group = groups.get(code) ?? { code, anchor: !item.group, first: item, items: [] };
    group.items.push(item);
    groups.set(code, group);
  }
  const arranged = arrange([...groups.values()], {
    rotation: among.rotation,
    seed: among.seed,
    compare: (a, b) => among.compare?.(a.first, b.first) ?? 0,
  });
  return [
    ...arranged.flatMap((group) => arrange(group.items, within)),
    ...items.filter(({ exclusive }) => exclusive),
  ];
}

/** Puts the items that `model` also has into its order, and leaves the others where they are. */
export function arrangeLike<Item extends Orderable>(
  items: readonly Item[],
  model: readonly Orderable[],
): readonly Item[] {
  const movable = new Map(items.filter((item) => !item.exclusive).map((item) => [item.code, item]));
  const inOrder = model.flatMap(({ code }) => movable.get(code) ?? []);
  const shared = new Set(inOrder);
  let next = 0;
  return items.map((item) => (shared.has(item) ? (inOrder[next++] ?? item) : item));
}
