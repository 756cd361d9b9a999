import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";

import { useTheme } from "@/contexts/theme-context";

import { LarkShape } from "./lark";

const WIDTH = 240;
const HEIGHT = 132;
const GROUND = 128;

const STALKS = [
  { x: 34, height: 34, lean: -12 },
  { x: 48, height: 50, lean: -5 },
  { x: 190, height: 46, lean: 6 },
  { x: 205, height: 32, lean: 14 },
] as const;

function Stalk({ x, height, lean, color }: (typeof STALKS)[number] & { readonly color: string }) {
  return (
    <G transform={`translate(${x} ${GROUND}) rotate(${lean})`} fill={color}>
      <Path d={`M0 0V${-height}`} stroke={color} strokeWidth={2} />
      <Ellipse cy={-height - 2} rx={2.2} ry={5} />
      {[10, 18].flatMap((drop) =>
        [-38, 38].map((angle) => (
          <Ellipse
            key={`${drop} ${angle}`}
            transform={`translate(0 ${drop - height}) rotate(${angle})`}
            cy={-5.5}
            rx={2.2}
            ry={5}
          />
        )),
      )}
    </G>
  );
}

/** The lark singing in a field at sunrise. */
export function Meadow({ width }: { readonly width: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Path d={`M67 ${GROUND}A74 74 0 1 1 173 ${GROUND}Z`} fill={colors.accent} opacity={0.13} />
      <G opacity={0.45}>
        {STALKS.map((stalk) => (
          <Stalk key={stalk.x} {...stalk} color={colors.accent} />
        ))}
        <Path
          d={`M18 ${GROUND}H222M171 64q4 7 1 14M180 59q7 12 2 24`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle cx={9} cy={GROUND} r={1.5} fill={colors.accent} />
        <Circle cx={231} cy={GROUND} r={1.5} fill={colors.accent} />
      </G>
      <G transform="translate(72 40.5)">
        <LarkShape color={colors.accent} />
      </G>
    </Svg>
  );
}
