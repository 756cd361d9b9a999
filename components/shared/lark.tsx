import Svg, { G, Path } from "react-native-svg";

import { larkMark } from "@/constants/lark-mark";
import { useTheme } from "@/contexts/theme-context";

/** The mark, for use inside a larger drawing. */
export function LarkShape({ color }: { readonly color: string }) {
  return (
    <G>
      <Path d={larkMark.body} fill={color} fillRule="evenodd" />
      <Path
        d={larkMark.legs}
        fill="none"
        stroke={color}
        strokeWidth={larkMark.legWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function Lark({ size }: { readonly size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${larkMark.size} ${larkMark.size}`}>
      <LarkShape color={colors.accent} />
    </Svg>
  );
}
