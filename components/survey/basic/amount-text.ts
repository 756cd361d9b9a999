import { DEFAULT_DECIMALS } from "@/lib/engine/question-types/basic/typed-number";
import { formatNumber } from "@/lib/engine/text/formats";

interface Measure {
  readonly unit?: string;
  readonly decimals?: number;
}

/** A number with its unit, for the review. A price keeps both of its decimals: "145.80 €". */
export function amountText(amount: number, { unit, decimals }: Measure, language: string): string {
  const usual = Number.isInteger(amount) ? 0 : DEFAULT_DECIMALS;
  const padded = formatNumber(amount, language, decimals ?? usual);
  return unit ? `${padded} ${unit}` : padded;
}
