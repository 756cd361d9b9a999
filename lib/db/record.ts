const FORMAT_VERSION = 1;

export function encodeRecord(record: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, record });
}

/** Null when the record is missing, cut short or of another format. What we wrote is trusted. */
export function decodeRecord<T>(text: string | null): T | null {
  try {
    const stored: { formatVersion?: number; record?: T } | null = JSON.parse(text ?? "null");
    return stored?.formatVersion === FORMAT_VERSION ? (stored.record ?? null) : null;
  } catch {
    return null;
  }
}
