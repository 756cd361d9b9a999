import { mapValues, omitBy } from "es-toolkit/object";
import { scalarsOf } from "../expressions/values";
import { LIMITS } from "../limits";
import type { PhraseKey } from "../phrases";
import { isBlank, isOffered } from "../question-types/toolkit";
import { isRecord, own, sameJson, sameOr } from "../records";
import {
  isChosenReason,
  type AnswerDetails,
  type MissingReason,
  type StoredAnswer,
} from "./content.types";
import { toItems } from "./items";
import { isSlotShown, refreshFrom } from "./pages";
import { noteRetyping } from "./retyped-others";
import type { Session } from "./session.types";
import type { AskedQuestion, Context, LiveQuestion, OpenPage, Slot } from "./state.types";
import { errorOf, messageOf, updateErrors } from "./validation";

/**
 * The most bytes that the route's answers may take. The rest is for the header, variables and note.
 */
export const ROUTE_BYTES = LIMITS.interviewBytes - 48 * 1024;

/** Long answers have a lower limit, so that the questions after them can still be answered. */
const LONG_ANSWERS_BYTES = ROUTE_BYTES - 96 * 1024;
const LONG_ANSWER_BYTES = 1024;

/** A question that is shown on the current page. */
interface Target {
  readonly session: Session;
  readonly page: OpenPage;
  readonly slot: Slot;
  readonly live: LiveQuestion;
}

export function findTarget(session: Session, name: string): Target | null {
  const { page } = session;
  const slot = page?.slots.find(({ key, question }) => key === name || question.id === name);
  if (!page || !slot?.live || !isSlotShown(slot) || session.ending) return null;
  return { session, page, slot, live: slot.live };
}

function refuse({ session, slot }: Target, phrase: PhraseKey): false {
  slot.refusal = messageOf(session.state, phrase);
  slot.stale = true;
  session.viewIsStale = true;
  return false;
}

type Edit = Pick<StoredAnswer, "value" | "other" | "retypedFrom" | "missing">;

function store(target: Target, edit: Edit, isChange: boolean, details?: AnswerDetails): boolean {
  const { session, page, slot, live } = target;
  const { state } = session;
  const { bytes } = state;
  state.given.set(slot.key, {
    questionId: slot.question.id,
    round: live.round,
    value: edit.value,
    other: edit.other ?? live.given?.other,
    retypedFrom: edit.retypedFrom ?? live.given?.retypedFrom,
    missing: edit.missing,
    order: live.asked.order,
    columnOrder: live.asked.columnOrder,
    timingMs: details?.timingMs ?? live.given?.timingMs,
    takenEarlier: details?.takenEarlier ?? live.given?.takenEarlier,
    viewings: details?.viewings ?? live.given?.viewings,
    changes: (live.given?.changes ?? 0) + Number(isChange),
    answeredAt: session.clock.timestamp(),
  });
  refreshFrom(page, slot);

  const limit = (slot.live?.bytes ?? 0) > LONG_ANSWER_BYTES ? LONG_ANSWERS_BYTES : ROUTE_BYTES;
  if (state.bytes > limit && state.bytes > bytes) {
    if (live.given) state.given.set(slot.key, live.given);
    else state.given.delete(slot.key);
    refreshFrom(page, slot);
    return refuse(target, "interviewFull");
  }
  slot.refusal = null;
  updateErrors(page);
  session.editing = slot.key;
  session.pageError = null;
  session.advance = Boolean(page.part.page.autoNext) && isPageDone(page);
  session.viewIsStale = true;
  return true;
}

/** True only if every question takes one tap and has it, so that no answer can be half finished. */
function isPageDone({ slots, context }: OpenPage): boolean {
  return slots.filter(isSlotShown).every((slot) => {
    const { live } = slot;
    if (!live || live.other || !live.asked.type.takesOneTap) return false;
    return (live.value !== null || live.given?.missing !== undefined) && !errorOf(context, slot);
  });
}

