import { describeProject } from "@/lib/engine";
import { codesOfPath, keyOf, parseKey } from "@/lib/engine/round-path";

import type { NamedInterview } from "../fieldwork/interview-facts";
import { entryOf } from "../maps";
import type { ArchivedQuestionnaire } from "../questionnaire/archived-questionnaires";
import { assignmentColumns } from "./assignment-tables";
import type { FileCell, RowWriter } from "./column-places";
import { AUDIT_COLUMNS, auditEvents, evidenceColumns } from "./evidence-columns";
import {
  ANSWER_DETAIL_COLUMNS,
  HEADER_COLUMNS,
  PAGE_TIME_COLUMNS,
  type FixedColumn,
} from "./header-columns";
import { createLoopTable, createRoundRows, loopsAroundPages, type LoopTable } from "./loop-tables";
import { createPersonalFilter, type Part, type PersonalFilter } from "./personal";
import { createAnswerReader, type AnswerReader } from "./question-reader";
import { createTableBuilder, type TableBuilder } from "./table-builder";
import type { Cell, Row, Table } from "./table.types";
import { createNamer } from "./unique-names";
import { createVariableReader, type VariableReader } from "./variable-reader";

export interface LayoutVersion extends Pick<ArchivedQuestionnaire, "contentHash" | "project"> {
  /** A device may hold this version, but no interview on it has arrived. */
  readonly unused?: boolean;
}

export interface Layout {
  /** The first has one row for each interview. */
  readonly tables: readonly Table[];
  /** The name, without an extension, of another file that belongs beside these tables. */
  fileName(name: string): string;
  /** `unplaced` describes whatever the interview holds that fits no column. */
  read(
    interview: NamedInterview,
    fileCell: FileCell,
  ): {
    readonly rows: readonly (readonly [table: string, row: Row])[];
    readonly unplaced: readonly string[];
  };
}

/** The data set's tables, and the way to those of the personal answers. */
export interface ExportLayout extends Layout {
  readonly filter: PersonalFilter;
  personal(): Layout;
}

const NAMING_COLUMNS = ["interview_id", "interview_label"];

interface VersionReader {
  readonly answers: ReadonlyMap<string, AnswerReader>;
  readonly variables: ReadonlyMap<string, VariableReader>;
  loopsAround(pageId: string): readonly LoopTable[];
}

/** Fixed columns come first in their table, so their places are those in the list. */
function fill<Source>(
  row: Cell[],
  columns: readonly FixedColumn<Source>[],
  source: Source,
): Cell[] {
  columns.forEach((column, index) => (row[index] = column.read(source)));
  return row;
}

