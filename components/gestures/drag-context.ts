import { createContext, use } from "react";
import type { View } from "react-native";
import type { DerivedValue, SharedValue } from "react-native-reanimated";

import type { DropTarget } from "./drop-target";
import type { Point } from "./geometry";

export interface DraggedItem {
  readonly item: string;
  /** The top left of its draggable on the board. */
  readonly origin: Point;
}

export interface Drag {
  /** The draggable that is being dragged. A second finger cannot start another drag. */
  readonly holder: SharedValue<string | null>;
  readonly lifted: SharedValue<DraggedItem | null>;
  /** The dragged point, measured from the top left of that draggable, which does not move itself. */
  readonly reach: SharedValue<Point>;
  /** Where it would land now. */
  readonly over: DerivedValue<DropTarget | null>;
  /** The zone of `over`, for components that need not follow each move. */
  readonly zone: DerivedValue<string | null>;
  readonly addZone: (id: string, view: View) => () => void;
  readonly addItem: (item: string) => () => void;
  readonly lift: (item: string, source: View) => void;
  /** Null if the system cancelled the touch. */
  readonly drop: (item: string, reach: Point | null) => void;
}

export const DragContext = createContext<Drag | null>(null);

export function useDrag(): Drag {
  const drag = use(DragContext);
  if (!drag) throw new Error("Draggables and drop zones belong inside a DragBoard");
  return drag;
}
