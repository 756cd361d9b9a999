import { z } from "zod";

import { projectSchema } from "@/lib/engine";

/** What questionnaire.schema.json holds. */
export function questionnaireJsonSchema() {
  const schema = z.toJSONSchema(projectSchema, { io: "input", target: "draft-7", reused: "ref" });
  return { title: "Fieldlark questionnaire", ...schema };
}
