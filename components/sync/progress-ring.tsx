import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { Tone } from "@/constants/palette.types";
import { useTheme } from "@/contexts/theme-context";

interface ProgressRingProps {
  /** From 0 to 1. */
  readonly value: number;
  readonly size: number;
  readonly tone: Tone;
  readonly children: ReactNode;
}

/** A tinted disc whose rim fills clockwise from the top. */
export function ProgressRing({ value, size, tone, children }: ProgressRingProps) {
  const { ink, fill } = useTheme().colors[tone];
  const centre = size / 2;
  const strokeWidth = size / 14;
  const rim = { cx: centre, cy: centre, r: centre - strokeWidth / 2, stroke: ink, strokeWidth };
  const length = 2 * Math.PI * rim.r;
  return (
    <View>
      <Svg aria-hidden width={size} height={size}>
        <Circle cx={centre} cy={centre} r={centre} fill={fill} />
        <Circle {...rim} fill="none" strokeOpacity={0.16} />
        {value > 0 && (
          <Circle
            {...rim}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={[length * value, length * (1 - value)]}
            strokeDashoffset={length / 4}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: "center", justifyContent: "center" } });
