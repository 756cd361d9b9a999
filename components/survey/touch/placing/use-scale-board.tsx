import { clamp, fromSpot, type Size } from "@/components/gestures/geometry";
import { ScaleEnds } from "@/components/gestures/scale-captions";
import { shareOf, strideOf } from "@/components/gestures/scale-steps";
import { target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useNumberText } from "@/hooks/use-number-text";
import { own, type QuestionView } from "@/lib/engine";
import { stepOf } from "@/lib/engine/question-types/number-scale";
import { withEntry } from "@/utils/with-entry";

import { tokenSizes } from "../parts/token-size";
import { AXIS_MARGIN, AxisLabel } from "./axes";
import type { Board } from "./board.types";
import { ScaleDrawing } from "./scale-drawing";
import { ScaleGuide } from "./scale-guide";
import {
  boxesAbove,
  boxesBeside,
  nearestFree,
  pointOnLine,
  scaleLine,
  valueAtPoint,
} from "./scale-layout";

/** An upright scale leaves some of its length free, so that the gaps between items show. */
const UPRIGHT = { widest: 490, filled: 0.75 };
/** A level scale is as high as its line and numbers, and a few items on top of one another. */
const LEVEL = { line: 90, fewestLanes: 3, mostLanes: 6 };

/** `product_compare` lies level and allows ties. `product_rank_scale` stands upright and has none. */
export function useScaleBoard(
  { type, options, params, value }: QuestionView<"product_compare" | "product_rank_scale">,
  room: Size,
): Board<number> {
  const phrases = usePhrases();
  const numberText = useNumberText();
  const mirrored = useTheme().direction === "rtl";
  const ranked = type === "product_rank_scale";
  const { min, max, minLabel = "", maxLabel = "" } = params;
  const scale = { min, max, step: stepOf(params) };

  const tokenOf = tokenSizes(options, room);
  const highest = Math.max(target.min, ...options.map((item) => tokenOf(item).height));
  const lanes = clamp(options.length, LEVEL.fewestLanes, LEVEL.mostLanes);
  const captions = (ranked ? [minLabel, maxLabel] : [minLabel + maxLabel]).filter(Boolean).length;
  const free = room.height - captions * AXIS_MARGIN;
  const rungs = Math.min(options.length * target.option, room.height);
  const size = ranked
    ? { width: Math.min(room.width, UPRIGHT.widest), height: Math.max(free, rungs) }
    : { width: room.width, height: Math.min(free, LEVEL.line + lanes * highest) };
  const line = scaleLine(size, ranked, mirrored);

  const placed = options.flatMap((item) => {
    const place = own(value, item.code);
    return place === undefined
      ? []
      : { item, place, foot: pointOnLine(shareOf(place, scale), line) };
  });
  const rung = clamp((UPRIGHT.filled * free) / options.length, target.min, highest);
  const tokens = placed.map(({ item, foot }) => ({ ...tokenOf(item), foot }));
  const feet = placed.map(({ foot }) => foot);
  const boxes = ranked ? boxesBeside(feet, line, rung, size) : boxesAbove(tokens, line, size);
  const stands = placed.flatMap(({ item, place, foot }, index) => {
    const box = boxes[index];
    if (!box) return [];
    const { label } = item;
    const rank = placed.filter((other) => other.place > place).length + 1;
    const name = ranked ? phrases("rankedItem", { label, rank, count: placed.length }) : label;
    return {
      item,
      box,
      point: ranked
        ? { ...foot, x: box.x + box.width / 2 }
        : { ...foot, y: box.y + box.height / 2 },
      badge: numberText(ranked ? rank : place),
      description: phrases("itemAtValue", { label: name, value: numberText(place) }),
    };
  });

  const takenBy = (code: string) => (ranked ? Object.values(withEntry(value, code, null)) : []);
  const drawn = { size, line, scale };
  return {
    size,
    outerSize: { ...size, height: size.height + captions * AXIS_MARGIN },
    tokenOf,
    stands,
    ready: true,
    axis: ranked ? "y" : "x",
    backdrop: <ScaleDrawing {...drawn} stands={stands} />,
    guide: <ScaleGuide {...drawn} taken={Object.entries((ranked && value) || {})} />,
    above: ranked && <AxisLabel text={maxLabel} board={size} />,
    below: ranked ? (
      <AxisLabel text={minLabel} board={size} />
    ) : (
      <ScaleEnds low={minLabel} high={maxLabel} />
    ),
    placeAt: (code, spot) => valueAtPoint(fromSpot(spot, size), line, takenBy(code), scale),
    nudged: (code, place, { x, y }) => {
      const heading = (mirrored ? -x : x) - y;
      return nearestFree(place + heading * strideOf(scale), takenBy(code), scale, heading);
    },
  };
}
