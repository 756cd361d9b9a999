import { isRecord } from "../records";

export type Path = readonly PropertyKey[];

const ITEM_NAMES = new Map([
  ["pages", "page"],
  ["questions", "question"],
  ["options", "option"],
  ["columns", "column"],
  ["blocks", "block"],
  ["quotas", "quota"],
  ["variables", "variable"],
  ["splits", "split"],
  ["groups", "group"],
  ["checks", "check"],
  ["jumps", "jump"],
]);
const QUOTED = new Set(["page", "block", "quota"]);

export function childAt(parent: unknown, key: PropertyKey): unknown {
  if (Array.isArray(parent)) return parent[Number(key)];
  return isRecord(parent) && Object.hasOwn(parent, key) ? parent[String(key)] : undefined;
}

function nameItem(list: string, item: unknown, index: number): string {
  const kind = ITEM_NAMES.get(list.replace("params.", ""));
  const id = childAt(item, "id") ?? childAt(item, "code");
  if (!kind || !isRecord(item)) return `${list}, entry ${index + 1}`;
  if ((typeof id !== "string" || !id.trim()) && typeof id !== "number")
    return `${kind} #${index + 1}`;
  return QUOTED.has(kind) ? `${kind} "${id}"` : `${kind} ${id}`;
}

/** `page "visit", question Q7, params.min`, for a path into the project. */
export function placeOf(project: unknown, path: Path): string {
  const parts: string[] = [];
  let keys: string[] = [];
  let node = project;
  for (const key of path) {
    node = childAt(node, key);
    if (typeof key === "number") {
      parts.push(nameItem(keys.join("."), node, key));
      keys = [];
    } else keys.push(String(key));
  }
  return [...parts, keys.join(".")].filter(Boolean).join(", ") || "project";
}
