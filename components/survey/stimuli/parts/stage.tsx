import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { fitInside, type Size } from "@/components/gestures/geometry";
import { useReveal } from "@/components/media/use-reveal";
import { maxWidth, space } from "@/constants/tokens";
import { useRoom } from "@/contexts/survey-context";

import { usePictureRef } from "./watched-stimulus";

const LEAST_HEIGHT = 120;
const SIDE_WIDTH = { least: 220, shareOfRoom: 0.28 };
/** The controls go beside the picture when that makes it this much larger. */
const LEAST_GAIN_BESIDE = 1.15;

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
export function useStageLayout({ aspect, controlsHeight, controlsWidth }: StageShape) {
  const { width, height } = useRoom();
  const sideWidth = controlsWidth ?? Math.max(SIDE_WIDTH.least, width * SIDE_WIDTH.shareOfRoom);
  const above = fitInside(aspect, {
    width,
    height: Math.max(LEAST_HEIGHT, height - controlsHeight - space.sm),
  });
  const aside = fitInside(aspect, { width: width - sideWidth - space.lg, height });
  const beside = aside.width > above.width * LEAST_GAIN_BESIDE;
  return { size: beside ? aside : above, beside };
}

interface StageProps extends StageShape {
  readonly controls: ReactNode;
  /** It is being watched or handled, so all of the stage should be in view. */
  readonly inUse?: boolean;
  readonly children: (size: Size) => ReactNode;
}

export function Stage({ controls, inUse = false, children, ...shape }: StageProps) {
  const room = useRoom();
  const view = useReveal(inUse);
  const picture = usePictureRef();
  const { size, beside } = useStageLayout(shape);
  const controlsWidth = Math.min(room.width, Math.max(size.width, maxWidth.form));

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
      <View style={[styles.controls, beside ? styles.side : { width: controlsWidth }]}>
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", justifyContent: "center", gap: space.sm },
  beside: { flexDirection: "row", gap: space.lg },
  controls: { gap: space.xs },
  side: { flex: 1 },
});
