import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { fitInside, type Size } from "@/components/gestures/geometry";
import { useReveal } from "@/components/media/use-reveal";
import { maxWidth, space } from "@/constants/tokens";

import { useRoom } from "../../survey-context";

/** About what the question's text and a hint take above the stage. */
const HEADING_HEIGHT = 130;
const LEAST_HEIGHT = 200;
/** A phone held sideways has so little height that the controls go beside the picture. */
const LOW_ROOM = 320;
const SIDE_WIDTH = 250;

const PAGE_PADDING = space.xl + space.xxl;

/** What a stimulus can fill without making the page scroll. */
export function useStageRoom(): Size {
  const { width, height } = useRoom();
  return { width, height: height - PAGE_PADDING };
}

interface StageProps {
  /** The picture's width over its height. */
  readonly aspect: number;
  readonly controls: ReactNode;
  readonly controlsHeight: number;
  /** Nothing else is on the page, so it takes all of the room. */
  readonly alone?: boolean;
  /** A video is playing, so all of the stage should be in view. */
  readonly inUse?: boolean;
  readonly children: (size: Size) => ReactNode;
}

/** A picture as large as the screen allows while its controls stay in view. */
export function Stage({
  aspect,
  controls,
  controlsHeight,
  alone,
  inUse = false,
  children,
}: StageProps) {
  const room = useStageRoom();
  const view = useReveal(inUse);
  const beside = room.height < LOW_ROOM && room.width > 2 * SIDE_WIDTH;
  const spare = room.height - controlsHeight - space.lg - (alone ? 0 : HEADING_HEIGHT);
  const size = fitInside(
    aspect,
    beside
      ? { width: room.width - SIDE_WIDTH - space.lg, height: room.height }
      : { width: room.width, height: Math.max(LEAST_HEIGHT, spare) },
  );
  const controlsWidth = Math.min(room.width, Math.max(size.width, maxWidth.form));

  return (
    <View
      ref={view}
      collapsable={false}
      style={[styles.stage, beside && styles.beside, alone && { minHeight: room.height }]}
    >
      <View style={size}>{children(size)}</View>
      <View style={[styles.controls, beside ? styles.side : { width: controlsWidth }]}>
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: "center", justifyContent: "center", gap: space.lg },
  beside: { flexDirection: "row" },
  controls: { gap: space.sm },
  side: { flex: 1, maxWidth: maxWidth.form },
});
