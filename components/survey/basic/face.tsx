import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/contexts/theme-context";

interface FaceProps {
  /** From -1, unhappy, to 1, delighted. */
  readonly mood: number;
  readonly chosen: boolean;
  readonly size: number;
}

export function Face({ mood, chosen, size }: FaceProps) {
  const { colors } = useTheme();
  const ink = chosen ? colors.onFill : colors.textMuted;
  const corners = 32 - 3 * mood;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle
        cx={24}
        cy={24}
        r={22.5}
        fill={chosen ? colors.fill : colors.card}
        stroke={chosen ? colors.fillOutline : colors.controlOutline}
        strokeWidth={1.5}
      />
      <Circle cx={16.5} cy={19} r={2.4} fill={ink} />
      <Circle cx={31.5} cy={19} r={2.4} fill={ink} />
      <Path
        d={`M14.5 ${corners} Q24 ${corners + 13 * mood} 33.5 ${corners}`}
        fill="none"
        stroke={ink}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