/** Adding to an answer is not a change. Removing part of it, or editing it again later, is one. */
function countsAsChange({ session, live }: Target, value: unknown): boolean {
  const { draft, asked, given, key } = live;
  if (asked.type.measured) return false;
  if (given?.missing) return true;
  if (isBlank(draft) || sameJson(draft, value)) return false;
  if (session.editing !== key) return true;
  return asked.type.replaces !== undefined && (value === null || asked.type.replaces(draft, value));
}

/**
 * A code that is only filtered out is pruned later. A code that the question never offers is an
 * error.
 */
function hasUnknownCodes(context: Context, asked: AskedQuestion, value: unknown): boolean {
  const { type, question } = asked;
  if (!type.prune || sameJson(type.prune(value, asked), value)) return false;
  const { candidates } = context.state.questionnaire;
  const options = toItems(context, candidates.options(question));
  const columns = toItems(context, candidates.columns(question));
  return leafCount(type.prune(value, { ...asked, options, columns })) < leafCount(value);
}

const leafCount = (value: unknown) => scalarsOf(value).filter((leaf) => leaf !== "").length;

/** Checking a value copies it. Rows that are the same keep their identity, so they do not redraw. */
function withSameRows(value: unknown, before: unknown): unknown {
  if (!isRecord(value) || !isRecord(before)) return value;
  return mapValues(value, (row, code) => sameOr(own(before, code), row));
}

/** Of a value with a row for each option, only the rows that have changed need checking. */
function parseValue({ asked: { type }, draft }: LiveQuestion, given: unknown) {
  if (type.kind !== "byOption" || !isRecord(given) || !isRecord(draft))
    return type.value.safeParse(given);
  const parsed = type.value.safeParse(
    omitBy(given, (row, code) => row !== undefined && row === own(draft, code)),
  );
  return isRecord(parsed.data) ? { success: true, data: { ...given, ...parsed.data } } : parsed;
}

/** The value as its type stores it, or undefined if it is invalid. Offered codes are valid as they are. */
function checkedValue({ live, page }: Target, given: unknown): unknown {
  const { type, options } = live.asked;
  const isChoice = (code: unknown) => typeof code === "string" && isOffered(code, options);
  if (type.kind === "code" && isChoice(given)) return given;
  if (type.kind === "codes" && Array.isArray(given) && given.every(isChoice)) return [...given];
  const { success, data } = parseValue(live, given);
  return success && !hasUnknownCodes(page.context, live.asked, data) ? data : undefined;
}

export function answer(target: Target, given: unknown, details?: AnswerDetails): boolean {
  const { asked, draft } = target.live;
  const { type } = asked;
  let value: unknown = null;
  if (given !== null && given !== undefined && given !== "") {
    const checked = checkedValue(target, given);
    if (checked === undefined) return refuse(target, "invalidAnswer");
    value = withSameRows(type.accept ? type.accept(checked, asked) : checked, draft);
  }
  if (value === null && type.measured && draft !== null) return false;
  return store(target, { value }, countsAsChange(target, value), details);
}

export function setOther(target: Target, code: string, text: string): boolean {
  const { given, asked } = target.live;
  if (!asked.options.some((item) => item.other && item.code === code)) return false;
  const other = { ...given?.other, [code]: text.slice(0, LIMITS.otherLength) };
  const value = (given ?? asked.standing)?.value ?? null;
  const retypedFrom = given && noteRetyping(target.session.state, given, code);
  return store(target, { value, other, retypedFrom, missing: given?.missing }, false);
}

/**
 * "Don't know" keeps a measurement or recording underneath, so that a wrong tap does not destroy
 * it.
 */
export function setMissing(target: Target, missing: MissingReason | null): boolean {
  const { asked, draft, given } = target.live;
  if ((given?.missing ?? null) === missing) return true;
  const value = asked.type.measured || asked.type.mediaIds ? draft : null;
  const isChange =
    (missing === null || isChosenReason(missing)) &&
    (given?.missing !== undefined || !isBlank(draft));
  return store(target, { value, missing: missing ?? undefined }, isChange);
}
