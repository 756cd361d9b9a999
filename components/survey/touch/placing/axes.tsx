import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Size } from "@/components/gestures/geometry";
import { Text } from "@/components/ui";
import { linesOf } from "@/components/ui/text-width";
import { space, stroke, typography } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";

import { boxStyle } from "../parts/box-style";
import { TENTHS } from "./area-backdrops";

const TIP = 6;
const LARGEST_TEXT = 1.3;

/** The room that a label needs beside an edge of that length, so that it never lies on the board. */
export function useLabelMargin() {
  const scale = Math.min(useLayout().fontScale, LARGEST_TEXT);
  const { fontSize, lineHeight } = typography.label;
  return (text: string | undefined, length: number) =>
    text ? linesOf(text, fontSize * scale, length) * lineHeight * scale + space.xs : 0;
}

interface AxesProps {
  readonly size: Size;
  /** Of the room for the words at the sides. */
  readonly length: number;
  readonly left: string | undefined;
  readonly right: string | undefined;
}

export function Axes({ size, length, left, right }: AxesProps) {
  const { colors } = useTheme();
  const { width, height } = size;
  const labelMargin = useLabelMargin();
  const [midX, midY] = [width / 2, height / 2];
  const grid = TENTHS.map((at) => `M${at * width} 0V${height}M0 ${at * height}H${width}`);
  const cross = [
    `M${TIP} ${midY}H${width - TIP}M${midX} ${TIP}V${height - TIP}`,
    `M${2 * TIP} ${midY - TIP}l${-TIP} ${TIP}l${TIP} ${TIP}`,
    `M${width - 2 * TIP} ${midY - TIP}l${TIP} ${TIP}l${-TIP} ${TIP}`,
    `M${midX - TIP} ${2 * TIP}l${TIP} ${-TIP}l${TIP} ${TIP}`,
    `M${midX - TIP} ${height - 2 * TIP}l${TIP} ${TIP}l${TIP} ${-TIP}`,
  ];
  // Each label is laid out level around the middle of its margin, and then turned.
  const side = (x: number, margin: number, rotate: string) => [
    styles.side,
    boxStyle({
      x: x + (margin - length) / 2,
      y: (height - margin) / 2,
      width: length,
      height: margin,
    }),
    { transform: [{ rotate }] },
  ];
  const [leftMargin, rightMargin] = [labelMargin(left, length), labelMargin(right, length)];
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
      <View style={side(-leftMargin, leftMargin, "-90deg")}>
        <AxisLabel text={left} />
      </View>
      <View style={side(width, rightMargin, "90deg")}>
        <AxisLabel text={right} />
      </View>
    </View>
  );
}

export function AxisLabel({ text }: { readonly text?: string }) {
  const { link } = useTheme().colors;
  if (!text) return null;
  return (
    <Text variant="label" center color={link} maxFontSizeMultiplier={LARGEST_TEXT}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
  side: { justifyContent: "flex-end", paddingBottom: space.xs },
});
