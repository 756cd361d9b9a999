import { questionType } from "../question-types";
import { askInFull } from "../questionnaire/describe-project";
import type { Item } from "../questionnaire/item";
import type { BlockPart, Part } from "../questionnaire/outline";
import type { PlacedQuestion, Questionnaire } from "../questionnaire/questionnaire";
import { NONE, sameJson } from "../records";
import { codesOfPath, parseKey, type RoundPath } from "../round-path";
import { roundsAround } from "./entered-rounds";
import type { Session } from "./session.types";
import type { InterviewState, Round } from "./state.types";

/** Whether a part, at this path, lies in the round or in another loop's round for the same item. */
function belongsTo(
  { candidates }: Questionnaire,
  round: Round | undefined,
  part: Part | undefined,
  path: RoundPath | undefined,
) {
  const codes = codesOfPath(path);
  return roundsAround(round).every(({ loop, item }) =>
    part?.parent?.loops.some(
      (level, at) => codes[at] === item.code && candidates.sameItems(level, loop),
    ),
  );
}

function keysIn(
  { questionnaire }: InterviewState,
  round: Round,
  byKey: ReadonlyMap<string, unknown>,
  partOf: (id: string) => Part | undefined,
): string[] {
  return [...byKey.keys()].filter((key) => {
    const { id, path } = parseKey(key);
    return belongsTo(questionnaire, round, partOf(id), path);
  });
}

const questionKeysIn = (state: InterviewState, round: Round, byKey: ReadonlyMap<string, unknown>) =>
  keysIn(state, round, byKey, (id) => state.questionnaire.questions.get(id)?.page);

function pageKeysIn(state: InterviewState, round: Round, byKey: ReadonlyMap<string, unknown>) {
  const { pagesById, blocksById } = state.questionnaire.outline;
  return keysIn(state, round, byKey, (id) => pagesById.get(id) ?? blocksById.get(id));
}

/** Whether anything was answered, shown once only, or accepted by Next in the round. */
export const hasAnswers = (state: InterviewState, round: Round) =>
  [state.given, state.progress].some((byKey) => questionKeysIn(state, round, byKey).length > 0) ||
  pageKeysIn(state, round, state.rosterPages).some((key) => state.rosterPages.get(key));

/** An answer without what it says about one round, where its options or columns are those rounds. */
function withoutItem(
  questionnaire: Questionnaire,
  { question }: PlacedQuestion,
  value: unknown,
  roster: BlockPart,
  code: string,
) {
  const { candidates } = questionnaire;
  const lists = [candidates.options(question), candidates.columns(question)];
  if (value === null || !lists.some((items) => candidates.origin(items) === roster)) return value;

  const asked = askInFull(questionnaire, question);
  const others = (items: readonly Item[]) =>
    items.filter((item) => item.code !== code || candidates.origin([item]) !== roster);
  const offered = { ...asked, options: others(asked.options), columns: others(asked.columns) };
  return questionType(question.type).prune?.(value, offered) ?? null;
}

/** Deletes all that the interview knows of a roster's round, since a new round may get its code. */
export function forgetRound({ state, clock }: Session, round: Round): void {
  const { questionnaire, given, progress, rosters, rosterPages } = state;
  const { code } = round.item;
  rosters.set(
    round.loopKey,
    (rosters.get(round.loopKey) ?? NONE).filter((each) => each !== code),
  );

  for (const byKey of [given, progress]) {
    for (const key of questionKeysIn(state, round, byKey)) byKey.delete(key);
  }
  for (const byKey of [rosters, rosterPages]) {
    for (const key of pageKeysIn(state, round, byKey)) byKey.delete(key);
  }
  for (const key of pageKeysIn(state, round, clock.visits())) clock.moveTime(key, round.loopKey);

  for (const [key, entry] of given) {
    const placed = questionnaire.questions.get(entry.questionId);
    if (!placed || !belongsTo(questionnaire, round.outer, placed.page, entry.round)) continue;
    const value = withoutItem(questionnaire, placed, entry.value, round.loop, code);
    if (!sameJson(value, entry.value)) given.set(key, { ...entry, value });
  }
}
