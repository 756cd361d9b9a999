import type { PhraseKey } from "../phrases";
import { dependenciesOf } from "../questionnaire/dependencies";
import { isSlotShown, refreshFrom } from "./pages";
import { brokenRows } from "./row-checks";
import { holds } from "./scope";
import type { LiveQuestion, OpenPage, Slot } from "./state.types";

/** Next asks for more, or for marks in the passage's new language, but what is there is true. */
const TRUE_SO_FAR = new Set<PhraseKey>([
  "tooFewChoices",
  "pinCommentNeeded",
  "notInPassage",
  "setsLeft",
]);

/** A text is worth keeping unfinished, but 90 of 100 points would falsify the data. */
function breaksItsType({ asked, value }: LiveQuestion): boolean {
  if (asked.type.kind === "text") return false;
  const problem = asked.type.check(value, { ...asked, required: false });
  return problem !== null && !TRUE_SO_FAR.has(problem.phrase);
}

/** A rule that still waits for another answer on the page has refused nothing yet. */
function breaksHardRule({ context, slots }: OpenPage, { question, live }: Slot): boolean {
  if (live && brokenRows(context, live, false).length > 0) return true;
  const { questionnaire } = context.state;
  const isOpen = (slot: Slot) =>
    isSlotShown(slot) && slot.live?.value === null && !slot.live.given?.missing;
  const waits = (rule: string) =>
    [...dependenciesOf(questionnaire, questionnaire.parse(rule)).questions].some((read) =>
      slots.some((slot) => slot.question === read.question && isOpen(slot)),
    );
  return (question.checks ?? []).some(
    ({ rule, warn }) => !warn && !holds(context, rule) && !waits(rule),
  );
}

function isUnsendable(page: OpenPage, slot: Slot): boolean {
  const { live } = slot;
  if (!live || live.value === null || live.asked.type.measured || live.asked.type.mediaIds)
    return false;
  return breaksItsType(live) || (isSlotShown(slot) && breaksHardRule(page, slot));
}

/** Empties the answers that Next would refuse, for a page that is left without Next. */
export function dropUnsendable(page: OpenPage, answeredAt: string): void {
  // Emptying one answer leaves another's rule waiting, so all are judged before the first goes.
  const refused = page.slots.filter((slot) => isUnsendable(page, slot));
  for (const slot of page.slots) {
    const { live, key, question } = slot;
    if (!live || !(refused.includes(slot) || isUnsendable(page, slot))) continue;
    const entry = { questionId: question.id, round: live.round, answeredAt, ...live.given };
    page.context.state.given.set(key, { ...entry, value: null });
    refreshFrom(page, slot);
  }
}
