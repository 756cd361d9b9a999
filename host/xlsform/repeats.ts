import type { Conversion, Written } from "./conversion.types";
import type { FormNode } from "./form-tree";
import { readText } from "./texts";
import { countOfRounds } from "./xpath/paths";

function timesOf({ expressions }: Conversion, node: FormNode) {
  const { row } = node;
  return expressions.attempt(row, "repeat_count", "routing", () => {
    const { constant, formula } = countOfRounds(
      node,
      expressions.siteAt(row, "repeat_count", node),
    );
    return constant ?? formula.text;
  });
}

/** A repeat with a count is a loop of that many rounds, and one without is a roster. */
export function readLoop(conversion: Conversion, node: FormNode): Written {
  const { row, last } = node;
  const label = readText(conversion, row, "label", {
    node: { ...node, repeats: [...node.repeats, node], order: last + 1 },
    isLabel: true,
  });
  const namesRounds = row.text("label").includes("${");
  const isChosenFrom = ({ name }: FormNode) => conversion.tree.chosenFrom.has(name);
  const naming = conversion.tree.nodes
    .slice(node.order, last + 1)
    .find((inner) => inner.repeats.at(-1) === node && isChosenFrom(inner));
  const hasOwnRounds = row.columns.some(({ key }) => key === "loop.over" || key === "loop.times");
  const rounds = row.text("repeat_count")
    ? { times: timesOf(conversion, node) ?? 1 }
    : !hasOwnRounds && { open: true, title: namesRounds ? undefined : label };
  return conversion.places.from(undefined, {
    ...rounds,
    ...(namesRounds ? { label } : { itemName: label }),
    ...(naming && { label: naming.id }),
  });
}
