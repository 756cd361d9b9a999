import { StyleSheet, View } from "react-native";

import {
  boxAround,
  centerOf,
  fromSpot,
  shiftSpot,
  type Point,
} from "@/components/gestures/geometry";
import { radius, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { own, type QuestionView } from "@/lib/engine";

import { boxStyle } from "../parts/box-style";
import { describeSpot } from "../parts/describe-spot";
import { NUDGE } from "../parts/nudge-bar";
import { tokenSizes } from "../parts/token-size";
import type { Canvas } from "../parts/use-canvas";
import type { Board, Stand } from "./board.types";

const DOT = 12;
/** Of an item's size. Nearer to its middle, a dot would only lie on its name. */
const DOT_FROM = 0.33;

export function useAreaBoard(
  { options, value }: QuestionView<"mapping" | "portfolio">,
  { size, state }: Canvas,
): Omit<Board<Point>, "backdrop" | "outerSize"> {
  const phrases = usePhrases();
  const tokenOf = tokenSizes(options, size);
  const stands = options.flatMap((item) => {
    const spot = own(value, item.code);
    if (!spot) return [];
    const point = fromSpot(spot, size);
    const description = describeSpot(phrases, item.label, spot);
    return { item, point, box: boxAround(point, tokenOf(item), size), description };
  });
  return {
    size,
    tokenOf,
    stands,
    ready: state === "ready",
    overlay: stands.map((stand) => <EdgeDot key={stand.item.code} stand={stand} />),
    placeAt: (_code, spot) => spot,
    nudged: (_code, spot, direction) => shiftSpot(spot, direction, NUDGE),
  };
}

/** An item stays whole on the board, so near an edge a dot shows the spot that counts. */
function EdgeDot({ stand: { box, point } }: { readonly stand: Stand }) {
  const { colors } = useTheme();
  const center = centerOf(box);
  const offCenter = Math.max(
    Math.abs(point.x - center.x) / box.width,
    Math.abs(point.y - center.y) / box.height,
  );
  if (offCenter < DOT_FROM) return null;
  const dot = { x: point.x - DOT / 2, y: point.y - DOT / 2, width: DOT, height: DOT };
  const paint = { backgroundColor: colors.accent, borderColor: colors.raised };
  return <View style={[boxStyle(dot), styles.dot, paint]} />;
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.round, borderWidth: stroke.chosen, pointerEvents: "none" },
});
