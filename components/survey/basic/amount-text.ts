import { formatNumber } from "@/lib/engine/text/formats";

interface Measure {
  readonly unit?: string;
  readonly decimals?: number;
}

/** A number with its unit, for the review. A price keeps both of its decimals: "145.80 €". */
export function amountText(amount: number, { unit, decimals }: Measure, language: string): string {
  const figure = formatNumber(amount, language);
  const padded = decimals === 2 ? figure.replace(/[.,]\d$/, "$&0") : figure;
  return unit ? `${padded} ${unit}` : padded;
}
