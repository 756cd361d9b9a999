/** Reads by a host's code or id. Plain indexing would find `constructor` on every object. */
export function own<T>(record: Readonly<Record<string, T>> | null | undefined, key: string) {
  return record && Object.hasOwn(record, key) ? record[key] : undefined;
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export type Writable<T> = { -readonly [Key in keyof T]: T[Key] };

/** For plain JSON whose keys were written in the same order. */
export function sameJson(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === "object" && JSON.stringify(a) === JSON.stringify(b));
}

/** A shared empty list, so that an unchanged view keeps its identity. */
export const NONE: readonly never[] = [];

/** The earlier one if the two are equal, so that whatever holds it need not redraw. */
export function sameOr<T>(earlier: T | undefined, later: T): T {
  return earlier !== undefined && sameJson(earlier, later) ? earlier : later;
}
