const REPLACED =
  /(?![0-9-])[\p{Nd}\p{Cf}\p{Pd}\u2212\uff01-\uff5e\u060c\u066b\u066c\u3001\u3002]/gu;
const DIGIT = /\p{Nd}/u;
const INVISIBLE = /\p{Cf}/u;
const DASH = /[\p{Pd}\u2212]/u;
const FULL_WIDTH = /[\uff01-\uff5e]/;

/** The Arabic comma, decimal sign and thousands sign, and the East Asian comma and full stop. */
const SEPARATORS = new Map([
  ["\u060c", ","],
  ["\u066b", "."],
  ["\u066c", "'"],
  ["\u3001", ","],
  ["\u3002", "."],
]);

/** Unicode keeps the ten digits of each script together, from 0 to 9. */
function digitValue(digit: string): number {
  const point = digit.codePointAt(0) ?? 0;
  let first = point;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (point - first) % 10;
}

/** Turns the digits and number signs of any keyboard into ASCII, and drops invisible marks. */
export function withLatinDigits(typed: string): string {
  return typed.replace(REPLACED, (sign) => {
    if (DIGIT.test(sign)) return String(digitValue(sign));
    if (INVISIBLE.test(sign)) return "";
    if (DASH.test(sign)) return "-";
    return FULL_WIDTH.test(sign) ? sign.normalize("NFKC") : (SEPARATORS.get(sign) ?? sign);
  });
}
