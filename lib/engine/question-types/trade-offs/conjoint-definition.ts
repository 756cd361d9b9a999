import type { DefinitionProblem } from "../question-type.types";
import { allowedCards, type Attribute } from "./conjoint-cards";
import { designCards, type ConjointPlan } from "./conjoint-design";

const PROHIBIT = "params.prohibit";

const repeatedCodes = (items: readonly { readonly code: string }[]) =>
  items.map(({ code }) => code).filter((code, index, codes) => codes.indexOf(code) < index);

function slips({ attributes, prohibit }: ConjointPlan): DefinitionProblem[] {
  const repeated = [attributes, ...attributes.map(({ levels }) => levels)].flatMap(repeatedCodes);
  const wrong = prohibit.flatMap((levels) => {
    const entries = Object.entries(levels);
    if (entries.length < 2) return "each entry must name levels of two or more attributes";
    return entries.flatMap(([code, level]) => {
      const attribute = attributes.find((each) => each.code === code);
      if (!attribute) return `the attribute ${code} does not exist`;
      return attribute.levels.some((each) => each.code === level)
        ? []
        : `${code} has no level ${level}`;
    });
  });
  return [
    ...repeated.map((code) => ({
      property: "params.attributes",
      cause: `the code ${code} is repeated`,
    })),
    ...wrong.map((cause) => ({ property: PROHIBIT, cause })),
  ];
}

/** If the allowed pairs fall into separate groups, no analysis can tell the two attributes apart. */
function areConfounded(plan: ConjointPlan, a: Attribute, b: Attribute): boolean {
  if (
    !plan.prohibit.some((levels) => Object.hasOwn(levels, a.code) && Object.hasOwn(levels, b.code))
  )
    return false;
  const partners = a.levels.map((one) =>
    b.levels.filter(
      (other) => allowedCards(plan, 1, { [a.code]: one.code, [b.code]: other.code }).length > 0,
    ),
  );
  const linked = new Set(partners[0]);
  for (const level of linked) {
    for (const partner of partners.filter((group) => group.includes(level)).flat())
      linked.add(partner);
  }
  return linked.size < b.levels.length;
}

function whyTooLittleIsLeft(plan: ConjointPlan): string | undefined {
  const { attributes, cards } = plan;
  const possible = allowedCards(plan, cards).length;
  if (possible < cards)
    return `a set needs ${cards} different cards, but only ${possible} can be made`;
  for (const { code, levels } of attributes) {
    const unseen = levels.find(
      (level) => allowedCards(plan, 1, { [code]: level.code }).length === 0,
    );
    if (unseen) return `no card is left that can show level ${unseen.code} of ${code}`;
  }
  for (const [index, a] of attributes.entries()) {
    const b = attributes.slice(index + 1).find((other) => areConfounded(plan, a, other));
    if (b) return `too few pairs of ${a.code} and ${b.code} are left to tell their effects apart`;
  }
  return undefined;
}

function unevenAttributes(plan: ConjointPlan): DefinitionProblem[] {
  const cards = plan.prohibit.length > 0 ? designCards(plan, 1).flat() : [];
  return plan.attributes.flatMap(({ code, levels }) => {
    const counts = levels.map((level) => cards.filter((card) => card[code] === level.code).length);
    const [fewest, most] = [Math.min(...counts), Math.max(...counts)];
    const cause = `the levels of ${code} cannot be shown equally often: about ${fewest} to ${most} times`;
    return most - fewest > 1 ? { property: PROHIBIT, cause, isWarning: true } : [];
  });
}

export function conjointProblems(plan: ConjointPlan): DefinitionProblem[] {
  const found = slips(plan);
  if (found.length > 0) return found;
  const cause = whyTooLittleIsLeft(plan);
  if (!cause) return unevenAttributes(plan);
  return [{ property: plan.prohibit.length > 0 ? PROHIBIT : "params.cards", cause }];
}
