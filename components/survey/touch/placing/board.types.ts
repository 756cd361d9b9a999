import type { ReactNode } from "react";

import type { Point, Rect, Size } from "@/components/gestures/geometry";
import type { OptionView } from "@/lib/engine";

/** An item on a board. All is measured from the board's top left, in every language. */
export interface PlacedItem {
  readonly item: OptionView;
  readonly box: Rect;
  /** The point that a drag carries. It is off the box's centre near an edge, or in a crowd. */
  readonly point: Point;
  /** The item and its place, for a screen reader. */
  readonly description: string;
  /** Its place alone, for the legend and the review. */
  readonly inWords: string;
  /** Its number on a scale, for its tile. */
  readonly value?: string;
  readonly badge?: string;
  /** Its picture and its name stand side by side. */
  readonly inRow?: boolean;
  /** Set when it is drawn as a small mark, because its name has no room. */
  readonly letter?: string;
}

/** What differs between the types that place items: a `Place` is a number or a spot. */
export interface Board<Place> {
  readonly size: Size;
  /** With its captions. */
  readonly outerSize: Size;
  /** How far the captions at its sides reach above and below it. */
  readonly overhang?: number;
  readonly tokenOf: (item: OptionView) => Size;
  readonly stands: readonly PlacedItem[];
  /** False while the board's shape is not known yet. */
  readonly ready: boolean;
  /** The one way that items move, on a scale. */
  readonly axis?: "x" | "y";
  readonly backdrop: ReactNode;
  readonly above?: ReactNode;
  readonly below?: ReactNode;
  readonly underlay?: ReactNode;
  /** Drawn over the items. `guide` moves with the aim line of a drag. */
  readonly overlay?: ReactNode;
  readonly guide?: ReactNode;
  /** Undefined if the item does not fit there. */
  readonly placeAt: (code: string, spot: Point) => Place | undefined;
  readonly nudged: (code: string, place: Place, direction: Point) => Place | undefined;
}
