import type { Point } from "@/components/gestures/geometry";
import type { MarkColor } from "@/constants/mark-colors";

/** A spot on a picture. With a width and a height, it is the top left of an area. */
export interface PictureMark extends Point {
  readonly width?: number;
  readonly height?: number;
}

export interface MarkLook {
  readonly shape: "pin" | "hangingPin" | "disc";
  readonly color: MarkColor;
  /** Its pen's letter, where there are too many pens to tell by colour. */
  readonly letter?: string;
  /** What the mark says: its kind, or its comment. */
  readonly caption: string | undefined;
}
