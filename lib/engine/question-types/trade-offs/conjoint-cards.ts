import { own } from "../../records";

/** The code of a level for the code of each attribute. A prohibition has only some attributes. */
export type Card = Record<string, string>;

export interface Attribute {
  readonly code: string;
  readonly levels: readonly { readonly code: string }[];
}

export interface CardRules {
  readonly attributes: readonly Attribute[];
  readonly prohibit: readonly Readonly<Card>[];
}

/** Prohibitions can form a puzzle with no quick solution. One that takes longer than this has none. */
const MOST_STEPS = 20_000;

export const hasLevels = (card: Readonly<Card> | undefined, levels: Readonly<Card>) =>
  Object.keys(levels).every((attribute) => own(card, attribute) === levels[attribute]);

export const isProhibited = (card: Readonly<Card>, { prohibit }: CardRules) =>
  prohibit.some((levels) => hasLevels(card, levels));

/** The first `count` allowed cards that have the `fixed` levels, or as many as there are. */
export function allowedCards(rules: CardRules, count: number, fixed: Readonly<Card> = {}): Card[] {
  const isRestricted = ({ code }: Attribute) =>
    Number(rules.prohibit.some((levels) => Object.hasOwn(levels, code)));
  const open = rules.attributes
    .filter(({ code }) => !Object.hasOwn(fixed, code))
    .sort((a, b) => isRestricted(b) - isRestricted(a));
  const found: Card[] = [];
  let steps = 0;

  function fill(card: Card, depth: number): void {
    if (found.length === count || ++steps > MOST_STEPS || isProhibited(card, rules)) return;
    const attribute = open[depth];
    if (!attribute) found.push(card);
    else
      for (const level of attribute.levels)
        fill({ ...card, [attribute.code]: level.code }, depth + 1);
  }
  fill({ ...fixed }, 0);
  return found;
}
