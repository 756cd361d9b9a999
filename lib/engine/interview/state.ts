import { forAssignment } from "../lists/file-lists";
import { memoizeWeakly } from "../memoize";
import { createPhrases } from "../phrases";
import { questionType } from "../question-types";
import { openQuestionnaire, type Questionnaire } from "../questionnaire/questionnaire";
import { codesOfPath, keyOf } from "../round-path";
import type { Project } from "../schema/project.schema";
import { storedSize } from "../stored-size";
import { baseLanguage, firstLanguage, isRightToLeft } from "../text/languages";
import type { InterviewContent, StoredAnswer, WorkingState } from "./content.types";
import type { InterviewState } from "./state.types";
import type { LanguageView } from "./view.types";

/** A language that the project does not have falls back to its first. */
export function languageView(project: Project, wanted = ""): LanguageView {
  const code =
    project.languages?.find((known) => known === wanted) ??
    project.languages?.find((known) => baseLanguage(known) === baseLanguage(wanted)) ??
    firstLanguage(project);
  return { code, rightToLeft: isRightToLeft(code), phrases: createPhrases(project, code) };
}

interface StartValues extends Pick<
  WorkingState,
  "today" | "interviewer" | "assignment" | "balance"
> {
  readonly seed: number;
  readonly language: string | undefined;
}

const fixedQuestionsOf = memoizeWeakly(
  (_questionnaire: Questionnaire): InterviewState["fixedQuestions"] => new Map(),
);

export function createState(
  project: Project,
  { seed, today, interviewer, assignment, balance, language }: StartValues,
): InterviewState {
  const questionnaire = openQuestionnaire(forAssignment(project, assignment?.id));
  return {
    questionnaire,
    seed,
    today,
    interviewer,
    assignment,
    balance,
    language: languageView(project, language),
    given: new Map(),
    progress: new Map(),
    sortedIn: new Map(),
    rosters: new Map(),
    rosterPages: new Map(),
    openRounds: [],
    route: [],
    live: new Map(),
    rounds: new Map(),
    entered: [],
    calculated: new Map(),
    bytes: assignment ? storedSize(assignment) : 0,
    reads: 0,
    evaluations: 0,
    fixedQuestions: fixedQuestionsOf(questionnaire),
    retracing: false,
  };
}

/** A new version of the project may have dropped the question or changed its type. */
export function carryOver(
  state: InterviewState,
  carried: readonly StoredAnswer[],
  answeredAt: string,
) {
  for (const entry of carried) {
    const question = state.questionnaire.questions.get(entry.questionId)?.question;
    const value = question?.carry && questionType(question.type).value.safeParse(entry.value).data;
    if (!question?.carry || value === undefined) continue;
    state.given.set(keyOf(question.id, entry.round), {
      ...entry,
      value,
      answeredAt,
      source: "carried",
    });
  }
}

/** Presets and skipped questions are not restored, since they follow from the other answers. */
const wasGiven = ({ value, missing, source }: StoredAnswer) =>
  (value !== null || missing !== undefined) && source !== "preset" && source !== "auto";

function roundsAroundCurrentPage({ questionnaire }: InterviewState, content: InterviewContent) {
  const { pagesById, blocksById } = questionnaire.outline;
  const part = pagesById.get(content.currentPageId) ?? blocksById.get(content.currentPageId);
  const codes = codesOfPath(content.working.currentRound);
  const loops = part?.parent?.loops.slice(0, codes.length) ?? [];
  return loops.map((loop, level) => keyOf(loop.code, codes.slice(0, level + 1)));
}

/** The state of a stored interview, with its route still to be retraced. */
export function restoreState(project: Project, content: InterviewContent): InterviewState {
  const { working, rotationSeed: seed, language, outcome } = content;
  const state = createState(project, {
    seed,
    language,
    today: working.today,
    interviewer: working.interviewer,
    assignment: working.assignment,
    balance: working.balance,
  });
  const give = (entry: StoredAnswer) =>
    state.given.set(keyOf(entry.questionId, entry.round), entry);
  for (const entry of content.answers) if (outcome || wasGiven(entry)) give(entry);
  working.setAside.forEach(give);
  for (const [key, progress] of Object.entries(working.progress)) state.progress.set(key, progress);
  for (const [key, code] of Object.entries(working.sortedIn)) state.sortedIn.set(key, code);
  for (const [key, codes] of Object.entries(working.rosters ?? {})) state.rosters.set(key, codes);
  for (const [key, ids] of Object.entries(working.rosterPages ?? {}))
    state.rosterPages.set(key, ids);
  state.openRounds = roundsAroundCurrentPage(state, content);
  return state;
}
