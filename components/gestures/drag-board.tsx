import { useRef, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import { haptics } from "@/components/ui";

import { CarriedCopies } from "./carried-copies";
import { DragContext, type Drag, type DraggedItem } from "./drag-context";
import { findDropTarget, type DropTarget, type ZoneFrame } from "./drop-target";
import { centerOf, type Point } from "./geometry";
import { useLiftableItems } from "./use-liftable-items";
import { ZoneRevealer } from "./zone-revealer";

interface DragBoardProps {
  /** `from` is the zone that the item was lifted from. */
  readonly onDrop: (item: string, target: DropTarget, from: string | undefined) => void;
  /** What follows the finger, centred on the point where it would land. */
  readonly renderCarried: (item: string) => ReactNode;
  /** For zones that may run off the screen: resting on one scrolls it into sight. */
  readonly revealsZones?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

function frameWithin(view: View, parent: View) {
  const { x, y, width, height } = view.getBoundingClientRect();
  const origin = parent.getBoundingClientRect();
  return { x: x - origin.x, y: y - origin.y, width, height };
}

/**
 * Lets any `Draggable` inside it be dragged to any `DropZone` inside it. A copy is drawn above
 * everything else, so no parent clips or covers it. Each drag measures the zones again, since the
 * page may have scrolled.
 */
export function DragBoard(props: DragBoardProps) {
  const { renderCarried, revealsZones, style, children } = props;
  // A new function would give every draggable a new gesture after each drop.
  const onDrop = useLatestCallback(props.onDrop);
  const board = useRef<View>(null);
  const zones = useRef(new Map<string, View>());
  const { items, addItem } = useLiftableItems();
  const lifted = useSharedValue<DraggedItem | null>(null);
  const holder = useSharedValue<string | null>(null);
  const reach = useSharedValue<Point>({ x: 0, y: 0 });
  // Kept on both threads: after a quick flick the drop comes before the shared value is set.
  const measured = useRef<readonly ZoneFrame[]>([]);
  const liftedFrom = useRef<string>(undefined);
  const frames = useSharedValue<readonly ZoneFrame[]>([]);
  const over = useDerivedValue(() => findDropTarget(frames.get(), reach.get()));
  const zone = useDerivedValue(() => over.get()?.zone ?? null);

  const drag: Drag = {
    holder,
    lifted,
    reach,
    over,
    zone,
    addZone: (id, view) => {
      zones.current.set(id, view);
      return () => void zones.current.delete(id);
    },
    addItem,
    lift: (item, source) => {
      if (!board.current) return;
      measured.current = [...zones.current].map(([id, view]) => ({
        id,
        ...frameWithin(view, source),
      }));
      frames.set(measured.current);
      const origin = frameWithin(source, board.current);
      liftedFrom.current = findDropTarget(
        measured.current,
        centerOf({ ...origin, x: 0, y: 0 }),
      )?.zone;
      lifted.set({ item, origin });
      haptics.light();
    },
    drop: (item, point) => {
      const target = point && findDropTarget(measured.current, point);
      frames.set([]);
      lifted.set(null);
      if (target) onDrop(item, target, liftedFrom.current);
    },
  };

  return (
    <DragContext value={drag}>
      <View ref={board} collapsable={false} style={style}>
        {children}
        <CarriedCopies items={items} lifted={lifted} render={renderCarried} />
        {revealsZones && <ZoneRevealer zones={zones} />}
      </View>
    </DragContext>
  );
}
