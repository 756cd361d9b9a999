import { rankOf } from "../expressions/functions";
import { findAttribute, type Attributed } from "../lists/attributes";
import { findByCode } from "../lists/find-item";
import { isBlank } from "../question-types/toolkit";
import { isRecord, own } from "../records";
import { firstLanguage, translate } from "../text/languages";
import { chosenItems } from "./live-questions";
import type { InterviewState, LiveQuestion } from "./state.types";

/**
 * The fields that can follow any question's id and a dot, unless a row or an attribute has the same
 * name.
 */
export const ANSWER_DETAILS: Readonly<Record<string, (live: LiveQuestion) => unknown>> = {
  timingMs: (live) => (live.value === null ? null : live.given?.timingMs),
  missing: (live) => live.given?.missing,
  other: (live) => live.other && Object.values(live.other).join(", "),
};

/**
 * Conditions read attributes in the first language, so that a change of language never changes the
 * route.
 */
export function attributeOf(
  item: Attributed,
  name: string,
  state: InterviewState,
  language?: string,
) {
  const first = firstLanguage(state.questionnaire.project);
  const attribute = findAttribute(item, name) ?? null;
  if (attribute === "" && item.fromFile) return null;
  return isRecord(attribute) ? translate(attribute, language ?? first, first) : attribute;
}

export const answeredOnes = (values: readonly unknown[]) => {
  const answered = values.filter((value) => !isBlank(value));
  return answered.length > 0 ? answered : null;
};

function readChoice(live: LiveQuestion, key: string, state: InterviewState, language?: string) {
  const { asked, value } = live;
  if (value === null) return null;
  if (findByCode(asked.options, key)) {
    const place = rankOf([value].flat(), key);
    return asked.type.ranksOptions ? place : place !== null;
  }
  const attributes = chosenItems(live).map((item) => attributeOf(item, key, state, language));
  return asked.type.kind === "code" ? attributes[0] : answeredOnes(attributes);
}

/**
 * Reads a row by its code. For a grid or a list of marks, it can also read one field of every row.
 */
export function readField(value: unknown, key: string): unknown {
  if (typeof value !== "object" || value === null) return null;
  const field = isRecord(value) ? own(value, key) : undefined;
  return (
    field ?? answeredOnes(Object.values(value).map((row) => (isRecord(row) ? own(row, key) : null)))
  );
}

export function readAnswer(
  live: LiveQuestion,
  path: readonly string[],
  state: InterviewState,
  language?: string,
): unknown {
  const key = path[0];
  if (key === undefined) return live.value;
  const { type, options } = live.asked;
  if (type.kind === "byOption" && findByCode(options, key)) {
    const row = isRecord(live.value) ? (own(live.value, key) ?? type.emptyRow ?? null) : null;
    return path.slice(1).reduce(readField, row);
  }
  const isChoice = type.kind === "code" || type.kind === "codes";
  const found = isChoice
    ? readChoice(live, key, state, language)
    : path.reduce(readField, live.value);
  return found ?? own(ANSWER_DETAILS, key)?.(live) ?? null;
}
