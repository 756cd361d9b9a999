import { BARCODE_FORMATS } from "@/lib/engine/barcodes";
import type { z } from "zod";

import type { QuestionTypeName } from "@/lib/engine";
import { questionType } from "@/lib/engine/question-types";
import { labelledSchema, typedColumnSchema } from "@/lib/engine/schema/option.schema";

import type { Conversion, Written } from "./conversion.types";
import type { FormNode } from "./form-tree";
import { hasAttributes, itemsFor } from "./options";
import { propertiesOf, readValue, withOwnProperties } from "./own-properties";
import { parametersOf } from "./parameters";
import { readText } from "./texts";

/** They are read elsewhere, or change nothing that a respondent would notice. */
const ODK_PARAMETERS = new Set([
  "start",
  "end",
  "randomize",
  "seed",
  "value",
  "label",
  "rows",
  "maxpixels",
  "quality",
  "captureaccuracy",
  "warningaccuracy",
  "allowmockaccuracy",
]);

/** With these appearances ODK asks for something else than we do. Others are only a matter of looks. */
const LOST_APPEARANCE =
  /^(ex:.*|search\(.*|printer.*|year|month-year|annotate|draw|bearing|image-map|map|placement-map|ethiopian|coptic|islamic|bikram-sambat|myanmar|persian|buddhist|masked)$/;

const MOST_SCALE_POINTS = 11;
const MOST_DECIMALS = 10;

function converted(
  node: FormNode,
  parameters: ReadonlyMap<string, string>,
): [QuestionTypeName, Written?] {
  const { name, type = "note" } = node.role === "question" ? node.type : { name: "note" };
  const looks = (...words: string[]) =>
    words.some((word) => node.appearance.includes(word)) || undefined;
  const numberOr = (key: string, otherwise?: number) =>
    parameters.has(key) ? Number(parameters.get(key)) : otherwise;

  if (name === "range") {
    const ends = [numberOr("start", 1), numberOr("end", 10)].map(Number);
    const params = {
      min: Math.min(...ends),
      max: Math.max(...ends),
      step: Math.abs(Number(numberOr("step", 1))),
    };
    if (looks("rating")) return ["scale", { ...params, display: "stars" }];
    return [
      (params.max - params.min) / params.step < MOST_SCALE_POINTS ? "scale" : "slidebar",
      params,
    ];
  }
  if (name === "image" && looks("signature", "draw")) return ["signature"];
  if (name === "integer" || name === "decimal")
    return [type, { decimals: name === "integer" ? 0 : MOST_DECIMALS }];
  if (name === "phone") return [type, { format: "phone" }];
  if (name === "barcode") return [type, { formats: BARCODE_FORMATS }];
  if (name === "geopoint") return [type, { accuracyM: numberOr("captureaccuracy") }];
  if (type === "open") return [type, { multiline: parameters.has("rows") || looks("multiline") }];
  return [
    type,
    type === "single" || type === "multi" ? { search: looks("autocomplete", "search") } : {},
  ];
}

/** The question's type with its params: from ODK's columns, from `parameters`, and from columns of their own names. */
export function readTypeAndParams(
  conversion: Conversion,
  node: FormNode,
  limits: Written | undefined,
) {
  const { findings, expressions, lists } = conversion;
  const {
    row,
    appearance,
    type: {
      lists: [, columnList],
    },
  } = node;
  const parameters = parametersOf(row);
  const [type, own] = converted(node, parameters);
  const schema = questionType(type).params;
  const params: Written = { ...own, ...limits };

  const itemsOf = (list: string, itemSchema: z.ZodType) =>
    expressions.attempt(row, "type", "routing", () =>
      itemsFor(conversion, lists.get(list), itemSchema),
    );
  if (hasAttributes(node)) {
    const labelOf = (code: string) =>
      code.replaceAll("_", " ").replace(/./, (first) => first.toUpperCase());
    params.attributes = node.type.lists.map((code) => {
      const [[first] = []] = lists.isOnSheet(code) ? lists.get(code).rowsByCode.values() : [];
      const label =
        (first && readText(conversion, first, "attribute", { isLabel: true })) ?? labelOf(code);
      return {
        code,
        label,
        levels: itemsOf(code, labelledSchema),
      };
    });
  } else if (columnList) params.columns = itemsOf(columnList, typedColumnSchema);
  for (const [key, value] of parameters) {
    const property = propertiesOf(schema).get(key);
    if (property)
      params[property.name] = readValue(
        conversion,
        { row, column: "parameters", node },
        property.schema,
        value.replace(key === "step" ? /^-/ : "", ""),
      );
    else if (!ODK_PARAMETERS.has(key))
      findings.warning(row, "parameters", `left out: a ${type} has no setting "${key}"`);
  }
  const lost = appearance.find((word) => LOST_APPEARANCE.test(word));
  if (lost?.startsWith("search("))
    findings.error(row, "appearance", "search() has no counterpart; use select_one_from_file");
  else if (lost)
    findings.warning(
      row,
      "appearance",
      `changed: it is an ordinary ${type} question, without "${lost}"`,
    );
  // The copy has no row of its own, so that a problem in it is traced to the cell that set it.
  return { type, params: { ...withOwnProperties(conversion, { row, node }, schema, params) } };
}
