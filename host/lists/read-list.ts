import { mapValues } from "es-toolkit/object";
import { realpath } from "node:fs/promises";
import path from "node:path";

import { LIMITS } from "@/lib/engine";
import type { StoredRows } from "@/lib/engine/lists/stored-rows";
import { name } from "@/lib/engine/schema/fields.schema";
import type { FileList } from "@/lib/engine/schema/file-list.schema";
import { hasPipes } from "@/lib/engine/text/template";
import { countOf } from "@/utils/format";

import { HostError } from "../host-error";
import { entryOf } from "../maps";
import { headerKey } from "../sheets/cells";
import { readTable } from "../sheets/read-table";
import type { SheetRow } from "../sheets/sheet.types";
import type { Table } from "../sheets/table";
import { readAttributeColumn } from "./attribute-column";

export interface ReadList {
  readonly rows: StoredRows;
  /** With `assignmentColumn`, the places in `rows` of each assignment's rows. */
  readonly byAssignment?: ReadonlyMap<string, readonly number[]>;
}

/** Most codes pass this, which is much faster than their schema. */
const PLAIN_CODE = /^[a-z\d][\w.-]{0,99}$/i;

export const locationOf = ({ file }: FileList, folder: string) =>
  path.isAbsolute(file) ? file : path.join(folder, file.replaceAll("\\", "/"));

/**
 * A questionnaire may come from a client, so it must not be able to publish files outside its
 * folder.
 */
async function requireBeside(location: string, folder: string): Promise<void> {
  const real = await realpath(location).catch(() => null);
  if (!real) throw new HostError(`${location}: there is no such file`);
  const inside = path.relative(await realpath(folder), real);
  if (inside.split(path.sep)[0] === ".." || path.isAbsolute(inside))
    throw new HostError(`${location}: a list must lie in the questionnaire's folder, or below it`);
}

async function openTable(list: FileList, folder: string): Promise<Table> {
  const { sheet, code = "code", label = {}, group, assignmentColumn } = list;
  const labels = typeof label === "string" ? [label] : Object.values(label);
  const required = [code, ...labels, group, assignmentColumn].filter(
    (column) => column !== undefined,
  );
  await requireBeside(locationOf(list, folder), folder);
  const table = await readTable(locationOf(list, folder), { required, sheet });

  const most = assignmentColumn ? LIMITS.assignedListRows : LIMITS.listRows;
  if (table.rows.length === 0) throw new HostError(`${table.source}: has no rows under its header`);
  if (table.rows.length > most) {
    throw new HostError(
      `${table.source}: has ${countOf(table.rows.length, "row")}: the limit is 100,000 rows a list, and 1,000,000 with assignmentColumn`,
    );
  }
  return table;
}

function readCodes(table: Table, column: string): string[] {
  return table.rows.map((row) => {
    const code = table.code(row, column);
    const fault = PLAIN_CODE.test(code) ? undefined : name.safeParse(code).error?.issues[0];
    if (fault) table.report(row, column, fault.message);
    return code;
  });
}

function readWording(table: Table, row: SheetRow, column: string): string {
  const text = table.text(row, column);
  if (hasPipes(text))
    table.report(row, column, "a list from a file takes no {{ }}; remove the braces");
  return text;
}

function readLabels(table: Table, label: NonNullable<FileList["label"]>): StoredRows["labels"] {
  const [first = ""] = typeof label === "string" ? [label] : Object.values(label);
  if (!table.has(first)) return undefined;
  return table.rows.map((row) => {
    const text = readWording(table, row, first);
    if (text === "") table.report(row, first, "must not be empty");
    if (typeof label === "string") return text;
    return mapValues(label, (column) => readWording(table, row, column) || text);
  });
}

/** Gives the places of each owner's rows, and reports a code that one owner has twice. */
function groupRows(
  table: Table,
  column: string,
  codes: readonly string[],
  owners?: readonly string[],
) {
  const byOwner = new Map<string, Map<string, number>>();
  table.rows.forEach((row, at) => {
    const [code = "", owner = ""] = [codes[at], owners?.[at]];
    const places = entryOf(byOwner, owner, () => new Map<string, number>());
    const earlier = table.rows[places.get(code) ?? -1];
    if (earlier) table.report(row, column, `"${code}" is already in row ${earlier.number}`);
    else if (places.set(code, at).size === LIMITS.listRows + 1)
      table.report(row, null, `"${owner}" has too many rows: the limit is 100,000 an assignment`);
  });
  return new Map([...byOwner].map(([owner, places]) => [owner, [...places.values()]]));
}

/** Throws with every wrong cell, each named by its file, row and column. */
export async function readList(list: FileList, folder: string): Promise<ReadList> {
  const { code = "code", label = "label", group, assignmentColumn, asText } = list;
  const table = await openTable(list, folder);
  const named = [
    code,
    ...(typeof label === "string" ? [label] : Object.values(label)),
    assignmentColumn ?? "",
  ];
  const others = table.columns.filter(
    (column) => !named.map(headerKey).includes(headerKey(column)),
  );

  const codes = readCodes(table, code);
  const owners = assignmentColumn ? readCodes(table, assignmentColumn) : undefined;
  const byOwner = groupRows(table, code, codes, owners);
  const rows: StoredRows = {
    formatVersion: 1,
    codes,
    labels: readLabels(table, label),
    groups: group ? table.rows.map((row) => readWording(table, row, group)) : undefined,
    attributes: others.map((column) => [
      headerKey(column),
      asText
        ? table.rows.map((row) => table.text(row, column))
        : readAttributeColumn(table, column),
    ]),
  };
  table.throwIfProblems();
  return { rows, byAssignment: owners && byOwner };
}
