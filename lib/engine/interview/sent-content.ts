import { forAssignment } from "../lists/file-lists";
import { balanceKey, type DrawOwner } from "../ordering/draws";
import { shownCodes } from "../ordering/stored-order";
import { blocksAround, findPart } from "../questionnaire/outline";
import { openQuestionnaire, type Questionnaire } from "../questionnaire/questionnaire";
import { NONE, own } from "../records";
import { codesOfPath, keyOf } from "../round-path";
import type { Project } from "../schema/project.schema";
import type { InterviewContent, WorkingState } from "./content.types";

/** An interview as the server holds it, with the day on which it began and who began it. */
export type SentInterview = Omit<InterviewContent, "working"> &
  Pick<WorkingState, "today" | "interviewer" | "assignment">;

/** The keys of all that the interview was given: split groups, pages, blocks, rounds and items. */
function drawnKeys(
  { outline, splits, questions, candidates }: Questionnaire,
  sent: SentInterview,
): string[] {
  const keysOf = (owner: DrawOwner, codes: readonly unknown[] = NONE) =>
    codes.map((code) => balanceKey(owner, String(code)));

  const groups = [...splits.keys()].flatMap((id) =>
    keysOf(`split:${id}`, [own(sent.variables, id)]),
  );
  const parts = sent.pageTimes.flatMap(({ pageId, round }) => {
    const page = findPart(outline, pageId);
    return (page ? [page, ...blocksAround(page)] : []).flatMap((part) => [
      ...keysOf(`loop:${part.code}`, codesOfPath(round)),
      ...(part.parent ? keysOf(`block:${part.parent.code}`, [part.code]) : []),
    ]);
  });
  const items = sent.answers.flatMap(({ questionId, order = NONE, columnOrder = NONE }) => {
    const question = questions.get(questionId)?.question;
    if (!question) return [];
    return [
      ...keysOf(`options:${questionId}`, shownCodes(order, candidates.options(question))),
      ...keysOf(`columns:${questionId}`, shownCodes(columnOrder, candidates.columns(question))),
    ];
  });
  return [...groups, ...parts, ...items];
}

function rostersOf({ outline }: Questionnaire, sent: SentInterview) {
  const rounds = new Map<string, Set<string>>();
  const rosterPages = new Map<string, string[]>();
  const asked = new Set(sent.answers.map(({ questionId, round }) => keyOf(questionId, round)));
  for (const { pageId, round } of sent.pageTimes) {
    const loops = findPart(outline, pageId)?.parent?.loops;
    codesOfPath(round).forEach((code, level, codes) => {
      const loop = loops?.[level];
      if (!loop?.block.loop?.open) return;
      const key = keyOf(loop.code, codes.slice(0, level));
      rounds.set(key, (rounds.get(key) ?? new Set<string>()).add(code));
      const ids = outline.pagesById.get(pageId)?.page.questions.map(({ id }) => id) ?? [];
      rosterPages.set(
        keyOf(pageId, round),
        ids.filter((id) => asked.has(keyOf(id, round))),
      );
    });
  }
  return {
    rosters: Object.fromEntries([...rounds].map(([key, codes]) => [key, [...codes]])),
    rosterPages: Object.fromEntries(rosterPages),
  };
}

/**
 * Restores what is needed to retrace a sent interview. The device's balance counts are never sent, so each
 * thing that the interview was given gets the lowest count, and is drawn again.
 */
export function contentOfSent(project: Project, sent: SentInterview): InterviewContent {
  const { today, interviewer, assignment, ...content } = sent;
  const questionnaire = openQuestionnaire(forAssignment(project, assignment?.id));
  const drawn = drawnKeys(questionnaire, sent);
  const shownAt = sent.answers[0]?.answeredAt ?? today;
  return {
    ...content,
    working: {
      today,
      interviewer,
      assignment,
      currentRound: null,
      balance: Object.fromEntries(drawn.map((key) => [key, -1])),
      sortedIn: {},
      visits: sent.pageTimes.map((time) => ({ ...time, shownAt })),
      setAside: [],
      progress: {},
      ...rostersOf(questionnaire, sent),
    },
  };
}
