import { fromSpot, type Size } from "@/components/gestures/geometry";
import { shareOf, strideOf, valueAt } from "@/components/gestures/scale-steps";
import { ScaleEnds } from "@/components/gestures/slider";
import { useTheme } from "@/contexts/theme-context";
import { own, type QuestionView } from "@/lib/engine";
import { stepOf } from "@/lib/engine/question-types/number-scale";

import { Hint } from "../../hint";
import { usePhrases } from "../../survey-context";
import { useNumberText } from "../../use-number-text";
import { tokenSize } from "../parts/item-token";
import { without } from "../parts/without";
import type { Board } from "./board.types";
import { ScaleDrawing, ScaleGuide } from "./scale-drawing";
import { boxesBeside, nearestFree, pointOnLine, scaleLine, shareOnLine } from "./scale-layout";

const CAPTION = 30;
const WIDEST_UPRIGHT = 584;
/** A level scale is as high as its line and numbers, and a few items on top of one another. */
const LEVEL = { line: 72, fewestLanes: 3, mostLanes: 6 };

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

  const token = tokenSize(options, room.width);
  const lanes = Math.min(Math.max(options.length, LEVEL.fewestLanes), LEVEL.mostLanes);
  const height = ranked
    ? room.height - CAPTION
    : Math.min(room.height - CAPTION, LEVEL.line + lanes * token.height);
  const size = { width: ranked ? Math.min(room.width, WIDEST_UPRIGHT) : room.width, height };
  const line = scaleLine(size, ranked, mirrored);

  const placed = options.flatMap((item) => {
    const place = own(value, item.code);
    return place === undefined
      ? []
      : { item, place, foot: pointOnLine(shareOf(place, scale), line) };
  });
  const boxes = boxesBeside(
    placed.map(({ foot }) => foot),
    line,
    token,
    size,
  );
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

  const takenBy = (code: string) => (ranked ? Object.values(without(value, code)) : []);
  const drawn = { size, line, scale };
  return {
    size,
    token,
    stands,
    ready: true,
    axis: ranked ? "y" : "x",
    backdrop: <ScaleDrawing {...drawn} stands={stands} />,
    guide: <ScaleGuide {...drawn} />,
    above: ranked && maxLabel !== "" && <Hint icon="arrow-up" text={maxLabel} />,
    below: ranked
      ? minLabel !== "" && <Hint icon="arrow-down" text={minLabel} />
      : minLabel + maxLabel !== "" && <ScaleEnds low={minLabel} high={maxLabel} />,
    placeAt: (code, spot) =>
      nearestFree(valueAt(shareOnLine(fromSpot(spot, size), line), scale), takenBy(code), scale),
    nudged: (code, place, { x, y }) => {
      const heading = (mirrored ? -x : x) - y;
      return nearestFree(place + heading * strideOf(scale), takenBy(code), scale, heading);
    },
  };
}
