import { forEveryItem } from "./by-item";
import { scaleProblems, stopAt, stopCount } from "../number-scale";
import { productCompare } from "./product-compare";

export const productRankScale: typeof productCompare = {
  ...productCompare,
  description: "The options dragged onto an upright scale, each at a place of its own.",
  checkDefinition({ params, options }) {
    const problems = scaleProblems(params);
    const places = stopCount(params);
    if (problems.length > 0 || places >= options.length) return problems;
    const cause = `${options.length} options need a place each, but the scale has ${places}`;
    return [{ property: "params.step", cause }];
  },
  check(value, question) {
    const places = Object.values(value);
    const tied = new Set(places).size < places.length;
    return productCompare.check(value, question) ?? (tied ? { phrase: "placeShared" } : null);
  },
  random({ options, params }, random) {
    const stretch = Math.floor(stopCount(params) / options.length);
    return forEveryItem(random.shuffle(options), (index) =>
      stopAt(index * stretch + random.int(0, stretch - 1), params),
    );
  },
};
