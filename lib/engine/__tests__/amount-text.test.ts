import { amountText } from "../text/answer-text";

it.each([
  [145.8, { unit: "€", decimals: 2 }, "en", "145.80 €"],
  [0.5, { unit: "€", decimals: 2 }, "de", "0,50 €"],
  [1.99, { unit: "€", decimals: 2 }, "en", "1.99 €"],
  [12, { unit: "€", decimals: 2 }, "en", "12.00 €"],
  [12, { unit: "€" }, "en", "12 €"],
  [1.5, { decimals: 3 }, "en", "1.5"],
])("writes %d with %j in %s as %s", (amount, measure, language, text) => {
  expect(amountText(amount, measure, language)).toBe(text);
});
