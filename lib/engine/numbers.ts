const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;

/** Codes that are numbers count as numbers, and a yes as 1. */
export function toNumber(value: unknown): number | null {
  if (typeof value === "number") return value;
  if (typeof value === "boolean") return Number(value);
  return typeof value === "string" && NUMBER_PATTERN.test(value) ? Number(value) : null;
}

/**
 * Adds as on paper. The error of binary fractions grows with the larger part, so the sum keeps only
 * the decimals that lie within that part's 15 exact digits.
 */
export function add(a: number, b: number): number {
  if (Number.isInteger(a) && Number.isInteger(b)) return a + b;
  const wholeDigits = Math.floor(Math.log10(Math.max(Math.abs(a), Math.abs(b)))) + 1;
  return Number((a + b).toFixed(Math.min(100, Math.max(0, 15 - wholeDigits))));
}

export const sum = (numbers: readonly number[]) => numbers.reduce(add, 0);

/** Equal apart from floating-point error, so that 0.1 + 0.2 equals 0.3. */
export function nearlyEqual(a: number, b: number): boolean {
  if (Number.isInteger(a) && Number.isInteger(b)) return a === b;
  return Math.abs(a - b) <= Math.max(1e-9, 1e-14 * Math.abs(a));
}

/** Removes floating-point error from a calculated number before it is shown or stored. */
export function trimFloatError(value: number): number {
  const tidied = Number.isInteger(value) ? value : Number(Number(value.toPrecision(15)).toFixed(9));
  return tidied === 0 ? 0 : tidied;
}

/** Halves go away from zero, as people round. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return trimFloatError(
    (Math.sign(value) * Math.round(trimFloatError(Math.abs(value) * scale))) / scale,
  );
}
