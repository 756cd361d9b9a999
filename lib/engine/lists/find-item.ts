import { barcodeKey } from "../barcodes";
import { memoizeWeakly } from "../memoize";
import type { Attributed } from "./attributes";

type Coded = { readonly code: string } & Attributed;

/** Up to this length, looking through a list is faster than indexing it. */
const SHORT_LIST = 24;

function placesBy(keysOf: (item: Coded) => string | undefined) {
  return memoizeWeakly((items: readonly Coded[]) => {
    const places = new Map<string | undefined, number>();
    items.forEach((item, place) => {
      const key = keysOf(item);
      if (!places.has(key)) places.set(key, place);
    });
    return places;
  });
}

const placesByCode = placesBy(({ code }) => code);
const placesByBarcode = placesBy((item) =>
  barcodeKey(String(item.attributes?.barcode || item.code)),
);

export function findByCode<Item extends Coded>(items: readonly Item[], code: string) {
  if (items.length > SHORT_LIST) return items[placesByCode(items).get(code) ?? -1];
  for (let at = 0; at < items.length; at++) if (items[at]?.code === code) return items[at];
  return undefined;
}

/** An item's barcode is its attribute `barcode`, or else its code. */
export function findByBarcode<Item extends Coded>(items: readonly Item[], barcode: string) {
  return items[placesByBarcode(items).get(barcodeKey(barcode)) ?? -1];
}
