import { options, question, seeds } from "../../../__tests__/scenario";

export const bestWorst = (count, params, more) =>
  question("best_worst", "Q", { options: options(...seeds(count)), params, ...more });

/** `levels` gives the number of levels of each attribute, as in `{ brand: 3, price: 4 }`. */
export function conjoint(levels, params, more) {
  const attributes = Object.entries(levels).map(([code, count]) => ({
    code,
    label: code,
    levels: options(...seeds(count)),
  }));
  return question("conjoint", "Q", { params: { attributes, ...params }, ...more });
}
