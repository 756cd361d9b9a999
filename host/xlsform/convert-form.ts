import { mergeWith } from "es-toolkit";

import { HostError } from "../host-error";
import type { QuestionnaireFile } from "../questionnaire/read-questionnaire";
import { createChoiceLists } from "./choice-lists";
import type { Conversion } from "./conversion.types";
import { createExpressions } from "./expressions";
import { createFindings } from "./findings";
import { buildTree } from "./form-tree";
import { readLanguages } from "./languages";
import { listDefinition } from "./options";
import { readPages } from "./pages";
import { createPlaces } from "./places";
import { readForm } from "./read-form";
import { readPhrases, readQuotas, readSettings } from "./settings";

/** An XLSForm as a questionnaire, with each row that was changed or left out. */
export async function convertForm(file: string): Promise<QuestionnaireFile> {
  const form = await readForm(file);
  const findings = createFindings();
  const tree = buildTree(form.rows("survey"), findings);
  const lists = createChoiceLists(form, tree, findings);
  const languages = readLanguages(form, findings);
  const conversion: Conversion = {
    form,
    findings,
    tree,
    lists,
    languages,
    phrases: readPhrases(form, languages),
    expressions: createExpressions(tree, lists, findings),
    places: createPlaces(),
  };

  const [settings, quotas, content] = [
    readSettings(conversion),
    readQuotas(conversion),
    readPages(conversion),
  ];
  const usedLists = Object.fromEntries(
    lists.used().map((list) => [list.id, listDefinition(conversion, list)]),
  );
  const converted = { quotas, phrases: conversion.phrases, lists: usedLists, ...content };
  // The settings sheet may add lists, variables and the like as JSON.
  const joined = mergeWith({ ...settings }, converted, (own: unknown, more: unknown) =>
    Array.isArray(more) ? [own ?? [], more].flat() : Object.assign({}, own, more),
  );
  const definition = conversion.places.from(form.rows("settings")[0], joined);

  const unreadableCells = form.tables.flatMap((table) => table.problems());
  if (unreadableCells.length > 0) throw new HostError(unreadableCells.join("\n"));
  return {
    definition,
    findings: findings.list(),
    cellAt: (path) => conversion.places.cellAt(definition, path),
  };
}
