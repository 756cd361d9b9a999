import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Size } from "@/components/gestures/geometry";
import { Text } from "@/components/ui";
import { radius, space, stroke } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import type { ParamsOf } from "@/lib/engine";

const TENTHS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
const TIP = 6;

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

interface AxesProps {
  readonly size: Size;
  readonly axes: ParamsOf<"portfolio">["gridAxes"];
}

export function Axes({ size, axes }: AxesProps) {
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
  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path d={grid.join("")} stroke={colors.controlOutline} strokeOpacity={0.12} />
        <Path
          d={cross.join("")}
          fill="none"
          stroke={colors.accent}
          strokeWidth={stroke.chosen}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AxisLabel text={axes.y.high} place={styles.top} />
      <AxisLabel text={axes.x.low} place={styles.left} />
      <AxisLabel text={axes.x.high} place={styles.right} />
      <AxisLabel text={axes.y.low} place={styles.bottom} />
    </>
  );
}

function AxisLabel({ text, place }: { readonly text?: string; readonly place: ViewStyle }) {
  const { ink, fill } = useTheme().colors.brand;
  if (!text) return null;
  return (
    <View style={[styles.labelPlace, place]}>
      <View style={[styles.label, { backgroundColor: fill }]}>
        <Text variant="label" center color={ink} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { borderRadius: radius.card, borderWidth: stroke.card },
  labelPlace: { position: "absolute", alignItems: "center" },
  top: { top: 3 * TIP, start: "15%", end: "15%" },
  bottom: { bottom: 3 * TIP, start: "15%", end: "15%" },
  left: { top: "50%", marginTop: 10, start: TIP, width: "44%", alignItems: "flex-start" },
  right: { top: "50%", marginTop: 10, end: TIP, width: "44%", alignItems: "flex-end" },
  label: {
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.field,
  },
});
