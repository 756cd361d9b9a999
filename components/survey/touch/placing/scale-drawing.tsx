import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { centerOf, type Size } from "@/components/gestures/geometry";
import { numberWidth, shareOf, ticksAlong, type Scale } from "@/components/gestures/scale-steps";
import { Text } from "@/components/ui";
import { space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useScaleText } from "@/hooks/use-number-text";

import { boxStyle } from "../parts/box-style";
import { BlankBoard } from "./area-backdrops";
import type { PlacedItem } from "./board.types";
import { pointOnLine, shareOnLine, type ScaleLine } from "./scale-layout";

const NUMBER_HEIGHT = 20;
/** Half the thickness of the line at its ends: it widens toward "more". */
const WEDGE = { low: 1.5, high: 6 };

export interface ScaleProps {
  readonly size: Size;
  readonly line: ScaleLine;
  readonly scale: Scale;
}

function wedgePath({ low, high, upright }: ScaleLine): string {
  const corner = (end: typeof low, by: number) =>
    upright ? `${end.x + by} ${end.y}` : `${end.x} ${end.y + by}`;
  const corners = [
    corner(low, WEDGE.low),
    corner(high, WEDGE.high),
    corner(high, -WEDGE.high),
    corner(low, -WEDGE.low),
  ];
  return `M${corners.join("L")}Z`;
}

export function ScaleDrawing({
  size,
  line,
  scale,
  stands,
}: ScaleProps & { stands: readonly PlacedItem[] }) {
  const { colors } = useTheme();
  const numberText = useScaleText();
  const { low, high, upright } = line;
  const length = Math.hypot(high.x - low.x, high.y - low.y);
  const ticks = ticksAlong(length, scale, upright ? NUMBER_HEIGHT : undefined).map((value) => ({
    value,
    ...pointOnLine(shareOf(value, scale), line),
  }));
  const onLeft = low.x < size.width / 2;
  const bands = ticks.flatMap(({ x, y }, index) => {
    const next = ticks[index + 1];
    if (!next || index % 2 === 1) return [];
    const far = upright ? `H${onLeft ? size.width : 0}V${next.y}` : `V0H${next.x}`;
    return `M${x} ${y}${far}L${next.x} ${next.y}Z`;
  });
  const feet = stands.map(({ item, point, box, letter }) => ({
    code: item.code,
    top: upright
      ? { x: onLeft ? box.x + 2 : box.x + box.width - 2, y: centerOf(box).y }
      : letter
        ? centerOf(box)
        : point,
    ...pointOnLine(shareOnLine(point, line), line),
  }));
  const number = { width: numberWidth(scale) + space.lg, height: NUMBER_HEIGHT };
  const numberAt = ({ x, y }: (typeof ticks)[number]) =>
    upright
      ? { x: onLeft ? x - number.width - 6 : x + 6, y: y - number.height / 2 }
      : { x: x - number.width / 2, y: y + 10 };

  return (
    <>
      <BlankBoard />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path d={bands.join("")} fill={colors.accent} fillOpacity={0.06} />
        <Path
          d={wedgePath(line)}
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {feet.map(({ code, top, x, y }) => (
          <Path
            key={code}
            d={`M${top.x} ${top.y}L${x} ${y}`}
            stroke={colors.accent}
            strokeWidth={stroke.chosen}
          />
        ))}
        {feet.map(({ code, x, y }) => (
          <Circle
            key={code}
            cx={x}
            cy={y}
            r={6}
            fill={colors.raised}
            stroke={colors.accent}
            strokeWidth={3}
          />
        ))}
      </Svg>
      {ticks.map((tick) => (
        <View
          aria-hidden
          key={tick.value}
          testID="scale-number"
          style={[boxStyle({ ...numberAt(tick), ...number }), styles.centered]}
        >
          <Text variant="pill" muted center tabular maxFontSizeMultiplier={1.2}>
            {numberText(tick.value)}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: "center", justifyContent: "center" } });
