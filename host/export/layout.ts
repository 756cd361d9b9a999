import { describeProject, type VariableValue } from "@/lib/engine";
import { keyOf } from "@/lib/engine/round-path";

import type { NamedInterview } from "../fieldwork/interview-facts";
import { entryOf } from "../maps";
import type { ArchivedQuestionnaire } from "../questionnaire/archived-questionnaires";
import {
  ANSWER_DETAIL_COLUMNS,
  HEADER_COLUMNS,
  PAGE_TIME_COLUMNS,
  type FixedColumn,
} from "./header-columns";
import { codeCell } from "./numerals";
import {
  createAnswerReader,
  type AnswerReader,
  type FileCell,
  type RowWriter,
} from "./question-reader";
import { createTableBuilder, type Slot, type TableBuilder } from "./table-builder";
import type { Cell, Row, Table } from "./table.types";
import { createNamer } from "./unique-names";

export interface Layout {
  /** The first has one row an interview. */
  readonly tables: readonly Table[];
  /** `unplaced` tells of whatever the interview holds that no column can. */
  read(
    interview: NamedInterview,
    fileCell: FileCell,
  ): {
    readonly rows: readonly (readonly [table: string, row: Row])[];
    readonly unplaced: readonly string[];
  };
}

interface VersionReader {
  readonly answers: ReadonlyMap<string, AnswerReader>;
  readonly variables: ReadonlyMap<string, Slot>;
}

function variableCell(value: VariableValue): Cell {
  if (typeof value === "boolean") return Number(value);
  if (typeof value === "string") return codeCell(value);
  return value === null || typeof value === "number" ? value : value.join(" | ");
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

/** The tables of an export, for these versions of a questionnaire, newest first. */
export function createLayout(
  questionnaires: readonly Pick<ArchivedQuestionnaire, "contentHash" | "project">[],
): Layout {
  const builders = new Map<string, TableBuilder>();
  const fileNameOf = createNamer(80);
  const tableNamed = (name: string) =>
    entryOf(builders, name, () => createTableBuilder(fileNameOf(name)));

  function fixedTable<Source>(name: string, columns: readonly FixedColumn<Source>[]): TableBuilder {
    const table = tableNamed(name);
    for (const column of columns) table.slot({ ...column, group: "fixed" });
    return table;
  }
  const main = fixedTable("interviews", HEADER_COLUMNS);
  const answerDetails = fixedTable("answer_details", ANSWER_DETAIL_COLUMNS);
  const pageTimes = fixedTable("page_times", PAGE_TIME_COLUMNS);

  const versions = new Map<string, VersionReader>();
  for (const { contentHash, project } of questionnaires) {
    const { questions, variables } = describeProject(project);
    const { version } = project;
    const answers = questions.flatMap((question) =>
      (question.rounds ?? [undefined]).map(
        (round) =>
          [
            keyOf(question.id, round?.code),
            createAnswerReader(main, tableNamed, { question, round, version }),
          ] as const,
      ),
    );
    const slots = variables.map(({ id, label, valueLabels }) => {
      const question = { id, type: "variable" };
      return [
        id,
        main.slot({
          name: id,
          label,
          valueLabels,
          kind: valueLabels ? "code" : "number",
          group: "variables",
          question,
          version,
        }),
      ] as const;
    });
    versions.set(contentHash, { answers: new Map(answers), variables: new Map(slots) });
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
      row: fill(addRow(main), HEADER_COLUMNS, interview),
      fileCell,
      addRow,
    };

    interview.pageTimes.forEach((page, index) => {
      fill(addRow(pageTimes), PAGE_TIME_COLUMNS, {
        ...page,
        interviewId: interview.id,
        position: index + 1,
      });
    });
    const version = versions.get(interview.contentHash);
    if (!version) return { rows, unplaced: ["its questionnaire is not in the archive"] };

    const seen = new Set<string>();
    for (const answer of interview.answers) {
      const key = keyOf(answer.questionId, answer.round);
      fill(addRow(answerDetails), ANSWER_DETAIL_COLUMNS, answer);
      if (seen.has(key) || !version.answers.get(key)?.(answer, writer)) {
        unplaced.push(`its answer to ${answer.questionId} does not fit the questionnaire`);
      }
      seen.add(key);
    }
    for (const [id, value] of Object.entries(interview.variables)) {
      const slot = version.variables.get(id);
      if (slot) writer.row[slot.index] = variableCell(value);
      else unplaced.push(`its variable ${id} is not in the questionnaire`);
    }
    return { rows, unplaced };
  };

  return { tables: [...builders.values()].map((builder) => builder.build()), read };
}
