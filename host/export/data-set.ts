import { mkdir, mkdtemp, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";

import type { NamedInterview } from "../fieldwork/interview-facts";
import { HostError, messageOf } from "../host-error";
import { entryOf } from "../maps";
import type { ExportFormat } from "./export-format";
import { writeCsv } from "./formats/csv";
import { writeSpss } from "./formats/spss";
import { jsonLinesFile, type JsonLinesFile } from "./json-lines-file";
import type { Layout } from "./layout";
import type { FileCell } from "./question-reader";
import type { Row, WriteTables } from "./table.types";

export const SET_ASIDE_FILE = "set_aside.jsonl";

const WRITERS: Record<Exclude<ExportFormat, "jsonl">, WriteTables> = {
  csv: writeCsv,
  spss: writeSpss,
  // Its library takes as long to load as a small export takes to run.
  xlsx: async (tables, folder) => (await import("./formats/xlsx")).writeXlsx(tables, folder),
};

interface DataSetWriter {
  /** `files` has the saved files by media id, or is null when none were fetched. Returns what found no column. */
  add(
    interview: NamedInterview,
    files: ReadonlyMap<string, string> | null,
  ): Promise<readonly string[]>;
  /** Keeps a whole document that the tables cannot hold. */
  setAside(id: string, cause: string, document: object): Promise<void>;
}

async function moveInto(folder: string, from: string): Promise<string[]> {
  const names = await readdir(from);
  await rm(path.join(folder, SET_ASIDE_FILE), { force: true });
  for (const name of names) {
    await rename(path.join(from, name), path.join(folder, name)).catch((error: unknown) => {
      throw new HostError(
        `Could not replace ${name}. Is it open in another program? (${messageOf(error)})`,
      );
    });
  }
  return names;
}

/**
 * Rows wait on disk, so memory stays flat, and the files take their places last, so a failed export
 * leaves the one before it whole. Returns their names.
 */
export async function writeDataSet(
  {
    layout,
    format,
    folder,
  }: { readonly layout: Layout; readonly format: ExportFormat; readonly folder: string },
  supply: (writer: DataSetWriter) => Promise<void>,
): Promise<string[]> {
  await mkdir(folder, { recursive: true }).catch((error: unknown) => {
    throw new HostError(`Could not make the folder ${folder}. (${messageOf(error)})`);
  });
  const scratch = await mkdtemp(path.join(folder, "unfinished-"));
  const finished = path.join(scratch, "finished");
  const spools = new Map<string, JsonLinesFile<Row>>();
  const spoolOf = (table: string) =>
    entryOf(spools, table, () => jsonLinesFile<Row>(path.join(scratch, `${table}.rows`)));
  const documents = jsonLinesFile<object>(path.join(finished, "interviews.jsonl"));
  const aside = jsonLinesFile<object>(path.join(finished, SET_ASIDE_FILE));

  const writer: DataSetWriter = {
    async add(interview, files) {
      if (format === "jsonl") {
        await documents.add({ ...interview, files: Object.fromEntries(files ?? []) });
        return [];
      }
      const fileCell: FileCell = (id) => (files ? (files.get(id) ?? { gap: "file_missing" }) : id);
      const { rows, unplaced } = layout.read(interview, fileCell);
      for (const [table, row] of rows) await spoolOf(table).add(row);
      return unplaced;
    },
    async setAside(id, cause, document) {
      await aside.add({ id, cause, document });
      await aside.flush();
    },
  };

  try {
    await mkdir(finished);
    await supply(writer);
    if (format === "jsonl") await documents.flush();
    else
      await WRITERS[format](
        layout.tables.map((table) => ({ ...table, rows: spoolOf(table.name).read })),
        finished,
      );
    return await moveInto(folder, finished);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
