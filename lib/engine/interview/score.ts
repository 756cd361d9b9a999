import type { Score } from "../expressions/expression.types";
import { scalarsOf } from "../expressions/values";
import { sum } from "../numbers";
import type { Item } from "../questionnaire/item";
import { questionsNamed } from "../questionnaire/names";
import { isRecord } from "../records";
import { liveQuestions } from "./live-questions";
import type { Context, LiveQuestion } from "./state.types";

const pointsOf = (item: Item) => item.points ?? 0;

/** One question, or one row of a grid. Nothing if it has no points or did not apply. */
function scoreChoice(answer: unknown, offered: readonly Item[], mostChoices?: number): Score[] {
  const codes = scalarsOf(answer);
  const chosen = offered.filter((item) => codes.includes(item.code));
  const applied = chosen.length > 0 && !chosen.some((item) => item.notApplicable);
  if (!applied || offered.every((item) => item.points === undefined)) return [];

  const together = offered.filter((item) => !item.exclusive && pointsOf(item) > 0).map(pointsOf);
  const best = Array.isArray(answer) ? together.sort((a, b) => b - a).slice(0, mostChoices) : [];
  const most = Math.max(sum(best), ...offered.map(pointsOf));
  return [{ points: sum(chosen.map(pointsOf)), most }];
}

function scoreQuestion({ asked, value }: LiveQuestion): Score[] {
  if (isRecord(value))
    return Object.values(value).flatMap((row) => scoreChoice(row, asked.columns));
  const limit = isRecord(asked.params) ? asked.params.maxChoices : undefined;
  return scoreChoice(value, asked.options, typeof limit === "number" ? limit : undefined);
}

export function scoreOf(context: Context, names: readonly string[]): Score | null {
  const scores = questionsNamed(context.state.questionnaire, names)
    .flatMap(({ question }) => liveQuestions(context, question.id))
    .flatMap(scoreQuestion);
  if (scores.length === 0) return null;
  return {
    points: sum(scores.map((score) => score.points)),
    most: sum(scores.map((score) => score.most)),
  };
}
