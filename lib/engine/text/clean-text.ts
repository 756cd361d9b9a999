const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

const wholePair = (found: string) => (found.length === 2 ? found : "");

/** Typed text as it is stored. Half an emoji is not valid UTF-8, which Firestore demands. */
export function cleanText(typed: string, maxLength?: number): string {
  return typed.trim().slice(0, maxLength).replace(SURROGATES, wholePair);
}
