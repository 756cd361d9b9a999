/** "1 interview", "5,000 interviews". For the host tool, which speaks English only. */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}
