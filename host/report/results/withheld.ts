import { describeProject, type Project } from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";
import { personalData } from "@/lib/engine/questionnaire/personal";

/**
 * The questions and variables that a client must not see: what is personal in any version, what has
 * no summary, such as a location, and all that is derived from these or from the interviewer's name.
 */
export function withheldIds(versions: readonly Project[]): Set<string> {
  const ids = versions.flatMap((project) => [
    ...personalData(project).questions,
    ...describeProject(project)
      .questions.filter((question) => questionType(question.type).summary(question).length === 0)
      .map(({ id }) => id),
  ]);
  const found = versions.map((project) => personalData(project, { ids, interviewer: true }));
  return new Set(found.flatMap(({ questions, variables }) => [...questions, ...variables]));
}
