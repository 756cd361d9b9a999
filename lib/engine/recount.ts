import { mapValues } from "es-toolkit/object";
import type { Expression } from "./expressions/expression.types";
import { findFunction, FUNCTIONS } from "./expressions/functions";
import { operandsOf } from "./expressions/operands";
import { goOn } from "./interview/routing";
import { holds } from "./interview/scope";
import { contentOfSent, type SentInterview } from "./interview/sent-content";
import { restoreState } from "./interview/state";
import { isFileList, listItems, type ListRows } from "./lists/file-lists";
import type { Candidate } from "./questionnaire/candidates";
import { dependenciesOf } from "./questionnaire/dependencies";
import { openQuestionnaire } from "./questionnaire/questionnaire";
import { NONE } from "./records";
import type { Option } from "./schema/option.schema";
import type { Project } from "./schema/project.schema";
import type { Question } from "./schema/question.schema";

/** Firestore returns the keys of a map in no fixed order. */
function factsOf({ code, points, notApplicable, attributes = {} }: Option): unknown[] {
  const named = Object.entries(attributes).sort(([a], [b]) => (a < b ? -1 : 1));
  const hasFacts = points !== undefined || notApplicable || named.length > 0;
  return hasFacts ? [code, points, notApplicable, named] : [];
}

function listsLookedUp(node: Expression): string[] {
  const operands = operandsOf(node);
  const [list] =
    node.kind === "call" && findFunction(node.name) === FUNCTIONS.lookup ? operands : [];
  return [
    ...(list?.kind === "literal" ? [String(list.value)] : []),
    ...operands.flatMap(listsLookedUp),
  ];
}

/** For each quota cell, a text that changes when anything changes that decides who falls in it. */
export function cellDefinitions(project: Project): Map<string, string> {
  // A list from a file counts by its checksum, so that its rows need not be loaded for this.
  const questionnaire = openQuestionnaire({ ...project, listRows: undefined });
  const { candidates, parse } = questionnaire;
  return new Map(
    project.quotas?.map(({ id, when }) => {
      const { questions, variables } = dependenciesOf(questionnaire, parse(when));
      const formulas = [...variables].map((name) => questionnaire.variables.get(name)?.value);
      const facts = [...questions].flatMap(({ question }) =>
        [...candidates.options(question), ...candidates.columns(question)].flatMap(factsOf),
      );
      const lookedUp = [when, ...formulas]
        .flatMap((source) => (source ? listsLookedUp(parse(source)) : []))
        .flatMap((name) => listItems(questionnaire.project, name).flatMap(factsOf));
      return [id, JSON.stringify([id, when, formulas, [...facts, ...lookedUp]])];
    }),
  );
}

function withFacts<Item extends Option>(
  items: readonly Item[],
  newer: readonly Candidate[] = NONE,
) {
  const byCode = new Map(newer.map((item) => [item.code, item]));
  return items.map((item): Item => {
    const { points, notApplicable, attributes, fromFile }: Candidate =
      byCode.get(item.code) ?? item;
    const facts = { points, notApplicable, attributes: { ...item.attributes, ...attributes } };
    return { fromFile, ...item, ...facts };
  });
}

function rowsWithFacts({ items, byAssignment }: ListRows, newer: ListRows): ListRows {
  const newerOf = (id: string) => newer.byAssignment?.items(id) ?? newer.items;
  return {
    items: withFacts(items, newer.items),
    byAssignment: byAssignment && {
      ids: byAssignment.ids,
      items: (id) => withFacts(byAssignment.items(id), newerOf(id)),
    },
  };
}

/** A new cell may read points or attributes that the options were given only later. */
function withFactsOf(current: Project, fielded: Project): Project {
  const { questions } = openQuestionnaire(current);
  function updated<Written extends Question>(question: Written): Written {
    const newer = questions.get(question.id)?.question;
    const { options, params } = question;
    const columns = params.columns && withFacts(params.columns, newer?.params.columns);
    return {
      ...question,
      options: withFacts(options, newer?.options),
      params: { ...params, ...(columns && { columns }) },
    };
  }
  const newerRows = (name: string) =>
    current.listRows?.get(name) ?? { items: listItems(current, name) };
  const listRows = [...(fielded.listRows ?? [])].map(
    ([name, rows]) => [name, rowsWithFacts(rows, newerRows(name))] as const,
  );
  return {
    ...fielded,
    lists: mapValues(fielded.lists ?? {}, (list, name) =>
      isFileList(list) ? list : withFacts(list, newerRows(name).items),
    ),
    listRows: new Map(listRows),
    pages: fielded.pages.map((page) => ({ ...page, questions: page.questions.map(updated) })),
  };
}

/**
 * Returns a function that gives the cells of `current` in which an interview on `fielded` falls.
 * For a cell that is unchanged or was removed, the device's verdict stands.
 */
export function createCellRecount(fielded: Project, current: Project) {
  const [before, after] = [cellDefinitions(fielded), cellDefinitions(current)];
  const changed = (current.quotas ?? NONE).filter(({ id }) => before.get(id) !== after.get(id));
  if (changed.length === 0) return (sent: SentInterview) => sent.cells;
  const project = withFactsOf(current, fielded);
  const { variables } = openQuestionnaire({ ...project, variables: current.variables });

  return (sent: SentInterview): readonly string[] => {
    // The route follows from the old variables. Only the cells read the new ones.
    const retraced = restoreState(project, contentOfSent(project, sent));
    retraced.retracing = true;
    while (goOn(retraced).page);
    const questionnaire = { ...retraced.questionnaire, variables };
    const state = { ...retraced, questionnaire, calculated: new Map() };
    return [
      ...sent.cells.filter((id) => !changed.some((cell) => cell.id === id)),
      ...changed.filter(({ when }) => holds({ state }, when)).map(({ id }) => id),
    ];
  };
}
