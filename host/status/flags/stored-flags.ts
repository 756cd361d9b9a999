import { own } from "@/lib/engine";

import type { NamedInterview } from "../../fieldwork/interview-facts";
import type { Flag } from "../field-status.types";

const REASONS: Record<string, (interview: NamedInterview, question: string) => string> = {
  too_fast: ({ durationMs }) => `It took only ${Math.round(durationMs / 1000)} s`,
  straight_line: (_, question) => `Every row of ${question} got the same rating`,
  outside_field_period: () => "It began outside the field period",
  after_closure: () => "It began after the device knew that the project was closed",
  far_from_assignment: () => "It began further from its assignment than maxDistanceM allows",
  consent_withdrawn: () => "The consent to the audit recording was withdrawn",
};

/** The flags that an interview carries itself, each with its reason. */
export const storedFlags = (interview: NamedInterview): Flag[] =>
  interview.flags.map((code) => {
    const [kind = "", ...question] = code.split(":");
    const why = own(REASONS, kind)?.(interview, question.join(":"));
    return { code, why: why ?? "The device set this flag" };
  });
