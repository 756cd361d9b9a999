import { questionType } from "../question-types";
import { isBlank } from "../question-types/toolkit";
import { selectionSources } from "../questionnaire/candidates";
import { askInFull } from "../questionnaire/describe-project";
import type { Item } from "../questionnaire/item";
import type { PlacedQuestion, Questionnaire } from "../questionnaire/questionnaire";
import { own, sameJson } from "../records";
import { codesOfPath } from "../round-path";
import type { Selection } from "../schema/selection.schema";
import { fold } from "../text/folding";
import { pipedExpressions } from "../text/template";
import type { StoredAnswer } from "./content.types";
import { refreshFrom } from "./pages";
import type { InterviewState, OpenPage } from "./state.types";

/** An "other" option of one answer, which later questions may offer under the text typed for it. */
interface OtherOption {
  readonly source: StoredAnswer;
  readonly code: string;
}

export interface RetypedOther extends OtherOption {
  readonly before: string;
  readonly after: string;
}

/** Whether a selection brings the option along, directly or by way of other questions. */
function carries(
  questionnaire: Questionnaire,
  selection: Selection | undefined,
  option: OtherOption,
): boolean {
  const { candidates, questions } = questionnaire;
  if (!selection) return false;
  const isReached = selectionSources(candidates.rules(selection)).some(
    (id) =>
      id === option.source.questionId ||
      carries(questionnaire, questions.get(id)?.question.optionsFrom, option),
  );
  return (
    isReached &&
    candidates.selected(selection).some((item) => item.typedEarlier && item.code === option.code)
  );
}

const loopsAround = (placed: PlacedQuestion | undefined) => placed?.loop?.loops ?? [];

/** Whether the question, or its page, shows the typed text, as "How good is {{MAIN}}?" does. */
function pipes(
  questionnaire: Questionnaire,
  placed: PlacedQuestion,
  { source }: OtherOption,
): boolean {
  const { title = "", text = "" } = placed.page.page;
  return [placed.question.text, title, text]
    .flatMap((written) => (typeof written === "string" ? written : Object.values(written)))
    .flatMap(pipedExpressions)
    .map((piped) => questionnaire.parse(piped))
    .some(
      (piped) =>
        piped.kind === "reference" &&
        piped.name === source.questionId &&
        piped.path.every((key) => key.kind === "literal" && key.value === "other"),
    );
}

/** An answer without what it says about the option. The same entry if it says nothing. */
function withoutOption(
  questionnaire: Questionnaire,
  entry: StoredAnswer,
  option: OtherOption,
): StoredAnswer {
  const placed = questionnaire.questions.get(entry.questionId);
  const [codes, sourceCodes] = [codesOfPath(entry.round), codesOfPath(option.source.round)];
  const sourceLoops = loopsAround(questionnaire.questions.get(option.source.questionId));
  const loops = loopsAround(placed);
  const isInOtherRound = loops.some(
    (loop, at) => loop === sourceLoops[at] && codes[at] !== sourceCodes[at],
  );
  if (!placed || isInOtherRound) return entry;

  const isCarried = (selection: Selection | undefined) => carries(questionnaire, selection, option);
  const isItsRound = loops.some(
    ({ block }, at) => codes[at] === option.code && isCarried(block.loop?.over),
  );
  if (isItsRound || pipes(questionnaire, placed, option)) {
    // The emptied entry keeps the round's place in a loop that has a `max`.
    const { questionId, round, answeredAt, value, missing } = entry;
    return value === null && !missing ? entry : { questionId, round, answeredAt, value: null };
  }

  const { question } = placed;
  const [inOptions, inColumns] = [question.optionsFrom, question.columnsFrom].map(isCarried);
  if (entry.value === null || !(inOptions || inColumns)) return entry;
  const asked = askInFull(questionnaire, question);
  const isAnother = ({ code }: Item) => code !== option.code;
  const value = questionType(question.type).prune?.(entry.value, {
    ...asked,
    options: inOptions ? asked.options.filter(isAnother) : asked.options,
    columns: inColumns ? asked.columns.filter(isAnother) : asked.columns,
  });
  return sameJson(value, entry.value) ? entry : { ...entry, value: isBlank(value) ? null : value };
}

const hasAnswersAbout = ({ given, questionnaire }: InterviewState, option: OtherOption) =>
  [...given.values()].some((entry) => withoutOption(questionnaire, entry, option) !== entry);

/** `retypedFrom` for an answer whose text for this code is about to change. */
export function noteRetyping(state: InterviewState, source: StoredAnswer, code: string) {
  const { other, retypedFrom } = source;
  const before = own(other, code)?.trim();
  const isFirstChange = before && own(retypedFrom, code) === undefined;
  return isFirstChange && hasAnswersAbout(state, { source, code })
    ? { ...retypedFrom, [code]: before }
    : retypedFrom;
}

/** The page's "other" texts that have changed, beyond case and accents, since they were asked about. */
export function retypedOthers({ slots, context }: OpenPage): RetypedOther[] {
  const retyped: RetypedOther[] = [];
  for (const { live } of slots) {
    if (!live?.given?.retypedFrom) continue;
    for (const [code, before] of Object.entries(live.given.retypedFrom)) {
      const option = { source: live.given, code };
      const after = own(live.other, code);
      if (after && fold(after) !== fold(before) && hasAnswersAbout(context.state, option))
        retyped.push({ ...option, before, after });
    }
  }
  return retyped;
}

/** Takes the page's new texts as final. Without `keep`, what was said about the old ones is deleted. */
export function settleRetyped(page: OpenPage, keep: boolean): void {
  const { given, progress, questionnaire } = page.context.state;
  for (const option of keep ? [] : retypedOthers(page)) {
    for (const [key, entry] of given) {
      const left = withoutOption(questionnaire, entry, option);
      given.set(key, left);
      if (left !== entry && left.value === null) progress.delete(key);
    }
  }
  for (const slot of page.slots) {
    const { live, key } = slot;
    const entry = given.get(key);
    if (live && entry?.retypedFrom) {
      // An option that is not chosen now may be chosen again, and is asked about then.
      const open = Object.entries(entry.retypedFrom).filter(([code]) => !own(live.other, code));
      const retypedFrom = open.length > 0 ? Object.fromEntries(open) : undefined;
      given.set(key, { ...entry, retypedFrom });
    }
    if (live?.given && live.given !== given.get(key)) refreshFrom(page, slot);
  }
}

/** Nobody can be asked after a break-off, so answers keep the text about which they were given. */
export function undoRetyping(page: OpenPage): void {
  const { given } = page.context.state;
  const retyped = retypedOthers(page);
  for (const slot of page.slots) {
    const entry = slot.live?.given;
    const undone = retyped.filter(({ source }) => source === entry);
    if (!entry || undone.length === 0) continue;
    const texts = Object.fromEntries(undone.map(({ code, before }) => [code, before]));
    given.set(slot.key, { ...entry, other: { ...entry.other, ...texts } });
    refreshFrom(page, slot);
  }
}
