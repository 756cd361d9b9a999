import type { Project } from "@/lib/engine";
import { seedFor } from "@/lib/engine/ordering/random";
import { questionType } from "@/lib/engine/question-types";
import { openQuestionnaire } from "@/lib/engine/questionnaire/questionnaire";
import { isRecord } from "@/lib/engine/records";
import { keyOf } from "@/lib/engine/round-path";

import type { NamedInterview } from "../../fieldwork/interview-facts";

/** A longer interview is judged by this many of its answers, so that 20,000 fit in memory. */
const MOST_ITEMS = 256;

/** An interview's answers as hashes, in the order of their items. Each row of a grid is an item. */
export interface AnswerPrint {
  readonly id: string;
  readonly items: Int32Array;
  /** Each stands for an item together with its answer. */
  readonly answers: Int32Array;
}

export function printOf(project: Project, { id, answers }: NamedInterview): AnswerPrint {
  const { questions } = openQuestionnaire(project);
  const pairs: [item: number, answer: number][] = [];
  for (const { questionId, round, value, missing, source } of answers) {
    const question = questions.get(questionId)?.question;
    const type = question && questionType(question.type);
    // A faker does not choose presets and measurements, and would not repeat a name.
    if (source || type?.measured || type?.mediaIds || (value ?? missing ?? null) === null) continue;
    if (question?.namesInterview || question?.personal) continue;

    const isUnordered = Array.isArray(value) && !type?.ranksOptions;
    const given = isUnordered
      ? value.map((part) => JSON.stringify(part)).sort()
      : (value ?? missing);
    const rows = type?.kind === "byOption" && isRecord(given) ? given : { "": given };
    for (const [row, part] of Object.entries(rows)) {
      const item = seedFor(0, `${keyOf(questionId, round)}.${row}`) | 0;
      pairs.push([item, seedFor(item, JSON.stringify(part))]);
    }
  }
  const kept = pairs.sort(([a], [b]) => a - b).slice(0, MOST_ITEMS);
  return {
    id,
    items: Int32Array.from(kept, ([item]) => item),
    answers: Int32Array.from(kept, ([, answer]) => answer),
  };
}
