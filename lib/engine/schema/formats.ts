import { z } from "zod";

/** The format of the first release. A questionnaire without `formatVersion` has it. */
export const FIRST_FORMAT = 1;

/** The newest questionnaire format that this release can run. */
export const NEWEST_FORMAT = 2;

interface FormatMark {
  /** The first format whose apps run it, or `host` if no app reads it. */
  readonly format: number | "host";
  /** Left out, every value needs the format except the default, which for a flag is `false`. */
  appliesTo?(value: unknown): boolean;
}

export const formatMarks = z.registry<FormatMark>();

/** Marks a copy, because many properties share one field schema. */
function marked<Schema extends z.ZodType>(schema: Schema, mark: FormatMark): Schema {
  const copy = schema.clone();
  formatMarks.add<z.ZodType>(copy, mark);
  return copy;
}

/** Marks a property, or a branch of a union, that an app of format 1 would ignore or refuse. */
export const format2 = <Schema extends z.ZodType>(
  schema: Schema,
  appliesTo?: (value: z.output<Schema>) => boolean,
) => marked(schema, { format: 2, appliesTo });

/** Marks a property that only the host tool reads, so an app of any format may ignore it. */
export const hostOnly = <Schema extends z.ZodType>(schema: Schema) =>
  marked(schema, { format: "host" });

/** The schemas inside a wrapper such as `optional`, or a pipe, which describe the same value. */
export function wrappedSchemas(schema: z.core.$ZodType): z.core.$ZodType[] {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if (def.type === "pipe") return [def.in, def.out];
  return "innerType" in def ? [def.innerType] : [];
}
