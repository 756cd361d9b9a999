import { omit } from "es-toolkit/object";
import { dependenciesOf } from "../questionnaire/dependencies";
import { isRecord } from "../records";
import { isSlotShown, refreshFrom } from "./pages";
import { brokenRows } from "./row-checks";
import { holds } from "./scope";
import type { LiveQuestion, OpenPage, Slot } from "./state.types";

/** Half a phone number, or 90 of 100 points, would falsify the data. */
function breaksItsType({ asked, value }: LiveQuestion): boolean {
  const problem = asked.type.check(value, { ...asked, required: false });
  return problem !== null && !problem.isTrueSoFar;
}

/** A rule that still waits for another answer on the page has refused nothing yet. */
function breaksHardRule({ context, slots }: OpenPage, { question }: Slot): boolean {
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

function replaceValue(page: OpenPage, slot: Slot, value: unknown, answeredAt: string): void {
  const entry = {
    questionId: slot.question.id,
    round: slot.live?.round,
    answeredAt,
    ...slot.live?.given,
  };
  page.context.state.given.set(slot.key, { ...entry, value });
  refreshFrom(page, slot);
}

/** One wrong price must not cost the hundreds of rows beside it. */
function dropRefusedRows(page: OpenPage, slot: Slot, answeredAt: string): void {
  const { live } = slot;
  if (!live || !isRecord(live.draft)) return;
  const codes = brokenRows(page.context, live, false).map(({ code }) => code);
  if (codes.length > 0) replaceValue(page, slot, omit(live.draft, codes), answeredAt);
}

/** Empties the answers that Next would refuse, for a page that is left without Next. */
export function dropUnsendable(page: OpenPage, answeredAt: string): void {
  for (const slot of page.slots) dropRefusedRows(page, slot, answeredAt);
  // Emptying one answer leaves another's rule waiting, so all are judged before the first goes.
  const refused = page.slots.filter((slot) => isUnsendable(page, slot));
  for (const slot of page.slots) {
    if (slot.live && (refused.includes(slot) || isUnsendable(page, slot)))
      replaceValue(page, slot, null, answeredAt);
  }
}
