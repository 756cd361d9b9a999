import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Size } from "@/components/gestures/geometry";
import { Text } from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

import { boxStyle } from "../parts/box-style";
import { TENTHS } from "./area-backdrops";

/** The room beside each edge of the board for its words, where no item can cover them. */
export const AXIS_MARGIN = 28;
const TIP = 6;
const SMALL_BOARD = 280;

interface AxesProps {
  readonly size: Size;
  readonly left: string | undefined;
  readonly right: string | undefined;
}

export function Axes({ size, left, right }: AxesProps) {
  const { colors } = useTheme();
  const { width, height } = size;
  const [midX, midY] = [width / 2, height / 2];
  const grid = TENTHS.map((at) => `M${at * width} 0V${height}M0 ${at * height}H${width}`);
  const cross = [
    `M${TIP} ${midY}H${width - TIP}M${midX} ${TIP}V${height - TIP}`,
    `M${2 * TIP} ${midY - TIP}l${-TIP} ${TIP}l${TIP} ${TIP}`,
    `M${width - 2 * TIP} ${midY - TIP}l${TIP} ${TIP}l${-TIP} ${TIP}`,
    `M${midX - TIP} ${2 * TIP}l${TIP} ${-TIP}l${TIP} ${TIP}`,
    `M${midX - TIP} ${height - 2 * TIP}l${TIP} ${TIP}l${TIP} ${-TIP}`,
  ];
  // A square keeps its place when it is turned, and its top edge becomes a side.
  const side = (x: number, rotate: string) => [
    boxStyle({ x, y: 0, width: height, height }),
    { transform: [{ rotate }] },
  ];
  return (
    <View style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg {...size}>
        <Path d={grid.join("")} stroke={colors.controlOutline} strokeOpacity={0.16} />
        <Path
          d={cross.join("")}
          fill="none"
          stroke={colors.accent}
          strokeWidth={stroke.chosen}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={side(-AXIS_MARGIN, "-90deg")}>
        <AxisLabel text={left} board={size} />
      </View>
      <View style={side(width + AXIS_MARGIN - height, "90deg")}>
        <AxisLabel text={right} board={size} />
      </View>
    </View>
  );
}

export function AxisLabel({ text, board }: { readonly text?: string; readonly board: Size }) {
  const { ink, fill } = useTheme().colors.brand;
  if (!text) return null;
  return (
    <View style={[styles.label, { backgroundColor: fill }]}>
      <Text
        variant={board.width < SMALL_BOARD ? "pill" : "label"}
        center
        color={ink}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
  label: {
    alignSelf: "center",
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.field,
  },
});
