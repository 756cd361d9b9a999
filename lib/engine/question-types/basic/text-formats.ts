import type { Random } from "../../ordering/random";
import { withLatinDigits } from "../../text/digits";

const MASK_SLOTS = new Map([
  ["9", /\d/],
  ["#", /\d/],
  ["A", /\p{L}/u],
  ["*", /[\p{L}\d]/u],
]);
const SEPARATORS = /[^\p{L}\d]/gu;

/**
 * The text in the form of the mask, or null if it does not fit. `9` is a digit, `A` a letter and
 * `*` either. Case, spaces and punctuation are put right, so `1234ab` fits `9999 AA`.
 */
export function applyMask(typed: string, mask: string): string | null {
  const left = [...withLatinDigits(typed).normalize().toUpperCase().replace(SEPARATORS, "")];
  const typedFixedPart = left.length > [...mask].filter((sign) => MASK_SLOTS.has(sign)).length;
  let masked = "";
  for (const sign of mask) {
    const slot = MASK_SLOTS.get(sign);
    if (slot) {
      const next = left.shift() ?? "";
      if (!slot.test(next)) return null;
      masked += next;
    } else {
      if (typedFixedPart && left[0] === sign.toUpperCase()) left.shift();
      masked += sign;
    }
  }
  return left.length === 0 ? masked : null;
}

export function randomMasked(mask: string, random: Random): string {
  return mask.replace(/[9#A*]/g, (slot) =>
    random.pick([...(slot === "A" ? "BCDEFG" : "012345678")]),
  );
}

export function isEmail(typed: string): boolean {
  return (
    typed.length <= 254 &&
    /^[^\s@,;]+@([^\s@,;.]+\.)+[^\s@,;.]{2,}$/.test(withLatinDigits(typed).trim())
  );
}

export function isPhone(typed: string): boolean {
  return /^\+?\d{6,15}$/.test(withLatinDigits(typed).replace(/[\s()./-]/g, ""));
}
