import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { fromSpot, type Point, type Rect, type Size } from "@/components/gestures/geometry";
import { Text } from "@/components/ui";
import type { MarkColor } from "@/constants/mark-colors";
import { fixedColors } from "@/constants/palettes";
import { radius, target } from "@/constants/tokens";

import { boxStyle } from "../parts/box-style";
import type { MarkLook, PictureMark } from "./mark.types";

const SIDE = target.min;
const HEAD = 28;

/** Each outline in a box as large as a finger, with the point that marks the spot. */
const SHAPES = {
  pin: {
    outline: "M24 45C20 38 10 29 10 19a14 14 0 0 1 28 0C38 29 28 38 24 45Z",
    anchor: { x: 24, y: 45 },
    numberY: 19,
  },
  hangingPin: {
    outline: "M24 3C20 10 10 19 10 29a14 14 0 0 0 28 0C38 19 28 10 24 3Z",
    anchor: { x: 24, y: 3 },
    numberY: 29,
  },
  disc: {
    outline: "M10 24a14 14 0 0 1 28 0a14 14 0 0 1-28 0Z",
    anchor: { x: 24, y: 24 },
    numberY: 24,
  },
} as const;

/** Only a sign's round head takes touches, so that a tap right next to it sets another mark. */
const headOf = ({ shape }: MarkLook): Point => ({
  x: (SIDE - HEAD) / 2,
  y: SHAPES[shape].numberY - HEAD / 2,
});

/** The marked spot, from the top left of the head. */
export function anchorOf(look: MarkLook): Point {
  const { anchor } = SHAPES[look.shape];
  return { x: anchor.x - headOf(look).x, y: anchor.y - headOf(look).y };
}

export function signBox(mark: PictureMark, look: MarkLook, picture: Size): Rect {
  const point = fromSpot(mark, picture);
  const anchor = anchorOf(look);
  return { x: point.x - anchor.x, y: point.y - anchor.y, width: HEAD, height: HEAD };
}

export const signText = ({ letter = "" }: MarkLook, number: number) => `${letter}${number}`;

interface MarkSignProps {
  readonly look: MarkLook;
  readonly number: number;
  readonly chosen?: boolean;
  /** Centres the view on the spot that it marks, which dragging requires. */
  readonly carried?: boolean;
}

/** Edged in white and black, so that it shows on any picture. */
export function MarkSign({ look, number, chosen, carried }: MarkSignProps) {
  const { outline } = SHAPES[look.shape];
  const { solid, ink } = look.color;
  const head = headOf(look);
  return (
    <View style={[styles.head, carried && { top: HEAD / 2 - anchorOf(look).y }]}>
      <View style={boxStyle({ x: -head.x, y: -head.y, width: SIDE, height: SIDE })}>
        <Svg width={SIDE} height={SIDE}>
          {chosen && (
            <Circle
              cx={24}
              cy={24}
              r={22}
              fill={fixedColors.white}
              fillOpacity={0.6}
              stroke={solid}
              strokeWidth={2}
            />
          )}
          <Path
            d={outline}
            stroke={fixedColors.black}
            strokeOpacity={0.45}
            strokeWidth={5}
            strokeLinejoin="round"
          />
          <Path
            d={outline}
            fill={solid}
            stroke={fixedColors.white}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant={look.letter ? "pill" : "label"} center color={ink} maxFontSizeMultiplier={1.1}>
        {signText(look, number)}
      </Text>
    </View>
  );
}

interface MarkAreaProps {
  readonly mark: PictureMark;
  readonly color: MarkColor;
  readonly picture: Size;
}

export function MarkArea({ mark, color, picture }: MarkAreaProps) {
  if (mark.width === undefined || mark.height === undefined) return null;
  const size = { width: mark.width * picture.width, height: mark.height * picture.height };
  const paint = { backgroundColor: color.wash, borderColor: color.solid };
  return <View style={[boxStyle({ ...fromSpot(mark, picture), ...size }), styles.area, paint]} />;
}

const styles = StyleSheet.create({
  head: { width: HEAD, height: HEAD, justifyContent: "center" },
  area: {
    borderRadius: radius.small,
    borderWidth: 3,
    boxShadow: `0 0 0 2px ${fixedColors.white}, 0 0 0 3px ${fixedColors.scrim}`,
  },
});
