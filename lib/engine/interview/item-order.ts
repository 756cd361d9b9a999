import { memoize } from "../memoize";
import { arrange, arrangeGroups, arrangeLike, rotates, type Ordering } from "../ordering/arrange";
import { seedFor } from "../ordering/random";
import type { Item } from "../questionnaire/item";
import { keyOf } from "../round-path";
import type { Rotation } from "../schema/fields.schema";
import type { Question } from "../schema/question.schema";
import { firstLanguage, translate } from "../text/languages";
import { isClosed } from "./entered-rounds";
import { liveQuestions } from "./live-questions";
import type { Context } from "./state.types";

const collator = memoize((language: string) => new Intl.Collator(language, { numeric: true }));

/** A change of language must not reorder what was already shown. */
function alphabetically({ state, round }: Context, name: string, by: "label" | "heading") {
  const key = keyOf(name, round?.path);
  const wasShown = state.retracing || isClosed(state, round);
  const language = (wasShown && state.sortedIn.get(key)) || state.language.code;
  state.sortedIn.set(key, language);

  const wordOf = (item: Item) => {
    const written = language === state.language.code ? undefined : item.written?.[by];
    const first = firstLanguage(state.questionnaire.project);
    return typeof written === "object" ? translate(written, language, first) : (item[by] ?? "");
  };
  const { compare } = collator(language);
  return (a: Item, b: Item) => compare(wordOf(a), wordOf(b));
}

export function orderingFor(
  context: Context,
  rotation: Rotation | undefined,
  name: string,
  by: "label" | "heading" = "label",
): Ordering<Item> {
  const compare = rotation === "alphabetical" ? alphabetically(context, name, by) : undefined;
  return { rotation, seed: seedFor(context.state.seed, name), compare };
}

function rotateAs(context: Context, items: readonly Item[], question: Question): readonly Item[] {
  const { id, rotate, rotateGroups } = question;
  if (items.some((item) => item.group)) {
    const among = orderingFor(context, rotateGroups, `groups:${id}`, "heading");
    return arrangeGroups(items, orderingFor(context, rotate, id), among);
  }
  return rotates(rotate) ? arrange(items, orderingFor(context, rotate, id)) : items;
}

export function orderOptions(
  context: Context,
  items: readonly Item[],
  question: Question,
): readonly Item[] {
  const model = question.orderLike && context.state.questionnaire.questions.get(question.orderLike);
  if (!model) return rotateAs(context, items, question);

  // Items that the `orderLike` question did not show are placed by that question's rotation.
  const shown = liveQuestions(context, model.question.id)[0]?.asked.options ?? [];
  const isSorted = model.question.rotate === "alphabetical" && shown.length > 0;
  return arrangeLike(isSorted ? items : orderOptions(context, items, model.question), shown);
}

export function orderColumns(
  context: Context,
  items: readonly Item[],
  question: Question,
): readonly Item[] {
  const { id, rotateColumns } = question;
  return rotates(rotateColumns)
    ? arrange(items, orderingFor(context, rotateColumns, `columns:${id}`))
    : items;
}
