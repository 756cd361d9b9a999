import type { Conversion, Written } from "./conversion.types";
import type { FormRow } from "./form-row";
import type { FormNode } from "./form-tree";
import { readText } from "./texts";
import { countOfRounds } from "./xpath/rounds";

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

/** A `loop.label` that is only a question's name is no text to translate. */
export const bareRoundLabel = (row: FormRow) =>
  row.text("loop.label").includes("{") ? undefined : row.text("loop.label");

const namesRounds = ({ row }: FormNode) => row.text("label").includes("${");

/** The items of `loop.over` name the rounds, so such a repeat's label is a heading, as a group's is. */
export const labelIsHeading = (node: FormNode) =>
  node.role === "group" ||
  (node.role === "repeat" && node.row.text("loop.over") !== "" && !namesRounds(node));

/** A repeat with a count is a loop of that many rounds, and one without is a roster. */
export function readLoop(conversion: Conversion, node: FormNode): Written {
  const { row, last } = node;
  const [label, roundLabel] = ["label", "loop.label"].map((column) =>
    readText(conversion, row, column, {
      node: { ...node, repeats: [...node.repeats, node], order: last + 1 },
      isLabel: true,
    }),
  );
  const isChosenFrom = ({ name }: FormNode) => conversion.tree.chosenFrom.has(name);
  const naming = conversion.tree.nodes
    .slice(node.order, last + 1)
    .find((inner) => inner.repeats.at(-1) === node && isChosenFrom(inner));
  const hasOwnRounds = row.columns.some(({ key }) => key === "loop.over" || key === "loop.times");
  const isRoster = !hasOwnRounds && !row.text("repeat_count");
  const rounds = row.text("repeat_count")
    ? { times: timesOf(conversion, node) ?? 1 }
    : isRoster && { open: true, title: namesRounds(node) ? undefined : label };
  return conversion.places.from(undefined, {
    ...rounds,
    ...(namesRounds(node)
      ? { label }
      : !labelIsHeading(node) && !(isRoster && roundLabel) && { itemName: label }),
    ...(naming && { label: naming.id }),
    ...(roundLabel && { label: bareRoundLabel(row) ?? roundLabel }),
  });
}
