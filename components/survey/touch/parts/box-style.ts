import type { Rect } from "@/components/gestures/geometry";

/** For the children of a left-to-right `DirectionView`. */
export const boxStyle = ({ x, y, width, height }: Rect) =>
  ({ position: "absolute", start: x, top: y, width, height }) as const;
