import { runRules } from "../check/check-project";
import { createReport } from "../check/report";
import { addDays, toDay } from "../days";
import { memoizeWeakly } from "../memoize";
import { toNumber } from "../numbers";
import { createRandom, seedFor } from "../ordering/random";
import type { AssignmentValues, FieldType } from "../schema/assignments.schema";
import type { Project } from "../schema/project.schema";

const OTHER_TEXTS = ["A", "B", "C"];

/** The values that conditions compare each field with, and the ids that lists have rows for. */
const cluesOf = memoizeWeakly((project: Project) => {
  const checker = runRules({ project, isPatched: () => false }, createReport(project));
  const lists = [...(project.listRows?.values() ?? [])];
  return {
    compared: checker.assignmentLiterals,
    listedIds: lists.flatMap((rows) => rows.byAssignment?.ids ?? []),
  };
});

/** Makes an assignment up, with values on both sides of each condition that reads one. */
export function randomAssignment(project: Project, seed: number, today: string): AssignmentValues {
  const random = createRandom(seedFor(seed, "assignment"));
  const { compared, listedIds } = cluesOf(project);
  const mentioned = (key: string) => [...(compared.get(key) ?? [])];

  const values: Record<FieldType, (clues: unknown[]) => string | number> = {
    text: (clues) => String(random.pick(clues.length > 0 ? [...clues, "Other"] : OTHER_TEXTS)),
    number: (clues) =>
      random.pick([random.int(2, 1000), ...clues.flatMap((clue) => toNumber(clue) ?? [])]) +
      random.int(-1, 1),
    date(clues) {
      const day = random.pick([today, ...clues.flatMap((clue) => toDay(clue) ?? [])]);
      return addDays(day, random.pick([0, random.int(-30, 30), -random.int(30, 800)])) ?? day;
    },
  };

  const ids = listedIds.length > 0 ? listedIds : [...mentioned("id"), random.int(1, 9999)];
  const id = String(random.pick(ids));
  const fields = Object.entries(project.assignments?.fields ?? {}).map(([name, type]) => [
    name,
    values[type](mentioned(name)),
  ]);
  return { id, label: `Assignment ${id}`, fields: Object.fromEntries(fields) };
}
