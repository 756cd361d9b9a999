import { z } from "zod";
import { expression, name } from "./fields.schema";
import { hostOnly } from "./formats";
import { labelledSchema } from "./option.schema";

export const variableSchema = z.strictObject({
  id: name.describe("Names the value in conditions, texts and the export."),
  label: z.string().optional().describe("Its label in the export."),
  value: expression.describe("How it is calculated, such as sum(Q5, Q6)."),
  labels: hostOnly(z.array(labelledSchema))
    .optional()
    .describe("The labels of its values in exports and reports, written like options."),
});
export type Variable = z.output<typeof variableSchema>;
