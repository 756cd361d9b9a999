import { nearMiss } from "@/lib/engine/check/near-miss";

import { EXTERNAL, type ChoiceList, type ChoiceLists } from "./choice-lists";
import type { FormNode, FormTree } from "./form-tree";
import { parametersOf } from "./parameters";
import { Mistake, Unconvertible } from "./xpath/unconvertible";

/** `select_one ${name}` chooses among the answers to a question in a repeat. */
export type ChoiceSource =
  | { readonly list: ChoiceList; readonly answersTo?: undefined }
  | { readonly list?: undefined; readonly answersTo: FormNode; readonly repeat: FormNode };

export function nodeNamed({ byName }: FormTree, name: string): FormNode {
  const [node, other] = byName.get(name) ?? [];
  if (!node) {
    const meant = nearMiss(name, byName.keys());
    throw new Mistake(`no row has the name ${name}${meant ? ` (did you mean ${meant}?)` : ""}`);
  }
  if (other)
    throw new Unconvertible(
      `rows ${node.row.source.number} and ${other.row.source.number} both have the name ${name}`,
    );
  return node;
}

const ANSWERS_TO = /^\$\{(.+)\}$/;
/** The name from which one of our own selections takes its items. */
const SELECTED_FROM =
  /(?:^|(?:roundsOf|[cC]hosenIn|chosenInAll|shownIn|ratedIn|topOf)[^\p{L}_]+)([\p{L}\d_]+)/u;

/** The earlier repeat whose rounds this repeat goes through, or this question offers. */
export function sourceRepeatOf(node: FormNode, tree: FormTree): FormNode | undefined {
  const [, name = ""] = ANSWERS_TO.exec(node.type.lists[0] ?? "") ?? [];
  const answersTo = tree.byName.get(name)?.find(({ order }) => order < node.order);
  if (answersTo) return answersTo.repeats.at(-1);
  const selection = node.row.text(node.role === "repeat" ? "loop.over" : "optionsFrom");
  const [, id] = SELECTED_FROM.exec(selection) ?? [];
  const source = id ? tree.nodes.slice(0, node.order).find((one) => one.id === id) : undefined;
  return source?.role === "question" ? sourceRepeatOf(source, tree) : source;
}

export function choiceSourceOf(
  { type, row, order }: FormNode,
  tree: FormTree,
  lists: ChoiceLists,
): ChoiceSource | undefined {
  const [source] = type.lists;
  if (!source) return undefined;
  const [, name] = ANSWERS_TO.exec(source) ?? [];
  if (!name) {
    const parameters = parametersOf(row);
    return {
      list: lists.get(
        type.choicesIn === "external_choices" ? EXTERNAL + source : source,
        parameters.get("value"),
        parameters.get("label"),
      ),
    };
  }
  const answersTo = nodeNamed(tree, name);
  const repeat = answersTo.repeats.at(-1);
  if (!repeat) throw new Unconvertible(`${name} is not in a repeat`);
  if (answersTo.order >= order) throw new Unconvertible(`${name} must come before this row`);
  return { answersTo, repeat };
}
