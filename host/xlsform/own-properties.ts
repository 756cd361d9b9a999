import { parse, type ParseError } from "jsonc-parser";
import { z } from "zod";

import { isLongNumber } from "@/lib/engine/expressions/values";
import { memoize } from "@/lib/engine/memoize";
import { wrappedSchemas } from "@/lib/engine/schema/formats";

import { headerKey } from "../sheets/cells";
import type { Conversion, Written } from "./conversion.types";
import type { FormRow } from "./form-row";
import { isNo, isYes, type FormNode } from "./form-tree";
import { TURNED_ON } from "./places";
import { readText } from "./texts";
import { listName } from "./xpath/list-values";
import { parseXPath } from "./xpath/parse-xpath";
import { translate } from "./xpath/translate";
import { single } from "./xpath/values";

type Schema = z.core.$ZodType;
export type Properties = ReadonlyMap<string, { readonly name: string; readonly schema: Schema }>;

function shapeOf(schema: Schema): z.core.$ZodShape | undefined {
  if (schema instanceof z.ZodObject) return schema.shape;
  const inner = schema instanceof z.ZodUnion ? schema.options : wrappedSchemas(schema);
  return inner.map(shapeOf).find(Boolean);
}

/** The properties of an object's schema, by the header that names each. */
export const propertiesOf = memoize(
  (schema: Schema): Properties =>
    new Map(
      Object.entries(shapeOf(schema) ?? {}).map(([name, inner]) => [
        headerKey(name),
        { name, schema: inner },
      ]),
    ),
);

const takes = (schema: Schema, value: unknown) => z.safeParse(schema, value).success;
const natureOf = memoize((schema: Schema) => ({
  isWording: takes(schema, { en: "" }) && takes(schema, "") && !takes(schema, []),
  takesFlag: takes(schema, true),
  isDay: takes(schema, "2027-03-28") && !takes(schema, "day"),
}));

/** A conjoint's `none` is a text or a flag, and "yes" is then no text. */
const isFlagForText = (schema: Schema, written: string) =>
  natureOf(schema).isWording && natureOf(schema).takesFlag && (isYes(written) || isNo(written));

/** The start of an object, or of a list of objects. */
const JSON_OBJECT = /^(\[\s*)?\{(?!\{)/;

function jsonIn(cell: string): unknown {
  const errors: ParseError[] = [];
  const value: unknown = /^[[{]/.test(cell)
    ? parse(cell.replace(/[“”„]/g, '"'), errors)
    : undefined;
  return errors.length === 0 ? value : undefined;
}

export interface Cell {
  readonly row: FormRow;
  readonly column: string;
  readonly node?: FormNode;
}

/** The first reading of a text that the schema takes. If it takes none, `check` will say why. */
export function readValue(
  { expressions, findings }: Conversion,
  { row, column, node }: Cell,
  schema: Schema,
  written: string,
): unknown {
  if (isFlagForText(schema, written)) return isYes(written);
  const json = jsonIn(written);
  if (JSON_OBJECT.test(written)) {
    if (json === undefined)
      findings.error(row, column, "is not valid JSON; check its quotes, commas and brackets");
    else if (written.includes("${"))
      findings.error(
        row,
        column,
        "in JSON, write ${age} as age in a condition, and as {{age}} in a text",
      );
    return json;
  }
  if (written.includes("${")) {
    const site = expressions.siteAt(row, column, node, Infinity);
    return expressions.attempt(
      row,
      column,
      "routing",
      () => single(translate(parseXPath(written), site)).formula.text,
    );
  }
  const number = /^-?(0|[1-9]\d*)([.]\d+|,\d\d?)?$/.test(written)
    ? Number(written.replace(",", "."))
    : undefined;
  const flag = isYes(written) || (isNo(written) ? false : undefined);
  const list = written.split(/\s*[,;\n]\s*/).filter(Boolean);
  const readings = [json, isLongNumber(written) ? undefined : number, written, flag, list];
  const taken = readings.find((value) => value !== undefined && takes(schema, value));
  if (taken === undefined && flag !== undefined && takes(schema, TURNED_ON))
    return flag ? TURNED_ON : undefined;
  return taken ?? readings.find(Boolean);
}

function readCell(conversion: Conversion, cell: Cell, schema: Schema): unknown {
  const { row, column, node } = cell;
  const written = row.text(column);
  if (natureOf(schema).isWording && !isFlagForText(schema, written))
    return readText(conversion, row, column, { node });
  if (natureOf(schema).isDay) return row.table.date(row.source, row.header(column)) ?? undefined;
  const namesLists = /(over|optionsfrom|columnsfrom)$/.test(column) || written.includes("lookup(");
  for (const name of namesLists
    ? written.split(/[^\p{L}\d_]+/u).filter(conversion.lists.isOnSheet)
    : [])
    conversion.expressions.attempt(row, column, "routing", () =>
      listName(conversion.lists.get(name)),
    );
  return written ? readValue(conversion, cell, schema, written) : undefined;
}

/** Adds the columns that have the name of one of our own properties, such as `dontKnow` or `theme.logoUrl`. */
export function withOwnProperties(
  conversion: Conversion,
  { row, node }: Omit<Cell, "column">,
  schema: Schema,
  converted: Written,
  isReadElsewhere: (key: string, column: string) => boolean = () => false,
): Written {
  const written = { ...converted };
  for (const column of new Set(row.columns.map(({ key }) => key))) {
    const [outerKey = "", innerKey] = column.split(".");
    const outer = propertiesOf(schema).get(outerKey);
    if (!outer || isReadElsewhere(outerKey, column)) continue;
    const inner = innerKey === undefined ? undefined : propertiesOf(outer.schema).get(innerKey);
    if (innerKey !== undefined && !inner)
      conversion.findings.error(row, column, `is not among the ${outer.name} here`);
    else {
      const value = readCell(conversion, { row, column, node }, (inner ?? outer).schema);
      const before = written[outer.name];
      if (value === undefined || (value === TURNED_ON && before)) continue;
      if (inner)
        written[outer.name] = Object.assign({}, before instanceof Object ? before : {}, {
          [inner.name]: value,
        });
      else
        written[outer.name] =
          outer.name === "showIf" && before ? `(${before}) and (${value})` : value;
    }
  }
  return conversion.places.from(row, written);
}
