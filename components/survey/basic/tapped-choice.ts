/** What a tap leaves chosen. A tap on the chosen one takes it back, where that is allowed. */
export function chosenAfterTap<Choice>(tapped: Choice, chosen: unknown, mayClear: boolean) {
  return mayClear && tapped === chosen ? null : tapped;
}

/** The same for several choices. The engine then lets an exclusive code clear the others. */
export function toggled(codes: readonly string[], code: string): string[] {
  return codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code];
}
