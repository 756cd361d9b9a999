import { z } from "zod";
import {
  BARCODE_FORMATS,
  isProductFormat,
  PRODUCT_FORMATS,
  productNumber,
  typedDigits,
  withCheckDigit,
  type BarcodeFormat,
} from "../../barcodes";
import { code, keyword } from "../../schema/fields.schema";
import { cleanText } from "../../text/clean-text";
import type { AnswerProblem } from "../question-type.types";
import { defineQuestionType } from "../toolkit";

/** The barcode as it is stored, or why it is refused. */
export function readBarcode(
  given: string,
  formats: readonly BarcodeFormat[],
): string | AnswerProblem {
  const digits = typedDigits(given);
  const number = digits && productNumber(digits, formats);
  if (number) return number;
  if (!formats.every(isProductFormat)) return cleanText(given);
  if (!digits) return { phrase: "barcodeDigitsOnly" };

  const hasRightLength =
    productNumber(withCheckDigit(digits.slice(0, -1)), formats) !== null ||
    formats.some((format) => PRODUCT_FORMATS[format] === digits.length);
  return hasRightLength
    ? { phrase: "barcodeMistyped" }
    : { phrase: "barcodeLength", slots: { count: digits.length } };
}

export const barcode = defineQuestionType({
  description: "A barcode, scanned with the camera or typed.",
  format: 2,
  params: z.strictObject({
    formats: z
      .array(keyword(BARCODE_FORMATS))
      .min(1)
      .default(["ean13", "ean8", "upc_a", "upc_e"])
      .describe("The kinds of barcode that it takes: those on retail packs, unless given."),
  }),
  resolve: (params) => params,
  value: code,
  kind: "text",
  settle(value, { params }) {
    const read = readBarcode(value, params.formats);
    return typeof read === "string" ? read : null;
  },
  check(value, { params }) {
    const read = value.trim() === "" ? "" : readBarcode(value, params.formats);
    return typeof read === "string" ? null : read;
  },
  random({ params }, random) {
    const format = random.pick(params.formats);
    const length = format === "ean8" || format === "itf14" ? PRODUCT_FORMATS[format] : 13;
    return withCheckDigit(String(random.int(2_000_000, 2_999_999)).padStart(length - 1, "0"));
  },
  exportColumns: () => [{ name: "", label: "", kind: "text", read: (value) => value }],
  summary: () => [{ kind: "texts", texts: (text) => [{ text }] }],
});
