import type { z } from "zod";

import { questionType } from "@/lib/engine/question-types";
import { fileListSchema } from "@/lib/engine/schema/file-list.schema";
import { optionSchema } from "@/lib/engine/schema/option.schema";
import { translate as inLanguage } from "@/lib/engine/text/languages";

import { headerKey } from "../sheets/cells";
import { headerOf, type ChoiceList } from "./choice-lists";
import { choiceSourceOf } from "./choice-source";
import type { Conversion, Written } from "./conversion.types";
import type { FormRow } from "./form-row";
import { isYes, type FormNode } from "./form-tree";
import { propertiesOf, withOwnProperties } from "./own-properties";
import { mapText, readFile, readText, usualText } from "./texts";
import { and, BLANK, FALSE, literal, or, TRUE, when, type Formula } from "./xpath/formula";
import { listName } from "./xpath/list-values";
import { parseXPath } from "./xpath/parse-xpath";
import { only } from "./xpath/paths";
import type { Site } from "./xpath/site.types";
import { translateCondition } from "./xpath/translate";
import { Unconvertible } from "./xpath/unconvertible";
import { isGiven } from "./xpath/values";

const CHOICE_COLUMNS = new Set([
  "listname",
  "name",
  "label",
  "image",
  "bigimage",
  "audio",
  "video",
]);

