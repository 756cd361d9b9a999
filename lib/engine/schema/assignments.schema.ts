import { z } from "zod";
import { LIMITS } from "../limits";
import { flag, keyword, name, text } from "./fields.schema";

const shortName = name.refine(
  (key) => key.length <= LIMITS.assignmentIdLength,
  "is longer than 100 characters",
);

const visitOutcomeSchema = z.strictObject({
  code: shortName.describe("Stored with each visit."),
  label: text.describe("What interviewers read: one text, or one for each language of the app."),
  final: flag("The assignment has failed, and nobody needs to go there again."),
  appointment: flag("The interviewer enters a day and a time."),
});
export type VisitOutcome = z.output<typeof visitOutcomeSchema>;

export const assignmentsSchema = z.strictObject({
  fields: z
    .record(shortName, keyword(["text", "number", "date"]))
    .refine(
      (fields) => Object.keys(fields).length <= LIMITS.assignmentFields,
      "has more than 50 fields",
    )
    .optional()
    .describe("The sheet's further columns. Conditions and texts read them as assignment.NAME."),
  only: flag("Real interviews start only from the list of assignments."),
  outcomes: z
    .array(visitOutcomeSchema)
    .min(1)
    .optional()
    .describe("Replaces the usual outcomes of a visit with no interview."),
});
export type AssignmentSettings = z.output<typeof assignmentsSchema>;
export type FieldType = NonNullable<AssignmentSettings["fields"]>[string];

/** What a questionnaire can read of an assignment. A field whose cell was empty is absent. */
export interface AssignmentValues {
  readonly id: string;
  readonly label: string;
  readonly fields: Readonly<Record<string, string | number>>;
}
