import type { Project } from "@/lib/engine";
import { memoize } from "@/lib/engine/memoize";
import type { DescribedLoop } from "@/lib/engine/questionnaire/describe-project";
import { openQuestionnaire } from "@/lib/engine/questionnaire/questionnaire";
import { keyOf, pathText } from "@/lib/engine/round-path";

import { countUp, entryOf, type Counts } from "../maps";
import { codeCell } from "./numerals";
import type { TableBuilder, VersionTag } from "./table-builder";
import type { Cell } from "./table.types";

export type LoopTable = ReturnType<typeof createLoopTable>;

/** Claims the first columns of a loop's table, which has one row for each round. */
export function createLoopTable(table: TableBuilder, loop: DescribedLoop, version: VersionTag) {
  const key = { kind: "text", group: "key", version } as const;
  return {
    loop,
    table,
    interview: table.slot({ ...key, name: "interview_id", label: "Interview" }),
    outer: loop.outer.map((id) =>
      table.slot({ ...key, name: `${id}_round`, label: `Round of the loop ${id}` }),
    ),
    round: table.slot({ ...key, name: "round", label: "Loop round" }),
    position: table.slot({
      ...key,
      name: "round_position",
      label: "Place among the rounds asked",
      kind: "number",
    }),
    item:
      loop.items &&
      table.slot({
        ...key,
        name: "round_item",
        label: "Item",
        kind: "code",
        valueLabels: loop.items,
      }),
  };
}

export function loopsAroundPages(project: Project, tables: ReadonlyMap<string, LoopTable>) {
  const { pagesById, blocksById } = openQuestionnaire(project).outline;
  return memoize((pageId: string) => {
    const loops = (pagesById.get(pageId) ?? blocksById.get(pageId))?.parent?.loops ?? [];
    return loops.flatMap(({ code }) => tables.get(code) ?? []);
  });
}

/** Gives the row of each round of one interview, and adds it when it is first asked for. */
export function createRoundRows(interviewId: string, addRow: (table: TableBuilder) => Cell[]) {
  const rows = new Map<string, Cell[]>();
  const asked: Counts = new Map();

  function newRow({ loop, table, ...slots }: LoopTable, codes: readonly string[]): Cell[] {
    const row = addRow(table);
    const loopKey = keyOf(loop.id, codes.slice(0, -1));
    countUp(asked, loopKey);
    row[slots.interview.index] = interviewId;
    [...slots.outer, slots.round].forEach(
      ({ index }, level) => (row[index] = pathText(codes.slice(0, level + 1)) ?? null),
    );
    row[slots.position.index] = asked.get(loopKey) ?? null;
    if (slots.item) row[slots.item.index] = codeCell(codes.at(-1) ?? "");
    return row;
  }

  /** Undefined if the codes do not name a round at that loop's depth. */
  return (loopTable: LoopTable, codes: readonly string[]): Cell[] | undefined =>
    codes.length === loopTable.outer.length + 1
      ? entryOf(rows, keyOf(loopTable.loop.id, codes), () => newRow(loopTable, codes))
      : undefined;
}
