import type { Expression, Reference } from "../../expressions/expression.types";
import { matches } from "../../expressions/values";
import { WORD_FORMATS, wordOf } from "../../expressions/words";
import { MISSING_REASONS } from "../../interview/content.types";
import { ANSWER_DETAILS } from "../../interview/read-answer";
import { attributeNames, hasAttribute } from "../../lists/attributes";
import { hasUnloadedRows } from "../../lists/file-lists";
import { questionType } from "../../question-types";
import { YES_NO_LABELS } from "../../question-types/toolkit";
import type { Candidate } from "../../questionnaire/candidates";
import type { Text } from "../../schema/fields.schema";
import type { Question } from "../../schema/question.schema";
import type { Checker, Site } from "../checker";
import { loopBehind, namesInRound } from "./rounds.rule";

type Coded = readonly { readonly code: string; readonly label?: Text }[];

/** The label is what hosts write by mistake, after the question's `noAnswer`. */
const MISSING_CODES: Coded = [
  { code: "refused", label: "no_answer" },
  ...MISSING_REASONS.map((code) => ({ code })),
];

const codesOf = (items: Coded) => items.map((item) => item.code);

/** Null stands for a key that is calculated, as in `Q9[item]`. */
export const keysOf = ({ path }: Reference) =>
  path.map((key) => (key.kind === "literal" ? String(key.value) : null));

/** The attribute that the reference names, if the items may have it, and else all that they have. */
function attributesOf(items: readonly Candidate[], reference: Reference): string[] {
  const [key] = keysOf(reference);
  return key && (hasAttribute(items, key) || hasUnloadedRows(items))
    ? [key]
    : attributeNames(items);
}

const loopNamed = ({ questionnaire }: Checker, site: Site, name: string) =>
  name === "item" ? site.loop : questionnaire.loops.get(name);

/** What `item`, `option` or a loop's id may stand for here. */
function itemsNamed(checker: Checker, site: Site, name: string) {
  if (name === "option") return site.options;
  const loop = loopNamed(checker, site, name)?.block.loop;
  return loop && checker.questionnaire.candidates.rounds(loop);
}

/** For `WHO.AGE`, where WHO stands for a round: the reference to AGE, and its site in that round. */
function inRoundBehind(checker: Checker, site: Site, reference: Reference) {
  const { questions, candidates } = checker.questionnaire;
  const [key] = keysOf(reference);
  if (!key) return undefined;
  const question = questions.get(reference.name)?.question;
  const items = question ? candidates.options(question) : itemsNamed(checker, site, reference.name);
  const loop =
    loopBehind(checker, items) ?? (question ? undefined : loopNamed(checker, site, reference.name));
  if (!loop || hasAttribute(items ?? [], key) || !namesInRound(checker, loop).includes(key))
    return undefined;
  return {
    site: { ...site, loop, options: undefined },
    reference: { ...reference, name: key, path: reference.path.slice(1) },
  };
}

/** The keys allowed at each step after a question's id. Undefined allows any. */
function allowedKeys(
  { questionnaire: { candidates } }: Checker,
  question: Question,
  reference: Reference,
) {
  const { kind } = questionType(question.type);
  const options = candidates.options(question);
  const details = Object.keys(ANSWER_DETAILS);
  if (kind === "list") return undefined;
  if (typeof kind === "object") return [[...kind.fields, ...details], undefined];
  if (kind !== "byOption")
    return [[...codesOf(options), ...attributesOf(options, reference), ...details]];

  const columns = candidates.columns(question);
  const fields = columns[0]?.type ? codesOf(columns) : [];
  return [[...codesOf(options), ...fields, ...details], columns.length > 0 ? fields : ["x", "y"]];
}

function checkKeys(
  { report }: Checker,
  site: Site,
  reference: Reference,
  allowed: (string[] | undefined)[] | undefined,
  lacks = "no row, item or attribute with the code",
) {
  keysOf(reference).forEach((key, step) => {
    const known = allowed && (step < allowed.length ? allowed[step] : []);
    if (key === null || !known || known.includes(key)) return;
    report.unknown(site.path, `${reference.name} has ${lacks} ${key}`, key, known);
  });
}

