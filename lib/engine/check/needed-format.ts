import { z } from "zod";
import { questionType } from "../question-types";
import { sameJson } from "../records";
import { FIRST_FORMAT, formatMarks, wrappedSchemas } from "../schema/formats";
import { projectSchema, type Project } from "../schema/project.schema";
import { runRules } from "./check-project";
import { childAt } from "./place";
import { createReport } from "./report";

type Schema = z.core.$ZodType;

const fits = (schema: Schema, value: unknown) => z.safeParse(schema, value).success;

function chosenBranch(union: z.ZodUnion, value: unknown): Schema | undefined {
  if (!(union instanceof z.ZodDiscriminatedUnion))
    return union.options.find((branch) => fits(branch, value));
  const key = union.def.discriminator;
  return union.options.find(
    (branch) => branch instanceof z.ZodObject && fits(branch.shape[key], childAt(value, key)),
  );
}

function schemaAt(schema: Schema, key: string): Schema | undefined {
  if (schema instanceof z.ZodObject) return schema.shape[key];
  if (schema instanceof z.ZodArray) return schema.element;
  return schema instanceof z.ZodRecord ? schema.valueType : undefined;
}

/** The highest format among the marks that this parsed value uses. */
export function formatOf(schema: Schema | undefined, value: unknown): number {
  if (!schema || value === undefined) return FIRST_FORMAT;
  const mark = formatMarks.get(schema);
  if (mark?.format === "host") return FIRST_FORMAT;

  const isUsed = () => !sameJson(value, z.safeParse(schema, undefined).data ?? false);
  let format = mark && (mark.appliesTo?.(value) ?? isUsed()) ? mark.format : FIRST_FORMAT;
  const inner =
    schema instanceof z.ZodUnion ? [chosenBranch(schema, value)] : wrappedSchemas(schema);
  for (const part of inner) format = Math.max(format, formatOf(part, value));
  if (inner.length > 0 || typeof value !== "object" || value === null) return format;

  for (const [key, child] of Object.entries(value))
    format = Math.max(format, formatOf(schemaAt(schema, key), child));
  return format;
}

/** The lowest format whose apps run this checked project as it is written. */
export function neededFormat(project: Project): number {
  const { formats } = runRules({ project, isPatched: () => false }, createReport(project));
  for (const { type } of project.pages.flatMap((page) => page.questions))
    formats.add(questionType(type).format ?? FIRST_FORMAT);
  return Math.max(formatOf(projectSchema, project), ...formats);
}
