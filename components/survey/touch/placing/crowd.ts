import { centerOf, clamp, type Point, type Rect } from "@/components/gestures/geometry";

const MARK = { usual: 40, least: 20, gap: 2 };

export const overlap = (a: Rect, b: Rect) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Squares of that side all over the area, one for each step. */
function squaresIn(area: Rect, side: number, step: number): Rect[] {
  const starts = (from: number, length: number) =>
    Array.from({ length: Math.floor((length - side) / step) + 1 }, (_, at) => from + at * step);
  return starts(area.y, area.height).flatMap((y) =>
    starts(area.x, area.width).map((x) => ({ x, y, width: side, height: side })),
  );
}

function nearestFreeBox(point: Point, boxes: readonly Rect[], taken: readonly Rect[]) {
  let nearest: { box: Rect; distance: number } | undefined;
  for (const box of boxes) {
    const { x, y } = centerOf(box);
    const distance = Math.hypot(x - point.x, y - point.y);
    const isNearer = !nearest || distance < nearest.distance;
    if (isNearer && !taken.some((other) => overlap(box, other))) nearest = { box, distance };
  }
  return nearest?.box;
}

/** A small mark for each point, as near to it as it can be without covering another or an obstacle. */
export function spreadMarks(points: readonly Point[], area: Rect, obstacles: readonly Rect[] = []) {
  const capacity = (side: number) => squaresIn(area, side, side + MARK.gap).length;
  let side = MARK.usual;
  while (side > MARK.least && capacity(side) < points.length) side -= MARK.gap;
  const exactly = ({ x, y }: Point): Rect => ({
    x: clamp(x - side / 2, area.x, area.x + area.width - side),
    y: clamp(y - side / 2, area.y, area.y + area.height - side),
    width: side,
    height: side,
  });

  function spread(step: number, mayLieExactly: boolean) {
    const squares = squaresIn(area, side, step);
    const taken = [...obstacles];
    return points.map((point) => {
      const exact = mayLieExactly ? nearestFreeBox(point, [exactly(point)], taken) : undefined;
      const box = exact ?? nearestFreeBox(point, squares, taken);
      if (box) taken.push(box);
      return box;
    });
  }

  // Marks that lie freely waste room. Where it runs out, they keep to a grid.
  const free = spread((side + MARK.gap) / 2, true);
  const boxes = free.includes(undefined) ? spread(side + MARK.gap, false) : free;
  return points.map((point, at) => boxes[at] ?? exactly(point));
}
