import { location } from "@/lib/engine/question-types/capture/location";
import { isRecord } from "@/lib/engine/records";
import { keyOf } from "@/lib/engine/round-path";
import type { Coordinates } from "@/lib/protocol/assignment";
import { fixOf } from "@/lib/protocol/evidence";

import type { NamedInterview } from "../../fieldwork/interview-facts";

export interface Position extends Coordinates {
  readonly kind: "start" | "end" | "answer";
  readonly accuracyM: number;
  readonly mocked: boolean;
  /** ISO 8601, by the device's clock. */
  readonly at: string;
  /** The key of a `location` question. */
  readonly question?: string;
}

/** Where an interview began, where it ended, and its answers to `location` questions. */
export function positionsOf(interview: NamedInterview): Position[] {
  const ends = (["start", "end"] as const).flatMap((kind): Position[] => {
    const fix = fixOf(interview.location?.[kind]);
    return fix ? [{ kind, ...fix }] : [];
  });
  const answers = interview.answers.flatMap(
    ({ questionId, round, value, answeredAt }): Position[] => {
      const fix = isRecord(value) && "latitude" in value && location.value.safeParse(value).data;
      if (!fix) return [];
      const question = keyOf(questionId, round);
      return [{ kind: "answer", question, ...fix, at: answeredAt.toISOString() }];
    },
  );
  return [...ends, ...answers];
}
