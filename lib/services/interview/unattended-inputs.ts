import type { Project, RunInputs } from "@/lib/engine";
import { personalData } from "@/lib/engine/questionnaire/personal";

/**
 * What an interview may know when no interviewer is there. Warnings about a repeated name or a full
 * quota are the interviewer's to decide, and nobody else's personal answers may show.
 */
export function unattendedInputs(inputs: RunInputs, project: Project): RunInputs {
  const { memory, fullCells } = inputs;
  const personal = memory?.carried.length ? personalData(project).questions : undefined;
  const endsWhenFull = (id: string) =>
    project.quotas?.some((cell) => cell.id === id && cell.whenFull === "end");
  return {
    ...inputs,
    fullCells: fullCells?.filter(endsWhenFull),
    memory: memory && {
      ...memory,
      labels: [],
      carried: memory.carried.filter(({ questionId }) => !personal?.has(questionId)),
    },
  };
}
