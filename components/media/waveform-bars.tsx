import Svg, { Path } from "react-native-svg";

const BAR_WIDTH = 3;
const BAR_PITCH = 6;

export const barsThatFit = (width: number) => Math.floor(width / BAR_PITCH);

interface WaveformBarsProps {
  /** One level from 0 to 1 for each bar. */
  readonly bars: readonly number[];
  readonly width: number;
  readonly height: number;
  /** The bars ahead of this index take the first colour, and the rest the second. */
  readonly splitAt: number;
  readonly colors: readonly [string, string];
}

/** Two paths in all, so that a meter redraws two nodes however many bars it has. */
export function WaveformBars({ bars, width, height, splitAt, colors }: WaveformBarsProps) {
  const strokes = bars.map((level, at) => {
    // Levels are logarithmic. Squaring them sets speech apart from the noise of a hall.
    const length = Math.max(0.1, level * level * (height - BAR_WIDTH));
    const x = ((at + 0.5) * width) / bars.length;
    return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  return (
    <Svg width={width} height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round">
      <Path d={strokes.slice(0, splitAt).join("")} stroke={colors[0]} />
      <Path d={strokes.slice(splitAt).join("")} stroke={colors[1]} />
    </Svg>
  );
}
