import { blockSchema } from "@/lib/engine/schema/block.schema";
import type { Text } from "@/lib/engine/schema/fields.schema";
import { pageSchema } from "@/lib/engine/schema/page.schema";

import type { Conversion, Written } from "./conversion.types";
import { isOnePage, isSection, type FormNode } from "./form-tree";
import { conditionText } from "./options";
import { propertiesOf, withOwnProperties } from "./own-properties";
import { ANY_QUESTION, readQuestions, readWording } from "./questions";
import { labelIsHeading, readLoop } from "./repeats";
import { mapText, readFile, readText } from "./texts";
import { readVariable } from "./variables";
import { and, TRUE, type Formula } from "./xpath/formula";

/** What a block, or the questionnaire as a whole, collects from its rows. */
interface Holder {
  readonly pages: string[];
  readonly blocks: string[];
  readonly variables: Written[];
  /** The label of the nearest group, which ODK shows above each of its questions. */
  readonly title?: Text;
}

const hasRepeat = (node: FormNode): boolean =>
  node.children.some((child) => child.role === "repeat" || hasRepeat(child));

const namesProperty = ({ row }: FormNode, isProperty: (key: string) => boolean) =>
  row.columns.some(({ key }) => isProperty(key.replace(/\..*/, "")));

/** As in ODK, each question has a page of its own, unless it is in a `field-list` group. */
export function readPages(conversion: Conversion) {
  const { expressions, findings, places, tree } = conversion;
  const pages: Written[] = [];
  const blocks: Written[] = [];

  const relevanceOf = (node: FormNode) =>
    expressions.attempt(node.row, "relevant", "routing", () => expressions.relevanceOf(node)) ??
    TRUE;

  /** A calculation that ODK shows read-only becomes a note with its value. */
  function calculatedNote(node: FormNode, holder: Holder, showIf: () => Formula): Written[] {
    const variable = readVariable(conversion, node);
    if (variable) holder.variables.push(variable);
    if (node.type.role === "calculation" || !(node.row.text("label") || node.row.text("hint")))
      return [];
    return readQuestions(conversion, node, showIf()).map((note) =>
      Object.assign(note, {
        id: tree.ids.take(`${node.id}_note`),
        text: variable
          ? mapText(note.text as Text, (text) => `${text}\n**{{${node.id}}}**`)
          : note.text,
      }),
    );
  }

  /** The questions of a row, or of a group within a page. */
  function questionsIn(node: FormNode, holder: Holder, showIf: () => Formula): Written[] {
    const { row, role, type } = node;
    if (type.remark && role !== "calculation")
      findings.warning(
        row,
        "type",
        `${role === "unsupported" ? "left out" : "changed"}: ${type.remark}`,
      );
    if (role === "calculation") return calculatedNote(node, holder, showIf);
    if (role === "question" || role === "note") return readQuestions(conversion, node, showIf());
    const heading =
      node.page && row.text("label") && isSection(node)
        ? [
            places.from(row, {
              id: node.id,
              type: "note",
              ...readWording(conversion, node),
              showIf: conditionText(showIf()),
            }),
          ]
        : [];
    const joined = (child: FormNode) =>
      expressions.attempt(child.row, "relevant", "routing", () =>
        and(showIf(), relevanceOf(child)),
      ) ?? TRUE;
    return [
      ...heading,
      ...node.children.flatMap((child) => questionsIn(child, holder, () => joined(child))),
    ];
  }

  function addPage(node: FormNode, holder: Holder): void {
    const { row, role } = node;
    const next = tree.nodes[node.order + 1];
    const questions = [node, ...(next?.otherOf === node ? [next] : [])].flatMap((one) =>
      questionsIn(one, holder, () => TRUE),
    );
    const [first] = questions;
    if (!first) return;

    const id = role === "repeat" ? tree.ids.take(`${node.id}_page`) : node.id;
    const { id: _id, type, ...wording } = first;
    const isPlainText =
      !isSection(node) &&
      type === "note" &&
      Object.keys(wording).every((key) => key in pageSchema.shape);
    const content = isSection(node)
      ? {
          instruction: readText(conversion, row, "hint", { node }),
          mediaRefs: readFile(conversion, row, "image"),
          questions,
        }
      : isPlainText
        ? wording
        : { questions };
    const page = {
      id,
      title: holder.title,
      showIf: role === "repeat" ? undefined : conditionText(relevanceOf(node)),
      ...content,
    };
    const owner = role === "repeat" ? blockSchema : role === "group" ? undefined : ANY_QUESTION;
    holder.pages.push(id);
    pages.push(
      withOwnProperties(
        conversion,
        { row, node },
        pageSchema,
        page,
        (key) => key === "id" || Boolean(owner && propertiesOf(owner).has(key)),
      ),
    );
  }

  function addBlock(node: FormNode, outer: Holder): void {
    const { row, id, role } = node;
    const repeats = role === "repeat";
    let inner: Holder = {
      ...outer,
      pages: [],
      blocks: [],
      variables: repeats ? [] : outer.variables,
    };
    if (repeats && isOnePage(node) && !hasRepeat(node)) addPage(node, inner);
    else for (const child of node.children) add(child, inner);

    if (inner.pages.length + inner.blocks.length === 0) {
      if (!repeats) return;
      // A loop that only calculates needs a page, which is never shown.
      inner.pages.push(tree.ids.take(`${id}_page`));
      pages.push(places.from(row, { id: inner.pages[0] }));
    }
    let showIf = conditionText(relevanceOf(node));
    if (repeats && showIf?.includes(`${id}.round`)) {
      const round = tree.ids.take(`${id}_round`);
      blocks.push(
        places.from(row, { id: round, pages: inner.pages, blocks: inner.blocks, showIf }),
      );
      [inner, showIf] = [{ ...inner, pages: [], blocks: [round] }, undefined];
    }
    const looping = repeats && { loop: readLoop(conversion, node), variables: inner.variables };
    const block = { id, showIf, pages: inner.pages, blocks: inner.blocks, ...looping };
    outer.blocks.push(id);
    blocks.push(
      withOwnProperties(
        conversion,
        { row, node },
        blockSchema,
        block,
        (key, column) => key === "id" || column === "loop.label",
      ),
    );
  }

  function add(node: FormNode, outer: Holder): void {
    if (node.otherOf) return;
    const label = labelIsHeading(node)
      ? readText(conversion, node.row, "label", { node, isLabel: true })
      : undefined;
    const holder = label ? { ...outer, title: label } : outer;
    if (isOnePage(node) && hasRepeat(node))
      findings.warning(
        node.row,
        "appearance",
        "changed: it holds a repeat, so its questions have pages of their own",
      );

    if (node.role === "repeat") addBlock(node, holder);
    else if (node.role !== "group" || (isOnePage(node) && !hasRepeat(node))) addPage(node, holder);
    else if (namesProperty(node, (key) => key === "relevant" || propertiesOf(blockSchema).has(key)))
      addBlock(node, holder);
    else for (const child of node.children) add(child, holder);
  }

  const top: Holder = { pages: [], blocks: [], variables: [] };
  for (const node of tree.top) add(node, top);
  return { variables: top.variables, blocks, pages };
}
