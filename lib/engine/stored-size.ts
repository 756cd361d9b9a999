const BEYOND_ASCII = /[\u0080-\uffff]/;

export function utf8Length(text: string): number {
  return BEYOND_ASCII.test(text) ? new TextEncoder().encode(text).length : text.length;
}

/** The bytes that Firestore counts for a JSON value. */
export function storedSize(value: unknown): number {
  if (typeof value === "string") return utf8Length(value) + 1;
  if (typeof value === "number") return 8;
  if (typeof value !== "object" || value === null) return 1;
  let size = 0;
  if (Array.isArray(value)) for (const item of value) size += storedSize(item);
  else for (const [key, item] of Object.entries(value)) size += storedSize(key) + storedSize(item);
  return size;
}
