import { withLatinDigits } from "./text/digits";

/** The formats that hold a product number with a check digit, each with its number of digits. */
export const PRODUCT_FORMATS = { ean13: 13, ean8: 8, upc_a: 12, upc_e: 8, itf14: 14 } as const;
type ProductFormat = keyof typeof PRODUCT_FORMATS;

export const BARCODE_FORMATS = [
  "ean13",
  "ean8",
  "upc_a",
  "upc_e",
  "itf14",
  "code128",
  "code39",
  "code93",
  "codabar",
  "qr",
  "datamatrix",
  "pdf417",
  "aztec",
] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

export const isProductFormat = (format: BarcodeFormat): format is ProductFormat =>
  format in PRODUCT_FORMATS;

/** The digits of a number as people type it, with spaces or dashes. Null for any other text. */
export function typedDigits(typed: string): string | null {
  const digits = withLatinDigits(typed).replace(/[\s-]/g, "");
  return /^\d+$/.test(digits) ? digits : null;
}

export function withCheckDigit(digits: string): string {
  const sum = [...digits].reduce(
    (total, digit, at) => total + Number(digit) * ((digits.length - at) % 2 === 1 ? 3 : 1),
    0,
  );
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

const hasCheckDigit = (digits: string) => withCheckDigit(digits.slice(0, -1)) === digits;

/** UPC-E is a UPC-A without its run of zeros. Its seventh digit says where that run was. */
function expandUpcE(digits: string): string | null {
  if (!/^0\d{7}$/.test(digits)) return null;
  const kind = Number(digits[6]);
  const cut = kind <= 2 ? 3 : Math.min(kind, 5) + 1;
  const head = digits.slice(0, cut) + (kind <= 2 ? kind : "");
  const tail = digits.slice(cut, kind >= 5 ? 7 : 6) + digits.slice(7);
  const expanded = `0${head.padEnd(12 - tail.length, "0")}${tail}`;
  return hasCheckDigit(expanded) ? expanded : null;
}

/**
 * The product number that these digits are in one of these formats, or null. A UPC gets the 13 digits
 * of its EAN, because iOS, Android and browsers each report it in another way.
 */
export function productNumber(digits: string, formats: readonly BarcodeFormat[]): string | null {
  const allows = (format: BarcodeFormat) => formats.includes(format);
  const expanded = allows("upc_e") && expandUpcE(digits);
  if (expanded) return expanded;
  if (!hasCheckDigit(digits)) return null;

  const full = digits.length === PRODUCT_FORMATS.upc_a ? `0${digits}` : digits;
  const isUpc = full.length === PRODUCT_FORMATS.ean13 && full.startsWith("0");
  const isAllowed =
    (isUpc && (allows("upc_a") || allows("upc_e"))) ||
    (["ean13", "ean8", "itf14"] as const).some(
      (format) => allows(format) && full.length === PRODUCT_FORMATS[format],
    );
  return isAllowed ? full : null;
}

/** The same for all ways of writing one barcode, also after a spreadsheet has dropped its zeros. */
export function barcodeKey(barcode: string): string {
  if (!barcode.startsWith("0") || !/^\d{8,14}$/.test(barcode)) return barcode;
  return (expandUpcE(barcode) ?? barcode).replace(/^0+/, "");
}
