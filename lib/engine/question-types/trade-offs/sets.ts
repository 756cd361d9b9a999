import { z } from "zod";
import type { AnswerProblem, ExportField } from "../question-type.types";

export const setCount = z.int().min(1).max(300);

/**
 * The answered sets, as far as they are the ones that the design now shows. Outside an interview,
 * as in the export, the design is empty, and `fits` judges each set alone.
 */
export function keepDesigned<Answered, Shown>(
  sets: Answered[],
  design: readonly Shown[],
  fits: (set: Answered, shown: Shown | undefined) => boolean,
): Answered[] {
  const firstMisfit = sets.findIndex(
    (set, at) => (at > 0 && at === design.length) || !fits(set, design[at]),
  );
  return firstMisfit < 0 ? sets : sets.slice(0, firstMisfit);
}

export const setsLeft = (count: number): AnswerProblem | null =>
  count > 0 ? { phrase: "setsLeft", slots: { count }, isTrueSoFar: true } : null;

export const SET_FIELD: ExportField = {
  name: "set",
  label: "Set, in the order shown",
  kind: "number",
};
