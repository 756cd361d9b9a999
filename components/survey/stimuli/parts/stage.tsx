import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { clamp, fitInside, type Size } from "@/components/gestures/geometry";
import { useReveal } from "@/components/media/use-reveal";
import { maxWidth, space } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";

import { usePictureRef } from "./watched-stimulus";

/** About what the question's text and a hint take above the stage. */
const HEADING_HEIGHT = 130;
const LEAST_HEIGHT = 200;
const SIDE_WIDTH = { least: 250, shareOfRoom: 0.28 };
/** The controls go beside the picture when that makes it this much larger. */
const WORTH_MOVING = 1.15;

const PAGE_PADDING = space.xl + space.xxl;

/** What a stimulus can fill without making the page scroll. */
export function useStageRoom(): Size {
  const { width, height } = useRoom();
  return { width, height: height - PAGE_PADDING };
}

interface StageShape {
  /** The picture's width over its height. */
  readonly aspect: number;
  readonly controlsHeight: number;
  /** What the controls need beside the picture, if that is less than a slider does. */
  readonly controlsWidth?: number;
  /** Nothing else is on the page, so it takes all of the room. */
  readonly alone?: boolean;
}

/** The largest picture that keeps its controls in view, and whether they then stand beside it. */
export function useStageLayout({ aspect, controlsHeight, controlsWidth, alone }: StageShape) {
  const room = useStageRoom();
  const free = room.height - (alone ? 0 : HEADING_HEIGHT);
  const sideWidth =
    controlsWidth ?? Math.max(SIDE_WIDTH.least, room.width * SIDE_WIDTH.shareOfRoom);
  const above = fitInside(aspect, {
    width: room.width,
    height: Math.max(LEAST_HEIGHT, free - controlsHeight - space.lg),
  });
  const aside = fitInside(aspect, {
    width: room.width - sideWidth - space.xl,
    height: clamp(LEAST_HEIGHT, free, room.height),
  });
  const overflows = above.height + space.lg + controlsHeight > room.height;
  const beside =
    room.width > 2 * SIDE_WIDTH.least && (overflows || aside.width > above.width * WORTH_MOVING);
  return { size: beside ? aside : above, beside };
}

interface StageProps extends StageShape {
  readonly controls: ReactNode;
  /** It is being watched or handled, so all of the stage should be in view. */
  readonly inUse?: boolean;
  readonly children: (size: Size) => ReactNode;
}

export function Stage({ controls, inUse = false, children, ...shape }: StageProps) {
  const room = useStageRoom();
  const view = useReveal(inUse);
  const picture = usePictureRef();
  const { size, beside } = useStageLayout(shape);
  const controlsWidth = Math.min(room.width, Math.max(size.width, maxWidth.form));
  // On a phone held sideways, the question's text leaves only the top of the stage in sight.
  const cutShort = !shape.alone && size.height + HEADING_HEIGHT > room.height;

  return (
    <View
      ref={view}
      collapsable={false}
      style={[styles.stage, beside && styles.beside, shape.alone && { minHeight: room.height }]}
    >
      {/* A stage that has the page to itself cannot be scrolled away, not even while the device turns. */}
      <View ref={shape.alone ? undefined : picture} collapsable={false} style={size}>
        {children(size)}
      </View>
      <View
        style={[
          styles.controls,
          beside ? [styles.side, cutShort && styles.atTop] : { width: controlsWidth },
        ]}
      >
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", justifyContent: "center", gap: space.lg },
  beside: { flexDirection: "row", gap: space.xl },
  controls: { gap: space.sm },
  side: { flex: 1 },
  atTop: { alignSelf: "flex-start" },
});
