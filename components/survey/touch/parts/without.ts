export function without<Entry>(record: Readonly<Record<string, Entry>> | null, code: string) {
  return Object.fromEntries(Object.entries(record ?? {}).filter(([key]) => key !== code));
}
