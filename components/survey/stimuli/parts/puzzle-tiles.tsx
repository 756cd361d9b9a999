import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Size } from "@/components/gestures/geometry";
import { useTheme } from "@/contexts/theme-context";
import type { QuestionView } from "@/lib/engine";
import { tileOrder } from "@/lib/engine/question-types/stimuli/ad-puzzle";

interface PuzzleTilesProps {
  readonly question: QuestionView<"ad_puzzle">;
  readonly tilesShown: number;
  readonly size: Size;
}

/** The tiles that still cover the advert. Their joints are painted too, so nothing shows through. */
export function PuzzleTiles({ question, tilesShown, size }: PuzzleTilesProps) {
  const { colors } = useTheme();
  const { rows, cols } = question.params;
  const width = size.width / cols;
  const height = size.height / rows;
  const outlines = tileOrder(question.seed, rows * cols)
    .slice(tilesShown)
    .map((tile) => {
      const corner = `${(tile % cols) * width} ${Math.floor(tile / cols) * height}`;
      return `M${corner}h${width}v${height}h${-width}z`;
    });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <Path d={outlines.join("")} fill={colors.selected} stroke={colors.page} strokeWidth={3} />
      </Svg>
    </View>
  );
}
