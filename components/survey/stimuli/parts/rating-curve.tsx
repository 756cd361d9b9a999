import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { shareOf } from "@/components/gestures/scale-steps";
import { clockLength, clockTime } from "@/components/media/clock-time";
import { DirectionView, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { ParamsOf } from "@/lib/engine";
import { withSliderStep } from "@/lib/engine/question-types/stimuli/rating-scale";
import {
  SAMPLE_INTERVAL_MS,
  type RatingSample,
} from "@/lib/engine/question-types/stimuli/video-rating";

const HEIGHT = 150;
/** Half a label's height, so that the top and bottom grid lines align with their numbers. */
const INSET = 8;

interface RatingCurveProps {
  readonly samples: readonly RatingSample[];
  readonly scale: ParamsOf<"video_rating">;
}

/** The rating over the video's time. It begins where the slider was first touched. */
export function RatingCurve({ samples, scale }: RatingCurveProps) {
  const phrases = usePhrases();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const endMs = samples.at(-1)?.t || SAMPLE_INTERVAL_MS;

  const yOf = (share: number) => HEIGHT - INSET - share * (HEIGHT - 2 * INSET);
  const points = samples.flatMap(({ t, value }) =>
    value === null ? [] : { x: (t / endMs) * width, y: yOf(shareOf(value, withSliderStep(scale))) },
  );
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
  const rules = [0, 0.5, 1].map((share) => `M0 ${yOf(share)}H${width}`).join("");
  const labels = (...texts: (string | number)[]) =>
    texts.map((text, at) => (
      <Text key={at} variant="caption" muted tabular>
        {text}
      </Text>
    ));

  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={phrases("videoCurve")}
      style={styles.chart}
    >
      <View style={styles.ratings}>{labels(scale.max, scale.min)}</View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={HEIGHT}>
            <Path d={rules} stroke={colors.track} />
            {points[0] && (
              <>
                <Path
                  d={`${line}V${yOf(0)}H${points[0].x}z`}
                  fill={colors.selected}
                  fillOpacity={0.7}
                />
                <Path
                  d={line}
                  fill="none"
                  stroke={colors.accent}
                  strokeWidth={3}
                  strokeLinejoin="round"
                  strokeLinecap="round"
                />
              </>
            )}
          </Svg>
        </View>
        {labels(clockTime(0), clockLength(endMs))}
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: space.sm },
  ratings: { height: HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1, flexDirection: "row", justifyContent: "space-between", paddingTop: HEIGHT },
});
