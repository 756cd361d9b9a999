/** A copy of the record with one entry set, or left out when it is null. */
export function withEntry<Entry>(
  record: Readonly<Record<string, Entry>> | null | undefined,
  code: string,
  entry: NoInfer<Entry> | null,
): Record<string, Entry> {
  if (entry !== null) return { ...record, [code]: entry };
  return Object.fromEntries(Object.entries(record ?? {}).filter(([other]) => other !== code));
}