/** It reads interviews that `filter` has reduced to this part. */
function layOutPart(
  questionnaires: readonly LayoutVersion[],
  filter: PersonalFilter,
  part: Part,
): Layout {
  const isData = part === "data";
  const belongs = ({ id }: { readonly id: string }) => filter.partOf(id) === part;
  const fileName = (name: string) =>
    isData ? name : name === "interviews" ? "personal" : `personal_${name}`;
  const builders = new Map<string, TableBuilder>();
  const uniqueName = createNamer(80);
  const tableNamed = (name: string) =>
    entryOf(builders, name, () => createTableBuilder(uniqueName(fileName(name))));

  function fixedTable<Source>(name: string, columns: readonly FixedColumn<Source>[]): TableBuilder {
    const table = tableNamed(name);
    for (const column of columns) table.slot({ ...column, group: "fixed" });
    return table;
  }
  const projects = questionnaires.map(({ project }) => project);
  const headerColumns = [
    ...HEADER_COLUMNS,
    ...assignmentColumns(projects),
    ...evidenceColumns(projects),
  ].filter(({ name, personal }) =>
    isData ? !personal : personal || NAMING_COLUMNS.includes(name),
  );
  const main = fixedTable("interviews", headerColumns);
  const answerDetails = isData && fixedTable("answer_details", ANSWER_DETAIL_COLUMNS);
  const pageTimes = isData && fixedTable("page_times", PAGE_TIME_COLUMNS);
  const audit =
    isData && projects.some(({ audioAudit }) => audioAudit) && fixedTable("audit", AUDIT_COLUMNS);

  const versions = new Map<string, VersionReader>();
  for (const [age, { contentHash, project, unused }] of questionnaires.entries()) {
    const described = describeProject(project);
    const [questions, variables] = [
      described.questions.filter(belongs),
      described.variables.filter(belongs),
    ];
    const version = { number: project.version, age, unused };
    const hasTable = ({ id }: { readonly id: string }) =>
      filter.isPersonalLoop(id)
        ? !isData
        : isData || [...questions, ...variables].some(({ loop }) => loop === id);
    const loops = new Map(
      described.loops
        .filter(hasTable)
        .map((loop) => [loop.id, createLoopTable(tableNamed(`${loop.id}_rounds`), loop, version)]),
    );
    const tables = { version, main, loops, named: tableNamed };
    const reader: VersionReader = {
      answers: new Map(questions.map((each) => [each.id, createAnswerReader(tables, each)])),
      variables: new Map(variables.map((each) => [each.id, createVariableReader(tables, each)])),
      loopsAround: loopsAroundPages(project, loops),
    };
    if (!unused) versions.set(contentHash, reader);
  }

  const read: Layout["read"] = (interview, fileCell) => {
    const rows: [string, Cell[]][] = [];
    const unplaced: string[] = [];
    function addRow(table: TableBuilder): Cell[] {
      const row = table.emptyRow();
      rows.push([table.name, row]);
      return row;
    }
    const writer: RowWriter = {
      row: fill(addRow(main), headerColumns, interview),
      fileCell,
      addRow,
      roundRow: createRoundRows(interview.id, addRow),
    };

    interview.pageTimes.forEach((page, index) => {
      if (!pageTimes) return;
      fill(addRow(pageTimes), PAGE_TIME_COLUMNS, {
        ...page,
        interviewId: interview.id,
        position: index + 1,
      });
    });
    if (audit) {
      for (const event of auditEvents(interview, fileCell))
        fill(addRow(audit), AUDIT_COLUMNS, event);
    }
    const version = versions.get(interview.contentHash);
    if (!version) return { rows, unplaced: ["its questionnaire is not in the archive"] };

    // The pages give the rounds their order, and a row even where this part has no answer.
    for (const { pageId, round } of interview.pageTimes) {
      for (const loop of version.loopsAround(pageId))
        writer.roundRow(loop, codesOfPath(round).slice(0, loop.outer.length + 1));
    }
    const seen = new Set<string>();
    for (const answer of interview.answers) {
      const key = keyOf(answer.questionId, answer.round);
      if (answerDetails) fill(addRow(answerDetails), ANSWER_DETAIL_COLUMNS, answer);
      if (seen.has(key) || !version.answers.get(answer.questionId)?.(answer, writer)) {
        unplaced.push(`its answer to ${answer.questionId} does not fit the questionnaire`);
      }
      seen.add(key);
    }
    for (const [key, value] of Object.entries(interview.variables)) {
      const { id, path } = version.variables.has(key) ? { id: key, path: [] } : parseKey(key);
      if (!version.variables.get(id)?.(path, value, writer))
        unplaced.push(`its variable ${key} is not in the questionnaire`);
    }
    return { rows, unplaced };
  };

  const tables = [...builders.values()].map((builder) => builder.build());
  return { tables: tables.filter(({ fields }) => fields.length > 0), fileName, read };
}

/** The tables of an export, for these versions of a questionnaire, newest first. */
export function createLayout(questionnaires: readonly LayoutVersion[]): ExportLayout {
  const filter = createPersonalFilter(questionnaires.map(({ project }) => project));
  const layOut = (part: Part): Layout => {
    const layout = layOutPart(questionnaires, filter, part);
    return {
      ...layout,
      read: (whole, fileCell) => layout.read(filter.keep(part, whole), fileCell),
    };
  };
  return { ...layOut("data"), filter, personal: () => layOut("personal") };
}
