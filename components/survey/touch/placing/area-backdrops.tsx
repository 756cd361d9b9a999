import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Size } from "@/components/gestures/geometry";
import { radius, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

export const TENTHS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];

export function BlankBoard() {
  const { colors } = useTheme();
  const paint = { backgroundColor: colors.card, borderColor: colors.outline };
  return <View style={[StyleSheet.absoluteFill, styles.blank, paint]} />;
}

export function DottedBoard({ size }: { readonly size: Size }) {
  const { colors } = useTheme();
  const dots = TENTHS.flatMap((x) =>
    TENTHS.map((y) => `M${x * size.width} ${y * size.height}h0.1`),
  );
  return (
    <>
      <BlankBoard />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={dots.join("")}
          stroke={colors.controlOutline}
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  blank: { borderRadius: radius.card, borderWidth: stroke.card },
});
