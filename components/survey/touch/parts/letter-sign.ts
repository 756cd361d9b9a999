const LETTERS = 26;

/** A, B, C and, after Z, A2. Letters, because a number on a board would be read as a value. */
export function letterSign(index: number): string {
  const letter = String.fromCharCode("A".charCodeAt(0) + (index % LETTERS));
  return index < LETTERS ? letter : `${letter}${Math.floor(index / LETTERS) + 1}`;
}
