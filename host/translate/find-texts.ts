import { z } from "zod";

import { projectSchema } from "@/lib/engine";
import { childAt } from "@/lib/engine/check/place";
import { isRecord } from "@/lib/engine/records";
import { text } from "@/lib/engine/schema/fields.schema";
import { formatMarks, wrappedSchemas } from "@/lib/engine/schema/formats";

type Schema = z.core.$ZodType;
export type JsonPath = (string | number)[];

/** Describing a schema copies it, but the copy keeps the same list of branches. */
const isText = (schema: Schema) => schema instanceof z.ZodUnion && schema.options === text.options;

const alternativesOf = (schema: Schema): readonly Schema[] =>
  schema instanceof z.ZodUnion ? schema.options : wrappedSchemas(schema);

function childSchema(schema: Schema, key: string): Schema | undefined {
  if (schema instanceof z.ZodObject)
    return Object.hasOwn(schema.shape, key) ? schema.shape[key] : undefined;
  if (schema instanceof z.ZodArray) return schema.element;
  return schema instanceof z.ZodRecord ? schema.valueType : undefined;
}

function* textsIn(schema: Schema, value: unknown, path: JsonPath): Generator<JsonPath> {
  if (value === null || formatMarks.get(schema)?.format === "host") return;
  if (isText(schema)) return yield path;
  const type = childSchema(schema, "type");
  if (
    type instanceof z.ZodLiteral &&
    type.value !== String(childAt(value, "type")).trim().toLowerCase()
  )
    return;

  for (const inner of alternativesOf(schema)) yield* textsIn(inner, value, path);
  const fits = schema instanceof z.ZodArray ? Array.isArray(value) : isRecord(value);
  for (const [key, child] of fits ? Object.entries(value ?? {}) : []) {
    const inner = childSchema(schema, key);
    if (inner) yield* textsIn(inner, child, [...path, Array.isArray(value) ? Number(key) : key]);
  }
}

/** Where a questionnaire, as it is written, holds texts for respondents. The schema says which those are. */
export const findTexts = (definition: unknown) => [...textsIn(projectSchema, definition, [])];

/** The names of all properties that hold such a text. */
export function textProperties(): Set<string> {
  const [names, seen] = [new Set<string>(), new Set<Schema>()];
  function visit(schema: Schema, name?: string): void {
    if (name && isText(schema)) names.add(name);
    for (const inner of alternativesOf(schema)) visit(inner, name);
    if (seen.has(schema)) return;
    seen.add(schema);
    for (const key of schema instanceof z.ZodObject ? Object.keys(schema.shape) : [""]) {
      const inner = childSchema(schema, key);
      if (inner) visit(inner, key);
    }
  }
  visit(projectSchema);
  return names;
}
