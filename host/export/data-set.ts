import path from "node:path";

import type { NamedInterview } from "../fieldwork/interview-facts";
import type { ReviewLog } from "../review/reviewed-interviews";
import { codebookOf } from "./codebook";
import { addToProfiles, withProfile } from "./column-profile";
import { writeExportFolder, type ExportFolder } from "./export-folder";
import type { ExportFormat } from "./export-format";
import { writeCsv } from "./formats/csv";
import { writeSav } from "./formats/sav";
import { writeSpss } from "./formats/spss";
import { requireRoomInSheets, writeXlsx } from "./formats/xlsx";
import { jsonLinesFile } from "./json-lines-file";
import type { ExportLayout, Layout } from "./layout";
import type { Part } from "./personal";
import type { FileCell } from "./column-places";
import { reviewLogTable } from "./review-log";
import type { FilledTable, Row, WriteTables } from "./table.types";

export const SET_ASIDE_FILE = "set_aside.jsonl";

const WRITERS = { csv: writeCsv, sav: writeSav, spss: writeSpss, xlsx: writeXlsx };

/** The saved files by media id, or null when none were fetched. */
type SavedFiles = ReadonlyMap<string, string> | null;

interface PartWriter {
  /** Returns what found no column. */
  add(interview: NamedInterview, files: SavedFiles): Promise<readonly string[]>;
  /** `more` are tables that do not come from the interviews. */
  finish(more: readonly FilledTable[]): Promise<void>;
}

export interface DataSetWriter extends Pick<PartWriter, "add"> {
  readonly folder: ExportFolder;
  readonly parts: readonly Part[];
  /** Keeps a whole document that the tables cannot hold. */
  setAside(id: string, cause: string, document: object): Promise<void>;
}

interface DataSetRequest {
  readonly layout: ExportLayout;
  readonly format: ExportFormat;
  readonly folder: string;
  /** Also writes the personal answers, to files of their own. */
  readonly personal?: boolean;
  readonly log?: ReviewLog;
  /** Gives further tables, once all interviews have been added. */
  readonly moreTables?: (part: Part) => readonly FilledTable[];
}

/** Rows wait on disk until all have been seen, so memory stays flat. */
function tableWriter(layout: Layout, write: WriteTables, folder: ExportFolder): PartWriter {
  const tables = layout.tables.map(({ name, fields }) => {
    const spool = jsonLinesFile<Row>(path.join(folder.scratch, `${name}.rows`));
    return { name, fields: fields.map(withProfile), rowCount: 0, spool, rows: spool.read };
  });
  const byName = new Map(tables.map((table) => [table.name, table]));
  return {
    async add(interview, files) {
      const fileCell: FileCell = (id) => (files ? (files.get(id) ?? { gap: "file_missing" }) : id);
      const { rows, unplaced } = layout.read(interview, fileCell);
      for (const [name, row] of rows) {
        const table = byName.get(name);
        if (!table) throw new Error(`The layout has no table ${name}`);
        table.rowCount++;
        addToProfiles(table.fields, row);
        await table.spool.add(row);
      }
      return unplaced;
    },
    finish(more) {
      const all = [...tables, ...more];
      const codebook = codebookOf(layout.fileName("codebook"), all);
      return write({ tables: all, codebook }, folder.finished);
    },
  };
}

function documentWriter(
  file: string,
  reduce: (whole: NamedInterview) => NamedInterview,
): PartWriter {
  const documents = jsonLinesFile<object>(file);
  return {
    async add(whole, saved) {
      const interview = reduce(whole);
      const files = [...(saved ?? [])].filter(([id]) => interview.mediaIds.includes(id));
      await documents.add({ ...interview, files: Object.fromEntries(files) });
      return [];
    },
    async finish(more) {
      await documents.flush();
      for (const { name, fields, rows } of more) {
        const lines = jsonLinesFile<object>(path.join(path.dirname(file), `${name}.jsonl`));
        for await (const row of rows())
          await lines.add(Object.fromEntries(fields.map((field, at) => [field.name, row[at]])));
        await lines.flush();
      }
    },
  };
}

function openPart(request: DataSetRequest, part: Part, folder: ExportFolder) {
  const { layout, format, log, moreTables = () => [] } = request;
  const own = part === "data" ? layout : layout.personal();
  if (format === "xlsx") requireRoomInSheets(own.tables);
  const fileOf = (name: string) => path.join(folder.finished, own.fileName(name));
  const writer =
    format === "jsonl"
      ? documentWriter(`${fileOf("interviews")}.jsonl`, (whole) => layout.filter.keep(part, whole))
      : tableWriter(own, WRITERS[format], folder);
  const aside = jsonLinesFile<object>(fileOf(SET_ASIDE_FILE));

  // Nobody can tell which parts of an odd document are personal.
  const mayHoldDocuments = part === "personal" || layout.filter.isEmpty;
  async function setAside(id: string, cause: string, document: object): Promise<void> {
    await aside.add({ id, cause, ...(mayHoldDocuments && { document }) });
    await aside.flush();
  }
  const reviews = log && reviewLogTable(own.fileName("review_log"), log, layout.filter, part);
  function finish() {
    const more = moreTables(part).map((table) => ({ ...table, name: own.fileName(table.name) }));
    return writer.finish([...more, ...(reviews?.rowCount ? [reviews] : [])]);
  }
  return { ...writer, setAside, finish };
}

/** Returns the names of the files that were written, without the media files. */
export function writeDataSet(
  request: DataSetRequest,
  supply: (writer: DataSetWriter) => Promise<void>,
): Promise<string[]> {
  return writeExportFolder(request.folder, async (folder) => {
    const parts: Part[] = request.personal ? ["data", "personal"] : ["data"];
    const writers = parts.map((part) => openPart(request, part, folder));
    await supply({
      folder,
      parts,
      async add(interview, files) {
        const unplaced = await Promise.all(writers.map((writer) => writer.add(interview, files)));
        return [...new Set(unplaced.flat())];
      },
      async setAside(...odd) {
        for (const writer of writers) await writer.setAside(...odd);
      },
    });
    for (const writer of writers) await writer.finish();
  });
}
