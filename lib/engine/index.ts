export { checkProject, readFieldedProject } from "./check/check-project";
export { neededFormat } from "./check/needed-format";
export type * from "./check/problem.types";
export * from "./interview/content.types";
export { reviewInterview } from "./interview/review";
export type * from "./interview/run.types";
export { contentOfSent, type SentInterview } from "./interview/sent-content";
export { resumeInterview, startInterview } from "./interview/start";
export type * from "./interview/view.types";
export { LIMITS } from "./limits";
export { createRandom } from "./ordering/random";
export { createPhrases, type PhraseKey, type Phrases } from "./phrases";
export {
  QUESTION_TYPE_NAMES,
  type ParamsOf,
  type QuestionTypeName,
  type ValueOf,
} from "./question-types";
export type * from "./question-types/question-type.types";
export { contentHash, contentOf } from "./questionnaire/content-hash";
export { describeProject, type DescribedQuestion } from "./questionnaire/describe-project";
export { referencedFiles, type ReferencedFile } from "./questionnaire/referenced-files";
export { countsTowardQuota, fieldState, fullCells } from "./quotas";
export { own } from "./records";
export { cellDefinitions, createCellRecount } from "./recount";
export { checkCases } from "./replay/cases";
export { replayCase, type ReplayResult } from "./replay/replay-case";
export { simulateInterview } from "./replay/simulate";
export { FIRST_FORMAT } from "./schema/formats";
export type { Page } from "./schema/page.schema";
export {
  projectSchema,
  type Project,
  type PublishedFile,
  type Quota,
  type Theme,
} from "./schema/project.schema";
export { storedSize } from "./stored-size";
