import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Size } from "@/components/gestures/geometry";
import { useTheme } from "@/contexts/theme-context";
import type { QuestionView } from "@/lib/engine";
import { tileOrder } from "@/lib/engine/question-types/stimuli/ad-puzzle";

/** Shades of the brand colour, which run across the board in diagonals. */
const SHADES = [0.9, 0.78, 0.66, 0.78];

interface PuzzleTilesProps {
  readonly question: QuestionView<"ad_puzzle">;
  readonly tilesShown: number;
  readonly size: Size;
  /** A pale tint alone, for the review. */
  readonly faint?: boolean;
}

/** The tiles that still cover the advert. The gaps are painted too, so nothing shows through. */
export function PuzzleTiles({ question, tilesShown, size, faint }: PuzzleTilesProps) {
  const { colors } = useTheme();
  const { rows, cols } = question.params;
  const width = size.width / cols;
  const height = size.height / rows;
  const tiles = tileOrder(question.seed, rows * cols)
    .slice(tilesShown)
    .map((tile) => ({ col: tile % cols, row: Math.floor(tile / cols) }));
  const outline = (some: typeof tiles) =>
    some
      .map(({ col, row }) => `M${col * width} ${row * height}h${width}v${height}h${-width}z`)
      .join("");

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...size} stroke={colors.page} strokeWidth={3}>
        <Path d={outline(tiles)} fill={colors.selected} />
        {!faint &&
          SHADES.map((shade, at) => (
            <Path
              key={at}
              d={outline(tiles.filter(({ col, row }) => (col + row) % SHADES.length === at))}
              fill={colors.accent}
              fillOpacity={shade}
            />
          ))}
      </Svg>
    </View>
  );
}
