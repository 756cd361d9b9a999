import { clamp, fromSpot, type Size } from "@/components/gestures/geometry";
import { numberWidth, shareOf, strideOf } from "@/components/gestures/scale-steps";
import { ScaleEnds } from "@/components/ui/scale-ends";
import { linesOf } from "@/components/ui/text-width";
import { space, target, typography } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useScaleText } from "@/hooks/use-number-text";
import { own, type OptionView, type QuestionView } from "@/lib/engine";
import { sum } from "@/lib/engine/numbers";
import { stepOf } from "@/lib/engine/question-types/number-scale";
import { withEntry } from "@/utils/with-entry";

import { letterSign } from "../parts/letter-sign";
import { TOKEN_EDGES, tokenSizes, tokenText } from "../parts/token-size";
import { AxisLabel, useLabelMargin } from "./axes";
import type { Board } from "./board.types";
import { spreadMarks } from "./crowd";
import { ScaleDrawing } from "./scale-drawing";
import { ScaleGuide } from "./scale-guide";
import {
  boxesAbove,
  boxesBeside,
  itemArea,
  nearestFree,
  pointOnLine,
  rungSize,
  scaleLine,
  valueAtPoint,
} from "./scale-layout";

/** A vertical scale leaves some of its length free, so that the gaps between items show. */
const UPRIGHT = { widest: 490, filled: 0.75 };
/** What a row on it needs beside its name. */
const RUNG = { pictureShare: 0.3, badge: 34 };
/** A horizontal scale is as high as its line, its numbers and a few stacked items. */
const LEVEL = { line: 90, fewestLanes: 3, mostLanes: 6 };

function fitsRung({ label, imageRef }: OptionView, rung: Size): boolean {
  const forName = rung.width * (imageRef ? 1 - RUNG.pictureShare : 1) - RUNG.badge - TOKEN_EDGES;
  return linesOf(label, typography[tokenText(rung)].fontSize, forName) <= 2;
}

/**
 * `product_compare` is horizontal and allows ties. `product_rank_scale` is vertical and allows
 * none.
 */
export function useScaleBoard(
  { type, options, params, value }: QuestionView<"product_compare" | "product_rank_scale">,
  room: Size,
): Board<number> {
  const phrases = usePhrases();
  const numberText = useScaleText();
  const labelMargin = useLabelMargin();
  const mirrored = useTheme().direction === "rtl";
  const ranked = type === "product_rank_scale";
  const { min, max, minLabel = "", maxLabel = "" } = params;
  const scale = { min, max, step: stepOf(params) };

  const { tokenOf, named } = tokenSizes(options, room);
  const highest = Math.max(target.min, ...options.map((item) => tokenOf(item).height));
  const lanes = clamp(options.length, LEVEL.fewestLanes, LEVEL.mostLanes);
  const width = ranked ? Math.min(room.width, UPRIGHT.widest) : room.width;
  const margins = [minLabel, maxLabel].map((label) =>
    labelMargin(label, ranked ? width : width / 2),
  );
  const captions = ranked ? sum(margins) : Math.max(...margins);
  const free = room.height - captions;
  const size = {
    width,
    height: ranked ? free : Math.min(free, LEVEL.line + lanes * (highest + space.lg)),
  };
  const line = scaleLine(size, ranked, mirrored, numberWidth(scale));
  const area = itemArea(line, size);

  const placed = options.flatMap((item) => {
    const place = own(value, item.code);
    return place === undefined
      ? []
      : { item, place, foot: pointOnLine(shareOf(place, scale), line) };
  });
  const feet = placed.map(({ foot }) => foot);
  function namedBoxes() {
    if (!ranked)
      return named
        ? boxesAbove(
            placed.map(({ item, foot }) => ({ ...tokenOf(item), foot })),
            line,
            size,
          )
        : null;
    const rung = rungSize(
      options.length,
      clamp((UPRIGHT.filled * free) / options.length, target.min, highest),
      area,
    );
    return rung && options.every((item) => fitsRung(item, rung))
      ? boxesBeside(feet, rung, area)
      : null;
  }
  const withNames = namedBoxes();
  const boxes = withNames ?? spreadMarks(feet, area);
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
      inRow: ranked,
      letter: withNames ? undefined : letterSign(options.indexOf(item)),
      value: numberText(place),
      inWords: ranked
        ? phrases("valueAndRank", { value: numberText(place), rank, count: placed.length })
        : numberText(place),
      badge: numberText(ranked ? rank : place),
      description: phrases("itemAtValue", { label: name, value: numberText(place) }),
    };
  });

  const takenBy = (code: string) => (ranked ? Object.values(withEntry(value, code, null)) : []);
  const drawn = { size, line, scale };
  return {
    size,
    outerSize: { ...size, height: size.height + captions },
    tokenOf,
    stands,
    ready: true,
    axis: ranked ? "y" : "x",
    backdrop: <ScaleDrawing {...drawn} stands={stands} />,
    guide: <ScaleGuide {...drawn} taken={Object.entries((ranked && value) || {})} />,
    above: ranked && <AxisLabel text={maxLabel} />,
    below: ranked ? (
      <AxisLabel text={minLabel} />
    ) : (
      <ScaleEnds variant="label" low={minLabel} high={maxLabel} />
    ),
    placeAt: (code, spot) => valueAtPoint(fromSpot(spot, size), line, takenBy(code), scale),
    nudged: (code, place, { x, y }) => {
      const heading = (mirrored ? -x : x) - y;
      return nearestFree(place + heading * strideOf(scale), takenBy(code), scale, heading);
    },
  };
}
