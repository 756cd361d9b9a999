/** Strokes are kept in these units, so a signature has the same shape on every screen. */
export const PAD = { width: 1000, height: 500 };

/** A signature has at least this much ink, and spans at least this much of the pad. */
const LEAST_INK = 200;
const LEAST_SPAN = 100;

/** The points of one stroke, as x, y, x, y and so on. */
export type Stroke = readonly number[];

/** Curves through the midpoints between samples, which rounds the corners that a fast finger leaves. */
export function smoothPath(stroke: Stroke): string {
  "worklet";
  if (stroke.length === 0) return "M0 0";
  let path = `M${stroke[0]} ${stroke[1]}`;
  for (let at = 2; at + 3 < stroke.length; at += 2) {
    const [x = 0, y = 0, nextX = 0, nextY = 0] = stroke.slice(at, at + 4);
    path += `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  }
  return `${path}L${stroke.slice(-2).join(" ")}`;
}

/** Dots, however many, and a slip of the finger are no signature. */
export function isSignature(strokes: readonly Stroke[]): boolean {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  let ink = 0;
  for (const stroke of strokes) {
    for (let at = 0; at < stroke.length; at += 2) {
      const [x = 0, y = 0, nextX = x, nextY = y] = stroke.slice(at, at + 4);
      ink += Math.hypot(nextX - x, nextY - y);
      [box.left, box.right] = [Math.min(box.left, x), Math.max(box.right, x)];
      [box.top, box.bottom] = [Math.min(box.top, y), Math.max(box.bottom, y)];
    }
  }
  return ink >= LEAST_INK && Math.max(box.right - box.left, box.bottom - box.top) >= LEAST_SPAN;
}
