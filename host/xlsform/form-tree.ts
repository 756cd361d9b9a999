import { LIMITS } from "@/lib/engine";
import { nearMiss } from "@/lib/engine/check/near-miss";
import { isReadableName } from "@/lib/engine/expressions/syntax";

import type { Findings } from "./findings";
import type { FormRow } from "./form-row";
import { readType, TYPE_NAMES, type WrittenType } from "./row-types";

/** A row of the survey sheet, in its groups and repeats. */
export interface FormNode {
  readonly row: FormRow;
  readonly name: string;
  /** The name, unless that is taken or no condition could read it. */
  id: string;
  readonly type: WrittenType;
  /** What the row does, which its other cells can change: a read-only question is a calculation. */
  readonly role: WrittenType["role"];
  readonly appearance: readonly string[];
  readonly parent: FormNode | undefined;
  readonly children: FormNode[];
  /** The repeats around it, outermost first. */
  readonly repeats: readonly FormNode[];
  /** The `field-list` group or repeat whose page it is on. */
  readonly page: FormNode | undefined;
  /** Its position among all nodes, and that of the last node inside it. */
  readonly order: number;
  last: number;
  /** The question to which `or_other` has added this text field. */
  readonly otherOf?: FormNode;
}

export type FormTree = ReturnType<typeof buildTree>;

const TEXT_FIELD: WrittenType = {
  name: "text",
  role: "question",
  type: "open",
  kind: "text",
  lists: [],
  orOther: false,
};

export const isYes = (cell: string) => /^(yes|true|true\(\)|1)$/i.test(cell);
export const isNo = (cell: string) => /^(no|false|false\(\)|0|)$/i.test(cell);

export const isSection = ({ role }: FormNode) => role === "group" || role === "repeat";

export const isOnePage = ({ appearance }: FormNode) =>
  appearance.includes("field-list") || appearance.includes("table-list");

function roleOf(row: FormRow, { role }: WrittenType, appearance: readonly string[]) {
  if (role !== "question" && role !== "note") return role;
  const isAsked = role === "question" && row.text("label") && !isYes(row.text("read_only"));
  if (row.text("calculation") && !(isAsked && row.text("trigger"))) return "calculation";
  if (role === "question" && isYes(row.text("read_only"))) return "calculation";
  // Such a row is only the heading of the choices under it.
  return appearance.includes("label") ? "note" : role;
}

function createIds() {
  const taken = new Set<string>();
  const nextSuffix = new Map<string, number>();
  return {
    isFree: (name: string) => isReadableName(name) && !/^__/.test(name) && !taken.has(name),
    /** Takes this id, or one like it. */
    take(wanted: string): string {
      const letters = wanted.replace(/[^\p{L}\p{N}_]+/gu, "_").replace(/^_+/, "_");
      const base = isReadableName(letters) ? letters : `q_${letters}`;
      let id = base;
      while (taken.has(id)) {
        const suffix = nextSuffix.get(base) ?? 2;
        nextSuffix.set(base, suffix + 1);
        id = `${base}_${suffix}`;
      }
      taken.add(id);
      return id;
    },
  };
}

function readNodes(rows: readonly FormRow[], findings: Findings): FormNode[] {
  const nodes: FormNode[] = [];
  const open: FormNode[] = [];
  const reportUnended = ({ row, role }: FormNode) =>
    findings.error(row, "type", `this ${role} has no end_${role}`);

  function add(own: Pick<FormNode, "row" | "name" | "type" | "role" | "appearance" | "otherOf">) {
    const parent = open.at(-1);
    const repeats = open.filter(({ role }) => role === "repeat");
    // The rounds of a repeat cannot share a page with what is around it.
    const page = open
      .slice(
        Math.max(
          0,
          open.findLastIndex(({ role }) => role === "repeat"),
        ),
      )
      .find(isOnePage);
    const order = nodes.length;
    const node: FormNode = {
      ...own,
      id: "",
      parent,
      children: [],
      repeats,
      page,
      order,
      last: order,
    };
    nodes.push(node);
    parent?.children.push(node);
    for (const section of open) section.last = order;
    return node;
  }

  for (const row of rows) {
    const cell = row.text("type");
    if (isYes(row.text("disabled"))) continue;
    const type = readType(cell);
    if (!type) {
      const meant = nearMiss(cell.split(/\s/)[0] ?? "", TYPE_NAMES);
      if (cell)
        findings.error(
          row,
          "type",
          `"${cell}" is not a type${meant ? ` (did you mean ${meant}?)` : ""}`,
        );
      else if (row.text("name")) findings.error(row, "type", "is empty");
    } else if (type.role === "end") {
      const ended = /repeat/i.test(cell) ? "repeat" : "group";
      const at = open.findLastIndex(({ role }) => role === ended);
      if (at >= 0) open.splice(at).slice(1).forEach(reportUnended);
      else findings.error(row, "type", `there is no ${ended} to end here`);
    } else {
      const appearance = row.text("appearance").toLowerCase().split(/\s+/);
      const role = roleOf(row, type, appearance);
      if (!row.text("name") && (role === "question" || role === "calculation"))
        findings.error(row, "name", "is empty");
      const name = row.text("name") || `${role}_${row.source.number}`;
      const node = add({ row, name, type, role, appearance });
      if (type.orOther && role === "question")
        add({ row, name: `${name}_other`, type: TEXT_FIELD, role, appearance: [], otherOf: node });
      if (isSection(node) && open.push(node) > LIMITS.nesting) {
        findings.error(
          row,
          "type",
          `groups lie more than ${LIMITS.nesting} deep; is an end_group missing?`,
        );
        return [];
      }
    }
  }
  open.forEach(reportUnended);
  return nodes;
}

export function buildTree(rows: readonly FormRow[], findings: Findings) {
  const nodes = readNodes(rows, findings);
  const ids = createIds();
  // A filter reads its choice under this word, and a question of that name would hide it.
  if (rows.some((row) => row.text("choice_filter"))) ids.take("option");

  const holdsValue = ({ role }: FormNode) => role === "question" || role === "calculation";
  const others = nodes.filter((node) => node.role === "note" || isSection(node));
  const named = [...nodes.filter(holdsValue), ...others];
  for (const node of named) if (ids.isFree(node.name)) node.id = ids.take(node.name);
  for (const node of named) {
    node.id ||= ids.take(node.name);
    if (node.id !== node.name && holdsValue(node))
      findings.warning(
        node.row,
        "name",
        `changed: its id is ${node.id}, since "${node.name}" is taken or cannot be an id`,
      );
  }

  const byName = new Map<string, FormNode[]>();
  for (const node of nodes) {
    if (!byName.get(node.name)?.push(node)) byName.set(node.name, [node]);
  }
  /** The names in types such as `select_one ${name}`. */
  const chosenFrom = new Set(
    nodes.map(({ type }) => /^\$\{(.+)\}$/.exec(type.lists[0] ?? "")?.[1]),
  );
  // ODK adds "other" to the list itself, so every unfiltered question with that list offers it.
  const withOther = new Set(
    nodes.filter(({ type }) => type.orOther).map(({ type }) => type.lists[0]),
  );
  const offersOther = ({ type, row }: FormNode) =>
    type.orOther || (withOther.has(type.lists[0]) && !row.text("choice_filter"));
  return {
    nodes,
    chosenFrom,
    offersOther,
    top: nodes.filter(({ parent }) => !parent),
    byName,
    ids,
  };
}
