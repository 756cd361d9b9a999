import { isBlank } from "../question-types/toolkit";
import { isWithin, type BlockPart, type PagePart } from "../questionnaire/outline";
import { codesOfPath, keyOf } from "../round-path";
import type { StoredAnswer } from "./content.types";
import type { Context, InterviewState } from "./state.types";

interface GivenAnswer {
  readonly key: string;
  readonly entry: StoredAnswer;
  readonly page: PagePart;
}

/** What was given in this interview, on the route or not. Carried answers belong to an earlier one. */
function givenAnswers(state: InterviewState, isWanted: (answer: GivenAnswer) => unknown) {
  const answers: GivenAnswer[] = [];
  state.given.forEach((entry, key) => {
    const page = state.questionnaire.questions.get(entry.questionId)?.page;
    const answer = page && entry.source !== "carried" && { key, entry, page };
    if (answer && isWanted(answer)) answers.push(answer);
  });
  return answers;
}

/** What was given in a block, within the round in which `context` stands. */
function givenWithin({ state, round }: Context, part: BlockPart): GivenAnswer[] {
  const outer = codesOfPath(round?.path);
  return givenAnswers(
    state,
    ({ entry, page }) =>
      isWithin(page, part) && outer.every((code, at) => codesOfPath(entry.round)[at] === code),
  );
}

/** The codes of a loop's rounds in which something was given. */
export function answeredRounds(context: Context, loop: BlockPart): string[] {
  const depth = codesOfPath(context.round?.path).length;
  return givenWithin(context, loop).flatMap(({ entry }) => codesOfPath(entry.round)[depth] ?? []);
}

/** The ids of a block's pages and blocks in which something was given. */
export function answeredParts(context: Context, block: BlockPart): string[] {
  const given = givenWithin(context, block);
  return block.parts
    .filter((part) => given.some(({ page }) => isWithin(page, part)))
    .map((part) => part.code);
}

/** How many pages hold an answer for which `isLost` holds. */
export function countAnsweredPages(
  state: InterviewState,
  isLost: (answer: GivenAnswer) => boolean,
): number {
  const lost = givenAnswers(
    state,
    (answer) => isLost(answer) && (answer.entry.missing ?? !isBlank(answer.entry.value)),
  );
  return new Set(lost.map(({ entry, page }) => keyOf(page.code, entry.round))).size;
}
