import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import {
  boxAround,
  centerOf,
  distanceTo,
  fromSpot,
  shiftSpot,
  type Point,
  type Size,
} from "@/components/gestures/geometry";
import { radius, stroke } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { own, type QuestionView } from "@/lib/engine";

import { boxStyle } from "../parts/box-style";
import { describeSpot, spotInWords } from "../parts/describe-spot";
import { letterSign } from "../parts/letter-sign";
import { NUDGE } from "../parts/nudge-bar";
import { tokenSizes } from "../parts/token-size";
import type { Canvas } from "../parts/use-canvas";
import type { Board, PlacedItem } from "./board.types";
import { overlap, spreadMarks } from "./crowd";

const DOT = 12;
/** A dot is drawn from this share of an item's size off its middle. Nearer, it would hide the name. */
const DOT_FROM = 0.4;

export function useAreaBoard(
  { options, params, value }: QuestionView<"mapping" | "portfolio">,
  { size, state }: Canvas,
): Omit<Board<Point>, "backdrop" | "outerSize"> {
  const phrases = usePhrases();
  const { tokenOf, named } = tokenSizes(options, size);
  const axes = "gridAxes" in params ? params.gridAxes : undefined;
  const tokens = options.flatMap((item): PlacedItem | [] => {
    const spot = own(value, item.code);
    if (!spot) return [];
    const point = fromSpot(spot, size);
    return {
      item,
      point,
      box: boxAround(point, tokenOf(item), size),
      description: describeSpot(phrases, item.label, spot),
      inWords: spotInWords(phrases, spot, axes),
    };
  });

  const crowd = tokens.filter(
    (one) => !named || tokens.some((other) => other !== one && overlap(one.box, other.box)),
  );
  const clear = tokens.filter((token) => !crowd.includes(token)).map(({ box }) => box);
  const marks = spreadMarks(
    crowd.map(({ point }) => point),
    { x: 0, y: 0, ...size },
    clear,
  );
  const stands = tokens.map((token) => {
    const box = marks[crowd.indexOf(token)];
    return box ? { ...token, box, letter: letterSign(options.indexOf(token.item)) } : token;
  });

  const isMoved = ({ box, point }: PlacedItem) => distanceTo(box, point) > 1;
  return {
    size,
    tokenOf,
    stands,
    ready: state === "ready",
    underlay: <Leaders size={size} stands={stands.filter(isMoved)} />,
    overlay: stands.map(
      (stand) => !isMoved(stand) && <SpotDot key={stand.item.code} stand={stand} />,
    ),
    placeAt: (_code, spot) => spot,
    nudged: (_code, spot, direction) => shiftSpot(spot, direction, NUDGE),
  };
}

/** A line from each mark that had to make way to the spot that it stands for. */
function Leaders({
  size,
  stands,
}: {
  readonly size: Size;
  readonly stands: readonly PlacedItem[];
}) {
  const { colors } = useTheme();
  if (stands.length === 0) return null;
  const lines = stands.map(
    ({ point, box }) => `M${point.x} ${point.y}L${centerOf(box).x} ${centerOf(box).y}`,
  );
  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path d={lines.join("")} stroke={colors.accent} strokeWidth={stroke.chosen} />
      </Svg>
      {stands.map((stand) => (
        <SpotDot key={stand.item.code} stand={stand} />
      ))}
    </>
  );
}

/** An item stays whole on the board and clear of others, so a dot may show the spot that counts. */
function SpotDot({ stand: { box, point } }: { readonly stand: PlacedItem }) {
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
