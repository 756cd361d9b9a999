import { toDay } from "@/lib/engine/days";

import { headerKey } from "../../sheets/cells";
import { headerOf, type ChoiceList } from "../choice-lists";
import { BLANK, calculated, literal, member, word, type Formula } from "./formula";
import { readsHere, type XPath } from "./parse-xpath";
import type { Site } from "./site.types";
import { Unconvertible } from "./unconvertible";
import { asText, constant, text, type Value } from "./values";

const sameColumn = (one: string, other: string) => headerKey(one) === headerKey(other);

const columnIn = (path: XPath) =>
  path.kind === "child" && path.of.kind === "here" ? path.name : undefined;

export function listName(list: ChoiceList): Formula {
  list.isUsed = true;
  return word(list.id);
}

function attribute(list: ChoiceList, column: string, { warn }: Site): string | undefined {
  if (list.filesRow) return column;
  const header = headerOf(list, column);
  const isFilled =
    header && [...list.rowsByCode.values()].some((rows) => rows.some((row) => row.text(column)));
  if (isFilled) list.readColumns.add(header);
  else warn(`the list ${list.id} has nothing in a column "${column}"`);
  return isFilled ? header : undefined;
}

/** In a choice filter, a bare name is a column of the choice. */
export function choiceValue(path: XPath, site: Site): Value | undefined {
  const column = columnIn(path);
  if (!site.choice || column === undefined) return undefined;
  const { list, row } = site.choice;
  const cell = { isAbsentWhenBlank: !list.file };
  if (row) return { ...constant(row.text(column)), ...cell };
  if (sameColumn(column, list.codeColumn))
    return { ...text(word("option")), row: column, codes: list.codes, isNeverBlank: true };
  const header = attribute(list, column, site);
  return { ...text(header ? member("option", header) : BLANK), row: column, ...cell };
}

/** The cell in `column` of the first row that has this value in `keyColumn`. */
export function lookUp(
  source: string,
  column: string,
  keyColumn: string,
  key: Value,
  site: Site,
): Value {
  const list = site.lists.get(site.lists.sourceOf(source), keyColumn);
  if (!sameColumn(keyColumn, list.codeColumn))
    throw new Unconvertible(`the rows of ${list.id} are found only by "${list.codeColumn}"`);
  const isLabel = column === "itextId" || sameColumn(column, list.labelColumn);
  const wanted = sameColumn(column, keyColumn)
    ? "code"
    : isLabel
      ? "label"
      : attribute(list, column, site);
  if (!wanted) return text(BLANK);
  return {
    ...text(calculated("lookup", listName(list), asText(key), literal(wanted))),
    mayBeDay: [...list.rowsByCode.values()].some(([row]) => toDay(row.text(column))),
  };
}

/** `instance('list')/root/item[column = value]/column` */
export function instanceValue(path: XPath, site: Site): Value | undefined {
  const steps: XPath[] = [];
  for (let step = path; steps.unshift(step) && "of" in step;) step = step.of;
  const [start, , , filter, cell, more] = steps;
  if (start?.kind !== "call" || start.name !== "instance") return undefined;

  const [source] = start.args;
  const test = filter?.kind === "filtered" ? filter.test : undefined;
  const sides = test?.kind === "operation" && test.operator === "=" ? [test.left, test.right] : [];
  const [keyColumn, key] = [
    sides.map(columnIn).find(Boolean),
    sides.find((side) => !columnIn(side)),
  ];
  if (source?.kind !== "constant" || !keyColumn || !key || more || (cell && cell.kind !== "child"))
    throw new Unconvertible(
      "instance() works only as instance('list')/root/item[column = value]/column",
    );
  if (readsHere(key))
    throw new Unconvertible(
      'in square brackets, "." is the row of the list; begin the path with current()',
    );
  const found = lookUp(
    String(source.value),
    cell?.name ?? keyColumn,
    keyColumn,
    site.translate(key, site),
    site,
  );
  if (site.lists.get(site.lists.sourceOf(String(source.value)), keyColumn).repeatsCodes)
    throw new Unconvertible(`several rows of ${source.value} have the same ${keyColumn}`);
  return { ...found, isAbsentWhenBlank: true };
}
