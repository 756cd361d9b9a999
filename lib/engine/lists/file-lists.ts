import { memoizeWeakly } from "../memoize";
import type { Candidate } from "../questionnaire/candidates";
import { NONE, own } from "../records";
import type { FileList } from "../schema/file-list.schema";
import type { Project } from "../schema/project.schema";

/** The loaded rows of one list from a file. */
export interface ListRows {
  /** Where the rows of all assignments are loaded, this has each of their codes once. */
  readonly items: readonly Candidate[];
  readonly byAssignment?: {
    readonly ids: readonly string[];
    items(assignmentId: string): readonly Candidate[];
  };
}

export const isFileList = (list: FileList | readonly unknown[]): list is FileList =>
  !Array.isArray(list);

export function fileListsOf({ lists = {} }: Project): [name: string, list: FileList][] {
  return Object.entries(lists).flatMap(([name, list]) => (isFileList(list) ? [[name, list]] : []));
}

/** Stands for rows that are not loaded. Its attribute changes whenever the published rows do. */
const unloadedRows = memoizeWeakly((published: { readonly sha256?: string }): Candidate[] => [
  { code: "", label: "", fromFile: "unloaded", attributes: { checksum: published.sha256 ?? "" } },
]);
const NOT_PUBLISHED = {};

/** Nothing can be said about the codes and attributes of such items. */
export const hasUnloadedRows = (items: readonly object[]) =>
  items.some((item) => "fromFile" in item && item.fromFile === "unloaded");

/** The items of a named list, whether it is written in the questionnaire or comes from a file. */
export function listItems(project: Project, name: string): readonly Candidate[] {
  const list = own(project.lists, name) ?? NONE;
  if (!isFileList(list)) return list;
  return (
    project.listRows?.get(name)?.items ??
    unloadedRows(own(project.listFiles, name) ?? NOT_PUBLISHED)
  );
}

/** One interview asks for the same assignment several times, so the last result is kept. */
const lastNarrowed = new WeakMap<Project, { id: string | undefined; project: Project }>();

/** The project as an interview on this assignment sees it. With no assignment it sees no such rows. */
export function forAssignment(project: Project, id: string | undefined): Project {
  if (!project.listRows) return project;
  const lists = [...project.listRows];
  if (!lists.some(([, rows]) => rows.byAssignment)) return project;
  const last = lastNarrowed.get(project);
  if (last && last.id === id) return last.project;

  const narrow = (rows: ListRows): ListRows =>
    rows.byAssignment ? { items: id === undefined ? NONE : rows.byAssignment.items(id) } : rows;
  const listRows = new Map(lists.map(([name, rows]) => [name, narrow(rows)]));
  const narrowed = { ...project, listRows };
  lastNarrowed.set(project, { id, project: narrowed });
  return narrowed;
}