function checkWord(checker: Checker, site: Site, reference: Reference, word: string): void {
  const items = itemsNamed(checker, site, word);
  const loop = site.loop ?? (word === "roundNumber" && loopBehind(checker, site.options));
  if ((word === "item" || word === "roundNumber") && !loop) {
    checker.report.error(site.path, `${word} does not exist outside a loop`);
  } else if (word === "option" && !items) {
    checker.report.error(site.path, "option does not exist outside a condition on options");
  } else if (word === "assignment") {
    const { assignments } = checker.questionnaire.project;
    const keys = ["id", "label", ...Object.keys(assignments?.fields ?? {})];
    if (assignments) checkKeys(checker, site, reference, [keys], "no declared field");
    else checker.report.error(site.path, 'assignment does not exist without "assignments"');
  } else if (word === "row") {
    if (site.rowFields) checkKeys(checker, site, reference, [site.rowFields]);
    else checker.report.error(site.path, "row does not exist outside rowChecks");
  } else checkKeys(checker, site, reference, items ? [attributesOf(items, reference)] : []);
}

export function checkReference(checker: Checker, site: Site, reference: Reference): void {
  const { questions, variables, splits, loops } = checker.questionnaire;
  const { name } = reference;
  const behind = inRoundBehind(checker, site, reference);
  if (behind || loops.has(name)) checker.formats.add(2);
  if (behind) return checkReference(checker, behind.site, behind.reference);
  if (loops.has(name))
    return checkKeys(checker, site, reference, [
      attributesOf(itemsNamed(checker, site, name) ?? [], reference),
    ]);

  const placed = questions.get(name);
  if (placed) {
    if (reference.path.length === 0 || checker.isPatched(placed)) return;
    return checkKeys(checker, site, reference, allowedKeys(checker, placed.question, reference));
  }
  if (variables.has(name) || splits.has(name)) return checkKeys(checker, site, reference, []);

  const word = wordOf(name);
  const format = word && WORD_FORMATS.get(word);
  if (word && format) {
    checker.formats.add(format);
    return checkWord(checker, site, reference, word);
  }
  const known = (function* () {
    for (const names of [questions, variables, splits]) yield* names.keys();
  })();
  checker.report.unknown(site.path, `${name} does not exist`, name, known);
}

/** The codes that a reference can come to, when it is a code at all. */
export function possibleCodes(
  checker: Checker,
  site: Site,
  reference: Reference,
): Coded | undefined {
  const { questions, splits, variables, candidates } = checker.questionnaire;
  const behind = inRoundBehind(checker, site, reference);
  if (behind) return possibleCodes(checker, behind.site, behind.reference);
  const keys = keysOf(reference);
  const placed = questions.get(reference.name);
  if (!placed) {
    if (keys.length > 0 || variables.has(reference.name)) return undefined;
    return splits.get(reference.name)?.groups ?? itemsNamed(checker, site, reference.name);
  }
  if (checker.isPatched(placed)) return undefined;

  const options = candidates.options(placed.question);
  const [key] = keys;
  if (key && Object.hasOwn(ANSWER_DETAILS, key) && !codesOf(options).includes(key)) {
    return key === "missing" ? MISSING_CODES : undefined;
  }
  const { kind } = questionType(placed.question.type);
  if (kind === "code" || kind === "codes") return keys.length === 0 ? options : undefined;
  const columns = candidates.columns(placed.question);
  if (!columns[0]?.type) return columns;
  const column = columns.find(({ code }) => code === keys.at(-1));
  return column?.type === "yes_no" ? YES_NO_LABELS : column?.options;
}

export function checkCodes(
  { report }: Checker,
  site: Site,
  owner: string,
  items: Coded | undefined,
  values: readonly unknown[],
): void {
  if (!items?.length || values.length === 0 || hasUnloadedRows(items)) return;
  for (const value of values) {
    const written = String(value);
    if (items.some((item) => item.code === written)) continue;
    const sameNumber = codesOf(items).filter((code) => matches(code, value));
    if (sameNumber.length > 0) {
      const codes = sameNumber.map((code) => `'${code}'`).join(" and ");
      if (typeof value === "number")
        report.warning(site.path, `${owner} has no code ${written}, so it is read as ${codes}`);
      continue;
    }
    const isMeant = ({ label }: Coded[number]) =>
      typeof label === "string" && label.toLowerCase() === written.toLowerCase();
    const suggestion = items.find(isMeant)?.code ?? report.suggest(written, codesOf(items));
    report.add("error", site.path, `${owner} has no code ${written}`, { suggestion });
  }
}

export function literalsIn(expression: Expression | undefined): unknown[] {
  if (expression?.kind === "list") return expression.items.flatMap(literalsIn);
  return expression?.kind === "literal" ? [expression.value] : [];
}
