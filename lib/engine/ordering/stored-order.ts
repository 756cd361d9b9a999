import { decode, encode } from "vlq";
import type { Orderable } from "./arrange";
import { inBaseOrder, type BaseOrder, type ListedItem } from "./base-order";

/** A longer list is packed. Up to here the codes stay readable in the database. */
const MOST_LISTED = 50;

/** No two items share a place, so a step of 0 is free to mean "repeat the last step". */
const REPEAT = 0;

/** docs/stored-interview.md describes this form. */
interface PackedOrder extends BaseOrder {
  /** In Base64 VLQ, the step from each shown item's place in the whole list to the next one's. */
  readonly steps: string;
}

/** Which items of a list were shown, and in which order. */
export type StoredOrder = readonly string[] | PackedOrder;

interface Places extends BaseOrder {
  readonly codes: readonly string[];
  readonly byCode: ReadonlyMap<string, number>;
}

/** Each round of a loop shows the same list in the same base order, so the last result is kept. */
const lastPlaces = new WeakMap<readonly ListedItem[], Places>();

function placesIn(all: readonly ListedItem[], { seed, language }: BaseOrder): Places {
  let places = lastPlaces.get(all);
  if (!places || places.seed !== seed || places.language !== language) {
    const codes = inBaseOrder(all, { seed, language });
    places = { seed, language, codes, byCode: new Map(codes.map((code, place) => [code, place])) };
    lastPlaces.set(all, places);
  }
  return places;
}

/** The result is exact with any base order. The closer that is to `shown`, the shorter it is. */
export function storeOrder(
  shown: readonly Orderable[],
  all: readonly ListedItem[],
  base: BaseOrder = {},
): StoredOrder {
  if (shown.length <= MOST_LISTED) return shown.map((item) => item.code);
  const { byCode } = placesIn(all, base);
  const runs: { step: number; repeats: number }[] = [];
  let last = -1;
  for (const { code } of shown) {
    const place = byCode.get(code);
    if (place === undefined) return shown.map((item) => item.code);
    const run = runs.at(-1);
    if (run?.step === place - last) run.repeats += 1;
    else runs.push({ step: place - last, repeats: 0 });
    last = place;
  }
  const steps = encode(
    runs.flatMap(({ step, repeats }) =>
      repeats > 2 ? [step, REPEAT, repeats] : Array<number>(repeats + 1).fill(step),
    ),
  );
  return { steps, ...base };
}

/** The codes as they were shown. Throws if a packed order is not of this list. */
export function shownCodes(order: StoredOrder, all: readonly ListedItem[]): readonly string[] {
  if (!("steps" in order)) return order;
  const { codes } = placesIn(all, order);
  const numbers = decode(order.steps).values();
  const shown: string[] = [];
  let [place, step] = [-1, 0];
  for (const number of numbers) {
    const times = number === REPEAT ? (numbers.next().value ?? 0) : 1;
    if (number !== REPEAT) step = number;
    for (let done = 0; done < times; done++) {
      const code = codes[(place += step)];
      if (code === undefined || shown.length === codes.length)
        throw new RangeError("an order does not fit its list");
      shown.push(code);
    }
  }
  return shown;
}
