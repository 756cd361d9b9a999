import { headerKey } from "../sheets/cells";
import type { Findings } from "./findings";
import { readColumn, type FormRow } from "./form-row";
import type { FormTree } from "./form-tree";
import type { Form } from "./read-form";
import { Unconvertible } from "./xpath/unconvertible";

export interface ChoiceList {
  /** Its name in the questionnaire. */
  readonly id: string;
  readonly file: string | undefined;
  /** Its row on the files sheet. Only `check` opens that file, so its rows and codes are unknown here. */
  readonly filesRow?: FormRow;
  readonly codeColumn: string;
  readonly labelColumn: string;
  /** ODK lets several rows have one code. */
  readonly rowsByCode: ReadonlyMap<string, readonly [FormRow, ...FormRow[]]>;
  readonly codes?: ReadonlySet<string>;
  readonly repeatsCodes: boolean;
  /** The headers of the columns that expressions read. */
  readonly readColumns: Set<string>;
  /** Whether the questionnaire names it. */
  isUsed: boolean;
}

/** Put ahead of a name on the external_choices sheet, since the choices sheet may have it too. */
export const EXTERNAL = "external ";

export type ChoiceLists = ReturnType<typeof createChoiceLists>;

/** The header, as it is written, of the column that an expression names. */
export function headerOf({ rowsByCode, filesRow }: ChoiceList, column: string): string | undefined {
  if (filesRow) return column;
  const [rows] = rowsByCode.values();
  return rows?.[0].table.columns.find(
    (header) => readColumn(header).key === readColumn(column).key,
  );
}

export function createChoiceLists(form: Form, { ids }: FormTree, findings: Findings) {
  const onSheets = new Map<string, FormRow[]>();
  for (const [sheet, prefix] of [
    ["choices", ""],
    ["externalchoices", EXTERNAL],
  ] as const) {
    for (const row of form.rows(sheet)) {
      const name = row.text("list_name");
      if (!name && row.text("name"))
        findings.warning(row, "list_name", "left out: it is in no list");
      if (name && !onSheets.get(prefix + name)?.push(row)) onSheets.set(prefix + name, [row]);
    }
  }
  const lists = new Map<string, ChoiceList>();
  const idFor = (name: string) => ids.take(ids.isFree(name) ? name : `${name}_list`);

  const onFilesSheet = new Map<string, ChoiceList>();
  for (const row of form.rows("files").filter((one) => one.text("file"))) {
    const name = row.text("list_name");
    if (!name) findings.error(row, "file", "give it a name in a column list_name");
    else if (onSheets.has(name) || onFilesSheet.has(name))
      findings.error(row, "list_name", `another list has the name ${name}`);
    else
      onFilesSheet.set(name, {
        id: idFor(name),
        file: row.text("file"),
        filesRow: row,
        codeColumn: row.text("code") || "code",
        labelColumn: row.text("label") || "label",
        rowsByCode: new Map(),
        repeatsCodes: false,
        readColumns: new Set(),
        isUsed: true,
      });
  }

  function rowsOf(source: string): readonly FormRow[] {
    const spelled = () =>
      [...onSheets].find(([name]) => name.toLowerCase() === source.toLowerCase());
    const rows = form.files.get(source) ?? onSheets.get(source) ?? spelled()?.[1];
    if (rows) return rows;
    throw new Unconvertible(
      /\.(csv|xlsx)$/i.test(source)
        ? `${source} is not beside the workbook; if its name has a space, put it on the files sheet`
        : `the choices sheet has no list "${source}"`,
    );
  }

  function read(source: string, codeColumn: string, labelColumn: string): ChoiceList {
    const rowsByCode = new Map<string, [FormRow, ...FormRow[]]>();
    let repeatsCodes = false;
    for (const row of rowsOf(source)) {
      const column = codeColumn === "name" && !row.table.has("name") ? "value" : codeColumn;
      const code = row.table.code(row.source, row.header(column));
      if (!code && codeColumn === "name") findings.warning(row, "name", "left out: it has no name");
      if (rowsByCode.get(code)?.push(row)) repeatsCodes = true;
      else if (code) rowsByCode.set(code, [row]);
    }
    if (rowsByCode.size === 0)
      throw new Unconvertible(`${source} has nothing in a column "${codeColumn}"`);

    const file = form.files.has(source) ? source : undefined;
    const name = file?.replace(/\.\w+$/, "") ?? source;
    const codes = new Set(rowsByCode.keys());
    return {
      id: idFor(name),
      file,
      codeColumn,
      labelColumn,
      rowsByCode,
      codes,
      repeatsCodes,
      readColumns: new Set(),
      isUsed: false,
    };
  }

  return {
    /** A list of the choices sheet, or a file. Another code column makes another list. */
    get(source: string, codeColumn = "name", labelColumn = "label"): ChoiceList {
      const described = onFilesSheet.get(source);
      if (described) return described;
      const key = [source, headerKey(codeColumn), headerKey(labelColumn)].join("\n");
      const list = lists.get(key) ?? read(source, codeColumn, labelColumn);
      lists.set(key, list);
      return list;
    },
    /** What `instance('name')` and `pulldata('name', …)` read. */
    sourceOf: (name: string) =>
      onFilesSheet.has(name) || (onSheets.has(name) && !form.files.has(`${name}.csv`))
        ? name
        : name.replace(/(\.csv)?$/i, ".csv"),
    isOnSheet: (name: string) => onSheets.has(name),
    used: () => [...onFilesSheet.values(), ...lists.values()].filter(({ isUsed }) => isUsed),
  };
}
