import { isBlank } from "../question-types/toolkit";
import { own, type Writable } from "../records";
import type { RoundPath } from "../round-path";
import { storedSize } from "../stored-size";
import { cleanText } from "../text/clean-text";
import type { StoredAnswer } from "./content.types";
import { chosenItems } from "./live-questions";
import type { AskedQuestion, LiveQuestion } from "./state.types";

/** The field names of an entry as it is sent, with its time and the interview's id. */
const ENTRY_BYTES = 70;
const FIELD_BYTES = 16;

/** The texts of those "other" options that are chosen. */
function otherTexts(asked: AskedQuestion, value: unknown, typed: Readonly<Record<string, string>>) {
  const texts = chosenItems({ asked, value })
    .filter((item) => item.other)
    .map(({ code }) => [code, cleanText(own(typed, code) ?? "")] as const)
    .filter(([, text]) => text !== "");
  return texts.length > 0 ? Object.fromEntries(texts) : undefined;
}

export const orderBytes = (order: StoredAnswer["order"]) =>
  order ? FIELD_BYTES + storedSize(order) : 0;

function entryBytes(
  key: string,
  asked: AskedQuestion,
  draft: unknown,
  given: StoredAnswer | undefined,
) {
  let bytes = ENTRY_BYTES + storedSize(key) + storedSize(draft) + asked.orderBytes;
  if (key !== asked.id) bytes += FIELD_BYTES;
  if (given?.changes) bytes += FIELD_BYTES;
  if (given?.other) bytes += FIELD_BYTES + storedSize(given.other);
  if (given?.missing || given?.source || given?.timingMs || given?.viewings || asked.standing)
    bytes += 2 * FIELD_BYTES;
  // Media ids stand in the header's `mediaIds` too, and perhaps in `takenEarlier`.
  return asked.type.mediaIds ? bytes + 2 * storedSize(draft) : bytes;
}

/**
 * Joins a question with its answer. The answer as given is kept too, so that hidden parts can
 * return.
 */
export function toLive(
  key: string,
  round: RoundPath | undefined,
  asked: AskedQuestion,
  entered: StoredAnswer | undefined,
): LiveQuestion {
  const { type, standing } = asked;
  const given = standing?.source === "auto" ? undefined : entered;

  let draft: unknown = (given ?? standing)?.value ?? null;
  if (draft !== null && type.prune) draft = type.prune(draft, asked);
  let value = given?.missing ? null : draft;
  if (value !== null && type.settle) value = type.settle(value, asked);
  if (isBlank(value)) value = null;

  const other = given?.other && otherTexts(asked, value, given.other);
  return {
    key,
    round,
    asked,
    given,
    draft,
    value,
    other,
    bytes: entryBytes(key, asked, draft, given),
  };
}

export const sourceOf = ({ given, asked, value }: LiveQuestion) =>
  value === null ? undefined : (given ?? asked.standing)?.source;

/** The entry that is sent. Firestore refuses `undefined`, so what does not apply is left out. */
export function toEntry(live: LiveQuestion, shownAt: string): StoredAnswer {
  const { asked, given, value, round, other } = live;
  const source = sourceOf(live);
  const entry: Writable<StoredAnswer> = {
    questionId: asked.id,
    value,
    answeredAt: given?.answeredAt ?? shownAt,
  };
  if (round) entry.round = round;
  if (other) entry.other = other;
  if (source) entry.source = source;
  if (given?.missing) entry.missing = given.missing;
  if (given?.changes) entry.changes = given.changes;
  if (value !== null && given?.timingMs !== undefined) entry.timingMs = given.timingMs;
  if (value !== null && given?.takenEarlier?.length) entry.takenEarlier = given.takenEarlier;
  if (value !== null && given?.viewings) entry.viewings = given.viewings;
  if (asked.order) entry.order = asked.order;
  if (asked.columnOrder) entry.columnOrder = asked.columnOrder;
  return entry;
}