/** It is not empty, and holds neither an answer nor HTML. */
const PLAIN_LABEL = /^[^{<]+$/;

export const conditionText = (condition: Formula | undefined) =>
  condition === TRUE ? undefined : condition?.text;

function optionOf(conversion: Conversion, list: ChoiceList, code: string, row: FormRow): Written {
  const isRead = (key: string) => list.readColumns.has(row.header(key));
  const isProperty = (key: string) =>
    propertiesOf(optionSchema).has(key) &&
    !CHOICE_COLUMNS.has(key) &&
    key !== "code" &&
    !isRead(key);
  const isOwnColumn = (key: string) =>
    CHOICE_COLUMNS.has(key) || [list.codeColumn, list.labelColumn].map(headerKey).includes(key);
  const attributes = row.columns.filter(
    ({ key, language }) => isRead(key) || (!language && !isProperty(key) && !isOwnColumn(key)),
  );
  for (const column of ["audio", "video"]) {
    if (row.text(column))
      conversion.findings.warning(row, column, "left out: a choice can have a picture only");
  }
  const option = {
    code,
    label: readText(conversion, row, list.labelColumn, { isLabel: true }) ?? code,
    imageRef: readFile(conversion, row, "image")[0],
    anchor: (isProperty("other") && isYes(row.text("other"))) || undefined,
    attributes: Object.fromEntries(
      attributes.map(({ header }) => [header, row.table.text(row.source, header)]),
    ),
  };
  return withOwnProperties(conversion, { row }, optionSchema, option, (key) => !isProperty(key));
}

const optionsOf = (conversion: Conversion, list: ChoiceList) =>
  [...list.rowsByCode].map(([code, [row]]) => optionOf(conversion, list, code, row));

/** A list as the columns of a grid or the levels of a conjoint, which have other properties than options. */
export function itemsFor(conversion: Conversion, list: ChoiceList, schema: z.ZodType) {
  if (list.filesRow)
    throw new Unconvertible(
      `put ${list.id} on the choices sheet, since it holds columns or levels`,
    );
  return [...list.rowsByCode].map(([code, [row]]) => {
    const { label, imageRef } = optionOf(conversion, list, code, row);
    return withOwnProperties(
      conversion,
      { row },
      schema,
      { code, label, imageRef },
      (key) => key === "code" || key === "label",
    );
  });
}

function filesRowDefinition(conversion: Conversion, row: FormRow): Written {
  const columns = row.translations("label");
  const label =
    columns.length > 1
      ? Object.fromEntries(
          columns.map(([language, header]) => [conversion.languages.codeOf(language), header]),
        )
      : columns[0]?.[1];
  const list = { file: conversion.form.locate(row.text("file")), label };
  return withOwnProperties(conversion, { row }, fileListSchema, list, (key) => key in list);
}

/** A list stays in its file, unless it needs more than a code, one plain label and attributes. */
export function listDefinition(conversion: Conversion, list: ChoiceList): Written | Written[] {
  if (list.filesRow) return filesRowDefinition(conversion, list.filesRow);
  const rows = conversion.form.files.get(list.file ?? "") ?? [];
  const code = headerOf(list, list.codeColumn);
  const label = headerOf(list, list.labelColumn) ?? code;
  const isAttribute = ({ key, header, language }: FormRow["columns"][number]) =>
    !language &&
    (header === code ||
      header === label ||
      list.readColumns.has(header) ||
      !(["image", "audio", "video"].includes(key) || propertiesOf(optionSchema).has(key)));
  const isPlain =
    label &&
    rows.length === list.rowsByCode.size &&
    rows[0]?.columns.every(isAttribute) &&
    rows.every(({ table, source }) => PLAIN_LABEL.test(table.text(source, label)));
  return list.file && isPlain
    ? { file: conversion.form.locate(list.file), code, label, asText: true }
    : optionsOf(conversion, list);
}

/** A code that several rows share is offered when any of them passes the filter, under that row's label. */
function sharedCodeOptions(
  conversion: Conversion,
  list: ChoiceList,
  passes: (row: FormRow) => Formula,
) {
  const first = conversion.languages.all[0] ?? "";
  return [...list.rowsByCode].flatMap(([code, rows]) => {
    const tests = rows.map((row) => ({
      test: passes(row),
      label: readText(conversion, row, list.labelColumn, { isLabel: true }) ?? code,
    }));
    const showIf = or(...tests.map(({ test }) => test));
    const label = mapText(tests[0]?.label ?? code, (own, language = first) => {
      const labels = tests.map((one) => ({
        ...one,
        label: inLanguage(one.label, language, first),
      }));
      if (labels.every((one) => one.label === own)) return own;
      return `{{${labels.reduceRight((rest, one) => when(one.test, literal(one.label), rest), BLANK).text}}}`;
    });
    const option = Object.assign(
      optionOf(conversion, list, code, rows[0]),
      { label },
      showIf !== TRUE && { showIf: showIf.text },
    );
    return showIf === FALSE ? [] : [option];
  });
}

function offered(
  conversion: Conversion,
  node: FormNode,
): { optionsFrom?: unknown; options: Written[] } | undefined {
  const { expressions, findings, tree, lists, places } = conversion;
  const { row } = node;
  const source = expressions.attempt(row, "type", "routing", () =>
    choiceSourceOf(node, tree, lists),
  );
  const site = expressions.siteAt(row, "choice_filter", node);
  const written = row.text("choice_filter");
  const filter = (judged: Partial<Site>) =>
    written ? translateCondition(parseXPath(written), { ...site, ...judged }) : TRUE;

  return expressions.attempt(row, "choice_filter", "routing", () => {
    if (!source) return { options: [] };
    if (source.answersTo) {
      const { answersTo, repeat } = source;
      const where = and(
        isGiven(site.rowValue(answersTo, { ...site, before: Infinity })),
        filter({ here: only(answersTo.parent), judging: repeat, passing: [repeat] }),
      );
      return {
        optionsFrom: places.from(undefined, { roundsOf: repeat.id, where: conditionText(where) }),
        options: [],
      };
    }

    const { list } = source;
    if (list.file && !headerOf(list, list.labelColumn))
      findings.warning(
        row,
        "type",
        `${list.file} has no column "${list.labelColumn}", so its codes are shown; write label=COLUMN in parameters`,
      );
    const other =
      tree.offersOther(node) && !list.codes?.has("other")
        ? [{ code: "other", label: usualText(conversion, "otherOption"), anchor: true }]
        : [];
    if (list.repeatsCodes && written) {
      const passes = (choice: FormRow) => filter({ choice: { list, row: choice }, warn() {} });
      return { options: [...sharedCodeOptions(conversion, list, passes), ...other] };
    }
    for (const [code, [, ...repeated]] of list.repeatsCodes ? list.rowsByCode : []) {
      for (const again of repeated)
        findings.warning(
          again,
          list.codeColumn,
          `left out: the list already has the choice ${code}`,
        );
    }
    const [name, where] = [listName(list).text, conditionText(filter({ choice: { list } }))];
    return { optionsFrom: where ? { list: name, where } : name, options: other };
  });
}

/** In `conjoint size price`, each list holds the levels of one attribute. */
export const hasAttributes = ({ type: { type } }: FormNode) =>
  Boolean(type && propertiesOf(questionType(type).params).has("attributes"));

/** The properties that give a question its options. */
export function readOptions(conversion: Conversion, node: FormNode): Written {
  if (node.type.choicesIn === "none")
    return { options: [{ code: "OK", label: mapText(usualText(conversion, "next"), () => "OK") }] };
  return (!hasAttributes(node) && offered(conversion, node)) || {};
}
